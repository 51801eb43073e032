/** Converts a draft to the arguments of the `CalendarStore` write methods. */
import { isSameRepeat, resolveDraft } from './draft';

function isSameTiming(first, second) {
  return Object.keys(first).every((key) => first[key] === second[key]);
}

/** Returns the values to store for the edited text fields. Blank optional text is stored as null. */
function getEditedText(edits) {
  return {
    ...('title' in edits && { title: edits.title.trim() }),
    ...('location' in edits && { location: edits.location.trim() || null }),
    ...('notes' in edits && { notes: edits.notes.trim() || null }),
  };
}

/**
 * Returns the edits that differ from `base.source`.
 *
 * @returns {import('../calendar/types').EventChanges}
 */
export function getEventChanges(base, edits) {
  const { source } = base;
  const draft = resolveDraft(base, edits);
  const changedText = Object.entries(getEditedText(edits)).filter(
    ([name, value]) => value !== source[name],
  );
  const alarm = {
    fromOffsetMinutes: draft.replacedAlarmOffset,
    toOffsetMinutes: draft.alarmOffset,
  };
  const canAlarmDiffer = 'alarmOffset' in edits || 'isAllDay' in edits;
  const hasAlarmChange = canAlarmDiffer && alarm.fromOffsetMinutes !== draft.alarmOffset;
  return {
    ...Object.fromEntries(changedText),
    ...(draft.calendarId !== source.calendarId && { calendarId: draft.calendarId }),
    ...(!isSameTiming(draft.timing, source.timing) && { timing: draft.timing }),
    ...(hasAlarmChange && { alarm }),
    ...(!isSameRepeat(draft.repeat, source.repeat) && { repeat: draft.repeat }),
  };
}

/**
 * Returns the draft as an event of its own. It repeats only by a rule that the user chose.
 *
 * @returns {import('../calendar/types').NewEvent}
 */
export function getNewEvent(base, edits) {
  const { title, location, notes } = base.source;
  const { calendarId, timing, alarmOffset, otherAlarmOffsets } = resolveDraft(base, edits);
  return {
    calendarId,
    title,
    location,
    notes,
    ...getEditedText(edits),
    timing,
    alarmOffsets: alarmOffset === null ? otherAlarmOffsets : [alarmOffset, ...otherAlarmOffsets],
    repeat: edits.repeat ?? null,
  };
}

/** Returns whether leaving the editor would lose something that the user entered. */
export function hasUnsavedChanges(base, edits) {
  return 'alarmOffset' in edits || Object.keys(getEventChanges(base, edits)).length > 0;
}
