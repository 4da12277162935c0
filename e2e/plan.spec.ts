import { readFile } from 'node:fs/promises';
import { planApi } from '@tandem/core/api/plan';
import { profileApi } from '@tandem/core/api/profile';
import { DAY_MS } from '@tandem/core/dates';
import { addFlight, addSite } from '../apps/server/src/testing/samples';
import { expectAccessible } from './testing/access';
import { expect, test } from './testing/fixtures';
import {
  flightsOnServer,
  logFlight,
  loseSignal,
  openToday,
  regainSignal,
  seedLastFlight,
} from './testing/logbook';
import { button, screenOf, snap, title } from './testing/screen';

test.beforeEach(({ server }) => server.clock.set('2027-07-15T10:00:00Z'));

test('acceptance check 2: after the trial, Log flight opens the paywall and the log still exports', async ({
  page,
  server,
  pilot,
}) => {
  await addFlight(pilot, (await addSite(pilot)).id);
  server.clock.advance(4 * DAY_MS);
  await page.goto('/');
  await expect(button(page, /^Your account is read-only/)).toBeVisible();
  await snap(page, 'today-read-only');
  await button(page, 'Log flight').click();
  await expect(title(page, 'Plan')).toBeVisible();
  await expect(screenOf(page).getByText('Test purchase')).toBeVisible();
  await snap(page, 'paywall');
  await expectAccessible(page);

  await button(page, 'Back').click();
  await button(page, 'Logbook').click();
  await expect(button(page, /Kobala/)).toBeVisible();
  await button(page, /^Export/).click();
  const download = page.waitForEvent('download');
  await page.getByRole('dialog').getByRole('button', { name: 'Export' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Kobala');
});

test('a purchase in the trial keeps its days, and one whose reply is lost counts once', async ({
  page,
  server,
  pilot,
}) => {
  await page.goto('/');
  await button(page, 'Trial: 3 days left').click();
  await page.getByRole('radio', { name: 'Yearly' }).click();
  await snap(page, 'plan-trial');

  server.faults.failNext(planApi.redeem, 'lostReply');
  await button(page, 'Buy yearly').click();
  await expect(page.getByText('This needs a connection')).toBeVisible();
  await button(page, 'Buy yearly').click();
  await expect(screenOf(page).getByText(/^18 July 2028/)).toBeVisible();
  await snap(page, 'plan-active');

  await button(page, 'Back').click();
  await expect(title(page, 'Today')).toBeVisible();
  await expect(button(page, /^Trial/)).toBeHidden();
  expect((await pilot.call(profileApi.get)).planState).toBe('active');
});

test('a flight that waited too long is refused, and syncs by itself after a purchase', async ({
  page,
  server,
  pilot,
}) => {
  await seedLastFlight(pilot);
  await openToday(page);
  await loseSignal(page);
  await logFlight(page);
  server.clock.advance(20 * DAY_MS);
  await regainSignal(page);
  await expect(
    screenOf(page)
      .getByText(/refused/i)
      .first(),
  ).toBeVisible();
  expect(await flightsOnServer(pilot)).toHaveLength(1);

  await button(page, /^Your account is read-only/).click();
  await button(page, 'Buy monthly').click();
  await expect.poll(() => flightsOnServer(pilot)).toHaveLength(2);
});
