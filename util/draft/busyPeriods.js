import { getEventTitle } from '../calendar/eventText';
import { toEpochDay } from '../time/dateKeys';
import { MS_PER_DAY, MS_PER_MINUTE } from '../time/units';
import { toWallClockMs } from '../time/zones';
import { clamp, TRACK_END_MINUTES, TRACK_START_MINUTES } from './sliderGeometry';

const MAX_OVERLAP_TITLE_LENGTH = 40;

/** A single event is matched by id, because its key changes when another app moves it. */
function isSameOccurrence(event, other) {
  return event.seriesId === null ? event.id === other?.id : event.key === other?.key;
}

/** Returns each timed event of the `DayEntry` list once, without the optional `editedEvent`. */
export function getOtherTimedEvents(entries, editedEvent) {
  const eventsByKey = new Map(entries.map(({ event }) => [event.key, event]));
  return [...eventsByKey.values()].filter(
    (event) => !event.timing.isAllDay && !isSameOccurrence(event, editedEvent),
  );
}

/** Returns the visible parts of `events`, in wall-clock minutes from the start of `dateKey`. */
export function getBusyPeriods(events, dateKey, timeZone) {
  const midnightMs = toEpochDay(dateKey) * MS_PER_DAY;
  function toTrackMinutes(instantMs) {
    const minutes = (toWallClockMs(instantMs, timeZone) - midnightMs) / MS_PER_MINUTE;
    return clamp(minutes, TRACK_START_MINUTES, TRACK_END_MINUTES);
  }
  return events
    .map(({ key, calendarId, timing }) => ({
      key,
      calendarId,
      startMinutes: toTrackMinutes(timing.startMs),
      endMinutes: toTrackMinutes(timing.endMs),
    }))
    .filter((period) => period.endMinutes > period.startMinutes);
}

/** "Overlaps Team lunch and 2 more", or null. Events that only touch do not overlap. */
export function formatOverlap(events, { startMs, endMs }) {
  const [first, ...others] = events.filter(
    ({ timing }) => timing.startMs < endMs && timing.endMs > startMs,
  );
  if (!first) {
    return null;
  }
  const suffix = others.length > 0 ? ` and ${others.length} more` : '';
  return `Overlaps ${getEventTitle(first, MAX_OVERLAP_TITLE_LENGTH)}${suffix}`;
}
