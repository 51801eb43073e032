/** The text of the Timeline's days and rows. */
import { getEventTitle } from '../calendar/eventText';
import { getDurationMinutes } from '../calendar/timing';
import { addDays, countDaysBetween, getWeekStartKey } from '../time/dateKeys';
import {
  formatCount,
  formatDateRange,
  formatDuration,
  formatLongDate,
  formatTime,
} from '../time/format';
import { DAYS_PER_WEEK, MINUTES_PER_DAY, MS_PER_MINUTE } from '../time/units';
import { getDateKey, getMinutesOfDay } from '../time/zones';

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const RELATIVE_WEEK_NAMES = { '-1': 'Last week', 0: 'This week', 1: 'Next week' };

const MAX_STATUS_TITLE_LENGTH = 40;

/** "Yesterday", "Today", "Tomorrow" or undefined. */
function getRelativeDayName(dateKey, todayKey) {
  return RELATIVE_DAY_NAMES[countDaysBetween(todayKey, dateKey)];
}

/** "Today, Monday 11 January, 3 events". The count is left out while `entries` is undefined. */
export function getDayAccessibilityLabel(dateKey, entries, display) {
  return [
    getRelativeDayName(dateKey, display.todayKey),
    formatLongDate(dateKey, display, display.todayKey),
    entries && (entries.length === 0 ? 'no events' : formatCount(entries.length, 'event')),
  ]
    .filter(Boolean)
    .join(', ');
}

/** "Next week · 18–24 Jan" or "25–31 Jan", for the week of `dateKey`. */
export function formatWeekHeading(dateKey, display) {
  const { todayKey, weekStart } = display;
  const weekKey = getWeekStartKey(dateKey, weekStart);
  const weekOffset =
    countDaysBetween(getWeekStartKey(todayKey, weekStart), weekKey) / DAYS_PER_WEEK;
  const range = formatDateRange(weekKey, addDays(weekKey, DAYS_PER_WEEK - 1), display, todayKey);
  const name = RELATIVE_WEEK_NAMES[weekOffset];
  return name ? `${name} · ${range}` : range;
}

/** The end of a row: "14:30", "All day", "Day 2 of 3" or "until 17:00". */
export function formatEntryTime({ event: { timing }, dayIndex, dayCount }, display) {
  if (timing.isAllDay) {
    return dayCount === 1 ? 'All day' : `Day ${dayIndex + 1} of ${dayCount}`;
  }
  if (dayIndex === 0) {
    return formatTime(timing.startMs, display);
  }
  const isEndDay = dayIndex === dayCount - 1 && getMinutesOfDay(timing.endMs, display.timeZone) > 0;
  return isEndDay
    ? `until ${formatTime(timing.endMs, display)}`
    : `Day ${dayIndex + 1} of ${dayCount}`;
}

export function hasEnded({ timing }, nowMs) {
  return !timing.isAllDay && timing.endMs <= nowMs;
}

function describeCurrentEvent(event, nowMs, display) {
  const { endMs } = event.timing;
  const title = getEventTitle(event, MAX_STATUS_TITLE_LENGTH);
  const isEndingToday =
    getDateKey(endMs - 1, display.timeZone) === getDateKey(nowMs, display.timeZone);
  return isEndingToday ? `Now: ${title}, until ${formatTime(endMs, display)}` : `Now: ${title}`;
}

/** Returns the line below "Today", or null when today has no timed event. */
export function getStatusLine(entries, nowMs, display) {
  const timedEntries = entries.filter(({ event }) => !event.timing.isAllDay);
  if (timedEntries.length === 0) {
    return null;
  }
  const remaining = timedEntries.filter(({ event }) => !hasEnded(event, nowMs));
  const current = remaining.findLast(({ event }) => event.timing.startMs <= nowMs);
  const next = remaining.find(({ event }) => event.timing.startMs > nowMs);

  // A conference that runs for days must not hide today's appointments.
  const isCurrentMultiDay = current && getDurationMinutes(current.event.timing) >= MINUTES_PER_DAY;
  if (next && (!current || isCurrentMultiDay)) {
    const minutesUntilNext = Math.ceil((next.event.timing.startMs - nowMs) / MS_PER_MINUTE);
    const title = getEventTitle(next.event, MAX_STATUS_TITLE_LENGTH);
    return `${title} in ${formatDuration(minutesUntilNext)}`;
  }
  return current ? describeCurrentEvent(current.event, nowMs, display) : "That's all for today";
}
