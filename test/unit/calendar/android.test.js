import {
  createAllDay,
  createHarness,
  createSeries,
  createSingle,
  createTiming,
  HOME_ID,
  WORK_ID,
} from '../../support/native/calendarHarness';

const EMAIL_REMINDER = { minutes: 10, method: 2 };
const DEFAULT_REMINDER = { minutes: -1, method: 0 };
const EXTRA_COLUMNS = {
  availability: 1,
  accessLevel: 2,
  eventColor: -256,
  eventTimezone: 'Europe/Paris',
  eventEndTimezone: 'Asia/Tokyo',
  customAppUri: 'app://event/1',
};

const createAndroid = (events, options) => createHarness('Android', events, options);

function listOperations({ calls }) {
  return calls.filter(({ name }) => name === 'applyBatch').flatMap(({ args }) => args[0]);
}

function findRow(controls, id) {
  return controls.getTables().events.find((row) => row._id === Number(id));
}

describe('calendars', () => {
  test('prefers a primary calendar as the default', async () => {
    const calendars = [{ id: HOME_ID }, { id: WORK_ID, androidFields: { isPrimary: true } }];
    expect(await createAndroid([], { calendars }).store.listCalendars()).toMatchObject([
      { isDefault: false },
      { isDefault: true },
    ]);
  });

  test.each([{ isVisible: false }, { isSynced: false }])(
    'marks %j as unavailable and skips it',
    async (fields) => {
      const calendars = [
        { id: HOME_ID, androidFields: { isPrimary: true, ...fields } },
        { id: WORK_ID },
      ];
      const { store, listRows } = createAndroid([createSingle()], { calendars });
      expect(await store.listCalendars()).toMatchObject([
        { isAvailable: false, isDefault: false },
        { isAvailable: true, isDefault: true },
      ]);
      expect(await listRows()).toEqual([]);
    },
  );
});

describe('written columns', () => {
  test('renames a yearly all-day series without writing a time or rule column', async () => {
    const { controls, updateEvent } = createAndroid([createAllDay({ rrule: 'FREQ=YEARLY' })]);
    await updateEvent('03', { title: 'Renamed' }, 'future');
    expect(listOperations(controls).map(({ values }) => values)).toEqual([{ title: 'Renamed' }]);
  });

  test('leaves the other columns when it moves a single event', async () => {
    const { controls, updateEvent } = createAndroid([
      createSingle({ androidColumns: EXTRA_COLUMNS }),
    ]);
    await updateEvent('03-11', { timing: createTiming('03-12 09:00') });
    expect(findRow(controls, '10')).toMatchObject(EXTRA_COLUMNS);
  });

  test('restores the other columns and every reminder', async () => {
    const androidReminders = [EMAIL_REMINDER, DEFAULT_REMINDER];
    const { store, controls, deleteEvent } = createAndroid([
      createSingle({ androidColumns: EXTRA_COLUMNS, androidReminders }),
    ]);
    const { id } = await store.restoreEvent(await deleteEvent('03-11'));
    expect(findRow(controls, id)).toMatchObject(EXTRA_COLUMNS);
    expect(controls.getTables().reminders).toMatchObject(androidReminders);
  });

  test('copies the other columns, but not the UID, into the new master of a split', async () => {
    const { controls, updateEvent } = createAndroid([
      createSeries({ androidColumns: { ...EXTRA_COLUMNS, uid2445: 'uid-1' } }),
    ]);
    const { id } = await updateEvent('03-16', { title: 'Glazing' }, 'future');
    expect(findRow(controls, id)).toMatchObject(EXTRA_COLUMNS);
    expect(findRow(controls, id)).not.toHaveProperty('uid2445');
  });

  test('does not leave an edited occurrence tentative', async () => {
    const { controls, updateEvent } = createAndroid([createSeries()]);
    const { id } = await updateEvent('03-16', { title: 'Glazing' }, 'this');
    expect(findRow(controls, id)).toMatchObject({ eventStatus: 1 });
  });

  test('shows the system default reminder, and neither shows nor changes an e-mail one', async () => {
    const androidReminders = [EMAIL_REMINDER, DEFAULT_REMINDER];
    const seed = createSingle({ alarms: [{ relativeOffsetMinutes: -10 }], androidReminders });
    const { controls, updateEvent, getDetails } = createAndroid([seed]);
    await updateEvent('03-11', { alarm: { fromOffsetMinutes: -10, toOffsetMinutes: null } });
    expect((await getDetails()).alarms).toEqual([{ type: 'systemDefault', offsetMinutes: null }]);
    expect(controls.getTables().reminders).toMatchObject(androidReminders);
  });
});

