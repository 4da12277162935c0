import { beforeEach, expect, test } from 'vitest';
import { flightsApi } from '@tandem/core/api/flights';
import { invoicesApi } from '@tandem/core/api/invoices';
import { invoicePage } from '@tandem/core/invoice-pages';
import {
  addDraft,
  addInvoice,
  freeLine,
  issue,
  textOf,
  VAT_PAYER,
  voidInvoice,
} from '../../../testing/invoices';
import { addFlight, addSite, seedOperator } from '../../../testing/samples';
import { standInForSuite } from '../../../testing/suite';

const server = await standInForSuite();
beforeEach(() => server.clock.set('2027-07-31T10:00:00Z'));

const BILLED = { code: 'flightBilled' };

/** One flight at the pilot's own site, sold for 150.00, of which the pilot gets 65.00. */
async function flownForOperator() {
  const [pilot, admin] = [await server.signIn(VAT_PAYER), await server.signIn(VAT_PAYER)];
  const operatorId = await seedOperator(server, { admins: [admin], pilots: [pilot], ...VAT_PAYER });
  const site = await addSite(pilot);
  const fields = { operatorId, price: '150', pilotFee: '65', notes: 'Nervous passenger' };
  const flight = await addFlight(pilot, site.id, fields);
  const flightIds = [flight.id];
  const sales = {
    toOperator: () => addInvoice(pilot, { flightIds, recipientOperatorId: operatorId }),
    toPassenger: () => addInvoice(pilot, { flightIds }),
    toHotel: () => addInvoice(admin, { flightIds, issuerId: operatorId }),
  };
  return { pilot, admin, operatorId, site, flight, sales };
}

test.each([
  ['toOperator', 'toHotel'],
  ['toHotel', 'toOperator'],
])('a flight is sold %s and then %s, and no third time', async (first, second) => {
  const { sales } = await flownForOperator();

  const invoices = { [first]: await sales[first](), [second]: await sales[second]() };

  expect(invoices).toMatchObject({
    toOperator: { issuerType: 'pilot', number: '2027-0001', netTotal: '65.00' },
    toHotel: {
      issuerType: 'operator',
      issuer: { name: 'Sample Tandem d.o.o.' },
      number: '2027-0001',
      netTotal: '150.00',
      lines: [{ description: 'Tandem flight, Kobala' }],
    },
  });
  for (const sell of Object.values(sales)) await expect(sell()).rejects.toMatchObject(BILLED);
});

test.each([
  ['toPassenger', 'toHotel'],
  ['toHotel', 'toPassenger'],
  ['toPassenger', 'toOperator'],
])('a flight sold %s cannot be sold %s', async (first, second) => {
  const { sales } = await flownForOperator();

  await sales[first]();

  await expect(sales[second]()).rejects.toMatchObject(BILLED);
});

test('at the same moment, a second sale succeeds and a double sale does not', async () => {
  for (let round = 0; round < 3; round++) {
    const [resale, double] = [(await flownForOperator()).sales, (await flownForOperator()).sales];

    const resold = await Promise.allSettled([resale.toOperator(), resale.toHotel()]);
    const doubled = await Promise.allSettled([double.toPassenger(), double.toHotel()]);

    expect(resold.flatMap(({ reason }) => reason ?? [])).toEqual([]);
    expect(doubled.flatMap(({ reason }) => reason ?? [])).toMatchObject([BILLED]);
  }
});

test("voiding one sale leaves the other, and the flight's lock", async () => {
  const { pilot, admin, flight, sales } = await flownForOperator();
  const [toOperator, toHotel] = [await sales.toOperator(), await sales.toHotel()];
  const remove = () => pilot.call(flightsApi.remove, { params: flight });

  await voidInvoice(pilot, toOperator);

  await expect(sales.toPassenger()).rejects.toMatchObject(BILLED);
  await expect(remove()).rejects.toMatchObject(BILLED);
  await voidInvoice(admin, toHotel);
  await expect(remove()).resolves.toBeUndefined();
});

test("a billed flight's line leads to its invoice, for that invoice's issuer alone", async () => {
  const { pilot, flight, sales } = await flownForOperator();
  const [own] = [await sales.toOperator(), await sales.toHotel(), await addInvoice(pilot)];
  const billed = await pilot.call(flightsApi.get, { params: flight });
  const found = async (lineId) => (await pilot.call(invoicesApi.list, { query: { lineId } })).items;

  expect(await found(billed.invoiceLineId)).toMatchObject([{ id: own.id, number: '2027-0001' }]);
  expect(await found(billed.operatorInvoiceLineId)).toEqual([]);
});

