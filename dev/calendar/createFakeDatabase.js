import { createRelativeAlarm } from '../../services/calendar/alarms';
import { assertValidScope } from '../../services/calendar/changes';
import { getEventKey, isInRange, toSpan, toTiming } from '../../services/calendar/timing';
import CalendarError from '../../util/calendar/CalendarError';
import createRefusal from '../../util/recurrence/createRefusal';
import { classifyRule, createRule } from '../../util/recurrence/repeat';
import { MS_PER_DAY } from '../../util/time/units';
import createEventIndex from './createEventIndex';
import {
  changeOccurrence,
  changeRecord,
  changeRecordFrom,
  getRecordBefore,
  getSeries,
  listOccurrences,
  removeOccurrence,
} from './fakeRecords';

/** The synchronous state of the fake store, without permission, delay or injected failures. */
export default function createFakeDatabase(calendars) {
  const index = createEventIndex();
  const calendarsById = new Map(calendars.map((calendar) => [calendar.id, calendar]));
  let lastIdNumber = 0;

  function createId() {
    lastIdNumber += 1;
    return `fake-event-${lastIdNumber}`;
  }

  function getReadOnlyReason({ calendarId, isInvitation }) {
    if (!calendarsById.get(calendarId)?.allowsModifications) {
      return 'calendar';
    }
    return isInvitation ? 'invitation' : null;
  }

  function toEvent(occurrence) {
    const { id, calendarId, title, location, notes } = occurrence;
    const timing = toTiming(occurrence.span);
    const keyId = occurrence.isEdited ? `${id}/${occurrence.originalStartMs}` : id;
    return {
      key: getEventKey(keyId, timing),
      id,
      calendarId,
      title,
      location,
      notes,
      timing,
      seriesId: occurrence.rule ? id : null,
      readOnlyReason: getReadOnlyReason(occurrence),
    };
  }

  function listOccurrencesInRange(range) {
    // An all-day span is in UTC, which is less than a day from the zone of the range.
    const [fromMs, toMs] = [range.startMs - MS_PER_DAY, range.endMs + MS_PER_DAY];
    return index
      .listCandidates(fromMs, toMs)
      .flatMap((record) => listOccurrences(record, fromMs, toMs))
      .filter(({ span }) => span.startMs <= toMs && isInRange(toTiming(span), range));
  }

  function findOccurrence(event) {
    const record = index.getRecord(event.id);
    const { startMs } = toSpan(event.timing);
    const candidates = record?.rule ? listOccurrences(record, startMs, startMs) : [];
    // An occurrence that was edited since it was listed is found by its original start.
    const occurrence = record?.rule
      ? (candidates.find((item) => toEvent(item).key === event.key) ??
        candidates.find((item) => item.originalStartMs === startMs))
      : record;
    if (!occurrence) {
      throw new CalendarError('notFound', `event "${event.key}" does not exist`);
    }
    return { record, occurrence };
  }

  function assertWritable(record) {
    if (!calendarsById.has(record.calendarId)) {
      throw new CalendarError('notFound', `calendar "${record.calendarId}" does not exist`);
    }
    if (getReadOnlyReason(record)) {
      throw new CalendarError('readOnly', `event "${record.id}" is read-only`);
    }
    if (record.refusalReason) {
      throw createRefusal(record.refusalReason, `event "${record.id}" has a refusalReason`);
    }
  }

  function findWritableOccurrence(event, scope, changes) {
    const match = findOccurrence(event);
    assertWritable(match.record);
    assertValidScope(toEvent(match.occurrence), scope, changes);
    return match;
  }

  /** Stores `record` and returns its occurrence with that original start, by default the first. */
  function saveRecord(record, originalStartMs = record.span.startMs) {
    assertWritable(record);
    index.putRecord(record);
    const occurrence = listOccurrences(record, originalStartMs, originalStartMs).find(
      (item) => item.originalStartMs === originalStartMs,
    );
    return toEvent(occurrence ?? record);
  }

  function truncateRecord(record, occurrence) {
    const earlierRecord = getRecordBefore(record, occurrence);
    if (earlierRecord) {
      index.putRecord(earlierRecord);
    } else {
      index.removeRecord(record.id);
    }
  }

  function getEventDetails(event, { timeZone }) {
    const { record, occurrence } = findOccurrence(event);
    return {
      ...toEvent(occurrence),
      alarms: occurrence.alarms,
      repeat: record.rule ? classifyRule(getSeries(record), timeZone) : null,
      hasGuests: record.hasGuests,
    };
  }

  function createEvent({ timing, alarmOffsets, repeat, ...fields }, { timeZone }) {
    const span = toSpan(timing, timeZone);
    return saveRecord({
      ...fields,
      id: createId(),
      span,
      alarms: alarmOffsets.map(createRelativeAlarm),
      rule: createRule(repeat, span, timeZone),
      exceptions: [],
      hasGuests: false,
    });
  }

  function updateEvent(event, changes, { timeZone, scope }) {
    const { record, occurrence } = findWritableOccurrence(event, scope, changes);
    if (!record.rule) {
      return saveRecord(changeRecord(record, changes, timeZone));
    }
    if (scope === 'this') {
      const changedRecord = changeOccurrence(record, occurrence, changes, timeZone);
      return saveRecord(changedRecord, occurrence.originalStartMs);
    }
    const laterRecord = changeRecordFrom(record, occurrence, changes, timeZone);
    if (!getRecordBefore(record, occurrence)) {
      return saveRecord(laterRecord);
    }
    const savedEvent = saveRecord({ ...laterRecord, id: createId() });
    truncateRecord(record, occurrence);
    return savedEvent;
  }

  function deleteEvent(event, { scope } = {}) {
    const { record, occurrence } = findWritableOccurrence(event, scope);
    if (!record.rule) {
      index.removeRecord(record.id);
      return record.hasGuests ? null : record;
    }
    if (scope === 'this') {
      index.putRecord(removeOccurrence(record, occurrence));
    } else {
      truncateRecord(record, occurrence);
    }
    return null;
  }

  return {
    putRecord: index.putRecord,
    removeRecord: index.removeRecord,
    createId,
    toEvent,
    listOccurrencesInRange,
    getEventDetails,
    createEvent,
    updateEvent,
    deleteEvent,
    restoreEvent: (snapshot) => saveRecord(snapshot),
  };
}
