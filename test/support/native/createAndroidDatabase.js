import {
  assertThat,
  assertValidEvent,
  assertColumns,
  parseUri,
  expandInstances,
  getDurationMs,
} from './androidRules';
import matchSelection from './matchSelection';

const STATUS_TENTATIVE = 0;
const SYNC_COLUMNS = ['_sync_id'];
const NOT_NULL_COLUMNS = [
  'calendar_id',
  'allDay',
  'accessLevel',
  'availability',
  'guestsCanModify',
];
const FORBIDDEN_EXCEPTION_COLUMNS = ['dtend', 'calendar_id', 'original_id', 'originalAllDay'];

/**
 * The Events, Reminders, Attendees and Instances tables. Instances is a cache: `expandedRows`
 * holds each event as it was when the provider last expanded it, so it can go stale as on a phone.
 */
export default function createAndroidDatabase(getAccountType) {
  let tables = { events: [], reminders: [], attendees: [], expandedRows: [] };
  let lastId = 1000;

  const findEvent = (id) => tables.events.find((row) => row._id === Number(id));

  function rebuildInstances() {
    tables.expandedRows = tables.events.map((row) => ({ ...row }));
  }

  /** Only `values`, not the stored row, tells the provider whether this is a recurrence. */
  function updateInstances(row, values) {
    if (values.dtstart === undefined) {
      return;
    }
    const masterId = row.original_id ?? row._id;
    const isRecurrence = values.rrule || values.rdate || values.original_id;
    const isAffected = (other) =>
      other._id === row._id || (isRecurrence && (other.original_id ?? other._id) === masterId);
    const freshRows = isRecurrence
      ? // Without a sync id only the written row is expanded again, which hides its master.
        tables.events.filter((other) =>
          row.original_sync_id || row._sync_id ? isAffected(other) : other === row,
        )
      : [{ ...row, rrule: null, duration: null, dtend: values.dtend ?? values.dtstart }];
    tables.expandedRows = [
      ...tables.expandedRows.filter((other) => !isAffected(other)),
      ...freshRows.map((other) => ({ ...other })),
    ];
  }

  function insertEvent(values) {
    lastId += 1;
    const row = { deleted: 0, ...values, _id: lastId };
    assertValidEvent(row);
    tables.events.push(row);
    updateInstances(row, row);
    return row._id;
  }

  function insertException(masterId, values) {
    const master = findEvent(masterId);
    assertThat(master?.rrule && !master.original_id, 'the original event has no rrule');
    assertThat(values.originalInstanceTime !== undefined, 'originalInstanceTime is required');
    FORBIDDEN_EXCEPTION_COLUMNS.forEach((name) => assertThat(!(name in values), `${name} is set`));
    const { _sync_id, rrule: _rrule, rdate: _rdate, exdate: _exdate, ...inherited } = master;
    const { duration, ...row } = { ...inherited, dtstart: values.originalInstanceTime, ...values };
    assertThat(duration, 'the original event has no duration');
    const id = insertEvent({
      ...row,
      dtend: row.dtstart + getDurationMs({ duration }),
      eventStatus: row.eventStatus ?? STATUS_TENTATIVE,
      original_id: master._id,
      original_sync_id: _sync_id,
      originalAllDay: master.allDay,
    });
    for (const table of ['reminders', 'attendees']) {
      const children = tables[table].filter((child) => child.event_id === master._id);
      tables[table].push(...children.map((child) => ({ ...child, event_id: id })));
    }
    return id;
  }

  function updateEvent(row, values) {
    assertThat(!('selfAttendeeStatus' in values), 'selfAttendeeStatus cannot be updated');
    Object.assign(row, values);
    // The provider skips validation for a row that another app left malformed.
    if ('dtstart' in values) {
      assertValidEvent(row);
    }
    if (values._sync_id) {
      // A sync adapter's update clears the DTEND of a series without setting a DURATION.
      row.dtend = row.rrule ? null : row.dtend;
      const exceptions = tables.events.filter((other) => other.original_id === row._id);
      exceptions.forEach((exception) => (exception.original_sync_id = values._sync_id));
    }
    updateInstances(row, values);
    if (values.eventStatus !== undefined) {
      tables.expandedRows.find((other) => other._id === row._id).eventStatus = values.eventStatus;
    }
  }

  /** A synced row is only marked. The synced exceptions of a deleted master stay visible. */
  function deleteEvent(row) {
    const isRemoved = (other) =>
      !other._sync_id && (other === row || other.original_id === row._id);
    row.deleted = 1;
    tables.events = tables.events.filter((other) => !isRemoved(other));
    tables.reminders = tables.reminders.filter((reminder) => reminder.event_id !== row._id);
    rebuildInstances();
  }

  function assertCaller({ searchParams }, values, rows) {
    if (searchParams.get('caller_is_syncadapter') !== 'true') {
      SYNC_COLUMNS.forEach((name) => assertThat(!(name in values), `${name} is for sync adapters`));
      return;
    }
    assertThat(searchParams.get('account_name'), 'a sync adapter must name its account');
    // The provider allows it, but the account would never upload the change.
    rows.forEach((row) => assertThat(getAccountType(row) === 'LOCAL', 'the account is synced'));
  }

  function insertRow({ table, segments }, values) {
    if (table === 'exception') {
      return insertException(segments[0], values);
    }
    if (table === 'events') {
      return insertEvent(values);
    }
    assertThat(findEvent(values.event_id), `${table} needs an event_id`);
    return tables[table].push(values);
  }

  /** Returns the id of an inserted row, or null. */
  function applyOperation(operation, insertedIds) {
    const uri = parseUri(operation.uri);
    const values = { ...operation.values };
    Object.entries(operation.valueBackReferences ?? {}).forEach(([column, index]) => {
      values[column] = insertedIds[index];
    });
    assertColumns(uri.table === 'exception' ? 'events' : uri.table, Object.keys(values));
    NOT_NULL_COLUMNS.forEach((name) => assertThat(values[name] !== null, `${name} is NOT NULL`));
    if (operation.type === 'insert') {
      assertCaller(uri, values, []);
      return insertRow(uri, values);
    }
    const selectionArgs = [...(operation.selectionArgs ?? [])];
    if (operation.selectionBackReference !== undefined) {
      selectionArgs[0] = `${insertedIds[operation.selectionBackReference]}`;
    }
    const [id] = uri.segments;
    assertThat(Boolean(id) !== Boolean(operation.selection), 'pass either an id or a selection');
    const isSelected = id
      ? matchSelection('_id=?', [id])
      : matchSelection(operation.selection, selectionArgs);
    const rows = tables[uri.table].filter(isSelected);
    assertCaller(uri, values, rows);
    assertThat(rows.length === (operation.expectedCount ?? rows.length), 'wrong number of rows');
    if (operation.type === 'update') {
      assertThat(Object.keys(values).length > 0, 'empty values');
      rows.forEach((row) => updateEvent(row, values));
    } else if (uri.table === 'events') {
      rows.forEach(deleteEvent);
    } else {
      tables[uri.table] = tables[uri.table].filter((row) => !isSelected(row));
    }
    return null;
  }

  function applyBatch(operations) {
    const backup = JSON.stringify(tables);
    const ids = [];
    try {
      operations.forEach((operation) => ids.push(applyOperation(operation, ids)));
    } catch (error) {
      tables = JSON.parse(backup);
      throw error;
    }
    return ids.map((id, index) => id && `${operations[index].uri}/${id}`);
  }

  function query(uri, columns, selection, selectionArgs) {
    const { table, segments } = parseUri(uri);
    assertColumns(table, columns);
    const rows =
      table === 'instances'
        ? expandInstances(tables.expandedRows, Number(segments[1]), Number(segments[2])).map(
            (instance) => ({ ...findEvent(instance.event_id), ...instance }),
          )
        : tables[table];
    return rows
      .filter(matchSelection(selection, selectionArgs))
      .map((row) => Object.fromEntries(columns.map((name) => [name, row[name] ?? null])));
  }

  /** Adds or replaces an event without validation, as a sync adapter can. */
  function putEvent(row, reminders, attendees) {
    removeEvent(row._id);
    tables.events.push({ deleted: 0, ...row });
    tables.reminders.push(...reminders.map((item) => ({ ...item, event_id: row._id })));
    tables.attendees.push(...attendees.map((item) => ({ ...item, event_id: row._id })));
    rebuildInstances();
  }

  function removeEvent(id) {
    tables.events = tables.events.filter((row) => row._id !== id);
    tables.reminders = tables.reminders.filter((row) => row.event_id !== id);
    tables.attendees = tables.attendees.filter((row) => row.event_id !== id);
    rebuildInstances();
  }

  /** Gives the rows of server accounts their sync ids, and leaves stale instances as they are. */
  function assignSyncIds() {
    for (const row of [...tables.events, ...tables.expandedRows]) {
      if (getAccountType(row) !== 'LOCAL') {
        row._sync_id ??= `server-${row._id}`;
      }
    }
  }

  return {
    query,
    applyBatch,
    putEvent,
    removeEvent,
    assignSyncIds,
    rebuildInstances,
    getTables: () => tables,
  };
}
