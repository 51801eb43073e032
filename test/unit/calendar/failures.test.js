import {
  BERLIN,
  createAlarms,
  createAllDay,
  createAllDayTiming,
  createHarness,
  createNewEvent,
  createRepeat,
  createSeries,
  createSingle,
  createTiming,
  getOffsets,
  HOME_ID,
  NATIVE_PLATFORMS,
  WORK_ID,
} from '../../support/native/calendarHarness';

const alarms = createAlarms(-10, -120);
const alarm = { fromOffsetMinutes: -10, toOffsetMinutes: -5 };
const timedChanges = { title: 'Changed', timing: createTiming('03-16 19:00'), alarm };
const allDayChanges = { title: 'Changed', timing: createAllDayTiming('03-16', '03-17'), alarm };
const options = { timeZone: BERLIN, requestId: 'save-1' };

const SEEDS = {
  single: createSingle({ alarms, startDate: '2027-03-16T08:00Z', endDate: '2027-03-16T09:00Z' }),
  allDay: createAllDay({ alarms, startDate: '2027-03-16', endDate: '2027-03-17' }),
  series: createSeries({ alarms }),
  allDaySeries: createAllDay({
    alarms,
    startDate: '2027-03-09',
    endDate: '2027-03-10',
    rrule: 'FREQ=WEEKLY;COUNT=3',
  }),
};

const createUpdate = (changes, scope) => (store, event) =>
  store.updateEvent(event, changes, { ...options, scope });
const createDelete = (scope) => (store, event) => store.deleteEvent(event, { scope });

const WRITES = [
  [
    'create',
    'single',
    (store) => store.createEvent(createNewEvent({ alarmOffsets: [0, -30] }), options),
  ],
  ['update', 'single', createUpdate(timedChanges)],
  ['add a repeat', 'single', createUpdate({ repeat: createRepeat('weekly', '2027-03-30') })],
  ['switch to timed', 'allDay', createUpdate(timedChanges)],
  ['delete', 'single', createDelete()],
  ...['this', 'future'].flatMap((scope) => [
    [`update ${scope}`, 'series', createUpdate(timedChanges, scope)],
    [`switch ${scope} to all-day`, 'series', createUpdate(allDayChanges, scope)],
    [`switch ${scope} to timed`, 'allDaySeries', createUpdate(timedChanges, scope)],
    [`delete ${scope}`, 'series', createDelete(scope)],
  ]),
];

/** Resolves to what a user can see, without the ids, which a write may change. */
async function readState({ store, listEvents }) {
  const details = (await listEvents()).map((event) => store.getEventDetails(event, options));
  return (await Promise.all(details)).map((item) => [item.title, item.timing, getOffsets(item)]);
}

/** Runs `write` on a fresh store; `beforeCall(callIndex, controls)` precedes its native calls. */
async function runWrite(platform, seedName, write, beforeCall) {
  const harness = createHarness(platform, [SEEDS[seedName]]);
  const oldState = await readState(harness);
  const event = await harness.findEvent('03-16');
  let callCount = 0;
  harness.controls.setBeforeCall(() => beforeCall(callCount++, harness.controls));
  const error = await write(harness.store, event).then(
    () => null,
    (reason) => reason,
  );
  harness.controls.setBeforeCall(() => {});
  harness.controls.setPermission('granted');
  return { harness, oldState, error, callCount, retryWrite: () => write(harness.store, event) };
}

describe.each(NATIVE_PLATFORMS)('%s', (platform) => {
  describe.each(WRITES)('%s', (_name, seedName, write) => {
    /** Calls `check(result)`, and then retries, once for each native call that `disrupt` can hit. */
    async function disruptEachCall(disrupt, check) {
      const cleanRun = await runWrite(platform, seedName, write, () => {});
      const newState = await readState(cleanRun.harness);
      expect(newState).not.toEqual(cleanRun.oldState);
      for (let failingIndex = 0; failingIndex < cleanRun.callCount; failingIndex += 1) {
        const result = await runWrite(
          platform,
          seedName,
          write,
          (index, controls) => index === failingIndex && disrupt(controls),
        );
        await check(result);
        await result.retryWrite();
        expect(await readState(result.harness)).toEqual(newState);
      }
    }

    test('leaves the old state when any native call fails, and a retry completes it', () =>
      disruptEachCall(
        () => Promise.reject(new Error('injected failure')),
        async ({ harness, error, oldState }) => {
          expect(error).toMatchObject({ name: 'CalendarError', code: 'failed' });
          expect(await readState(harness)).toEqual(oldState);
        },
      ));

    test('loses no event when access is revoked at any native call, and a retry completes it', () =>
      disruptEachCall(
        (controls) => controls.setPermission('denied'),
        async ({ harness, error, oldState }) => {
          expect(error).toMatchObject({ code: 'permission' });
          expect((await readState(harness)).length).toBeGreaterThanOrEqual(oldState.length);
        },
      ));
  });

  test('keeps the snapshot usable after a failed restore', async () => {
    const { store, controls, deleteEvent, listRows } = createHarness(platform, [createSingle()]);
    const snapshot = await deleteEvent('03-11');
    controls.setPermission('denied');
    await expect(store.restoreEvent(snapshot)).rejects.toMatchObject({ code: 'permission' });
    controls.setPermission('granted');
    await store.restoreEvent(snapshot);
    expect(await listRows()).toEqual(['03-11 14:30 Dentist']);
  });

  describe('listing', () => {
    function failCallsWith(controls, isFailingId) {
      controls.setBeforeCall(({ args }) => {
        if (args.some((argument) => Array.isArray(argument) && argument.some(isFailingId))) {
          throw new Error('injected failure');
        }
      });
    }

    test('names a failing calendar and returns the events of the others', async () => {
      const { controls, queryEvents } = createHarness(platform, [createSingle()]);
      failCallsWith(controls, (id) => id === WORK_ID);
      expect(await queryEvents()).toMatchObject({
        events: [{ calendarId: HOME_ID }],
        failedCalendarIds: [WORK_ID],
      });
    });

    test('rejects when every calendar fails', async () => {
      const { controls, queryEvents } = createHarness(platform, [createSingle()]);
      failCallsWith(controls, () => true);
      await expect(queryEvents()).rejects.toMatchObject({ code: 'failed' });
    });

    test('takes two native calls for 300 events', async () => {
      const seeds = Array.from({ length: 300 }, (_, index) => createSingle({ id: `${index + 1}` }));
      const { controls, listEvents } = createHarness(platform, seeds);
      expect(await listEvents()).toHaveLength(300);
      expect(controls.calls).toHaveLength(2);
    });

    test('lets a write go ahead of queued listings', async () => {
      const { queryEvents, createEvent } = createHarness(platform);
      const listings = Array.from({ length: 20 }, () => queryEvents());
      await createEvent();
      const eventCounts = (await Promise.all(listings)).map(({ events }) => events.length);
      expect(eventCounts).toEqual(Array(20).fill(1));
    });
  });
});
