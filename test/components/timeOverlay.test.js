import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { showTimeOverlay } from '../../store/timeOverlayStore';
import pressByRole, { pressTab } from '../support/pressByRole';
import renderApp, { advanceTime, setAppState } from '../support/renderApp';

function queryOverlay() {
  return screen.queryByTestId('time-overlay');
}

/** Returns a function that sends a proximity reading and then advances the time. */
async function renderWithSensor(scenario) {
  const { controls } = await renderApp(scenario);
  return async (isNear, durationMs = 0) => {
    act(() => controls.setProximity(isNear));
    await advanceTime(durationMs);
  };
}

describe('where the screen stays on under the hand, as on Android', () => {
  test('appears after a near reading of 300 ms', async () => {
    const setProximity = await renderWithSensor();
    await setProximity(true, 299);
    expect(queryOverlay()).toBeNull();
    await advanceTime(1);
    expect(queryOverlay()).toBeOnTheScreen();
  });

  test('ignores a shorter near reading', async () => {
    const setProximity = await renderWithSensor();
    await setProximity(true, 200);
    await setProximity(false, 1000);
    expect(queryOverlay()).toBeNull();
  });

  test('disappears on the far reading', async () => {
    const setProximity = await renderWithSensor();
    await setProximity(true, 1000);
    await setProximity(false);
    expect(queryOverlay()).toBeNull();
  });

  test('disappears after 3 s although near readings continue', async () => {
    const setProximity = await renderWithSensor();
    await setProximity(true, 300);
    await setProximity(true, 2999);
    expect(queryOverlay()).toBeOnTheScreen();
    await setProximity(true, 1);
    expect(queryOverlay()).toBeNull();
  });

  test('does not appear after the user has left the Timeline', async () => {
    const setProximity = await renderWithSensor();
    await setProximity(true);
    await pressTab('Settings');
    await advanceTime(1000);
    expect(queryOverlay()).toBeNull();
  });

  test('does not appear behind an open sheet', async () => {
    const setProximity = await renderWithSensor();
    await pressByRole('button', /Pip/);
    await setProximity(true, 1000);
    expect(queryOverlay()).toBeNull();
  });
});

describe('where the screen is blank under the hand, as on iOS', () => {
  const SCENARIO = { isScreenBlankedWhenNear: true };

  test('shows for 3 s after the far reading', async () => {
    const setProximity = await renderWithSensor(SCENARIO);
    await setProximity(true, 1000);
    expect(queryOverlay()).toBeNull();
    await setProximity(false, 2999);
    expect(queryOverlay()).toBeOnTheScreen();
    await advanceTime(1);
    expect(queryOverlay()).toBeNull();
  });

  test('ignores a far reading that follows no near one', async () => {
    const setProximity = await renderWithSensor(SCENARIO);
    await setProximity(false);
    expect(queryOverlay()).toBeNull();
  });
});

test('the accessibility action of the header shows it for 3 s', async () => {
  await renderApp();
  fireEvent(screen.getByTestId('month-button'), 'accessibilityAction', {
    nativeEvent: { actionName: 'showTime' },
  });
  await advanceTime(2999);
  expect(queryOverlay()).toBeOnTheScreen();
  await advanceTime(1);
  expect(queryOverlay()).toBeNull();
});

test('disappears when the app goes to the background', async () => {
  await renderApp();
  act(showTimeOverlay);
  await setAppState('background');
  expect(queryOverlay()).toBeNull();
});

test('shows and announces the time and date of the chosen zone', async () => {
  await renderApp({ uses24hourClock: false, settings: { timeZone: 'Pacific/Honolulu' } });
  act(showTimeOverlay);
  expect(screen.getByText('11:35 pm')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '11:35 pm, Sunday 10 January, Honolulu time',
  );
});
