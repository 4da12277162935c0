import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { contactsApi } from '@tandem/core/api/contacts';
import { planApi } from '@tandem/core/api/plan';
import { profileApi } from '@tandem/core/api/profile';
import { DAY_MS } from '@tandem/core/dates';
import { addFlight, addSite } from '../apps/server/src/testing/samples';
import { expectAccessible } from './testing/access';
import { expect, test } from './testing/fixtures';
import {
  deleteFlight,
  flightsOnServer,
  logFlight,
  openToday,
  openTodayOffline,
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

test('after the trial, every entry in the logbook opens the paywall, and deleting works', async ({
  page,
  server,
  pilot,
}) => {
  await seedLastFlight(pilot);
  await pilot.call(contactsApi.create, { body: { id: randomUUID(), name: 'Bovec Air' } });
  server.clock.advance(4 * DAY_MS);
  async function meetPaywall(label: string) {
    await button(page, label).click();
    await expect(title(page, 'Plan')).toBeVisible();
    await button(page, 'Back').click();
  }

  await openToday(page);
  await meetPaywall('Repeat');
  await meetPaywall('Log day');
  await button(page, 'Logbook').click();
  await button(page, /^Kobala/).click();
  await meetPaywall('Save flight');
  await button(page, 'Back').click();
  await deleteFlight(page, /^Kobala/);
  await expect.poll(() => flightsOnServer(pilot)).toEqual([]);

  for (const [list, name, add, save] of [
    ['Sites', /^Kobala/, 'Add a site', 'Save site'],
    ['Operators I bill', /^Bovec Air/, 'Add an operator', 'Save operator'],
  ] as const) {
    await button(page, list).click();
    await meetPaywall(add);
    await button(page, name).click();
    await meetPaywall(save);
    await button(page, name).click();
    await button(page, 'Archive').click();
    await expect(button(page, name)).toContainText('Archived');
    await button(page, name).click();
    await meetPaywall('Restore');
    await button(page, 'Back').click();
  }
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
  await openTodayOffline(page, pilot);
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
