export function createRelativeAlarm(offsetMinutes) {
  return { type: 'relative', offsetMinutes };
}

/**
 * Applies `EventChanges.alarm` to alarms in any representation, keeping the other elements as they
 * are. Applying it twice has no further effect, so a retried save adds no duplicate.
 *
 * @param {(alarm: object) => number | null} getOffsetMinutes Null for a non-relative alarm.
 * @param {(offsetMinutes: number) => object} createAlarm
 */
export function applyAlarmChange(alarms, change, getOffsetMinutes, createAlarm) {
  const { fromOffsetMinutes, toOffsetMinutes } = change;
  const keptAlarms = alarms.filter(
    (alarm) => fromOffsetMinutes === null || getOffsetMinutes(alarm) !== fromOffsetMinutes,
  );
  const shouldAdd =
    toOffsetMinutes !== null &&
    keptAlarms.every((alarm) => getOffsetMinutes(alarm) !== toOffsetMinutes);
  return shouldAdd ? [...keptAlarms, createAlarm(toOffsetMinutes)] : keptAlarms;
}
