/** Which days the Timeline lists, how it draws them and which weeks it loads. */
import {
  addDays,
  countDaysBetween,
  fromEpochDay,
  getWeekStartKey,
  toEpochDay,
} from '../time/dateKeys';
import { DAYS_PER_WEEK } from '../time/units';

const WEEKS_LOADED_BEHIND = 1;
const WEEKS_LOADED_AHEAD = 3;

export function listDateKeys(startDateKey, dayCount) {
  const startDay = toEpochDay(startDateKey);
  return Array.from({ length: dayCount }, (_, index) => fromEpochDay(startDay + index));
}

/** A multi-day event has a row on each of its days. */
export function getRowKey(dateKey, event) {
  return `${dateKey}/${event.key}`;
}

/** Returns the days from today to the end of its week, and always tomorrow. */
export function listCurrentDateKeys({ todayKey, weekStart }) {
  const elapsedDayCount = countDaysBetween(getWeekStartKey(todayKey, weekStart), todayKey);
  return listDateKeys(todayKey, Math.max(DAYS_PER_WEEK - elapsedDayCount, 2));
}

/**
 * @param {boolean} isFirst Whether `dateKey` starts the list.
 * @returns {{ type: 'today' | 'tomorrow' | 'row', defaultDetail: 'summary' | 'list',
 *   hasWeekHeading: boolean }}
 */
export function getDayLayout(dateKey, isFirst, { todayKey, weekStart }) {
  const dayOffset = countDaysBetween(todayKey, dateKey);
  if (dayOffset === 0 || dayOffset === 1) {
    return {
      type: dayOffset === 0 ? 'today' : 'tomorrow',
      defaultDetail: 'list',
      hasWeekHeading: false,
    };
  }
  const weekKey = getWeekStartKey(dateKey, weekStart);
  const isCurrentWeek = weekKey <= todayKey && countDaysBetween(weekKey, todayKey) < DAYS_PER_WEEK;
  // When Tomorrow starts the next week, that week's heading goes above the day after it.
  const isWeekStart = dateKey === weekKey || (dayOffset === 2 && !isCurrentWeek);
  return {
    type: 'row',
    defaultDetail: isCurrentWeek ? 'list' : 'summary',
    hasWeekHeading: isFirst || isWeekStart,
  };
}

/**
 * Returns FlashList's `getItemType`. Days with a week heading are a type of their own, so that each
 * type has one height and recycling moves no other item. It runs for every index on each layout.
 */
export function createItemTypeGetter(startDateKey, { todayKey, weekStart }) {
  const todayIndex = countDaysBetween(startDateKey, todayKey);
  const elapsedDayCount = countDaysBetween(getWeekStartKey(startDateKey, weekStart), startDateKey);
  return (dateKey, index) => {
    if (index === todayIndex || index === todayIndex + 1) {
      return dateKey;
    }
    return (elapsedDayCount + index) % DAYS_PER_WEEK === 0 ? 'weekStart' : 'row';
  };
}

/**
 * Returns the weeks on screen plus a margin. The list's first week stays loaded, so that scrolling
 * back to the top never waits.
 */
export function listWeekKeysToLoad(startWeekKey, firstVisibleWeekKey, lastVisibleWeekKey) {
  const weekKeys = [startWeekKey];
  const endKey = addDays(lastVisibleWeekKey, WEEKS_LOADED_AHEAD * DAYS_PER_WEEK);
  let weekKey = addDays(firstVisibleWeekKey, -WEEKS_LOADED_BEHIND * DAYS_PER_WEEK);
  for (; weekKey <= endKey; weekKey = addDays(weekKey, DAYS_PER_WEEK)) {
    if (weekKey > startWeekKey) {
      weekKeys.push(weekKey);
    }
  }
  return weekKeys;
}
