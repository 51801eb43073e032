import { fireEvent, screen } from '@testing-library/react-native';

import { getSettings } from '../../../store/settingsStore';
import pressByRole, { pressTab } from '../../support/pressByRole';
import renderApp, { settleApp } from '../../support/renderApp';

async function renderPicker(scenario) {
  await renderApp(scenario);
  await pressTab('Settings');
  await pressByRole('button', /Time zone/);
}

async function enterQuery(query) {
  fireEvent.changeText(screen.getByTestId('time-zone-search'), query);
  await settleApp();
}

test('lists Device first, with its zone and offset', async () => {
  await renderPicker();
  const [firstRow] = screen.getAllByRole('radio');
  expect(firstRow).toHaveTextContent('DeviceEurope/BerlinUTC+01:00');
  expect(firstRow).toBeChecked();
});

test('mounts only the rows near the screen', async () => {
  await renderPicker();
  expect(screen.getAllByRole('radio').length).toBeLessThan(40);
});

test('saves a zone and returns to Settings', async () => {
  await renderPicker();
  await enterQuery('mumbai');
  await pressByRole('radio', /Mumbai · Asia\/Kolkata/);
  expect(getSettings().timeZone).toBe('Asia/Kolkata');
  expect(screen.getByRole('button', { name: /Time zone/ })).toHaveTextContent(/Kolkata/);
});

test('shows the chosen zone below Device, and can return to Device', async () => {
  await renderPicker({ settings: { timeZone: 'Asia/Tokyo' } });
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Tokyo/);
  await pressByRole('radio', /Device/);
  expect(getSettings().timeZone).toBe('device');
});

test('selects Device when the runtime rejects the stored zone', async () => {
  await renderPicker({ settings: { timeZone: 'Mars/Olympus_Mons' } });
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Device/);
});

test('says when no zone matches', async () => {
  await renderPicker();
  await enterQuery('Atlantis');
  expect(screen.getByText('No time zone found')).toBeOnTheScreen();
});
