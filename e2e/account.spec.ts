import { readFile } from 'node:fs/promises';
import { flightsApi } from '@tandem/core/api/flights';
import { profileApi } from '@tandem/core/api/profile';
import { strFromU8, unzipSync } from 'fflate';
import { seedOperator } from '../apps/server/src/testing/samples';
import { expect, test } from './testing/fixtures';
import { logFlight, openToday, seedLastFlight } from './testing/logbook';
import { button, screenOf, snap, title } from './testing/screen';

async function deleteAccount(page) {
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
}

test('the archive holds the log, and a flight that is still pending', async ({
  page,
  server,
  pilot,
}) => {
  await seedLastFlight(pilot, { passengerName: 'Synced Guest' });
  server.faults.failNext(flightsApi.create, 'serverFault', 50);
  await openToday(page);
  await logFlight(page, { Passenger: 'Waiting Guest' });

  await button(page, 'Settings').click();
  const download = page.waitForEvent('download');
  await button(page, /^Export all data/).click();
  const files = unzipSync(await readFile(await (await download).path()));
  expect(strFromU8(files['flights.csv'])).toContain('Synced Guest');
  expect(strFromU8(files['flights-pending.csv'])).toContain('Waiting Guest');
});

test('deleting the account offers the export first, then clears server and device', async ({
  page,
  pilot,
}) => {
  await seedLastFlight(pilot);
  await openToday(page);
  await button(page, 'Settings').click();
  await button(page, 'Delete account').click();
  await expect(screenOf(page).getByText(/for 10 years/)).toBeVisible();
  await expect(button(page, /^Export all data/)).toBeVisible();
  await snap(page, 'delete-account');

  await deleteAccount(page);
  await expect(page.getByText('This account was deleted')).toBeVisible();
  await expect(pilot.call(profileApi.get)).rejects.toMatchObject({ status: 401 });
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(pilot.id);
});

test("an operator's only admin is sent to hand it over", async ({ page, server, pilot }) => {
  await seedOperator(server, { admins: [pilot] });
  await page.goto('/settings/delete-account');
  await deleteAccount(page);
  await expect(page.getByRole('alert')).toContainText('only admin of Sample Tandem');
  await button(page, 'Open Operators').click();
  await expect(title(page, 'Operators')).toBeVisible();
});
