import {
  BERLIN,
  createAlarms,
  createAllDay,
  createAllDayTiming,
  createHarness,
  createSeries,
  createTiming,
  getOffsets,
  PLATFORMS,
  WORK_ID,
} from '../../support/native/calendarHarness';

const FIVE_TUESDAY_RULES = [
  'FREQ=WEEKLY;COUNT=5',
  'FREQ=WEEKLY;UNTIL=20270330T160000Z',
  'FREQ=WEEKLY;BYDAY=TU;COUNT=5',
  'FREQ=WEEKLY;WKST=SU;UNTIL=20270330T160000Z;BYDAY=TU',
];

/** Returns rows for days of March. */
function createRows(days, suffix = '18:00 Pottery') {
  return days.map((day) => `03-${`${day}`.padStart(2, '0')} ${suffix}`);
}

describe.each(PLATFORMS)('%s', (platform) => {
  describe.each(FIVE_TUESDAY_RULES)('%s', (rrule) => {
    test.each([
      ['03-16', 'this', [2, 9, 23, 30]],
      ['03-02', 'this', [9, 16, 23, 30]],
      ['03-16', 'future', [2, 9]],
      ['03-02', 'future', []],
    ])('deletes %s with scope %s', async (date, scope, expectedDays) => {
      const { deleteEvent, listRows } = createHarness(platform, [createSeries({ rrule })]);
      expect(await deleteEvent(date, scope)).toBeNull();
      expect(await listRows()).toEqual(createRows(expectedDays));
    });

    test.each([
      ['03-16', 'this', [16]],
      ['03-02', 'this', [2]],
      ['03-16', 'future', [16, 23, 30]],
      ['03-30', 'future', [30]],
      ['03-02', 'future', [2, 9, 16, 23, 30]],
    ])('moves %s to 19:00 with scope %s', async (date, scope, movedDays) => {
      const { updateEvent, findEvent, listRows } = createHarness(platform, [
        createSeries({ rrule }),
      ]);
      const event = await updateEvent(date, { timing: createTiming(`${date} 19:00`) }, scope);
      const otherDays = [2, 9, 16, 23, 30].filter((day) => !movedDays.includes(day));
      expect(await listRows()).toEqual(
        [...createRows(otherDays), ...createRows(movedDays, '19:00 Pottery')].sort(),
      );
      expect(await findEvent(date)).toEqual(event);
    });
  });

  test.each(['03-02', '03-16'])(
    'keeps a later cancellation when the future from %s moves a day',
    async (date) => {
      const { deleteEvent, updateEvent, listRows } = createHarness(platform, [createSeries()]);
      await deleteEvent('03-23', 'this');
      const timing = createTiming(date === '03-02' ? '03-03 18:00' : '03-17 18:00');
      await updateEvent(date, { timing }, 'future');
      expect(await listRows('2027-03-15')).toEqual(createRows([17, 31]));
    },
  );

  test('counts an earlier cancellation towards COUNT when it splits', async () => {
    const { deleteEvent, updateEvent, listRows } = createHarness(platform, [createSeries()]);
    await deleteEvent('03-09', 'this');
    await updateEvent('03-16', { title: 'Glazing' }, 'future');
    expect(await listRows()).toEqual([
      ...createRows([2]),
      ...createRows([16, 23, 30], '18:00 Glazing'),
    ]);
  });

  test('edits and then deletes an edited occurrence without restoring the original', async () => {
    const { updateEvent, deleteEvent, listRows } = createHarness(platform, [createSeries()]);
    await updateEvent('03-16', { timing: createTiming('03-18 10:00') }, 'this');
    await updateEvent('03-18', { title: 'Glazing' }, 'this');
    expect(await listRows('2027-03-15', '2027-03-22')).toEqual(['03-18 10:00 Glazing']);
    await deleteEvent('03-18', 'this');
    expect(await listRows()).toEqual(createRows([2, 9, 23, 30]));
  });

  test('deletes the future by original position, whatever was moved across it', async () => {
    const { updateEvent, deleteEvent, listRows } = createHarness(platform, [createSeries()]);
    await updateEvent('03-09', { timing: createTiming('04-10 18:00') }, 'this');
    await updateEvent('03-23', { timing: createTiming('03-01 18:00') }, 'this');
    await deleteEvent('03-16', 'future');
    expect(await listRows()).toEqual(['03-02 18:00 Pottery', '04-10 18:00 Pottery']);
  });

  test('tells an occurrence from another that was moved onto its start', async () => {
    const { store, updateEvent, listEvents, listRows } = createHarness(platform, [createSeries()]);
    const movedEvent = await updateEvent(
      '03-09',
      { title: 'Extra', timing: createTiming('03-16 18:00') },
      'this',
    );
    expect(new Set((await listEvents()).map(({ key }) => key)).size).toBe(5);
    await store.deleteEvent(movedEvent, { scope: 'this' });
    expect(await listRows()).toEqual(createRows([2, 16, 23, 30]));
  });

  test.each([
    ['this', [-10, -120]],
    ['future', [-5, -120]],
  ])('changes an alarm with scope %s and keeps the guests', async (scope, expectedLaterOffsets) => {
    const { updateEvent, getDetails } = createHarness(platform, [
      createSeries({ alarms: createAlarms(-10, -120), hasGuests: true }),
    ]);
    await updateEvent('03-16', { alarm: { fromOffsetMinutes: -10, toOffsetMinutes: -5 } }, scope);
    const details = await Promise.all(['03-09', '03-16', '03-23'].map(getDetails));
    expect(details.map(getOffsets)).toEqual([[-10, -120], [-5, -120], expectedLaterOffsets]);
    expect(details.map(({ hasGuests }) => hasGuests)).toEqual([true, true, true]);
  });

  test.each([
    ['renamed', '03-09', { title: 'Call' }, ['23:00', '22:00', '22:00', '23:00']],
    [
      'renamed from its second date',
      '03-16',
      { title: 'Call' },
      ['23:00', '22:00', '22:00', '23:00'],
    ],
    [
      'moved an hour earlier',
      '03-16',
      { timing: createTiming('03-16 22:00') },
      ['23:00', '21:00', '21:00', '22:00'],
    ],
  ])(
    'follows the clock changes of its own zone when %s',
    async (_name, date, changes, expectedTimes) => {
      const seed = createSeries({
        startDate: '2027-03-09T23:00Z',
        endDate: '2027-03-09T23:30Z',
        timeZone: 'America/New_York',
        rrule: 'FREQ=WEEKLY;COUNT=4',
      });
      const zones = { timeZone: 'Europe/London', deviceTimeZone: 'Europe/London' };
      const { updateEvent, listRows } = createHarness(platform, [seed], zones);
      await updateEvent(date, changes, 'future');
      expect((await listRows()).map((row) => row.split(' ')[1])).toEqual(expectedTimes);
    },
  );

  describe('all-day series', () => {
    const seed = createAllDay({ title: 'Bins', rrule: 'FREQ=WEEKLY;UNTIL=20270331' });
    const options = { deviceTimeZone: 'America/Los_Angeles' };

    test.each([
      ['this', ['03-10', '03-24', '03-31']],
      ['future', ['03-10']],
    ])('deletes with scope %s', async (scope, expectedDates) => {
      const { deleteEvent, listRows } = createHarness(platform, [seed], options);
      await deleteEvent('03-17', scope);
      expect(await listRows()).toEqual(expectedDates.map((date) => `${date} Bins`));
    });

    test.each([
      ['this', createAllDayTiming('03-18', '03-20'), ['03-18', '03-24', '03-31']],
      ['future', createAllDayTiming('03-18', '03-20'), ['03-18', '03-25', '04-01']],
      ['this', createTiming('03-17 07:00'), ['03-17 07:00', '03-24', '03-31']],
      ['future', createTiming('03-17 07:00'), ['03-17 07:00', '03-24 07:00', '03-31 07:00']],
    ])('changes the timing with scope %s to %j', async (scope, timing, expectedStarts) => {
      const { updateEvent, listRows } = createHarness(platform, [seed], options);
      expect(await updateEvent('03-17', { timing }, scope)).toMatchObject({ timing });
      expect(await listRows()).toEqual(
        ['03-10', ...expectedStarts].map((start) => `${start} Bins`),
      );
    });
  });

  test.each([
    ['this', [23], [30]],
    ['future', [23, 30], []],
  ])('switches to all-day with scope %s', async (scope, allDayDays, laterDays) => {
    const { updateEvent, listRows } = createHarness(platform, [createSeries()]);
    await updateEvent('03-23', { timing: createAllDayTiming('03-23', '03-24') }, scope);
    expect(await listRows('2027-03-15')).toEqual([
      ...createRows([16]),
      ...createRows(allDayDays, 'Pottery'),
      ...createRows(laterDays),
    ]);
  });

  test('changes the time of a custom rule and keeps its days', async () => {
    const { updateEvent, listRows } = createHarness(platform, [
      createSeries({ rrule: 'FREQ=WEEKLY;BYDAY=TU,TH;COUNT=5' }),
    ]);
    await updateEvent('03-04', { timing: createTiming('03-04 19:00') }, 'future');
    expect(await listRows()).toEqual([
      ...createRows([2]),
      ...createRows([4, 9, 11, 16], '19:00 Pottery'),
    ]);
  });

  test.each([
    [
      'a day move of a custom rule',
      { timing: createTiming('03-10 18:00') },
      'future',
      { reason: 'dayMove' },
    ],
    [
      'another calendar for one occurrence',
      { calendarId: WORK_ID },
      'this',
      { reason: 'seriesCalendar' },
    ],
    ['a change without a scope', { title: 'Glazing' }, undefined, { code: 'failed' }],
  ])('writes nothing for %s', async (_name, changes, scope, expectedError) => {
    const { updateEvent, listEvents } = createHarness(platform, [
      createSeries({ rrule: 'FREQ=WEEKLY;BYDAY=TU,TH;COUNT=5' }),
    ]);
    const events = await listEvents();
    await expect(updateEvent('03-09', changes, scope)).rejects.toMatchObject(expectedError);
    expect(await listEvents()).toEqual(events);
  });

  test('saves to an occurrence that was edited after it was listed', async () => {
    const { store, findEvent, updateEvent, listRows } = createHarness(platform, [createSeries()]);
    const staleEvent = await findEvent('03-16');
    await updateEvent('03-16', { timing: createTiming('03-16 20:00') }, 'this');
    await store.updateEvent(staleEvent, { title: 'Glazing' }, { timeZone: BERLIN, scope: 'this' });
    expect(await listRows('2027-03-15', '2027-03-22')).toEqual(['03-16 20:00 Glazing']);
  });

  test('rejects an occurrence that was deleted after it was listed', async () => {
    const { store, findEvent, deleteEvent, listRows } = createHarness(platform, [createSeries()]);
    const staleEvent = await findEvent('03-16');
    await deleteEvent('03-16', 'this');
    await expect(store.deleteEvent(staleEvent, { scope: 'future' })).rejects.toMatchObject({
      code: 'notFound',
    });
    expect(await listRows()).toEqual(createRows([2, 9, 23, 30]));
  });
});
