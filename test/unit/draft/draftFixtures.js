import { createDraftBase, mergeEdits } from '../../../util/draft/draft';

export const BERLIN = 'Europe/Berlin';
export const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 200 };

export function createTimedTiming(startIso, endIso) {
  return { isAllDay: false, startMs: Date.parse(startIso), endMs: Date.parse(endIso) };
}

export function createRelativeAlarms(...offsets) {
  return offsets.map((offsetMinutes) => ({ type: 'relative', offsetMinutes }));
}

/** Returns the base of an event on Thursday 11 March 2027, 14:30 to 15:15 in Berlin. */
export function createBase(overrides, timeZone = BERLIN) {
  const source = {
    calendarId: 'home',
    title: 'Dentist',
    location: null,
    notes: null,
    timing: createTimedTiming('2027-03-11T13:30Z', '2027-03-11T14:15Z'),
    alarms: [],
    repeat: null,
    ...overrides,
  };
  return createDraftBase(source, timeZone);
}

/** Returns the edits after the user has entered each of `steps` in turn. */
export function createEdits(base, ...steps) {
  return steps.reduce((edits, values) => mergeEdits(base, edits, values), {});
}
