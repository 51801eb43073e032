import { addDays, addMonths, getWeekStartKey } from '../time/dateKeys';
import { DAYS_PER_WEEK } from '../time/units';

/** Returns the start of every week that has a day in the month of `monthStartKey`. */
export default function getMonthWeekKeys(monthStartKey, weekStart) {
  const nextMonthKey = addMonths(monthStartKey, 1);
  const weekKeys = [];
  for (
    let key = getWeekStartKey(monthStartKey, weekStart);
    key < nextMonthKey;
    key = addDays(key, DAYS_PER_WEEK)
  ) {
    weekKeys.push(key);
  }
  return weekKeys;
}
