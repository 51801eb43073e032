import { useTimelineData } from '../../context/TimelineContext';
import TimelineDay from './TimelineDay';

/** Picks one day's data, so that a week that loads re-renders only its own days. */
export default function TimelineItem({ dateKey, isFirst }) {
  const { entriesByDate, isWeekEmpty } = useTimelineData();
  return (
    <TimelineDay
      dateKey={dateKey}
      entries={entriesByDate[dateKey]}
      isFirst={isFirst}
      isWeekEmpty={isWeekEmpty}
    />
  );
}
