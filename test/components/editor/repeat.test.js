import { screen } from '@testing-library/react-native';

import { createDentist, openSavedEvent, press } from './editorDriver';

const countedSeries = createDentist({ rrule: 'FREQ=WEEKLY;COUNT=5' });

async function pickFrequency(label) {
  await press(/^Repeat/);
  await press(label, 'radio');
}

test('asks for an end when the frequency of a counted series changes', async () => {
  await openSavedEvent(countedSeries);
  await pickFrequency('Daily');
  expect(screen.getByText('Repeat until')).toBeOnTheScreen();
});

test('restores the count when the stored frequency is picked again', async () => {
  await openSavedEvent(countedSeries);
  await pickFrequency('Daily');
  await press('No end date');
  await pickFrequency('Weekly');
  expect(screen.getByText('5 times in all')).toBeOnTheScreen();
});
