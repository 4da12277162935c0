import { beforeEach, expect, test } from 'vitest';
import { flightsApi } from '@tandem/core/api/flights';
import { invoicesApi } from '@tandem/core/api/invoices';
import { cancellationPage } from '@tandem/core/invoice-pages';
import { daysOverdue } from '@tandem/core/invoices';
import {
  addDraft,
  addInvoice,
  freeLine,
  issue,
  textOf,
  VAT_PAYER,
  voidInvoice,
} from '../../../testing/invoices';
import { addFlight, addSite } from '../../../testing/samples';
import { standInForSuite } from '../../../testing/suite';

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
  for (const impossible of ['2027-07-30', '2027-08-01']) {
    await expect(pay(pilot, invoice, impossible)).rejects.toMatchObject({
      fields: { paidOn: expect.any(String) },
    });
  }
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

  expect(await voidInvoice(pilot, invoice, 'Sent again')).toEqual({
    ...voided,
    replacedBy: { id: copy.id, number: copy.number },
  });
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
    recipients: [{ recipientName: 'Hotel Soča d.o.o.' }],
  });
});

test('an invoice of 0.00 is neither unpaid nor overdue, and has no code', async () => {
  const pilot = await server.signIn(VAT_PAYER);
  const invoice = await addInvoice(pilot, { lines: [freeLine('0')], dueDate: '2027-07-31' });

  server.clock.set('2027-08-02T10:00:00Z');

  expect([invoice.upnPayload, daysOverdue(invoice, '2027-08-02')]).toEqual([undefined, 0]);
  expect(await pilot.call(invoicesApi.overview, { query: {} })).toMatchObject({
    unpaid: { count: 0 },
    overdue: { count: 0 },
  });
  expect((await pilot.call(invoicesApi.list, { query: { status: 'issued' } })).items).toEqual([]);
});

test('cancellations take gapless numbers of their own, by the year of the voiding', async () => {
  server.clock.set('2027-12-31T10:00:00Z');
  const pilot = await server.signIn(VAT_PAYER);
  const [last, ...others] = await Promise.all(Array.from({ length: 5 }, () => addInvoice(pilot)));

  const voided = await Promise.all([...others, ...others].map((each) => voidInvoice(pilot, each)));
  server.clock.set('2027-12-31T23:30:00Z');
  const late = await voidInvoice(pilot, last);

  expect([...new Set(voided.map((each) => each.cancellationNumber))].sort()).toEqual(
    [1, 2, 3, 4].map((sequence) => `ST-2027-000${sequence}`),
  );
  expect(textOf(cancellationPage(late))).toMatch(
    new RegExp(`ST-2028-0001.*01.01.2028.*Cancels invoice ${last.number}, 31.12.2027.*−122,00`),
  );
});

test('a void invoice has one corrected copy, even when two are issued at once', async () => {
  const pilot = await server.signIn(VAT_PAYER);
  const voided = await voidInvoice(pilot, await addInvoice(pilot));
  const copy = { replacesId: voided.id, lines: [freeLine('100')] };
  const replacedBy = async () => (await pilot.call(invoicesApi.get, { params: voided })).replacedBy;
  const drafts = [await addDraft(pilot, copy), await addDraft(pilot, copy)];
  expect(await replacedBy()).toMatchObject({ number: null });

  const outcomes = await Promise.allSettled(drafts.map((draft) => issue(pilot, draft)));

  const refusal = {
    code: 'invoiceState',
    message: expect.stringContaining('replaced by 2027-0002'),
  };
  expect(outcomes.flatMap(({ reason }) => reason ?? [])).toMatchObject([refusal]);
  await expect(addDraft(pilot, copy)).rejects.toMatchObject(refusal);
  expect(await replacedBy()).toMatchObject({ number: '2027-0002' });
});
