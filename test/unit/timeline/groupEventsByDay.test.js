import fc from 'fast-check';

import { formatEventDuration } from '../../../util/calendar/eventText';
import { addDays } from '../../../util/time/dateKeys';
import { toInstantMs } from '../../../util/time/zones';
import { formatEntryTime } from '../../../util/timeline/dayText';
import groupEventsByDay from '../../../util/timeline/groupEventsByDay';
import {
  BERLIN_DISPLAY,
  createAllDayOccurrence,
  createTimedOccurrence,
} from '../../support/calendarEvents';

const MARCH = { startDateKey: '2027-03-01', endDateKey: '2027-04-01' };

/** Returns "date title time" for each row in March. */
function listRows(events, timeZone = 'Europe/Berlin', range = MARCH) {
  return Object.entries(groupEventsByDay(events, { ...range, timeZone })).flatMap(
    ([dateKey, entries]) =>
      entries.map(
        (entry) =>
          `${dateKey.slice(5)} ${entry.event.title} ${formatEntryTime(entry, { ...BERLIN_DISPLAY, timeZone })}`,
      ),
  );
}

const birthday = createAllDayOccurrence('Birthday', '2027-03-10', '2027-03-11');

test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'keeps an all-day event on its date in %s',
  (timeZone) => {
    expect(listRows([birthday], timeZone)).toEqual(['03-10 Birthday All day']);
  },
);

test('lists an all-day event before a morning event east of UTC', () => {
  const schoolRun = createTimedOccurrence('School run', '2027-03-09T21:00Z', '2027-03-09T21:30Z');
  expect(listRows([schoolRun, birthday], 'Australia/Brisbane')).toEqual([
    '03-10 Birthday All day',
    '03-10 School run 07:00',
  ]);
});

test('does not list an event that ends at midnight on the next day', () => {
  const party = createTimedOccurrence('Party', '2027-03-12T19:00Z', '2027-03-12T23:00Z');
  expect(listRows([party])).toEqual(['03-12 Party 20:00']);
  expect(formatEventDuration(party.timing)).toBe('4 h');
});

test('lists a zero-length event at midnight on the day that starts', () => {
  const deadline = createTimedOccurrence('Deadline', '2027-03-12T23:00Z', '2027-03-12T23:00Z');
  expect(listRows([deadline])).toEqual(['03-13 Deadline 00:00']);
});

test('shows the end of an overnight event on its second day', () => {
  const party = createTimedOccurrence('Party', '2027-03-12T20:00Z', '2027-03-13T01:00Z');
  expect(listRows([party])).toEqual(['03-12 Party 21:00', '03-13 Party until 02:00']);
  expect(formatEventDuration(party.timing)).toBe('5 h');
});

test('lists a multi-day event on each of its days', () => {
  const fair = createTimedOccurrence('Fair', '2027-03-09T08:00Z', '2027-03-11T16:00Z');
  expect(listRows([fair])).toEqual([
    '03-09 Fair 09:00',
    '03-10 Fair Day 2 of 3',
    '03-11 Fair until 17:00',
  ]);
});

test('counts the days of an event that began in an earlier week', () => {
  const trip = createAllDayOccurrence('Trip', '2027-03-13', '2027-03-16');
  const week = { startDateKey: '2027-03-15', endDateKey: '2027-03-22' };
  expect(listRows([trip], 'Europe/Berlin', week)).toEqual(['03-15 Trip Day 3 of 3']);
});

test('lists a ten-year event only on the days of the range', () => {
  const lease = createAllDayOccurrence('Lease', '2022-03-01', '2032-03-01');
  const range = { startDateKey: '2027-03-01', endDateKey: '2027-03-02' };
  expect(listRows([lease], 'Europe/Berlin', range)).toEqual(['03-01 Lease Day 1827 of 3653']);
});

const HOUR_MS = 3_600_000;

const eventsArbitrary = fc
  .array(fc.tuple(fc.integer({ min: -48, max: 31 * 24 }), fc.integer({ min: 1, max: 80 })), {
    maxLength: 20,
  })
  .map((spans) =>
    spans.map(([startHour, hourCount], index) => {
      const startMs = Date.UTC(2027, 2, 1) + startHour * HOUR_MS;
      const [start, end] = [startMs, startMs + hourCount * HOUR_MS].map((ms) =>
        new Date(ms).toISOString(),
      );
      return createTimedOccurrence(`Event ${index}`, start, end);
    }),
  );

const zoneArbitrary = fc.constantFrom(
  'Europe/Berlin',
  'America/Havana',
  'Asia/Beirut',
  'Asia/Kathmandu',
);

test('lists under a day exactly the events that overlap it, in start order', () => {
  fc.assert(
    fc.property(eventsArbitrary, zoneArbitrary, (events, timeZone) => {
      for (const [dateKey, entries] of Object.entries(
        groupEventsByDay(events, { ...MARCH, timeZone }),
      )) {
        const [dayStartMs, dayEndMs] = [dateKey, addDays(dateKey, 1)].map((key) =>
          toInstantMs(key, 0, timeZone),
        );
        const expected = events
          .filter(({ timing }) => timing.startMs < dayEndMs && timing.endMs > dayStartMs)
          .map(({ timing }) => timing.startMs)
          .sort((first, second) => first - second);
        expect(entries.map(({ event }) => event.timing.startMs)).toEqual(expected);
      }
    }),
    { seed: 20270111, numRuns: 60 },
  );
});
