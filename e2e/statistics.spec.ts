import { flightsApi, PASSENGER_SOURCES } from '@tandem/core/api/flights';
import { statisticsApi } from '@tandem/core/api/statistics';
import { addDays } from '@tandem/core/dates';
import { addFlight, addSite, flightEntry, seedOperator } from '../apps/server/src/testing/samples';
import { expectAccessible } from './testing/access';
import { expect, test } from './testing/fixtures';
import { untilSaved } from './testing/invoicing';
import { button, screenOf, snap } from './testing/screen';

test.beforeEach(({ server }) => server.clock.set('2027-07-22T10:00:00Z'));

const cellsOf = (page, table, name) =>
  page
    .getByRole('table', { name: table })
    .getByRole('row')
    .filter({ has: page.getByRole('cell', { name, exact: true }) })
    .getByRole('cell');

test('acceptance check 10: two Mondays totalling 300 show an average of 150', async ({
  page,
  pilot,
}) => {
  const site = await addSite(pilot);
  for (const day of ['07-05', '07-05', '07-19', '06-15', '06-16']) {
    await addFlight(pilot, site.id, { startAt: `2027-${day}T10:00:00Z` });
  }
  await page.goto('/');
  await button(page, 'Statistics').click();
  const weekday = (name) => cellsOf(page, 'Average by weekday', name);
  await expect(weekday('Monday')).toHaveText(['Monday', '2', '€150.00']);
  await expect(weekday('Sunday')).toHaveText(['Sunday', '0', '—']);
  await expect(cellsOf(page, 'Revenue by month', 'Jul 2027')).toHaveText([
    'Jul 2027',
    '€300.00',
    '—',
  ]);
  await expect(screenOf(page).getByText('15 Jun to 16 Jun')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Mine' })).toBeHidden();

  await page.getByRole('radio', { name: 'Month', exact: true }).click();
  await expect(cellsOf(page, 'Revenue by month', 'Jul')).toHaveText(['Jul', '€300.00', '+50%']);
  await snap(page, 'statistics-month');
  await button(page, 'Previous month').click();
  await expect(cellsOf(page, 'Revenue by month', 'Jun')).toHaveText(['Jun', '€200.00', '—']);
  await button(page, 'Previous month').click();
  await expect(screenOf(page).getByText('No flights in May 2027')).toBeVisible();
  await snap(page, 'statistics-empty');
});

test("an admin switches between the operator's figures and their own", async ({
  page,
  server,
  pilot: admin,
}) => {
  const member = await server.signIn({ name: 'Bor Šturm' });
  const operatorId = await seedOperator(server, { admins: [admin], pilots: [member] });
  const site = await addSite(admin, { operatorId });
  const entry = (date, index) =>
    flightEntry(site.id, {
      operatorId,
      startAt: `${date}T10:00:00Z`,
      price: '170',
      pilotFee: '65',
      passengerSource: PASSENGER_SOURCES[index ** 2 % 5],
    });
  const season = (start, length) =>
    Array.from({ length }, (_, index) => entry(addDays(start, Math.floor(index ** 0.88)), index));
  await member.call(flightsApi.createBatch, {
    body: { flights: [...season('2026-04-20', 300), ...season('2027-03-28', 200)] },
  });
  await admin.call(flightsApi.create, { body: entry('2027-07-01', 0) });

  await page.goto(`/statistics?operatorId=${operatorId}`);
  await expect(screenOf(page).getByText('Revenue · Aug 2026 – Jul 2027')).toBeVisible();
  await snap(page, 'statistics-12-months');
  await page.getByRole('radio', { name: 'Year' }).click();
  await expect(cellsOf(page, 'Pilots', 'Bor Šturm')).toHaveText(['Bor Šturm', '200', '€34,000.00']);
  await expect(screenOf(page).getByText('Same days of 2026+14.9%')).toBeVisible();
  await snap(page, 'statistics');
  await expectAccessible(page);
  await page.getByRole('table', { name: 'Passenger origin' }).scrollIntoViewIfNeeded();
  await snap(page, 'statistics-tables');

  await page.getByRole('radio', { name: 'Mine' }).click();
  await expect(cellsOf(page, 'Passenger origin', 'Walk-in')).toHaveText(['Walk-in', '1', '€65.00']);
  await expect(page.getByRole('table', { name: 'Pilots' })).toBeHidden();
});

test('saved figures show when the server cannot be reached, and unsaved ones say so', async ({
  page,
  pilot,
}) => {
  await addFlight(pilot, (await addSite(pilot)).id);
  await page.goto('/statistics');
  await expect(screenOf(page).getByText('Best day')).toBeVisible();
  await untilSaved(page, 'bestDay');

  await page.route(`**/api${statisticsApi.get.path}*`, (route) => route.abort());
  await page.reload();
  await expect(screenOf(page).getByText('Best day')).toBeVisible();
  await button(page, 'Previous 12 months').click();
  await expect(screenOf(page).getByText('No connection', { exact: true })).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(screenOf(page).getByText('No flights in Aug 2025 – Jul 2026')).toBeVisible();
});
