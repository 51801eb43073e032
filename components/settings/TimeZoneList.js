import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useNowMs } from '../../store/clockStore';
import searchZones from '../../util/zones/searchZones';
import MessageView from '../ui/MessageView';
import PinnedTimeZones from './PinnedTimeZones';
import TimeZoneListItem from './TimeZoneListItem';

/** FlashList would otherwise keep a row in view when the results change. */
const FIXED_SCROLL_OFFSET = { disabled: true };

/** Short, because each new row constructs an `Intl.DateTimeFormat` for its offset. */
const DRAW_DISTANCE = 120;

/** The zones that match `query`. `onSelect` receives the value for the `timeZone` setting. */
export default function TimeZoneList({ query, chosenTimeZone, onSelect }) {
  const { bottom } = useSafeAreaInsets();
  const listRef = useRef(null);
  const zones = searchZones(query, useNowMs());

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  if (zones.length === 0) {
    return (
      <MessageView
        title="No time zone found"
        message="Try a large city nearby, a country, or an offset such as +2."
      />
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={zones}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={(zone) => zone.name}
      renderItem={({ item, index }) => (
        <TimeZoneListItem
          zone={item}
          query={query}
          chosenTimeZone={chosenTimeZone}
          isFirst={index === 0}
          isLast={index === zones.length - 1}
          onSelect={onSelect}
        />
      )}
      ListHeaderComponent={
        query.trim() === '' ? (
          <PinnedTimeZones chosenTimeZone={chosenTimeZone} onSelect={onSelect} />
        ) : null
      }
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: bottom + 16 }}
    />
  );
}
