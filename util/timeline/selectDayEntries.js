/**
 * @typedef {'summary' | 'list' | 'all'} DayDetail How many of a day's events show: one, up to
 *   `MAX_LISTED_ENTRY_COUNT`, or all.
 */
const MAX_LISTED_ENTRY_COUNT = 20;

/** Returns the entries that a day shows at `dayDetail`. */
export default function selectDayEntries(entries, dayDetail) {
  if (dayDetail === 'summary' && entries.length > 1) {
    // Otherwise a long event would hide every other event on each of its days.
    return [entries.find(({ dayIndex }) => dayIndex === 0) ?? entries[0]];
  }
  return dayDetail === 'all' ? entries : entries.slice(0, MAX_LISTED_ENTRY_COUNT);
}
