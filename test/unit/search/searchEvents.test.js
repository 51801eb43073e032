import { createSearchPage, searchEvents } from '../../../util/search/searchEvents';
import { getCoveredDates, listSearchRanges } from '../../../util/search/searchRanges';
import { createAllDayOccurrence, createTimedOccurrence } from '../../support/calendarEvents';

const CLOCK = {
  nowMs: Date.parse('2027-03-08T12:00Z'),
  todayKey: '2027-03-08',
  timeZone: 'Europe/Berlin',
};

function createEventOn(dateKey, title, overrides) {
  return createTimedOccurrence(title, `${dateKey}T08:00Z`, `${dateKey}T09:00Z`, overrides);
}

function search(queryText, ...eventsByPage) {
  return searchEvents(
    eventsByPage.map((events) => createSearchPage(events, CLOCK)),
    queryText,
  );
}

test.each([
  ['cafe', { title: 'CAFÉ Müller' }],
  ['MÜLLER', { title: 'Cafe Muller' }],
  ['strasse', { location: 'Hauptstraße 4' }],
  ['lodz', { location: 'Łódź' }],
  ["nonna's", { title: 'Nonna’s' }],
  ['boots & lunch', { notes: '<p>Bring <b>boots</b> &amp; lunch</p>' }],
  ['room hike', { location: 'Room 4' }],
  ['(2+', { title: 'Maths (2+2)' }],
])('finds %j in %j', (queryText, fields) => {
  const event = createEventOn('2027-03-10', 'Hike', fields);
  expect(search(queryText, [event]).upcoming).toEqual([event]);
});

test('does not match the markup of HTML notes', () => {
  const event = createEventOn('2027-03-10', 'Hike', { notes: '<span>Boots</span>' });
  expect(search('span', [event]).upcoming).toEqual([]);
});

test('finds nothing for a blank query', () => {
  expect(search(' ', [createEventOn('2027-03-10', 'Hike')])).toEqual({ upcoming: [], past: [] });
});

test('orders upcoming and past results by their distance from now', () => {
  const [old, recent, soon, late] = ['2027-03-01', '2027-03-08', '2027-03-09', '2027-03-20'].map(
    (dateKey) => createEventOn(dateKey, 'Hike'),
  );
  expect(search('hike', [late, recent, soon], [old])).toEqual({
    upcoming: [soon, late],
    past: [recent, old],
  });
});

test('lists a series once, at its next occurrence', () => {
  const [past, next, later] = ['2027-03-08', '2027-03-09', '2027-04-13'].map((dateKey) =>
    createEventOn(dateKey, 'Pottery', { seriesId: 'pottery' }),
  );
  expect(search('pottery', [past, next], [later])).toEqual({ upcoming: [next], past: [] });
});

test('lists an event that spans two ranges once', () => {
  const trip = createAllDayOccurrence('Trip', '2027-03-06', '2027-03-09');
  expect(search('trip', [trip], [trip])).toEqual({ upcoming: [trip], past: [] });
});

test('stops at maxResultCount with the results nearest to now', () => {
  const [past, soon, late] = ['2027-03-01', '2027-03-09', '2027-03-20'].map((dateKey) =>
    createEventOn(dateKey, 'Hike'),
  );
  expect(searchEvents([createSearchPage([past, late, soon], CLOCK)], 'hike', 1)).toEqual({
    upcoming: [soon],
    past: [],
  });
});

test('covers a year back and two years ahead', () => {
  const ranges = listSearchRanges('2027-01-11');
  expect(getCoveredDates(ranges, ranges.length)).toEqual({
    firstDateKey: '2026-01-11',
    lastDateKey: '2029-01-10',
  });
});

test('leaves no gap between ranges from the end of a month', () => {
  const ranges = listSearchRanges('2027-01-31').sort((first, second) =>
    first.startDateKey.localeCompare(second.startDateKey),
  );
  expect(ranges.slice(1).map((range) => range.startDateKey)).toEqual(
    ranges.slice(0, -1).map((range) => range.endDateKey),
  );
});
