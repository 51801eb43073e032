/**
 * RFC 5545 RRULE text. Rules are edited part by part, so that parts unknown here survive.
 *
 * @typedef {object} Span A timing in Android's convention: an all-day span runs between UTC
 *   midnights and its zone is `UTC`.
 * @property {number} startMs
 * @property {number} endMs Exclusive.
 * @property {boolean} isAllDay
 * @property {string} timeZone
 *
 * @typedef {Span & { rule: string }} Series The first occurrence and its RRULE.
 */
import { MS_PER_DAY, MS_PER_SECOND } from '../time/units';
import { fromWallClockMs } from '../time/zones';

const DATE_TIME_PATTERN = /^(\d{4})(\d\d)(\d\d)(?:T(\d\d)(\d\d)(\d\d)Z?)?$/;
const DATE_LENGTH = 'YYYYMMDD'.length;

/** The resolution of RFC 5545 times. */

/** Returns `{ FREQ: 'WEEKLY', COUNT: '5' }` for `FREQ=WEEKLY;COUNT=5;`. */
export function parseRule(rule) {
  const parts = rule.trim().toUpperCase().split(';').filter(Boolean);
  return Object.fromEntries(parts.map((part) => part.split('=')));
}

/** The inverse of `parseRule`. Parts whose value is null or undefined are omitted. */
export function formatRule(parts) {
  return Object.entries(parts)
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([name, value]) => `${name}=${value}`)
    .join(';');
}

/** Reads `20270310` or `20270310T170000`, with or without `Z`, as UTC. Returns NaN otherwise. */
export function parseDateTime(text) {
  const [, year, month, day, hour = 0, minute = 0, second = 0] = DATE_TIME_PATTERN.exec(text) ?? [];
  return Date.UTC(year, month - 1, day, hour, minute, second);
}

/** Returns `20270310T170000Z`, or `20270310` when `isDateOnly`. */
export function formatDateTime(instantMs, isDateOnly) {
  const text = new Date(instantMs).toISOString().replace(/[-:]|\.\d+/g, '');
  return isDateOnly ? text.slice(0, DATE_LENGTH) : text;
}

/** Returns the last second of the wall-clock day that contains `wallClockMs`. */
export function getEndOfDayMs(wallClockMs, timeZone) {
  const nextMidnightMs = (Math.floor(wallClockMs / MS_PER_DAY) + 1) * MS_PER_DAY;
  return fromWallClockMs(nextMidnightMs, timeZone) - MS_PER_SECOND;
}

/** Returns the inclusive UNTIL bound of `series`, or null. A date-only value covers its day. */
export function getUntilMs({ rule, timeZone }) {
  const { UNTIL } = parseRule(rule);
  if (UNTIL === undefined) {
    return null;
  }
  const untilMs = parseDateTime(UNTIL);
  return UNTIL.length === DATE_LENGTH ? getEndOfDayMs(untilMs, timeZone) : untilMs;
}

/** Returns the rule of `series`, ending with the last occurrence before `startMs`. */
export function truncateRule({ rule, isAllDay }, startMs) {
  const UNTIL = formatDateTime(startMs - MS_PER_SECOND, isAllDay);
  return formatRule({ ...parseRule(rule), COUNT: null, UNTIL });
}
