import { addInvoice, VAT_PAYER } from '../apps/server/src/testing/invoices';
import { addFlight, addSite, seedOperator } from '../apps/server/src/testing/samples';
import { expect, test } from './testing/fixtures';
import { issueFromReview } from './testing/invoicing';
import { button, field, screenOf, snap } from './testing/screen';

test("an admin bills a hotel for two pilots' flights, in the company's own numbers", async ({
  server,
  phoneOf,
}) => {
  server.clock.set('2027-07-31T16:00:00Z');
  const [admin, pilot] = [await server.signIn(VAT_PAYER), await server.signIn(VAT_PAYER)];
  const company = { ...VAT_PAYER, iban: null };
  const operatorId = await seedOperator(server, { admins: [admin], pilots: [pilot], ...company });
  const sold = { operatorId, price: '150', pilotFee: '65', passengerName: 'Mia Berg' };
  const adminsFlight = await addFlight(admin, (await addSite(admin)).id, sold);
  const flight = await addFlight(pilot, (await addSite(pilot)).id, sold);
  await addInvoice(pilot, { flightIds: [flight.id], recipientOperatorId: operatorId });
  await addInvoice(admin);
  const page = await phoneOf(admin);
  await page.goto('/invoices');

  await page.getByRole('radio', { name: 'Sample Tandem d.o.o.' }).click();
  await expect(screenOf(page).getByText('No invoices yet')).toBeVisible();
  await snap(page, 'operator-invoices');
  await button(page, /From pilots/).click();
  await snap(page, 'received');
  await button(page, /Ana Kovač.*2027-0001/).click();
  await expect(page.getByRole('img', { name: 'UPN QR code' })).toBeVisible();
  await page.goto(`/invoices?issuerId=${operatorId}`);
  await button(page, /July 2027 · 2 flights · €300\.00/).click();
  await snap(page, 'operator-new');
  await field(page, "Recipient's name").fill('Hotel Krn');
  await button(page, 'Choose flights').click();
  await button(page, 'Select all').click();
  await snap(page, 'operator-picker');
  await button(page, 'Use 2 flights').click();
  await button(page, 'Review').click();
  await expect(screenOf(page).getByText('The IBAN is missing.')).toBeVisible();
  await snap(page, 'operator-review');
  await button(page, 'Issue invoice').click();
  await field(page, 'IBAN').fill('de89 3704 0044 0532 0130 00');
  await button(page, 'Save details').click();
  await expect(screenOf(page).getByText(/DE89 3704/)).toBeVisible();
  await issueFromReview(page, '2027-0001');

  await expect(screenOf(page)).toContainText(/€366\.00.*FromSample Tandem d\.o\.o\.IBANDE89/);
  await button(page, 'Back').click();
  await expect(button(page, /Hotel Krn/)).toBeVisible();
  await page.getByRole('radio', { name: 'Mine' }).click();
  await expect(button(page, /2027-0001/)).toHaveText([/Hotel Soča/]);

  await page.goto(`/flights/${adminsFlight.id}`);
  await button(page, 'Open invoice 2027-0001').click();
  await expect(screenOf(page)).toContainText('Hotel Krn');
  const pilotsPhone = await phoneOf(pilot);
  await pilotsPhone.goto(`/flights/${flight.id}`);
  await expect(screenOf(pilotsPhone)).toContainText('its operator’s invoice. Ask them to void');
});

test("an operator's name of 200 characters leaves Invoices as wide as the phone", async ({
  server,
  phoneOf,
}) => {
  const admin = await server.signIn(VAT_PAYER);
  const operatorId = await seedOperator(server, { admins: [admin], name: 'W'.repeat(200) });
  await addFlight(admin, (await addSite(admin)).id, { operatorId });
  const page = await phoneOf(admin);
  const overflowing = () =>
    screenOf(page)
      .getByText(/W{200}/)
      .evaluateAll(
        (names) => names.filter((name) => name.getBoundingClientRect().right > innerWidth).length,
      );

  await page.goto('/invoices');
  await expect(button(page, /July 2027/)).toBeVisible();
  await snap(page, 'long-operator');
  expect(await overflowing()).toBe(0);

  await button(page, /July 2027/).click();
  await expect(button(page, 'Set my fee')).toBeVisible();
  expect(await overflowing()).toBe(0);
});
