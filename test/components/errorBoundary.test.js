import { screen } from '@testing-library/react-native';

import pressByRole, { pressTab } from '../support/pressByRole';
import renderApp from '../support/renderApp';

afterEach(() => jest.restoreAllMocks());

test('a render error shows a message, and "Try again" restarts at the Timeline', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services } = await renderApp();
  Object.defineProperty(services.system, 'appVersion', {
    get() {
      throw new Error('appVersion is unavailable.');
    },
  });

  await pressTab('Settings');
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();

  await pressByRole('button', 'Try again');
  expect(screen.getByTestId('timeline-header')).toBeOnTheScreen();
});
