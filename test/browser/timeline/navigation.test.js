const { expect, test } = require('@playwright/test');

const { createTimedEvent } = require('../../support/scenarioEvents');
const { getButton, getDay, getRow, getSheet } = require('../support/locators');
const { callControl, openApp } = require('../support/openApp');
const { jumpToDate, scrollTimeline } = require('../support/timeline');
const { drag, longPress, startTouch } = require('../support/touch');

const TEN_YEARS_AHEAD = ['January 2027', ...Array(10).fill('Next year'), 'Show January'];

async function swipeListUp(page) {
  const touch = await startTouch(page, { x: 80, y: 740 });
  await touch.moveBy(0, -640);
  await touch.release();
}

test('go to Today: the button returns from three weeks ahead', async ({ page }) => {
  await openApp(page);
  await swipeListUp(page);
  await swipeListUp(page);
  await expect(getDay(page, '2027-01-25')).not.toBeInViewport();
  await getButton(page, 'Today').tap();
  await expect(getDay(page, '2027-01-11')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Today')).toHaveCount(0);
});

test('jumps to a date ten years ahead and back', async ({ page }) => {
  await openApp(page, { events: [createTimedEvent('Reunion', '2037-01-20T18:00+01:00')] });
  await jumpToDate(page, '2037-01-20', TEN_YEARS_AHEAD);
  await expect(getRow(getDay(page, '2037-01-20'), 'Reunion')).toBeInViewport();
  await expect(page.getByTestId('month-button')).toHaveText('January 2037');
  await getButton(page, 'Today').tap();
  await expect(getDay(page, '2027-01-11')).toBeInViewport();
});

test('a jump does not load the weeks between', async ({ page }) => {
  await openApp(page);
  await jumpToDate(page, '2028-01-20', ['January 2027', 'Next year', 'Show January']);
  await expect(getDay(page, '2028-01-20')).toBeInViewport();
  const queries = await callControl(page, 'getQueryLog');
  expect(
    queries.filter(({ startDateKey }) => startDateKey > '2027-03' && startDateKey < '2027-12'),
  ).toEqual([]);
});

test('jumps to yesterday', async ({ page }) => {
  await openApp(page, { events: [createTimedEvent('Walk', '2027-01-10T15:00+01:00')] });
  await jumpToDate(page, '2027-01-10');
  await expect(getRow(getDay(page, '2027-01-10'), 'Walk')).toBeInViewport();
});

test('a jump to a near date keeps Today above it', async ({ page }) => {
  await openApp(page);
  await jumpToDate(page, '2027-01-28');
  await expect(getDay(page, '2027-01-28')).toBeInViewport();
  await expect(getButton(page, 'Earlier')).toHaveCount(0);
});

test('a swipe in the month sheet goes to the next month', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('month-button').tap();
  await drag(page.getByTestId('month-grid'), -140);
  await expect(getSheet(page).getByText('February 2027')).toBeVisible();
});

test('a long press in the month sheet starts an event on that day', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('month-button').tap();
  await longPress(page.getByTestId('month-day-2027-01-22'), page.getByTestId('title-input'));
  await expect(page.getByRole('button', { name: /22 Jan/ })).toBeVisible();
});

test('an outside change keeps the scroll position', async ({ page }) => {
  await openApp(page);
  await scrollTimeline(page, 1200);
  const day = getDay(page, '2027-02-03');
  await expect(day.getByTestId('loading-bar')).toHaveCount(0);
  const { y } = await day.boundingBox();
  await callControl(page, 'putEvent', createTimedEvent('Call', '2027-01-11T16:00+01:00'));
  await callControl(page, 'putEvent', createTimedEvent('Vet', '2027-02-03T16:00+01:00'));
  await expect(getRow(day, 'Vet')).toBeVisible();
  expect((await day.boundingBox()).y).toBe(y);
});

test('with 10,000 events, only the visible weeks and a margin are queried and mounted', async ({
  page,
}) => {
  const firstStartMs = Date.parse('2025-01-01T06:00Z');
  const events = Array.from({ length: 10_000 }, (_, index) =>
    createTimedEvent(
      `Event ${index}`,
      new Date(firstStartMs + index * 6 * 3_600_000).toISOString(),
    ),
  );
  await openApp(page, { events });
  await expect(getDay(page, '2027-01-11').getByTestId('event-row')).toHaveCount(4);
  await expect(page.getByTestId('loading-bar')).toHaveCount(0);
  const queries = await callControl(page, 'getQueryLog');
  // Next week is on screen until this week's rows push it down, and the margin is three weeks.
  const allowedWeekKeys = ['2027-01-11', '2027-01-18', '2027-01-25', '2027-02-01', '2027-02-08'];
  expect(queries.filter((query) => !allowedWeekKeys.includes(query.startDateKey))).toEqual([]);
  expect(queries.length).toBeLessThanOrEqual(allowedWeekKeys.length);
  expect(await page.getByTestId('event-row').count()).toBeLessThan(60);
});
