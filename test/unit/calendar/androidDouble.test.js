import createAndroidDouble from '../../support/native/createAndroidDouble';
import { createSeries, HOME_ID } from '../../support/native/calendarHarness';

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
