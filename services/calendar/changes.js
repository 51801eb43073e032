/** Rules about `EventChanges` that hold on every platform. */
import CalendarError from '../../util/calendar/CalendarError';
import createRefusal from '../../util/recurrence/createRefusal';

const TEXT_FIELDS = ['title', 'location', 'notes'];

export function pickTextChanges(changes) {
  const names = TEXT_FIELDS.filter((name) => changes[name] !== undefined);
  return Object.fromEntries(names.map((name) => [name, changes[name]]));
}

/** Throws unless `scope` suits `event`, as it is now, and `changes`. */
export function assertValidScope(event, scope, changes = {}) {
  if (event.seriesId === null || scope === 'future') {
    return;
  }
  if (scope !== 'this') {
    throw new CalendarError('failed', `scope is required for series "${event.seriesId}"`);
  }
  if (changes.calendarId !== undefined) {
    throw createRefusal('seriesCalendar', 'changes.calendarId needs scope "future"');
  }
  if (changes.repeat !== undefined) {
    throw new CalendarError('failed', 'changes.repeat needs scope "future"');
  }
}
