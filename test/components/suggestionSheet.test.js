import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import pressByRole from '../support/pressByRole';
import renderApp, { advanceTime, settleApp } from '../support/renderApp';

async function emitShake(controls) {
  act(() => controls.emitShake());
  await settleApp();
}

function getSuggestionLabel() {
  return screen.getByTestId('suggestion').props['aria-label'];
}

test('a shake opens the sheet with a sound', async () => {
  const { controls } = await renderApp();
  await emitShake(controls);
  expect(screen.getByTestId('suggestion')).toHaveTextContent(/^.+ — \d/);
  expect(controls.getFeedbackLog()).toEqual([{ type: 'sound', name: 'shake' }]);
});

test('a shake opens the sheet although the sound fails', async () => {
  const configureServices = ({ feedback }) =>
    jest.spyOn(feedback, 'playSound').mockRejectedValue(new Error('No audio session.'));
  const { controls } = await renderApp({}, { configureServices });
  await emitShake(controls);
  expect(screen.getByTestId('suggestion')).toBeOnTheScreen();
});

test('a shake does nothing while a sheet is open', async () => {
  const { controls } = await renderApp();
  await pressByRole('button', /Pip/);
  const label = getSuggestionLabel();
  await emitShake(controls);
  expect(getSuggestionLabel()).toBe(label);
  expect(controls.getFeedbackLog()).toEqual([]);
});

test('a second shake counts only after 1.5 s', async () => {
  const { controls } = await renderApp();
  await emitShake(controls);
  await pressByRole('button', 'Close');
  await emitShake(controls);
  expect(screen.queryByTestId('suggestion')).toBeNull();
  await advanceTime(1500);
  await emitShake(controls);
  expect(screen.getByTestId('suggestion')).toBeOnTheScreen();
});

test('"Another" shows and announces a different suggestion', async () => {
  await renderApp();
  await pressByRole('button', /Pip/);
  const firstLabel = getSuggestionLabel();
  await pressByRole('button', 'Another');
  expect(getSuggestionLabel()).not.toBe(firstLabel);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(getSuggestionLabel());
});
