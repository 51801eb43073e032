/**
 * expo-calendar's event API on Android, after its Kotlin source. Each provider call that it makes
 * is a native call of its own here, so a failure can fall between any two of them.
 */
import { STATUS_CANCELED } from './androidRules';

const BASE_URI = 'content://com.android.calendar';
const EVENTS_URI = `${BASE_URI}/events`;
const REMINDERS_URI = `${BASE_URI}/reminders`;
const METHODS = ['default', 'alert', 'email', 'sms', 'alarm'];
const STATUSES = ['tentative', 'confirmed', 'canceled'];
const COLUMNS_BY_TEXT_FIELD = {
  title: 'title',
  location: 'eventLocation',
  notes: 'description',
  timeZone: 'eventTimezone',
  endTimeZone: 'eventEndTimezone',
};
const READ_COLUMNS = [
  ...Object.values(COLUMNS_BY_TEXT_FIELD),
  ...['calendar_id', 'allDay', 'eventStatus', 'original_id', 'rrule'],
];

/** Keeps no BY part, and throws on a part without a value, such as after a trailing `;`. */
function readRule(rrule) {
  const entries = rrule.split(';').map((part) => part.split('='));
  if (entries.some((entry) => entry.length < 2)) {
    throw new Error('IndexOutOfBoundsException: Index: 1, Size: 1');
  }
  const { FREQ, INTERVAL, COUNT } = Object.fromEntries(entries);
  return { frequency: FREQ.toLowerCase(), interval: +INTERVAL || null, occurrence: +COUNT || null };
}

/** Null clears only RRULE. An endless rule gets a `PT…S` duration, and a bounded one keeps DTEND. */
function toRuleValues(rule, { dtstart, dtend }) {
  if (rule === null) {
    return { rrule: null };
  }
  const rrule = `FREQ=${rule.frequency.toUpperCase()}`;
  return rule.occurrence
    ? { rrule: `${rrule};COUNT=${rule.occurrence}` }
    : { rrule, dtend: null, duration: `PT${(dtend - dtstart) / 1000}S` };
}

/** Dates are stored as given, also for an all-day event. `calendarId` and `status` are ignored. */
function toValues(fields) {
  const textFields = Object.entries(COLUMNS_BY_TEXT_FIELD).filter(([name]) => name in fields);
  const values = {
    ...Object.fromEntries(textFields.map(([name, column]) => [column, fields[name]])),
    ...('startDate' in fields && { dtstart: new Date(fields.startDate).getTime() }),
    ...('endDate' in fields && { dtend: new Date(fields.endDate).getTime() }),
    ...('allDay' in fields && { allDay: Number(fields.allDay) }),
  };
  return 'recurrenceRule' in fields
    ? { ...values, ...toRuleValues(fields.recurrenceRule, values) }
    : values;
}

