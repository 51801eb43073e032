/**
 * The part of a `CalendarStore` that iOS and Android share: permission, calendars, call order,
 * write guards and error mapping.
 *
 * @typedef {object} PlatformAdapter `calendar` is always an expo-calendar object.
 * @property {{ canChangeCalendar: boolean }} capabilities
 * @property {(calendar: object) => boolean} isPreferredCalendar
 * @property {(calendarsById: Map, fromMs: number, toMs: number) => Promise<object[]>} listEvents
 * @property {(event: object, calendarsById: Map) => Promise<{ event: object } | null>
 *   } findOccurrence Reads the current state. The methods below take the result as `occurrence`.
 * @property {(occurrence: object, timeZone: string) => Promise<object>} readDetails
 *   Resolves to `{ alarms, repeat, hasGuests }`.
 * @property {(calendar: object, newEvent: object, options: object) => Promise<object>} createEvent
 * @property {(occurrence: object, changes: object, options: object) => Promise<object>} updateEvent
 * @property {(occurrence: object, scope?: string) => Promise<object | null>} deleteEvent
 *   Resolves to the data for `restoreEvent`, or to null.
 * @property {(calendar: object, data: object) => Promise<object>} restoreEvent
 */
import CalendarError from '../../util/calendar/CalendarError';
import { getWritableCalendar, isAvailable, toCalendars } from './calendars';
import { assertValidScope } from './changes';
import createCallQueue from './createCallQueue';
import createPermissionReader from './createPermissionReader';
import { getQueryRange, isInRange, QUERY_PADDING_MS } from './timing';

/** @returns {import('../../util/calendar/types').CalendarStore} */
export default function createCalendarStore({ expoCalendar, provider }, adapter) {
  const { runUrgent, runInBackground } = createCallQueue();
  const { getPermission, requestPermission } = createPermissionReader(expoCalendar);

  /** Where a write that failed between its steps left the occurrence, by `requestId`. */
  const interruptedEvents = new Map();

  /** Native error codes differ by platform and call, so the permission is read instead. */
  async function toCalendarError(error) {
    if (error instanceof CalendarError) {
      return error;
    }
    const permission = await getPermission().catch(() => 'granted');
    const code = permission === 'granted' ? 'failed' : 'permission';
    return new CalendarError(code, `Native calendar call failed: ${error?.message}`, {
      cause: error,
    });
  }

  function withCalendarErrors(method) {
    return async (...args) => {
      try {
        return await method(...args);
      } catch (error) {
        throw await toCalendarError(error);
      }
    };
  }

  async function loadCalendarsById() {
    const calendars = await expoCalendar.getCalendars(expoCalendar.EntityTypes.EVENT);
    return new Map(calendars.map((calendar) => [calendar.id, calendar]));
  }

  /** Returns a store method that runs ahead of queued listings, with fresh calendars. */
  function createUrgentMethod(method) {
    return withCalendarErrors((...args) =>
      runUrgent(async () => method(await loadCalendarsById(), ...args)),
    );
  }

  async function listEvents(query) {
    const range = getQueryRange(query);
    const calendarsById = await runInBackground(loadCalendarsById);
    const entries = [...calendarsById].filter(
      ([id, calendar]) => query.calendarIds.includes(id) && isAvailable(calendar),
    );

    async function listEventsIn(calendarEntries) {
      const [fromMs, toMs] = [range.startMs - QUERY_PADDING_MS, range.endMs + QUERY_PADDING_MS];
      const events = await runInBackground(() =>
        adapter.listEvents(new Map(calendarEntries), fromMs, toMs),
      );
      return events.filter((event) => isInRange(event.timing, range));
    }

    try {
      // An empty list would select every calendar.
      const events = entries.length > 0 ? await listEventsIn(entries) : [];
      return { events, failedCalendarIds: [] };
    } catch (error) {
      const results = await Promise.allSettled(entries.map((entry) => listEventsIn([entry])));
      const failedEntries = entries.filter((_, index) => results[index].status === 'rejected');
      if (failedEntries.length === entries.length) {
        throw error;
      }
      return {
        events: results.flatMap((result) => result.value ?? []),
        failedCalendarIds: failedEntries.map(([id]) => id),
      };
    }
  }

  async function loadOccurrence(calendarsById, event) {
    const occurrence = await adapter.findOccurrence(event, calendarsById);
    if (!occurrence) {
      throw new CalendarError('notFound', `event "${event.key}" does not exist`);
    }
    return occurrence;
  }

  async function loadWritableOccurrence(calendarsById, event, scope, changes) {
    const occurrence = await loadOccurrence(calendarsById, event);
    if (occurrence.event.readOnlyReason) {
      throw new CalendarError('readOnly', `event "${event.key}" is read-only`);
    }
    assertValidScope(occurrence.event, scope, changes);
    return occurrence;
  }

  async function getEventDetails(calendarsById, event, { timeZone }) {
    const occurrence = await loadOccurrence(calendarsById, event);
    return { ...occurrence.event, ...(await adapter.readDetails(occurrence, timeZone)) };
  }

  function createEvent(calendarsById, newEvent, options) {
    const calendar = getWritableCalendar(calendarsById, newEvent.calendarId);
    return adapter.createEvent(calendar, newEvent, options);
  }

  async function updateEvent(calendarsById, event, changes, { timeZone, scope, requestId }) {
    const currentEvent = interruptedEvents.get(requestId) ?? event;
    const occurrence = await loadWritableOccurrence(calendarsById, currentEvent, scope, changes);
    const calendar = getWritableCalendar(
      calendarsById,
      changes.calendarId ?? occurrence.event.calendarId,
    );
    if (calendar !== occurrence.calendar && !adapter.capabilities.canChangeCalendar) {
      throw new CalendarError('readOnly', 'changes.calendarId needs canChangeCalendar');
    }
    if (Object.keys(changes).length === 0) {
      return occurrence.event;
    }
    const savedEvent = await adapter.updateEvent(occurrence, changes, {
      calendar,
      timeZone,
      scope,
      onStep: (stepEvent) => requestId && interruptedEvents.set(requestId, stepEvent),
    });
    interruptedEvents.delete(requestId);
    return savedEvent;
  }

  async function deleteEvent(calendarsById, event, { scope } = {}) {
    const occurrence = await loadWritableOccurrence(calendarsById, event, scope);
    const data = await adapter.deleteEvent(occurrence, scope);
    return data && { calendarId: occurrence.event.calendarId, data };
  }

  function restoreEvent(calendarsById, { calendarId, data }) {
    return adapter.restoreEvent(getWritableCalendar(calendarsById, calendarId), data);
  }

  return {
    capabilities: adapter.capabilities,
    getPermission: withCalendarErrors(getPermission),
    requestPermission: withCalendarErrors(requestPermission),
    listCalendars: createUrgentMethod((calendarsById) =>
      toCalendars([...calendarsById.values()], adapter.isPreferredCalendar),
    ),
    listEvents: withCalendarErrors(listEvents),
    getEventDetails: createUrgentMethod(getEventDetails),
    createEvent: createUrgentMethod(createEvent),
    updateEvent: createUrgentMethod(updateEvent),
    deleteEvent: createUrgentMethod(deleteEvent),
    restoreEvent: createUrgentMethod(restoreEvent),
    subscribeToChanges(listener) {
      const subscription = provider.addListener('onStoreChange', () => listener());
      return () => subscription.remove();
    },
  };
}
