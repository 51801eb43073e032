import {
  formatDateRange,
  formatDuration,
  formatLongDate,
  formatMinutesOfDay,
  formatMonth,
  formatOffset,
  formatShortDate,
  formatTime,
} from '../../../util/time/format';

const DAY_FIRST = { isMonthFirst: false };
const MONTH_FIRST = { isMonthFirst: true };

test.each([
  [{ uses24hourClock: true, isMonthFirst: true }, '14:30'],
  [{ uses24hourClock: false, isMonthFirst: false }, '2:30 pm'],
])('follows the 24-hour switch and not the region: %j', (options, expected) => {
  expect(
    formatTime(Date.parse('2027-03-11T13:30Z'), { timeZone: 'Europe/Berlin', ...options }),
  ).toBe(expected);
});

test.each([
  [0, '12:00 am'],
  [725, '12:05 pm'],
  [1435, '11:55 pm'],
])('writes minute %i on a 12-hour clock as %s', (minutesOfDay, expected) => {
  expect(formatMinutesOfDay(minutesOfDay, { uses24hourClock: false })).toBe(expected);
});

test.each([
  [0, '0 min'],
  [45, '45 min'],
  [90, '1 h 30 min'],
  [240, '4 h'],
  [2875, '47 h 55 min'],
  [3360, '2 days 8 h'],
])('writes %i minutes as %s', (durationMinutes, expected) => {
  expect(formatDuration(durationMinutes)).toBe(expected);
});

test.each([
  [formatShortDate, DAY_FIRST, 'Mon 11 Jan'],
  [formatShortDate, MONTH_FIRST, 'Mon, Jan 11'],
  [formatLongDate, DAY_FIRST, 'Monday 11 January'],
  [formatLongDate, MONTH_FIRST, 'Monday, January 11'],
])('orders day and month by region: %p %j', (format, display, expected) => {
  expect(format('2027-01-11', display, '2027-06-01')).toBe(expected);
});

test('adds the year to a date in another year', () => {
  expect(formatShortDate('2037-01-11', DAY_FIRST, '2027-01-11')).toBe('Sun 11 Jan 2037');
});

test('adds the year to a month in another year', () => {
  expect(formatMonth('2026-12-31', '2027-01-11')).toBe('December 2026');
});

test.each([
  ['2027-01-18', '2027-01-24', DAY_FIRST, '18–24 Jan'],
  ['2027-01-18', '2027-01-24', MONTH_FIRST, 'Jan 18–24'],
  ['2027-12-27', '2028-01-02', DAY_FIRST, '27 Dec – 2 Jan 2028'],
])('writes the range %s to %s for %j', (firstDateKey, lastDateKey, display, expected) => {
  expect(formatDateRange(firstDateKey, lastDateKey, display, '2027-01-11')).toBe(expected);
});

test.each([
  [0, 'UTC+00:00'],
  [330, 'UTC+05:30'],
  [-210, 'UTC−03:30'],
])('writes the offset %i as %s', (offsetMinutes, expected) => {
  expect(formatOffset(offsetMinutes)).toBe(expected);
});
