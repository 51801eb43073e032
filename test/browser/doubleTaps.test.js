const { expect, test } = require('@playwright/test');

const { createTimedEvent } = require('../support/scenarioEvents');
const { getButton, getRow, getSheet, getToast } = require('./support/locators');
const { callControl, openApp } = require('./support/openApp');
const { runRowAction } = require('./support/timeline');

const dentist = createTimedEvent('Dentist', '2027-01-14T14:30+01:00', 45);

/** Both presses reach the element before the screen can change, as they do on a busy phone. */
async function pressTwice(locator) {
  await locator.tap({ trial: true });
  await locator.evaluate((element) => {
    element.click();
    element.click();
  });
}

async function listWrites(page) {
  return (await callControl(page, 'getWriteLog')).map(({ method }) => method);
}

test.beforeEach(({ page }) => openApp(page, { events: [dentist] }));

const OPENERS = {
  'New event': [(page) => getButton(page, 'New event'), 'title-input'],
  'an event row': [(page) => getRow(page, 'Dentist').getByRole('button').first(), 'title-input'],
  Search: [(page) => getButton(page, 'Search'), 'search-input'],
  'the month': [(page) => page.getByTestId('month-button'), 'month-grid'],
};

for (const [name, [getOpener, testId]] of Object.entries(OPENERS)) {
  test(`a double tap on ${name} opens one screen or sheet`, async ({ page }) => {
    await pressTwice(getOpener(page));
    await page.getByTestId(testId).first().tap({ trial: true });
    await expect(page.getByTestId(testId)).toHaveCount(1);
  });
}

test('a double tap on "Delete event" deletes once', async ({ page }) => {
  await runRowAction(page, 'Dentist', 'Delete');
  await pressTwice(getButton(page, 'Delete event'));
  await expect(getToast(page)).toContainText('Event deleted');
  expect(await listWrites(page)).toEqual(['deleteEvent']);
});

test('a double tap on "Next week" moves once', async ({ page }) => {
  await runRowAction(page, 'Dentist', 'Move to');
  await pressTwice(getSheet(page).getByRole('button', { name: /^Next week/ }));
  await expect(getToast(page)).toContainText('Moved to Thu 21 Jan');
  expect(await listWrites(page)).toEqual(['updateEvent']);
});

test('a double tap on Cancel leaves only the editor', async ({ page }) => {
  await getButton(page, 'Search').tap();
  await page.getByTestId('search-input').fill('dent');
  await page.getByTestId('search-result').tap();
  await pressTwice(getButton(page, 'Cancel'));
  await expect(page.getByTestId('title-input')).toHaveCount(0);
  await expect(page.getByTestId('search-input')).toBeVisible();
});

const ZONE_PICKER_EXITS = {
  Back: (page) => getButton(page, 'Back'),
  'a time zone': (page) => page.getByRole('radio', { name: /Accra/ }),
};

for (const [name, getExit] of Object.entries(ZONE_PICKER_EXITS)) {
  test(`a double tap on ${name} returns to Settings and no further`, async ({ page }) => {
    await page.getByRole('tab', { name: 'Settings' }).tap();
    await page.getByRole('button', { name: /Time zone/ }).tap();
    await pressTwice(getExit(page));
    await expect(page.getByTestId('time-zone-search')).toHaveCount(0);
    await expect(page.getByRole('tab', { name: 'Settings' })).toHaveAttribute(
      'aria-selected',
      'true',
    );
  });
}
