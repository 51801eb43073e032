import { getEventChanges } from '../../../util/draft/changes';
import { createBase, createEdits, createRelativeAlarms, createTimedTiming } from './draftFixtures';

const ALL_DAY = { isAllDay: true, startDateKey: '2027-03-10', endDateKey: '2027-03-11' };

function getSwitchChanges(source) {
  const base = createBase(source);
  return getEventChanges(base, createEdits(base, { isAllDay: !base.fields.isAllDay }));
}

test('moves a stored "1 day before" to 09:00 when the event becomes all-day', () => {
  expect(getSwitchChanges({ alarms: createRelativeAlarms(-1440) }).alarm).toEqual({
    fromOffsetMinutes: -1440,
    toOffsetMinutes: -900,
  });
});

test('keeps a stored "1 day before" a day ahead when the event becomes timed', () => {
  expect(getSwitchChanges({ timing: ALL_DAY, alarms: createRelativeAlarms(-900) }).alarm).toEqual({
    fromOffsetMinutes: -900,
    toOffsetMinutes: -1440,
  });
});

test('leaves other alarms alone', () => {
  expect(getSwitchChanges({ alarms: createRelativeAlarms(-120) })).not.toHaveProperty('alarm');
});

test('leaves the alarms of an event with a location alarm alone', () => {
  const alarms = [...createRelativeAlarms(-1440), { type: 'location', offsetMinutes: null }];
  expect(getSwitchChanges({ alarms })).not.toHaveProperty('alarm');
});

test.each([
  ['a weekend away', '2027-03-14T16:00+01:00', '2027-03-15'],
  ['a late party', '2027-03-13T02:00+01:00', '2027-03-13'],
])('keeps the days of %s from Friday 18:00', (_, endIso, endDateKey) => {
  const timing = createTimedTiming('2027-03-12T18:00+01:00', endIso);
  expect(getSwitchChanges({ timing }).timing).toEqual({
    isAllDay: true,
    startDateKey: '2027-03-12',
    endDateKey,
  });
});
