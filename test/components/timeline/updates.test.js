import { act, screen, within } from '@testing-library/react-native';

import { updateSettings } from '../../../store/settingsStore';
import { pressTab } from '../../support/pressByRole';
import renderApp, { advanceTime, setAppState, settleApp } from '../../support/renderApp';
import { createTimedEvent, HOME, WORK } from '../../support/scenarioEvents';

const MINUTE_MS = 60_000;

const review = createTimedEvent('Design review', '2027-01-11T11:00+01:00', 90);

test('advances the status line each minute without a reload', async () => {
  const { controls } = await renderApp({ events: [review] });
  const queryCount = controls.getQueryLog().length;
  await advanceTime(MINUTE_MS);
  expect(screen.getByTestId('status-line')).toHaveTextContent('Design review in 24 min');
  expect(controls.getQueryLog()).toHaveLength(queryCount);
});

test('makes the next day Today at midnight', async () => {
  await renderApp({}, { now: '2027-01-11T23:59+01:00' });
  await advanceTime(MINUTE_MS);
  await settleApp();
  expect(within(screen.getByTestId('day-2027-01-12')).getByText('Today')).toBeOnTheScreen();
});

test('follows a zone change that happened in the background', async () => {
  const events = [createTimedEvent('Call', '2027-03-10T10:00Z')];
  const { controls } = await renderApp(
    { events, deviceLocale: { timeZone: 'Europe/London' } },
    { now: '2027-03-10T08:00Z' },
  );
  await setAppState('background');
  controls.setDeviceLocale({ timeZone: 'America/New_York' });
  await setAppState('active');
  expect(screen.getByTestId('event-row')).toHaveTextContent('Call05:00');
});

test('names a chosen zone whose offset differs from the phone’s', async () => {
  await renderApp({ settings: { timeZone: 'Asia/Tokyo' } });
  expect(screen.getByText('Tokyo time')).toBeOnTheScreen();
});

test('does not name a chosen zone with the phone’s offset', async () => {
  await renderApp({ settings: { timeZone: 'Europe/Paris' } });
  expect(screen.getByTestId('month-button')).toHaveTextContent('January');
});

test('reloads when the Timeline regains focus', async () => {
  const { controls } = await renderApp();
  await pressTab('Settings');
  const queryCount = controls.getQueryLog().length;
  await pressTab('Timeline');
  expect(controls.getQueryLog().length).toBeGreaterThan(queryCount);
});

test('keeps the old rows while a slow store reloads', async () => {
  const { controls } = await renderApp({ events: [review] });
  controls.setDelay(5000);
  act(() => controls.putEvent({ ...review, title: 'Renamed' }));
  await advanceTime(3000);
  expect(screen.getByText('Design review')).toBeOnTheScreen();
  await advanceTime(3000);
  expect(screen.getByText('Renamed')).toBeOnTheScreen();
});

test('keeps the old rows while the set of calendars changes', async () => {
  const { controls } = await renderApp({ calendars: [HOME, WORK], events: [review] });
  controls.setDelay(5000);
  await act(() => updateSettings({ hiddenCalendarIds: [WORK.id] }));
  await settleApp();
  expect(screen.getByText('Design review')).toBeOnTheScreen();
});

test('ignores an old answer that arrives after a newer one', async () => {
  const { controls } = await renderApp({ events: [review] });
  controls.setDelay(5000);
  await setAppState('active');
  controls.setDelay(0);
  act(() => controls.putEvent({ ...review, title: 'Renamed' }));
  await advanceTime(10_000);
  expect(screen.getByText('Renamed')).toBeOnTheScreen();
});

test('reloads a week at most five times for 100 changes in a second', async () => {
  const { controls } = await renderApp({ events: [review] });
  const queryCount = controls.getQueryLog().length;
  for (let index = 1; index <= 100; index += 1) {
    controls.putEvent({ ...review, title: `Version ${index}` });
    await advanceTime(10);
  }
  await advanceTime(1000);
  const reloads = controls
    .getQueryLog()
    .slice(queryCount)
    .filter((query) => query.startDateKey === '2027-01-11');
  expect(reloads.length).toBeLessThanOrEqual(5);
  expect(screen.getByText('Version 100')).toBeOnTheScreen();
});

test('applies a setting and warns when storage rejects the write', async () => {
  const { controls } = await renderApp({ events: [review] });
  controls.setStorageFailing(true);
  await act(() => updateSettings({ timeZone: 'Asia/Tokyo' }));
  await settleApp();
  expect(screen.getByText('19:00')).toBeOnTheScreen();
  expect(screen.getByText(/Couldn’t save your settings/)).toBeOnTheScreen();
});
