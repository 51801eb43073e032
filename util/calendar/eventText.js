/** Text that describes an event to the user. */
import { countDaysBetween } from '../time/dateKeys';
import {
  formatCount,
  formatDuration,
  formatLongDate,
  formatShortDate,
  formatTime,
} from '../time/format';
import { getDateKey } from '../time/zones';
import { getDurationMinutes, getFirstDateKey, getLastDateKey } from './timing';

/** Other apps can store text of any length, and text layout time grows with it. */
const MAX_LABEL_LENGTH = 200;
export const MAX_HEADING_LENGTH = 60;

/** Returns `text` on one line, with an ellipsis after `maxLength` UTF-16 units. */
export function toLabel(text, maxLength = MAX_LABEL_LENGTH) {
  const line = text.replace(/\s+/g, ' ').trim();
  if (line.length <= maxLength) {
    return line;
  }
  // Drops a short word that the limit cuts through, or else half of an emoji.
  return `${line.slice(0, maxLength).replace(/ \S{0,12}$|[\uD800-\uDBFF]$/, '')}…`;
}

export function getEventTitle(event, maxLength) {
  return toLabel(event.title, maxLength) || 'No title';
}

/** The title in quotation marks, short enough for the heading of a sheet. */
export function quoteEventTitle(event) {
  return `“${getEventTitle(event, MAX_HEADING_LENGTH)}”`;
}

/** "1 h 30 min", "All day" or "3 days". */
export function formatEventDuration(timing) {
  if (!timing.isAllDay) {
    return formatDuration(getDurationMinutes(timing));
  }
  const dayCount = countDaysBetween(timing.startDateKey, timing.endDateKey);
  return dayCount === 1 ? 'All day' : formatCount(dayCount, 'day');
}

function joinTiming(timing, display, formatDate, separator) {
  const { timeZone, todayKey } = display;
  const firstDateKey = getFirstDateKey(timing, timeZone);
  const lastDateKey = getLastDateKey(timing, timeZone);
  const firstDate = formatDate(firstDateKey, display, todayKey);
  if (timing.isAllDay) {
    return firstDateKey === lastDateKey
      ? `${firstDate}, all day`
      : `${firstDate}${separator}${formatDate(lastDateKey, display, todayKey)}`;
  }
  const start = `${firstDate}, ${formatTime(timing.startMs, display)}`;
  if (timing.endMs === timing.startMs) {
    return start;
  }
  const endDate =
    firstDateKey === lastDateKey
      ? ''
      : `${formatDate(getDateKey(timing.endMs, timeZone), display, todayKey)}, `;
  return `${start}${separator}${endDate}${formatTime(timing.endMs, display)}`;
}

/** "Thu 11 Mar, 14:30 – 15:15". */
export function formatTiming(timing, display) {
  return joinTiming(timing, display, formatShortDate, ' – ');
}

/** "Dentist, Thursday 11 March, 14:30 to 15:15, Room 4, Home calendar", for screen readers. */
export function getEventAccessibilityLabel(event, calendar, display) {
  return [
    getEventTitle(event),
    joinTiming(event.timing, display, formatLongDate, ' to '),
    event.location && toLabel(event.location),
    event.seriesId !== null && 'repeats',
    calendar && `${calendar.title} calendar`,
  ]
    .filter(Boolean)
    .join(', ');
}
