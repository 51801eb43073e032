import searchZones, { findMatchedKeyword } from '../../../util/zones/searchZones';
import { getSupportedZoneName, getZones } from '../../../util/zones/zoneList';

const JANUARY_MS = Date.parse('2027-01-11T10:00:00Z');
const JULY_MS = Date.parse('2027-07-11T10:00:00Z');

function searchNames(query, nowMs = JANUARY_MS) {
  return searchZones(query, nowMs).map(({ name }) => name);
}

test('lists every zone once, by city, for a blank query', () => {
  const names = searchNames('  ');
  expect(names.slice(0, 3)).toEqual(['Africa/Abidjan', 'Africa/Accra', 'America/Adak']);
  expect(new Set(names).size).toBe(getZones().length);
});

test('offers every zone that Node knows, under its current or former name', () => {
  const names = new Set(getZones().flatMap((zone) => [zone.name, ...zone.aliases]));
  expect(Intl.supportedValuesOf('timeZone').filter((name) => !names.has(name))).toEqual([]);
});

test.each([
  ['tokyo', 'Asia/Tokyo'],
  ['TOK', 'Asia/Tokyo'],
  ['new_york', 'America/New_York'],
  [' new  york ', 'America/New_York'],
  ['America/New_York', 'America/New_York'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['koln', 'Europe/Berlin'],
  ['lodz', 'Europe/Warsaw'],
  ['Mumbai', 'Asia/Kolkata'],
  ['India', 'Asia/Kolkata'],
  ['Japan', 'Asia/Tokyo'],
  ['UK', 'Europe/London'],
  ['Calcutta', 'Asia/Kolkata'],
  ['Kiev', 'Europe/Kyiv'],
  ['Kyiv', 'Europe/Kyiv'],
  ['port-au-prince', 'America/Port-au-Prince'],
  ['St. John’s', 'America/St_Johns'],
  ['Melbourne', 'Australia/Melbourne'],
  ['sydney australia', 'Australia/Sydney'],
  ['utc', 'UTC'],
  ['UTC+', 'UTC'],
])('ranks the best match for "%s" first: %s', (query, expectedName) => {
  expect(searchNames(query)[0]).toBe(expectedName);
});

test.each(['+5:30', 'UTC+05:30', 'gmt +0530', '530', '5:30', '+5:3'])(
  'reads "%s" as an offset',
  (query) => {
    expect(searchNames(query)).toEqual(['Asia/Colombo', 'Asia/Kolkata']);
  },
);

test.each(['-3:30', 'UTC−03:30'])('reads "%s" as an offset west of UTC', (query) => {
  expect(searchNames(query)).toEqual(['America/St_Johns']);
});

test('includes fractional offsets when only the hour is given', () => {
  const names = searchNames('+5');
  expect(names).toEqual(expect.arrayContaining(['Asia/Karachi', 'Asia/Kathmandu']));
  expect(names).not.toContain('America/New_York');
});

test('reads two digits as the hour', () => {
  expect(searchNames('+10')).toContain('Australia/Brisbane');
});

test('matches the offset that is in force at nowMs', () => {
  expect(searchNames('+1', JANUARY_MS)).not.toContain('Europe/London');
  expect(searchNames('+1', JULY_MS)).toContain('Europe/London');
});

test.each(['Atlantis', '+25', '(.*', '東京', '😀'])('finds nothing for "%s"', (query) => {
  expect(searchNames(query)).toEqual([]);
});

test('prefers the current name when the runtime accepts it', () => {
  expect(getSupportedZoneName(searchZones('Calcutta', JANUARY_MS)[0])).toBe('Asia/Kolkata');
});

test.each([
  ['mumb', 'Mumbai'],
  ['calcutta', 'Calcutta'],
  ['kolkata', undefined],
])('explains the match for "%s" with the keyword %s', (query, expectedKeyword) => {
  expect(findMatchedKeyword(searchZones(query, JANUARY_MS)[0], query)).toBe(expectedKeyword);
});
