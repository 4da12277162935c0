import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

/** The shell draws no window of its own, and so is the quickest. With none on the path, Playwright uses its own download. */
function chromiumOnPath() {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  return ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) => folders.map((folder) => join(folder, name)))
    .find((file) => existsSync(file));
}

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
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? chromiumOnPath() },
  },
});
