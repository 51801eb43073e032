/**
 * @typedef {{ event: object, startMs: number, text: string, notesText: string }} SearchRecord
 * @typedef {{ upcoming: SearchRecord[], past: SearchRecord[] }} SearchPage
 *   Both lists start with the record nearest to now.
 */
import { getStartMs } from '../calendar/timing';
import normalizeForSearch from '../text/normalizeForSearch';
import toPlainText from '../text/toPlainText';

function isPast({ timing }, { nowMs, todayKey }) {
  return timing.isAllDay ? timing.endDateKey <= todayKey : timing.endMs < nowMs;
}

/** Does the costly work on the events of one range once, so that a keystroke only scans text. */
export function createSearchPage(events, { nowMs, todayKey, timeZone }) {
  // The occurrences of a series repeat their notes, which can be long.
  const textByNotes = new Map([[null, '']]);
  function getNotesText(notes) {
    if (!textByNotes.has(notes)) {
      textByNotes.set(notes, normalizeForSearch(toPlainText(notes)));
    }
    return textByNotes.get(notes);
  }

  const records = events
    .map((event) => ({
      event,
      startMs: getStartMs(event.timing, timeZone),
      text: normalizeForSearch(`${event.title}\n${event.location ?? ''}`),
      notesText: getNotesText(event.notes),
    }))
    .sort((first, second) => first.startMs - second.startMs);

  return {
    upcoming: records.filter(({ event }) => !isPast(event, { nowMs, todayKey })),
    past: records.filter(({ event }) => isPast(event, { nowMs, todayKey })).reverse(),
  };
}

/**
 * Returns the events that contain every word of `queryText`. A series appears once: at its next
 * matching occurrence, or else at its latest.
 *
 * @param {SearchPage[]} pages In the order of `listSearchRanges`.
 * @param {number} [maxResultCount] The scan stops here, so that one typed letter costs little.
 */
export function searchEvents(pages, queryText, maxResultCount = Infinity) {
  const words = normalizeForSearch(queryText).split(/\s+/).filter(Boolean);
  const foundIds = new Set();

  function collectMatches(listName) {
    const events = [];
    for (const page of pages) {
      for (const { event, text, notesText } of page[listName]) {
        if (foundIds.size === maxResultCount) {
          return events;
        }
        const isMatch = words.every((word) => text.includes(word) || notesText.includes(word));
        const id = event.seriesId ?? event.key;
        if (isMatch && !foundIds.has(id)) {
          foundIds.add(id);
          events.push(event);
        }
      }
    }
    return events;
  }

  if (words.length === 0) {
    return { upcoming: [], past: [] };
  }
  return { upcoming: collectMatches('upcoming'), past: collectMatches('past') };
}
