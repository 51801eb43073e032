/**
 * Pure operations on the fake store's records.
 *
 * @typedef {object} FakeRecord A single event or a series; `parseEvent` lists the other fields.
 * @property {import('../../util/recurrence/ruleText').Span} span The first occurrence.
 * @property {string | null} rule
 * @property {{ originalStartMs: number, fields: object | null }[]} exceptions
 *   `fields` is null for a deleted occurrence.
 *
 * @typedef {FakeRecord & { originalStartMs: number, isEdited?: boolean }} FakeOccurrence
 */
import { applyAlarmChange, createRelativeAlarm } from '../../services/calendar/alarms';
import { pickTextChanges } from '../../services/calendar/changes';
import { getChangedSpan, replaceTiming } from '../../services/calendar/timing';
import { createRule } from '../../util/recurrence/repeat';
import { truncateRule } from '../../util/recurrence/ruleText';
import {
  changeSeries,
  getSeriesFrom,
  keepsFrequency,
  mapStarts,
} from '../../util/recurrence/splitSeries';
import expandSeries from './expandSeries';

export function getSeries({ span, rule }) {
  return { ...span, rule };
}

/** Returns a superset of the occurrences of `record` between `fromMs` and `toMs`. */
export function listOccurrences(record, fromMs, toMs) {
  const { span, exceptions } = record;
  if (!record.rule) {
    return [record];
  }
  const regularOccurrences = expandSeries(getSeries(record), fromMs, toMs)
    .filter((startMs) => exceptions.every(({ originalStartMs }) => originalStartMs !== startMs))
    .map((startMs) => ({
      ...record,
      originalStartMs: startMs,
      span: { ...span, startMs, endMs: startMs + span.endMs - span.startMs },
    }));
  const editedOccurrences = exceptions
    .filter(({ fields }) => fields)
    .map(({ originalStartMs, fields }) => ({
      ...record,
      ...fields,
      originalStartMs,
      isEdited: true,
    }));
  return [...regularOccurrences, ...editedOccurrences];
}

/** Returns the fields that an occurrence can override, with `changes` applied. */
function getChangedFields({ title, location, notes, span, alarms }, changes, timeZone) {
  const { alarm } = changes;
  return {
    title,
    location,
    notes,
    ...pickTextChanges(changes),
    span: getChangedSpan(span, changes, timeZone),
    alarms: alarm
      ? applyAlarmChange(alarms, alarm, (item) => item.offsetMinutes, createRelativeAlarm)
      : alarms,
  };
}

/** Returns `occurrence` as a record of its own, which repeats only if `changes.repeat` says so. */
export function changeRecord(occurrence, changes, timeZone) {
  const { originalStartMs: _originalStartMs, isEdited: _isEdited, ...record } = occurrence;
  const fields = getChangedFields(occurrence, changes, timeZone);
  return {
    ...record,
    ...fields,
    calendarId: changes.calendarId ?? record.calendarId,
    rule: createRule(changes.repeat, fields.span, timeZone),
    exceptions: [],
  };
}

function putException(record, originalStartMs, fields) {
  const others = record.exceptions.filter((item) => item.originalStartMs !== originalStartMs);
  return { ...record, exceptions: [...others, { originalStartMs, fields }] };
}

export function changeOccurrence(record, occurrence, changes, timeZone) {
  const fields = getChangedFields(occurrence, changes, timeZone);
  return putException(record, occurrence.originalStartMs, fields);
}

export function removeOccurrence(record, occurrence) {
  return putException(record, occurrence.originalStartMs, null);
}

/** Returns the part of `record` before `occurrence`, or null when there is none. */
export function getRecordBefore(record, { originalStartMs }) {
  if (originalStartMs <= record.span.startMs) {
    return null;
  }
  return {
    ...record,
    rule: truncateRule(getSeries(record), originalStartMs),
    exceptions: record.exceptions.filter((item) => item.originalStartMs < originalStartMs),
  };
}

/** Returns the part of `record` from `occurrence` on, with `changes` applied. */
export function changeRecordFrom(record, occurrence, changes, timeZone) {
  const { timing, repeat, ...otherChanges } = changes;
  if (!keepsFrequency(getSeries(record), repeat)) {
    return changeRecord(occurrence, changes, timeZone);
  }
  const series = getSeriesFrom(getSeries(record), occurrence.originalStartMs);
  const toSpan = timing && replaceTiming(series, timing, timeZone);
  const movedSeries = changeSeries(series, { fromSpan: occurrence.span, toSpan, repeat }, timeZone);
  const originalStarts = record.exceptions.map((item) => item.originalStartMs);
  const movedStarts = mapStarts(series, movedSeries, originalStarts);
  const exceptions = record.exceptions
    .filter(({ originalStartMs }) => Number.isFinite(movedStarts.get(originalStartMs)))
    .map(({ originalStartMs, fields }) => {
      const ownChanges =
        originalStartMs === occurrence.originalStartMs ? { ...otherChanges, timing } : otherChanges;
      return {
        originalStartMs: movedStarts.get(originalStartMs),
        fields: fields && getChangedFields(fields, ownChanges, timeZone),
      };
    });
  const { rule, ...span } = movedSeries;
  return { ...changeRecord(record, otherChanges, timeZone), span, rule, exceptions };
}