/** No method checks whether the calendar is read-only. */
export default function createAndroidEventApi(scenario, runtime, { query, applyBatch }) {
  const { deviceTimeZone, numberingSystem = 'latn' } = scenario;
  const digitFormat = new Intl.NumberFormat('en', { numberingSystem });
  const digits = Array.from({ length: 10 }, (_, digit) => digitFormat.format(digit));

  function formatDate(instantMs) {
    return new Date(instantMs).toISOString().replace(/\d/g, (digit) => digits[digit]);
  }

  function runStep(name, implementation, ...args) {
    return runtime.createCall(`expo.${name}`, implementation)(...args);
  }

  function applyOperation(operation) {
    return applyBatch([operation])[0];
  }

  function readAlarms(id) {
    return query(REMINDERS_URI, ['minutes', 'method'], 'event_id=?', [id]).map((reminder) => ({
      relativeOffset: 0 - reminder.minutes,
      method: METHODS[reminder.method] ?? null,
    }));
  }

  /** Has neither the declined status nor RDATE. */
  function readFields(id, row, startMs, endMs) {
    const texts = Object.entries(COLUMNS_BY_TEXT_FIELD).map(([name, key]) => [name, row[key]]);
    return {
      ...Object.fromEntries(texts),
      id,
      calendarId: `${row.calendar_id}`,
      startDate: formatDate(startMs),
      endDate: formatDate(endMs),
      allDay: row.allDay === 1,
      status: STATUSES[row.eventStatus] ?? null,
      originalId: row.original_id?.toString() ?? null,
      recurrenceRule: row.rrule ? readRule(row.rrule) : null,
      alarms: readAlarms(id),
    };
  }

  /** A row with DURATION reads as ending at its start. Throws a TypeError for a missing row. */
  function readEvent(id) {
    const columns = [...READ_COLUMNS, 'dtstart', 'dtend'];
    const [row] = query(EVENTS_URI, columns, '_id=? AND deleted=?', [id, '0']);
    return readFields(id, row, row.dtstart, row.dtend ?? row.dtstart);
  }

  async function insertReminders(id, alarms) {
    for (const { relativeOffset, method } of alarms ?? []) {
      const values = {
        event_id: Number(id),
        minutes: 0 - relativeOffset,
        method: METHODS.indexOf(method ?? 'default'),
      };
      await runStep('insertReminder', applyOperation, {
        type: 'insert',
        uri: REMINDERS_URI,
        values,
      });
    }
  }

  /** Writes the row `id`, which for an occurrence is its whole series. */
  async function updateEvent(id, fields) {
    const values = toValues(fields);
    const operation = { type: 'update', uri: `${EVENTS_URI}/${id}`, values };
    const hasValues = Object.keys(values).length > 0;
    await runStep('update', () => hasValues && applyOperation(operation), fields);
    if ('alarms' in fields) {
      const selection = { selection: 'event_id=?', selectionArgs: [id] };
      await runStep('deleteReminders', applyOperation, {
        type: 'delete',
        uri: REMINDERS_URI,
        ...selection,
      });
      await insertReminders(id, fields.alarms);
    }
    await runStep('read', readEvent, id);
  }

  /** Deletes the whole series, unless `instanceStartDate` alone cancels one occurrence. */
  function deleteEvent(id, { instanceStartDate, futureEvents }) {
    if (!instanceStartDate || futureEvents) {
      return applyOperation({ type: 'delete', uri: `${EVENTS_URI}/${id}` });
    }
    const originalInstanceTime = Number(BigInt(instanceStartDate));
    const values = { originalInstanceTime, eventStatus: STATUS_CANCELED };
    return applyOperation({ type: 'insert', uri: `${BASE_URI}/exception/${id}`, values });
  }

  /** The fields are on the prototype, so a spread copies none. */
  function wrapEvent(fields, { hasJsPrototype = true, ...options } = {}) {
    return Object.create({
      ...fields,
      getOccurrenceSync: (newOptions) => wrapEvent(fields, newOptions),
      async update(patch) {
        if (!hasJsPrototype) {
          throw new Error('Received 2 arguments, but 3 was expected');
        }
        await updateEvent(fields.id, patch);
      },
      delete: () => runStep('delete', deleteEvent, fields.id, options),
    });
  }

  function listFields(calendarIds, from, to) {
    const uri = `${BASE_URI}/instances/when/${from.getTime()}/${to.getTime()}`;
    const columns = [...READ_COLUMNS, 'event_id', 'begin', 'end'];
    const selection = `calendar_id IN (${calendarIds.map(() => '?').join()})`;
    const rows = calendarIds.length > 0 ? query(uri, columns, selection, calendarIds) : [];
    return rows.map((row) => readFields(`${row.event_id}`, row, row.begin, row.end));
  }

  /** A failure after the insert leaves the row behind. */
  async function createEvent(calendarId, fields) {
    const values = {
      ...toValues(fields),
      calendar_id: Number(calendarId),
      eventTimezone: fields.timeZone ?? deviceTimeZone,
      eventEndTimezone: fields.endTimeZone ?? deviceTimeZone,
    };
    const uri = await runStep('insert', applyOperation, {
      type: 'insert',
      uri: EVENTS_URI,
      values,
    });
    const id = uri.split('/').at(-1);
    await insertReminders(id, fields.alarms);
    return wrapEvent(await runStep('read', readEvent, id));
  }

  return {
    getEvent: async (id) => wrapEvent(await runStep('read', readEvent, id)),
    listEvents: (...args) =>
      listFields(...args).map((fields) => wrapEvent(fields, { hasJsPrototype: false })),
    createCalendarMethods: (calendarId) => ({
      createEvent: (fields) => createEvent(calendarId, fields),
      listEvents: runtime.createCall('calendar.listEvents', (from, to) =>
        listFields([calendarId], from, to).map((fields) => wrapEvent({ ...fields, alarms: [] })),
      ),
    }),
  };
}
