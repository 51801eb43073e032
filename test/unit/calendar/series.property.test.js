import fc from 'fast-check';
import { DateTime } from 'luxon';

import {
  createAlarms,
  createHarness,
  createSeries,
  getOffsets,
  PLATFORMS,
} from '../../support/native/calendarHarness';
import {
  applyOperation,
  createModel,
  getChanges,
  isInScope,
} from '../../support/native/seriesModel';

const SEQUENCE_COUNT = Number(process.env.SERIES_SEQUENCE_COUNT ?? 40);
const TIMEOUT_MS_PER_SEQUENCE = 1000;
const SEED = 20270302;
const RANGE = ['2026-12-01', '2028-09-01'];
const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];

const getWeekdayCode = (date) => WEEKDAY_CODES[date.weekday - 1];

/** Each pattern has its rule and, computed without it, the date of occurrence `index`. */
const PATTERNS = {
  daily: [() => 'FREQ=DAILY', (start, index) => start.plus({ days: index })],
  everyThirdDay: [() => 'FREQ=DAILY;INTERVAL=3', (start, index) => start.plus({ days: 3 * index })],
  weekly: [() => 'FREQ=WEEKLY', (start, index) => start.plus({ weeks: index })],
  biweeklyByDay: [
    (start) => `FREQ=WEEKLY;INTERVAL=2;BYDAY=${getWeekdayCode(start)}`,
    (start, index) => start.plus({ weeks: 2 * index }),
  ],
  twiceAWeek: [
    (start) =>
      `FREQ=WEEKLY;BYDAY=${getWeekdayCode(start)},${getWeekdayCode(start.plus({ days: 2 }))}`,
    (start, index) => start.plus({ weeks: Math.floor(index / 2), days: 2 * (index % 2) }),
  ],
  monthly: [() => 'FREQ=MONTHLY', (start, index) => start.plus({ months: index })],
};

const zoneArbitrary = fc.constantFrom(
  'Europe/Berlin',
  'America/Los_Angeles',
  'Australia/Sydney',
  'Asia/Kolkata',
);
const slotFields = {
  isAllDay: fc.constantFrom(false, false, true),
  hour: fc.constantFrom(0, 7, 18, 23),
  length: fc.integer({ min: 1, max: 3 }),
};

const seriesArbitrary = fc.record({
  patternName: fc.constantFrom(...Object.keys(PATTERNS)),
  // Both hemispheres change their clocks within these series. No move leaves the month.
  month: fc.constantFrom(3, 10),
  day: fc.integer({ min: 8, max: 21 }),
  occurrenceCount: fc.integer({ min: 2, max: 10 }),
  hasUntil: fc.boolean(),
  slot: fc.record(slotFields),
  timeZone: zoneArbitrary,
  deviceTimeZone: zoneArbitrary,
});

const operationArbitrary = fc.record({
  targetIndex: fc.nat(100),
  isDelete: fc.constantFrom(false, false, true),
  scope: fc.constantFrom('this', 'future'),
  title: fc.constantFrom(null, 'Renamed', 'Retitled'),
  move: fc.option(fc.record({ ...slotFields, dayCount: fc.constantFrom(0, 0, -1, 1) }), {
    freq: 2,
  }),
  alarmOffset: fc.constantFrom(null, null, -5, -60),
});

function createScenario({ patternName, month, day, occurrenceCount, hasUntil, slot, timeZone }) {
  const [getRule, getDate] = PATTERNS[patternName];
  const start = DateTime.fromObject({ year: 2027, month, day }, { zone: timeZone });
  const model = createModel(
    Array.from({ length: occurrenceCount }, (_, index) => getDate(start, index)),
    slot,
  );
  const [{ timing }, { timing: lastTiming }] = [model[0], model.at(-1)];
  const until = lastTiming.startDateKey ?? new Date(lastTiming.startMs).toISOString();
  const end = hasUntil ? `UNTIL=${until.replace(/[-:]|\.000/g, '')}` : `COUNT=${occurrenceCount}`;
  const seed = createSeries({
    title: model[0].title,
    allDay: slot.isAllDay,
    startDate: timing.startDateKey ?? new Date(timing.startMs).toISOString(),
    endDate: timing.endDateKey ?? new Date(timing.endMs).toISOString(),
    timeZone,
    rrule: `${getRule(start)};${end}`,
    alarms: createAlarms(...model[0].alarmOffsets),
  });
  return { seed, model };
}

const getSignature = ({ title, timing }) => JSON.stringify([title, timing]);

/** Returns the reasons for which a store may refuse `operation`; any other error fails the test. */
function listAllowedRefusals(model, target, { scope, isDelete, move }, rule) {
  if (isDelete || scope === 'this') {
    return [];
  }
  return [
    target.isEdited && 'editedOccurrence',
    model.some((item) => item.isEdited && isInScope(item, target, scope)) && 'laterEdits',
    move && rule.includes('BYDAY') && 'dayMove',
    move && rule.includes(',') && 'complexRule',
  ];
}

async function runSequence(platform, series, operations) {
  const { timeZone, deviceTimeZone } = series;
  const scenario = createScenario(series);
  const { store, controls, listEvents } = createHarness(platform, [scenario.seed], {
    timeZone,
    deviceTimeZone,
  });
  let { model } = scenario;

  async function listAndCompare() {
    const listedEvents = await listEvents(...RANGE);
    expect(listedEvents.map(getSignature).sort()).toEqual(model.map(getSignature).sort());
    return listedEvents;
  }

  /** Occurrences that look alike cannot be paired with their events. */
  function listDistinctOccurrences() {
    const signatures = model.map(getSignature);
    return model.filter(
      (_, index) => signatures.filter((text) => text === signatures[index]).length === 1,
    );
  }

  let events = await listAndCompare();
  const findEvent = (occurrence) =>
    events.find((event) => getSignature(event) === getSignature(occurrence));

  for (const [operationIndex, operation] of operations.entries()) {
    const targets = listDistinctOccurrences();
    const target = targets[operation.targetIndex % targets.length];
    const changes = target && getChanges(target, operation);
    if (!target || (!operation.isDelete && Object.keys(changes).length === 0)) {
      continue;
    }
    const options = { timeZone, scope: operation.scope };
    try {
      await (operation.isDelete
        ? store.deleteEvent(findEvent(target), options)
        : store.updateEvent(findEvent(target), changes, options));
      model = applyOperation(model, target, operation, operationIndex + 1);
    } catch (error) {
      if (
        !listAllowedRefusals(model, target, operation, scenario.seed.rrule).includes(error.reason)
      ) {
        throw error;
      }
    }
    events = await listAndCompare();
  }

  // Android caches instances, so the rows must give the same result when it expands them again.
  controls.rebuildInstances?.();
  events = await listAndCompare();
  for (const occurrence of listDistinctOccurrences().filter(({ alarmOffsets }) => alarmOffsets)) {
    const details = await store.getEventDetails(findEvent(occurrence), { timeZone });
    expect(getOffsets(details)).toEqual(occurrence.alarmOffsets);
  }
}

test.each(PLATFORMS)(
  '%s changes exactly the occurrences in scope over random sequences',
  (platform) =>
    fc.assert(
      fc.asyncProperty(
        seriesArbitrary,
        fc.array(operationArbitrary, { minLength: 2, maxLength: 6 }),
        (series, operations) => runSequence(platform, series, operations),
      ),
      { seed: SEED, numRuns: SEQUENCE_COUNT },
    ),
  SEQUENCE_COUNT * TIMEOUT_MS_PER_SEQUENCE,
);