describe('series that other apps wrote', () => {
  test.each([
    '20270323T170000Z',
    'Europe/Berlin;20270309T180000,20270323T180000',
    '20270309T170000Z\n20270323T170000Z',
  ])('moves EXDATE %j with the future', async (exdate) => {
    const { updateEvent, listRows } = createAndroid([createSeries({ androidColumns: { exdate } })]);
    await updateEvent('03-16', { timing: createTiming('03-16 19:00') }, 'future');
    expect(await listRows('2027-03-15')).toEqual(['03-16 19:00 Pottery', '03-30 19:00 Pottery']);
  });

  test('changes a master that has DTEND in place of DURATION', async () => {
    const androidColumns = { duration: null, dtend: Date.parse('2027-03-02T18:00Z') };
    const { deleteEvent, listEvents } = createAndroid([createSeries({ androidColumns })]);
    await deleteEvent('03-09', 'this');
    await deleteEvent('03-16', 'future');
    expect(await listEvents()).toMatchObject([{ timing: createTiming('03-02 18:00') }]);
  });

  test('keeps the length of a local master with DTEND when it assigns a sync id', async () => {
    const androidColumns = { duration: null, dtend: Date.parse('2027-03-02T18:00Z') };
    const { controls, deleteEvent, findEvent } = createAndroid([createSeries({ androidColumns })], {
      accountType: 'LOCAL',
    });
    await deleteEvent('03-09', 'this');
    controls.rebuildInstances();
    expect(await findEvent('03-16')).toMatchObject({ timing: createTiming('03-16 18:00') });
  });

  test('counts a start that its rule does not select towards COUNT', async () => {
    const { updateEvent, listRows } = createAndroid([
      createSeries({ rrule: 'FREQ=WEEKLY;BYDAY=FR;COUNT=3' }),
    ]);
    await updateEvent('03-05', { title: 'Glazing' }, 'future');
    expect(await listRows()).toEqual([
      '03-02 18:00 Pottery',
      '03-05 18:00 Glazing',
      '03-12 18:00 Glazing',
    ]);
  });

  test('keeps an exception that replaces no occurrence when the series moves', async () => {
    const androidColumns = {
      original_id: 30,
      original_sync_id: 'server-30',
      originalInstanceTime: Date.parse('2027-03-11T13:30Z'),
    };
    const { updateEvent, listRows } = createAndroid([
      createSeries(),
      createSingle({ androidColumns }),
    ]);
    await updateEvent('03-02', { timing: createTiming('03-02 19:00') }, 'future');
    expect(await listRows()).toContain('03-11 14:30 Dentist');
  });

  test('renames the edited occurrences too from the first occurrence', async () => {
    const { updateEvent, listRows } = createAndroid([
      createSeries({ rrule: 'FREQ=WEEKLY;COUNT=2' }),
    ]);
    await updateEvent('03-09', { timing: createTiming('03-10 10:00') }, 'this');
    await updateEvent('03-02', { title: 'Glazing' }, 'future');
    expect(await listRows()).toEqual(['03-02 18:00 Glazing', '03-10 10:00 Glazing']);
  });
});

describe('refusals', () => {
  const rdate = '20270316T170000Z';
  const guestColumns = { organizer: 'boss@example.com', guestsCanModify: 1 };
  const gapSeries = createSeries({ startDate: '2027-03-21T01:30Z', endDate: '2027-03-21T02:00Z' });

  test.each([
    ['notSynced', 'this', '03-16', createSeries(), { isSyncPaused: true }],
    ['notOrganizer', 'future', '03-16', createSeries({ androidColumns: guestColumns }), {}],
    [
      'complexRule',
      'future',
      '03-09',
      createSeries({ androidColumns: { rdate: '20270401T170000Z' } }),
      {},
    ],
    ['complexRule', 'this', '03-16', createSeries({ androidColumns: { rrule: null, rdate } }), {}],
  ])(
    'refuses a save and a delete as %s with scope %s',
    async (reason, scope, date, seed, options) => {
      const { controls, updateEvent, deleteEvent } = createAndroid([seed], options);
      const error = { code: 'refused', reason };
      await expect(updateEvent(date, { title: 'Glazing' }, scope)).rejects.toMatchObject(error);
      await expect(deleteEvent(date, scope)).rejects.toMatchObject(error);
      expect(listOperations(controls)).toEqual([]);
    },
  );

  test.each([
    ['laterEdits', '03-16'],
    ['editedOccurrence', '03-23'],
  ])('refuses a split as %s', async (reason, date) => {
    const { updateEvent, listEvents } = createAndroid([createSeries()]);
    await updateEvent('03-23', { title: 'Glazing' }, 'this');
    const events = await listEvents();
    await expect(updateEvent(date, { location: 'Studio' }, 'future')).rejects.toMatchObject({
      reason,
    });
    expect(await listEvents()).toEqual(events);
  });

  test('refuses a split at a start that a daylight-saving gap has displaced', async () => {
    const { updateEvent } = createAndroid([gapSeries]);
    await expect(updateEvent('03-28 03:30', { title: 'Glazing' }, 'future')).rejects.toMatchObject({
      reason: 'complexRule',
    });
  });

  test('splits a series that has not synced yet', async () => {
    const { updateEvent, listRows } = createAndroid(
      [createSeries({ rrule: 'FREQ=WEEKLY;COUNT=2' })],
      { isSyncPaused: true },
    );
    await updateEvent('03-09', { title: 'Glazing' }, 'future');
    expect(await listRows()).toEqual(['03-02 18:00 Pottery', '03-09 18:00 Glazing']);
  });
});
