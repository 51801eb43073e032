/** The arithmetic of "This and future", independent of how a platform stores a series. */
import { MS_PER_DAY } from '../time/units';
import { fromWallClockMs, toWallClockMs } from '../time/zones';
import createRefusal from './createRefusal';
import expandRule from './expandRule';
import moveSeries, { countDaysMoved } from './moveSeries';
import { createRule, getFrequency } from './repeat';
import { formatRule, parseRule } from './ruleText';

/** How many occurrences `getSeriesFrom` compares between a series and its later part. */
const COMPARED_OCCURRENCE_COUNT = 3;

function listNextOccurrences(series, fromMs) {
  return expandRule(series, fromMs, (_, listedCount) => listedCount < COMPARED_OCCURRENCE_COUNT);
}

function getStartsText(occurrences) {
  return occurrences.map(({ startMs }) => startMs).join();
}

/**
 * Returns the part of `series` from its occurrence at `startMs`, with the remaining COUNT. Throws
 * `refused` when a series that starts there would have other occurrences, as it does when a
 * daylight-saving gap has displaced that start.
 */
export function getSeriesFrom(series, startMs) {
  if (startMs === series.startMs) {
    return series;
  }
  const parts = parseRule(series.rule);
  const occurrences = listNextOccurrences(series, startMs);
  const laterSeries = {
    ...series,
    startMs,
    endMs: startMs + series.endMs - series.startMs,
    rule: formatRule({ ...parts, COUNT: parts.COUNT && parts.COUNT - occurrences[0]?.index }),
  };
  if (
    occurrences.length === 0 ||
    getStartsText(listNextOccurrences(laterSeries, startMs)) !== getStartsText(occurrences)
  ) {
    throw createRefusal('complexRule', `rule "${series.rule}" cannot restart at ${startMs}`);
  }
  return laterSeries;
}

/**
 * Returns where `span` goes when an occurrence of its series moves from `fromSpan` to `toSpan`: as
 * many days along, at the time of day and with the length of `toSpan`.
 */
function followMove(span, fromSpan, toSpan) {
  const dayCount = countDaysMoved(fromSpan, span);
  if (dayCount === 0) {
    return toSpan;
  }
  const wallClockMs = toWallClockMs(toSpan.startMs, toSpan.timeZone) + dayCount * MS_PER_DAY;
  const startMs = fromWallClockMs(wallClockMs, toSpan.timeZone);
  return { ...toSpan, startMs, endMs: startMs + toSpan.endMs - toSpan.startMs };
}

/** False when `repeat`, the optional `EventChanges.repeat`, replaces the frequency of `series`. */
export function keepsFrequency(series, repeat) {
  if (repeat !== undefined && getFrequency(series) === 'custom') {
    throw createRefusal('complexRule', `custom rule "${series.rule}" is never rewritten`);
  }
  return repeat === undefined || repeat?.frequency === getFrequency(series);
}

/**
 * Returns `series` after a change to its first occurrence and all that follow. The rule of the
 * result is null when `repeat` is.
 *
 * @param {object} change
 * @param {import('./ruleText').Span} change.fromSpan Where the first occurrence is shown, which
 *   differs from the start of `series` when it was edited on its own.
 * @param {import('./ruleText').Span} [change.toSpan] Present when the timing changed.
 * @param {import('../calendar/types').Repeat | null} [change.repeat]
 */
export function changeSeries(series, { fromSpan, toSpan, repeat }, displayTimeZone) {
  if (!keepsFrequency(series, repeat)) {
    const span = toSpan ?? fromSpan;
    return { ...span, rule: createRule(repeat, span, displayTimeZone) };
  }
  const span = toSpan ? followMove(series, fromSpan, toSpan) : series;
  return repeat
    ? { ...span, rule: createRule(repeat, span, displayTimeZone) }
    : moveSeries(series, span);
}

/**
 * Pairs the nth occurrence of `fromSeries` with the nth of `toSeries`, far enough to cover
 * `startsMs`. Returns a Map from old start to new start, which is null past the end of `toSeries`.
 */
export function mapStarts(fromSeries, toSeries, startsMs) {
  const lastMs = Math.max(...startsMs);
  const sources = expandRule(fromSeries, -Infinity, ({ startMs }) => startMs <= lastMs);
  const targets = expandRule(toSeries, -Infinity, ({ index }) => index < sources.length);
  return new Map(sources.map(({ startMs, index }) => [startMs, targets[index]?.startMs ?? null]));
}
