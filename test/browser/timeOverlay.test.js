const { expect, test } = require('@playwright/test');

const { HOME } = require('../support/scenarioEvents');
const { getButton } = require('./support/locators');
const { callControl, openApp } = require('./support/openApp');
const { getCenter, startTouch } = require('./support/touch');

/** Shorter than the 3 s after which the overlay hides by itself. */
const RELEASE_TIMEOUT_MS = 2000;

test.beforeEach(({ page }) => openApp(page, { calendars: [HOME] }));

test('a two-finger hold on header buttons shows the time until release', async ({ page }) => {
  const overlay = page.getByTestId('time-overlay');
  const touch = await startTouch(
    page,
    await getCenter(getButton(page, 'New event')),
    await getCenter(page.getByRole('button', { name: 'Pip' })),
  );
  await expect(overlay).toHaveText(/^10:3\dMonday 11 January$/);

  await touch.release();
  await expect(overlay).toBeHidden({ timeout: RELEASE_TIMEOUT_MS });
  await expect(page.getByTestId('title-input')).toBeHidden();
  await expect(page.getByTestId('suggestion')).toBeHidden();
});

test('the overlay covers the whole window and lets a tap through', async ({ page }) => {
  const settingsTab = page.getByRole('tab', { name: 'Settings' });
  const { x, y } = await getCenter(settingsTab);
  await callControl(page, 'setProximity', true);
  expect(await page.getByTestId('time-overlay').boundingBox()).toEqual({
    x: 0,
    y: 0,
    ...page.viewportSize(),
  });

  await page.touchscreen.tap(x, y);
  await expect(settingsTab).toHaveAttribute('aria-selected', 'true');
});
