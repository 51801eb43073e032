/** Reads and writes the time and recurrence columns of an `Events` row. */
import { formatDateTime, parseDateTime } from '../../../util/recurrence/ruleText';
import {
  DAYS_PER_WEEK,
  MINUTES_PER_HOUR,
  MS_PER_DAY,
  MS_PER_MINUTE,
  MS_PER_SECOND,
} from '../../../util/time/units';
import { fromWallClockMs, isSupportedTimeZone } from '../../../util/time/zones';
import { toSpan, toTiming } from '../timing';

const MS_BY_DURATION_UNIT = {
  W: DAYS_PER_WEEK * MS_PER_DAY,
  D: MS_PER_DAY,
  H: MINUTES_PER_HOUR * MS_PER_MINUTE,
  M: MS_PER_MINUTE,
  S: MS_PER_SECOND,
};

/** Accepts both RFC 5545's `PT1H` and the provider's own `P3600S`. */
function parseDurationMs(duration) {
  return (duration.match(/\d+[WDHMS]/g) ?? []).reduce(
    (totalMs, term) => totalMs + parseInt(term, 10) * MS_BY_DURATION_UNIT[term.at(-1)],
    0,
  );
}

/** The provider crashes on an all-day duration in `PT…S` form, so those are written in days. */
export function formatDuration({ isAllDay, startMs, endMs }) {
  return isAllDay
    ? `P${(endMs - startMs) / MS_PER_DAY}D`
    : `P${Math.round((endMs - startMs) / MS_PER_SECOND)}S`;
}

/** Like the provider, reads a missing or unknown zone as UTC. */
function toKnownZone(timeZone) {
  return timeZone && isSupportedTimeZone(timeZone) ? timeZone : 'UTC';
}

/** Returns the span of a single event or an exception, or the first occurrence of a master. */
export function getRowSpan(row) {
  const endMs = row.duration ? row.dtstart + parseDurationMs(row.duration) : row.dtend;
  const timing = toTiming({ isAllDay: Boolean(row.allDay), startMs: row.dtstart, endMs });
  return toSpan(timing, toKnownZone(row.eventTimezone));
}

export function getRowSeries(row) {
  return { ...getRowSpan(row), rule: row.rrule };
}

/** Returns the instants in `exdate`: lines of comma-separated times with an optional `zone;`. */
export function parseExdate(exdate) {
  return (exdate ?? '').split('\n').flatMap((line) => {
    const [times, timeZone] = line.split(';').reverse();
    return times
      .split(',')
      .map((text) => [parseDateTime(text), text.endsWith('Z') ? 'UTC' : toKnownZone(timeZone)])
      .filter(([wallClockMs]) => !Number.isNaN(wallClockMs))
      .map(([wallClockMs, zone]) => fromWallClockMs(wallClockMs, zone));
  });
}

export function formatExdate(startsMs, isAllDay) {
  return startsMs.map((startMs) => formatDateTime(startMs, isAllDay)).join(',') || null;
}

/**
 * Returns the columns for `span` and its optional `rule`. They are always written together,
 * because the provider rebuilds instances from the values of an update, not from the whole row.
 *
 * @param {object} [previousSpan] Leaves out the zone columns when they would not change.
 */
export function getTimingValues({ rule = null, ...span }, previousSpan) {
  const hasSameZone =
    previousSpan?.timeZone === span.timeZone && previousSpan.isAllDay === span.isAllDay;
  return {
    dtstart: span.startMs,
    dtend: rule ? null : span.endMs,
    duration: rule ? formatDuration(span) : null,
    rrule: rule,
    allDay: Number(span.isAllDay),
    ...(!hasSameZone && { eventTimezone: span.timeZone, eventEndTimezone: span.timeZone }),
  };
}
