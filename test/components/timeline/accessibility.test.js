import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import renderApp, { advanceTime, settleApp } from '../../support/renderApp';
import { createTimedEvent, HOLIDAYS, HOME } from '../../support/scenarioEvents';

const OPTIONS = { now: '2027-03-08T08:00Z' };
const ROW_LABEL = 'Dentist, Thursday 11 March, 14:30 to 15:15, Room 4, Home calendar';

const dentist = createTimedEvent('Dentist', '2027-03-11T13:30Z', 45, { location: 'Room 4' });

function getRow() {
  return screen.getByRole('button', { name: /^Dentist, / });
}

function listActionLabels(element) {
  return element.props.accessibilityActions.map((action) => action.label);
}

async function runAction(element, label) {
  const { name } = element.props.accessibilityActions.find((action) => action.label === label);
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: name } });
  await settleApp();
}

async function deleteDentist() {
  await runAction(getRow(), 'Delete');
  fireEvent.press(screen.getByRole('button', { name: 'Delete event' }));
  await settleApp();
}

test('reads a row as one element', async () => {
  await renderApp({ events: [dentist] }, OPTIONS);
  expect(getRow()).toHaveAccessibleName(ROW_LABEL);
});

test('reads a day as a heading with its event count', async () => {
  await renderApp({ events: [dentist] }, OPTIONS);
  expect(screen.getByRole('heading', { name: 'Thursday 11 March, 1 event' })).toBeOnTheScreen();
});

test('offers the menu’s actions on the row', async () => {
  await renderApp({ events: [dentist] }, OPTIONS);
  expect(listActionLabels(getRow())).toEqual(['Peek', 'Edit', 'Move to…', 'Duplicate', 'Delete']);
});

test('offers no action that changes a read-only event', async () => {
  await renderApp(
    { calendars: [HOME, HOLIDAYS], events: [{ ...dentist, calendarId: HOLIDAYS.id }] },
    OPTIONS,
  );
  expect(listActionLabels(getRow())).toEqual(['Peek', 'View', 'Duplicate']);
});

test('shows the repeat icon of a series through the Peek action', async () => {
  await renderApp({ events: [{ ...dentist, rrule: 'FREQ=YEARLY' }] }, OPTIONS);
  await runAction(getRow(), 'Peek');
  expect(screen.getByLabelText('Repeats')).toBeOnTheScreen();
});

test('starts a new event from the action of a day', async () => {
  await renderApp({}, OPTIONS);
  await runAction(screen.getByRole('heading', { name: /^Thursday 11 March/ }), 'New event');
  expect(screen.getByTestId('title-input')).toBeOnTheScreen();
});

test('announces a toast and its action', async () => {
  await renderApp({ events: [dentist] }, OPTIONS);
  await deleteDentist();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Event deleted. Undo available.',
  );
});

test('offers Undo for 8 seconds', async () => {
  await renderApp({ events: [dentist] }, OPTIONS);
  await deleteDentist();
  await advanceTime(7500);
  expect(screen.getByText('Undo')).toBeOnTheScreen();
  await advanceTime(1500);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('restores an event once for a double press of Undo', async () => {
  const { controls } = await renderApp({ events: [dentist] }, OPTIONS);
  await deleteDentist();
  const undoButton = screen.getByText('Undo');
  fireEvent.press(undoButton);
  fireEvent.press(undoButton);
  await settleApp();
  expect(controls.getWriteLog().map(({ method }) => method)).toEqual([
    'deleteEvent',
    'restoreEvent',
  ]);
});

test.each([2, 3])(
  'stacks a row and keeps its title, day and time whole at font scale %i and 320 pt',
  async (fontScale) => {
    const title = 'Parents’ evening with the new teachers in the big school hall';
    await renderApp(
      { events: [createTimedEvent(title, '2027-03-10T17:00Z')] },
      { ...OPTIONS, window: { width: 320, fontScale } },
    );
    const texts = [title, 'Wed', '18:00'].map((text) =>
      within(screen.getByTestId('day-2027-03-10')).getByText(text),
    );
    expect(texts.map(({ props }) => props.numberOfLines ?? props.maxFontSizeMultiplier)).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
    expect(screen.getByTestId('day-2027-03-10')).not.toHaveStyle({ flexDirection: 'row' });
  },
);
