/**
 * Builds `BatchOperation`s.
 *
 * @typedef {{ id: number } | { insertIndex: number }} RowTarget An existing `Events` row, or the
 *   one that an earlier operation of the batch inserts.
 */
import { applyAlarmChange } from '../alarms';
import { pickTextChanges } from '../changes';
import { ATTENDEES_URI, COPIED_COLUMNS, EVENTS_URI, REMINDERS_URI } from './contract';
import { createReminder, getReminderOffsetMinutes } from './rows';

const COLUMNS_BY_TEXT_FIELD = { title: 'title', location: 'eventLocation', notes: 'description' };

/** An insert leaves null values out, because some columns are NOT NULL with a default. */
function omitNulls(values) {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => (value ?? null) !== null));
}

/** The first placeholder of `selection` stands for the id of `target`. */
function selectRows(target, selection, ...otherValues) {
  return {
    selection,
    selectionArgs: [target.id ?? '', ...otherValues].map(String),
    ...(target.id === undefined && { selectionBackReference: target.insertIndex }),
  };
}

function insertChildRow(uri, target, values) {
  return {
    type: 'insert',
    uri,
    values: omitNulls({ ...values, event_id: target.id }),
    ...(target.id === undefined && { valueBackReferences: { event_id: target.insertIndex } }),
  };
}

export function getTextValues(changes) {
  return Object.fromEntries(
    Object.entries(pickTextChanges(changes)).map(([name, text]) => [
      COLUMNS_BY_TEXT_FIELD[name],
      text,
    ]),
  );
}

export function getCopiedValues(row) {
  return Object.fromEntries(COPIED_COLUMNS.map((column) => [column, row[column]]));
}

/** Returns the operations that insert a `StoredEvent`. They must come first in the batch. */
export function insertEvent({ row, reminders, attendees }) {
  const target = { insertIndex: 0 };
  return [
    { type: 'insert', uri: EVENTS_URI, values: omitNulls(row) },
    ...reminders.map((reminder) => insertChildRow(REMINDERS_URI, target, reminder)),
    ...attendees.map((attendee) => insertChildRow(ATTENDEES_URI, target, attendee)),
  ];
}

/** Returns no operation for empty `values`. A row that has vanished fails the batch. */
export function updateEvent(target, values) {
  if (Object.keys(values).length === 0) {
    return [];
  }
  const selection = selectRows(target, '_id=?');
  return [{ type: 'update', uri: EVENTS_URI, values, ...selection, expectedCount: 1 }];
}

export function deleteEvent(row) {
  return { type: 'delete', uri: `${EVENTS_URI}/${row._id}` };
}

/** @param {object} [alarmChange] `EventChanges.alarm`. */
export function getChangedReminders(reminders, alarmChange) {
  return alarmChange
    ? applyAlarmChange(reminders, alarmChange, getReminderOffsetMinutes, createReminder)
    : reminders;
}

/** Returns operations on only those `reminders` of `target` that `alarmChange` concerns. */
export function changeReminders(target, reminders, alarmChange) {
  const changedReminders = getChangedReminders(reminders, alarmChange);
  const removals = reminders
    .filter((reminder) => !changedReminders.includes(reminder))
    .map(({ minutes, method }) => ({
      type: 'delete',
      uri: REMINDERS_URI,
      ...selectRows(target, 'event_id=? AND minutes=? AND method=?', minutes, method),
    }));
  const additions = changedReminders
    .filter((reminder) => !reminders.includes(reminder))
    .map((reminder) => insertChildRow(REMINDERS_URI, target, reminder));
  return [...removals, ...additions];
}
