import ICAL from 'ical.js';

import { formatRule, getUntilMs, parseRule } from '../../util/recurrence/ruleText';
import { DAYS_PER_WEEK, MS_PER_DAY } from '../../util/time/units';
import { fromWallClockMs, toWallClockMs } from '../../util/time/zones';

const PERIOD_DAYS = { DAILY: 1, WEEKLY: DAYS_PER_WEEK };

/** Returns a whole number of periods that can be skipped without passing `distanceMs`. */
function getSkippableMs({ freq, interval, count }, distanceMs) {
  if (count || !PERIOD_DAYS[freq]) {
    return 0;
  }
  const periodMs = PERIOD_DAYS[freq] * interval * MS_PER_DAY;
  return Math.max(0, Math.floor(distanceMs / periodMs) - 2) * periodMs;
}

/**
 * Returns the starts of the occurrences of `series` that touch `fromMs` to `toMs`. It uses ical.js
 * so that it shares no expansion code with the app. Throws on an invalid rule.
 *
 * @param {import('../../util/recurrence/ruleText').Series} series
 */
export default function expandSeries(series, fromMs, toMs) {
  const { timeZone } = series;
  const firstMs = fromMs - (series.endMs - series.startMs);
  const lastMs = Math.min(toMs, getUntilMs(series) ?? Infinity);
  if (series.startMs > lastMs || firstMs > lastMs) {
    return [];
  }
  const recur = ICAL.Recur.fromString(formatRule({ ...parseRule(series.rule), UNTIL: null }));
  if (!recur.freq) {
    throw new RangeError(`rule "${series.rule}" has no FREQ`);
  }
  const skippedMs = getSkippableMs(recur, firstMs - series.startMs);
  const wallClockMs = toWallClockMs(series.startMs, timeZone) + skippedMs;
  const floatingStart = new Date(wallClockMs).toISOString().slice(0, -'.000Z'.length);
  const iterator = recur.iterator(ICAL.Time.fromDateTimeString(floatingStart));
  // The start is an occurrence even when the rule does not select it.
  const starts = [series.startMs];
  for (let time = iterator.next(); time; time = iterator.next()) {
    const { year, month, day, hour, minute, second } = time;
    const startMs = fromWallClockMs(Date.UTC(year, month - 1, day, hour, minute, second), timeZone);
    if (startMs > lastMs || starts.length === recur.count) {
      break;
    }
    if (startMs > series.startMs) {
      starts.push(startMs);
    }
  }
  return starts.filter((startMs) => startMs >= firstMs);
}
