import { MS_PER_DAY } from '../time/units';
import { toWallClockMs } from '../time/zones';
import createRefusal from './createRefusal';
import expandRule from './expandRule';
import { getImpliedParts, getLastWallClockStartMs, isAnchoredToStart } from './repeat';
import { formatDateTime, formatRule, getEndOfDayMs, parseRule } from './ruleText';

/** Their periods differ in length, so a move by days does not move the last date as far. */
const UNEVEN_FREQUENCIES = ['MONTHLY', 'YEARLY'];
const TIME_OF_DAY_PATTERN = /HOURLY|MINUTELY|SECONDLY|BYHOUR|BYMINUTE|BYSECOND/i;

/** Returns the wall-clock days from the start of `fromSpan` to the start of `toSpan`. */
export function countDaysMoved(fromSpan, toSpan) {
  const [fromDay, toDay] = [fromSpan, toSpan].map(({ startMs, timeZone }) =>
    Math.floor(toWallClockMs(startMs, timeZone) / MS_PER_DAY),
  );
  return toDay - fromDay;
}

/** Returns the wall-clock start at which `movedSeries` has as many occurrences as `series`. */
function getMovedLastStartMs(series, movedSeries) {
  const dayCount = countDaysMoved(series, movedSeries);
  if (dayCount === 0 || !UNEVEN_FREQUENCIES.includes(parseRule(series.rule).FREQ)) {
    return getLastWallClockStartMs(series) + dayCount * MS_PER_DAY;
  }
  const occurrenceCount = expandRule(series, -Infinity, () => true).length;
  const occurrences = expandRule(movedSeries, -Infinity, ({ index }) => index < occurrenceCount);
  return toWallClockMs((occurrences.at(-1) ?? movedSeries).startMs, movedSeries.timeZone);
}

/**
 * Returns `series` with `span` as its first occurrence. UNTIL and the BY parts that restate the
 * start move along, so no occurrence is lost. Throws `refused` when the rule cannot follow.
 */
export default function moveSeries(series, span) {
  if (span.startMs === series.startMs && span.isAllDay === series.isAllDay) {
    return { ...span, rule: series.rule };
  }
  if (TIME_OF_DAY_PATTERN.test(series.rule)) {
    throw createRefusal('complexRule', `rule "${series.rule}" sets the time of day`);
  }
  const parts = parseRule(series.rule);
  const dayCount = countDaysMoved(series, span);
  if (dayCount !== 0) {
    if (!isAnchoredToStart(series)) {
      throw createRefusal('dayMove', `rule "${series.rule}" sets the days`);
    }
    for (const [name, value] of Object.entries(getImpliedParts(parts.FREQ, span))) {
      parts[name] &&= value;
    }
  }
  if (getLastWallClockStartMs(series) !== null) {
    const endlessSeries = { ...span, rule: formatRule({ ...parts, UNTIL: null }) };
    const untilMs = getEndOfDayMs(getMovedLastStartMs(series, endlessSeries), span.timeZone);
    parts.UNTIL = formatDateTime(untilMs, span.isAllDay);
  }
  return { ...span, rule: formatRule(parts) };
}
