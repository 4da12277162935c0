import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { contactsApi } from '@tandem/core/api/contacts';
import { flightsApi } from '@tandem/core/api/flights';
import { invoicesApi } from '@tandem/core/api/invoices';
import { profileApi } from '@tandem/core/api/profile';
import { addDraft, addInvoice, freeLine, HOTEL } from '../apps/server/src/testing/invoices';
import { addFlight, addSite, flightEntry } from '../apps/server/src/testing/samples';
import { expectAccessible } from './testing/access';
import { readCodes } from './testing/codes';
import { expect } from './testing/fixtures';
import { issueFromReview, test } from './testing/invoicing';
import { regainSignal } from './testing/logbook';
import { button, field, screenOf, setSkin, snap, title } from './testing/screen';

async function scan(page: Page, name: string) {
  const code = page.getByRole('img', { name });
  await code.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  return readCodes(await page.screenshot());
}

test('acceptance check 5: two flights at 22% show 244.00, and the code scans as UPN', async ({
  page,
  pilot,
}) => {
  const site = await addSite(pilot);
  await addFlight(pilot, site.id, { startAt: '2027-07-14T10:00:00Z' });
  await addFlight(pilot, site.id);
  await page.goto('/invoices');
  await expect(screenOf(page).getByText('No invoices yet')).toBeVisible();
  await snap(page, 'invoices-empty');

  await button(page, 'New invoice').click();
  await field(page, "Recipient's name").fill('Žiga Čebelar');
  await snap(page, 'new-blank');
  await button(page, 'Choose flights').click();
  await button(page, 'Select all').click();
  await snap(page, 'flight-picker');
  await expectAccessible(page);
  await button(page, 'Use 2 flights').click();
  await expect(screenOf(page).getByText('€244.00')).toBeVisible();
  await expectAccessible(page);
  expect((await pilot.call(invoicesApi.list, { query: {} })).items).toEqual([]);
  await button(page, 'Review').click();
  await issueFromReview(page, '2027-0001');

  await expect(screenOf(page)).toContainText(/€244\.00.*Net€200\.00.*VAT 22%€44\.00/);
  await snap(page, 'issued');
  await expectAccessible(page);
  const latin2 = Buffer.from(
    'UPNQR\n\n\n\n\n\xAEiga \xC8ebelar\n\n\n00000024400\n\n\nOTHR\nPla\xE8ilo ra\xE8una 2027-0001\n' +
      '08.08.2027\nSI56191000000123438\nSI0020270001\n' +
      'Ana Kova\xE8\nGregor\xE8i\xE8eva ulica 4\n5220 Tolmin\n156\n',
    'latin1',
  );
  for (const colorScheme of ['dark', 'light'] as const) {
    await setSkin(page, colorScheme);
    expect(await scan(page, 'UPN QR code')).toMatchObject([
      { version: '15', level: 'M', eci: 4, bytes: latin2 },
    ]);
  }
  await page.getByRole('radio', { name: 'SEPA QR' }).click();
  expect(await scan(page, 'SEPA QR code')).toMatchObject([
    { level: 'M', text: expect.stringContaining('Ana Kovač\nSI56191000000123438\nEUR244.00\n') },
  ]);
});

test('month end: 90 flights are billed to an operator in four taps, and shared with no signal', async ({
  page,
  pilot,
  context,
}) => {
  const [kobala, stol] = [await addSite(pilot), await addSite(pilot, { name: 'Stol' })];
  const operator = await pilot.call(contactsApi.create, {
    body: { id: randomUUID(), name: 'Soča Tandem d.o.o.', address: HOTEL.recipientAddress },
  });
  const flights = Array.from({ length: 90 }, (_, index) =>
    flightEntry(index < 70 ? kobala.id : stol.id, {
      operatorId: operator.id,
      startAt: new Date(
        Date.UTC(2027, 6, 1 + Math.floor(index / 3), 8 + 2 * (index % 3)),
      ).toISOString(),
      price: '150',
      pilotFee: '65',
      paymentMethod: 'card',
    }),
  );
  await pilot.call(flightsApi.createBatch, { body: { flights } });
  await addFlight(pilot, kobala.id, { operatorId: operator.id, startAt: '2027-06-30T10:00:00Z' });
  await page.goto('/invoices');

  await button(page, /Soča Tandem.*July 2027 · 90 flights/).click();
  await expect(screenOf(page).getByText('€7,137.00')).toBeVisible();
  await snap(page, 'new-month-end');
  await button(page, 'Review').click();
  await expect(title(page, 'Review')).toBeVisible();
  await snap(page, 'review');
  await expectAccessible(page);
  await issueFromReview(page, '2027-0001');
  await context.setOffline(true);
  await button(page, 'Share PDF').click();

  const printed = page.locator('#print-frame');
  await expect(printed).toHaveAttribute('title', 'Račun 2027-0001 Ana Kovač');
  await expect(printed.contentFrame().locator('.gross')).toContainText('7.137,00');
  await button(page, /Preview the invoice/).click();
  const preview = screenOf(page).locator('iframe');
  await expect(preview).toHaveAttribute('sandbox', '');
  await expect(preview.contentFrame().getByText('2027-0001: seznam poletov (90)')).toBeAttached();
  await snap(page, 'preview');
  await context.setOffline(false);
  await regainSignal(page);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(button(page, /2027-0001 · Due 8 Aug/)).toBeVisible();
  await expect(button(page, /July 2027 · 90 flights/)).toBeHidden();
  await expect(button(page, /June 2027 · 1 flight/)).toBeVisible();
});

