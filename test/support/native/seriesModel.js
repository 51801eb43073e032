/**
 * A series as a plain list of occurrences, with no rule: the oracle of the property test.
 *
 * @typedef {object} ModelOccurrence
 * @property {number} group Occurrences that one "This and future" reaches share a group.
 * @property {DateTime} originalDate Midnight of the date that the rule gives it.
 * @property {boolean} isEdited
 * @property {string} title
 * @property {object} timing
 * @property {number[] | null} alarmOffsets Null when the platforms may differ.
 */
import { DateTime } from 'luxon';

/** @param {{ isAllDay: boolean, hour: number, length: number }} slot `length` is days or hours. */
export function createSlotTiming(date, { isAllDay, hour, length }) {
  if (isAllDay) {
    const endDateKey = date.plus({ days: length }).toISODate();
    return { isAllDay, startDateKey: date.toISODate(), endDateKey };
  }
  const start = date.set({ hour });
  return { isAllDay, startMs: +start, endMs: +start.plus({ hours: length }) };
}

function getShownDate({ timing, originalDate: { zone } }) {
  return timing.isAllDay
    ? DateTime.fromISO(timing.startDateKey, { zone })
    : DateTime.fromMillis(timing.startMs, { zone }).startOf('day');
}

export function createModel(dates, slot) {
  return dates.map((originalDate) => ({
    group: 0,
    originalDate,
    isEdited: false,
    title: 'Series',
    timing: createSlotTiming(originalDate, slot),
    alarmOffsets: [-10],
  }));
}

export function isInScope(occurrence, target, scope) {
  return scope === 'this'
    ? occurrence === target
    : occurrence.group === target.group && occurrence.originalDate >= target.originalDate;
}

/** Returns the `EventChanges` for `operation` on `target`, without values that it has already. */
export function getChanges(target, { title, move, alarmOffset }) {
  const [fromOffsetMinutes] = target.alarmOffsets ?? [];
  return {
    ...(title && title !== target.title && { title }),
    ...(move && {
      timing: createSlotTiming(getShownDate(target).plus({ days: move.dayCount }), move),
    }),
    ...(alarmOffset &&
      fromOffsetMinutes &&
      alarmOffset !== fromOffsetMinutes && {
        alarm: { fromOffsetMinutes, toOffsetMinutes: alarmOffset },
      }),
  };
}

/** Returns the model after `operation`. `newGroup` is a group number that no occurrence has. */
export function applyOperation(model, target, operation, newGroup) {
  const { scope, move } = operation;
  if (operation.isDelete) {
    return model.filter((occurrence) => !isInScope(occurrence, target, scope));
  }
  const { title, timing, alarm } = getChanges(target, operation);
  return model.map((occurrence) => {
    if (!isInScope(occurrence, target, scope)) {
      return occurrence;
    }
    const changed = { ...occurrence, title: title ?? occurrence.title };
    if (alarm) {
      const hasOldAlarm = occurrence.alarmOffsets?.[0] === alarm.fromOffsetMinutes;
      changed.alarmOffsets = hasOldAlarm ? [alarm.toOffsetMinutes] : null;
    }
    if (scope === 'this') {
      return { ...changed, isEdited: true, timing: timing ?? occurrence.timing };
    }
    if (move) {
      changed.originalDate = occurrence.originalDate.plus({ days: move.dayCount });
      // Another occurrence that was edited on its own keeps its time.
      const laterTiming = occurrence.isEdited
        ? occurrence.timing
        : createSlotTiming(changed.originalDate, move);
      changed.timing = occurrence === target ? timing : laterTiming;
    }
    return { ...changed, group: newGroup };
  });
}
