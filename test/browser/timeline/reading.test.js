const { expect, test } = require('@playwright/test');

const { createTimedEvent } = require('../../support/scenarioEvents');
const { getButton, getDay, getRow } = require('../support/locators');
const { callControl, openApp } = require('../support/openApp');
const { runRowAction } = require('../support/timeline');
const { drag, getCenter, longPress } = require('../support/touch');

const review = createTimedEvent('Design review', '2027-01-11T11:00+01:00', 90, {
  location: 'Room 4',
});
const dinner = createTimedEvent('Dinner', '2027-01-11T19:30+01:00', 120);

test('empty week: shows the message, Today and Tomorrow', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('Nothing planned — hold a day to add one.')).toBeInViewport();
  await expect(getDay(page, '2027-01-11').getByText('Today')).toBeInViewport();
  await expect(getDay(page, '2027-01-12').getByText('Tomorrow')).toBeInViewport();
});

test('peek: a swipe right shows the duration and the location', async ({ page }) => {
  await openApp(page, { events: [review] });
  const row = getRow(page, 'Design review');
  await drag(row, 110);
  await expect(row.getByText('1 h 30 min')).toBeVisible();
  await expect(row.getByText('Room 4')).toBeVisible();
});

test('a swipe left collapses the row', async ({ page }) => {
  await openApp(page, { events: [dinner] });
  await runRowAction(page, 'Dinner', 'Peek');
  await expect(page.getByText('No location')).toBeVisible();
  await drag(getRow(page, 'Dinner'), -110);
  await expect(page.getByText('No location')).toHaveCount(0);
});

test('a tap collapses an expanded row without opening the editor', async ({ page }) => {
  await openApp(page, { events: [review] });
  await drag(getRow(page, 'Design review'), 110);
  await expect(page.getByText('Room 4')).toBeVisible();
  await getRow(page, 'Design review').tap();
  await expect(page.getByText('Room 4')).toHaveCount(0);
  await expect(page.getByTestId('title-input')).toHaveCount(0);
});

test('expanding a row collapses the previous one', async ({ page }) => {
  await openApp(page, { events: [review, dinner] });
  await drag(getRow(page, 'Design review'), 110);
  await drag(getRow(page, 'Dinner'), 110);
  await expect(page.getByText('No location')).toBeVisible();
  await expect(page.getByText('Room 4')).toHaveCount(0);
});

test('a drag with a mouse expands the row without opening the editor', async ({ page }) => {
  await openApp(page, { events: [review] });
  const { x, y } = await getCenter(getRow(page, 'Design review'));
  await page.mouse.move(x - 60, y);
  await page.mouse.down();
  await page.mouse.move(x + 60, y, { steps: 8 });
  await page.mouse.up();
  await getRow(page, 'Design review').getByRole('link').tap({ trial: true });
  await expect(page.getByTestId('title-input')).toHaveCount(0);
});

test('a tap on the location hands it to the phone', async ({ page }) => {
  await openApp(page, { events: [review] });
  await drag(getRow(page, 'Design review'), 110);
  await page.getByRole('link', { name: 'Room 4' }).tap();
  await expect
    .poll(() => callControl(page, 'getSystemLog'))
    .toContainEqual({ type: 'openLocation', value: 'Room 4' });
});

test('a long press on an event starts a new event on its day', async ({ page }) => {
  await openApp(page, { events: [createTimedEvent('Dentist', '2027-01-14T14:30+01:00')] });
  await longPress(getRow(page, 'Dentist'), page.getByTestId('title-input'));
  await expect(page.getByTestId('title-input')).toHaveValue('');
  await expect(page.getByRole('button', { name: /14 Jan/ })).toBeVisible();
});

test('a tap on a later day lists all of its events', async ({ page }) => {
  const events = ['09', '13', '17'].map((hour) =>
    createTimedEvent(`At ${hour}`, `2027-01-18T${hour}:00+01:00`),
  );
  await openApp(page, { events }, { now: '2027-01-15T09:00Z' });
  const day = getDay(page, '2027-01-18');
  await expect(getButton(day, 'Show 2 more events')).toHaveText('+2');
  await getRow(day, 'At 09').tap();
  await expect(day.getByTestId('event-row')).toHaveCount(3);
});
