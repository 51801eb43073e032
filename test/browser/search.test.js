const { expect, test } = require('@playwright/test');

const { createTimedEvent } = require('../support/scenarioEvents');
const { getButton } = require('./support/locators');
const { openApp } = require('./support/openApp');

const events = [
  createTimedEvent('Café with the choir', '2026-06-02T15:00+02:00'),
  createTimedEvent('Book club', '2027-01-05T19:00+01:00', 60, {
    location: 'CAFE Nord',
    rrule: 'FREQ=WEEKLY',
  }),
  createTimedEvent('Opening', '2028-11-20T10:00+01:00', 60, { notes: 'The new café' }),
  createTimedEvent('Dentist', '2027-01-14T14:30+01:00'),
];

async function searchFor(page, queryText) {
  await openApp(page, { events });
  await getButton(page, 'Search').tap();
  await page.getByTestId('search-input').fill(queryText);
}

test('search lists upcoming results first, a series once, and names its range', async ({
  page,
}) => {
  await searchFor(page, 'cafe');
  await expect(page.getByTestId('search-status')).toHaveText(
    '3 results · 11 Jan 2026 – 10 Jan 2029',
  );
  const rows = await page
    .getByTestId('search-result')
    .evaluateAll((elements) =>
      elements
        .sort(
          (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
        )
        .map((element) => element.textContent),
    );
  expect(rows).toEqual([
    expect.stringContaining('Book clubTue 12 Jan'),
    expect.stringContaining('Opening'),
    expect.stringContaining('Café with the choir'),
  ]);
});

test('a tap on a result opens the event', async ({ page }) => {
  await searchFor(page, 'dent');
  await page.getByTestId('search-result').tap();
  await expect(page.getByTestId('title-input')).toHaveValue('Dentist');
});

test('search says when nothing matches', async ({ page }) => {
  await searchFor(page, 'zebra');
  await expect(page.getByText('No results')).toBeVisible();
});

test('more results load at the end of a long list', async ({ page }) => {
  const runs = Array.from({ length: 130 }, (_, index) =>
    createTimedEvent(`Run ${index}`, '2027-02-01T07:00+01:00'),
  );
  await openApp(page, { events: runs });
  await getButton(page, 'Search').tap();
  await page.getByTestId('search-input').fill('run');
  await expect(page.getByTestId('search-status')).toContainText('First 100 results');
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    expect(await page.getByTestId('search-status').textContent()).toContain('130 results');
  }).toPass();
});
