import { formatWeekHeading } from '../../../util/timeline/dayText';
import getMonthWeekKeys from '../../../util/timeline/getMonthWeekKeys';
import getNextWeekDateKey from '../../../util/timeline/getNextWeekDateKey';
import selectDayEntries from '../../../util/timeline/selectDayEntries';
import {
  getDayLayout,
  listCurrentDateKeys,
  listWeekKeysToLoad,
} from '../../../util/timeline/timelineDays';

const MONDAY = { todayKey: '2027-01-11', weekStart: 1 };
const SUNDAY = { todayKey: '2027-01-17', weekStart: 1 };

test.each([
  ['2027-01-17', 1, 'list'],
  ['2027-01-18', 1, 'summary'],
  ['2027-01-16', 0, 'list'],
  ['2027-01-17', 0, 'summary'],
  ['2027-01-10', 1, 'summary'],
])('draws %s with weekStart %i as a %s', (dateKey, weekStart, expected) => {
  expect(getDayLayout(dateKey, false, { ...MONDAY, weekStart }).defaultDetail).toBe(expected);
});

test('expands Tomorrow when it starts the next week', () => {
  expect(getDayLayout('2027-01-18', false, SUNDAY)).toMatchObject({
    type: 'tomorrow',
    hasWeekHeading: false,
  });
});

test('puts the heading of a week that starts with Tomorrow above the day after', () => {
  expect(getDayLayout('2027-01-19', false, SUNDAY).hasWeekHeading).toBe(true);
});

test('counts Tomorrow among the current days on the last day of the week', () => {
  expect(listCurrentDateKeys(SUNDAY)).toEqual(['2027-01-17', '2027-01-18']);
});

test.each([
  ['2027-01-20', 'Next week · 18–24 Jan'],
  ['2027-01-25', '25–31 Jan'],
])('heads the week of %s with %s', (dateKey, expected) => {
  expect(formatWeekHeading(dateKey, MONDAY)).toBe(expected);
});

test('loads the first week and a margin around the visible weeks', () => {
  expect(listWeekKeysToLoad('2027-01-11', '2027-06-07', '2027-06-14')).toEqual([
    '2027-01-11',
    '2027-05-31',
    '2027-06-07',
    '2027-06-14',
    '2027-06-21',
    '2027-06-28',
    '2027-07-05',
  ]);
});

test('lists the weeks of a month from the week that holds its first day', () => {
  expect(getMonthWeekKeys('2027-01-01', 0)).toEqual([
    '2026-12-27',
    '2027-01-03',
    '2027-01-10',
    '2027-01-17',
    '2027-01-24',
    '2027-01-31',
  ]);
});

test.each([
  ['2027-01-14', '2027-01-21'],
  ['2026-12-03', '2027-01-21'],
  ['2027-02-04', '2027-02-11'],
])('takes "Next week" from %s to %s', (dateKey, expected) => {
  expect(getNextWeekDateKey(dateKey, MONDAY)).toBe(expected);
});

test('sums up a day with an event that starts on it rather than one that continues', () => {
  const [continuing, starting] = [{ dayIndex: 1 }, { dayIndex: 0 }];
  expect(selectDayEntries([continuing, starting], 'summary')).toEqual([starting]);
});
