import { act, screen } from '@testing-library/react-native';

import { updateSettings } from '../../../store/settingsStore';
import { advanceTime, setAppState, settleApp } from '../../support/renderApp';
import { createTimedEvent } from '../../support/scenarioEvents';
import {
  adjust,
  changeStore,
  createDentist,
  getAdjustable,
  getNavigation,
  isEditorOpen,
  listStoredEvents,
  navigateToEditor,
  openNewEvent,
  openSavedEvent,
  press,
  renderCalendar,
  typeTitle,
} from './editorDriver';

const MOVED_DENTIST = createTimedEvent('Dentist', '2027-01-15T09:00+01:00', 45);

async function goBack() {
  await act(async () => getNavigation().pop());
  await settleApp();
}

test('system back asks before it discards a draft', async () => {
  await openNewEvent();
  typeTitle('Vet');
  await goBack();
  await press('Keep editing');
  expect(screen.getByTestId('title-input')).toHaveDisplayValue('Vet');
  await goBack();
  await press('Discard');
  expect(isEditorOpen()).toBe(false);
});

test('the editor stays open while a save is running', async () => {
  const { controls } = await openNewEvent();
  controls.setDelay(5000);
  typeTitle('Vet');
  await press('Save');
  await goBack();
  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
});

test('a draft does not hold back the permission screen', async () => {
  const { controls } = await openNewEvent();
  typeTitle('Vet');
  await changeStore(() => controls.setPermission('denied'));
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(isEditorOpen()).toBe(false);
});

test('access revoked in mid-save leads to the permission screen and says why', async () => {
  const { controls } = await openNewEvent();
  controls.setDelay(2000);
  typeTitle('Vet');
  await press('Save');
  await changeStore(() => controls.setPermission('denied'));
  await advanceTime(2000);
  await settleApp();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(screen.getByText(/no longer has access/)).toBeOnTheScreen();
});

test('a save applies to an outside move that has not been announced yet', async () => {
  const { controls } = await openSavedEvent(createDentist());
  adjust('Duration', 'increment');
  controls.putEvent(MOVED_DENTIST);
  await press('Save');
  expect(await listStoredEvents(controls)).toMatchObject([
    { startDate: MOVED_DENTIST.startDate, endDate: '2027-01-15T08:50:00.000Z' },
  ]);
});

test('an event that was moved elsewhere does not overlap itself', async () => {
  const { controls } = await openSavedEvent(createDentist());
  await changeStore(() => controls.putEvent(MOVED_DENTIST));
  expect(getAdjustable('Start time')).toHaveAccessibilityValue({ text: '09:00' });
  expect(screen.queryByText(/^Overlaps/)).toBeNull();
});

test('a failed read of the alarm and repeat can be retried', async () => {
  const { services, event } = await renderCalendar({ events: [createDentist()] });
  jest.spyOn(services.calendar, 'getEventDetails').mockRejectedValueOnce(new Error('read failed'));
  await navigateToEditor({ event });
  expect(screen.queryByRole('button', { name: /^Alarm/ })).toBeNull();
  await press('Try again');
  expect(screen.getByRole('button', { name: /^Alarm/ })).toBeOnTheScreen();
});

test('midnight changes neither the date nor the time of a draft', async () => {
  const { controls } = await renderCalendar({}, { now: '2027-01-11T22:58Z' });
  await navigateToEditor({ dateKey: '2027-01-11' });
  typeTitle('Stargazing');
  await advanceTime(3 * 60_000);
  await press('Save');
  expect((await listStoredEvents(controls))[0].startDate).toBe('2027-01-11T22:55:00.000Z');
});

describe('after a change of the phone’s zone', () => {
  async function travelToTokyo(controls) {
    await setAppState('background');
    controls.setDeviceLocale({ timeZone: 'Asia/Tokyo' });
    await setAppState('active');
  }

  test('a new event saves at the time on screen', async () => {
    const { controls } = await openNewEvent();
    typeTitle('Vet');
    await travelToTokyo(controls);
    expect(getAdjustable('Start time')).toHaveAccessibilityValue({ text: '11:00' });
    await press('Save');
    expect((await listStoredEvents(controls))[0].startDate).toBe('2027-01-14T02:00:00.000Z');
  });

  test('a renamed event keeps its instant', async () => {
    const { controls } = await openSavedEvent(createDentist());
    typeTitle('Vet');
    await travelToTokyo(controls);
    expect(getAdjustable('Start time')).toHaveAccessibilityValue({ text: '22:30' });
    await press('Save');
    expect(controls.getWriteLog()[0].args[1]).toEqual({ title: 'Vet' });
  });
});

test('a theme change keeps the draft', async () => {
  await openNewEvent();
  typeTitle('Vet');
  await act(() => updateSettings({ theme: 'night' }));
  expect(screen.getByTestId('title-input')).toHaveDisplayValue('Vet');
  expect(screen.getByTestId('title-input')).toHaveProp('keyboardAppearance', 'dark');
});
