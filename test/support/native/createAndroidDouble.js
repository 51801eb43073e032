import { MS_PER_DAY } from '../../../util/time/units';
import { STATUS_CANCELED } from './androidRules';
import createAndroidDatabase from './createAndroidDatabase';
import createAndroidEventApi from './createAndroidEventApi';
import createNativeRuntime from './createNativeRuntime';

const OWNER_EMAIL = 'me@example.com';
const GUEST_EMAIL = 'guest@example.com';
const ATTENDEE_STATUS_DECLINED = 2;
const METHOD_ALERT = 1;

function toRow(event, isSynced) {
  const [dtstart, dtend] = [Date.parse(event.startDate), Date.parse(event.endDate)];
  const duration = event.allDay
    ? `P${(dtend - dtstart) / MS_PER_DAY}D`
    : `PT${(dtend - dtstart) / 1000}S`;
  return {
    _id: Number(event.id),
    _sync_id: isSynced ? `server-${event.id}` : null,
    calendar_id: Number(event.calendarId),
    title: event.title,
    eventLocation: event.location,
    description: event.notes,
    dtstart,
    ...(event.rrule ? { rrule: event.rrule, duration } : { dtend }),
    allDay: Number(Boolean(event.allDay)),
    eventTimezone: event.allDay ? 'UTC' : event.timeZone,
    eventStatus: event.status === 'cancelled' ? STATUS_CANCELED : null,
    selfAttendeeStatus: event.status === 'declined' ? ATTENDEE_STATUS_DECLINED : 0,
    organizer: event.isInvitation ? GUEST_EMAIL : OWNER_EMAIL,
    ...event.androidColumns,
  };
}

/**
 * Returns expo-calendar and the local module as they behave on Android. expo-calendar has no
 * default calendar there, and nothing stops a write to a read-only calendar.
 *
 * @param {object} scenario The fake store's shape, with numeric ids. A calendar also takes
 *   `androidFields`, and an event takes `androidColumns` and `androidReminders`.
 * @param {string} [scenario.accountType]
 * @param {string} [scenario.numberingSystem] The digits of the phone's locale, such as `arab`.
 * @param {boolean} [scenario.isSyncPaused] Leaves new rows without a sync id.
 */
export default function createAndroidDouble(scenario) {
  const { accountType = 'com.google', isSyncPaused = false } = scenario;
  const runtime = createNativeRuntime(scenario);
  const database = createAndroidDatabase(() => accountType);
  const eventApi = createAndroidEventApi(scenario, runtime, { query: database.query, applyBatch });
  const calendars = scenario.calendars.map((calendar) => ({
    id: calendar.id,
    title: calendar.title ?? null,
    color: calendar.color ?? null,
    source: calendar.sourceName ? { name: calendar.sourceName, type: accountType } : null,
    allowsModifications: calendar.allowsModifications ?? true,
    isVisible: true,
    isSynced: true,
    isPrimary: false,
    ownerAccount: OWNER_EMAIL,
    ...eventApi.createCalendarMethods(calendar.id),
    ...calendar.androidFields,
  }));

  function putEvent(event) {
    const reminders = (event.alarms ?? []).map(({ relativeOffsetMinutes }) => ({
      minutes: 0 - relativeOffsetMinutes,
      method: METHOD_ALERT,
    }));
    const emails = event.hasGuests || event.isInvitation ? [OWNER_EMAIL, GUEST_EMAIL] : [];
    database.putEvent(
      toRow(event, accountType !== 'LOCAL' && !isSyncPaused),
      [...reminders, ...(event.androidReminders ?? [])],
      emails.map((attendeeEmail) => ({ attendeeEmail, attendeeStatus: 1 })),
    );
    runtime.emitChange();
  }

  function applyBatch(operations) {
    const uris = database.applyBatch(operations);
    if (!isSyncPaused) {
      database.assignSyncIds();
    }
    runtime.emitChange();
    return uris;
  }

  scenario.events.forEach(putEvent);

  return {
    nativeApi: {
      expoCalendar: {
        ...runtime.permissionApi,
        getCalendars: runtime.createCall('getCalendars', () => calendars),
        listEvents: runtime.createCall('listEvents', (calendarIds, from, to) => {
          const visibleIds = calendars
            .filter(
              ({ id, isVisible }) =>
                isVisible && (calendarIds.length === 0 || calendarIds.includes(id)),
            )
            .map(({ id }) => id);
          return eventApi.listEvents(visibleIds, from, to);
        }),
        ExpoCalendarEvent: { get: eventApi.getEvent },
      },
      provider: {
        addListener: runtime.addListener,
        query: runtime.createCall('query', database.query),
        applyBatch: runtime.createCall('applyBatch', applyBatch),
      },
    },
    controls: {
      ...runtime.controls,
      putEvent,
      removeEvent: (id) => database.removeEvent(Number(id)),
      getTables: database.getTables,
      rebuildInstances: database.rebuildInstances,
    },
  };
}
