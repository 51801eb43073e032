/** How expo-calendar's Swift code reads and writes the fields of an `EkEvent`. */
import ICAL from 'ical.js';

const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const NATIVE_DATE_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
const NULLABLE_FIELDS = ['timeZone', 'url', 'location', 'notes'];
const PLAIN_FIELDS = [...NULLABLE_FIELDS, 'title', 'calendarId', 'availability'];

export function formatDate(instantMs) {
  return Number.isFinite(instantMs) ? new Date(instantMs).toISOString() : null;
}

/** Any other format becomes nil. */
function parseDate(text) {
  return NATIVE_DATE_PATTERN.test(text) ? Date.parse(text) : NaN;
}

export function serializeRule({ pattern, count, endMs }) {
  const { freq, interval, parts } = ICAL.Recur.fromString(pattern);
  const toWeekday = (text) => ({
    dayOfTheWeek: WEEKDAY_CODES.indexOf(text.slice(-2)) + 1,
    weekNumber: Number(text.slice(0, -2)),
  });
  return {
    frequency: freq.toLowerCase(),
    interval,
    endDate: formatDate(endMs),
    occurrence: count ?? null,
    daysOfTheWeek: parts.BYDAY?.map(toWeekday) ?? null,
    daysOfTheMonth: parts.BYMONTHDAY ?? null,
    daysOfTheYear: parts.BYYEARDAY ?? null,
    monthsOfTheYear: parts.BYMONTH ?? null,
    setPositions: parts.BYSETPOS ?? null,
  };
}

/** Written weekdays shift by one. */
function createRule({ frequency, interval = 1, endDate, daysOfTheWeek }) {
  const weekdays = daysOfTheWeek?.map(({ dayOfTheWeek }) => WEEKDAY_CODES[dayOfTheWeek % 7]);
  const pattern = `FREQ=${frequency.toUpperCase()};INTERVAL=${interval}`;
  return {
    pattern: weekdays ? `${pattern};BYDAY=${weekdays}` : pattern,
    endMs: endDate ? parseDate(endDate) : undefined,
  };
}

/** A location is written from `coords` but read as `coord`, so a round trip drops it. */
function createAlarm({ absoluteDate, relativeOffset = 0, structuredLocation }) {
  if (!Number.isInteger(relativeOffset)) {
    throw new TypeError('relativeOffset must be an integer');
  }
  const { coords, ...location } = structuredLocation ?? {};
  return {
    relativeOffset: absoluteDate ? 0 : relativeOffset,
    ...(absoluteDate && { absoluteDate }),
    ...(coords && { structuredLocation: { ...location, coord: coords } }),
  };
}

/**
 * Mutates `event`. The dates are set before `allDay`, so those of an all-day event are rounded to
 * whole days even when the same patch makes it timed.
 *
 * @param {boolean} canClear False for a create, and for objects of the top-level `listEvents`.
 */
export function applyPatch(event, patch, canClear, eventKit) {
  const isCleared = (name) => canClear && patch[name] === null;
  for (const name of PLAIN_FIELDS) {
    event[name] =
      NULLABLE_FIELDS.includes(name) && isCleared(name) ? null : (patch[name] ?? event[name]);
  }
  if (patch.timeZone) {
    // Throws for an abbreviation such as the one that `timeZone` reads as.
    Intl.DateTimeFormat('en', { timeZone: patch.timeZone });
  }
  event.alarms = patch.alarms?.map(createAlarm) ?? event.alarms;
  if (isCleared('recurrenceRule')) {
    event.rule = null;
  } else if (patch.recurrenceRule) {
    event.rule = createRule(patch.recurrenceRule);
  }
  if (patch.startDate) {
    const startMs = parseDate(patch.startDate);
    event.startMs = event.isAllDay
      ? eventKit.toDeviceMs(eventKit.toFloatingDayMs(startMs))
      : startMs;
  }
  event.endMs = patch.endDate ? parseDate(patch.endDate) : event.endMs;
  event.isAllDay = patch.allDay ?? event.isAllDay;
  if (event.isAllDay && patch.timeZone) {
    throw new Error('A zone on an all-day event moves its dates');
  }
}
