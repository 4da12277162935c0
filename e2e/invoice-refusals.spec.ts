import { randomUUID } from 'node:crypto';
import { contactsApi } from '@tandem/core/api/contacts';
import { invoicesApi } from '@tandem/core/api/invoices';
import {
  addDraft,
  addInvoice,
  AUSTRIAN_OPERATOR,
  freeLine,
  VAT_PAYER,
  voidInvoice,
} from '../apps/server/src/testing/invoices';
import { addFlight, addSite } from '../apps/server/src/testing/samples';
import { expectAccessible } from './testing/access';
import { expect } from './testing/fixtures';
import { issueFromReview, test, untilSaved } from './testing/invoicing';
import { button, field, screenOf, snap, title } from './testing/screen';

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

test('an invoice that was opened before is shown and shared when the server is out of reach', async ({
  page,
  pilot,
}) => {
  const { id } = await addInvoice(pilot);
  await page.goto(`/invoices/${id}`);
  await untilSaved(page, 'upnPayload');

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(screenOf(page).getByText('No connection. Showing what was saved.')).toBeVisible();
  await expect(page.getByRole('img', { name: 'UPN QR code' })).toBeVisible();
  await button(page, 'Share PDF').click();

  await expect(page.locator('#print-frame').contentFrame().locator('.gross')).toContainText(
    '122,00',
  );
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
  // The signal goes again right after the reply, so only that reply can show the number.
  await page.route('**/api/invoices/*', (route) => route.abort());
  await button(page, 'Issue').click();

  await expect(title(page, '2027-0001')).toBeVisible();
  const { items } = await pilot.call(invoicesApi.list, { query: {} });
  expect(items).toMatchObject([{ number: '2027-0001', grossTotal: '244.00' }]);
});

test('a business abroad and a missing fee are asked about before Review', async ({
  page,
  pilot,
}) => {
  const site = await addSite(pilot);
  const {
    recipientName: name,
    recipientAddress: address,
    recipientVatId: vatId,
  } = AUSTRIAN_OPERATOR;
  const { id: operatorId } = await pilot.call(contactsApi.create, {
    body: { id: randomUUID(), name, address, vatId },
  });
  for (const pilotFee of ['65', null, null]) {
    await addFlight(pilot, site.id, { operatorId, price: '150', pilotFee });
  }
  await page.goto('/invoices');
  await button(page, /July 2027 · 3 flights/).click();
  await expect(screenOf(page).getByText('2 flights with no pilot fee')).toBeVisible();
  await snap(page, 'new-abroad');
  await page.getByRole('radio', { name: 'Reverse charge' }).click();

  await button(page, 'Review').click();
  await snap(page, 'fee-sheet');
  await expectAccessible(page);
  await button(page, 'I get the full price').click();

  await expect(title(page, 'Review')).toBeVisible();
  await expect(screenOf(page)).toContainText(/€365\.00.*Reverse charge.*2 × €150\.00/);
  await snap(page, 'review-abroad');
});

test('in read-only every entry meets the paywall, and sharing and deleting work', async ({
  server,
  phoneOf,
}) => {
  server.clock.set('2027-07-01T10:00:00Z');
  const lapsed = await server.signIn(VAT_PAYER);
  const [, paid, voided] = [
    await addInvoice(lapsed),
    await addInvoice(lapsed),
    await addInvoice(lapsed),
  ];
  await lapsed.call(invoicesApi.markPaid, { params: paid, body: { paidOn: '2027-07-01' } });
  await voidInvoice(lapsed, voided);
  await addDraft(lapsed, { lines: [freeLine('80')] });
  await addFlight(lapsed, (await addSite(lapsed)).id, { startAt: '2027-07-01T08:00:00Z' });
  server.clock.set('2027-07-20T10:00:00Z');
  const page = await phoneOf(lapsed);
  const printed = page.locator('#print-frame');
  async function expectPaywall(...entries: (string | RegExp)[]) {
    for (const entry of entries) {
      await button(page, entry).click();
      await expect(page).toHaveURL(/\/plan$/);
      await button(page, 'Back').click();
    }
  }
  await page.goto('/invoices');

  await expectPaywall('New invoice', /July 2027 · 1 flight/);
  await button(page, /2027-0001/).click();
  await expect(page.getByRole('img', { name: 'UPN QR code' })).toBeVisible();
  await expectPaywall('Mark paid', 'Void');
  await button(page, 'Share PDF').click();
  await expect(printed).toHaveAttribute('title', /^Račun 2027-0001/);

  await page.goto(`/invoices/${paid.id}`);
  await expectPaywall('Mark unpaid');

  await page.goto(`/invoices/${voided.id}`);
  await expectPaywall('Corrected copy');
  await button(page, 'Share cancellation').click();
  await expect(printed).toHaveAttribute('title', /^Storno ST-2027-0001/);

  await button(page, 'Back').click();
  await button(page, /Not issued yet/).click();
  await expectPaywall('Edit', 'Issue invoice');
  await button(page, 'Delete draft').click();
  await button(page, 'Delete').click();
  await expect(title(page, 'Invoices')).toBeVisible();
  await expect(button(page, /Not issued yet/)).toBeHidden();
});
