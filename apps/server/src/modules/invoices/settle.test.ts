import { beforeEach, expect, test } from 'vitest';
import { flightsApi } from '@tandem/core/api/flights';
import { invoicesApi } from '@tandem/core/api/invoices';
import {
  addDraft,
  addInvoice,
  freeLine,
  issue,
  VAT_PAYER,
  voidInvoice,
} from '../../testing/invoices';
import { addFlight, addSite } from '../../testing/samples';
import { standInForSuite } from '../../testing/suite';
import { identifyCaller, readToken } from '../sign-in';
import { exportInvoices } from './export';

const server = await standInForSuite();
beforeEach(() => server.clock.set('2027-07-31T10:00:00Z'));

const pay = (pilot, params, paidOn = '2027-07-31') =>
  pilot.call(invoicesApi.markPaid, { params, body: { paidOn } });

test('paid has a date, hides the codes and can be undone, all on record', async () => {
  const pilot = await server.signIn(VAT_PAYER);
  const invoice = await addInvoice(pilot);

  await pay(pilot, invoice);
  const paid = await pay(pilot, invoice);
  const unpaid = await pilot.call(invoicesApi.undoPayment, { params: invoice });

  expect(paid).toMatchObject({ status: 'paid', paidOn: '2027-07-31' });
  expect([paid.upnPayload, paid.sepaPayload]).toEqual([undefined, undefined]);
  expect(unpaid).toMatchObject({ status: 'issued', paidOn: null, upnPayload: invoice.upnPayload });
  expect(unpaid.history).toMatchObject([
    { kind: 'issued', actorName: 'Ana Kovač' },
    { kind: 'paid', paidOn: '2027-07-31' },
    { kind: 'paymentUndone' },
  ]);
  await expect(pay(pilot, invoice, '2027-08-01')).rejects.toMatchObject({ status: 400 });
});

test('void keeps the number and content, and frees the flights for a corrected copy', async () => {
  const pilot = await server.signIn(VAT_PAYER);
  const flight = await addFlight(pilot, (await addSite(pilot)).id);
  const invoice = await addInvoice(pilot, { flightIds: [flight.id] });
  const reprice = () => pilot.call(flightsApi.update, { params: flight, body: { price: '90' } });
  await expect(reprice()).rejects.toMatchObject({ code: 'flightBilled' });

  const voided = await voidInvoice(pilot, invoice, 'Wrong price');
  await reprice();
  const copy = await addInvoice(pilot, { flightIds: [flight.id], replacesId: invoice.id });

  expect(voided).toMatchObject({ status: 'void', number: '2027-0001', lines: invoice.lines });
  expect(voided).toMatchObject({ voidedOn: '2027-07-31', voidReason: 'Wrong price' });
  expect(voided.upnPayload).toBeUndefined();
  expect(copy).toMatchObject({
    number: '2027-0002',
    replacesNumber: '2027-0001',
    netTotal: '90.00',
  });

  expect(await voidInvoice(pilot, invoice, 'Sent again')).toEqual(voided);
  await expect(reprice()).resolves.toMatchObject({ invoiceLineId: copy.lines[0].id });
});

test('a draft cannot be paid or voided, nor a void invoice paid or issued', async () => {
  const pilot = await server.signIn(VAT_PAYER);
  const draft = await addDraft(pilot, { lines: [freeLine('100')] });
  const voided = await voidInvoice(pilot, await addInvoice(pilot));

  const attempts = [
    () => pay(pilot, draft),
    () => voidInvoice(pilot, draft),
    () => pay(pilot, voided),
    () => issue(pilot, voided),
  ];

  for (const attempt of attempts) {
    await expect(attempt()).rejects.toMatchObject({ code: 'invoiceState' });
  }
});

test('the list filters and pages, and the overview adds up what is owed', async () => {
  const pilot = await server.signIn({ ...VAT_PAYER, paidUntil: '2028-01-01T00:00:00Z' });
  await addInvoice(pilot, { lines: [freeLine('100')], dueDate: '2027-08-01' });
  await addInvoice(pilot, { lines: [freeLine('200')], dueDate: '2027-08-02' });
  await pay(pilot, await addInvoice(pilot));
  await voidInvoice(pilot, await addInvoice(pilot));
  await addDraft(pilot, { recipientName: 'Mia Berg', vatRate: '9.5' });
  const list = (query) => pilot.call(invoicesApi.list, { query });
  const numbers = ({ items }) => items.map(({ number }) => number);

  server.clock.set('2027-08-02T10:00:00Z');

  const firstPage = await list({ limit: 3 });
  expect(numbers(firstPage)).toEqual([null, '2027-0004', '2027-0003']);
  expect(numbers(await list({ cursor: firstPage.nextCursor }))).toEqual(['2027-0002', '2027-0001']);
  expect(numbers(await list({ status: 'overdue' }))).toEqual(['2027-0001']);
  expect(numbers(await list({ status: 'paid' }))).toEqual(['2027-0003']);
  expect(await pilot.call(invoicesApi.overview, { query: {} })).toMatchObject({
    unpaid: { count: 2, total: '366.00' },
    overdue: { count: 1, total: '122.00' },
    nextNumber: '2027-0005',
    recipients: [
      { recipientName: 'Mia Berg', vatRate: '9.5' },
      { recipientName: 'Hotel Soča d.o.o.' },
    ],
  });
});

test("the export holds the pilot's invoices, with a page for each issue and cancellation", async () => {
  const pilot = await server.signIn(VAT_PAYER);
  await voidInvoice(pilot, await addInvoice(pilot));
  await addDraft(pilot);
  const claims = await readToken(server.services, `Bearer ${pilot.jwt}`);

  const { invoices, pages } = await server.services.database.transaction(async (db) =>
    exportInvoices({ db, caller: await identifyCaller(db, claims), now: server.clock.now() }),
  );

  expect(invoices.map(({ status }) => status)).toEqual(['draft', 'void']);
  expect(pages).toEqual([
    { fileName: '2027-0001.html', html: expect.stringContaining('Hotel Soča d.o.o.') },
    { fileName: '2027-0001-cancellation.html', html: expect.stringContaining('−122,00') },
  ]);
});
