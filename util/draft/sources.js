/** Builds the `DraftSource` for each way of opening the editor. */
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, MS_PER_MINUTE } from '../time/units';
import { getDateKey, getMinutesOfDay, toInstantMs } from '../time/zones';
import { DEFAULT_DURATION_MINUTES, MORNING_START_MINUTES } from './draft';
import { getAdjacentStep, LAST_STEP_MINUTES } from './limits';

/** Returns the next full hour as a time of day. From 23:00 there is none on the same date. */
export function getDefaultStartMinutes(dateKey, nowMs, timeZone) {
  const nowMinutes = getMinutesOfDay(nowMs, timeZone);
  const nextHourMinutes = (Math.floor(nowMinutes / MINUTES_PER_HOUR) + 1) * MINUTES_PER_HOUR;
  if (nextHourMinutes < MINUTES_PER_DAY) {
    return nextHourMinutes;
  }
  return dateKey === getDateKey(nowMs, timeZone)
    ? Math.min(getAdjacentStep(nowMinutes, 1), LAST_STEP_MINUTES)
    : MORNING_START_MINUTES;
}

export function createBlankSource({ dateKey, startMinutes, template, settings, timeZone }) {
  const startMs = toInstantMs(dateKey, startMinutes, timeZone);
  const durationMinutes = template?.durationMinutes ?? DEFAULT_DURATION_MINUTES;
  return {
    title: template?.title ?? '',
    location: null,
    notes: null,
    timing: { isAllDay: false, startMs, endMs: startMs + durationMinutes * MS_PER_MINUTE },
    alarms: [],
    repeat: null,
    defaultAlarmOffsets: {
      timed: settings.lastTimedAlarmOffset,
      allDay: settings.lastAllDayAlarmOffset,
    },
  };
}

/** Returns a single event with the text, timing and relative alarms of `details`. */
export function createDuplicateSource({ title, location, notes, timing, alarms }) {
  const relativeAlarms = alarms.filter((alarm) => alarm.type === 'relative');
  return { title, location, notes, timing, alarms: relativeAlarms, repeat: null };
}

/** Returns `event` as `EventDetails`, for use until the stored details have been read. */
export function createPlaceholderDetails(event) {
  return { ...event, alarms: [], repeat: null, hasGuests: false };
}
