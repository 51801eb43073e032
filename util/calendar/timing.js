/** Arithmetic on the `Timing` of an event. */
import { addDays, countDaysBetween, fromEpochDay, toEpochDay } from '../time/dateKeys';
import { MS_PER_DAY, MS_PER_MINUTE } from '../time/units';
import { fromWallClockMs, toInstantMs, toWallClockMs } from '../time/zones';

/** Returns the epoch day on which `timing` starts in `timeZone`. */
export function getFirstEpochDay(timing, timeZone) {
  return timing.isAllDay
    ? toEpochDay(timing.startDateKey)
    : Math.floor(toWallClockMs(timing.startMs, timeZone) / MS_PER_DAY);
}

/** Returns the last epoch day that `timing` covers. An end at midnight covers no further day. */
export function getLastEpochDay(timing, timeZone) {
  if (timing.isAllDay) {
    return toEpochDay(timing.endDateKey) - 1;
  }
  const lastMs = timing.endMs > timing.startMs ? timing.endMs - 1 : timing.startMs;
  return Math.floor(toWallClockMs(lastMs, timeZone) / MS_PER_DAY);
}

export function getFirstDateKey(timing, timeZone) {
  return fromEpochDay(getFirstEpochDay(timing, timeZone));
}

export function getLastDateKey(timing, timeZone) {
  return fromEpochDay(getLastEpochDay(timing, timeZone));
}

/** An all-day event starts at midnight in `timeZone`. */
export function getStartMs(timing, timeZone) {
  return timing.isAllDay ? toInstantMs(timing.startDateKey, 0, timeZone) : timing.startMs;
}

/** Returns the elapsed minutes of a timed event. */
export function getDurationMinutes({ startMs, endMs }) {
  return Math.round((endMs - startMs) / MS_PER_MINUTE);
}

/** Returns `timing` starting on `dateKey`, at the same wall-clock time and with the same length. */
export function moveTimingToDate(timing, dateKey, timeZone) {
  const dayCount = countDaysBetween(getFirstDateKey(timing, timeZone), dateKey);
  if (timing.isAllDay) {
    return { ...timing, startDateKey: dateKey, endDateKey: addDays(timing.endDateKey, dayCount) };
  }
  const wallClockMs = toWallClockMs(timing.startMs, timeZone) + dayCount * MS_PER_DAY;
  const startMs = fromWallClockMs(wallClockMs, timeZone);
  return { ...timing, startMs, endMs: startMs + timing.endMs - timing.startMs };
}
