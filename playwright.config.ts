import {defineConfig} from '@playwright/test';
import which from 'which';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/startTestServer.ts',
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'en-US',
    // Differs from every venue in the tests, so a time shown in the device's zone fails them.
    timezoneId: 'America/Los_Angeles',
    // A service worker hides requests from `page.route`. Offline tests opt in.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  projects: [
    {name: 'flows', testMatch: '*.spec.ts'},
    {
      name: 'screenshots',
      testMatch: '*.screenshots.ts',
      timeout: 300_000,
      use: {contextOptions: {reducedMotion: 'reduce'}},
    },
  ],
});
