import { resolveDraft } from '../../../util/draft/draft';
import { createDuplicateSource, getDefaultStartMinutes } from '../../../util/draft/sources';
import { getDefaultCalendarId } from '../../../util/draft/targetCalendars';
import { BERLIN, createBase, createRelativeAlarms } from './draftFixtures';

test.each([
  ['2027-03-08T09:35Z', '2027-03-11', 11 * 60],
  ['2027-03-08T09:00Z', '2027-03-08', 11 * 60],
  ['2027-03-08T21:59Z', '2027-03-08', 23 * 60],
  ['2027-03-08T22:20Z', '2027-03-08', 23 * 60 + 25],
  ['2027-03-08T22:58Z', '2027-03-08', 23 * 60 + 55],
  ['2027-03-08T22:20Z', '2027-03-11', 9 * 60],
])('at %s a new event on %s starts at minute %i', (nowIso, dateKey, expected) => {
  expect(getDefaultStartMinutes(dateKey, Date.parse(nowIso), BERLIN)).toBe(expected);
});

test('a duplicate leaves out alarms that are not relative', () => {
  const alarms = [...createRelativeAlarms(-10), { type: 'location', offsetMinutes: null }];
  const source = createDuplicateSource(createBase({ alarms }).source);
  expect(resolveDraft(createBase(source), {})).toMatchObject({
    alarmOffset: -10,
    otherAlarmCount: 0,
  });
});

describe('getDefaultCalendarId', () => {
  const calendars = [
    { id: 'holidays', allowsModifications: false },
    { id: 'unsynced', isAvailable: false },
    { id: 'work' },
    { id: 'home', isDefault: true },
    { id: 'club' },
  ].map((calendar) => ({ allowsModifications: true, isAvailable: true, ...calendar }));

  test.each([
    ['the preferred calendar', [], ['club'], 'club'],
    ['the second preference over a read-only first', [], ['holidays', 'club'], 'club'],
    ['the device default over a hidden preference', ['club'], ['club'], 'home'],
    ['the device default over an unsynced preference', [], ['unsynced'], 'home'],
    ['any visible calendar over a hidden default', ['home'], [null], 'work'],
    ['nothing when every writable calendar is hidden', ['home', 'work', 'club'], ['club'], null],
  ])('picks %s', (_description, hiddenIds, preferredIds, expected) => {
    expect(getDefaultCalendarId(calendars, hiddenIds, preferredIds)).toBe(expected);
  });
});
