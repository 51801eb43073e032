import { screen } from '@testing-library/react-native';

import { getSettings } from '../../../store/settingsStore';
import pressByRole, { pressTab } from '../../support/pressByRole';
import renderApp, { advanceTime } from '../../support/renderApp';
import { HOLIDAYS, HOME, WORK } from '../../support/scenarioEvents';

async function renderSettings(scenario, options) {
  const app = await renderApp(scenario, options);
  await pressTab('Settings');
  return app;
}

test('applies a theme to the native window at once', async () => {
  const { controls } = await renderSettings();
  await pressByRole('radio', 'Slate');
  expect(screen.getByRole('radio', { name: 'Slate' })).toBeChecked();
  expect(controls.getSystemLog().at(-1)).toEqual({ type: 'setWindowColor', value: '#252C35' });
});

test('lists calendars under their accounts', async () => {
  const family = { ...HOME, id: 'family', title: 'Family' };
  await renderSettings({ calendars: [HOME, WORK, family] });
  const texts = screen.getAllByText(/^(iCloud|Exchange|Home|Work|Family)$/);
  expect(texts.map(({ props }) => props.children)).toEqual([
    'iCloud',
    'Home',
    'Family',
    'Exchange',
    'Work',
  ]);
});

test('hides and shows one calendar without changing the others', async () => {
  await renderSettings({
    calendars: [HOME, WORK, HOLIDAYS],
    settings: { hiddenCalendarIds: [WORK.id] },
  });
  await pressByRole('switch', 'Holidays');
  expect(getSettings().hiddenCalendarIds).toEqual([WORK.id, HOLIDAYS.id]);
  await pressByRole('switch', 'Work');
  expect(getSettings().hiddenCalendarIds).toEqual([HOLIDAYS.id]);
});

test('explains a calendar that the phone hides instead of offering a switch', async () => {
  await renderSettings({ calendars: [HOME, { ...WORK, isAvailable: false }] });
  expect(screen.getByText(/Hidden or not synced on this phone/)).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Work' })).toBeNull();
});

test('says what to do when the phone has no calendars', async () => {
  await renderSettings({ calendars: [] });
  expect(screen.getByText(/its calendars appear here/)).toBeOnTheScreen();
});

test('loads the calendars again after a failure', async () => {
  const configureServices = ({ calendar }) =>
    jest.spyOn(calendar, 'listCalendars').mockRejectedValue(new Error('The store is busy.'));
  const { services } = await renderSettings({ calendars: [HOME] }, { configureServices });
  await advanceTime(10_000);
  services.calendar.listCalendars.mockRestore();
  await pressByRole('button', /Couldn’t load your calendars/);
  expect(screen.getByRole('switch', { name: 'Home' })).toBeChecked();
});

test('keeps the settings when the reset is cancelled', async () => {
  await renderSettings({ settings: { theme: 'mint' } });
  await pressByRole('button', 'Reset settings');
  await pressByRole('button', 'Cancel');
  expect(getSettings().theme).toBe('mint');
});

test('does not confirm a reset that could not be stored', async () => {
  const { controls } = await renderSettings();
  controls.setStorageFailing(true);
  await pressByRole('button', 'Reset settings');
  await pressByRole('button', 'Reset');
  expect(screen.getByText(/Couldn’t save your settings/)).toBeOnTheScreen();
  expect(screen.queryByText('Settings reset')).toBeNull();
});

test('keeps the week start control at font scale 2 on a narrow phone', async () => {
  await renderSettings({}, { window: { width: 320, fontScale: 2 } });
  await pressByRole('radio', 'Sunday');
  expect(getSettings().weekStart).toBe(0);
});
