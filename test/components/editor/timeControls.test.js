import { screen, within } from '@testing-library/react-native';

import { createAllDayEvent, createTimedEvent } from '../../support/scenarioEvents';
import {
  adjust,
  createDentist,
  getAdjustable,
  openNewEvent,
  openSavedEvent,
  press,
  tapDial,
  THURSDAY,
} from './editorDriver';

const HIDDEN = { includeHiddenElements: true };

test.each([
  ['Start hour', 'increment', '15:30'],
  ['Start time', 'decrement', '14:25'],
  ['Duration', 'increment', '50 min'],
])('a screen reader adjusts "%s"', async (name, actionName, expectedText) => {
  await openSavedEvent(createDentist());
  adjust(name, actionName);
  expect(getAdjustable(name)).toHaveAccessibilityValue({ text: expectedText });
});

test('the dial switches to minutes by itself, and the readout switches back', async () => {
  await openNewEvent();
  await tapDial('hour', 7);
  expect(getAdjustable('Start minute')).toHaveAccessibilityValue({ text: '07:00' });
  await press('Hour 07');
  expect(getAdjustable('Start hour')).toBeOnTheScreen();
});

test.each([
  [true, '14', '02'],
  [false, '2pm', '2am'],
])('with uses24hourClock %p the dial reads %p and %p', async (uses24hourClock, outer, inner) => {
  await openNewEvent({ uses24hourClock });
  expect(screen.getByTestId('hour-14', HIDDEN)).toHaveTextContent(outer);
  expect(screen.getByTestId('hour-2', HIDDEN)).toHaveTextContent(inner);
});

test('the duration cannot be stepped below 5 minutes', async () => {
  await openSavedEvent(createTimedEvent('Pills', `${THURSDAY}T08:00+01:00`, 5));
  adjust('Duration', 'decrement');
  expect(getAdjustable('Duration')).toHaveAccessibilityValue({ text: '5 min' });
  expect(screen.getByRole('button', { name: '5 minutes shorter' })).toBeDisabled();
});

test('the duration cannot be stepped past 23:55 on the next day', async () => {
  await openSavedEvent(createTimedEvent('Crossing', `${THURSDAY}T23:00+01:00`, 1490));
  await press('5 minutes longer');
  expect(screen.getByLabelText('Ends at 23:55 next day')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '5 minutes longer' })).toBeDisabled();
});

test('an overlap is named once the draft reaches the other event', async () => {
  const lunch = createTimedEvent('Team lunch', `${THURSDAY}T12:00+01:00`);
  await openNewEvent({ events: [lunch, createAllDayEvent('Holiday', THURSDAY, '2027-01-15')] });
  expect(screen.queryByText(/^Overlaps/)).toBeNull();
  await press('5 minutes longer');
  expect(screen.getByText('Overlaps Team lunch')).toBeOnTheScreen();
});

test.each([2, 3])('Save stays outside the scrolling page at font scale %i', async (fontScale) => {
  const { controls } = await openSavedEvent(createDentist({ title: 'Word '.repeat(12) }), {
    window: { width: 320, fontScale },
  });
  const page = within(screen.getByTestId('editor-scroll'));
  expect(page.queryByRole('button', { name: 'Save' })).toBeNull();
  expect(screen.queryByText('Edit event')).toBeNull();
  await press('5 minutes longer');
  expect(page.getByTestId('duration-value')).toHaveTextContent('50 min');
  await press('Save');
  expect(controls.getWriteLog()).toHaveLength(1);
});
