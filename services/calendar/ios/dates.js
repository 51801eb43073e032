/** EventKit runs an all-day event from midnight to 23:59:59 of its last day, on the device. */
import { addDays } from '../../../util/time/dateKeys';
import { MS_PER_DAY, MS_PER_SECOND } from '../../../util/time/units';
import { getDateKey, toInstantMs } from '../../../util/time/zones';
import { toTiming } from '../timing';

const HALF_DAY_MS = MS_PER_DAY / 2;

/** EventKit stores whole seconds, and expo-calendar parses only this format. */
export function toNativeDate(instantMs) {
  return new Date(Math.floor(instantMs / MS_PER_SECOND) * MS_PER_SECOND).toISOString();
}

/** Returns the `Timing` of a native event, or null when it has no start. */
export function readTiming(nativeEvent, deviceTimeZone) {
  const startMs = Date.parse(nativeEvent.startDate);
  const endMs = Date.parse(nativeEvent.endDate) || startMs;
  if (Number.isNaN(startMs)) {
    return null;
  }
  if (!nativeEvent.allDay) {
    return toTiming({ isAllDay: false, startMs, endMs });
  }
  // Read at noon, the dates hold for either end convention and during a change of device zone.
  const firstNoonMs = startMs + HALF_DAY_MS;
  const lastNoonMs = Math.max(endMs - HALF_DAY_MS, firstNoonMs);
  return {
    isAllDay: true,
    startDateKey: getDateKey(firstNoonMs, deviceTimeZone),
    endDateKey: addDays(getDateKey(lastNoonMs, deviceTimeZone), 1),
  };
}

export function getDateFields(timing, deviceTimeZone) {
  if (!timing.isAllDay) {
    return { startDate: toNativeDate(timing.startMs), endDate: toNativeDate(timing.endMs) };
  }
  return {
    startDate: toNativeDate(toInstantMs(timing.startDateKey, 0, deviceTimeZone)),
    endDate: toNativeDate(toInstantMs(timing.endDateKey, 0, deviceTimeZone) - MS_PER_SECOND),
  };
}
