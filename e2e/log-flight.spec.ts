import { contactsApi } from '@tandem/core/api/contacts';
import { flightsApi } from '@tandem/core/api/flights';
import { sitesApi } from '@tandem/core/api/sites';
import { addSite, seedOperator } from '../apps/server/src/testing/samples';
import { expectAccessible } from './testing/access';
import { expect, test } from './testing/fixtures';
import {
  badges,
  flightCards,
  flightsOnServer,
  KOBALA,
  logFlight,
  openToday,
  seedLastFlight,
} from './testing/logbook';
import { button, field, screenOf, snap, title } from './testing/screen';

test.beforeEach(({ server }) => server.clock.set('2027-07-15T11:25:00Z'));

test('acceptance check 3: a price of "85,50" is saved as 85.50 and shows in the logbook', async ({
  page,
  pilot,
}) => {
  await openToday(page);
  await snap(page, 'today-empty');
  await button(page, 'Log flight').click();
  await button(page, 'Save flight').click();
  await expect(page.getByRole('alert')).toHaveText([/^Choose a site/, 'Enter a number']);
  await snap(page, 'log-flight-first');

  await button(page, 'Add a site').click();
  await field(page, 'Site name').fill('Kobala');
  await field(page, 'Coordinates').fill(`46°10'50.2"N 13°46'45.8"E`);
  await expect(page.getByRole('dialog')).toContainText('46.18061° N, 13.77939° E');
  await snap(page, 'site-new');
  await expectAccessible(page);
  await button(page, 'Save site').click();

  await field(page, 'Price, €').fill('1.250');
  await expect(page.getByRole('alert')).toContainText('can be read two ways');
  await field(page, 'Price, €').fill('85,50');
  await button(page, /^Wing, harness/).click();
  await button(page, 'Add a wing').click();
  await field(page, 'Maker').fill('Advance');
  await field(page, 'Model').fill('Bibeta 6');
  await button(page, 'Save wing').click();
  await expect(button(page, /^Wing, harness/)).toContainText('Advance Bibeta 6');
  await expectAccessible(page);
  await button(page, 'Save flight').click();

  await button(page, 'Logbook').click();
  await expect(flightCards(page)).toHaveText([/Kobala · walk-in.*€85\.50$/]);
  expect(await flightsOnServer(pilot)).toMatchObject([
    { price: '85.50', wingId: expect.any(String) },
  ]);
});

test('acceptance check 4: weather fills in, and offline a flight waits as pending', async ({
  page,
  context,
  pilot,
  weather,
}) => {
  await seedLastFlight(pilot);
  await openToday(page);
  await button(page, 'Log flight').click();
  await expect(button(page, /^14 km\/h SW · 21 °C/)).toContainText('Model estimate', {
    timeout: 5000,
  });
  await snap(page, 'log-flight');
  await button(page, 'Save flight').click();
  await expect.poll(() => flightsOnServer(pilot)).toHaveLength(2);

  await context.setOffline(true);
  await button(page, 'Log flight').click();
  await field(page, 'Date').fill('2027-07-15');
  await field(page, 'Time').fill('09:05');
  await button(page, /^Weather No connection/).click();
  await field(page, 'Wind, km/h').fill('0');
  await snap(page, 'log-flight-weather');
  await button(page, 'Save flight').click();
  await expect(badges(page, 'Pending')).toHaveCount(1);
  await snap(page, 'today');
  await expectAccessible(page);

  await context.setOffline(false);
  await expect(badges(page, 'Pending')).toHaveCount(0);
  await expect
    .poll(async () => (await flightsOnServer(pilot)).slice(0, 2))
    .toMatchObject([
      { windKmh: 14, windDirDeg: 225, tempC: 21, weatherEstimated: true },
      { startAt: '2027-07-15T07:05:00.000Z', windKmh: 0, tempC: 21 },
    ]);
  expect(weather.requests.at(-1)?.searchParams.get('start_hour')).toBe('2027-07-15T07:00');
});

