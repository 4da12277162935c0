import { invoicesApi } from '@tandem/core/api/invoices';
import { addDraft, addInvoice, freeLine, VAT_PAYER } from '../apps/server/src/testing/invoices';
import { addFlight, addSite } from '../apps/server/src/testing/samples';
import { expect } from './testing/fixtures';
import { issueFromReview, test } from './testing/invoicing';
import { button, field, screenOf, title } from './testing/screen';

test('a draft whose flight was billed meanwhile names it, and is mended by editing', async ({
  page,
  pilot,
}) => {
  const flight = await addFlight(pilot, (await addSite(pilot)).id);
  const draft = await addDraft(pilot, { flightIds: [flight.id], lines: [freeLine('20')] });
  await addInvoice(pilot, { flightIds: [flight.id] });
  await page.goto(`/invoices/${draft.id}`);

  await button(page, 'Issue invoice').click();
  await button(page, 'Issue').click();
  await expect(page.getByRole('alert')).toContainText('15 Jul 2027 at 12:00, Kobala is already on');
  await button(page, 'Not yet').click();
  await button(page, 'Edit').click();
  await expect(screenOf(page).getByText(/1 flight left out/)).toBeVisible();
  await button(page, 'Review').click();

  await issueFromReview(page, '2027-0002');
  await expect(screenOf(page).getByText('€24.40')).toBeVisible();
});

test('lost replies make one draft and one number, and offline it needs a connection', async ({
  page,
  pilot,
  server,
  context,
}) => {
  await page.goto('/invoices/new');
  await field(page, "Recipient's name").fill('Mia Berg');
  await button(page, 'Add a line').click();
  await field(page, 'Description, line 1').fill('Gift voucher');
  await field(page, 'Price, €, line 1').fill('100');
  server.faults.failNext(invoicesApi.create, 'lostReply');
  await button(page, 'Review').click();
  await expect(page.getByRole('alert')).toContainText('needs a connection');
  await field(page, 'Price, €, line 1').fill('200');
  await button(page, 'Review').click();
  await button(page, 'Issue invoice').click();

  await context.setOffline(true);
  await button(page, 'Issue').click();
  await expect(page.getByRole('alert')).toContainText('needs a connection');
  await context.setOffline(false);
  await button(page, 'Issue').click();

  await expect(title(page, '2027-0001')).toBeVisible();
  const { items } = await pilot.call(invoicesApi.list, { query: {} });
  expect(items).toMatchObject([{ number: '2027-0001', grossTotal: '244.00' }]);
});

test('in read-only an invoice can be opened, and a new one meets the paywall', async ({
  server,
  phoneOf,
}) => {
  server.clock.set('2027-07-01T10:00:00Z');
  const lapsed = await server.signIn(VAT_PAYER);
  await addInvoice(lapsed);
  server.clock.set('2027-07-10T10:00:00Z');
  const page = await phoneOf(lapsed);
  await page.goto('/invoices');

  await button(page, /2027-0001/).click();
  await expect(page.getByRole('img', { name: 'UPN QR code' })).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'New invoice').click();

  await expect(page).toHaveURL(/\/plan$/);
});
