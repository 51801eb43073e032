import { formatAlarm, formatAlarmSummary, getAlarmChoices } from '../../../util/draft/alarms';
import { getEventChanges, getNewEvent } from '../../../util/draft/changes';
import { resolveDraft } from '../../../util/draft/draft';
import { createBase, createEdits, createRelativeAlarms } from './draftFixtures';

const DISPLAY = { uses24hourClock: true };

test.each([
  [null, false, 'None'],
  [0, false, 'At start'],
  [-10, false, '10 min before'],
  [-60, false, '1 h before'],
  [-1440, false, '1 day before'],
  [15, false, '15 min after'],
  [-1440, true, '1 day before, 00:00'],
  [-2340, true, '2 days before, 09:00'],
  [540, true, 'On the day, 09:00'],
])('formats offset %p with isAllDay %p as %p', (offsetMinutes, isAllDay, expected) => {
  expect(formatAlarm(offsetMinutes, isAllDay, DISPLAY)).toBe(expected);
});

test('an all-day event has no minute or hour choices', () => {
  expect(getAlarmChoices(true).map((offset) => formatAlarm(offset, true, DISPLAY))).toEqual([
    'None',
    'At start, 00:00',
    '1 day before, 09:00',
  ]);
});

test('a stored offset is offered among the usual ones', () => {
  expect(getAlarmChoices(false, -10)).toEqual([null, 0, -5, -10, -15, -30, -60, -1440]);
});

test('"1 day before" rings at 09:00 once the event becomes all-day', () => {
  const base = createBase();
  const edits = createEdits(base, { alarmOffset: -1440 }, { isAllDay: true });
  expect(getNewEvent(base, edits).alarmOffsets).toEqual([-900]);
});

test('a new event starts with the last-used alarm of its kind', () => {
  const base = createBase({ defaultAlarmOffsets: { timed: -15, allDay: -900 } });
  expect(getNewEvent(base, {}).alarmOffsets).toEqual([-15]);
  expect(getNewEvent(base, { isAllDay: true }).alarmOffsets).toEqual([-900]);
  expect(getNewEvent(base, createEdits(base, { alarmOffset: null })).alarmOffsets).toEqual([]);
});

describe('an event with three alarms', () => {
  const base = createBase({ alarms: createRelativeAlarms(-120, -10, -1440) });

  test('shows the nearest one and counts the others', () => {
    expect(formatAlarmSummary(resolveDraft(base, {}), DISPLAY)).toBe('10 min before +2');
  });

  test('loses only the nearest one when the alarm is removed', () => {
    const edits = createEdits(base, { alarmOffset: null });
    expect(formatAlarmSummary(resolveDraft(base, edits), DISPLAY)).toBe('2 other alarms');
    expect(getEventChanges(base, edits)).toEqual({
      alarm: { fromOffsetMinutes: -10, toOffsetMinutes: null },
    });
  });
});
