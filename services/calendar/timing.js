/** Conversions between the interface's `Timing` and the `Span` that stores and rules use. */
import { fromEpochDay, toEpochDay } from '../../util/time/dateKeys';
import { MS_PER_DAY } from '../../util/time/units';
import { toInstantMs } from '../../util/time/zones';

const UTC_ZONES = ['UTC', 'Etc/UTC', 'GMT', 'Etc/GMT'];

/** How far a query reaches past its range, to cover all-day conventions and zone offsets. */
export const QUERY_PADDING_MS = 2 * MS_PER_DAY;

/** @param {string} timeZone The zone of a timed span; an all-day span is in UTC. */
export function toSpan(timing, timeZone) {
  if (!timing.isAllDay) {
    return { isAllDay: false, startMs: timing.startMs, endMs: timing.endMs, timeZone };
  }
  return {
    isAllDay: true,
    startMs: toEpochDay(timing.startDateKey) * MS_PER_DAY,
    endMs: toEpochDay(timing.endDateKey) * MS_PER_DAY,
    timeZone: 'UTC',
  };
}

/** Returns the span for a new `timing` of an event at `span`. A timed event keeps its zone. */
export function replaceTiming(span, timing, displayTimeZone) {
  return toSpan(timing, span.isAllDay ? displayTimeZone : span.timeZone);
}

/**
 * Returns the span of an event after `changes`. A timed event that starts to repeat keeps its zone
 * unless that is UTC, in which its wall-clock time would shift with daylight saving.
 */
export function getChangedSpan(span, { timing, repeat }, displayTimeZone) {
  const changedSpan = timing ? replaceTiming(span, timing, displayTimeZone) : span;
  const needsZone = repeat && !changedSpan.isAllDay && UTC_ZONES.includes(changedSpan.timeZone);
  return needsZone ? { ...changedSpan, timeZone: displayTimeZone } : changedSpan;
}

/** An end that is missing or before the start gives a zero-length event, or one whole day. */
export function toTiming({ isAllDay, startMs, endMs }) {
  const validEndMs = endMs > startMs ? endMs : startMs;
  if (!isAllDay) {
    return { isAllDay: false, startMs, endMs: validEndMs };
  }
  const startDay = Math.floor(startMs / MS_PER_DAY);
  const endDay = Math.max(Math.ceil(validEndMs / MS_PER_DAY), startDay + 1);
  return { isAllDay: true, startDateKey: fromEpochDay(startDay), endDateKey: fromEpochDay(endDay) };
}

/** Returns the dates of a `listEvents` query together with their instants in its zone. */
export function getQueryRange({ startDateKey, endDateKey, timeZone }) {
  return {
    startDateKey,
    endDateKey,
    startMs: toInstantMs(startDateKey, 0, timeZone),
    endMs: toInstantMs(endDateKey, 0, timeZone),
  };
}

/** A zero-length event belongs to the range that contains its start. */
export function isInRange(timing, range) {
  if (timing.isAllDay) {
    return timing.startDateKey < range.endDateKey && timing.endDateKey > range.startDateKey;
  }
  return (
    timing.startMs < range.endMs &&
    (timing.endMs > range.startMs || timing.startMs === range.startMs)
  );
}

export function getEventKey(id, timing) {
  return `${id}@${timing.isAllDay ? timing.startDateKey : timing.startMs}`;
}