test('the form says so when there is no weather source, and leaves unasked', async ({
  page,
  pilot,
}) => {
  await seedLastFlight(pilot);
  await openToday(page);
  await button(page, 'Log flight').click();
  await expect(button(page, /Model estimate/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(title(page, 'Today')).toBeVisible();

  await page.route('**/api/weather', (route) =>
    route.fulfill({
      status: 503,
      json: { code: 'weatherNotSetUp', message: 'Weather source not set up' },
    }),
  );
  await button(page, 'Log flight').click();
  await expect(button(page, /^Weather/)).toContainText('Weather source not set up');
});

test('two taps log the last flight again without its passenger, and Repeat can be undone', async ({
  page,
  pilot,
}) => {
  const { flight } = await seedLastFlight(pilot, {
    passengerName: 'Mia',
    passengerPhone: '041123456',
    notes: 'Sick',
  });
  await openToday(page);
  await button(page, 'Log flight').click();
  await button(page, 'Save flight').dblclick();
  await expect(flightCards(page)).toHaveCount(1);

  await button(page, 'Repeat').dblclick();
  await expect(screenOf(page).getByText('€130.00')).toBeVisible();
  await expect.poll(() => flightsOnServer(pilot)).toHaveLength(3);
  await button(page, 'Undo').click();
  await expect(flightCards(page)).toHaveCount(1);
  await expect
    .poll(() => flightsOnServer(pilot))
    .toMatchObject([
      {
        siteId: flight.siteId,
        price: '65.00',
        durationMin: 22,
        passengerName: '',
        passengerPhone: null,
        notes: '',
      },
      { id: flight.id },
    ]);
});

test('a half-filled form outlasts the app, until it is saved or discarded', async ({
  page,
  pilot,
}) => {
  await seedLastFlight(pilot);
  await openToday(page);
  await button(page, 'Log flight').click();
  await field(page, 'Passenger').fill('Žiga');
  await page.reload();
  await expect(field(page, 'Passenger')).toHaveValue('Žiga');
  await snap(page, 'log-flight-restored');
  await button(page, 'Save flight').click();
  await expect(flightCards(page)).toHaveText([/Žiga/]);

  await button(page, 'Log flight').click();
  await expect(field(page, 'Passenger')).toHaveValue('');
  await field(page, 'Passenger').fill('Nobody');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await button(page, 'Log flight').click();
  await expect(field(page, 'Passenger')).toHaveValue('');

  await field(page, 'Passenger').fill('Yesterday');
  await page.reload();
  await button(page, 'Start afresh').click();
  await expect(field(page, 'Passenger')).toHaveValue('');
});

test('a skipped time says where it lands, and a repeated one is unmoved by edits', async ({
  page,
  pilot,
}) => {
  await seedLastFlight(pilot, { startAt: '2027-10-31T01:30:00Z', passengerName: 'Second' });
  await openToday(page);
  await button(page, 'Log flight').click();
  await field(page, 'Date').fill('2027-03-28');
  await field(page, 'Time').fill('02:30');
  await expect(screenOf(page).getByText(/clocks skip 02:30.*logged at 03:30/)).toBeVisible();
  await button(page, 'Save flight').click();
  await logFlight(page, { Date: '2027-10-31', Time: '02:30' });

  await button(page, 'Logbook').click();
  await button(page, /Second/).click();
  await field(page, 'Notes').fill('Edited');
  await button(page, 'Save flight').click();
  await expect
    .poll(() => flightsOnServer(pilot))
    .toMatchObject([
      { startAt: '2027-10-31T01:30:00.000Z', notes: 'Edited' },
      { startAt: '2027-10-31T00:30:00.000Z' },
      { startAt: '2027-03-28T01:30:00.000Z' },
    ]);
});

test('at a site on other clocks a new flight is still logged for now', async ({ page, pilot }) => {
  await seedLastFlight(pilot);
  await addSite(pilot, { name: 'Coronet Peak', lat: -44.92, lon: 168.73 });
  await openToday(page);
  await button(page, 'Log flight').click();
  await field(page, 'Site').selectOption({ label: 'Coronet Peak' });
  await expect(field(page, 'Time')).toHaveValue(/^23:2/);
  await button(page, 'Save flight').click();
  await expect
    .poll(async () => (await flightsOnServer(pilot))[0]?.startAt)
    .toMatch(/^2027-07-15T11:2/);
});

test('Log day copies down, spaces times, and saves all rows or none', async ({
  page,
  server,
  pilot,
}) => {
  await seedLastFlight(pilot);
  const stol = await addSite(pilot, { name: 'Stol' });
  await openToday(page);
  await button(page, 'Log day').click();
  await button(page, 'Add an operator').click();
  await field(page, 'Name').fill('Soča Tandem');
  await field(page, 'Usual fee, €').fill('45');
  await snap(page, 'contact-new');
  await button(page, 'Save operator').click();
  await expect(field(page, 'Flight 1: My fee, €')).toHaveValue('45.00');
  for (let row = 2; row <= 7; row++) await button(page, 'Add a flight').click();
  await field(page, 'Flight 1: Site').selectOption({ label: 'Stol' });
  await field(page, 'Flight 1: Time').fill('08:30');
  await field(page, 'Minutes apart').fill('45');
  await expect(field(page, 'Flight 7: Time')).toHaveValue('13:00');
  await snap(page, 'log-day');
  await expectAccessible(page);

  await field(page, 'Flight 6: Price, €').fill('70');
  await field(page, 'Flight 5: Price, €').fill('1.234,50');
  await button(page, 'Save 7 flights').click();
  await expect(page.getByRole('alert')).toHaveText([/thousands separators/, /Check flight 5/]);
  expect(await flightsOnServer(pilot)).toHaveLength(1);

  await page.reload();
  server.faults.failNext(flightsApi.createBatch, 'lostReply');
  await field(page, 'Flight 5: Price, €').fill('80,5');
  await button(page, 'Save 7 flights').click();
  await expect(screenOf(page).getByText('€315.00')).toBeVisible();
  await expect(badges(page, 'Pending')).toHaveCount(0);
  const day = (await flightsOnServer(pilot)).slice(0, -1).reverse();
  expect(day.map(({ price }) => price)).toEqual([
    '65.00',
    '65.00',
    '65.00',
    '65.00',
    '80.50',
    '70.00',
    '70.00',
  ]);
  expect(day.at(-1)).toMatchObject({
    siteId: stol.id,
    pilotFee: '45.00',
    startAt: '2027-07-15T11:00:00.000Z',
  });
});

test('a site is edited, archived and then no longer offered', async ({ page, pilot }) => {
  await seedLastFlight(pilot);
  await page.goto('/sites');
  await button(page, /^Kobala/).click();
  await field(page, 'Coordinates').fill('https://maps.app.goo.gl/abc');
  await button(page, 'Save site').click();
  await expect(page.getByRole('alert')).toContainText('That link holds no coordinates');
  await field(page, 'Coordinates').fill('46,1806 13,7794');
  await field(page, 'Take-off altitude, m').fill('1085');
  await button(page, 'Save site').click();
  await expect(button(page, /^Kobala/)).toContainText('1085 m');
  await snap(page, 'sites');
  await button(page, /^Kobala/).click();
  await button(page, 'Archive').click();
  await expect
    .poll(async () => (await pilot.call(sitesApi.list)).items)
    .toMatchObject([{ ...KOBALA, altitudeM: 1085, archived: true }]);

  await button(page, 'Back').click();
  await button(page, 'Repeat').click();
  await expect(field(page, 'Site').getByRole('option')).toHaveText(['Add your first site']);
});

test("an admin shares a site, which the operator's pilots can use but not change", async ({
  page,
  server,
  pilot,
  phoneOf,
}) => {
  const member = await server.signIn();
  await seedOperator(server, { admins: [pilot], pilots: [member], name: 'Soča Tandem' });
  await addSite(pilot, KOBALA);
  await page.goto('/sites');
  await button(page, /^Kobala/).click();
  await field(page, 'Shared with').selectOption({ label: 'Soča Tandem' });
  await snap(page, 'site-edit');
  await button(page, 'Save site').click();
  await expect.poll(async () => (await member.call(sitesApi.list)).items).toHaveLength(1);

  const memberPage = await phoneOf(member);
  await memberPage.goto('/sites');
  await button(memberPage, /^Kobala Shared with Soča Tandem/).click();
  await expect(memberPage.getByRole('dialog')).toContainText('only its admins can change it');
});

test('a private operator is edited and archived', async ({ page, pilot }) => {
  await page.goto('/contacts');
  await button(page, 'Add an operator').click();
  await field(page, 'Name').fill('Bovec Air');
  await button(page, 'Save operator').click();
  await button(page, /^Bovec Air/).click();
  await field(page, 'Usual fee, €').fill('47,5');
  await button(page, 'Save operator').click();
  await button(page, /^Bovec Air €47.50 a flight/).click();
  await button(page, 'Archive').click();
  await expect(button(page, /^Bovec Air/)).toContainText('Archived');
  await snap(page, 'contacts');
  expect((await pilot.call(contactsApi.list)).items).toMatchObject([
    { usualFee: '47.50', archived: true },
  ]);
});
