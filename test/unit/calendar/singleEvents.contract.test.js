import {
  BERLIN,
  createAlarms,
  createAllDay,
  createAllDayTiming,
  createHarness,
  createSingle,
  createTiming,
  getOffsets,
  HOLIDAYS_ID,
  PLATFORMS,
  WORK_ID,
} from '../../support/native/calendarHarness';

const HTML_NOTES = '<p>Bring <b>boots</b> &amp; lunch</p>';

describe.each(PLATFORMS)('%s', (platform) => {
  describe('createEvent', () => {
    test('stores every field and resolves to the listed event', async () => {
      const { createEvent, listEvents, getDetails } = createHarness(platform);
      const fields = {
        calendarId: WORK_ID,
        title: 'Vet 🐕 مرحبا',
        location: 'Room 4',
        notes: 'a < b',
      };
      const event = await createEvent({ ...fields, alarmOffsets: [0, -30] });
      expect(await listEvents()).toEqual([event]);
      const details = await getDetails();
      expect(details).toMatchObject({
        ...fields,
        timing: createTiming('03-12 09:00'),
        repeat: null,
        hasGuests: false,
      });
      expect(getOffsets(details)).toEqual([0, -30]);
    });

    test.each(['America/Los_Angeles', BERLIN, 'Australia/Brisbane'])(
      'stores a trip over a clock change as its dates in device zone %s',
      async (deviceTimeZone) => {
        const { createEvent, listEvents } = createHarness(platform, [], { deviceTimeZone });
        const timing = createAllDayTiming('03-13', '03-29');
        await createEvent({ timing });
        expect(await listEvents()).toMatchObject([{ timing }]);
      },
    );

    test.each([
      [HOLIDAYS_ID, 'readOnly'],
      ['99', 'notFound'],
    ])('rejects calendar %s with code %s', async (calendarId, code) => {
      const { createEvent, listRows } = createHarness(platform);
      await expect(createEvent({ calendarId })).rejects.toMatchObject({ code });
      expect(await listRows()).toEqual([]);
    });
  });

  describe('updateEvent', () => {
    test('keeps HTML notes, alarms, guests and a 56-hour length through a rename', async () => {
      const seed = createSingle({
        notes: HTML_NOTES,
        alarms: createAlarms(-10, -120, -1440),
        hasGuests: true,
        endDate: '2027-03-13T21:30Z',
      });
      const { updateEvent, getDetails } = createHarness(platform, [seed]);
      const details = await getDetails();
      await updateEvent('03-11', { title: 'Retreat' });
      expect(await getDetails()).toEqual({ ...details, title: 'Retreat', notes: HTML_NOTES });
    });

    test('clears the location and the notes', async () => {
      const { updateEvent, findEvent } = createHarness(platform, [
        createSingle({ location: 'Room 4', notes: 'Card' }),
      ]);
      await updateEvent('03-11', { location: null, notes: null });
      expect(await findEvent()).toMatchObject({ location: null, notes: null });
    });

    test('does not move an all-day event over repeated saves west of UTC', async () => {
      const { updateEvent, findEvent } = createHarness(platform, [createAllDay()], {
        deviceTimeZone: 'America/New_York',
      });
      for (const location of ['Home', 'Park', 'Café']) {
        await updateEvent('03-10', { location });
      }
      expect(await findEvent()).toMatchObject({ timing: createAllDayTiming('03-10', '03-11') });
    });

    test.each([
      ['timed to timed', createSingle(), createTiming('04-02 08:00', 3000)],
      ['timed to all-day', createSingle(), createAllDayTiming('03-11', '03-12')],
      ['all-day to timed', createAllDay(), createTiming('03-10 09:15')],
      ['all-day to all-day', createAllDay(), createAllDayTiming('03-27', '03-30')],
    ])('changes the timing from %s', async (_name, seed, timing) => {
      const { updateEvent, listEvents } = createHarness(platform, [seed], {
        deviceTimeZone: 'America/Los_Angeles',
      });
      const event = await updateEvent('03', { timing });
      expect(event.timing).toEqual(timing);
      expect(await listEvents()).toEqual([event]);
    });

    test.each([
      ['removes', -10, null, [-120, -1440]],
      ['replaces', -10, -5, [-5, -120, -1440]],
      ['adds', null, 0, [0, -10, -120, -1440]],
      ['merges', -10, -120, [-120, -1440]],
    ])(
      '%s one alarm and keeps the others',
      async (_name, fromOffsetMinutes, toOffsetMinutes, expectedOffsets) => {
        const { updateEvent, getDetails } = createHarness(platform, [
          createSingle({ alarms: createAlarms(-10, -120, -1440) }),
        ]);
        await updateEvent('03-11', { alarm: { fromOffsetMinutes, toOffsetMinutes } });
        expect(getOffsets(await getDetails())).toEqual(expectedOffsets);
      },
    );

    test('applies only the given change to an event that another app has changed', async () => {
      const { store, controls, findEvent } = createHarness(platform, [createSingle()]);
      const event = await findEvent();
      controls.putEvent(
        createSingle({
          location: 'Room 9',
          startDate: '2027-04-20T08:00Z',
          endDate: '2027-04-20T09:00Z',
        }),
      );
      await store.updateEvent(event, { title: 'Check-up' }, { timeZone: BERLIN });
      expect(await findEvent()).toMatchObject({
        title: 'Check-up',
        location: 'Room 9',
        timing: createTiming('04-20 10:00'),
      });
    });

    test('moves an event to another calendar where it can, and otherwise rejects', async () => {
      const { store, updateEvent, listEvents, getDetails } = createHarness(platform, [
        createSingle({ alarms: createAlarms(-10) }),
      ]);
      const event = (await listEvents())[0];
      const errorCode = await updateEvent('03-11', { calendarId: WORK_ID }).then(
        () => null,
        ({ code }) => code,
      );
      const expected = store.capabilities.canChangeCalendar
        ? { errorCode: null, events: [{ ...event, calendarId: WORK_ID }] }
        : { errorCode: 'readOnly', events: [event] };
      expect({ errorCode, events: await listEvents() }).toEqual(expected);
      expect(getOffsets(await getDetails())).toEqual([-10]);
    });

    test('rejects a move to a read-only calendar and leaves the event', async () => {
      const { updateEvent, listEvents } = createHarness(platform, [createSingle()]);
      const events = await listEvents();
      await expect(updateEvent('03-11', { calendarId: HOLIDAYS_ID })).rejects.toMatchObject({
        code: 'readOnly',
      });
      expect(await listEvents()).toEqual(events);
    });
  });

  test.each([{ calendarId: HOLIDAYS_ID }, { isInvitation: true }])(
    'rejects every write to %j, whatever the caller claims',
    async (overrides) => {
      const { store, findEvent, getDetails } = createHarness(platform, [createSingle(overrides)]);
      const details = await getDetails();
      const event = { ...(await findEvent()), readOnlyReason: null };
      const changes = { alarm: { fromOffsetMinutes: null, toOffsetMinutes: -5 } };
      await expect(store.updateEvent(event, changes, { timeZone: BERLIN })).rejects.toMatchObject({
        code: 'readOnly',
      });
      await expect(store.deleteEvent(event, {})).rejects.toMatchObject({ code: 'readOnly' });
      expect(await getDetails()).toEqual(details);
    },
  );

  test('rejects writes to an event that another app has removed', async () => {
    const { store, controls, findEvent } = createHarness(platform, [createSingle()]);
    const event = await findEvent();
    controls.removeEvent(event.id);
    await expect(
      store.updateEvent(event, { title: 'Vet' }, { timeZone: BERLIN }),
    ).rejects.toMatchObject({ code: 'notFound' });
    await expect(store.deleteEvent(event, {})).rejects.toMatchObject({ code: 'notFound' });
  });

  describe('deleteEvent and restoreEvent', () => {
    test.each([createSingle(), createAllDay({ endDate: '2027-03-13' })])(
      'bring back $title with its fields',
      async (seed) => {
        const { store, deleteEvent, listRows, getDetails } = createHarness(platform, [
          { ...seed, location: 'Room 4', notes: HTML_NOTES, alarms: createAlarms(-10, -900) },
        ]);
        const details = await getDetails();
        const snapshot = await deleteEvent('03');
        expect(await listRows()).toEqual([]);
        const { id, key } = await store.restoreEvent(snapshot);
        expect(await getDetails()).toEqual({ ...details, id, key });
      },
    );

    test('give no snapshot of an event with guests', async () => {
      const { deleteEvent, listRows } = createHarness(platform, [
        createSingle({ hasGuests: true }),
      ]);
      expect(await deleteEvent('03-11')).toBeNull();
      expect(await listRows()).toEqual([]);
    });
  });
});
