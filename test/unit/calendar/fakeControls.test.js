import createFakeCalendarStore from '../../../dev/calendar/createFakeCalendarStore';
import {
  BERLIN,
  createAlarms,
  createHarness,
  createSeries,
  createSingle,
  HOME_ID,
  WORK_ID,
} from '../../support/native/calendarHarness';

test('puts an event without a calendar in the default one, and skips malformed events', async () => {
  const event = createSingle({ calendarId: undefined, alarms: createAlarms(-10) });
  const { controls } = createFakeCalendarStore({
    events: [event, null, createSeries({ rrule: 'often' })],
  });
  expect(await controls.listEvents('2027-03-01T00:00Z', '2027-04-01T00:00Z')).toEqual([
    {
      id: '10',
      calendarId: 'home',
      title: 'Dentist',
      location: null,
      notes: null,
      startDate: '2027-03-11T13:30:00.000Z',
      endDate: '2027-03-11T14:15:00.000Z',
      allDay: false,
      alarms: createAlarms(-10),
      timeZone: BERLIN,
    },
  ]);
});

test('fails only the next write, and logs both', async () => {
  const { controls, createEvent, listRows } = createHarness('fake');
  controls.failNextWrite();
  await expect(createEvent()).rejects.toMatchObject({ code: 'failed' });
  await createEvent();
  expect(await listRows()).toHaveLength(1);
  expect(controls.getWriteLog()).toMatchObject([
    { method: 'createEvent' },
    { method: 'createEvent' },
  ]);
});

test('names failing calendars, and logs the query', async () => {
  const { controls, queryEvents } = createHarness('fake', [createSingle({ calendarId: WORK_ID })]);
  controls.setFailingCalendarIds([WORK_ID]);
  expect(await queryEvents()).toEqual({ events: [], failedCalendarIds: [WORK_ID] });
  expect(controls.getQueryLog()).toMatchObject([
    { calendarIds: expect.arrayContaining([HOME_ID]) },
  ]);
});

test('refuses writes to an event with a refusalReason', async () => {
  const { deleteEvent } = createHarness('fake', [createSeries({ refusalReason: 'notSynced' })]);
  await expect(deleteEvent('03-16', 'this')).rejects.toMatchObject({
    code: 'refused',
    reason: 'notSynced',
  });
});

describe('with a delay', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('rejects a write when access is revoked before the delay ends', async () => {
    const { controls, createEvent } = createHarness('fake');
    controls.setDelay(5000);
    const result = createEvent().catch((error) => error);
    controls.setPermission('denied');
    await jest.advanceTimersByTimeAsync(5000);
    expect(await result).toMatchObject({ code: 'permission' });
  });
});
