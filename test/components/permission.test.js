import { act, screen } from '@testing-library/react-native';

import pressByRole from '../support/pressByRole';
import renderApp, { advanceTime, setAppState } from '../support/renderApp';

test('opens the Timeline once access is granted', async () => {
  await renderApp({ permission: 'undetermined', permissionResponse: 'granted' });
  await pressByRole('button', 'Allow calendar access');
  expect(screen.getByTestId('timeline-header')).toBeOnTheScreen();
});

test('opens the system settings after a denial', async () => {
  const { controls } = await renderApp({ permission: 'denied' });
  await pressByRole('button', 'Open Settings');
  expect(controls.getSystemLog().at(-1).type).toBe('openSettings');
});

test('rechecks access when the app returns to the foreground', async () => {
  const { controls } = await renderApp({ permission: 'denied' });
  await setAppState('background');
  controls.setPermission('granted');
  await setAppState('active');
  expect(screen.getByTestId('timeline-header')).toBeOnTheScreen();
});

test('returns to the permission screen when access is revoked', async () => {
  const { controls } = await renderApp();
  act(() => controls.setPermission('denied'));
  await advanceTime(1000);
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(screen.queryByTestId('timeline-header')).toBeNull();
});
