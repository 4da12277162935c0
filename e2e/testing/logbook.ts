import { expect, type Page } from '@playwright/test';
import { flightsApi } from '@tandem/core/api/flights';
import { addFlight, addSite } from '../../apps/server/src/testing/samples';
import type { Pilot } from './fixtures';
import { button, field, screenOf, title } from './screen';

export const KOBALA = { name: 'Kobala', lat: 46.1806, lon: 13.7794, altitudeM: 1080 };

/** A site, and one old flight there for the forms to start from. */
export async function seedLastFlight(pilot: Pilot, fields?: Parameters<typeof addFlight>[2]) {
  const site = await addSite(pilot, KOBALA);
  const flight = await addFlight(pilot, site.id, {
    startAt: '2020-07-14T10:00:00Z',
    price: '65.00',
    durationMin: 22,
    paymentMethod: 'cash',
    weatherEstimated: true,
    ...fields,
  });
  return { site, flight };
}

export async function flightsOnServer(pilot: Pilot) {
  return (await pilot.call(flightsApi.list, { query: { limit: 500 } })).items;
}

export const flightCards = (page: Page) =>
  screenOf(page)
    .getByRole('button', { name: /\d min/ })
    .filter({ hasText: '€' });

export const badges = (page: Page, word: 'Pending' | 'Refused') =>
  screenOf(page).getByText(word, { exact: true });

/** Opens Today, and waits until the phone has its copy of the log. */
export async function openToday(page: Page) {
  await page.goto('/');
  await expect(screenOf(page).getByText(/^€\d/).first()).toBeVisible();
}

/** From Today and back to it, typing into the fields with these labels. */
export async function logFlight(page: Page, typed: Record<string, string> = {}) {
  await button(page, 'Log flight').click();
  for (const [label, text] of Object.entries(typed)) await field(page, label).fill(text);
  await button(page, 'Save flight').click();
  await expect(title(page, 'Today')).toBeVisible();
}

/** Cuts the app off from the API while its page can still load, as a phone's app can. */
export async function loseSignal(page: Page) {
  await page.context().route('**/api/**', (route) => route.abort());
}

/** Brings the app to the front too, so that it does not sit out its wait before the next try. */
export async function regainSignal(page: Page) {
  await page.context().unrouteAll();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Today with one old flight to start from, and then no signal. */
export async function openTodayOffline(page: Page, pilot: Pilot) {
  await seedLastFlight(pilot);
  await openToday(page);
  await loseSignal(page);
}

/** From a list that shows the flight, and back to it. */
export async function deleteFlight(page: Page, name: RegExp) {
  await button(page, name).click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
}
