import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { contactsApi } from '@tandem/core/api/contacts';
import { flightsApi } from '@tandem/core/api/flights';
import { invoicesApi } from '@tandem/core/api/invoices';
import { profileApi } from '@tandem/core/api/profile';
import { invoicePage } from '@tandem/core/invoice-pages';
import {
  addDraft,
  addInvoice,
  freeLine,
  HOTEL,
  issue,
  textOf,
  VAT_PAYER,
} from '../../../testing/invoices';
import { addFlight, addSite, flightEntry } from '../../../testing/samples';
import { standInForSuite } from '../../../testing/suite';

const server = await standInForSuite();

test('flights are grouped by site and price, ahead of the free lines', async () => {
  const pilot = await server.signIn(VAT_PAYER);
  const [kobala, stol] = [await addSite(pilot), await addSite(pilot, { name: 'Stol' })];
  const flights = [
    await addFlight(pilot, kobala.id, { startAt: '2027-07-14T10:00:00Z' }),
    await addFlight(pilot, kobala.id, { startAt: '2027-07-15T10:00:00Z' }),
    await addFlight(pilot, kobala.id, { startAt: '2027-07-16T10:00:00Z', price: '85,50' }),
    await addFlight(pilot, stol.id, { startAt: '2027-07-17T10:00:00Z' }),
  ];
  const flightIds = [...flights, ...flights].map(({ id }) => id);

  const draft = await addDraft(pilot, { flightIds, lines: [freeLine('12,5', '1,5')] });

  expect(draft.lines.map((line) => [line.description, line.qty, line.unitPrice])).toEqual([
    ['Tandem flight, Kobala', '2', '100.00'],
    ['Tandem flight, Kobala', '1', '85.50'],
    ['Tandem flight, Stol', '1', '100.00'],
    ['Photos and video', '1.5', '12.50'],
  ]);
  expect(draft).toMatchObject({ status: 'draft', number: null, netTotal: '404.25' });
  expect(draft.upnPayload).toBeUndefined();
});

test('120 flights at 65.00 and 9.5% are one line with VAT of 741.00', async () => {
  const pilot = await server.signIn(VAT_PAYER);
  const site = await addSite(pilot);
  const flights = Array.from({ length: 120 }, () => flightEntry(site.id, { price: '65.00' }));
  await pilot.call(flightsApi.createBatch, { body: { flights } });

  const invoice = await addInvoice(pilot, {
    flightIds: flights.map(({ id }) => id),
    vatRate: '9,5',
  });

  expect(invoice.lines).toHaveLength(1);
  expect(invoice).toMatchObject({ vatTotal: '741.00', grossTotal: '8541.00' });
  expect(invoice.upnPayload.split('\n')[8]).toBe('00000854100');
});

test("an invoice's own totals, number and status have no effect", async () => {
  const pilot = await server.signIn(VAT_PAYER);
  const claims = { grossTotal: '1.00', number: '2027-0999', status: 'paid' };

  const draft = await addDraft(pilot, { lines: [freeLine('100')], ...claims });

  expect(draft).toMatchObject({ grossTotal: '122.00', number: null, status: 'draft' });
});

test("a create sent again is one draft, as last sent, and another account's id is refused", async () => {
  const [pilot, other] = [await server.signIn(VAT_PAYER), await server.signIn()];
  const fields = { id: randomUUID(), lines: [freeLine('100')] };

  await Promise.all([addDraft(pilot, fields), addDraft(pilot, fields)]);
  const last = await addDraft(pilot, { ...fields, lines: [freeLine('200')] });

  expect(last.lines).toMatchObject([{ unitPrice: '200.00' }]);
  expect((await pilot.call(invoicesApi.list, { query: {} })).items).toHaveLength(1);
  await expect(addDraft(other, fields)).rejects.toMatchObject({ code: 'idTaken' });
});

test('a draft can be edited and deleted, and an issued invoice cannot', async () => {
  const pilot = await server.signIn(VAT_PAYER);
  const draft = await addDraft(pilot, { lines: [freeLine('100')], note: 'Thank you' });
  const issued = await addInvoice(pilot);
  const body = { ...HOTEL, lines: [freeLine('50', '3')] };

  const edited = await pilot.call(invoicesApi.replace, { params: draft, body });
  await pilot.call(invoicesApi.remove, { params: draft });

  expect(edited).toMatchObject({ netTotal: '150.00', note: '', lines: [{ qty: '3' }] });
  await expect(pilot.call(invoicesApi.get, { params: draft })).rejects.toMatchObject({
    status: 404,
  });
  for (const endpoint of [invoicesApi.replace, invoicesApi.update, invoicesApi.remove]) {
    await expect(pilot.call(endpoint, { params: issued, body })).rejects.toMatchObject({
      code: 'invoiceFrozen',
    });
  }
});

test.each([
  ['no VAT ID', { vatId: null }],
  ['a VAT ID but no VAT', { chargesVat: false }],
])('an issuer with %s charges none', async (_, details) => {
  const pilot = await server.signIn({ ...VAT_PAYER, ...details });

  const invoice = await addInvoice(pilot);

  expect(invoice).toMatchObject({ vatRate: '0', vatTotal: '0.00', grossTotal: '100.00' });
});

