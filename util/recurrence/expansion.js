/**
 * Positions of occurrences within a series. `rrule` gets wall-clock times encoded as UTC, because
 * its `tzid` option parses `toLocaleString` output, which Hermes rejects.
 */
import { RRule } from 'rrule';

import { fromWallClockMs, toWallClockMs } from '../time/zones';
import { formatRule, getUntilMs, parseRule } from './ruleText';

/** Returns the starts of `series`, cancelled ones included, while `shouldContinue(ms, index)`. */
function listStartsWhile(series, shouldContinue) {
  const { timeZone } = series;
  const untilMs = getUntilMs(series) ?? Infinity;
  const options = RRule.parseString(formatRule({ ...parseRule(series.rule), UNTIL: null }));
  const dtstart = new Date(toWallClockMs(series.startMs, timeZone));
  const starts = [];
  new RRule({ ...options, dtstart }, true).all((date) => {
    const startMs = fromWallClockMs(date.getTime(), timeZone);
    const isIncluded = startMs <= untilMs && shouldContinue(startMs, starts.length);
    if (isIncluded) {
      starts.push(startMs);
    }
    return isIncluded;
  });
  return starts;
}

/** Returns the starts of `series` up to and including `lastMs`. */
export function listStartsThrough(series, lastMs) {
  return listStartsWhile(series, (startMs) => startMs <= lastMs);
}

/** Returns at most `occurrenceCount` starts from the beginning of `series`. */
export function listFirstStarts(series, occurrenceCount) {
  return listStartsWhile(series, (_startMs, index) => index < occurrenceCount);
}
