/**
 * `rrule` gets wall-clock times encoded as UTC, because its `tzid` option parses `toLocaleString`
 * output, which Hermes rejects.
 */
import { RRule } from 'rrule';

import { MS_PER_DAY } from '../time/units';
import { fromWallClockMs, toWallClockMs } from '../time/zones';
import createRefusal from './createRefusal';
import { formatRule, getUntilMs, parseRule } from './ruleText';

function parseOptions(rule) {
  try {
    return RRule.parseString(rule);
  } catch (error) {
    throw createRefusal('complexRule', `rule "${rule}" cannot be expanded: ${error.message}`);
  }
}

/**
 * Returns `{ startMs, index }` for the occurrences of `series` from `fromMs` on, cancelled ones
 * included, until `shouldContinue(occurrence, listedCount)` is false. As in RFC 5545, the start
 * of the series is occurrence 0 even when the rule does not select it.
 */
export default function expandRule(series, fromMs, shouldContinue) {
  const { timeZone } = series;
  const { COUNT = Infinity, UNTIL: _until, ...pattern } = parseRule(series.rule);
  const untilMs = getUntilMs(series) ?? Infinity;
  const dtstart = new Date(toWallClockMs(series.startMs, timeZone));
  const occurrences = [];
  let index = 0;

  /** Returns false when the expansion is complete. */
  function addOccurrence(startMs) {
    if (startMs > untilMs || index >= Number(COUNT)) {
      return false;
    }
    if (startMs >= fromMs) {
      if (!shouldContinue({ startMs, index }, occurrences.length)) {
        return false;
      }
      occurrences.push({ startMs, index });
    }
    return true;
  }

  if (addOccurrence(series.startMs)) {
    new RRule({ ...parseOptions(formatRule(pattern)), dtstart }, true).all((date) => {
      if (date <= dtstart) {
        return true;
      }
      index += 1;
      // Zone lookups are slow on Hermes, so dates well before `fromMs` are only counted.
      return date < fromMs - MS_PER_DAY || addOccurrence(fromWallClockMs(date.getTime(), timeZone));
    });
  }
  return occurrences;
}
