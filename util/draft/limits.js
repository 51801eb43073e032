import { addDays } from '../time/dateKeys';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '../time/units';
import { toInstantMs } from '../time/zones';

export const STEP_MINUTES = 5;
export const MIN_DURATION_MINUTES = STEP_MINUTES;
/** 23:55. */
export const LAST_STEP_MINUTES = MINUTES_PER_DAY - STEP_MINUTES;

export const MAX_TITLE_LENGTH = 200;
export const MAX_LOCATION_LENGTH = 500;
/** Native text views lay out all of their text at once, so longer notes are shown in part. */
export const MAX_DISPLAYED_NOTES_LENGTH = 20_000;

/** Returns the longest elapsed time from `startMs` that ends by 23:55 on the day after `dateKey`. */
export function getMaxDurationMinutes(dateKey, startMs, timeZone) {
  const latestEndMs = toInstantMs(addDays(dateKey, 1), LAST_STEP_MINUTES, timeZone);
  return Math.floor((latestEndMs - startMs) / MS_PER_MINUTE / STEP_MINUTES) * STEP_MINUTES;
}

/**
 * Returns the nearest multiple of `STEP_MINUTES` above or below `minutes`.
 *
 * @param {1 | -1} direction
 */
export function getAdjacentStep(minutes, direction) {
  const round = direction > 0 ? Math.floor : Math.ceil;
  return (round(minutes / STEP_MINUTES) + direction) * STEP_MINUTES;
}
