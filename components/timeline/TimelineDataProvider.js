import { useDisplay } from '../../context/DisplayProvider';
import { TimelineDataContext } from '../../context/TimelineContext';
import useTimelineWeeks from '../../hooks/useTimelineWeeks';
import { listCurrentDateKeys } from '../../util/timeline/timelineDays';
import LoadNotice from '../events/LoadNotice';
import LoadError from './LoadError';

/**
 * Loads the weeks around the scroll position and reports failures. The days read the result from
 * a context, because new props would make FlashList re-render and re-measure every item.
 */
export default function TimelineDataProvider({ startDateKey, children }) {
  const display = useDisplay();
  const { entriesByDate, failedCalendarIds, hasError } = useTimelineWeeks(startDateKey);

  if (hasError && entriesByDate[startDateKey] === undefined) {
    return <LoadError />;
  }

  const isWeekEmpty =
    failedCalendarIds.length === 0 &&
    listCurrentDateKeys(display).every((dateKey) => entriesByDate[dateKey]?.length === 0);

  return (
    <TimelineDataContext value={{ entriesByDate, isWeekEmpty }}>
      <LoadNotice hasError={hasError} failedCalendarIds={failedCalendarIds} />
      {children}
    </TimelineDataContext>
  );
}
