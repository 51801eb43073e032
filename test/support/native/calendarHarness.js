/** Builds each `CalendarStore` from one scenario, with helpers that keep the tests short. */
import { DateTime } from 'luxon';

import createFakeCalendarStore from '../../../dev/calendar/createFakeCalendarStore';
import createAndroidCalendarStore from '../../../services/calendar/android/createAndroidCalendarStore';
import createIosCalendarStore from '../../../services/calendar/ios/createIosCalendarStore';
import createAndroidDouble from './createAndroidDouble';
import createIosDouble from './createIosDouble';

export const BERLIN = 'Europe/Berlin';
export const [HOME_ID, WORK_ID, HOLIDAYS_ID] = ['1', '2', '3'];

const CALENDARS = [
  { id: HOME_ID, title: 'Home', color: '#112233', sourceName: 'Personal' },
  { id: WORK_ID, title: 'Work', color: '#445566', sourceName: 'Office' },
  {
    id: HOLIDAYS_ID,
    title: 'Holidays',
    color: '#778899',
    sourceName: 'Other',
    allowsModifications: false,
  },
];

function connectDouble({ nativeApi, controls }, createStore) {
  return { store: createStore(nativeApi), controls };
}

const STORE_FACTORIES = {
  iOS: (scenario) => connectDouble(createIosDouble(scenario), createIosCalendarStore),
  Android: (scenario) => connectDouble(createAndroidDouble(scenario), createAndroidCalendarStore),
  'Android local account': (scenario) =>
    STORE_FACTORIES.Android({ ...scenario, accountType: 'LOCAL' }),
  fake: createFakeCalendarStore,
};

export const PLATFORMS = Object.keys(STORE_FACTORIES);
export const NATIVE_PLATFORMS = PLATFORMS.filter((platform) => platform !== 'fake');

/** Returns a scenario event: the dentist on Thursday 11 March 2027, 14:30 to 15:15 in Berlin. */
export function createSingle(overrides) {
  return {
    id: '10',
    calendarId: HOME_ID,
    title: 'Dentist',
    startDate: '2027-03-11T13:30Z',
    endDate: '2027-03-11T14:15Z',
    timeZone: BERLIN,
    ...overrides,
  };
}

/** Returns an all-day scenario event on 10 March 2027. */
export function createAllDay(overrides) {
  const dates = { startDate: '2027-03-10', endDate: '2027-03-11' };
  return createSingle({ id: '20', title: 'Birthday', allDay: true, ...dates, ...overrides });
}

/** Returns a series on the five Tuesdays of March 2027 at 18:00; the clocks change on the 28th. */
export function createSeries(overrides) {
  const dates = { startDate: '2027-03-02T17:00Z', endDate: '2027-03-02T18:00Z' };
  return createSingle({
    id: '30',
    title: 'Pottery',
    ...dates,
    rrule: 'FREQ=WEEKLY;COUNT=5',
    ...overrides,
  });
}

/** @param {string} startText `MM-DD HH:mm`, in 2027 and in Berlin. */
export function createTiming(startText, durationMinutes = 60) {
  const start = DateTime.fromISO(`2027-${startText.replace(' ', 'T')}`, { zone: BERLIN });
  return { isAllDay: false, startMs: +start, endMs: +start.plus({ minutes: durationMinutes }) };
}

/** Takes `MM-DD` dates in 2027; the end is exclusive. */
export function createAllDayTiming(startText, endText) {
  return { isAllDay: true, startDateKey: `2027-${startText}`, endDateKey: `2027-${endText}` };
}

export function createNewEvent(overrides) {
  return {
    calendarId: HOME_ID,
    title: 'Vet',
    location: null,
    notes: null,
    timing: createTiming('03-12 09:00'),
    alarmOffsets: [],
    repeat: null,
    ...overrides,
  };
}

export function createRepeat(frequency, untilDateKey = null) {
  return { frequency, untilDateKey, occurrenceCount: null };
}

function formatStart({ isAllDay, startDateKey, startMs }, zone) {
  return isAllDay
    ? startDateKey.slice(5)
    : DateTime.fromMillis(startMs, { zone }).toFormat('MM-dd HH:mm');
}

/** @param {object} [options] Scenario fields, and `timeZone`, the display zone. */
export function createHarness(platform, events = [], options = {}) {
  const { timeZone = BERLIN, deviceTimeZone = BERLIN, calendars = CALENDARS } = options;
  const scenario = { ...options, deviceTimeZone, calendars, events };
  const { store, controls } = STORE_FACTORIES[platform](scenario);

  function queryEvents(startDateKey = '2027-02-01', endDateKey = '2027-06-01') {
    const calendarIds = calendars.map(({ id }) => id);
    return store.listEvents({ calendarIds, startDateKey, endDateKey, timeZone });
  }

  function formatRow(event) {
    return `${formatStart(event.timing, timeZone)} ${event.title}`;
  }

  async function listEvents(...range) {
    const { events: listedEvents } = await queryEvents(...range);
    return listedEvents.sort((first, second) => (formatRow(first) < formatRow(second) ? -1 : 1));
  }

  /** Resolves to the first occurrence whose row text starts with `rowPrefix`. */
  async function findEvent(rowPrefix = '') {
    return (await listEvents()).find((event) => formatRow(event).startsWith(rowPrefix));
  }

  return {
    store,
    controls,
    queryEvents,
    listEvents,
    findEvent,
    /** Resolves to one `MM-DD HH:mm Title` text per occurrence, in order. */
    listRows: async (...range) => (await listEvents(...range)).map(formatRow),
    getDetails: async (rowPrefix) =>
      store.getEventDetails(await findEvent(rowPrefix), { timeZone }),
    createEvent: (overrides, requestId) =>
      store.createEvent(createNewEvent(overrides), { timeZone, requestId }),
    updateEvent: async (rowPrefix, changes, scope) =>
      store.updateEvent(await findEvent(rowPrefix), changes, { timeZone, scope }),
    deleteEvent: async (rowPrefix, scope) =>
      store.deleteEvent(await findEvent(rowPrefix), { scope }),
  };
}

export function createAlarms(...offsetsMinutes) {
  return offsetsMinutes.map((relativeOffsetMinutes) => ({ relativeOffsetMinutes }));
}

export function getOffsets({ alarms }) {
  return alarms.map(({ offsetMinutes }) => offsetMinutes).sort((first, second) => second - first);
}
