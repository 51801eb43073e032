/**
 * A model of `EKEventStore`.
 *
 * @typedef {object} Item A stored event or series.
 * @property {object} fields The first occurrence. All-day dates float, so they are kept as UTC
 *   midnights with an exclusive end.
 * @property {{ pattern: string, count?: number, endMs?: number } | null} rule `pattern` is an
 *   RRULE without COUNT and UNTIL.
 * @property {Map<number, object | null>} exceptions Fields by original start; null when deleted.
 *
 * @typedef {object} EkEvent One occurrence: `id`, `rule`, `isDetached`, `originalStartMs` and the
 *   fields, with all-day dates as instants in the device zone.
 */
import { DateTime } from 'luxon';

import expandSeries from '../../../dev/calendar/expandSeries';
import { MS_PER_DAY } from '../../../util/time/units';

const SHARED_FIELDS = ['title', 'location', 'notes', 'alarms'];

export default function createEventKit(deviceTimeZone) {
  const items = new Map();
  let lastId = 1000;

  function toFloatingDayMs(instantMs) {
    return Date.parse(DateTime.fromMillis(instantMs, { zone: deviceTimeZone }).toISODate());
  }

  function toDeviceMs(floatingMs) {
    const dateTime = DateTime.fromMillis(floatingMs, { zone: 'UTC' });
    return dateTime.setZone(deviceTimeZone, { keepLocalTime: true }).toMillis();
  }

  /** An all-day event that ends at midnight takes in the following day. */
  function toStoredFields(event) {
    const {
      id: _id,
      rule: _rule,
      isDetached: _isDetached,
      originalStartMs: _ms,
      ...fields
    } = event;
    if (!fields.isAllDay) {
      return fields;
    }
    const endMs = toFloatingDayMs(fields.endMs) + MS_PER_DAY;
    return { ...fields, startMs: toFloatingDayMs(fields.startMs), endMs, timeZone: null };
  }

  function toDeviceFields(fields) {
    return fields.isAllDay
      ? { ...fields, startMs: toDeviceMs(fields.startMs), endMs: toDeviceMs(fields.endMs) - 1000 }
      : fields;
  }

  function toEkEvent(item, originalStartMs, fields, isDetached = false) {
    return { ...toDeviceFields(fields), id: item.id, rule: item.rule, isDetached, originalStartMs };
  }

  function listStarts({ fields, rule }, fromMs, toMs) {
    const { startMs, endMs, isAllDay } = fields;
    const timeZone = isAllDay ? 'UTC' : (fields.timeZone ?? deviceTimeZone);
    const ruleText = rule.count ? `${rule.pattern};COUNT=${rule.count}` : rule.pattern;
    const untilMs = rule.endMs && (isAllDay ? toFloatingDayMs(rule.endMs) : rule.endMs);
    const series = { startMs, endMs, timeZone, rule: ruleText };
    return expandSeries(series, fromMs, Math.min(toMs, untilMs ?? Infinity));
  }

  function listOccurrences(item, fromMs, toMs) {
    const { fields, exceptions } = item;
    const starts = item.rule
      ? listStarts(item, fromMs - MS_PER_DAY, toMs + MS_PER_DAY)
      : [fields.startMs];
    return [
      ...starts
        .filter((startMs) => !exceptions.has(startMs))
        .map((startMs) => {
          const endMs = startMs + fields.endMs - fields.startMs;
          return toEkEvent(item, startMs, { ...fields, startMs, endMs });
        }),
      ...[...exceptions]
        .filter(([, detachedFields]) => detachedFields)
        .map(([startMs, detachedFields]) => toEkEvent(item, startMs, detachedFields, true)),
    ];
  }

  /** An empty `calendarIds` selects every calendar. */
  function listEvents(calendarIds, fromMs, toMs) {
    return [...items.values()]
      .filter(({ fields }) => calendarIds.length === 0 || calendarIds.includes(fields.calendarId))
      .flatMap((item) => listOccurrences(item, fromMs, toMs))
      .filter(({ startMs, endMs }) => startMs < toMs && Math.max(startMs, endMs) > fromMs);
  }

  function getOccurrenceDateMs({ id, originalStartMs }) {
    return items.get(id).fields.isAllDay ? toDeviceMs(originalStartMs) : originalStartMs;
  }

  function putItem(id, fields, rule, exceptions = new Map()) {
    items.set(id, { id, fields, rule, exceptions });
    return toEkEvent(items.get(id), fields.startMs, fields);
  }

  function createId() {
    lastId += 1;
    return `${lastId}`;
  }

  function removeFuture(item, originalStartMs) {
    if (originalStartMs <= item.fields.startMs) {
      items.delete(item.id);
      return;
    }
    const startMs = item.fields.isAllDay ? toDeviceMs(originalStartMs) : originalStartMs;
    item.rule = { pattern: item.rule.pattern, endMs: startMs - 1000 };
    item.exceptions = new Map([...item.exceptions].filter(([ms]) => ms < originalStartMs));
  }

  /** Exceptions follow their occurrences by position while the frequency stays. */
  function carryExceptions(item, originalStartMs, newItem, changedFields) {
    const getFrequency = ({ rule }) => rule?.pattern.match(/FREQ=\w+|INTERVAL=[2-9]/g).join();
    if (item.exceptions.size === 0 || getFrequency(item) !== getFrequency(newItem)) {
      return new Map();
    }
    const lastMs = Math.max(...item.exceptions.keys());
    const oldStarts = listStarts(item, -Infinity, lastMs).filter((ms) => ms >= originalStartMs);
    const newLastMs = newItem.fields.startMs + lastMs - originalStartMs + 7 * MS_PER_DAY;
    const newStarts = listStarts(newItem, -Infinity, newLastMs);
    return new Map(
      oldStarts.flatMap((startMs, index) => {
        const fields = item.exceptions.get(startMs);
        const isCarried = fields !== undefined && index < newStarts.length;
        return isCarried ? [[newStarts[index], fields && { ...fields, ...changedFields }]] : [];
      }),
    );
  }

  function saveThis(item, event, fields) {
    if (!event.isDetached && fields.isAllDay !== item.fields.isAllDay) {
      throw new Error('iCloud corrupts an occurrence that is detached and switched in one save');
    }
    item.exceptions.set(event.originalStartMs, fields);
    return toEkEvent(item, event.originalStartMs, fields, true);
  }

  function saveFuture(item, event, fields) {
    const { originalStartMs } = event;
    const getWeekday = ({ startMs, isAllDay, timeZone }) =>
      DateTime.fromMillis(startMs, { zone: isAllDay ? 'UTC' : (timeZone ?? deviceTimeZone) })
        .weekday;
    const isDayMove =
      getWeekday(fields) !== getWeekday({ ...item.fields, startMs: originalStartMs });
    if (event.rule === item.rule && item.rule.pattern.includes('BYDAY') && isDayMove) {
      return saveThis(item, event, fields);
    }
    const pastCount = listStarts(item, -Infinity, originalStartMs - 1).length;
    const rule = event.rule?.count
      ? { ...event.rule, count: event.rule.count - pastCount }
      : event.rule;
    const changedFields = Object.fromEntries(
      SHARED_FIELDS.filter((name) => fields[name] !== item.fields[name]).map((name) => [
        name,
        fields[name],
      ]),
    );
    const exceptions = carryExceptions(item, originalStartMs, { fields, rule }, changedFields);
    removeFuture(item, originalStartMs);
    return putItem(pastCount === 0 ? item.id : createId(), fields, rule, exceptions);
  }

  /** Returns the saved `EkEvent`. */
  function saveEvent(event, isFuture) {
    if (!(event.startMs <= event.endMs)) {
      throw new Error('The start date must be before the end date.');
    }
    const fields = toStoredFields(event);
    const item = items.get(event.id);
    if (!item?.rule) {
      return putItem(event.id ?? createId(), fields, event.rule ?? null);
    }
    return isFuture ? saveFuture(item, event, fields) : saveThis(item, event, fields);
  }

  function removeEvent({ id, originalStartMs }, isFuture) {
    const item = items.get(id);
    if (!item.rule || isFuture) {
      removeFuture(item, originalStartMs);
    } else {
      item.exceptions.set(originalStartMs, null);
    }
  }

  return {
    items,
    putItem,
    listEvents,
    saveEvent,
    removeEvent,
    getOccurrenceDateMs,
    toDeviceFields,
    toDeviceMs,
    toFloatingDayMs,
  };
}
