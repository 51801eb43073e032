const { expect, test } = require('@playwright/test');

const { HOME } = require('../support/scenarioEvents');
const { getButton } = require('./support/locators');
const { callControl, listStoredEvents, openApp } = require('./support/openApp');

test('a shake shows a suggestion, and "Add this" opens the prefilled editor', async ({ page }) => {
  await openApp(page, { calendars: [HOME] });
  await callControl(page, 'emitShake');
  const [title, durationText] = (await page.getByTestId('suggestion').textContent()).split(' — ');

  await getButton(page, 'Add this').tap();
  await expect(page.getByTestId('title-input')).toHaveValue(title);
  await expect(page.getByTestId('duration-value')).toContainText(durationText);

  await getButton(page, 'Save').tap();
  await expect
    .poll(() => listStoredEvents(page))
    .toMatchObject([{ title, startDate: '2027-01-11T10:00:00.000Z' }]);
});
