/** Builds the objects that expo-calendar's `createEvent` and `update` take. */
import createRefusal from '../../../util/recurrence/createRefusal';
import { countDaysMoved } from '../../../util/recurrence/moveSeries';
import {
  createRule,
  getLastWallClockStartMs,
  isAnchoredToStart,
} from '../../../util/recurrence/repeat';
import { changeSeries } from '../../../util/recurrence/splitSeries';
import { pickTextChanges } from '../changes';
import { getChangedSpan, toSpan } from '../timing';
import { getDateFields } from './dates';
import { createNativeAlarm, getChangedAlarms, toWritableAlarm } from './nativeAlarms';
import { toNativeRule } from './rules';

function getRuleField(repeat, span, { timeZone, deviceTimeZone }) {
  const rule = createRule(repeat, span, timeZone);
  return rule ? { recurrenceRule: toNativeRule({ ...span, rule }, deviceTimeZone) } : {};
}

/** @param {{ timeZone: string, deviceTimeZone: string }} zones */
export function getCreateFields(newEvent, zones) {
  const { timing } = newEvent;
  return {
    ...pickTextChanges(newEvent),
    ...getDateFields(timing, zones.deviceTimeZone),
    allDay: timing.isAllDay,
    ...(!timing.isAllDay && { timeZone: zones.timeZone }),
    alarms: newEvent.alarmOffsets.map(createNativeAlarm),
    ...getRuleField(newEvent.repeat, toSpan(timing, zones.timeZone), zones),
  };
}

/** The zone and the URL come from `metadata`: expo-calendar abbreviates one and decodes the other. */
export function createSnapshot({ event, nativeEvent, metadata }) {
  const { title, location, notes, timing } = event;
  const { availability, alarms } = nativeEvent;
  const fields = {
    title,
    location,
    notes,
    allDay: timing.isAllDay,
    timeZone: timing.isAllDay ? null : (metadata?.timeZone ?? null),
    url: metadata?.url ?? nativeEvent.url ?? null,
    availability: availability === 'notSupported' ? null : availability,
    alarms: (alarms ?? []).map(toWritableAlarm),
  };
  return { fields, timing };
}

/** EventKit moves a whole series to another calendar, and cannot continue from a detached event. */
function assertFutureIsSafe({ event, nativeEvent, metadata }, changes) {
  if (nativeEvent.isDetached) {
    throw createRefusal('editedOccurrence', `event "${event.key}" is detached`);
  }
  const isFirst = Math.round(metadata?.startMs) === Date.parse(nativeEvent.startDate);
  if (changes.calendarId && !isFirst) {
    throw createRefusal('seriesCalendar', `event "${event.key}" is not the first occurrence`);
  }
}

/** Returns the `recurrenceRule` field for scope `future`, present only when it has to change. */
function getFutureRuleField({ series }, span, { timing, repeat }, zones) {
  const change = { fromSpan: series, toSpan: timing && span, repeat };
  const changedSeries = changeSeries(series, change, zones.timeZone);
  if (repeat === undefined) {
    if (countDaysMoved(series, span) !== 0 && series.rule.includes(';BY')) {
      throw createRefusal('dayMove', `EventKit would move one occurrence of "${series.rule}"`);
    }
    const lastStartMs = getLastWallClockStartMs({ ...span, rule: series.rule });
    if (lastStartMs === getLastWallClockStartMs(changedSeries) && !hasNewUntilType(series, span)) {
      return {};
    }
    if (!isAnchoredToStart(series)) {
      throw createRefusal('complexRule', `the end of "${series.rule}" cannot be moved`);
    }
  }
  return { recurrenceRule: toNativeRule(changedSeries, zones.deviceTimeZone) };
}

/** UNTIL is a date for an all-day series and an instant for a timed one. */
function hasNewUntilType(series, span) {
  return series.isAllDay !== span.isAllDay && series.rule.includes('UNTIL');
}

/** An event that becomes all-day loses its zone, so that EventKit reads its dates on the device. */
function getZoneFields(span, { isAllDay, timeZone }) {
  if (isAllDay !== span.isAllDay) {
    return { allDay: isAllDay, timeZone: isAllDay ? null : timeZone };
  }
  return timeZone === span.timeZone ? {} : { timeZone };
}

/** Returns only the fields that `changes` concerns. Throws `refused` for an unsafe change. */
export function getUpdateFields(occurrence, changes, isFuture, zones) {
  const { nativeEvent, span } = occurrence;
  const { calendarId, timing, alarm } = changes;
  if (isFuture) {
    assertFutureIsSafe(occurrence, changes);
  }
  const changedSpan = getChangedSpan(span, isFuture ? { timing } : changes, zones.timeZone);
  return {
    ...pickTextChanges(changes),
    ...(calendarId && { calendarId }),
    ...(timing && getDateFields(timing, zones.deviceTimeZone)),
    ...getZoneFields(span, changedSpan),
    ...(alarm && { alarms: getChangedAlarms(nativeEvent.alarms ?? [], alarm) }),
    ...(isFuture
      ? getFutureRuleField(occurrence, changedSpan, changes, zones)
      : getRuleField(changes.repeat, changedSpan, zones)),
  };
}
