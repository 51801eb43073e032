import {
  createAllDay,
  createAllDayTiming,
  createHarness,
  createRepeat,
  createSeries,
  createSingle,
  createTiming,
  PLATFORMS,
} from '../../support/native/calendarHarness';

async function listDates({ listRows }, ...range) {
  return (await listRows(...range)).map((row) => row.split(' ')[0]);
}

describe.each(PLATFORMS)('%s', (platform) => {
  describe.each([
    ['timed', createTiming('03-26 23:30')],
    ['all-day', createAllDayTiming('03-26', '03-27')],
  ])('a new %s series', (_name, timing) => {
    test.each([
      ['daily', '2027-03-29', ['03-26', '03-27', '03-28', '03-29']],
      ['weekly', '2027-04-09', ['03-26', '04-02', '04-09']],
      ['biweekly', '2027-04-22', ['03-26', '04-09']],
      ['monthly', null, ['03-26', '04-26', '05-26']],
      ['yearly', null, ['03-26']],
    ])(
      'repeats %s until %s and reads back the same',
      async (frequency, untilDateKey, expectedDates) => {
        const harness = createHarness(platform, [], { deviceTimeZone: 'America/Los_Angeles' });
        const repeat = createRepeat(frequency, untilDateKey);
        const event = await harness.createEvent({ timing, repeat });
        expect(await listDates(harness)).toEqual(expectedDates);
        expect(await harness.getDetails('03-26')).toMatchObject({ ...event, repeat });
      },
    );

    test('keeps its first occurrence when it ends before it starts', async () => {
      const harness = createHarness(platform);
      await harness.createEvent({ timing, repeat: createRepeat('daily', '2027-03-01') });
      expect(await listDates(harness)).toEqual(['03-26']);
    });
  });

  test('repeats a three-day trip with its length', async () => {
    const { createEvent, listEvents } = createHarness(platform);
    await createEvent({
      timing: createAllDayTiming('03-12', '03-15'),
      repeat: createRepeat('weekly'),
    });
    expect(await listEvents('2027-03-28', '2027-03-29')).toMatchObject([
      { timing: createAllDayTiming('03-26', '03-29') },
    ]);
  });

  test('deletes one occurrence of a series that it has just created', async () => {
    const harness = createHarness(platform);
    await harness.createEvent({ repeat: createRepeat('weekly', '2027-03-26') });
    await harness.deleteEvent('03-19', 'this');
    expect(await listDates(harness)).toEqual(['03-12', '03-26']);
  });

  test.each([
    [
      'its own zone',
      createSingle({ timeZone: 'America/New_York' }),
      ['03-11 14:30', '03-25 13:30', '04-08 14:30'],
    ],
    [
      'the display zone instead of UTC',
      createSingle({ timeZone: 'UTC' }),
      ['03-11 14:30', '03-25 14:30', '04-08 14:30'],
    ],
    ['no zone', createAllDay({ title: 'Dentist' }), ['03-10', '03-24', '04-07']],
  ])('makes a single event repeat in %s', async (_name, seed, expectedStarts) => {
    const { updateEvent, listRows } = createHarness(platform, [seed]);
    const event = await updateEvent('03', { repeat: createRepeat('biweekly', '2027-04-08') });
    expect(event.seriesId).not.toBeNull();
    expect(await listRows()).toEqual(expectedStarts.map((start) => `${start} Dentist`));
  });

  test.each([
    ['03-16', createRepeat('daily', '2027-03-18'), ['03-02', '03-09', '03-16', '03-17', '03-18']],
    ['03-02', createRepeat('monthly'), ['03-02', '04-02', '05-02']],
    ['03-16', null, ['03-02', '03-09', '03-16']],
    ['03-02', null, ['03-02']],
  ])('changes the future from %s to %j', async (date, repeat, expectedDates) => {
    const harness = createHarness(platform, [createSeries()]);
    await harness.updateEvent(date, { repeat }, 'future');
    expect(await listDates(harness)).toEqual(expectedDates);
    expect((await harness.getDetails(date)).repeat).toEqual(repeat);
  });

  test.each(['03-02', '03-16'])(
    'keeps a cancellation when only the end changes from %s',
    async (date) => {
      const harness = createHarness(platform, [createSeries()]);
      await harness.deleteEvent('03-23', 'this');
      await harness.updateEvent(date, { repeat: createRepeat('weekly', '2027-04-06') }, 'future');
      expect(await listDates(harness)).toEqual(['03-02', '03-09', '03-16', '03-30', '04-06']);
    },
  );

  test('drops the cancellations of the old frequency', async () => {
    const harness = createHarness(platform, [createSeries()]);
    await harness.deleteEvent('03-09', 'this');
    await harness.updateEvent('03-02', { repeat: createRepeat('daily', '2027-03-10') }, 'future');
    expect(await listDates(harness, '2027-03-08')).toEqual(['03-08', '03-09', '03-10']);
  });

  test.each([
    [createRepeat('weekly', '2027-03-16'), ['03-02', '03-09', '03-16']],
    [null, ['03-02']],
  ])('removes an edited occurrence past the new end of %j', async (repeat, expectedDates) => {
    const harness = createHarness(platform, [createSeries()]);
    await harness.updateEvent('03-23', { title: 'Glazing' }, 'this');
    await harness.updateEvent('03-02', { repeat }, 'future');
    expect(await listDates(harness)).toEqual(expectedDates);
  });

  test('never rewrites a custom rule', async () => {
    const { updateEvent, listEvents } = createHarness(platform, [
      createSeries({ rrule: 'FREQ=MONTHLY;BYDAY=1TU' }),
    ]);
    const events = await listEvents();
    await expect(
      updateEvent('04-06', { repeat: createRepeat('weekly') }, 'future'),
    ).rejects.toMatchObject({ reason: 'complexRule' });
    expect(await listEvents()).toEqual(events);
  });
});
