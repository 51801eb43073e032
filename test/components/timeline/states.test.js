import { act, screen } from '@testing-library/react-native';

import pressByRole from '../../support/pressByRole';
import renderApp, { advanceTime } from '../../support/renderApp';
import { createTimedEvent, HOLIDAYS, HOME, WORK } from '../../support/scenarioEvents';

const EMPTY_MESSAGE = 'Nothing planned — hold a day to add one.';

const dinner = createTimedEvent('Dinner', '2027-01-11T19:30+01:00');

test('does not call a day free while it loads', async () => {
  await renderApp({}, { configureControls: (controls) => controls.setDelay(5000) });
  expect(screen.getAllByTestId('loading-bar')).not.toHaveLength(0);
  expect(screen.queryByText(/Free all day|Nothing planned/)).toBeNull();
});

test('recovers from a failed load with "Try again"', async () => {
  const { controls } = await renderApp(
    { events: [dinner] },
    { configureControls: (fake) => fake.setFailingCalendarIds([HOME.id]) },
  );
  controls.setFailingCalendarIds([]);
  await pressByRole('button', 'Try again');
  expect(screen.getByText('Dinner')).toBeOnTheScreen();
});

test('names a failing calendar and shows the others', async () => {
  await renderApp(
    { calendars: [HOME, WORK], events: [dinner] },
    { configureControls: (controls) => controls.setFailingCalendarIds([WORK.id]) },
  );
  expect(screen.getByText('Couldn’t load “Work”.')).toBeOnTheScreen();
  expect(screen.getByText('Dinner')).toBeOnTheScreen();
});

test('keeps the rows when a reload fails', async () => {
  const { controls } = await renderApp({ events: [dinner] });
  controls.setFailingCalendarIds([HOME.id]);
  act(() => controls.putEvent(dinner));
  await advanceTime(1000);
  expect(screen.getByText('Couldn’t load the latest events.')).toBeOnTheScreen();
  expect(screen.getByText('Dinner')).toBeOnTheScreen();
});

test('shows the other events beside a malformed one', async () => {
  await renderApp({ events: [{ id: 'broken', startDate: 'soon', endDate: null }, dinner] });
  expect(screen.getAllByTestId('event-row')).toHaveLength(1);
});

test('shows an event with null fields and an end before its start', async () => {
  const event = createTimedEvent('', '2027-01-11T15:00+01:00', -60, {
    id: 'odd',
    title: null,
    location: null,
    notes: null,
    alarms: null,
    timeZone: null,
  });
  await renderApp({ events: [event] });
  expect(screen.getByTestId('event-row')).toHaveTextContent('No title15:00');
});

test('says when the phone has no calendars', async () => {
  await renderApp({ calendars: [] });
  expect(screen.getByText('No calendars yet')).toBeOnTheScreen();
});

test('says when all calendars are hidden', async () => {
  await renderApp({ settings: { hiddenCalendarIds: [HOME.id] } });
  expect(screen.getByRole('button', { name: 'Choose calendars' })).toBeOnTheScreen();
});

test('disables "New event" when no calendar is writable', async () => {
  await renderApp({ calendars: [HOLIDAYS] });
  expect(screen.getByRole('button', { name: 'New event' })).toBeDisabled();
  expect(screen.getByText('No calendar accepts new events.')).toBeOnTheScreen();
});

test('has no empty message on a Sunday before a busy Monday', async () => {
  await renderApp({ events: [dinner] }, { now: '2027-01-10T09:00Z' });
  expect(screen.getByText('Dinner')).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
});

test('lists 20 of 300 events on one day until "Show all"', async () => {
  const events = Array.from({ length: 300 }, (_, index) => ({ ...dinner, id: `dinner-${index}` }));
  await renderApp({ events });
  expect(screen.getAllByTestId('event-row')).toHaveLength(20);
  await pressByRole('button', 'Show all');
  expect(screen.getAllByTestId('event-row')).toHaveLength(300);
});

test('counts the failing calendars beyond the first three of 50', async () => {
  const calendars = Array.from({ length: 50 }, (_, index) => ({
    ...HOME,
    id: `${index}`,
    title: `C${index}`,
  }));
  const failingIds = calendars.slice(1).map(({ id }) => id);
  await renderApp(
    { calendars },
    { configureControls: (controls) => controls.setFailingCalendarIds(failingIds) },
  );
  expect(screen.getByText('Couldn’t load “C1”, “C2”, “C3” and 46 more.')).toBeOnTheScreen();
});
