/** The checks and the instance expansion of Android's calendar provider. */
import ICAL from 'ical.js';
import { DateTime } from 'luxon';

import expandSeries from '../../../dev/calendar/expandSeries';
import { MS_PER_DAY } from '../../../util/time/units';

export const STATUS_CANCELED = 2;

const EVENT_COLUMNS = `_id _sync_id uid2445 deleted calendar_id title eventLocation description
  eventColor eventColor_index eventStatus selfAttendeeStatus dtstart dtend duration eventTimezone
  eventEndTimezone allDay accessLevel availability rrule rdate exrule exdate original_id
  original_sync_id originalInstanceTime originalAllDay lastDate hasAttendeeData guestsCanModify
  guestsCanInviteOthers guestsCanSeeGuests organizer isOrganizer customAppPackage
  customAppUri`.split(/\s+/);

export function assertThat(isValid, message) {
  if (!isValid) {
    throw new Error(`IllegalArgumentException: ${message}`);
  }
}

const COLUMNS_BY_TABLE = {
  events: EVENT_COLUMNS,
  instances: [...EVENT_COLUMNS, 'event_id', 'begin', 'end'],
  reminders: ['event_id', 'minutes', 'method'],
  attendees: `event_id attendeeName attendeeEmail attendeeRelationship attendeeType attendeeStatus
    attendeeIdentity attendeeIdNamespace`.split(/\s+/),
};

export function parseUri(uri) {
  const { host, pathname, searchParams } = new URL(uri);
  assertThat(host === 'com.android.calendar', `unknown authority in ${uri}`);
  const [table, ...segments] = pathname.slice(1).split('/');
  return { table, segments, searchParams };
}

export function assertColumns(table, columns) {
  columns.forEach((name) => assertThat(COLUMNS_BY_TABLE[table].includes(name), `column ${name}`));
}

export function assertValidEvent(row) {
  const hasEnd = typeof row.dtend === 'number';
  assertThat(row.calendar_id && row.eventTimezone, 'calendar_id and eventTimezone are required');
  assertThat(Number.isInteger(row.dtstart), 'dtstart is required');
  assertThat(hasEnd !== Boolean(row.duration), 'exactly one of dtend and duration is required');
  assertThat(!(row.rrule && hasEnd), 'a series takes duration, not dtend');
  assertThat(
    !row.rrule || ICAL.Recur.fromString(row.rrule.replace(/;$/, '')).freq,
    'invalid rrule',
  );
  if (row.allDay) {
    assertThat(!row.duration?.startsWith('PT'), 'an all-day duration cannot be PT…S');
    assertThat(row.dtstart % MS_PER_DAY === 0, 'an all-day dtstart must be UTC midnight');
    assertThat(row.eventTimezone === 'UTC', 'an all-day eventTimezone must be UTC');
  }
}

export function getDurationMs({ duration, dtstart, dtend }) {
  return duration ? ICAL.Duration.fromString(duration).toSeconds() * 1000 : dtend - dtstart;
}

function parseDates(text) {
  return (text?.split('\n') ?? []).flatMap((line) => {
    const [zone, dates] = line.includes(';') ? line.split(';') : ['UTC', line];
    return dates.split(',').map((date) => DateTime.fromISO(date, { zone }).toMillis());
  });
}

function listStarts(row, fromMs, toMs) {
  const series = {
    startMs: row.dtstart,
    endMs: row.dtstart + getDurationMs(row),
    timeZone: row.allDay ? 'UTC' : (row.eventTimezone ?? 'UTC'),
    rule: row.rrule,
  };
  const ruleStarts = row.rrule ? expandSeries(series, fromMs, toMs) : [row.dtstart];
  const excludedStarts = parseDates(row.exdate);
  return [...ruleStarts, ...parseDates(row.rdate)].filter((ms) => !excludedStarts.includes(ms));
}

/** An exception replaces an instance by sync id, even when the exception row is deleted. */
export function expandInstances(rows, fromMs, toMs) {
  const isReplaced = (row, startMs) =>
    Boolean(row._sync_id) &&
    rows.some(
      (other) => other.original_sync_id === row._sync_id && other.originalInstanceTime === startMs,
    );
  return rows
    .filter((row) => !row.deleted && !(row.original_id && row.eventStatus === STATUS_CANCELED))
    .flatMap((row) =>
      listStarts(row, fromMs, toMs)
        .filter((begin) => !isReplaced(row, begin))
        .map((begin) => ({ event_id: row._id, begin, end: begin + getDurationMs(row) })),
    )
    .filter(({ begin, end }) => begin <= toMs && Math.max(begin, end) >= fromMs);
}
