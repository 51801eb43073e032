import {
  formatOverlap,
  getBusyPeriods,
  getOtherTimedEvents,
} from '../../../util/draft/busyPeriods';
import getAdjacentStart from '../../../util/draft/getAdjacentStart';
import { BERLIN, createTimedTiming } from './draftFixtures';

function createEvent(title, startIso, endIso, overrides) {
  const timing = createTimedTiming(startIso, endIso);
  return { key: title, id: title, seriesId: null, calendarId: 'home', title, timing, ...overrides };
}

test.each([
  ['2027-03-11', 607, 'minute', 1, 610],
  ['2027-03-11', 607, 'hour', -1, 547],
  ['2027-03-11', 0, 'minute', -1, 0],
  ['2027-03-11', 1400, 'hour', 1, 1400],
  ['2027-03-28', 180, 'minute', -1, 115],
  ['2027-03-28', 90, 'hour', 1, 210],
])(
  'on %s, minute %i steps by one %s in direction %i to %i',
  (dateKey, startMinutes, unit, direction, expected) => {
    expect(getAdjacentStart({ dateKey, startMinutes }, unit, direction, BERLIN)).toBe(expected);
  },
);

test('another occurrence of the edited series is another event, listed once', () => {
  const series = { id: 'shift', seriesId: 'shift' };
  const edited = createEvent('First', '2027-03-11T21:00Z', '2027-03-12T05:00Z', series);
  const other = createEvent('Second', '2027-03-12T21:00Z', '2027-03-13T05:00Z', series);
  const entries = [edited, edited, other, other].map((event) => ({ event }));
  expect(getOtherTimedEvents(entries, edited)).toEqual([other]);
});

test('a ten-year event is cut to the slider, and one outside it is left out', () => {
  const events = [
    createEvent('Decade', '2020-01-01T00:00Z', '2030-01-01T00:00Z'),
    createEvent('Tomorrow', '2027-03-12T09:00Z', '2027-03-12T10:00Z'),
  ];
  expect(getBusyPeriods(events, '2027-03-11', BERLIN)).toMatchObject([
    { key: 'Decade', startMinutes: -30, endMinutes: 1530 },
  ]);
});

test.each([
  ['10:00', '11:00', null],
  ['10:00', '11:05', 'Overlaps Lunch'],
  ['11:30', '13:00', 'Overlaps Lunch and 1 more'],
])('a draft from %s to %s reads %p', (start, end, expected) => {
  const events = [
    createEvent('Lunch', '2027-03-11T11:00Z', '2027-03-11T12:00Z'),
    createEvent('Walk', '2027-03-11T12:00Z', '2027-03-11T13:00Z'),
  ];
  expect(
    formatOverlap(events, createTimedTiming(`2027-03-11T${start}Z`, `2027-03-11T${end}Z`)),
  ).toBe(expected);
});
