import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisplay } from '../../context/DisplayProvider';
import { TimelineContext } from '../../context/TimelineContext';
import { useCalendarsById } from '../../hooks/useCalendars';
import useFeedback from '../../hooks/useFeedback';
import useIsLargeText from '../../hooks/useIsLargeText';
import useTimelineScroll from '../../hooks/useTimelineScroll';
import useTimelineWeeks from '../../hooks/useTimelineWeeks';
import { SCROLL_RANGE_DAYS, setVisibleDates } from '../../store/timelineStore';
import { addDays } from '../../util/time/dateKeys';
import { listCurrentDateKeys, listDateKeys } from '../../util/timeline/timelineDays';
import LoadNotice from '../events/LoadNotice';
import { NO_WRITABLE_CALENDAR_MESSAGE } from '../events/useNewEvent';
import Notice from '../ui/Notice';
import EarlierButton from './EarlierButton';
import LoadError from './LoadError';
import TimelineItem from './TimelineItem';
import useRowActions from './useRowActions';

/** The list grows by this many days whenever its end comes near. */
const PAGE_DAY_COUNT = 2 * SCROLL_RANGE_DAYS;

const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

const getItemKey = (dateKey) => dateKey;

function reportVisibleDates({ viewableItems }) {
  if (viewableItems.length > 0) {
    setVisibleDates(viewableItems[0].item, viewableItems.at(-1).item);
  }
}

/** The endless list of days from `startDateKey`. */
export default function TimelineList({ startDateKey }) {
  const display = useDisplay();
  const { todayKey } = display;
  const tomorrowKey = addDays(todayKey, 1);
  const [dayCount, setDayCount] = useState(PAGE_DAY_COUNT);
  const { entriesByDate, failedCalendarIds, hasError } = useTimelineWeeks(startDateKey);
  const { listRef, viewportRef, handleLoad, scrollIntoView } = useTimelineScroll(startDateKey);
  const actions = useRowActions();
  const calendarsById = useCalendarsById();
  const isLargeText = useIsLargeText();
  const { vibrate } = useFeedback();

  if (hasError && entriesByDate[startDateKey] === undefined) {
    return <LoadError />;
  }

  const isWeekEmpty =
    failedCalendarIds.length === 0 &&
    listCurrentDateKeys(display).every((dateKey) => entriesByDate[dateKey]?.length === 0);

  return (
    <TimelineContext value={{ ...actions, calendarsById, isLargeText, vibrate, scrollIntoView }}>
      <LoadNotice hasError={hasError} failedCalendarIds={failedCalendarIds} />
      {!actions.canAddEvents && <Notice message={NO_WRITABLE_CALENDAR_MESSAGE} />}
      <View ref={viewportRef} collapsable={false} style={styles.viewport}>
        <FlashList
          ref={listRef}
          testID="timeline-list"
          data={listDateKeys(startDateKey, dayCount)}
          keyExtractor={getItemKey}
          getItemType={(dateKey) =>
            dateKey === todayKey || dateKey === tomorrowKey ? dateKey : 'row'
          }
          renderItem={({ item: dateKey, index }) => (
            <TimelineItem
              dateKey={dateKey}
              entries={entriesByDate[dateKey]}
              isFirst={index === 0}
              isWeekEmpty={isWeekEmpty}
            />
          )}
          ListHeaderComponent={
            startDateKey !== todayKey && <EarlierButton startDateKey={startDateKey} />
          }
          drawDistance={250}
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
