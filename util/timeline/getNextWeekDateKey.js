import { addDays, countDaysBetween, getWeekStartKey } from '../time/dateKeys';
import { DAYS_PER_WEEK } from '../time/units';

/** Returns the same weekday a week later, or in the coming week when that would still be past. */
export default function getNextWeekDateKey(dateKey, { todayKey, weekStart }) {
  const weekKey = getWeekStartKey(dateKey, weekStart);
  const currentWeekKey = getWeekStartKey(todayKey, weekStart);
  const elapsedDayCount = Math.max(countDaysBetween(weekKey, currentWeekKey), 0);
  return addDays(dateKey, elapsedDayCount + DAYS_PER_WEEK);
}
