import {
  BERLIN,
  createAllDay,
  createAllDayTiming,
  createHarness,
  createSeries,
  createSingle,
  createTiming,
  HOLIDAYS_ID,
  HOME_ID,
  PLATFORMS,
  WORK_ID,
} from '../../support/native/calendarHarness';

describe.each(PLATFORMS)('%s', (platform) => {
  describe('listEvents', () => {
    test('returns a timed event as instants', async () => {
      const { listEvents } = createHarness(platform, [createSingle({ location: 'Room 4' })]);
      expect(await listEvents()).toEqual([
        {
          key: expect.any(String),
          id: '10',
          calendarId: HOME_ID,
          title: 'Dentist',
          location: 'Room 4',
          notes: null,
          timing: createTiming('03-11 14:30', 45),
          seriesId: null,
          readOnlyReason: null,
        },
      ]);
    });

    test.each([
      ['America/Los_Angeles', 'America/Los_Angeles'],
      [BERLIN, BERLIN],
      ['Pacific/Kiritimati', 'Pacific/Pago_Pago'],
      ['Pacific/Pago_Pago', 'Pacific/Kiritimati'],
    ])(
      'lists an all-day event on its date only, in device zone %s and display zone %s',
      async (deviceTimeZone, timeZone) => {
        const { listEvents } = createHarness(platform, [createAllDay()], {
          deviceTimeZone,
          timeZone,
        });
        expect(await listEvents('2027-03-09', '2027-03-10')).toEqual([]);
        expect(await listEvents('2027-03-10', '2027-03-11')).toMatchObject([
          { timing: createAllDayTiming('03-10', '03-11') },
        ]);
        expect(await listEvents('2027-03-11', '2027-03-12')).toEqual([]);
      },
    );

    test('lists an event that crosses a range boundary once in each range, with one key', async () => {
      const trip = createAllDay({ startDate: '2027-03-13', endDate: '2027-03-16' });
      const { listEvents } = createHarness(platform, [trip]);
      const firstWeek = await listEvents('2027-03-08', '2027-03-15');
      expect(firstWeek).toMatchObject([{ timing: createAllDayTiming('03-13', '03-16') }]);
      expect(await listEvents('2027-03-15', '2027-03-22')).toEqual(firstWeek);
    });

    test('treats an end at midnight as exclusive, and a zero-length event as after it', async () => {
      const { listRows } = createHarness(platform, [
        createSingle({ startDate: '2027-03-12T19:00Z', endDate: '2027-03-12T23:00Z' }),
        createSingle({
          id: '11',
          title: 'Marker',
          startDate: '2027-03-12T23:00Z',
          endDate: '2027-03-12T23:00Z',
        }),
      ]);
      expect(await listRows('2027-03-12', '2027-03-13')).toEqual(['03-12 20:00 Dentist']);
      expect(await listRows('2027-03-13', '2027-03-14')).toEqual(['03-13 00:00 Marker']);
    });

    test('finds a ten-year event and an endless series ten years ahead', async () => {
      const { listRows } = createHarness(platform, [
        createSingle({ title: 'Mortgage', endDate: '2037-06-01T00:00Z' }),
        createSeries({ rrule: 'FREQ=WEEKLY' }),
      ]);
      expect(await listRows('2037-03-02', '2037-03-09')).toEqual([
        '03-03 18:00 Pottery',
        '03-11 14:30 Mortgage',
      ]);
    });

    test('gives the occurrences of a series one seriesId and distinct keys', async () => {
      const events = await createHarness(platform, [createSeries()]).listEvents();
      expect(new Set(events.map(({ seriesId }) => seriesId))).toEqual(new Set(['30']));
      expect(new Set(events.map(({ key }) => key)).size).toBe(5);
    });

    test('reads a rule with a trailing semicolon', async () => {
      const { listRows } = createHarness(platform, [
        createSeries({ rrule: 'FREQ=WEEKLY;COUNT=2;' }),
      ]);
      expect(await listRows()).toEqual(['03-02 18:00 Pottery', '03-09 18:00 Pottery']);
    });

    test.each([
      [[WORK_ID], ['Standup']],
      [[], []],
      [['99'], []],
    ])('lists only the calendars in %j', async (calendarIds, expectedTitles) => {
      const { store } = createHarness(platform, [
        createSingle(),
        createSingle({ id: '11', title: 'Standup', calendarId: WORK_ID }),
      ]);
      const range = { startDateKey: '2027-03-11', endDateKey: '2027-03-12', timeZone: BERLIN };
      const { events } = await store.listEvents({ calendarIds, ...range });
      expect(events.map(({ title }) => title)).toEqual(expectedTitles);
    });

    test('hides declined and cancelled events', async () => {
      const { listRows } = createHarness(platform, [
        createSingle({ title: 'Accepted', isInvitation: true }),
        createSingle({ id: '11', title: 'Declined', isInvitation: true, status: 'declined' }),
        createSingle({ id: '12', title: 'Cancelled', status: 'cancelled' }),
      ]);
      expect(await listRows()).toEqual(['03-11 14:30 Accepted']);
    });

    test.each([
      [{ calendarId: HOLIDAYS_ID }, 'calendar'],
      [{ isInvitation: true }, 'invitation'],
      [{ hasGuests: true }, null],
    ])('gives %j the readOnlyReason %s', async (overrides, readOnlyReason) => {
      const { findEvent } = createHarness(platform, [createSingle(overrides)]);
      expect(await findEvent()).toMatchObject({ readOnlyReason });
    });

    test('normalizes null fields and an end before the start, and skips a missing start', async () => {
      const { listEvents } = createHarness(platform, [
        createSingle({ title: null, location: null, notes: null, endDate: '2027-03-11T10:00Z' }),
        createAllDay({ endDate: '2027-03-01' }),
        createSingle({ id: '11', startDate: null }),
      ]);
      expect(await listEvents()).toMatchObject([
        { timing: createAllDayTiming('03-10', '03-11') },
        { title: '', location: null, notes: null, timing: createTiming('03-11 14:30', 0) },
      ]);
    });
  });

  describe('getEventDetails', () => {
    test('finds a single event that another app has moved', async () => {
      const { store, controls, findEvent } = createHarness(platform, [createSingle()]);
      const event = await findEvent();
      controls.putEvent(
        createSingle({
          calendarId: WORK_ID,
          startDate: '2027-09-01T08:00Z',
          endDate: '2027-09-01T09:00Z',
        }),
      );
      expect(await store.getEventDetails(event, { timeZone: BERLIN })).toMatchObject({
        calendarId: WORK_ID,
        timing: createTiming('09-01 10:00'),
      });
    });

    test.each([createSingle(), createSeries()])(
      'rejects $title once it is removed',
      async (seed) => {
        const { store, controls, findEvent } = createHarness(platform, [seed]);
        const event = await findEvent();
        controls.removeEvent(seed.id);
        await expect(store.getEventDetails(event, { timeZone: BERLIN })).rejects.toMatchObject({
          code: 'notFound',
        });
      },
    );

    test.each([
      ['FREQ=WEEKLY;COUNT=5', { frequency: 'weekly', untilDateKey: null, occurrenceCount: 5 }],
      [
        'FREQ=WEEKLY;BYDAY=TU;UNTIL=20270330T160000Z',
        { frequency: 'weekly', untilDateKey: '2027-03-30' },
      ],
      ['FREQ=WEEKLY;INTERVAL=2', { frequency: 'biweekly' }],
      ['FREQ=WEEKLY;BYDAY=TU,TH', { frequency: 'custom' }],
      ['FREQ=MONTHLY;BYDAY=1TU', { frequency: 'custom' }],
    ])('classifies %s', async (rrule, repeat) => {
      const { getDetails } = createHarness(platform, [createSeries({ rrule })]);
      expect(await getDetails('03-02')).toMatchObject({ repeat });
    });
  });
});
