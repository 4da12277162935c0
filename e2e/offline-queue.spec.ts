import { flightsApi } from '@tandem/core/api/flights';
import { signInApi } from '@tandem/core/api/sign-in';
import { sitesApi } from '@tandem/core/api/sites';
import { DAY_MS } from '@tandem/core/dates';
import type { Page } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { sites } from '../apps/server/src/modules/sites';
import { addSite } from '../apps/server/src/testing/samples';
import { expectAccessible } from './testing/access';
import { seedDocument } from './testing/documents';
import { expect, test } from './testing/fixtures';
import {
  badges,
  deleteFlight,
  flightCards,
  flightsOnServer,
  logFlight,
  loseSignal,
  openToday,
  openTodayOffline,
  regainSignal,
  seedLastFlight,
} from './testing/logbook';
import { button, field, screenOf, snap, title } from './testing/screen';
import { signInByCode } from './testing/sign-in';

test.beforeEach(({ server }) => server.clock.set('2027-07-15T11:25:00Z'));

/** A card that ends with its amount, and so has no badge. */
const SENT = /€65\.00$/;

async function repeat(page: Page, times: number) {
  for (let done = 0; done < times; done++) await button(page, 'Repeat').click();
}

const expectPending = (page: Page, count: number) =>
  expect(screenOf(page).getByText(`${count} pending`)).toBeVisible();

async function editFlight(page: Page, name: RegExp, label: string, text: string) {
  await button(page, name).click();
  await field(page, label).fill(text);
  await button(page, 'Save flight').click();
}

test('a lost reply gives one flight, and the next one syncs', async ({ page, server, pilot }) => {
  await seedLastFlight(pilot);
  await openToday(page);
  server.faults.failNext(flightsApi.create, 'lostReply');
  await logFlight(page);
  await expect(flightCards(page)).toHaveText([SENT]);
  await logFlight(page);
  await expect(flightCards(page)).toHaveText([SENT, SENT]);
  expect(await flightsOnServer(pilot)).toHaveLength(3);
});

test('errors, a portal and restarts leave a flight pending and the pilot signed in', async ({
  page,
  server,
  pilot,
}) => {
  await seedLastFlight(pilot);
  await openToday(page);
  server.faults.failNext(flightsApi.create, 'captivePortal');
  server.faults.failNext(flightsApi.create, 'tooManyRequests');
  server.faults.failNext(flightsApi.create, 'serverFault', 100);
  const fault = page.waitForResponse((response) => response.status() === 500);
  await logFlight(page);
  await fault;
  await page.reload();
  await expect(badges(page, 'Pending')).toHaveCount(1);

  await server.restart();
  server.faults.clear();
  await expect(flightCards(page)).toHaveText([SENT], { timeout: 70_000 });
  expect(await flightsOnServer(pilot)).toHaveLength(2);
});

test('offline, across a restart: a new site, a flight, an edit, and a deleted flight', async ({
  page,
  pilot,
}) => {
  await openToday(page);
  await loseSignal(page);
  await button(page, 'Log flight').click();
  await button(page, 'Add a site').click();
  await field(page, 'Site name').fill('Stol');
  await button(page, 'Save site').click();
  await field(page, 'Price, €').fill('90');
  await field(page, 'Passenger').fill('Kept');
  await button(page, 'Save flight').click();
  await logFlight(page, { Passenger: 'Dropped' });

  await page.reload();
  await editFlight(page, /Kept/, 'Price, €', '95');
  await deleteFlight(page, /Dropped/);
  await button(page, 'Logbook').click();
  await expect(flightCards(page)).toHaveText([/Stol · Kept.*€95\.00Pending/]);
  await snap(page, 'logbook-offline');
  await button(page, /^2 changes waiting/).click();
  await expectAccessible(page);
  await snap(page, 'waiting');

  await regainSignal(page);
  await expect(screenOf(page).getByText('Nothing is waiting')).toBeVisible();
  expect(await flightsOnServer(pilot)).toMatchObject([{ passengerName: 'Kept', price: '95.00' }]);
  expect((await pilot.call(sitesApi.list)).items).toMatchObject([{ name: 'Stol' }]);
});

test('of seven flights the second is refused: six sync, and it can be mended', async ({
  page,
  server,
  pilot,
}) => {
  await seedLastFlight(pilot);
  const gone = await addSite(pilot, { name: 'Gone' });
  await openToday(page);
  await loseSignal(page);
  await repeat(page, 1);
  for (const label of ['Gone', 'Kobala']) {
    await button(page, 'Log flight').click();
    await field(page, 'Site').selectOption({ label });
    await button(page, 'Save flight').click();
  }
  await repeat(page, 4);
  await expectPending(page, 7);
  await server.seed((db) => db.delete(sites).where(eq(sites.id, gone.id)));

  await regainSignal(page);
  await expect.poll(() => flightsOnServer(pilot)).toHaveLength(1 + 6);
  await button(page, 'Show all 7').click();
  await expect(flightCards(page).filter({ hasText: 'Refused' })).toContainText(
    'That site does not exist',
  );
  await snap(page, 'today-refused');
  await button(page, 'See why').click();
  await expect(title(page, 'Waiting to be sent')).toBeVisible();
  await expectAccessible(page);
  await snap(page, 'refused');

  await button(page, 'Mend').click();
  await field(page, 'Site').selectOption({ label: 'Kobala' });
  await button(page, 'Save flight').click();
  await expect(screenOf(page).getByText('Nothing is waiting')).toBeVisible();
  await expect.poll(() => flightsOnServer(pilot)).toHaveLength(1 + 7);
});

