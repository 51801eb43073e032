/** Interprets provider rows. `calendar` is an expo-calendar object. */
import { createRelativeAlarm } from '../alarms';
import { getReadOnlyReason } from '../calendars';
import { getEventKey, toTiming } from '../timing';
import {
  ATTENDEE_STATUS_DECLINED,
  METHOD_ALERT,
  METHOD_DEFAULT,
  MINUTES_DEFAULT,
  STATUS_CANCELED,
} from './contract';

function isCalendarOwner(email, calendar) {
  return Boolean(email) && email.toLowerCase() === calendar.ownerAccount?.toLowerCase();
}

export function isOrganizer(row, calendar) {
  return (
    Number(row.isOrganizer) === 1 || !row.organizer || isCalendarOwner(row.organizer, calendar)
  );
}

export function hasGuests(attendees, calendar) {
  return attendees.some(({ attendeeEmail }) => !isCalendarOwner(attendeeEmail, calendar));
}

export function isMaster(row) {
  return Boolean(row.rrule || row.rdate);
}

/** A deleted exception row cancels its occurrence until the account has synced it away. */
export function isCancelled(row) {
  return row.eventStatus === STATUS_CANCELED || Boolean(row.deleted);
}

export function isHidden(row) {
  return isCancelled(row) || row.selfAttendeeStatus === ATTENDEE_STATUS_DECLINED;
}

/** Returns null for the system default and for reminders that do not ring, such as e-mail. */
export function getReminderOffsetMinutes(reminder) {
  return isAlarm(reminder) && reminder.minutes !== MINUTES_DEFAULT ? 0 - reminder.minutes : null;
}

function isAlarm({ method }) {
  return method === METHOD_DEFAULT || method === METHOD_ALERT;
}

export function createReminder(offsetMinutes) {
  return { minutes: 0 - offsetMinutes, method: METHOD_ALERT };
}

export function toAlarms(reminders) {
  return reminders
    .filter(isAlarm)
    .map(getReminderOffsetMinutes)
    .map((offsetMinutes) =>
      offsetMinutes === null
        ? { type: 'systemDefault', offsetMinutes }
        : createRelativeAlarm(offsetMinutes),
    );
}

/** Returns the `CalendarEvent` for the occurrence of row `rowId` at `span`. */
export function toEvent(rowId, row, span, calendar) {
  const id = `${rowId}`;
  const timing = toTiming(span);
  const isInvitation = !isOrganizer(row, calendar) && !row.guestsCanModify;
  return {
    key: getEventKey(id, timing),
    id,
    calendarId: `${row.calendar_id}`,
    title: row.title ?? '',
    location: row.eventLocation || null,
    notes: row.description || null,
    timing,
    seriesId: isMaster(row) ? id : (row.original_id?.toString() ?? null),
    readOnlyReason: getReadOnlyReason(calendar, isInvitation),
  };
}
