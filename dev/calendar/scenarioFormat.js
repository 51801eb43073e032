/** Conversions between the shapes of `devScenario` and those of the fake store. */
import { toSpan, toTiming } from '../../services/calendar/timing';
import { isSupportedTimeZone } from '../../util/time/zones';
import expandSeries from './expandSeries';

export function getRuntimeTimeZone() {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** The first writable, available calendar is the default. */
export function parseCalendars(scenarioCalendars) {
  const calendars = scenarioCalendars.map((calendar) => ({
    id: calendar.id,
    title: calendar.title || 'Calendar',
    color: calendar.color ?? '#3F7FBF',
    sourceName: calendar.sourceName ?? 'On this phone',
    allowsModifications: calendar.allowsModifications ?? true,
    isAvailable: calendar.isAvailable ?? true,
  }));
  const defaultCalendar = calendars.find((item) => item.allowsModifications && item.isAvailable);
  return calendars.map((calendar) => ({ ...calendar, isDefault: calendar === defaultCalendar }));
}

function parseAlarm({ type = 'relative', relativeOffsetMinutes }) {
  return { type, offsetMinutes: type === 'relative' ? relativeOffsetMinutes : null };
}

function isValidRule(span, rule) {
  try {
    expandSeries({ ...span, rule }, span.startMs, span.startMs);
    return true;
  } catch {
    return false;
  }
}

/** Returns a `FakeRecord`, or null when the start or the rule of `event` is malformed. */
export function parseEvent(event, defaults) {
  const startMs = Date.parse(event?.startDate);
  if (Number.isNaN(startMs)) {
    return null;
  }
  const timing = toTiming({ isAllDay: event.allDay, startMs, endMs: Date.parse(event.endDate) });
  const hasOwnZone = event.timeZone && isSupportedTimeZone(event.timeZone);
  const span = toSpan(timing, hasOwnZone ? event.timeZone : defaults.timeZone);
  if (event.rrule && !isValidRule(span, event.rrule)) {
    return null;
  }
  return {
    id: event.id ?? defaults.createId(),
    calendarId: event.calendarId ?? defaults.calendarId,
    title: event.title ?? '',
    location: event.location || null,
    notes: event.notes || null,
    span,
    alarms: (event.alarms ?? []).map(parseAlarm),
    rule: event.rrule || null,
    exceptions: [],
    status: event.status,
    hasGuests: Boolean(event.hasGuests || event.isInvitation),
    isInvitation: event.isInvitation,
    refusalReason: event.refusalReason,
  };
}

export function formatOccurrence(occurrence) {
  const { id, calendarId, title, location, notes, span, rule, status } = occurrence;
  const timing = toTiming(span);
  return {
    id,
    calendarId,
    title,
    location,
    notes,
    startDate: timing.startDateKey ?? new Date(span.startMs).toISOString(),
    endDate: timing.endDateKey ?? new Date(span.endMs).toISOString(),
    allDay: span.isAllDay,
    alarms: occurrence.alarms.map(({ type, offsetMinutes }) =>
      type === 'relative' ? { relativeOffsetMinutes: offsetMinutes } : { type },
    ),
    ...(!span.isAllDay && { timeZone: span.timeZone }),
    ...(rule && { rrule: rule }),
    ...(status && { status }),
  };
}
