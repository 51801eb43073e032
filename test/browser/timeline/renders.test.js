const { expect, test } = require('@playwright/test');

const { createTimedEvent } = require('../../support/scenarioEvents');
const { getRow } = require('../support/locators');
const { openApp } = require('../support/openApp');
const { countCachedQueries, enableRenderLog, recordRenders } = require('../support/renderLog');
const { scrollTimeline } = require('../support/timeline');
const { drag } = require('../support/touch');

const events = ['Lunch', 'Swim', 'Dinner'].map((title, index) =>
  createTimedEvent(title, `2027-01-11T${12 + index}:00+01:00`, 30, { location: `Place ${index}` }),
);

test.beforeEach(async ({ page }) => {
  await enableRenderLog(page);
  await openApp(page, { events });
});

test('expanding a row renders only it and the row that collapses', async ({ page }) => {
  await drag(getRow(page, 'Lunch'), 110);
  const { renderedIds } = await recordRenders(page, async () => {
    await drag(getRow(page, 'Swim'), 110);
    await expect(page.getByText('Place 0')).toHaveCount(0);
  });
  expect(renderedIds.filter((id) => id === 'event-row')).toHaveLength(2);
});

test('the query cache stays bounded over a year of scrolling', async ({ page }) => {
  await scrollTimeline(page, 21_000);
  await expect(page.getByTestId('month-button')).toContainText('2028');
  expect(await countCachedQueries(page)).toBeLessThan(35);
});