test("an operator's invoice is not offered the flights for another operator", async () => {
  const { pilot, admin, operatorId, site, flight } = await flownForOperator();
  const otherId = await seedOperator(server, { admins: [admin], pilots: [pilot] });
  await addFlight(pilot, site.id, { operatorId: otherId });
  const untagged = await addFlight(pilot, site.id);

  const { items } = await pilot.call(invoicesApi.unbilledFlights, {
    query: { recipientOperatorId: operatorId },
  });

  expect(items.map(({ id }) => id).sort()).toEqual([flight.id, untagged.id].sort());
});

test('paid flights are suggested for the operator, and not for the customer', async () => {
  const { pilot, admin, operatorId, site, flight } = await flownForOperator();
  const paid = await addFlight(pilot, site.id, { operatorId, paymentMethod: 'cash' });
  const direct = await addFlight(pilot, site.id, { startAt: '2027-06-30T10:00:00Z' });
  await addFlight(pilot, site.id, { paymentMethod: 'card' });
  const suggested = async (caller, query) => {
    const { items } = await caller.call(invoicesApi.unbilledFlights, {
      query: { ...query, only: 'suggested' },
    });
    return items.map(({ id }) => id).sort();
  };
  const unbilled = async (caller, query) =>
    (await caller.call(invoicesApi.overview, { query })).unbilled;

  expect(await suggested(pilot, { recipientOperatorId: operatorId })).toEqual(
    [flight.id, paid.id].sort(),
  );
  expect(await suggested(pilot, {})).toEqual([direct.id]);
  expect(await suggested(pilot, { from: '2027-07-01' })).toEqual([]);
  expect(await suggested(admin, { issuerId: operatorId })).toEqual([flight.id]);
  expect(await unbilled(pilot, {})).toEqual([
    { month: '2027-07', operatorId, count: 2, total: '165.00', draftId: null },
    { month: '2027-06', operatorId: null, count: 1, total: '100.00', draftId: null },
  ]);
  expect(await unbilled(admin, { issuerId: operatorId })).toEqual([
    { month: '2027-07', operatorId: null, count: 1, total: '150.00', draftId: null },
  ]);
});

test("an operator sees only its own flights, and no pilot's notes or other invoices", async () => {
  const { pilot, admin, operatorId, site, flight } = await flownForOperator();
  const own = await addFlight(pilot, site.id);
  const pilotsInvoice = await addInvoice(pilot);

  const reply = await admin.send('GET', `/api/invoices/unbilled-flights?issuerId=${operatorId}`);

  const text = await reply.text();
  expect(JSON.parse(text).items).toMatchObject([{ id: flight.id, siteName: 'Kobala' }]);
  expect(text).not.toContain('Nervous');
  const refusals = [
    () => addDraft(admin, { issuerId: operatorId, flightIds: [own.id] }),
    () => addDraft(admin, { flightIds: [flight.id] }),
    () => admin.call(invoicesApi.get, { params: pilotsInvoice }),
  ];
  for (const attempt of refusals) await expect(attempt()).rejects.toMatchObject({ status: 404 });
});

test("an operator's invoices are for its admins, while any of them has a plan", async () => {
  const lapsed = await server.signIn({ trialEndsAt: '2027-07-01T00:00:00Z' });
  const [admin, pilot] = [await server.signIn(), await server.signIn()];
  const issuerId = await seedOperator(server, {
    admins: [admin, lapsed],
    pilots: [pilot],
    ...VAT_PAYER,
  });
  const fields = { issuerId, lines: [freeLine('100')] };

  const invoice = await issue(lapsed, await addDraft(admin, fields));

  expect(invoice).toMatchObject({ status: 'issued', issuerId });
  expect((await admin.call(invoicesApi.list, { query: {} })).items).toEqual([]);
  await expect(addDraft(pilot, fields)).rejects.toMatchObject({ code: 'adminOnly' });
  await expect(voidInvoice(pilot, invoice)).rejects.toMatchObject({ code: 'notFound' });
  server.clock.set('2027-08-10T10:00:00Z');
  await expect(addDraft(admin, fields)).rejects.toMatchObject({ code: 'operatorReadOnly' });
});

test("two pilots' spellings of a site are one line, and an admin can tell and filter the flights", async () => {
  const { pilot, admin, operatorId: issuerId, flight } = await flownForOperator();
  const site = await addSite(admin, { name: 'kobala' });
  const sold = { operatorId: issuerId, price: '150', startAt: '2027-07-14T10:00:00Z' };
  const forHotel = await addFlight(admin, site.id, { ...sold, passengerSource: 'hotel' });
  const paid = await addFlight(admin, site.id, {
    ...sold,
    paymentMethod: 'cash',
    passengerName: 'Žiga',
  });
  const offered = async (query) =>
    (await admin.call(invoicesApi.unbilledFlights, { query: { issuerId, ...query } })).items;

  const draft = await addDraft(admin, { issuerId, flightIds: [forHotel.id, flight.id] });

  expect(draft.lines).toMatchObject([{ description: 'Tandem flight, Kobala', qty: '2' }]);
  expect(await offered({ pilotId: pilot.id })).toMatchObject([
    { id: flight.id, pilotName: 'Ana Kovač' },
  ]);
  expect(await offered({ passengerSource: 'hotel' })).toMatchObject([
    { id: forHotel.id, suggested: true },
  ]);
  expect(await offered({ passenger: 'zig' })).toMatchObject([{ id: paid.id, suggested: false }]);
  expect((await issue(admin, draft)).netTotal).toBe('300.00');
});

