const FAILURE_MESSAGES = {
  save: 'Couldn’t save the event. Please try again.',
  delete: 'Couldn’t delete the event. Please try again.',
  move: 'Couldn’t move the event. Please try again.',
  restore: 'Couldn’t bring the event back. Please try again.',
  load: 'Couldn’t read your calendar. Please try again.',
};

/** Keyed by `RefusalReason`. */
const REFUSAL_MESSAGES = {
  notSynced: 'This repeating event hasn’t synced yet. Try again once it has.',
  laterEdits: 'Some later repeats were changed on their own, and this would lose those changes.',
  editedOccurrence: 'This repeat was changed on its own, so it can’t change the ones after it.',
  notOrganizer: 'Only the organiser can change the repeats that follow.',
  complexRule: 'This event repeats in a way that Daylark can’t change safely.',
  dayMove: 'This event repeats on set days, so Daylark can’t move them all to another day.',
  seriesCalendar: 'Part of a repeating event can’t move to another calendar.',
  allDaySwitch: 'This repeat can’t be switched to or from all-day on its own.',
  locationAlarm: 'This event has a location alarm, which changing its alarms would remove.',
};

const DEFAULT_REFUSAL_MESSAGE = 'Daylark can’t make this change safely, so nothing was changed.';

/**
 * Returns the sentence that users see for a failed `CalendarStore` call.
 *
 * @param {unknown} error Anything other than a `CalendarError` reads as code `failed`.
 * @param {'save' | 'delete' | 'move' | 'restore' | 'load'} action
 */
export default function getErrorMessage(error, action) {
  switch (error?.name === 'CalendarError' ? error.code : 'failed') {
    case 'permission':
      return 'Daylark no longer has access to your calendar.';
    case 'notFound':
      return action === 'restore'
        ? 'The event’s calendar is no longer on this phone.'
        : 'This event or its calendar was removed in another app.';
    case 'readOnly':
      return action === 'restore'
        ? 'The event’s calendar can no longer be changed.'
        : 'This event is view-only, so it can’t be changed.';
    case 'refused':
      return REFUSAL_MESSAGES[error.reason] ?? DEFAULT_REFUSAL_MESSAGE;
    default:
      return FAILURE_MESSAGES[action];
  }
}
