/**
 * Plans writes to one `Events` row: a single event, or one occurrence of a series.
 *
 * @typedef {object} WritePlan
 * @property {object[]} operations One atomic batch.
 * @property {import('./operations').RowTarget} target The row of the saved occurrence.
 * @property {object} row That row after the batch, so that no read has to follow the write.
 * @property {object} [values] The changed columns, from `planUpdateThis`.
 */
import createRefusal from '../../../util/recurrence/createRefusal';
import { createRule } from '../../../util/recurrence/repeat';
import { getChangedSpan, toSpan } from '../timing';
import {
  ACCOUNT_TYPE_LOCAL,
  EVENTS_URI,
  EXCEPTION_URI,
  STATUS_CANCELED,
  STATUS_CONFIRMED,
} from './contract';
import {
  changeReminders,
  deleteEvent,
  getCopiedValues,
  getTextValues,
  insertEvent,
  updateEvent,
} from './operations';
import { createReminder } from './rows';
import { formatDuration, getRowSpan, getTimingValues } from './timingColumns';

/** @param {import('./createProviderReader').StoredEvent} stored */
export function planInsert(stored) {
  return { operations: insertEvent(stored), target: { insertIndex: 0 }, row: stored.row };
}

/** Returns the `StoredEvent` of a `NewEvent`. */
export function toStoredEvent(newEvent, timeZone) {
  const span = toSpan(newEvent.timing, timeZone);
  const row = {
    calendar_id: Number(newEvent.calendarId),
    eventStatus: STATUS_CONFIRMED,
    ...getTextValues(newEvent),
    ...getTimingValues({ ...span, rule: createRule(newEvent.repeat, span, timeZone) }),
  };
  return { row, reminders: newEvent.alarmOffsets.map(createReminder), attendees: [] };
}

/** Returns the `StoredEvent` that `planInsert` takes to bring back a deleted single event. */
export function createSnapshot({ stored, span }) {
  const { eventTimezone, eventEndTimezone } = stored.row;
  const row = { ...getCopiedValues(stored.row), ...getTimingValues(span) };
  return { ...stored, row: eventTimezone ? { ...row, eventTimezone, eventEndTimezone } : row };
}

/**
 * The provider links an exception to its master by sync id, and without one it hides the series.
 * Only a local account, which no server ever gives ids, may be written as a sync adapter.
 */
function assignSyncId(masterRow, { source }) {
  if (masterRow._sync_id) {
    return [];
  }
  if (source?.type !== ACCOUNT_TYPE_LOCAL) {
    throw createRefusal('notSynced', `series ${masterRow._id} has no _sync_id`);
  }
  const account = `account_name=${encodeURIComponent(source.name)}&account_type=${source.type}`;
  const uri = `${EVENTS_URI}/${masterRow._id}?caller_is_syncadapter=true&${account}`;
  const values = {
    _sync_id: `daylark-${masterRow._id}-${masterRow.dtstart}`,
    // The provider clears DTEND in this update, which would leave such a master without a length.
    ...(!masterRow.duration && { dtend: null, duration: formatDuration(getRowSpan(masterRow)) }),
  };
  return [{ type: 'update', uri, values, expectedCount: 1 }];
}

/** The provider copies the master's other columns, reminders and attendees into the exception. */
function insertException({ master, span }, eventStatus) {
  if (!master.row.rrule) {
    throw createRefusal('complexRule', `series ${master.row._id} has only RDATE`);
  }
  const values = {
    originalInstanceTime: span.startMs,
    dtstart: span.startMs,
    duration: formatDuration(span),
    eventStatus,
  };
  return { type: 'insert', uri: `${EXCEPTION_URI}/${master.row._id}`, values };
}

/** Returns a `WritePlan` that gives the occurrence a row of its own, if it has none yet. */
function planOwnRow(occurrence, eventStatus) {
  const { stored, master, span, calendar } = occurrence;
  const operations = master ? assignSyncId(master.row, calendar) : [];
  if (stored !== master) {
    return { operations, target: { id: stored.row._id }, row: stored.row };
  }
  return {
    operations: [...operations, insertException(occurrence, eventStatus)],
    target: { insertIndex: operations.length },
    row: {
      ...stored.row,
      ...getTimingValues(span, span),
      rdate: null,
      original_id: stored.row._id,
    },
  };
}

/**
 * A new exception is inserted unchanged and then updated like any row: the insert keeps the
 * master's `lastDate`, which would hide an occurrence that moves past the end of its series.
 */
export function planUpdateThis(occurrence, changes, timeZone) {
  const { stored } = occurrence;
  // Without a status of its own, the provider marks a new exception as tentative.
  const eventStatus = stored.row.eventStatus ?? STATUS_CONFIRMED;
  const { operations, target, row } = planOwnRow(occurrence, eventStatus);
  const span = getChangedSpan(occurrence.span, changes, timeZone);
  const rule = createRule(changes.repeat, span, timeZone);
  const values = {
    ...getTextValues(changes),
    ...((changes.timing || rule) && getTimingValues({ ...span, rule }, occurrence.span)),
  };
  return {
    operations: [
      ...operations,
      ...updateEvent(target, values),
      ...changeReminders(target, stored.reminders, changes.alarm),
    ],
    target,
    row: { ...row, ...values },
    values,
  };
}

/** Returns operations. An exception is cancelled, since deleting it would restore the original. */
export function planDeleteThis(occurrence) {
  const { stored, master } = occurrence;
  if (!master) {
    return [deleteEvent(stored.row)];
  }
  const { operations, target } = planOwnRow(occurrence, STATUS_CANCELED);
  return stored === master
    ? operations
    : [...operations, ...updateEvent(target, { eventStatus: STATUS_CANCELED })];
}
