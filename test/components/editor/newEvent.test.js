import { fireEvent, screen } from '@testing-library/react-native';

import { getSettings } from '../../../store/settingsStore';
import { advanceTime, settleApp } from '../../support/renderApp';
import { HOLIDAYS, HOME, WORK } from '../../support/scenarioEvents';
import {
  createDentist,
  isEditorOpen,
  listStoredEvents,
  navigateToEditor,
  openNewEvent,
  press,
  renderCalendar,
  tapDial,
  THURSDAY,
  typeTitle,
} from './editorDriver';

async function saveWithTitle(controls, title) {
  typeTitle(title);
  await press('Save');
  return (await listStoredEvents(controls)).find((event) => event.title === title);
}

test('an event added after 23:00 stays on the chosen day', async () => {
  const { controls } = await openNewEvent({}, { now: '2027-01-11T22:20Z' });
  await tapDial('hour', 14);
  await tapDial('minute', 30);
  expect((await saveWithTitle(controls, 'Vet')).startDate).toBe('2027-01-14T13:30:00.000Z');
});

test('an all-day alarm of "1 day before" rings at 09:00', async () => {
  const { controls } = await openNewEvent();
  await press('All day', 'switch');
  await press(/^Alarm/);
  expect(screen.queryByRole('radio', { name: '15 min before' })).toBeNull();
  await press('1 day before, 09:00', 'radio');
  expect((await saveWithTitle(controls, 'Birthday')).alarms).toEqual([
    { relativeOffsetMinutes: -900 },
  ]);
  expect(getSettings()).toMatchObject({ lastAllDayAlarmOffset: -900, lastTimedAlarmOffset: null });
});

test('the next event starts with the last-used calendar and alarm, and an empty title', async () => {
  const { controls } = await openNewEvent();
  await press(/^Calendar/);
  await press('Work', 'radio');
  await press(/^Alarm/);
  await press('15 min before', 'radio');
  await saveWithTitle(controls, 'First');

  await navigateToEditor({ dateKey: THURSDAY });
  expect(screen.getByTestId('title-input')).toHaveDisplayValue('');
  expect(await saveWithTitle(controls, 'Second')).toMatchObject({
    calendarId: WORK.id,
    alarms: [{ relativeOffsetMinutes: -15 }],
  });
});

test.each([
  ['hidden', { settings: { lastCalendarId: WORK.id, hiddenCalendarIds: [WORK.id] } }],
  [
    'unsynced',
    { settings: { lastCalendarId: WORK.id }, calendars: [{ ...WORK, isAvailable: false }, HOME] },
  ],
])('a last-used calendar that is now %s is not preselected', async (_state, scenario) => {
  const { controls } = await openNewEvent(scenario);
  expect((await saveWithTitle(controls, 'Vet')).calendarId).toBe(HOME.id);
});

test('Save is disabled when no calendar is writable', async () => {
  await openNewEvent({ calendars: [HOLIDAYS] });
  typeTitle('Vet');
  expect(screen.getByText('No calendar accepts new events.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a hidden calendar must be picked by hand, and the toast says that it is hidden', async () => {
  const { controls } = await openNewEvent({ settings: { hiddenCalendarIds: [HOME.id, WORK.id] } });
  typeTitle('Vet');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  await press(/^Calendar/);
  await press(/^Work/, 'radio');
  await saveWithTitle(controls, 'Vet');
  expect(screen.getByText('Saved to Work, which is hidden')).toBeOnTheScreen();
});

describe('a suggestion', () => {
  const params = {
    dateKey: THURSDAY,
    template: { title: 'Water the plants', durationMinutes: 15 },
  };

  test('can be saved untouched', async () => {
    const { controls } = await renderCalendar();
    await navigateToEditor(params);
    await press('Save');
    expect(await listStoredEvents(controls)).toMatchObject([
      {
        title: 'Water the plants',
        startDate: '2027-01-14T10:00:00.000Z',
        endDate: '2027-01-14T10:15:00.000Z',
      },
    ]);
  });

  test('closes without a question when untouched', async () => {
    await renderCalendar();
    await navigateToEditor(params);
    await press('Cancel');
    expect(isEditorOpen()).toBe(false);
  });
});

test('a duplicate of an occurrence is a single event with its alarms and stored notes', async () => {
  const alarms = [{ relativeOffsetMinutes: -10 }, { relativeOffsetMinutes: -120 }];
  const notes = '<p>Bring <b>boots</b></p>';
  const original = createDentist({
    calendarId: WORK.id,
    rrule: 'FREQ=WEEKLY;COUNT=2',
    alarms,
    notes,
  });
  const { controls, event } = await renderCalendar({ events: [original] });
  await navigateToEditor({ duplicateOf: event });
  await press('Save');
  const copies = (await listStoredEvents(controls)).filter(({ id }) => id !== original.id);
  expect(copies).toMatchObject([
    { title: 'Dentist', calendarId: WORK.id, startDate: original.startDate, alarms, notes },
  ]);
});

test.each([0, 5000])('a double tap on Save writes once, with a %i ms store', async (delayMs) => {
  const { controls } = await openNewEvent();
  controls.setDelay(delayMs);
  typeTitle('Vet');
  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(delayMs);
  await settleApp();
  expect(controls.getWriteLog()).toHaveLength(1);
  expect(isEditorOpen()).toBe(false);
});

test('a retry carries the request id of the failed write, and the next event another', async () => {
  const { controls } = await openNewEvent();
  controls.failNextWrite();
  await saveWithTitle(controls, 'First');
  await press('Save');
  await navigateToEditor({ dateKey: THURSDAY });
  await saveWithTitle(controls, 'Second');
  const [failedId, retryId, nextId] = controls.getWriteLog().map(({ args }) => args[1].requestId);
  expect(retryId).toBe(failedId);
  expect(nextId).not.toBe(failedId);
});
