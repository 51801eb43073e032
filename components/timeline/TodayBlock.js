import { useDisplay } from '../../context/DisplayProvider';
import { useNowMs } from '../../store/clockStore';
import { getStatusLine } from '../../util/timeline/dayText';
import DayBlock from './DayBlock';

/** The only part of the list that re-renders every minute. */
export default function TodayBlock({ dateKey, entries }) {
  const display = useDisplay();
  const nowMs = useNowMs();
  const statusLine = entries && getStatusLine(entries, nowMs, display);
  return (
    <DayBlock isToday dateKey={dateKey} entries={entries} statusLine={statusLine} nowMs={nowMs} />
  );
}
