import createAndroidDouble from '../../support/native/createAndroidDouble';
import { BERLIN, createAlarms, createSeries, HOME_ID } from '../../support/native/calendarHarness';

// The adapter tests mean little unless the double is as strict as the provider.
const BASE_URI = 'content://com.android.calendar';
const MIDNIGHT_MS = Date.parse('2027-03-10');
const FIRST_START_MS = Date.parse('2027-03-02T17:00Z');

function createProvider(options) {
  const scenario = { calendars: [{ id: HOME_ID }], events: [createSeries()], ...options };
  return createAndroidDouble(scenario).nativeApi.provider;
}

async function countInstances(provider) {
  const uri = `${BASE_URI}/instances/when/0/${Date.parse('2028-01-01')}`;
  return (await provider.query(uri, ['begin'], 'calendar_id=?', [HOME_ID])).length;
}

test.each([
  ['takes duration', { rrule: 'FREQ=DAILY', dtend: MIDNIGHT_MS }],
  ['cannot be PT…S', { rrule: 'FREQ=DAILY', duration: 'PT86400S' }],
  ['must be UTC midnight', { dtstart: MIDNIGHT_MS + 1000, duration: 'P1D' }],
  ['is for sync adapters', { duration: 'P1D', _sync_id: 'id' }],
])('rolls back a batch with a row that fails "%s"', async (message, overrides) => {
  const provider = createProvider();
  const values = {
    calendar_id: 1,
    eventTimezone: 'UTC',
    allDay: 1,
    dtstart: MIDNIGHT_MS,
    ...overrides,
  };
  const batch = [
    { type: 'delete', uri: `${BASE_URI}/events/30` },
    { type: 'insert', uri: `${BASE_URI}/events`, values },
  ];
  await expect(provider.applyBatch(batch)).rejects.toThrow(message);
  expect(await countInstances(provider)).toBe(5);
});

test.each([
  ['stale without dtstart', { rrule: 'FREQ=WEEKLY;COUNT=2' }, 5],
  ['collapsed without rrule', { dtstart: FIRST_START_MS }, 1],
  ['rebuilt with both', { rrule: 'FREQ=WEEKLY;COUNT=2', dtstart: FIRST_START_MS }, 2],
])('leaves instances %s in an update', async (_name, values, expectedCount) => {
  const provider = createProvider();
  await provider.applyBatch([{ type: 'update', uri: `${BASE_URI}/events/30`, values }]);
  expect(await countInstances(provider)).toBe(expectedCount);
});

test('hides a series without a sync id when an occurrence is cancelled', async () => {
  const provider = createProvider({ isSyncPaused: true });
  const values = { originalInstanceTime: FIRST_START_MS, eventStatus: 2 };
  await provider.applyBatch([{ type: 'insert', uri: `${BASE_URI}/exception/30`, values }]);
  expect(await countInstances(provider)).toBe(0);
});

describe('expo-calendar', () => {
  const RANGE = [new Date('2027-03-01'), new Date('2027-04-01')];

  async function createApi(overrides) {
    const { expoCalendar, provider } = createAndroidDouble({
      deviceTimeZone: BERLIN,
      calendars: [{ id: HOME_ID, allowsModifications: false }],
      events: [createSeries({ alarms: createAlarms(-10), ...overrides })],
    }).nativeApi;
    const [calendar] = await expoCalendar.getCalendars();
    return { calendar, provider, listAll: () => expoCalendar.listEvents([], ...RANGE) };
  }

  test('lists alarms only at the top level, whose results cannot be updated', async () => {
    const { calendar, listAll } = await createApi();
    const [event] = await listAll();
    expect(event.alarms).toEqual([{ relativeOffset: -10, method: 'alert' }]);
    await expect(event.update({ title: 'Glazing' })).rejects.toThrow('arguments');
    expect((await calendar.listEvents(...RANGE))[0].alarms).toEqual([]);
  });

  test('fails a listing on a rule with a trailing semicolon', async () => {
    const { listAll } = await createApi({ rrule: 'FREQ=WEEKLY;' });
    await expect(listAll()).rejects.toThrow('IndexOutOfBounds');
  });

  test('updates and deletes a whole series, even in a read-only calendar', async () => {
    const { calendar, listAll } = await createApi();
    const [, , event] = await calendar.listEvents(...RANGE);
    await event.update({ title: 'Glazing' });
    expect((await listAll()).map(({ title }) => title)).toEqual(Array(5).fill('Glazing'));
    await event.getOccurrenceSync({ futureEvents: true }).delete();
    expect(await listAll()).toEqual([]);
  });

  test('leaves DURATION and stale instances when recurrenceRule is null', async () => {
    const { calendar, provider } = await createApi();
    await (await calendar.listEvents(...RANGE))[0].update({ recurrenceRule: null });
    expect(
      await provider.query(`${BASE_URI}/events`, ['rrule', 'duration'], '_id=?', ['30']),
    ).toEqual([{ rrule: null, duration: 'PT3600S' }]);
    expect(await countInstances(provider)).toBe(5);
  });

  test.each([
    ['must be UTC', {}],
    ['cannot be PT…S', { timeZone: 'UTC', recurrenceRule: { frequency: 'yearly' } }],
  ])('creates an all-day row that fails "%s"', async (message, overrides) => {
    const { calendar } = await createApi();
    const fields = { startDate: RANGE[0], endDate: RANGE[1], allDay: true, ...overrides };
    await expect(calendar.createEvent(fields)).rejects.toThrow(message);
  });
});
