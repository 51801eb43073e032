const { expect, test } = require('@playwright/test');

const { getButton } = require('./support/locators');
const { callControl, openApp } = require('./support/openApp');

test('first launch: a denial shows "Open Settings" and no Timeline', async ({ page }) => {
  await openApp(page, { permission: 'undetermined', permissionResponse: 'denied' });
  await getButton(page, 'Allow calendar access').tap();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await expect(page.getByTestId('timeline-list')).toHaveCount(0);
});

test('access revoked under an open sheet leads to the permission screen', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('month-button').tap();
  await callControl(page, 'setPermission', 'denied');
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
