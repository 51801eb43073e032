/** The arithmetic of "This and future", independent of how a platform stores a series. */
import { MS_PER_DAY } from '../time/units';
import { fromWallClockMs, toWallClockMs } from '../time/zones';
import { listFirstStarts, listStartsThrough } from './expansion';
import { countDaysMoved } from './moveSeries';
import { formatRule, parseRule } from './ruleText';

/** Returns the part of `series` from its occurrence at `startMs`, with the remaining COUNT. */
export function getSeriesFrom(series, startMs) {
  const parts = parseRule(series.rule);
  const rule = parts.COUNT
    ? formatRule({ ...parts, COUNT: parts.COUNT - listStartsThrough(series, startMs - 1).length })
    : series.rule;
  return { ...series, startMs, endMs: startMs + series.endMs - series.startMs, rule };
}

/**
 * Returns where `span` goes when an edited occurrence of its series moves from `fromSpan` to
 * `toSpan`: as many days along, at the time of day and with the length of `toSpan`.
 */
export function followMove(span, fromSpan, toSpan) {
  const dayCount = countDaysMoved(fromSpan, span);
  const wallClockMs = toWallClockMs(toSpan.startMs, toSpan.timeZone) + dayCount * MS_PER_DAY;
  const startMs = fromWallClockMs(wallClockMs, toSpan.timeZone);
  return { ...toSpan, startMs, endMs: startMs + toSpan.endMs - toSpan.startMs };
}

/**
 * Pairs the nth occurrence of `fromSeries` with the nth of `toSeries`, far enough to cover
 * `startsMs`. Returns a Map from old start to new start, without starts that have no counterpart.
 */
export function mapStarts(fromSeries, toSeries, startsMs) {
  const fromStarts = listStartsThrough(fromSeries, Math.max(...startsMs));
  const toStarts = listFirstStarts(toSeries, fromStarts.length);
  return new Map(toStarts.map((startMs, index) => [fromStarts[index], startMs]));
}
