/**
 * @typedef {object} DayEntry An event's row on one day.
 * @property {import('../calendar/types').CalendarEvent} event
 * @property {number} dayIndex 0 on the event's first day.
 * @property {number} dayCount The number of days that the event covers.
 */
import { getFirstEpochDay, getLastEpochDay } from '../calendar/timing';
import { fromEpochDay, toEpochDay } from '../time/dateKeys';

/** All-day events first, then by start. The key breaks ties, so a reload never reorders rows. */
function compareEntries(first, second) {
  const firstTiming = first.event.timing;
  const secondTiming = second.event.timing;
  if (firstTiming.isAllDay !== secondTiming.isAllDay) {
    return firstTiming.isAllDay ? -1 : 1;
  }
  const startDifference = firstTiming.isAllDay
    ? second.dayIndex - first.dayIndex
    : firstTiming.startMs - secondTiming.startMs;
  return startDifference || (first.event.key < second.event.key ? -1 : 1);
}

/**
 * Lists `events` under every day that they cover, from `startDateKey` up to `endDateKey`.
 *
 * @returns {Record<string, DayEntry[]>} By date key, with an empty array for an empty day.
 */
export default function groupEventsByDay(events, { startDateKey, endDateKey, timeZone }) {
  const startDay = toEpochDay(startDateKey);
  const endDay = toEpochDay(endDateKey);
  const days = Array.from({ length: endDay - startDay }, () => []);

  for (const event of events) {
    const firstDay = getFirstEpochDay(event.timing, timeZone);
    const lastDay = getLastEpochDay(event.timing, timeZone);
    const dayCount = lastDay - firstDay + 1;
    for (let day = Math.max(firstDay, startDay); day <= lastDay && day < endDay; day += 1) {
      days[day - startDay].push({ event, dayIndex: day - firstDay, dayCount });
    }
  }

  return Object.fromEntries(
    days.map((entries, index) => [fromEpochDay(startDay + index), entries.sort(compareEntries)]),
  );
}
