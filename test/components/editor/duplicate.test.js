import { screen } from '@testing-library/react-native';

import { createDentist, navigateToEditor, press, renderCalendar } from './editorDriver';

async function duplicateWithFailedRead() {
  const events = [createDentist({ alarms: [{ relativeOffsetMinutes: -15 }] })];
  const { services, event } = await renderCalendar({ events });
  jest.spyOn(services.calendar, 'getEventDetails').mockRejectedValueOnce(new Error('read failed'));
  await navigateToEditor({ duplicateOf: event });
}

test('does not save a duplicate whose alarms could not be read', async () => {
  await duplicateWithFailedRead();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('gives the duplicate its alarm after "Try again"', async () => {
  await duplicateWithFailedRead();
  await press('Try again');
  expect(screen.getByText('15 min before')).toBeOnTheScreen();
});
