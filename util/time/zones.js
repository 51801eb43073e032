/**
 * Conversions between instants and wall-clock times in an explicit IANA zone.
 *
 * Hermes keeps the old zone in local `Date` getters after a zone change and mislabels
 * `formatToParts` on iOS, so `tzOffset` is the only source of offsets.
 */
import { tzOffset } from '@date-fns/tz/tzOffset';

import { fromEpochDay, toEpochDay } from './dateKeys';
import { MS_PER_DAY, MS_PER_MINUTE } from './units';

/** @type {Map<string, Map<number, number>>} Offsets at UTC midnight, by zone and epoch day. */
const midnightOffsetsByZone = new Map();

function getMidnightOffset(epochDay, timeZone) {
  let offsets = midnightOffsetsByZone.get(timeZone);
  if (offsets === undefined) {
    offsets = new Map();
    midnightOffsetsByZone.set(timeZone, offsets);
  }
  let offsetMinutes = offsets.get(epochDay);
  if (offsetMinutes === undefined) {
    offsetMinutes = tzOffset(timeZone, new Date(epochDay * MS_PER_DAY));
    offsets.set(epochDay, offsetMinutes);
  }
  return offsetMinutes;
}

/** Returns minutes east of UTC, or NaN when the runtime rejects `timeZone`. */
export function getOffsetMinutes(instantMs, timeZone) {
  const epochDay = Math.floor(instantMs / MS_PER_DAY);
  const offsetMinutes = getMidnightOffset(epochDay, timeZone);
  const hasTransition = offsetMinutes !== getMidnightOffset(epochDay + 1, timeZone);
  return hasTransition ? tzOffset(timeZone, new Date(instantMs)) : offsetMinutes;
}

export function isSupportedTimeZone(timeZone) {
  return !Number.isNaN(getMidnightOffset(0, timeZone));
}

/** Returns the wall-clock time in `timeZone`, encoded as milliseconds as if it were UTC. */
export function toWallClockMs(instantMs, timeZone) {
  return instantMs + Math.round(getOffsetMinutes(instantMs, timeZone) * MS_PER_MINUTE);
}

/**
 * The inverse of `toWallClockMs`. A time in a daylight-saving gap moves forward by the length of
 * the gap, and a repeated time resolves to its first occurrence.
 */
export function fromWallClockMs(wallClockMs, timeZone) {
  const candidates = [wallClockMs - MS_PER_DAY, wallClockMs + MS_PER_DAY].map(
    (sampleMs) => wallClockMs - (toWallClockMs(sampleMs, timeZone) - sampleMs),
  );
  const match = candidates.find((instantMs) => toWallClockMs(instantMs, timeZone) === wallClockMs);
  return match ?? candidates[0];
}

export function getDateKey(instantMs, timeZone) {
  return fromEpochDay(Math.floor(toWallClockMs(instantMs, timeZone) / MS_PER_DAY));
}

/** Returns whole minutes since wall-clock midnight, 0 to 1439. */
export function getMinutesOfDay(instantMs, timeZone) {
  const wallClockMs = toWallClockMs(instantMs, timeZone);
  const midnightMs = Math.floor(wallClockMs / MS_PER_DAY) * MS_PER_DAY;
  return Math.floor((wallClockMs - midnightMs) / MS_PER_MINUTE);
}

/** Returns the instant at which the wall clock shows `minutesOfDay` on `dateKey`. */
export function toInstantMs(dateKey, minutesOfDay, timeZone) {
  return fromWallClockMs(toEpochDay(dateKey) * MS_PER_DAY + minutesOfDay * MS_PER_MINUTE, timeZone);
}