test('a draft follows a new VAT ID, and is not issued at a total that was not reviewed', async () => {
  const pilot = await server.signIn({ ...VAT_PAYER, vatId: null });
  const draft = await addDraft(pilot, { lines: [freeLine('100')] });

  await pilot.call(profileApi.update, { body: { vatId: 'si 5022 3054' } });

  const { items } = await pilot.call(invoicesApi.list, { query: {} });
  expect([draft.grossTotal, items[0].grossTotal]).toEqual(['100.00', '122.00']);
  await expect(issue(pilot, draft, { reviewedTotal: '100.00' })).rejects.toMatchObject({
    code: 'conflict',
    message: expect.stringContaining('€122.00'),
  });
});

test.each([
  ['lines.0.qty', { lines: [freeLine('100', '0')] }],
  ['lines.0.unitPrice', { lines: [freeLine('1.234,50')] }],
  ['lines', { lines: [freeLine('999999', '99999')] }],
  ['lines', { lines: [freeLine('100'), { ...freeLine('100.01'), discount: true }] }],
  ['lines', { lines: Array(200).fill(freeLine('0.25')) }],
  ['recipientTaxNumber', { recipientVatId: 'SI50223054', recipientTaxNumber: '15012557' }],
  ['vatRate', { vatRate: '9.975' }],
  ['vatRate', { vatRate: '-1' }],
  ['recipientVatId', { recipientVatId: 'SI50223055' }],
  ['serviceTo', { serviceFrom: '2027-07-15', serviceTo: '2027-07-14' }],
  ['flightIds', { flightIds: Array.from({ length: 2001 }, () => randomUUID()) }],
])('bad input in %s is refused beside its field', async (field, fields) => {
  const pilot = await server.signIn(VAT_PAYER);

  await expect(addDraft(pilot, fields)).rejects.toMatchObject({
    code: 'invalidInput',
    fields: { [field]: expect.any(String) },
  });
});

test("another account's flight, contact or invoice cannot be used or seen", async () => {
  const [pilot, other] = [await server.signIn(VAT_PAYER), await server.signIn(VAT_PAYER)];
  const flight = await addFlight(other, (await addSite(other)).id);
  const contact = await other.call(contactsApi.create, { body: { id: randomUUID(), name: 'Sky' } });
  const invoice = await addInvoice(other);

  const attempts = [
    () => addDraft(pilot, { flightIds: [flight.id] }),
    () => addDraft(pilot, { recipientOperatorId: contact.id }),
    () => addDraft(pilot, { replacesId: invoice.id }),
    () => addDraft(pilot, { issuerId: other.id }),
    () => pilot.call(invoicesApi.get, { params: invoice }),
    () => pilot.call(invoicesApi.unbilledFlights, { query: { invoiceId: invoice.id } }),
    () => pilot.call(invoicesApi.void, { params: invoice, body: { reason: 'Mine now' } }),
  ];

  for (const attempt of attempts) await expect(attempt()).rejects.toMatchObject({ status: 404 });
  expect((await pilot.call(invoicesApi.list, { query: {} })).items).toEqual([]);
});

test('a read-only account views invoices and deletes drafts, and meets the paywall otherwise', async () => {
  const pilot = await server.signIn(VAT_PAYER);
  const invoice = await addInvoice(pilot);
  const draft = await addDraft(pilot, { lines: [freeLine('100')] });

  server.clock.advance(4 * 24 * 3600_000);

  const entries = [
    () => addDraft(pilot),
    () => issue(pilot, draft),
    () => pilot.call(invoicesApi.replace, { params: draft, body: HOTEL }),
    () =>
      pilot.call(invoicesApi.markPaid, { params: invoice, body: { paidOn: invoice.issueDate } }),
    () => pilot.call(invoicesApi.void, { params: invoice, body: { reason: 'Wrong' } }),
  ];
  for (const entry of entries) await expect(entry()).rejects.toMatchObject({ status: 402 });
  await pilot.call(invoicesApi.remove, { params: draft });
  expect(await pilot.call(invoicesApi.get, { params: invoice })).toEqual(invoice);
});

test('an edit changes only the fields that it names', async () => {
  const pilot = await server.signIn(VAT_PAYER);
  const flight = await addFlight(pilot, (await addSite(pilot)).id);
  const lines = [freeLine('20'), { ...freeLine('5'), discount: true }];
  const draft = await addDraft(pilot, { flightIds: [flight.id], lines, vatRate: '9.5' });
  const edit = (body) => pilot.call(invoicesApi.update, { params: draft, body });

  await edit({ note: 'Order 118', paymentDays: 30 });

  expect(await edit({ recipientName: 'Hotel Krn' })).toMatchObject({
    recipientName: 'Hotel Krn',
    recipientAddress: HOTEL.recipientAddress,
    note: 'Order 118',
    paymentDays: 30,
    grossTotal: draft.grossTotal,
  });
});

test('a discount is taken off, rounds as a charge would, and may bring the total to zero', async () => {
  const pilot = await server.signIn(VAT_PAYER);
  const off = (price) => ({ ...freeLine(price), description: 'Loyalty', discount: true });

  const invoice = await addInvoice(pilot, { lines: [freeLine('200'), off('85')], vatRate: '9.5' });
  const free = await addInvoice(pilot, { lines: [freeLine('85'), off('85')], vatRate: '9.5' });

  expect(invoice.lines[1]).toMatchObject({ unitPrice: '85.00', net: '-85.00', vat: '-8.08' });
  expect(textOf(invoicePage(invoice))).toMatch(/Popust: Loyalty Discount 1 −85,00 €.*125,92 €/);
  expect(free).toMatchObject({ netTotal: '0.00', vatTotal: '0.00', grossTotal: '0.00' });
});