test("a copy leaves out a flight that is no longer its recipient's, unless it was ticked as such", async () => {
  const { pilot, admin, operatorId, site, flight } = await flownForOperator();
  const otherId = await seedOperator(server, { admins: [admin], pilots: [pilot] });
  const [moved, added] = [
    await addFlight(pilot, site.id, { operatorId }),
    await addFlight(pilot, site.id),
  ];
  const sale = { recipientOperatorId: operatorId, flightIds: [flight.id, moved.id, added.id] };
  const { id: invoiceId } = await voidInvoice(pilot, await addInvoice(pilot, sale));
  const copied = async (recipientOperatorId) => {
    const query = { invoiceId, recipientOperatorId };
    return (await pilot.call(invoicesApi.unbilledFlights, { query })).items
      .map(({ id }) => id)
      .sort();
  };

  await pilot.call(flightsApi.update, { params: moved, body: { operatorId: otherId } });

  expect(await copied(operatorId)).toEqual([flight.id, added.id].sort());
  expect(await copied(otherId)).toEqual([moved.id]);
  expect(await copied(undefined)).toEqual([added.id]);
});

test('what is ready to bill has no age limit, names its draft, and is never solo or billed elsewhere', async () => {
  const { pilot, operatorId, site, flight } = await flownForOperator();
  const old = { startAt: '2025-06-15T10:00:00Z' };
  const [mia, tom] = [await addFlight(pilot, site.id, old), await addFlight(pilot, site.id, old)];
  await addFlight(pilot, site.id, { ...old, billedElsewhere: true });
  await addFlight(pilot, site.id, { ...old, kind: 'solo' });
  const unbilled = async () => (await pilot.call(invoicesApi.overview, { query: {} })).unbilled;

  const toOperator = await addDraft(pilot, {
    recipientOperatorId: operatorId,
    flightIds: [flight.id],
  });
  const toMia = await addDraft(pilot, { flightIds: [mia.id] });

  expect(await unbilled()).toMatchObject([
    { month: '2027-07', draftId: toOperator.id },
    { month: '2025-06', count: 2, draftId: null },
  ]);
  expect((await pilot.call(invoicesApi.unbilledFlights, { query: {} })).items).toHaveLength(3);
  await addInvoice(pilot, { flightIds: [tom.id] });
  expect((await unbilled())[1]).toMatchObject({ count: 1, draftId: toMia.id });
});

test("an operator's admins read what was issued to it, with its code, and change nothing", async () => {
  const { pilot, admin, operatorId, sales } = await flownForOperator();
  const invoice = await sales.toOperator();
  const draft = await addDraft(pilot, { recipientOperatorId: operatorId });

  const { items } = await admin.call(invoicesApi.received, { query: { operatorId } });

  expect(items).toMatchObject([{ id: invoice.id, issuerName: 'Ana Kovač' }]);
  expect(await admin.call(invoicesApi.get, { params: invoice })).toEqual({
    ...invoice,
    history: [],
  });
  expect((await admin.call(invoicesApi.list, { query: { issuerId: operatorId } })).items).toEqual(
    [],
  );
  const attempts = [
    () => admin.call(invoicesApi.get, { params: draft }),
    () => admin.call(invoicesApi.markPaid, { params: invoice, body: { paidOn: '2027-07-31' } }),
    () => voidInvoice(admin, invoice),
  ];
  for (const attempt of attempts) await expect(attempt()).rejects.toMatchObject({ status: 404 });
});

test('the annex shows an operator the cash that its pilot took, and the amount due stays', async () => {
  const { pilot, operatorId, site, flight } = await flownForOperator();
  const cash = { operatorId, price: '170', pilotFee: '65', paymentMethod: 'cash' };
  const flights = [
    flight,
    await addFlight(pilot, site.id, cash),
    await addFlight(pilot, site.id, cash),
  ];
  const flightIds = flights.map(({ id }) => id);

  const invoice = await addInvoice(pilot, { recipientOperatorId: operatorId, flightIds });

  expect(invoice.netTotal).toBe('195.00');
  expect(textOf(invoicePage(invoice))).toMatch(/Cash collected.* 3 65,00 € 340,00 € .*: 340,00 €/);
});
