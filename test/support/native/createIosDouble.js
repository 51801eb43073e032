import { getUntilMs, parseRule } from '../../../util/recurrence/ruleText';
import createEventKit from './createEventKit';
import createNativeRuntime from './createNativeRuntime';
import { applyPatch, formatDate, serializeRule } from './expoEventFields';

function toFields(event) {
  const selfAttendee = { isCurrentUser: true, status: event.status ?? 'accepted' };
  const hasAttendees = event.hasGuests || event.isInvitation;
  return {
    calendarId: event.calendarId,
    title: event.title,
    location: event.location,
    notes: event.notes,
    startMs: Date.parse(event.startDate),
    endMs: Date.parse(event.endDate),
    isAllDay: Boolean(event.allDay),
    timeZone: event.allDay ? null : event.timeZone,
    alarms: event.alarms?.map((alarm) => ({ relativeOffset: alarm.relativeOffsetMinutes })),
    status: event.status === 'cancelled' ? 'cancelled' : 'none',
    organizer: hasAttendees ? { isCurrentUser: !event.isInvitation } : null,
    attendees: hasAttendees ? [selfAttendee, { isCurrentUser: false, status: 'accepted' }] : [],
    availability: 'busy',
    ...event.iosFields,
  };
}

/**
 * Returns expo-calendar and the local module as they behave on iOS.
 *
 * @param {object} scenario The fake store's shape. An event also takes `iosFields`.
 * @param {string} scenario.deviceTimeZone
 * @param {string} [scenario.defaultCalendarId]
 * @param {boolean} [scenario.shouldSkipUnchangedSave] Makes a save without a change do nothing.
 */
export default function createIosDouble(scenario) {
  const { deviceTimeZone } = scenario;
  const runtime = createNativeRuntime(scenario);
  const eventKit = createEventKit(deviceTimeZone);

  function saveEvent(event, isFuture) {
    if (!calendars.find(({ id }) => id === event.calendarId).allowsModifications) {
      throw new Error('That calendar is read-only.');
    }
    Object.assign(event, eventKit.saveEvent(event, isFuture));
    runtime.emitChange();
  }

  /** An `ExpoCalendarEvent`: its fields are getters on the prototype, so a spread copies none. */
  function wrapEvent(event, { canClear = true, isFuture = false } = {}) {
    let isDeleted = false;
    const getters = {
      id: () => event.id,
      calendarId: () => event.calendarId,
      title: () => event.title,
      location: () => event.location,
      notes: () => event.notes,
      url: () => event.url && decodeURIComponent(event.url),
      timeZone: () => event.timeZone && 'GMT+1',
      alarms: () => event.alarms,
      recurrenceRule: () => event.rule && serializeRule(event.rule),
      startDate: () => formatDate(event.startMs),
      endDate: () => formatDate(event.endMs),
      originalStartDate: () => formatDate(eventKit.getOccurrenceDateMs(event)),
      isDetached: () => event.isDetached,
      allDay: () => event.isAllDay,
      availability: () => event.availability,
      status: () => event.status,
      organizer: () => event.organizer,
    };
    const prototype = {
      getAttendees: runtime.createCall('getAttendees', () => event.attendees ?? []),
      getOccurrenceSync(options) {
        if (options.instanceStartDate) {
          throw new Error('instanceStartDate can select another event');
        }
        return wrapEvent(event, { isFuture: options.futureEvents });
      },
      /** The object changes before the save, and stays changed when that fails. */
      update(patch) {
        const stateBefore = JSON.stringify(event);
        applyPatch(event, patch, canClear, eventKit);
        const isSkipped = scenario.shouldSkipUnchangedSave && JSON.stringify(event) === stateBefore;
        return runtime.createCall('update', () => isSkipped || saveEvent(event, isFuture))(patch);
      },
      delete: runtime.createCall('delete', () => {
        eventKit.removeEvent(event, isFuture);
        isDeleted = true;
        runtime.emitChange();
      }),
    };
    for (const [name, getValue] of Object.entries(getters)) {
      Object.defineProperty(prototype, name, {
        get: () => (isDeleted ? null : (getValue() ?? null)),
      });
    }
    return Object.create(prototype);
  }

  const calendars = scenario.calendars.map(
    ({ id, title, color, sourceName, allowsModifications }) => ({
      id,
      title: title ?? null,
      color: color ?? null,
      source: sourceName ? { name: sourceName } : {},
      allowsModifications: allowsModifications ?? true,
      listEvents: runtime.createCall('calendar.listEvents', (from, to) =>
        eventKit.listEvents([id], from.getTime(), to.getTime()).map((event) => wrapEvent(event)),
      ),
      createEvent: runtime.createCall('createEvent', (patch) => {
        const event = {
          calendarId: id,
          status: 'none',
          availability: 'busy',
          timeZone: deviceTimeZone,
        };
        applyPatch(event, patch, false, eventKit);
        saveEvent(event, false);
        return wrapEvent(event);
      }),
    }),
  );

  function putEvent(event) {
    const fields = toFields(event);
    const { COUNT, UNTIL } = parseRule(event.rrule ?? '');
    const rule = event.rrule && {
      pattern: event.rrule.replace(/;(COUNT|UNTIL)=\w+|;$/g, ''),
      count: COUNT && Number(COUNT),
      endMs:
        UNTIL && getUntilMs({ rule: event.rrule, timeZone: fields.timeZone ?? deviceTimeZone }),
    };
    eventKit.putItem(event.id, fields, rule ?? null);
    runtime.emitChange();
  }

  function getEventMetadata(id) {
    const item = eventKit.items.get(id);
    if (!item) {
      return null;
    }
    const { calendarId, startMs, timeZone, url } = eventKit.toDeviceFields(item.fields);
    return { calendarId, startMs, timeZone, url };
  }

  function listDeclinedOccurrences(fromMs, toMs) {
    const hasDeclined = ({ isCurrentUser, status }) => isCurrentUser && status === 'declined';
    return eventKit
      .listEvents([], fromMs, toMs)
      .filter(({ attendees }) => attendees?.some(hasDeclined))
      .map(({ id, startMs }) => ({ id, startMs }));
  }

  const expoCalendar = {
    ...runtime.permissionApi,
    getCalendars: runtime.createCall('getCalendars', (entityType) => {
      if (entityType !== 'event') {
        throw new Error('getCalendars without an entity type needs Reminders access');
      }
      return calendars;
    }),
    getDefaultCalendarSync() {
      if (!scenario.defaultCalendarId) {
        throw new Error('Could not find the default calendar');
      }
      return { id: scenario.defaultCalendarId };
    },
    listEvents: runtime.createCall('listEvents', (calendarIds, from, to) => {
      const knownIds = calendarIds.filter((id) => calendars.some((calendar) => calendar.id === id));
      return eventKit
        .listEvents(knownIds, from.getTime(), to.getTime())
        .map((event) => wrapEvent(event, { canClear: false }));
    }),
  };

  scenario.events.forEach(putEvent);

  return {
    nativeApi: {
      expoCalendar,
      getDeviceTimeZone: () => deviceTimeZone,
      provider: {
        addListener: runtime.addListener,
        getEventMetadata: runtime.createCall('getEventMetadata', getEventMetadata),
        listDeclinedOccurrences: runtime.createCall('listDeclined', listDeclinedOccurrences),
      },
    },
    controls: {
      ...runtime.controls,
      putEvent,
      removeEvent: (id) => eventKit.items.delete(id),
      getStoredFields: (id) => eventKit.items.get(id).fields,
    },
  };
}
