import { defineConfig } from '@playwright/test';
import { quickestChromium } from './e2e/testing/chromium';

export default defineConfig({
  testDir: 'e2e',
  // Each worker runs a server, a database and a browser.
  workers: '50%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    // A worker would hide calls from the tests' routes. Its own tests allow it.
    serviceWorkers: 'block',
    locale: 'en-GB',
    timezoneId: 'Europe/Ljubljana',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: quickestChromium },
  },
});
