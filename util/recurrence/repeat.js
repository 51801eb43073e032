/** Conversions between RRULE text and the editor's `Repeat` choices. */
import { toEpochDay } from '../time/dateKeys';
import { MS_PER_DAY } from '../time/units';
import { fromWallClockMs, getDateKey, toWallClockMs } from '../time/zones';
import { formatDateTime, formatRule, getEndOfDayMs, getUntilMs, parseRule } from './ruleText';

export const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

/** The `Repeat` of a series whose rule cannot be read. */
export const CUSTOM_REPEAT = { frequency: 'custom', untilDateKey: null, occurrenceCount: null };

const RULE_PARTS_BY_FREQUENCY = {
  daily: { FREQ: 'DAILY' },
  weekly: { FREQ: 'WEEKLY' },
  biweekly: { FREQ: 'WEEKLY', INTERVAL: '2' },
  monthly: { FREQ: 'MONTHLY' },
  yearly: { FREQ: 'YEARLY' },
};

const UNRESTRICTIVE_PART_NAMES = ['FREQ', 'INTERVAL', 'COUNT', 'UNTIL', 'WKST'];

/** Returns the BY parts that a rule of this frequency implies from its start date. */
export function getImpliedParts(FREQ, { startMs, timeZone }) {
  const start = new Date(toWallClockMs(startMs, timeZone));
  const BYMONTHDAY = `${start.getUTCDate()}`;
  const partsByFrequency = {
    WEEKLY: { BYDAY: WEEKDAY_CODES[start.getUTCDay()] },
    MONTHLY: { BYMONTHDAY },
    YEARLY: { BYMONTH: `${start.getUTCMonth() + 1}`, BYMONTHDAY },
  };
  return partsByFrequency[FREQ] ?? {};
}

/** True when the rule names no day that its start does not imply, so it can follow the start. */
export function isAnchoredToStart(series) {
  const parts = parseRule(series.rule);
  const impliedParts = getImpliedParts(parts.FREQ, series);
  // Without BYMONTH, a yearly BYMONTHDAY selects that day in every month.
  const isEveryMonth = parts.FREQ === 'YEARLY' && parts.BYMONTHDAY && !parts.BYMONTH;
  return (
    !isEveryMonth &&
    Object.entries(parts).every(
      ([name, value]) => UNRESTRICTIVE_PART_NAMES.includes(name) || impliedParts[name] === value,
    )
  );
}

/** Returns the latest wall-clock start that UNTIL admits at the series' time of day, or null. */
export function getLastWallClockStartMs(series) {
  const untilMs = getUntilMs(series);
  if (untilMs === null || Number.isNaN(untilMs)) {
    return null;
  }
  const firstMs = toWallClockMs(series.startMs, series.timeZone);
  const dayCount = Math.floor((toWallClockMs(untilMs, series.timeZone) - firstMs) / MS_PER_DAY);
  return firstMs + dayCount * MS_PER_DAY;
}

export function getFrequency(series) {
  const { FREQ, INTERVAL = '1' } = parseRule(series.rule);
  const match = Object.entries(RULE_PARTS_BY_FREQUENCY).find(
    ([, parts]) => parts.FREQ === FREQ && (parts.INTERVAL ?? '1') === INTERVAL,
  );
  return match && isAnchoredToStart(series) ? match[0] : 'custom';
}

function getUntilDateKey(series, displayTimeZone) {
  const wallClockMs = getLastWallClockStartMs(series);
  if (wallClockMs === null) {
    return null;
  }
  const lastStartMs = fromWallClockMs(wallClockMs, series.timeZone);
  return getDateKey(lastStartMs, series.isAllDay ? 'UTC' : displayTimeZone);
}

/**
 * @param {import('./ruleText').Series} series
 * @returns {import('../calendar/types').Repeat}
 */
export function classifyRule(series, displayTimeZone) {
  return {
    frequency: getFrequency(series),
    untilDateKey: getUntilDateKey(series, displayTimeZone),
    occurrenceCount: Number(parseRule(series.rule).COUNT) || null,
  };
}

/**
 * Returns the RRULE for `repeat`, or null for no repeat. An end date before the start of `span`
 * leaves that one occurrence, so that a save never makes the event disappear.
 */
export function createRule(repeat, span, displayTimeZone) {
  if (!repeat) {
    return null;
  }
  const parts = RULE_PARTS_BY_FREQUENCY[repeat.frequency];
  if (!parts) {
    throw new RangeError(`repeat.frequency "${repeat.frequency}" cannot be written`);
  }
  if (!repeat.untilDateKey) {
    return formatRule(parts);
  }
  const untilMs = getEndOfDayMs(
    toEpochDay(repeat.untilDateKey) * MS_PER_DAY,
    span.isAllDay ? 'UTC' : displayTimeZone,
  );
  const UNTIL = formatDateTime(Math.max(untilMs, span.startMs), span.isAllDay);
  return formatRule({ ...parts, UNTIL });
}
