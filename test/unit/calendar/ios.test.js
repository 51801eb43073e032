import {
  createAllDayTiming,
  createHarness,
  createSeries,
  createSingle,
  createTiming,
  WORK_ID,
} from '../../support/native/calendarHarness';

const ABSOLUTE_ALARM = { absoluteDate: '2027-03-10T08:00:00.000Z', relativeOffset: 0 };
const LOCATION_ALARM = {
  relativeOffset: 0,
  structuredLocation: {
    title: 'Clinic',
    proximity: 'enter',
    radius: 100,
    coord: { latitude: 52.5, longitude: 13.4 },
  },
};
const EXTRA_FIELDS = {
  url: 'https://example.com/a%20b%2Fc',
  availability: 'free',
  timeZone: 'Asia/Tokyo',
  alarms: [{ relativeOffset: -10 }, ABSOLUTE_ALARM, LOCATION_ALARM],
};

const createIos = (events, options) => createHarness('iOS', events, options);

function listPatches({ calls }) {
  return calls.filter(({ name }) => name === 'update').map(({ args }) => args[0]);
}

test('takes the default calendar from the phone', async () => {
  const calendars = await createIos([], { defaultCalendarId: WORK_ID }).store.listCalendars();
  expect(calendars.filter(({ isDefault }) => isDefault)).toMatchObject([{ id: WORK_ID }]);
});

describe('written fields', () => {
  test.each([
    [
      'a series',
      createSeries({ rrule: 'FREQ=WEEKLY;BYDAY=TU,TH;UNTIL=20270401T160000Z' }),
      'future',
    ],
    ['a single event', createSingle(), undefined],
  ])('renames %s without writing a date, zone or rule', async (_name, seed, scope) => {
    const { controls, updateEvent } = createIos([seed]);
    await updateEvent('03-11', { title: 'Renamed' }, scope);
    expect(listPatches(controls)).toEqual([{ title: 'Renamed' }]);
  });

  test('leaves the URL, availability, zone and alarms when it moves an event', async () => {
    const { controls, updateEvent } = createIos([createSingle({ iosFields: EXTRA_FIELDS })]);
    await updateEvent('03-11', { timing: createTiming('03-12 09:00'), calendarId: WORK_ID });
    expect(controls.getStoredFields('10')).toMatchObject(EXTRA_FIELDS);
  });

  test('clears the zone of an event that becomes all-day', async () => {
    const { controls, updateEvent } = createIos([createSingle({ timeZone: 'America/New_York' })]);
    await updateEvent('03-11', { timing: createAllDayTiming('03-11', '03-12') });
    expect(listPatches(controls)).toEqual([
      {
        startDate: '2027-03-10T23:00:00.000Z',
        endDate: '2027-03-11T22:59:59.000Z',
        allDay: true,
        timeZone: null,
      },
    ]);
  });

  test('restores the URL, availability, zone and alarms', async () => {
    const { store, controls, deleteEvent } = createIos([createSingle({ iosFields: EXTRA_FIELDS })]);
    const { id } = await store.restoreEvent(await deleteEvent('03-11'));
    expect(controls.getStoredFields(id)).toMatchObject(EXTRA_FIELDS);
  });

  test('keeps an absolute alarm when a relative one changes', async () => {
    const alarms = [{ relativeOffset: 0 }, ABSOLUTE_ALARM];
    const { controls, updateEvent } = createIos([createSingle({ iosFields: { alarms } })]);
    await updateEvent('03-11', { alarm: { fromOffsetMinutes: 0, toOffsetMinutes: -5 } });
    expect(controls.getStoredFields('10').alarms).toEqual([ABSOLUTE_ALARM, { relativeOffset: -5 }]);
  });

  test('reads the type of each alarm', async () => {
    const { getDetails } = createIos([createSingle({ iosFields: EXTRA_FIELDS })]);
    expect((await getDetails()).alarms).toEqual([
      { type: 'relative', offsetMinutes: -10 },
      { type: 'absolute', offsetMinutes: null },
      { type: 'location', offsetMinutes: null },
    ]);
  });
});

test('moves a whole series to another calendar from its first occurrence', async () => {
  const { updateEvent, listEvents } = createIos([createSeries()]);
  await updateEvent('03-02', { calendarId: WORK_ID }, 'future');
  expect((await listEvents()).map(({ calendarId }) => calendarId)).toEqual(Array(5).fill(WORK_ID));
});

test('changes only the chosen event when another has the same start', async () => {
  const sameStart = createSingle({ startDate: '2027-03-16T17:00Z', endDate: '2027-03-16T18:00Z' });
  const { deleteEvent, listRows } = createIos([sameStart, createSeries()]);
  await deleteEvent('03-16 18:00 Pottery', 'future');
  expect(await listRows('2027-03-15')).toEqual(['03-16 18:00 Dentist']);
});

describe('refusals', () => {
  test.each([
    [
      'locationAlarm',
      { iosFields: EXTRA_FIELDS },
      { alarm: { fromOffsetMinutes: -10, toOffsetMinutes: null } },
    ],
    ['seriesCalendar', {}, { calendarId: WORK_ID }],
    ['dayMove', { rrule: 'FREQ=WEEKLY;BYDAY=TU' }, { timing: createTiming('03-17 18:00') }],
    [
      'complexRule',
      { rrule: 'FREQ=WEEKLY;BYDAY=TU,TH;UNTIL=20270330T160000Z' },
      { timing: createTiming('03-16 19:00') },
    ],
  ])('refuses a change to the future as %s', async (reason, overrides, changes) => {
    const { controls, updateEvent } = createIos([createSeries(overrides)]);
    await expect(updateEvent('03-16', changes, 'future')).rejects.toMatchObject({
      code: 'refused',
      reason,
    });
    expect(listPatches(controls)).toEqual([]);
  });

  test('refuses to change the future from a detached occurrence', async () => {
    const { updateEvent } = createIos([createSeries()]);
    await updateEvent('03-16', { title: 'Glazing' }, 'this');
    await expect(updateEvent('03-16', { title: 'Firing' }, 'future')).rejects.toMatchObject({
      reason: 'editedOccurrence',
    });
  });

  test('refuses an all-day switch when the occurrence does not detach first', async () => {
    const { updateEvent, listEvents } = createIos([createSeries()], {
      shouldSkipUnchangedSave: true,
    });
    const events = await listEvents();
    const changes = { timing: createAllDayTiming('03-16', '03-17') };
    await expect(updateEvent('03-16', changes, 'this')).rejects.toMatchObject({
      reason: 'allDaySwitch',
    });
    expect(await listEvents()).toEqual(events);
  });
});
