import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';

import {
  addDays,
  addMonths,
  countDaysBetween,
  fromEpochDay,
  getWeekday,
  getWeekStartKey,
} from '../../../util/time/dateKeys';

const RUN_OPTIONS = { seed: 20270111, numRuns: 300 };

const dateKeyArbitrary = fc.integer({ min: -25_000, max: 60_000 }).map(fromEpochDay);
const offsetArbitrary = fc.integer({ min: -400, max: 400 });

test.each([
  ['days', addDays],
  ['months', addMonths],
])('adds %s as Temporal does', (unit, add) => {
  fc.assert(
    fc.property(dateKeyArbitrary, offsetArbitrary, (dateKey, count) => {
      expect(add(dateKey, count)).toBe(
        Temporal.PlainDate.from(dateKey)
          .add({ [unit]: count })
          .toString(),
      );
    }),
    RUN_OPTIONS,
  );
});

test('finds the weekday as Temporal does', () => {
  fc.assert(
    fc.property(dateKeyArbitrary, (dateKey) => {
      expect(getWeekday(dateKey)).toBe(Temporal.PlainDate.from(dateKey).dayOfWeek % 7);
    }),
    RUN_OPTIONS,
  );
});

test('starts a week on weekStart, at most six days before the date', () => {
  fc.assert(
    fc.property(dateKeyArbitrary, fc.constantFrom(0, 1), (dateKey, weekStart) => {
      const weekKey = getWeekStartKey(dateKey, weekStart);
      expect(getWeekday(weekKey)).toBe(weekStart);
      expect([0, 1, 2, 3, 4, 5, 6]).toContain(countDaysBetween(weekKey, dateKey));
    }),
    RUN_OPTIONS,
  );
});
