/**
 * A draft is never stored. It is derived from a source event and the user's edits, so the same
 * edits can be applied to a newer version of the event, or in another zone.
 *
 * @typedef {object} DraftSource An `EventDetails`, or the prefilled values of a new event.
 * @property {string | null} calendarId
 * @property {string} title
 * @property {string | null} location
 * @property {string | null} notes
 * @property {import('../calendar/types').Timing} timing
 * @property {import('../calendar/types').Alarm[]} alarms
 * @property {import('../calendar/types').Repeat | null} repeat
 * @property {{ timed: number | null, allDay: number | null }} [defaultAlarmOffsets]
 *
 * @typedef {object} DraftFields The values that the editor's controls show.
 * @property {string | null} calendarId
 * @property {string} title
 * @property {string} location
 * @property {string} notes Plain text.
 * @property {boolean} isAllDay
 * @property {string} dateKey
 * @property {number} startMinutes Used while timed.
 * @property {number} durationMinutes Used while timed.
 * @property {number} dayCount Used while all-day.
 * @property {number | null} alarmOffset
 * @property {import('../calendar/types').Repeat | null} repeat
 *
 * @typedef {Partial<DraftFields> & { replacedAlarmOffset?: number | null }} DraftEdits
 *   Only the fields that the user changed. `replacedAlarmOffset` accompanies `alarmOffset`.
 *
 * @typedef {object} DraftBase The unedited fields of a source in one zone.
 * @property {DraftSource} source
 * @property {string} timeZone
 * @property {Omit<DraftFields, 'alarmOffset'>} fields
 *
 * @typedef {DraftFields & { timing: import('../calendar/types').Timing,
 *   maxDurationMinutes: number, replacedAlarmOffset: number | null, otherAlarmOffsets: number[],
 *   otherAlarmCount: number }} Draft
 */
import { getDurationMinutes, getFirstEpochDay, getLastEpochDay } from '../calendar/timing';
import toPlainText from '../text/toPlainText';
import { addDays, countDaysBetween } from '../time/dateKeys';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, MS_PER_MINUTE } from '../time/units';
import { getDateKey, getMinutesOfDay, toInstantMs } from '../time/zones';
import { getDayBeforeOffset, getRelativeOffsets, toAlarmChoice } from './alarms';
import { getMaxDurationMinutes } from './limits';

export const MORNING_START_MINUTES = 9 * MINUTES_PER_HOUR;
export const DEFAULT_DURATION_MINUTES = MINUTES_PER_HOUR;

function getTimingFields(timing, timeZone) {
  if (timing.isAllDay) {
    return {
      isAllDay: true,
      dateKey: timing.startDateKey,
      startMinutes: MORNING_START_MINUTES,
      durationMinutes: DEFAULT_DURATION_MINUTES,
      dayCount: countDaysBetween(timing.startDateKey, timing.endDateKey),
    };
  }
  const durationMinutes = getDurationMinutes(timing);
  const coveredDayCount =
    getLastEpochDay(timing, timeZone) - getFirstEpochDay(timing, timeZone) + 1;
  return {
    isAllDay: false,
    dateKey: getDateKey(timing.startMs, timeZone),
    startMinutes: getMinutesOfDay(timing.startMs, timeZone),
    durationMinutes,
    // An evening that runs past midnight is still one day.
    dayCount: durationMinutes < MINUTES_PER_DAY ? 1 : coveredDayCount,
  };
}

/** @returns {DraftBase} */
export function createDraftBase(source, timeZone) {
  const fields = {
    calendarId: source.calendarId,
    title: source.title,
    location: source.location ?? '',
    notes: toPlainText(source.notes),
    repeat: source.repeat,
    ...getTimingFields(source.timing, timeZone),
  };
  return { source, timeZone, fields };
}