test('missing details are asked for in place, and what was typed stays', async ({
  page,
  pilot,
}) => {
  await pilot.call(profileApi.update, {
    body: { address: null, iban: null, vatId: null, taxNumber: null },
  });
  await page.goto('/invoices/new');
  await field(page, "Recipient's name").fill('Mia Berg');
  await button(page, 'Add a line').click();
  await field(page, 'Description, line 1').fill('Gift voucher');
  await field(page, 'Price, €, line 1').fill('1.250');
  await button(page, 'Review').click();
  await expect(page.getByRole('alert')).toContainText('can be read two ways');
  await field(page, 'Price, €, line 1').fill('170,00');
  await snap(page, 'new-free-line');

  await button(page, 'Add details').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('Street and number').fill('Trg 1');
  await sheet.getByLabel('Postcode').fill('5220');
  await sheet.getByLabel('Town or city').fill('Tolmin');
  await field(page, 'IBAN').fill('si56 1910 0000 0123 439');
  await field(page, 'VAT ID').fill('si 50223054');
  await button(page, 'Save details').click();
  await expect(sheet.getByRole('alert')).toContainText('That IBAN is not valid');
  await snap(page, 'issuer-details');
  await expectAccessible(page);
  await field(page, 'IBAN').fill('si56 1910 0000 0123 438');
  await button(page, 'Save details').click();
  await expect(sheet).toBeHidden();
  await button(page, /VAT at 22%/).click();
  await page.getByRole('switch', { name: 'Prices include VAT' }).click();
  await snap(page, 'new-terms');
  await button(page, 'Review').click();

  await expect(screenOf(page)).toContainText(/€170\.00.*Net€139\.34.*VAT 22%€30\.66/);
  await button(page, 'Issue invoice').click();
  await field(page, 'First number of 2027').fill('41');
  await snap(page, 'issue-sheet');
  await expectAccessible(page);
  await button(page, 'Issue').click();
  await expect(title(page, '2027-0041')).toBeVisible();
});

test('a passenger is billed, marked paid with Undo, voided and billed again', async ({
  page,
  pilot,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const site = await addSite(pilot);
  const flight = await addFlight(pilot, site.id, { passengerName: 'Mia Berg' });
  await addFlight(pilot, site.id, { passengerName: 'Tom Lee' });
  await page.goto('/invoices/new');
  await field(page, 'Bill to').selectOption({ label: 'Mia Berg (1 flight)' });
  await button(page, 'Review').click();
  await issueFromReview(page, '2027-0001');
  await button(page, 'Copy payment details').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain('IBAN: SI56 1910 0000 0123 438\nAmount: €122.00\nReference: SI00 20270001');

  await button(page, 'Mark paid').click();
  await snap(page, 'paid-sheet');
  await expectAccessible(page);
  await button(page, 'Save payment').click();
  await expect(screenOf(page).getByText('Paid 31 Jul')).toBeVisible();
  await expect(page.getByRole('img', { name: 'UPN QR code' })).toBeHidden();
  await snap(page, 'paid');
  await button(page, 'Undo').click();
  await expect(page.getByRole('img', { name: 'UPN QR code' })).toBeVisible();

  await button(page, 'Void').click();
  await field(page, 'Reason').fill('Wrong price');
  await snap(page, 'void-sheet');
  await expectAccessible(page);
  await button(page, 'Void invoice').click();
  await expect(screenOf(page).getByText('Voided on 31 July 2027')).toBeVisible();
  await expect(screenOf(page)).toContainText(/Issued.*Marked paid.*Marked unpaid.*Voided/);
  await snap(page, 'voided');
  await pilot.call(flightsApi.update, { params: flight, body: { price: '90' } });
  await button(page, 'Corrected copy').click();
  await expect(screenOf(page).getByText('€109.80')).toBeVisible();
  await button(page, 'Review').click();
  await issueFromReview(page, '2027-0002');
  await expect(screenOf(page)).toContainText('Replaces2027-0001');
});

test('the list leads with what is owed, filters, and deletes a draft', async ({
  page,
  pilot,
  server,
}) => {
  await addInvoice(pilot, { lines: [freeLine('500')], dueDate: '2027-08-01' });
  const paid = await addInvoice(pilot, { lines: [freeLine('150')], recipientName: 'Mia Berg' });
  await pilot.call(invoicesApi.markPaid, { params: paid, body: { paidOn: '2027-07-31' } });
  await addInvoice(pilot, { lines: [freeLine('2000')], dueDate: '2027-08-30' });
  await addDraft(pilot, { lines: [freeLine('80')], recipientName: 'Tom Lee' });
  await addFlight(pilot, (await addSite(pilot)).id);
  server.clock.set('2027-08-13T10:00:00Z');
  await page.goto('/invoices');

  await expect(screenOf(page)).toContainText(/Unpaid · 2 invoices€3,050\.00Overdue€610\.00/);
  await expect(button(page, /Tom Lee/)).toBeVisible();
  await snap(page, 'invoices');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Overdue' }).click();
  await expect(button(page, /2027-000/)).toHaveText([/2027-0001 · 12 days overdue/]);

  await page.getByRole('radio', { name: 'Drafts' }).click();
  await button(page, /Tom Lee/).click();
  await button(page, 'Delete draft').click();
  await expectAccessible(page);
  await button(page, 'Delete').click();
  await expect(screenOf(page).getByText('None of these')).toBeVisible();

  await button(page, 'For the accountant').click();
  await expect(screenOf(page)).toContainText('3 invoices€3,233.00');
  await snap(page, 'accountant');
  await expectAccessible(page);
  const download = page.waitForEvent('download');
  await button(page, 'Share zip').click();
  expect((await download).suggestedFilename()).toBe('invoices-2027-07-01-2027-07-31.zip');
});
