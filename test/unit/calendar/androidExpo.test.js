import {
  createAlarms,
  createAllDay,
  createHarness,
  createRepeat,
  createSeries,
  createSingle,
  createTiming,
  getOffsets,
  WORK_ID,
} from '../../support/native/calendarHarness';

const WRITE_CALL_NAMES = ['applyBatch', 'expo.insert', 'expo.update', 'expo.delete'];
const REQUEST_ID = 'save-1';
const timing = createTiming('03-12 09:00');
const alarm = { fromOffsetMinutes: null, toOffsetMinutes: -5 };

const createAndroid = (events, options) => createHarness('Android', events, options);

function listWrites({ calls }) {
  return calls.filter(({ name }) => WRITE_CALL_NAMES.includes(name));
}

function failCalls(controls, ...names) {
  controls.setBeforeCall(({ name }) => names.includes(name) && Promise.reject(new Error('failed')));
}

describe('listing', () => {
  test('uses expo-calendar and one raw query', async () => {
    const { controls, listRows } = createAndroid([createSingle(), createSeries()]);
    await listRows();
    expect(controls.calls.map(({ name }) => name)).toEqual(['getCalendars', 'query', 'listEvents']);
  });

  test('shows a series that has only RDATE as a series', async () => {
    const androidColumns = { rrule: null, rdate: '20270316T170000Z' };
    const { listEvents } = createAndroid([createSeries({ androidColumns })]);
    expect(await listEvents()).toMatchObject([{ seriesId: '30' }, { seriesId: '30' }]);
  });

  test('shows events on a phone whose locale has other digits', async () => {
    const { listRows } = createAndroid([createSingle(), createAllDay()], {
      numberingSystem: 'arab',
    });
    expect(await listRows()).toEqual(['03-10 Birthday', '03-11 14:30 Dentist']);
  });

  test('does not show a declined event that arrives between the two queries', async () => {
    const { controls, listRows } = createAndroid();
    const declinedEvent = createSingle({ isInvitation: true, status: 'declined' });
    controls.setBeforeCall(({ name }) => name === 'listEvents' && controls.putEvent(declinedEvent));
    expect(await listRows()).toEqual([]);
  });
});

describe('choice of API', () => {
  const withAlarm = { alarms: createAlarms(-10) };
  const withDuration = { androidColumns: { dtend: null, duration: 'PT45M' } };

  test.each([
    ['a move', withAlarm, { timing }, 'expo.update'],
    ['a first alarm', {}, { alarm }, 'expo.update'],
    ['a rename of a row with DURATION', withDuration, { title: 'Vet' }, 'expo.update'],
    ['a move of a row with DURATION', withDuration, { timing }, 'applyBatch'],
    ['a second alarm', withAlarm, { alarm }, 'applyBatch'],
    ['a new rule', {}, { repeat: createRepeat('weekly') }, 'applyBatch'],
  ])('saves %s', async (_name, overrides, changes, expectedName) => {
    const { controls, updateEvent, findEvent } = createAndroid([createSingle(overrides)]);
    const event = await updateEvent('03-11', changes);
    expect(listWrites(controls)).toMatchObject([{ name: expectedName }]);
    expect(await findEvent()).toEqual(event);
  });

  test.each([
    [null, ['expo.insert', 'expo.delete']],
    [createRepeat('weekly'), ['applyBatch', 'applyBatch']],
  ])('creates and deletes an event with repeat %j', async (repeat, expectedNames) => {
    const { controls, createEvent, deleteEvent } = createAndroid();
    await createEvent({ repeat });
    await deleteEvent('03-12', 'this');
    expect(listWrites(controls).map(({ name }) => name)).toEqual(expectedNames);
  });

  test('sends only the title of a renamed event', async () => {
    const { controls, updateEvent } = createAndroid([createSingle(withAlarm)]);
    await updateEvent('03-11', { title: 'Vet' });
    expect(listWrites(controls)[0].args).toEqual([{ title: 'Vet' }]);
  });

  test('does not delete a listed single event that has since become a series', async () => {
    const { store, controls, findEvent } = createAndroid([createSingle()]);
    const event = await findEvent();
    controls.putEvent(createSingle({ rrule: 'FREQ=WEEKLY' }));
    await expect(store.deleteEvent(event, {})).rejects.toMatchObject({ code: 'failed' });
    expect(listWrites(controls)).toEqual([]);
  });
});

describe('a write that fails between its steps', () => {
  test.each([
    { title: 'Farrier', timing: createTiming('03-13 10:00') },
    { calendarId: WORK_ID },
    { repeat: createRepeat('weekly', '2027-03-12') },
  ])('is completed by a retry with %j after its rollback failed too', async (overrides) => {
    const { controls, createEvent, listEvents, getDetails } = createAndroid();
    failCalls(controls, 'expo.insertReminder', 'expo.delete');
    await expect(createEvent({ alarmOffsets: [-30] }, REQUEST_ID)).rejects.toThrow();
    expect(await listEvents()).toHaveLength(1);
    failCalls(controls);
    const event = await createEvent({ ...overrides, alarmOffsets: [-5] }, REQUEST_ID);
    expect(await listEvents()).toEqual([event]);
    expect(getOffsets(await getDetails())).toEqual([-5]);
  });

  test.each(['expo.insert', 'expo.insertReminder'])(
    'keeps an identical earlier event when %s fails',
    async (callName) => {
      const { controls, createEvent, listEvents } = createAndroid();
      const event = await createEvent();
      failCalls(controls, callName);
      await expect(createEvent({ alarmOffsets: [-30] }, REQUEST_ID)).rejects.toThrow();
      expect(await listEvents()).toEqual([event]);
    },
  );

  test.each(['expo.update', 'expo.deleteReminders', 'expo.insertReminder'])(
    'keeps the event when %s fails, and a retry adds its first alarm',
    async (callName) => {
      const { controls, updateEvent, getDetails } = createAndroid([createSingle()]);
      failCalls(controls, callName);
      await expect(updateEvent('03', { timing, alarm })).rejects.toMatchObject({ code: 'failed' });
      failCalls(controls);
      await updateEvent('03', { timing, alarm });
      expect(await getDetails()).toMatchObject({ timing, alarms: [{ offsetMinutes: -5 }] });
    },
  );

  test('adds one alarm when the retry follows a failed read of the saved row', async () => {
    const { controls, updateEvent, getDetails } = createAndroid([createSingle()]);
    controls.setBeforeCall(
      ({ name }) => name === 'expo.update' && failCalls(controls, 'expo.read'),
    );
    await expect(updateEvent('03', { alarm })).rejects.toMatchObject({ code: 'failed' });
    failCalls(controls);
    await updateEvent('03', { alarm });
    expect(getOffsets(await getDetails())).toEqual([-5]);
  });
});
