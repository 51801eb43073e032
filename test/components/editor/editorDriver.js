import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DIAL_POSITIONS, DIAL_SIZE } from '../../../util/draft/dialGeometry';
import pressByRole from '../../support/pressByRole';
import renderApp, { advanceTime, settleApp } from '../../support/renderApp';
import { createTimedEvent, HOLIDAYS, HOME, WORK } from '../../support/scenarioEvents';

export const THURSDAY = '2027-01-14';
const CALENDARS = [HOME, WORK, HOLIDAYS];
const CHANGE_EVENT_DELAY_MS = 500;

/** Thursday 14:30 to 15:15. */
export function createDentist(overrides) {
  return createTimedEvent('Dentist', `${THURSDAY}T14:30+01:00`, 45, overrides);
}

/** Returns the root stack's `navigation` object. */
export function getNavigation() {
  const isRootScreen = ({ props }) => props.route?.name === 'Tabs' && props.navigation;
  return screen.UNSAFE_root.find(isRootScreen).props.navigation;
}

export async function navigateToEditor(params) {
  await act(async () => getNavigation().navigate('Editor', params));
  await settleApp();
}

/** Renders the app, and also returns the first `event` on Thursday. */
export async function renderCalendar(scenario, options) {
  const app = await renderApp({ calendars: CALENDARS, ...scenario }, options);
  const { events } = await app.services.calendar.listEvents({
    calendarIds: CALENDARS.map(({ id }) => id),
    startDateKey: THURSDAY,
    endDateKey: '2027-01-15',
    timeZone: 'Europe/Berlin',
  });
  return { ...app, event: events[0] };
}

export async function openNewEvent(scenario, options) {
  const app = await renderCalendar(scenario, options);
  await navigateToEditor({ dateKey: THURSDAY });
  return app;
}

export async function openSavedEvent(scenarioEvent, options) {
  const app = await renderCalendar({ events: [scenarioEvent] }, options);
  await navigateToEditor({ event: app.event });
  return app;
}

export function press(name, role = 'button') {
  return pressByRole(role, name);
}

export function typeTitle(text) {
  fireEvent.changeText(screen.getByTestId('title-input'), text);
}

export async function tapDial(unit, value) {
  const { x, y } = DIAL_POSITIONS[unit].find((position) => position.value === value);
  const event = { state: State.ACTIVE, x: x + DIAL_SIZE / 2, y: y + DIAL_SIZE / 2 };
  await act(async () => fireGestureHandler(getByGestureTestId('dial-tap'), [event]));
  await settleApp();
}

export function getAdjustable(name) {
  return screen.getByRole('adjustable', { name });
}

/** @param {'increment' | 'decrement'} actionName */
export function adjust(name, actionName) {
  fireEvent(getAdjustable(name), 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Runs `change` on the store and waits until the app has reloaded. */
export async function changeStore(change) {
  act(() => void change());
  await advanceTime(CHANGE_EVENT_DELAY_MS);
  await settleApp();
}

export function isEditorOpen() {
  return screen.queryByTestId('title-input') !== null;
}

export function listStoredEvents(controls) {
  return controls.listEvents('2027-01-01T00:00Z', '2028-01-01T00:00Z');
}
