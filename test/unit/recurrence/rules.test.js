import fc from 'fast-check';

import expandSeries from '../../../dev/calendar/expandSeries';
import expandRule from '../../../util/recurrence/expandRule';
import moveSeries from '../../../util/recurrence/moveSeries';
import { classifyRule, createRule } from '../../../util/recurrence/repeat';
import { truncateRule } from '../../../util/recurrence/ruleText';
import { getSeriesFrom } from '../../../util/recurrence/splitSeries';
import { MS_PER_DAY } from '../../../util/time/units';

const BERLIN = 'Europe/Berlin';
const PROPERTY_OPTIONS = { seed: 20270302, numRuns: 150 };

function createSpan(startIso, timeZone = BERLIN) {
  const startMs = Date.parse(startIso);
  return { isAllDay: false, startMs, endMs: startMs + 3_600_000, timeZone };
}

const TUESDAY = createSpan('2027-03-02T17:00Z');

function listStarts(series) {
  return expandRule(series, -Infinity, () => true).map(({ startMs }) => startMs);
}

describe('classifyRule', () => {
  test.each([
    ['FREQ=DAILY;INTERVAL=1', 'daily'],
    ['freq=weekly;wkst=su;byday=tu;', 'weekly'],
    ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TU', 'biweekly'],
    ['FREQ=MONTHLY;BYMONTHDAY=2', 'monthly'],
    ['FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=2', 'yearly'],
    ['FREQ=WEEKLY;BYDAY=WE', 'custom'],
    ['FREQ=DAILY;BYDAY=TU', 'custom'],
    ['FREQ=DAILY;INTERVAL=2', 'custom'],
    ['FREQ=YEARLY;BYMONTHDAY=2', 'custom'],
    ['FREQ=HOURLY', 'custom'],
    ['often', 'custom'],
  ])('reads %s as %s', (rule, frequency) => {
    expect(classifyRule({ ...TUESDAY, rule }, BERLIN).frequency).toBe(frequency);
  });

  test('compares BYDAY with the weekday in the zone of the series', () => {
    const series = {
      ...createSpan('2027-03-02T17:00Z', 'Asia/Tokyo'),
      rule: 'FREQ=WEEKLY;BYDAY=WE',
    };
    expect(classifyRule(series, BERLIN).frequency).toBe('weekly');
  });

  test.each([
    ['20270316T170000Z', '2027-03-16'],
    ['20270316T165959Z', '2027-03-15'],
    ['20270316', '2027-03-16'],
    ['soon', null],
  ])('reads UNTIL=%s as the last date %s', (until, untilDateKey) => {
    const rule = `FREQ=DAILY;UNTIL=${until}`;
    expect(classifyRule({ ...TUESDAY, rule }, BERLIN).untilDateKey).toBe(untilDateKey);
  });
});

describe('createRule', () => {
  test('ends a timed rule with its last day in the display zone', () => {
    const repeat = { frequency: 'biweekly', untilDateKey: '2027-03-30' };
    expect(createRule(repeat, TUESDAY, BERLIN)).toBe(
      'FREQ=WEEKLY;INTERVAL=2;UNTIL=20270330T215959Z',
    );
  });

  test('throws for a custom repeat', () => {
    expect(() => createRule({ frequency: 'custom' }, TUESDAY, BERLIN)).toThrow(RangeError);
  });
});

describe('moveSeries', () => {
  test('moves a BYDAY that restates the start', () => {
    const series = { ...TUESDAY, rule: 'FREQ=WEEKLY;BYDAY=TU;COUNT=5' };
    expect(moveSeries(series, createSpan('2027-03-04T17:00Z')).rule).toBe(
      'FREQ=WEEKLY;BYDAY=TH;COUNT=5',
    );
  });

  test('keeps the last occurrence of a monthly series that moves into the next month', () => {
    const series = {
      ...createSpan('2027-02-27T17:00Z'),
      rule: 'FREQ=MONTHLY;UNTIL=20270327T170000Z',
    };
    const movedSeries = moveSeries(series, createSpan('2027-03-01T17:00Z'));
    expect(listStarts(movedSeries)).toEqual(
      ['2027-03-01T17:00Z', '2027-04-01T16:00Z'].map(Date.parse),
    );
  });

  test('refuses a rule that sets the time of day', () => {
    const series = { ...TUESDAY, rule: 'FREQ=DAILY;BYHOUR=18' };
    expect(() => moveSeries(series, createSpan('2027-03-02T18:00Z'))).toThrow(
      expect.objectContaining({ reason: 'complexRule' }),
    );
  });
});

test('refuses to expand a rule with an unknown part', () => {
  expect(() => listStarts({ ...TUESDAY, rule: 'RSCALE=HEBREW;FREQ=YEARLY' })).toThrow(
    expect.objectContaining({ reason: 'complexRule' }),
  );
});

describe('random series', () => {
  const seriesArbitrary = fc
    .record({
      // From 1965, because birthdays start before the epoch.
      epochDay: fc.integer({ min: -1800, max: 22_000 }),
      timeZone: fc.constantFrom(BERLIN, 'America/New_York', 'Asia/Tokyo'),
      pattern: fc.constantFrom(
        'FREQ=DAILY;INTERVAL=5',
        'FREQ=WEEKLY;BYDAY=MO,FR',
        'FREQ=WEEKLY;INTERVAL=2;WKST=SU;BYDAY=SU,TU',
        'FREQ=MONTHLY',
        'FREQ=MONTHLY;BYDAY=-1FR',
        'FREQ=YEARLY',
      ),
      occurrenceCount: fc.integer({ min: 2, max: 12 }),
    })
    .map(({ epochDay, timeZone, pattern, occurrenceCount }) => ({
      ...createSpan(new Date((epochDay + 0.5) * MS_PER_DAY).toISOString(), timeZone),
      rule: `${pattern};COUNT=${occurrenceCount}`,
    }));

  test('expand as ical.js expands them', () => {
    fc.assert(
      fc.property(seriesArbitrary, (series) => {
        expect(listStarts(series)).toEqual(expandSeries(series, -Infinity, Infinity));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('split into two parts that have the same occurrences together', () => {
    fc.assert(
      fc.property(seriesArbitrary, fc.nat(), (series, position) => {
        const starts = listStarts(series);
        const splitMs = starts[1 + (position % (starts.length - 1))];
        const earlierStarts = listStarts({ ...series, rule: truncateRule(series, splitMs) });
        expect([...earlierStarts, ...listStarts(getSeriesFrom(series, splitMs))]).toEqual(starts);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
