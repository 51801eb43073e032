import { formatCount, formatDuration, formatMinutesOfDay } from '../time/format';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../time/units';

const TIMED_DAY_BEFORE_OFFSET = -MINUTES_PER_DAY;
/** 09:00 on the previous day, counted from the midnight at which an all-day event starts. */
const ALL_DAY_DAY_BEFORE_OFFSET = 9 * MINUTES_PER_HOUR - MINUTES_PER_DAY;

const TIMED_OFFSETS = [0, -5, -15, -30, -60, TIMED_DAY_BEFORE_OFFSET];
const ALL_DAY_OFFSETS = [0, ALL_DAY_DAY_BEFORE_OFFSET];

export function getDayBeforeOffset(isAllDay) {
  return isAllDay ? ALL_DAY_DAY_BEFORE_OFFSET : TIMED_DAY_BEFORE_OFFSET;
}

/** Returns null for no alarm, then the offsets on offer and `storedOffset`, latest first. */
export function getAlarmChoices(isAllDay, storedOffset = null) {
  const offsets = new Set([...(isAllDay ? ALL_DAY_OFFSETS : TIMED_OFFSETS), storedOffset ?? 0]);
  return [null, ...[...offsets].sort((first, second) => second - first)];
}

/** Returns the choice that corresponds to `offsetMinutes` after a switch of `isAllDay`. */
export function toAlarmChoice(offsetMinutes, isAllDay) {
  if (getAlarmChoices(isAllDay).includes(offsetMinutes)) {
    return offsetMinutes;
  }
  return getDayBeforeOffset(isAllDay);
}

/** Returns the offsets of the relative `alarms`, nearest to the start first. */
export function getRelativeOffsets(alarms) {
  return alarms
    .filter((alarm) => alarm.type === 'relative')
    .map((alarm) => alarm.offsetMinutes)
    .sort((first, second) => Math.abs(first) - Math.abs(second));
}

function formatAllDayAlarm(offsetMinutes, display) {
  const dayOffset = Math.floor(offsetMinutes / MINUTES_PER_DAY);
  const time = formatMinutesOfDay(offsetMinutes - dayOffset * MINUTES_PER_DAY, display);
  if (dayOffset === 0) {
    return `${offsetMinutes === 0 ? 'At start' : 'On the day'}, ${time}`;
  }
  return `${formatCount(Math.abs(dayOffset), 'day')} ${dayOffset < 0 ? 'before' : 'after'}, ${time}`;
}

/** "15 min before", or "1 day before, 09:00" for an all-day event. */
export function formatAlarm(offsetMinutes, isAllDay, display) {
  if (offsetMinutes === null) {
    return 'None';
  }
  if (isAllDay) {
    return formatAllDayAlarm(offsetMinutes, display);
  }
  if (offsetMinutes === 0) {
    return 'At start';
  }
  const minutes = Math.abs(offsetMinutes);
  const length = minutes === MINUTES_PER_DAY ? '1 day' : formatDuration(minutes);
  return `${length} ${offsetMinutes < 0 ? 'before' : 'after'}`;
}

/** "10 min before +2" for the editable alarm and two others. */
export function formatAlarmSummary({ alarmOffset, otherAlarmCount, isAllDay }, display) {
  if (otherAlarmCount === 0) {
    return formatAlarm(alarmOffset, isAllDay, display);
  }
  return alarmOffset === null
    ? formatCount(otherAlarmCount, 'other alarm')
    : `${formatAlarm(alarmOffset, isAllDay, display)} +${otherAlarmCount}`;
}
