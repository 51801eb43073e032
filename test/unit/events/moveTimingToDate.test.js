import fc from 'fast-check';

import { getFirstDateKey, moveTimingToDate } from '../../../util/calendar/timing';
import { addDays } from '../../../util/time/dateKeys';
import { createAllDayOccurrence, createTimedOccurrence } from '../../support/calendarEvents';

test('keeps the wall-clock time across a daylight-saving change', () => {
  const { timing } = createTimedOccurrence('', '2027-03-25T14:30+01:00', '2027-03-25T15:15+01:00');
  expect(moveTimingToDate(timing, '2027-04-01', 'Europe/Berlin').startMs).toBe(
    Date.parse('2027-04-01T14:30+02:00'),
  );
});

test('keeps the day count of a trip', () => {
  const { timing } = createAllDayOccurrence('', '2027-03-13', '2027-03-16');
  expect(moveTimingToDate(timing, '2027-03-30', 'America/Los_Angeles')).toEqual({
    isAllDay: true,
    startDateKey: '2027-03-30',
    endDateKey: '2027-04-02',
  });
});

test('starts on the target date with the same elapsed duration', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) }),
      fc.nat(3e8),
      fc.nat(365).map((dayCount) => addDays('2027-01-01', dayCount)),
      fc.constantFrom('Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe'),
      (startMs, durationMs, dateKey, timeZone) => {
        const moved = moveTimingToDate(
          { isAllDay: false, startMs, endMs: startMs + durationMs },
          dateKey,
          timeZone,
        );
        expect([getFirstDateKey(moved, timeZone), moved.endMs - moved.startMs]).toEqual([
          dateKey,
          durationMs,
        ]);
      },
    ),
    { seed: 20270111, numRuns: 300 },
  );
});
