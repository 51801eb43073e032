import { addDays, addMonths } from '../time/dateKeys';

const MONTHS_BACK = 12;
const MONTHS_AHEAD = 24;

/**
 * Returns the `{ startDateKey, endDateKey }` ranges of a search in the order of loading: forward
 * from today, then backward. One range is a month, so that no single read keeps the store busy.
 */
export function listSearchRanges(todayKey) {
  const createRange = (monthOffset) => ({
    startDateKey: addMonths(todayKey, monthOffset),
    endDateKey: addMonths(todayKey, monthOffset + 1),
  });
  return [
    ...Array.from({ length: MONTHS_AHEAD }, (_, index) => createRange(index)),
    ...Array.from({ length: MONTHS_BACK }, (_, index) => createRange(-index - 1)),
  ];
}

/** Returns the first and the last day of the first `rangeCount` ranges. */
export function getCoveredDates(ranges, rangeCount) {
  const loadedRanges = ranges.slice(0, rangeCount);
  const startKeys = loadedRanges.map((range) => range.startDateKey).sort();
  const endKeys = loadedRanges.map((range) => range.endDateKey).sort();
  return { firstDateKey: startKeys[0], lastDateKey: addDays(endKeys.at(-1), -1) };
}
