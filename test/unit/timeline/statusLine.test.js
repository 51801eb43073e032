import { getStatusLine } from '../../../util/timeline/dayText';
import groupEventsByDay from '../../../util/timeline/groupEventsByDay';
import {
  BERLIN_DISPLAY,
  createAllDayOccurrence,
  createTimedOccurrence,
} from '../../support/calendarEvents';

const TODAY = { startDateKey: '2027-03-08', endDateKey: '2027-03-09', timeZone: 'Europe/Berlin' };

const review = createTimedOccurrence(
  'Design review',
  '2027-03-08T11:00+01:00',
  '2027-03-08T12:30+01:00',
);

function getStatusAt(time, events) {
  const entries = groupEventsByDay(events, TODAY)[TODAY.startDateKey];
  return getStatusLine(entries, Date.parse(`2027-03-08T${time}+01:00`), BERLIN_DISPLAY);
}

test.each([
  ['10:35', 'Design review in 25 min'],
  ['10:59:30', 'Design review in 1 min'],
  ['11:00', 'Now: Design review, until 12:30'],
  ['12:30', "That's all for today"],
])('reads at %s: %s', (time, expected) => {
  expect(getStatusAt(time, [review])).toBe(expected);
});

test('has no line on a day with only all-day events', () => {
  expect(
    getStatusAt('10:00', [createAllDayOccurrence('Holiday', '2027-03-08', '2027-03-09')]),
  ).toBeNull();
});

test.each([
  ['first', '2027-03-08T08:00Z', '2027-03-10T16:00Z'],
  ['middle', '2027-03-07T08:00Z', '2027-03-10T16:00Z'],
  ['last', '2027-03-06T08:00Z', '2027-03-08T16:00Z'],
])('names the next event on the %s day of a multi-day event', (_, startIso, endIso) => {
  const fair = createTimedOccurrence('Fair', startIso, endIso);
  expect(getStatusAt('10:35', [fair, review])).toBe('Design review in 25 min');
});

test('gives no end time for an event that ends on a later day', () => {
  const shift = createTimedOccurrence('Night shift', '2027-03-08T21:00Z', '2027-03-09T05:00Z');
  expect(getStatusAt('23:00', [shift])).toBe('Now: Night shift');
});
