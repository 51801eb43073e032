/**
 * @typedef {object} IosOccurrence
 * @property {import('../../../util/calendar/types').CalendarEvent} event
 * @property {object} calendar
 * @property {object} nativeEvent Freshly listed: a failed save leaves an object mutated.
 * @property {object | null} metadata From `provider.getEventMetadata`.
 * @property {import('../../../util/recurrence/ruleText').Span} span
 * @property {import('../../../util/recurrence/ruleText').Series | null} series The rule, with
 *   this occurrence as its start.
 */
import { isSupportedTimeZone } from '../../../util/time/zones';
import { getReadOnlyReason } from '../calendars';
import { getEventKey, QUERY_PADDING_MS, toSpan } from '../timing';
import { readTiming } from './dates';
import { readRule } from './rules';

/** Each field is a native getter, so it is read once. Returns null for an event without a start. */
export function toEvent(nativeEvent, calendar, deviceTimeZone) {
  const timing = readTiming(nativeEvent, deviceTimeZone);
  if (!timing) {
    return null;
  }
  const { id, isDetached, organizer } = nativeEvent;
  // A detached occurrence can be moved onto the start of another one.
  const keyId = isDetached ? `${id}/${nativeEvent.originalStartDate}` : id;
  return {
    key: getEventKey(keyId, timing),
    id,
    calendarId: calendar.id,
    title: nativeEvent.title ?? '',
    location: nativeEvent.location || null,
    notes: nativeEvent.notes || null,
    timing,
    seriesId: isDetached || nativeEvent.recurrenceRule ? id : null,
    readOnlyReason: getReadOnlyReason(calendar, Boolean(organizer) && !organizer.isCurrentUser),
  };
}

export default function createEventReader({ expoCalendar, provider, getDeviceTimeZone }) {
  /** Resolves to the keys that `getEventKey` gives the declined occurrences by their instants. */
  async function loadDeclinedKeys(fromMs, toMs) {
    const occurrences = await provider.listDeclinedOccurrences(fromMs, toMs);
    return new Set(
      occurrences.map(({ id, startMs }) => getEventKey(id, { startMs: Math.round(startMs) })),
    );
  }

  async function listEvents(calendarsById, fromMs, toMs) {
    const calendarIds = [...calendarsById.keys()];
    const nativeEvents = await expoCalendar.listEvents(
      calendarIds,
      new Date(fromMs),
      new Date(toMs),
    );
    const deviceTimeZone = getDeviceTimeZone();
    const entries = nativeEvents.flatMap((nativeEvent) => {
      const calendar = calendarsById.get(nativeEvent.calendarId);
      const isShown = calendar && nativeEvent.status !== 'cancelled';
      const event = isShown && toEvent(nativeEvent, calendar, deviceTimeZone);
      return event ? [{ event, nativeEvent }] : [];
    });
    // Only an invitation can be declined, so most ranges need no second query.
    if (!entries.some(({ event, nativeEvent }) => event.readOnlyReason && nativeEvent.organizer)) {
      return entries.map(({ event }) => event);
    }
    const declinedKeys = await loadDeclinedKeys(fromMs, toMs);
    return entries
      .filter(({ event, nativeEvent }) => {
        const startMs = Date.parse(nativeEvent.startDate);
        return !declinedKeys.has(getEventKey(event.id, { startMs }));
      })
      .map(({ event }) => event);
  }

  /** Only `calendar.listEvents` returns objects whose `update` can clear a field. */
  async function listOccurrencesNear(id, calendar, startMs) {
    const nativeEvents = await calendar.listEvents(
      new Date(startMs - QUERY_PADDING_MS),
      new Date(startMs + QUERY_PADDING_MS),
    );
    return nativeEvents
      .filter((nativeEvent) => nativeEvent.id === id && nativeEvent.status !== 'cancelled')
      .map((nativeEvent) => ({
        nativeEvent,
        calendar,
        event: toEvent(nativeEvent, calendar, getDeviceTimeZone()),
      }));
  }

  /** Resolves to `{ event, nativeEvent, calendar }`, or to undefined. */
  async function findNativeEvent(event, calendar, metadata) {
    const { startMs } = toSpan(event.timing);
    const candidates = await listOccurrencesNear(event.id, calendar, startMs);
    const match = candidates.find((candidate) => candidate.event.key === event.key);
    if (match) {
      return match;
    }
    if (event.seriesId !== null) {
      // Another app may have detached this occurrence since it was listed.
      return candidates.find(({ nativeEvent }) => {
        const { originalStartDate: startDate, allDay } = nativeEvent;
        const originalTiming = readTiming({ startDate, allDay }, getDeviceTimeZone());
        return originalTiming && getEventKey(event.id, originalTiming) === event.key;
      });
    }
    return metadata && (await listOccurrencesNear(event.id, calendar, metadata.startMs))[0];
  }

  /** @returns {Promise<IosOccurrence | null>} */
  async function findOccurrence(event, calendarsById) {
    const metadata = await provider.getEventMetadata(event.id);
    const calendar = calendarsById.get(metadata?.calendarId ?? event.calendarId);
    const match = calendar && (await findNativeEvent(event, calendar, metadata));
    if (!match) {
      return null;
    }
    const deviceTimeZone = getDeviceTimeZone();
    // An event without a zone floats with the device.
    const hasOwnZone = metadata?.timeZone && isSupportedTimeZone(metadata.timeZone);
    const span = toSpan(match.event.timing, hasOwnZone ? metadata.timeZone : deviceTimeZone);
    const { recurrenceRule, isDetached, originalStartDate, allDay } = match.nativeEvent;
    const originalTiming =
      isDetached && readTiming({ startDate: originalStartDate, allDay }, deviceTimeZone);
    const series = recurrenceRule && {
      ...(originalTiming ? toSpan(originalTiming, span.timeZone) : span),
      rule: readRule(recurrenceRule, span.isAllDay, deviceTimeZone),
    };
    return { ...match, metadata, span, series: series ?? null };
  }

  return { listEvents, findOccurrence };
}
