import { act, screen } from '@testing-library/react-native';

import pressByRole, { pressTab } from '../support/pressByRole';
import renderApp, { advanceTime, setAppState } from '../support/renderApp';
import { HOME } from '../support/scenarioEvents';

const SENSOR_COUNT = 2;

test('runs the sensors only while the Timeline tab is selected', async () => {
  const { controls } = await renderApp();
  expect(controls.getSensorSubscriptionCount()).toBe(SENSOR_COUNT);
  await pressTab('Settings');
  expect(controls.getSensorSubscriptionCount()).toBe(0);
  await pressTab('Timeline');
  expect(controls.getSensorSubscriptionCount()).toBe(SENSOR_COUNT);
});

test('stops the sensors while the editor is open', async () => {
  const { controls } = await renderApp({ calendars: [HOME] });
  await pressByRole('button', 'New event');
  expect(controls.getSensorSubscriptionCount()).toBe(0);
  await pressByRole('button', 'Cancel');
  expect(controls.getSensorSubscriptionCount()).toBe(SENSOR_COUNT);
});

test('stops the sensors while the app is in the background', async () => {
  const { controls } = await renderApp();
  await setAppState('background');
  expect(controls.getSensorSubscriptionCount()).toBe(0);
  await setAppState('active');
  expect(controls.getSensorSubscriptionCount()).toBe(SENSOR_COUNT);
});

test('stops the sensors when calendar access is revoked', async () => {
  const { controls } = await renderApp();
  act(() => controls.setPermission('denied'));
  await advanceTime(1000);
  expect(controls.getSensorSubscriptionCount()).toBe(0);
});

test('stops the sensors when the app unmounts', async () => {
  const { controls } = await renderApp();
  screen.unmount();
  expect(controls.getSensorSubscriptionCount()).toBe(0);
});

test('leaves the proximity sensor off after its switch is turned off', async () => {
  const { controls } = await renderApp();
  await pressTab('Settings');
  await pressByRole('switch', 'Cover for the time');
  await pressTab('Timeline');
  expect(controls.getSensorSubscriptionCount()).toBe(SENSOR_COUNT - 1);
});
