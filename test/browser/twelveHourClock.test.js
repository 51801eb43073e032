const { expect, test } = require('@playwright/test');

const { createTimedEvent } = require('../support/scenarioEvents');
const { getRow } = require('./support/locators');
const { openApp } = require('./support/openApp');

const dentist = createTimedEvent('Dentist', '2027-01-14T14:30+01:00', 45);

test.beforeEach(({ page }) => openApp(page, { uses24hourClock: false, events: [dentist] }));

test('a row follows the 12-hour switch', async ({ page }) => {
  await expect(getRow(page, 'Dentist')).toContainText('2:30 pm');
});
