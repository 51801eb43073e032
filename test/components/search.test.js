import { fireEvent, screen } from '@testing-library/react-native';

import renderApp, { advanceTime, settleApp } from '../support/renderApp';
import { createTimedEvent } from '../support/scenarioEvents';

const READ_DELAY_MS = 1000;

const events = [
  createTimedEvent('Vet', '2027-01-20T10:00Z'),
  createTimedEvent('Vet again', '2028-06-20T10:00Z'),
];

async function startSlowSearch() {
  const { controls } = await renderApp({ events });
  controls.setDelay(READ_DELAY_MS);
  fireEvent.press(screen.getByRole('button', { name: 'Search' }));
  await settleApp();
  fireEvent.changeText(screen.getByTestId('search-input'), 'vet');
  await settleApp();
  return controls;
}

async function advanceByReads(readCount) {
  for (let index = 0; index < readCount; index += 1) {
    await advanceTime(READ_DELAY_MS);
    await settleApp();
  }
}

test('says that it is searching until the first result', async () => {
  await startSlowSearch();
  expect(screen.getByText('Searching…')).toBeOnTheScreen();
});

test('shows results and the covered range as ranges load', async () => {
  await startSlowSearch();
  await advanceByReads(1);
  expect(screen.getByTestId('search-status')).toHaveTextContent(
    '1 result · 11 Jan 2027 – 10 Feb 2027',
  );
});

test('loads no further range while a save is pending', async () => {
  const controls = await startSlowSearch();
  await advanceByReads(1);
  fireEvent.press(screen.getByTestId('search-result'));
  await advanceByReads(2);
  fireEvent.changeText(screen.getByTestId('title-input'), 'Vet visit');
  controls.setDelay(() => (controls.getWriteLog().length > 0 ? 60 * READ_DELAY_MS : 0));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await settleApp();
  controls.setDelay(0);
  const queryCount = controls.getQueryLog().length;
  await advanceByReads(3);
  expect(controls.getWriteLog()).toHaveLength(1);
  expect(controls.getQueryLog()).toHaveLength(queryCount);
});