test('after a 401 the queue waits for its own pilot, and nobody else sees or sends it', async ({
  page,
  server,
  pilot,
}) => {
  await openTodayOffline(page, pilot);
  await repeat(page, 7);
  await expectPending(page, 7);
  await pilot.call(signInApi.signOut);
  await regainSignal(page);

  const other = await server.signIn();
  await signInByCode(page, server, other.email);
  await expect(screenOf(page).getByText(/^None yet/)).toBeVisible();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  expect(await flightsOnServer(other)).toEqual([]);

  await signInByCode(page, server, pilot.email);
  await expect(title(page, 'Today')).toBeVisible();
  const again = await server.signIn({ email: pilot.email });
  await expect.poll(() => flightsOnServer(again)).toHaveLength(1 + 7);
});

test('flights queued in the trial sync after it, and a new one meets the paywall', async ({
  page,
  server,
  pilot,
}) => {
  await openTodayOffline(page, pilot);
  await repeat(page, 4);
  await expectPending(page, 4);
  server.clock.advance(4 * DAY_MS);
  await regainSignal(page);
  await expect.poll(() => flightsOnServer(pilot)).toHaveLength(1 + 4);
  await expect(screenOf(page).getByText('Mon 19 July', { exact: true })).toBeVisible();
  await button(page, 'Repeat').click();
  await expect(page).toHaveURL(/\/plan$/);
});

test("two phones' edits both survive, and a deleted flight stays deleted", async ({
  page,
  pilot,
  phoneOf,
}) => {
  await seedLastFlight(pilot, { passengerName: 'Mia', startAt: '2027-07-15T08:00:00Z' });
  const second = await phoneOf(pilot);
  await Promise.all([openToday(page), openToday(second)]);
  await loseSignal(page);
  await editFlight(page, /Mia/, 'Notes', 'Loved it');
  await editFlight(second, /Mia/, 'Price, €', '70');
  await regainSignal(page);
  await expect
    .poll(() => flightsOnServer(pilot))
    .toMatchObject([{ notes: 'Loved it', price: '70.00' }]);

  await loseSignal(page);
  await editFlight(page, /Mia/, 'Notes', 'Too late');
  await deleteFlight(second, /Mia/);
  await expect.poll(() => flightsOnServer(pilot)).toEqual([]);
  await regainSignal(page);
  await expect(screenOf(page).getByText('had been deleted on another device')).toBeVisible();
  await snap(page, 'today-note');
  await expect(flightCards(page)).toHaveCount(0);
  expect(await flightsOnServer(pilot)).toEqual([]);
});

test("two tabs keep, show and send each other's flights", async ({ page, context, pilot }) => {
  await seedLastFlight(pilot);
  const tab = await context.newPage();
  await Promise.all([openToday(page), openToday(tab)]);
  await loseSignal(page);
  await Promise.all([repeat(page, 2), repeat(tab, 1)]);
  await expectPending(tab, 3);
  await page.close();
  await regainSignal(tab);
  await expect(screenOf(tab).getByText(/pending$/)).toHaveCount(0);
  expect(await flightsOnServer(pilot)).toHaveLength(1 + 3);
});

/** Takes all the room that is left, under this key. */
function fillStorage(page: Page, key: string) {
  return page.evaluate((name) => {
    let filler = '';
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem(name, `"${filler}${'x'.repeat(size)}"`);
        filler += 'x'.repeat(size);
      } catch {
        // Too much for the room that is left, so try half.
      }
    }
  }, key);
}

test('a full cache gives way to flights, and with no room left the form never says saved', async ({
  page,
  pilot,
}) => {
  await openTodayOffline(page, pilot);
  await fillStorage(page, `account/${pilot.id}/cache/query-roster`);
  await repeat(page, 1);
  await expectPending(page, 1);

  await fillStorage(page, 'filler');
  await button(page, 'Log flight').click();
  await field(page, 'Passenger').fill('Eva');
  await button(page, 'Save flight').click();
  await expect(page.getByRole('alert')).toContainText('Not saved: this device has no storage left');

  await page.evaluate(() => localStorage.removeItem('filler'));
  await button(page, 'Save flight').click();
  await expect(badges(page, 'Pending')).toHaveCount(2);
  await regainSignal(page);
  await expect.poll(() => flightsOnServer(pilot)).toMatchObject([{ passengerName: 'Eva' }, {}, {}]);
});

test('an installed app keeps saved scans for when there is no signal, and a tab keeps none', async ({
  page,
  pilot,
}) => {
  const { id } = await seedDocument(pilot, {}, 'medical.jpg');
  const scan = screenOf(page).locator('img[src^="blob:"]');
  async function openThenReloadOffline() {
    await regainSignal(page);
    await page.goto(`/documents/${id}`);
    await expect(scan).toBeVisible();
    await loseSignal(page);
    await page.reload();
    await expect(title(page, 'Medical')).toBeVisible();
  }

  await openThenReloadOffline();
  await expect(screenOf(page).getByText(/needs a connection/i)).toBeVisible();
  await expect(scan).toHaveCount(0);

  // A headless browser installs nothing, so the page is told what an installed one would be.
  await page.addInitScript(() => {
    const ask = window.matchMedia;
    window.matchMedia = (query) => ask(query.replace('standalone', 'browser'));
  });
  await openThenReloadOffline();
  await expect(scan).toBeVisible();
});
