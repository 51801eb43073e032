import fc from 'fast-check';

import { getEventChanges, getNewEvent, hasUnsavedChanges } from '../../../util/draft/changes';
import { resolveDraft } from '../../../util/draft/draft';
import {
  createBase,
  createEdits,
  createRelativeAlarms,
  createTimedTiming,
  PROPERTY_OPTIONS,
} from './draftFixtures';

const THREE_DAY_TIMING = createTimedTiming('2027-03-09T08:00Z', '2027-03-11T16:00Z');
const ALL_DAY_TIMING = { isAllDay: true, startDateKey: '2027-03-10', endDateKey: '2027-03-11' };
const WEEKLY = { frequency: 'weekly', untilDateKey: null, occurrenceCount: null };

function getChanges(base, ...steps) {
  return getEventChanges(base, createEdits(base, ...steps));
}

describe('untouched values', () => {
  test('a rename writes only the title, whatever the timing and zone', () => {
    const timingArbitrary = fc
      .tuple(fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2029, 0) }), fc.nat(2 ** 31 - 1))
      .map(([startMs, lengthMs]) => ({ isAllDay: false, startMs, endMs: startMs + lengthMs }));
    const zoneArbitrary = fc.constantFrom('Europe/Berlin', 'Australia/Lord_Howe', 'Asia/Kathmandu');
    fc.assert(
      fc.property(timingArbitrary, zoneArbitrary, (timing, timeZone) => {
        const base = createBase({ timing }, timeZone);
        expect(getChanges(base, { title: 'Vet' })).toEqual({ title: 'Vet' });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('a rename keeps HTML notes, several alarms and a custom rule', () => {
    const base = createBase({
      notes: '<p>Bring <b>boots</b> &amp; lunch</p>',
      alarms: createRelativeAlarms(-10, -120, -1440),
      repeat: { ...WEEKLY, frequency: 'custom' },
    });
    expect(base.fields.notes).toBe('Bring boots & lunch');
    expect(getChanges(base, { title: 'Hike' })).toEqual({ title: 'Hike' });
  });

  test('a 56-hour event keeps its length when it is renamed or moved', () => {
    const base = createBase({ timing: THREE_DAY_TIMING });
    expect(resolveDraft(base, { title: 'Fair' }).durationMinutes).toBe(3360);
    expect(getChanges(base, { dateKey: '2027-03-16' }).timing).toEqual(
      createTimedTiming('2027-03-16T08:00Z', '2027-03-18T16:00Z'),
    );
  });

  test('a start in the second run of a repeated hour survives a change of duration', () => {
    const base = createBase({
      timing: createTimedTiming('2027-10-31T01:30Z', '2027-10-31T02:00Z'),
    });
    expect(getChanges(base, { durationMinutes: 60 }).timing).toEqual(
      createTimedTiming('2027-10-31T01:30Z', '2027-10-31T02:30Z'),
    );
  });

  test.each([
    ['title', { title: 'Vet' }, { title: 'Dentist' }],
    ['start', { startMinutes: 600 }, { startMinutes: 870 }],
    ['all-day switch', { isAllDay: true }, { isAllDay: false }],
    ['alarm', { alarmOffset: -5 }, { alarmOffset: null }],
    ['repeat', { repeat: WEEKLY }, { repeat: null }],
  ])('a change of the %s that is taken back leaves nothing to save', (_name, change, reversal) => {
    const base = createBase();
    expect(hasUnsavedChanges(base, createEdits(base, change))).toBe(true);
    expect(hasUnsavedChanges(base, createEdits(base, change, reversal))).toBe(false);
  });
});

describe('timing', () => {
  test('a start in a daylight-saving gap moves forward', () => {
    const draft = resolveDraft(createBase(), { dateKey: '2027-03-28', startMinutes: 150 });
    expect(draft.startMinutes).toBe(210);
    expect(draft.timing).toEqual(createTimedTiming('2027-03-28T01:30Z', '2027-03-28T02:15Z'));
  });

  test.each([
    ['2027-03-11', '2027-03-12T22:55Z'],
    ['2027-03-27', '2027-03-28T21:55Z'],
    ['2027-10-30', '2027-10-31T22:55Z'],
  ])('an edited duration on %s ends by 23:55 on the next day', (dateKey, expectedEndIso) => {
    const edits = { dateKey, durationMinutes: 2875, startMinutes: 23 * 60 };
    expect(resolveDraft(createBase(), edits).timing.endMs).toBe(Date.parse(expectedEndIso));
  });

  test('an all-day event keeps its day count on another date', () => {
    const base = createBase({ timing: ALL_DAY_TIMING }, 'America/Los_Angeles');
    expect(getChanges(base, { dayCount: 3 }, { dateKey: '2027-03-27' }).timing).toEqual({
      isAllDay: true,
      startDateKey: '2027-03-27',
      endDateKey: '2027-03-30',
    });
  });

  test('an all-day event becomes an hour from 09:00', () => {
    expect(getChanges(createBase({ timing: ALL_DAY_TIMING }), { isAllDay: false })).toEqual({
      timing: createTimedTiming('2027-03-10T08:00Z', '2027-03-10T09:00Z'),
    });
  });
});

describe('after an outside change', () => {
  test('a changed duration applies to the moved event', () => {
    const edits = createEdits(createBase(), { durationMinutes: 90 });
    const timing = createTimedTiming('2027-03-12T09:00Z', '2027-03-12T09:45Z');
    expect(getEventChanges(createBase({ timing, title: 'Renamed' }), edits)).toEqual({
      timing: createTimedTiming('2027-03-12T09:00Z', '2027-03-12T10:30Z'),
    });
  });

  test('a switch from all-day keeps its times once the event is timed', () => {
    const edits = createEdits(createBase({ timing: ALL_DAY_TIMING }), { isAllDay: false });
    const timing = createTimedTiming('2027-03-09T23:00Z', '2027-03-10T22:59Z');
    expect(getEventChanges(createBase({ timing }), edits)).toEqual({
      timing: createTimedTiming('2027-03-10T08:00Z', '2027-03-10T09:00Z'),
    });
  });

  test('a changed alarm replaces the one that the user saw', () => {
    const base = createBase({ alarms: createRelativeAlarms(-10) });
    const edits = createEdits(base, { alarmOffset: -30 });
    expect(getEventChanges(createBase({ alarms: createRelativeAlarms(-5, -10) }), edits)).toEqual({
      alarm: { fromOffsetMinutes: -10, toOffsetMinutes: -30 },
    });
  });
});

test('a cleared location is stored as null', () => {
  expect(getChanges(createBase({ location: 'Room 4' }), { location: ' ' })).toEqual({
    location: null,
  });
});

test('a copy has the stored notes and every relative alarm, and does not repeat', () => {
  const base = createBase({
    notes: '<b>Boots</b>',
    alarms: createRelativeAlarms(-1440, -10),
    repeat: WEEKLY,
  });
  expect(getNewEvent(base, createEdits(base, { alarmOffset: -30 }))).toMatchObject({
    notes: '<b>Boots</b>',
    alarmOffsets: [-30, -1440],
    repeat: null,
  });
});
