import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../context/DisplayProvider';
import { TimelineContext } from '../../context/TimelineContext';
import { useCalendarsById } from '../../hooks/useCalendars';
import useFeedback from '../../hooks/useFeedback';
import useIsLargeText from '../../hooks/useIsLargeText';
import useTimelineScroll from '../../hooks/useTimelineScroll';
import { SCROLL_RANGE_DAYS, setVisibleDates } from '../../store/timelineStore';
import { NO_TARGET_CALENDAR_MESSAGE } from '../../util/draft/targetCalendars';
import { createItemTypeGetter, listDateKeys } from '../../util/timeline/timelineDays';
import Notice from '../ui/Notice';
import BatchedScrollView, { BATCH_DISTANCE } from './BatchedScrollView';
import EarlierButton from './EarlierButton';
import TimelineItem from './TimelineItem';
import useRowActions from './useRowActions';

/** The list grows by this many days whenever its end comes near. */
const PAGE_DAY_COUNT = 2 * SCROLL_RANGE_DAYS;

/** FlashList keeps 60% of this distance drawn behind the scroll, which must cover one batch. */
const DRAW_DISTANCE = BATCH_DISTANCE / 0.6;

const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

const getItemKey = (dateKey) => dateKey;

const renderItem = ({ item, index }) => <TimelineItem dateKey={item} isFirst={index === 0} />;

function reportVisibleDates({ viewableItems }) {
  if (viewableItems.length > 0) {
    setVisibleDates(viewableItems[0].item, viewableItems.at(-1).item);
  }
}

/** The endless list of days from `startDateKey`. */
export default function TimelineList({ startDateKey }) {
  const display = useDisplay();
  const [dayCount, setDayCount] = useState(PAGE_DAY_COUNT);
  const { listRef, viewportRef, handleLoad, scrollIntoView } = useTimelineScroll(startDateKey);
  const actions = useRowActions();
  const calendarsById = useCalendarsById();
  const isLargeText = useIsLargeText();
  const { vibrate } = useFeedback();

  return (
    <TimelineContext value={{ ...actions, calendarsById, isLargeText, vibrate, scrollIntoView }}>
      {!actions.canAddEvents && <Notice message={NO_TARGET_CALENDAR_MESSAGE} />}
      <View ref={viewportRef} collapsable={false} style={styles.viewport}>
        <FlashList
          ref={listRef}
          testID="timeline-list"
          data={listDateKeys(startDateKey, dayCount)}
          keyExtractor={getItemKey}
          getItemType={createItemTypeGetter(startDateKey, display)}
          renderItem={renderItem}
          ListHeaderComponent={
            startDateKey !== display.todayKey && <EarlierButton startDateKey={startDateKey} />
          }
          renderScrollComponent={BatchedScrollView}
          drawDistance={DRAW_DISTANCE}
          onEndReached={() => setDayCount((count) => count + PAGE_DAY_COUNT)}
          onEndReachedThreshold={2}
          onLoad={handleLoad}
          viewabilityConfig={VIEWABILITY_CONFIG}
          onViewableItemsChanged={reportVisibleDates}
          showsVerticalScrollIndicator={false}
        />
      </View>
    </TimelineContext>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
});
