import { flightsApi } from '@tandem/core/api/flights';
import { claim, seedCompany } from '../apps/server/src/testing/operators';
import { addSite } from '../apps/server/src/testing/samples';
import { expectAccessible } from './testing/access';
import { expect, test } from './testing/fixtures';
import { badges, flightsOnServer, openToday, seedLastFlight } from './testing/logbook';
import { button, field, screenOf, snap } from './testing/screen';

test.beforeEach(({ server }) => server.clock.set('2027-07-15T11:25:00Z'));

test('Log day fits eight flights on a screen, copies down, spaces times, and saves all rows or none', async ({
  page,
  server,
  pilot,
}) => {
  await seedLastFlight(pilot);
  const stol = await addSite(pilot, { name: 'Stol' });
  await openToday(page);
  await button(page, 'Log day').click();
  await button(page, /^Kobala · no operator/).click();
  await button(page, 'Add an operator').click();
  await field(page, 'Name').fill('Soča Tandem');
  await field(page, 'Usual fee, €').fill('45');
  await snap(page, 'contact-new');
  await expectAccessible(page);
  await button(page, 'Save operator').click();
  await expect(field(page, 'Flight 1: My fee, €')).toHaveValue('45.00');
  await field(page, 'Site').selectOption({ label: 'Stol' });
  await button(page, /^Stol · Soča Tandem/).click();
  await field(page, 'Flights').selectOption('8');
  await field(page, 'Flight 1: Time').fill('08:30');
  await field(page, 'Minutes apart').fill('45');
  await expect(field(page, 'Flight 7: Time')).toHaveValue('13:00');
  await field(page, 'Flight 2: Passenger').fill('Maja');
  for (const inView of [
    field(page, 'Date'),
    field(page, 'Flight 8: My fee, €'),
    screenOf(page).getByText('€360.00'),
  ]) {
    await expect(inView).toBeInViewport({ ratio: 1 });
  }
  await snap(page, 'log-day');
  await expectAccessible(page);

  await field(page, 'Flight 6: Price, €').fill('70');
  await field(page, 'Flight 5: Price, €').fill('1.234,50');
  await button(page, 'Save 8 flights').click();
  await expect(page.getByRole('alert')).toHaveText([/thousands separators/, /Check flight 5/]);
  await snap(page, 'log-day-fault');
  expect(await flightsOnServer(pilot)).toHaveLength(1);

  await page.reload();
  server.faults.failNext(flightsApi.createBatch, 'lostReply');
  await field(page, 'Flight 5: Price, €').fill('80,5');
  await button(page, 'Save 8 flights').click();
  await expect(screenOf(page).getByText('€360.00')).toBeVisible();
  await expect(badges(page, 'Pending')).toHaveCount(0);
  const day = (await flightsOnServer(pilot)).slice(0, -1).reverse();
  expect(day.map(({ price }) => Number(price))).toEqual([65, 65, 65, 65, 80.5, 70, 65, 65]);
  expect(day.at(-2)).toMatchObject({
    siteId: stol.id,
    pilotFee: '45.00',
    startAt: '2027-07-15T11:00:00.000Z',
  });
});

test("in the evening Log day starts from that day's shift, and tells what is logged", async ({
  server,
  phoneOf,
}) => {
  const company = await seedCompany(server, ['Ana Kovač']);
  const [pilot] = company.pilots;
  await seedLastFlight(pilot, { startAt: '2027-07-15T05:10:00Z' });
  const shift = { date: '2027-07-15', startTime: '14:00', endTime: '18:00' };
  await claim(pilot, await company.addShift(shift));
  await claim(pilot, await company.addShift({ date: '2027-07-16' }));
  server.clock.set('2027-07-15T19:00:00Z');
  const page = await phoneOf(pilot);
  await openToday(page);
  await expect(screenOf(page).getByText('16 Jul, 09:00')).toBeVisible();

  await button(page, 'Log day').click();
  await expect(screenOf(page)).toContainText(/1 flight already logged on this day\s*At 07:10/);
  await snap(page, 'log-day-shift');
  await button(page, 'Add a flight').click();
  await button(page, 'Add a flight').click();
  await page.reload();
  await button(page, 'More of flight 2').click();
  await snap(page, 'log-day-row');
  await button(page, 'Remove flight 2').click();
  await field(page, 'Flight 1: Price, €').fill('90');
  await button(page, 'Save 2 flights').click();

  const ofShift = { siteId: company.site.id, operatorId: company.id, price: '90.00' };
  await expect
    .poll(() => flightsOnServer(pilot))
    .toMatchObject([
      { ...ofShift, startAt: '2027-07-15T14:00:00.000Z' },
      { ...ofShift, startAt: '2027-07-15T12:00:00.000Z' },
      { operatorId: null },
    ]);
});