/** An unedited start or length keeps its exact milliseconds, in a repeated hour too. */
function resolveTiming({ source: { timing }, timeZone }, edits, fields) {
  const { isAllDay, dateKey, dayCount } = fields;
  const hasSourceStart = !timing.isAllDay && !('dateKey' in edits || 'startMinutes' in edits);
  const startMs = hasSourceStart
    ? timing.startMs
    : toInstantMs(dateKey, fields.startMinutes, timeZone);
  const maxDurationMinutes = getMaxDurationMinutes(dateKey, startMs, timeZone);

  let { durationMinutes } = fields;
  let durationMs = durationMinutes * MS_PER_MINUTE;
  if ('durationMinutes' in edits) {
    durationMinutes = Math.min(durationMinutes, maxDurationMinutes);
    durationMs = durationMinutes * MS_PER_MINUTE;
  } else if (!timing.isAllDay) {
    durationMs = timing.endMs - timing.startMs;
  }

  return {
    startMinutes: getMinutesOfDay(startMs, timeZone),
    durationMinutes,
    maxDurationMinutes,
    timing: isAllDay
      ? { isAllDay, startDateKey: dateKey, endDateKey: addDays(dateKey, dayCount) }
      : { isAllDay, startMs, endMs: startMs + durationMs },
  };
}

function getNearestAlarmOffset(source) {
  return getRelativeOffsets(source.alarms)[0] ?? null;
}

/** A stored "1 day before" keeps its meaning across an all-day switch. Other offsets stay. */
export function getStoredAlarmOffset(source, isAllDay) {
  const offset = getNearestAlarmOffset(source);
  const isLocked = source.alarms.some((alarm) => alarm.type === 'location');
  const isDayBefore = offset === getDayBeforeOffset(source.timing.isAllDay);
  return isDayBefore && !isLocked ? getDayBeforeOffset(isAllDay) : offset;
}

function getUneditedAlarmOffset(source, isAllDay) {
  const defaultOffset = source.defaultAlarmOffsets?.[isAllDay ? 'allDay' : 'timed'];
  return defaultOffset ?? getStoredAlarmOffset(source, isAllDay);
}

function resolveAlarms(source, edits, isAllDay) {
  const isEdited = 'alarmOffset' in edits;
  const replacedOffset = isEdited ? edits.replacedAlarmOffset : getNearestAlarmOffset(source);
  const alarmOffset = isEdited
    ? toAlarmChoice(edits.alarmOffset, isAllDay)
    : getUneditedAlarmOffset(source, isAllDay);
  const offsets = getRelativeOffsets(source.alarms);
  const otherAlarmOffsets = offsets.filter(
    (offset) => offset !== replacedOffset && offset !== alarmOffset,
  );
  const otherAlarmCount = source.alarms.length - offsets.length + otherAlarmOffsets.length;
  return { alarmOffset, replacedAlarmOffset: replacedOffset, otherAlarmOffsets, otherAlarmCount };
}

/** @returns {Draft} */
export function resolveDraft(base, edits) {
  const fields = { ...base.fields, ...edits };
  return {
    ...fields,
    ...resolveTiming(base, edits, fields),
    ...resolveAlarms(base.source, edits, fields.isAllDay),
  };
}

export function isSameRepeat(first, second) {
  return ['frequency', 'untilDateKey', 'occurrenceCount'].every(
    (key) => first?.[key] === second?.[key],
  );
}

/**
 * Returns `edits` with `values` merged in. A field that is set back to its unedited value stops
 * being an edit, so it follows the event again.
 *
 * @param {Partial<DraftFields>} values
 * @returns {DraftEdits}
 */
export function mergeEdits(base, edits, values) {
  const { replacedAlarmOffset = getNearestAlarmOffset(base.source), ...merged } = {
    ...edits,
    ...values,
  };
  const isAllDay = merged.isAllDay ?? base.fields.isAllDay;
  const unedited = { ...base.fields, alarmOffset: getUneditedAlarmOffset(base.source, isAllDay) };
  for (const [name, value] of Object.entries(values)) {
    if (name === 'repeat' ? isSameRepeat(value, unedited.repeat) : value === unedited[name]) {
      delete merged[name];
    }
  }
  if (merged.isAllDay === false) {
    // The source has no times of its own, so the ones on screen are the user's choice.
    merged.startMinutes ??= base.fields.startMinutes;
    merged.durationMinutes ??= base.fields.durationMinutes;
  }
  return 'alarmOffset' in merged ? { ...merged, replacedAlarmOffset } : merged;
}
