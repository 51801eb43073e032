const { defineConfig } = require('@playwright/test');

const { LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } = require('./test/browser/support/browserOptions');

module.exports = defineConfig({
  testDir: 'test/browser',
  testMatch: '**/*.test.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: { ...PHONE_CONTEXT_OPTIONS, actionTimeout: 15_000, launchOptions: LAUNCH_OPTIONS },
});
