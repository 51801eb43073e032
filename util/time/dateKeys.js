/**
 * Calendar dates without a zone. A `dateKey` is `YYYY-MM-DD`, so keys compare as strings.
 * An `epochDay` is the same date as a count of days since 1970-01-01.
 */
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { DAYS_PER_WEEK, MS_PER_DAY } from './units';

dayjs.extend(utc);

const DATE_KEY_FORMAT = 'YYYY-MM-DD';

export function padTwoDigits(value) {
  return value < 10 ? `0${value}` : `${value}`;
}

export function toEpochDay(dateKey) {
  return Date.parse(dateKey) / MS_PER_DAY;
}

export function fromEpochDay(epochDay) {
  // Several times faster than toISOString, and the Timeline calls this on every scroll step.
  const date = new Date(epochDay * MS_PER_DAY);
  const year = `${date.getUTCFullYear()}`.padStart(4, '0');
  return `${year}-${padTwoDigits(date.getUTCMonth() + 1)}-${padTwoDigits(date.getUTCDate())}`;
}

export function addDays(dateKey, dayCount) {
  return fromEpochDay(toEpochDay(dateKey) + dayCount);
}

/** Clamps to the last day of a shorter month. */
export function addMonths(dateKey, monthCount) {
  return dayjs.utc(dateKey).add(monthCount, 'month').format(DATE_KEY_FORMAT);
}

/** Negative when `endDateKey` is before `startDateKey`. */
export function countDaysBetween(startDateKey, endDateKey) {
  return toEpochDay(endDateKey) - toEpochDay(startDateKey);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(dateKey) {
  return new Date(dateKey).getUTCDay();
}

/** @param {0 | 1} weekStart The weekday on which a week starts. */
export function getWeekStartKey(dateKey, weekStart) {
  return addDays(dateKey, -((getWeekday(dateKey) - weekStart + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

export function getMonthStartKey(dateKey) {
  return `${dateKey.slice(0, 'YYYY-MM-'.length)}01`;
}

/** @param {string} template A dayjs format string. */
export function formatDateKey(dateKey, template) {
  return dayjs.utc(dateKey).format(template);
}
