import { getQueryRange } from '../../services/calendar/timing';
import CalendarError from '../../util/calendar/CalendarError';
import { addDays } from '../../util/time/dateKeys';
import { getDateKey } from '../../util/time/zones';
import createFakeDatabase from './createFakeDatabase';
import { formatOccurrence, getRuntimeTimeZone, parseCalendars, parseEvent } from './scenarioFormat';

const DEFAULT_CALENDARS = [{ id: 'home', title: 'Home' }];
const HIDDEN_STATUSES = ['cancelled', 'declined'];

/**
 * Returns an in-memory `CalendarStore` and the controls that tests and the dev panel drive it with.
 *
 * Besides the `devScenario` fields, a calendar takes `isAvailable`; an event takes `status`
 * (`cancelled` or `declined`), `hasGuests`, `isInvitation` and `refusalReason`, which makes writes
 * to it reject as `refused`; and an alarm takes `type`.
 */
export default function createFakeCalendarStore(scenario = {}) {
  const calendars = parseCalendars(scenario.calendars ?? DEFAULT_CALENDARS);
  const database = createFakeDatabase(calendars);
  const eventDefaults = {
    calendarId: calendars[0]?.id,
    timeZone: getRuntimeTimeZone(),
    createId: database.createId,
  };
  const capabilities = { canChangeCalendar: true };
  const listeners = new Set();
  const queryLog = [];
  const writeLog = [];
  let permission = scenario.permission ?? 'granted';
  let failingCalendarIds = [];
  let shouldFailNextWrite = false;
  let getDelayMs = () => 0;

  function putEvent(event) {
    const record = parseEvent(event, eventDefaults);
    if (record) {
      database.putRecord(record);
    }
  }

  function emitChange() {
    [...listeners].forEach((listener) => listener());
  }

  function withChangeEvent(action) {
    return (argument) => {
      action(argument);
      emitChange();
    };
  }

  async function waitForDelay() {
    const delayMs = getDelayMs();
    if (delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }

  function assertPermission() {
    if (permission !== 'granted') {
      throw new CalendarError('permission', `calendar permission is "${permission}"`);
    }
  }

  /** A read sees the state at the time of the call, so a delayed result can be stale. */
  function createRead(read) {
    return async (...args) => {
      try {
        assertPermission();
        return read(...args);
      } finally {
        await waitForDelay();
      }
    };
  }

  /** A write applies after the delay, so access can be revoked while it is pending. */
  function createWrite(method) {
    return async (...args) => {
      writeLog.push({ method, args });
      await waitForDelay();
      assertPermission();
      if (shouldFailNextWrite) {
        shouldFailNextWrite = false;
        throw new CalendarError('failed', `${method} rejected by failNextWrite`);
      }
      const result = database[method](...args);
      emitChange();
      return result;
    };
  }

  function listEvents(query) {
    queryLog.push(query);
    const failedCalendarIds = query.calendarIds.filter((id) => failingCalendarIds.includes(id));
    if (failedCalendarIds.length > 0 && failedCalendarIds.length === query.calendarIds.length) {
      throw new CalendarError('failed', 'every calendar in calendarIds failed');
    }
    const listedIds = new Set(
      calendars
        .filter(({ id, isAvailable }) => isAvailable && !failedCalendarIds.includes(id))
        .map(({ id }) => id)
        .filter((id) => query.calendarIds.includes(id)),
    );
    const events = database
      .listOccurrencesInRange(getQueryRange(query))
      .filter((item) => listedIds.has(item.calendarId) && !HIDDEN_STATUSES.includes(item.status))
      .map(database.toEvent);
    return { events, failedCalendarIds };
  }

  /** Returns scenario events in start order. All-day dates are matched in the runtime's zone. */
  async function listScenarioEvents(startIso, endIso) {
    const [startMs, endMs] = [Date.parse(startIso), Date.parse(endIso)];
    const startDateKey = getDateKey(startMs, getRuntimeTimeZone());
    const endDateKey = addDays(getDateKey(endMs - 1, getRuntimeTimeZone()), 1);
    return database
      .listOccurrencesInRange({ startMs, endMs, startDateKey, endDateKey })
      .sort((first, second) => first.span.startMs - second.span.startMs)
      .map(formatOccurrence);
  }

  scenario.events?.forEach(putEvent);

  const store = {
    capabilities,
    getPermission: async () => permission,
    async requestPermission() {
      if (permission !== 'granted') {
        permission =
          scenario.permissionResponse ?? (permission === 'denied' ? 'denied' : 'granted');
      }
      return permission;
    },
    listCalendars: createRead(() => calendars),
    listEvents: createRead(listEvents),
    getEventDetails: createRead(database.getEventDetails),
    createEvent: createWrite('createEvent'),
    updateEvent: createWrite('updateEvent'),
    deleteEvent: createWrite('deleteEvent'),
    restoreEvent: createWrite('restoreEvent'),
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };

  const controls = {
    listEvents: listScenarioEvents,
    putEvent: withChangeEvent(putEvent),
    removeEvent: withChangeEvent(database.removeRecord),
    setPermission: withChangeEvent((status) => {
      permission = status;
    }),
    failNextWrite() {
      shouldFailNextWrite = true;
    },
    /** @param {number | (() => number)} delayMs Applies to every call but the permission ones. */
    setDelay(delayMs) {
      getDelayMs = typeof delayMs === 'function' ? delayMs : () => delayMs;
    },
    setFailingCalendarIds(calendarIds) {
      failingCalendarIds = calendarIds;
    },
    setCapabilities(overrides) {
      Object.assign(capabilities, overrides);
    },
    /** Returns the `listEvents` queries received. */
    getQueryLog: () => [...queryLog],
    /** Returns `{ method, args }` for each write received, rejected ones included. */
    getWriteLog: () => [...writeLog],
  };

  return { store, controls };
}
