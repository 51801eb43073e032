import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';

import {
  getDateKey,
  getMinutesOfDay,
  getOffsetMinutes,
  isSupportedTimeZone,
  toInstantMs,
} from '../../../util/time/zones';

const RUN_OPTIONS = { seed: 20270111, numRuns: 400 };
const HOUR_MS = 3_600_000;

const zoneArbitrary = fc.constantFrom(
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago',
  'America/Havana',
  'America/St_Johns',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Africa/Casablanca',
);

const instantArbitrary = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2037, 0) });

function toZonedDateTime(instantMs, timeZone) {
  return Temporal.Instant.fromEpochMilliseconds(instantMs).toZonedDateTimeISO(timeZone);
}

/** An instant within 30 hours of an offset transition. */
const transitionArbitrary = fc
  .tuple(zoneArbitrary, instantArbitrary, fc.integer({ min: -120, max: 120 }))
  .map(([timeZone, instantMs, quarterHourCount]) => {
    const transition = toZonedDateTime(instantMs, timeZone).getTimeZoneTransition('previous');
    return { timeZone, instantMs: transition.epochMilliseconds + (quarterHourCount * HOUR_MS) / 4 };
  });

test('reads the wall clock as Temporal does around transitions', () => {
  fc.assert(
    fc.property(transitionArbitrary, ({ timeZone, instantMs }) => {
      const expected = toZonedDateTime(instantMs, timeZone);
      expect([getDateKey(instantMs, timeZone), getMinutesOfDay(instantMs, timeZone)]).toEqual([
        expected.toPlainDate().toString(),
        expected.hour * 60 + expected.minute,
      ]);
    }),
    RUN_OPTIONS,
  );
});

test('resolves a wall-clock time as Temporal does around transitions', () => {
  fc.assert(
    fc.property(
      transitionArbitrary,
      fc.integer({ min: 0, max: 47 }),
      ({ timeZone, instantMs }, halfHourCount) => {
        const date = toZonedDateTime(instantMs, timeZone).toPlainDate();
        const expected = date
          .toPlainDateTime()
          .add({ minutes: halfHourCount * 30 })
          .toZonedDateTime(timeZone);
        expect(toInstantMs(date.toString(), halfHourCount * 30, timeZone)).toBe(
          expected.epochMilliseconds,
        );
      },
    ),
    RUN_OPTIONS,
  );
});

test('moves a time in a daylight-saving gap forward', () => {
  expect(toInstantMs('2027-03-28', 150, 'Europe/Berlin')).toBe(
    Date.parse('2027-03-28T03:30+02:00'),
  );
});

test('resolves a repeated time to its first occurrence', () => {
  expect(toInstantMs('2027-10-31', 150, 'Europe/Berlin')).toBe(
    Date.parse('2027-10-31T02:30+02:00'),
  );
});

test('returns a negative offset with minutes west of UTC', () => {
  expect(getOffsetMinutes(Date.parse('2027-01-11T12:00Z'), 'America/St_Johns')).toBe(-210);
});

test.each([
  ['Europe/Berlin', true],
  ['UTC', true],
  ['Mars/Olympus_Mons', false],
])('reports support for %s as %s', (timeZone, expected) => {
  expect(isSupportedTimeZone(timeZone)).toBe(expected);
});
