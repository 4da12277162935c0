import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { devices, type Page } from '@playwright/test';
import { WEB_APP_DIR } from '../apps/server/src/paths';
import { expect, test } from './testing/fixtures';
import { badges, flightsOnServer, logFlight, openToday, seedLastFlight } from './testing/logbook';
import { button, field, screenOf, snap, title } from './testing/screen';

test.use({ serviceWorkers: 'allow' });

async function install(page: Page) {
  await openToday(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

const cachedPaths = (page: Page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

test('closed and with no signal, the app opens at any address, takes a flight and syncs it once', async ({
  page,
  context,
  pilot,
}) => {
  await seedLastFlight(pilot, { startAt: '1998-07-14T22:30:00Z', passengerName: 'Early Bird' });
  await install(page);
  await page.close();
  await context.setOffline(true);

  const reopened = await context.newPage();
  await reopened.goto('/logbook');
  await expect(button(reopened, /Early Bird/)).toContainText('00:30');
  await expect(screenOf(reopened)).toContainText(/15 July 1998/i);
  await reopened.goto('/documents');
  await expect(title(reopened, 'Documents')).toBeVisible();
  await openToday(reopened);
  await logFlight(reopened);
  await expect(badges(reopened, 'Pending')).toHaveCount(1);

  await context.setOffline(false);
  await expect(badges(reopened, 'Pending')).toHaveCount(0);
  expect(await flightsOnServer(pilot)).toHaveLength(2);
  const cached = await cachedPaths(reopened);
  expect(cached).toContain('/index.html');
  expect(cached.filter((path) => path.startsWith('/api'))).toEqual([]);
});

test('a new release leaves an open form alone, and takes over at the next start', async ({
  page,
  pilot,
}) => {
  await seedLastFlight(pilot);
  await install(page);
  await button(page, 'Log flight').click();
  await field(page, 'Passenger').fill('Half typed');

  const worker = join(WEB_APP_DIR, 'service-worker.js');
  const released = await readFile(worker, 'utf8');
  const isWaiting = () =>
    page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));
  try {
    await writeFile(worker, `${released}\n// The next release`);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect.poll(isWaiting).toBe(true);
    await expect(field(page, 'Passenger')).toHaveValue('Half typed');

    await page.goto('/', { waitUntil: 'commit' });
    await expect(title(page, 'Today')).toBeVisible();
    expect(await isWaiting()).toBe(false);
  } finally {
    await writeFile(worker, released);
  }
});

test('a phone is told once how to install, and the browser finds nothing against it', async ({
  phoneOf,
  pilot,
}) => {
  const page = await phoneOf(pilot, { userAgent: devices['Pixel 7'].userAgent });
  await page.goto('/');
  const advice = screenOf(page).getByText('Keep this app on your home screen');
  await advice.scrollIntoViewIfNeeded();
  await snap(page, 'install');
  const browser = await page.context().newCDPSession(page);
  const { errors, manifest } = await browser.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: 'Tandem Logbook', display: 'kStandalone' });
  for (const { url } of manifest.icons) {
    expect((await page.request.get(url)).headers()['content-type']).toBe('image/png');
  }

  await button(page, 'Got it').click();
  await expect(advice).toBeHidden();
  await page.reload();
  await expect(button(page, 'Logbook')).toBeVisible();
  await expect(advice).toBeHidden();
});

test('Today needs only the first script, and the other screens follow when the second arrives', async ({
  phoneOf,
  pilot,
}) => {
  await seedLastFlight(pilot);
  const page = await phoneOf(pilot, { serviceWorkers: 'block' });
  await page.route('**/all-routes-*.js', (route) => route.abort());
  await openToday(page);
  await button(page, 'Log flight').click();
  await page.unrouteAll();
  await expect(title(page, 'Log flight')).toBeVisible();
});
