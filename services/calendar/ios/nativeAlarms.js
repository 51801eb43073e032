/** Conversions for the elements of a native event's `alarms`. */
import createRefusal from '../../../util/recurrence/createRefusal';
import { applyAlarmChange, createRelativeAlarm } from '../alarms';

export function createNativeAlarm(offsetMinutes) {
  return { relativeOffset: offsetMinutes };
}

/** Absolute and location alarms carry a `relativeOffset` too, which means nothing. */
export function toAlarm({ structuredLocation, absoluteDate, relativeOffset }) {
  if (structuredLocation || absoluteDate) {
    return { type: structuredLocation ? 'location' : 'absolute', offsetMinutes: null };
  }
  return createRelativeAlarm(Math.round(relativeOffset) || 0);
}

/** expo-calendar reads a location as `coord` but writes it from `coords`. */
export function toWritableAlarm(nativeAlarm) {
  const { structuredLocation, absoluteDate } = nativeAlarm;
  if (structuredLocation) {
    const { title, proximity, radius, coord } = structuredLocation;
    const coords = Number.isFinite(coord?.latitude) ? coord : null;
    return { structuredLocation: { title: title ?? '', proximity, radius, coords } };
  }
  return absoluteDate ? { absoluteDate } : createNativeAlarm(toAlarm(nativeAlarm).offsetMinutes);
}

/** Returns the whole list to write, since a write replaces every alarm. */
export function getChangedAlarms(nativeAlarms, alarmChange) {
  if (nativeAlarms.some((alarm) => alarm.structuredLocation)) {
    throw createRefusal('locationAlarm', 'changes.alarm would rewrite a location alarm');
  }
  const getOffsetMinutes = (alarm) => toAlarm(alarm).offsetMinutes;
  return applyAlarmChange(nativeAlarms, alarmChange, getOffsetMinutes, createNativeAlarm).map(
    toWritableAlarm,
  );
}
