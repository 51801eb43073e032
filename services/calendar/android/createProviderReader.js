/**
 * @typedef {object} StoredEvent An `Events` row with its `Reminders` and `Attendees` rows.
 * @property {object} row
 * @property {object[]} reminders
 * @property {object[]} attendees
 *
 * @typedef {object} AndroidOccurrence
 * @property {import('../../../util/calendar/types').CalendarEvent} event
 * @property {object} calendar
 * @property {StoredEvent} stored The single event, master or exception that it comes from.
 * @property {import('../../../util/recurrence/ruleText').Span} span
 * @property {StoredEvent | null} master Null for a single event and for an orphaned exception.
 */
import { toSpan } from '../timing';
import {
  ATTENDEE_COLUMNS,
  ATTENDEES_URI,
  EVENT_COLUMNS,
  EVENTS_URI,
  INSTANCE_COLUMNS,
  INSTANCES_URI,
  REMINDER_COLUMNS,
  REMINDERS_URI,
} from './contract';
import listExpoInstances from './listExpoInstances';
import { isCancelled, isHidden, isMaster, toEvent } from './rows';
import { getRowSpan } from './timingColumns';

function getInstanceSpan({ allDay, begin, end }) {
  return { isAllDay: Boolean(allDay), startMs: begin, endMs: end };
}

export default function createProviderReader({ expoCalendar, provider }) {
  function queryInstances(fromMs, toMs, selection, selectionArgs) {
    const uri = `${INSTANCES_URI}/${fromMs}/${toMs}`;
    return provider.query(uri, INSTANCE_COLUMNS, selection, selectionArgs);
  }

  function queryEvents(selection, ...values) {
    return provider.query(EVENTS_URI, EVENT_COLUMNS, selection, values.map(String));
  }

  function queryReminders(row) {
    return provider.query(REMINDERS_URI, REMINDER_COLUMNS, 'event_id=?', [`${row._id}`]);
  }

  function queryAttendees(row) {
    return provider.query(ATTENDEES_URI, ATTENDEE_COLUMNS, 'event_id=?', [`${row._id}`]);
  }

  async function findEventRow(id) {
    const [row] = await queryEvents('_id=?', id);
    return row && !isCancelled(row) ? row : null;
  }

  async function loadStoredEvent(row) {
    return { row, reminders: await queryReminders(row), attendees: await queryAttendees(row) };
  }

  async function listEvents(calendarsById, fromMs, toMs) {
    const calendarIds = [...calendarsById.keys()];
    const selection = `calendar_id IN (${calendarIds.map(() => '?').join()})`;
    const rows = await queryInstances(fromMs, toMs, selection, calendarIds);
    const instances = await listExpoInstances(expoCalendar, rows, { calendarIds, fromMs, toMs });
    return (instances ?? rows)
      .filter((instance) => !isHidden(instance))
      .map((instance) => {
        const calendar = calendarsById.get(`${instance.calendar_id}`);
        return toEvent(instance.event_id, instance, getInstanceSpan(instance), calendar);
      });
  }

  /** Resolves to the row and span of the occurrence of `masterRow` at `startMs`, or to null. */
  async function findInSeries(masterRow, startMs) {
    const instances = await queryInstances(startMs, startMs, 'event_id=?', [`${masterRow._id}`]);
    const instance = instances.find(({ begin }) => begin === startMs);
    if (instance) {
      return { row: masterRow, span: { ...getRowSpan(masterRow), startMs, endMs: instance.end } };
    }
    // Another app may have edited this occurrence since it was listed.
    const selection = 'original_id=? AND originalInstanceTime=?';
    const row = (await queryEvents(selection, masterRow._id, startMs)).find(
      (exceptionRow) => !isCancelled(exceptionRow),
    );
    return row ? { row, span: getRowSpan(row) } : null;
  }

  async function loadMaster(stored) {
    if (isMaster(stored.row)) {
      return stored;
    }
    const masterRow = stored.row.original_id && (await findEventRow(stored.row.original_id));
    return masterRow && isMaster(masterRow) ? loadStoredEvent(masterRow) : null;
  }

  /** @returns {Promise<AndroidOccurrence | null>} */
  async function findOccurrence(event, calendarsById) {
    const eventRow = await findEventRow(event.id);
    const calendar = calendarsById.get(`${eventRow?.calendar_id}`);
    if (!calendar) {
      return null;
    }
    const match = isMaster(eventRow)
      ? await findInSeries(eventRow, toSpan(event.timing).startMs)
      : { row: eventRow, span: getRowSpan(eventRow) };
    if (!match) {
      return null;
    }
    const { row, span } = match;
    const stored = await loadStoredEvent(row);
    const master = await loadMaster(stored);
    return { event: toEvent(row._id, row, span, calendar), calendar, stored, span, master };
  }

  /** Resolves to `{ row, reminders }` for each exception; a cancelled one gets no reminders. */
  async function loadExceptions(masterRow) {
    const exceptions = [];
    for (const row of await queryEvents('original_id=?', masterRow._id)) {
      exceptions.push({ row, reminders: isCancelled(row) ? [] : await queryReminders(row) });
    }
    return exceptions;
  }

  /** Resolves to the ids of the events with the calendar, times and title of `row`. */
  async function listCopyIds({ calendar_id, dtstart, dtend, title }) {
    const selection = 'calendar_id=? AND dtstart=? AND dtend=? AND title=? AND deleted=?';
    return (await queryEvents(selection, calendar_id, dtstart, dtend, title, 0)).map(
      ({ _id }) => _id,
    );
  }

  return { listEvents, findOccurrence, loadExceptions, listCopyIds };
}
