import { screen, within } from '@testing-library/react-native';

import { createTimedEvent, HOLIDAYS, WORK } from '../../support/scenarioEvents';
import {
  adjust,
  createDentist,
  isEditorOpen,
  listStoredEvents,
  navigateToEditor,
  openSavedEvent,
  press,
  renderCalendar,
  typeTitle,
} from './editorDriver';

const THREE_ALARMS = [-10, -120, -1440].map((relativeOffsetMinutes) => ({ relativeOffsetMinutes }));

function getWrittenChanges(controls) {
  return controls.getWriteLog().map(({ args }) => args[1]);
}

test('saving without a change writes nothing', async () => {
  const { controls } = await openSavedEvent(createDentist());
  await press('Save');
  expect(controls.getWriteLog()).toEqual([]);
  expect(isEditorOpen()).toBe(false);
});

test('values that the editor cannot produce show as they are and survive a rename', async () => {
  const overrides = { alarms: THREE_ALARMS, notes: '<p>Bring <b>boots</b> &amp; lunch</p>' };
  const { controls } = await openSavedEvent(
    createTimedEvent('Fair', '2027-01-14T10:07+01:00', 3360, overrides),
  );
  expect(screen.getByLabelText('Minute 07')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ends at 18:07 2 days later')).toBeOnTheScreen();
  expect(screen.getByTestId('duration-value')).toHaveTextContent('2 days 8 h');
  expect(screen.getByText('10 min before +2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Bring boots & lunch');

  typeTitle('Trade fair');
  await press('Save');
  expect(getWrittenChanges(controls)).toEqual([{ title: 'Trade fair' }]);
});

test('a 5,000-character title and 1 MB of notes survive a change of duration', async () => {
  const text = { title: 'a'.repeat(5000), notes: 'Agenda. '.repeat(125_000) };
  const { controls } = await openSavedEvent(createDentist(text));
  expect(screen.getByText(/These notes are too long/)).toBeOnTheScreen();
  adjust('Duration', 'increment');
  await press('Save');
  expect(getWrittenChanges(controls).map(Object.keys)).toEqual([['timing']]);
});

test('removing the nearest alarm keeps the others', async () => {
  const { controls } = await openSavedEvent(createDentist({ alarms: THREE_ALARMS }));
  await press(/^Alarm/);
  await press('None', 'radio');
  await press('Save');
  expect((await listStoredEvents(controls))[0].alarms).toEqual(THREE_ALARMS.slice(1));
});

test.each([
  ['Alarm', { alarms: [{ type: 'location' }] }, /location alarm/],
  ['Repeat', { rrule: 'FREQ=WEEKLY;BYDAY=TU,TH' }, /Set in another app/],
])('the %s row is locked when a rewrite would damage it', async (label, overrides, reason) => {
  await openSavedEvent(createDentist(overrides));
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: new RegExp(`^${label}`) })).toBeNull();
});

test('the calendar can be changed where the platform allows it', async () => {
  const { controls } = await openSavedEvent(createDentist());
  await press(/^Calendar/);
  expect(screen.queryByRole('radio', { name: HOLIDAYS.title })).toBeNull();
  await press(WORK.title, 'radio');
  await press('Save');
  expect(getWrittenChanges(controls)).toEqual([{ calendarId: WORK.id }]);
});

test('the Calendar row is locked, with the reason, where the platform cannot move events', async () => {
  const { controls, event } = await renderCalendar({ events: [createDentist()] });
  controls.setCapabilities({ canChangeCalendar: false });
  await navigateToEditor({ event });
  expect(screen.getByText(/can’t move a saved event/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Calendar/ })).toBeNull();
});

test('a changed rule of a series saves only with "This and future"', async () => {
  const { controls } = await openSavedEvent(createDentist({ rrule: 'FREQ=WEEKLY' }));
  await press(/^Repeat/);
  await press('Monthly', 'radio');
  await press('Save');
  expect(screen.queryByRole('button', { name: 'This event' })).toBeNull();
  await press('This and future');
  expect(controls.getWriteLog()[0].args.slice(1)).toMatchObject([
    { repeat: { frequency: 'monthly' } },
    { scope: 'future' },
  ]);
});

test('a refused change keeps the draft and offers the phone’s calendar', async () => {
  await openSavedEvent(createDentist({ rrule: 'FREQ=WEEKLY', refusalReason: 'laterEdits' }));
  typeTitle('Vet');
  await press('Save');
  await press('This and future');
  expect(screen.getByRole('button', { name: 'Open phone calendar' })).toBeOnTheScreen();
  await press('Close');
  expect(screen.getByTestId('title-input')).toHaveDisplayValue('Vet');
});

test('deleting closes the editor without asking about unsaved changes', async () => {
  const { controls } = await openSavedEvent(createDentist());
  typeTitle('Vet');
  await press('Delete');
  await press('Delete event');
  expect(await listStoredEvents(controls)).toEqual([]);
  expect(isEditorOpen()).toBe(false);
});

test.each([
  ['in a read-only calendar', { calendarId: HOLIDAYS.id }, /view-only/],
  ['that is an invitation', { isInvitation: true }, /Only its organiser/],
])('an event %s is a card with no way to change it', async (_kind, overrides, reason) => {
  await openSavedEvent(createDentist({ ...overrides, alarms: THREE_ALARMS }));
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.getByText('Thu 14 Jan, 14:30 – 15:15')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  expect(
    within(screen.getByTestId('event-card')).queryAllByRole(/button|switch|adjustable/),
  ).toHaveLength(0);
});
