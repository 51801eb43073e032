import { useDisplay } from '../context/DisplayProvider';
import { getWeekStartKey } from '../util/time/dateKeys';
import useWeeks from './useWeeks';

/** Returns the `DayEntry` list of `dateKey`, or undefined until it has loaded. */
export default function useDayEntries(dateKey) {
  const { weekStart } = useDisplay();
  return useWeeks([getWeekStartKey(dateKey, weekStart)]).entriesByDate[dateKey];
}
