import { beforeEach, expect, test } from 'vitest';
import { flightsApi } from '@tandem/core/api/flights';
import { invoicesApi } from '@tandem/core/api/invoices';
import { profileApi } from '@tandem/core/api/profile';
import { invoicePage } from '@tandem/core/invoice-pages';
import { addDraft, addInvoice, freeLine, issue, VAT_PAYER } from '../../../testing/invoices';
import { addFlight, addSite, seedOperator } from '../../../testing/samples';
import { standInForSuite } from '../../../testing/suite';

const server = await standInForSuite();
beforeEach(() => server.clock.set('2027-07-31T10:00:00Z'));

async function pilotWithFlight() {
  const pilot = await server.signIn(VAT_PAYER);
  const site = await addSite(pilot);
  return { pilot, site, flight: await addFlight(pilot, site.id) };
}

test('acceptance check 5: 2 flights at 100.00 with 22% VAT come to 244.00', async () => {
  const { pilot, site, flight } = await pilotWithFlight();
  const second = await addFlight(pilot, site.id, { startAt: '2027-07-14T10:00:00Z' });
  const draft = await addDraft(pilot, { flightIds: [flight.id, second.id] });

  const invoice = await (await pilot.send('POST', `/api/invoices/${draft.id}/issue`)).json();

  expect(invoice).toMatchObject({
    status: 'issued',
    number: '2027-0001',
    reference: 'SI00 20270001',
    issueDate: '2027-07-31',
    dueDate: '2027-08-08',
    serviceFrom: '2027-07-14',
    serviceTo: '2027-07-15',
    netTotal: '200.00',
    vatTotal: '44.00',
    grossTotal: '244.00',
  });
  expect(invoice.upnPayload).toBe(
    'UPNQR\n\n\n\n\nHotel Soča d.o.o.\nTrg svobode 12\n5222 Kobarid\n00000024400\n\n\nOTHR\n' +
      'Plačilo računa 2027-0001\n08.08.2027\nSI56191000000123438\nSI0020270001\n' +
      'Ana Kovač\nGregorčičeva ulica 4\n5220 Tolmin\n187\n',
  );
  expect(invoice.sepaPayload).toMatch(/\nSI00 20270001 Placilo racuna 2027-0001$/);
  const billed = await pilot.call(flightsApi.get, { params: flight });
  expect(billed.invoiceLineId).toBe(invoice.lines[0].id);
});

test('50 issues at once, 5 of them invalid, take 0001 to 0045', async () => {
  const pilot = await server.signIn(VAT_PAYER);
  const drafts = await Promise.all(
    Array.from({ length: 50 }, (_, index) =>
      addDraft(pilot, { lines: index % 10 === 3 ? [] : [freeLine('100')] }),
    ),
  );

  const outcomes = await Promise.allSettled(drafts.map((draft) => issue(pilot, draft)));

  expect(outcomes.flatMap(({ value }) => value?.number ?? []).sort()).toEqual(
    Array.from({ length: 45 }, (_, index) => `2027-${String(index + 1).padStart(4, '0')}`),
  );
  expect(outcomes.flatMap(({ reason }) => reason?.status ?? [])).toEqual(Array(5).fill(422));
});

test('an issue whose reply is lost gives the same number on a retry', async () => {
  const { pilot, flight } = await pilotWithFlight();
  const draft = await addDraft(pilot, { flightIds: [flight.id] });
  server.faults.failNext(invoicesApi.issue, 'lostReply');
  await expect(issue(pilot, draft)).rejects.toMatchObject({ code: 'offline' });

  const retried = await issue(pilot, draft);

  expect(retried).toMatchObject({ number: '2027-0001', history: [{ kind: 'issued' }] });
  expect((await addInvoice(pilot)).number).toBe('2027-0002');
});

test('one draft issued five times at once takes one number', async () => {
  const pilot = await server.signIn(VAT_PAYER);
  const draft = await addDraft(pilot, { lines: [freeLine('100')] });

  const replies = await Promise.all(Array.from({ length: 5 }, () => issue(pilot, draft)));

  expect(replies.map(({ number }) => number)).toEqual(Array(5).fill('2027-0001'));
});

test("the year of a number is the issuer's local year", async () => {
  server.clock.set('2027-12-31T22:30:00Z');
  const pilot = await server.signIn(VAT_PAYER);
  expect((await addInvoice(pilot)).number).toBe('2027-0001');

  server.clock.set('2027-12-31T23:30:00Z');

  expect(await addInvoice(pilot)).toMatchObject({ number: '2028-0001', issueDate: '2028-01-01' });
});

test("only a year's first number can be chosen", async () => {
  const pilot = await server.signIn(VAT_PAYER);
  const lines = [freeLine('100')];
  const [first, second] = [await addDraft(pilot, { lines }), await addDraft(pilot, { lines })];

  expect((await issue(pilot, first, { firstNumber: 41 })).number).toBe('2027-0041');

  await expect(issue(pilot, second, { firstNumber: 50 })).rejects.toMatchObject({ status: 400 });
  expect((await issue(pilot, second)).number).toBe('2027-0042');
});

test('of two drafts that hold one flight, the loser names it and uses no number', async () => {
  const { pilot, flight } = await pilotWithFlight();
  const fields = { flightIds: [flight.id] };
  const drafts = [await addDraft(pilot, fields), await addDraft(pilot, fields)];

  const outcomes = await Promise.allSettled(drafts.map((draft) => issue(pilot, draft)));

  expect(outcomes.flatMap(({ reason }) => reason ?? [])).toMatchObject([
    { code: 'flightBilled', message: expect.stringContaining('15 Jul 2027 at 12:00, Kobala') },
  ]);
  expect((await addInvoice(pilot)).number).toBe('2027-0002');
});

test.each([
  ['repriced', flightsApi.update, { price: '120' }],
  ['moved to another day', flightsApi.update, { startAt: '2027-07-16T10:00:00Z' }],
  ['deleted', flightsApi.remove, undefined],
])('a flight %s after the draft was made refuses the issue', async (_, endpoint, body) => {
  const { pilot, flight } = await pilotWithFlight();
  const draft = await addDraft(pilot, { flightIds: [flight.id] });

  await pilot.call(endpoint, { params: flight, body });

  await expect(issue(pilot, draft)).rejects.toMatchObject({ code: 'flightChanged' });
});

test('of a price change and an issue at once, exactly one succeeds', async () => {
  const { pilot, site } = await pilotWithFlight();
  for (let round = 0; round < 12; round++) {
    const flight = await addFlight(pilot, site.id);
    const draft = await addDraft(pilot, { flightIds: [flight.id] });
    const reprice = () => pilot.call(flightsApi.update, { params: flight, body: { price: '120' } });

    const [issued, repriced] = await Promise.allSettled([
      issue(pilot, draft),
      new Promise((resolve) => setTimeout(resolve, round)).then(reprice),
    ]);

    const { price } = await pilot.call(flightsApi.get, { params: flight });
    expect([issued.reason?.code, repriced.reason?.code, price]).toBeOneOf([
      [undefined, 'flightBilled', '100.00'],
      ['flightChanged', undefined, '120.00'],
    ]);
  }
});

test.each([
  ['iban', { iban: 'SI56191000000123439' }, 'The IBAN is not valid'],
  ['iban', { iban: null }, 'The IBAN is missing'],
  [
    'name',
    { businessName: '🪂🪂' },
    'A payment code can carry no character of the name. Use letters',
  ],
  ['address', { address: null }, 'The address is missing'],
  ['taxNumber', { vatId: null, taxNumber: null }, 'The tax number is missing'],
])('a bad %s blocks the issue and says where to mend it', async (field, details, problem) => {
  const pilot = await server.signIn({ ...VAT_PAYER, ...details });

  await expect(addInvoice(pilot)).rejects.toMatchObject({
    code: 'invoiceIncomplete',
    message: expect.stringContaining('Settings'),
    fields: { [field]: problem },
  });
});

test('a business needs an address, a private person does not, and a due date cannot be past', async () => {
  const pilot = await server.signIn(VAT_PAYER);
  const guest = { lines: [freeLine('100')], recipientAddress: null };

  expect((await addInvoice(pilot, guest)).status).toBe('issued');
  await expect(
    addInvoice(pilot, { ...guest, recipientVatId: 'SI50223054', dueDate: '2027-07-30' }),
  ).rejects.toMatchObject({
    fields: { recipientAddress: expect.any(String), dueDate: expect.any(String) },
  });
});

test('a new IBAN, address and VAT ID leave an issued page and code unchanged', async () => {
  const pilot = await server.signIn(VAT_PAYER);
  const invoice = await addInvoice(pilot);
  const address = { street: 'Nova ulica 1', postcode: '1000', city: 'Ljubljana' };

  await pilot.call(profileApi.update, {
    body: { name: 'Ana Novak', iban: 'DE89370400440532013000', address, vatId: null },
  });

  const later = await pilot.call(invoicesApi.get, { params: invoice });
  expect(later).toEqual(invoice);
  expect(invoicePage(later)).toEqual(invoicePage(invoice));
});

test('a draft that changed since its review is not issued, though its total is the same', async () => {
  const { pilot, flight } = await pilotWithFlight();
  const draft = await addDraft(pilot, { flightIds: [flight.id] });
  const change = (body) => pilot.call(invoicesApi.update, { params: draft, body });

  const other = await change({ recipientName: 'Hotel Krn' });

  await expect(issue(pilot, draft, { reviewed: draft.revision })).rejects.toMatchObject({
    code: 'conflict',
    message: expect.stringContaining('Review it again'),
  });
  await change({});
  expect(await issue(pilot, draft, { reviewed: other.revision })).toMatchObject({
    recipientName: 'Hotel Krn',
    grossTotal: draft.grossTotal,
  });
});

test('a flight that was given or taken from an operator at the same price refuses the issue', async () => {
  const { pilot, site, flight } = await pilotWithFlight();
  const operatorId = await seedOperator(server, { admins: [pilot] });
  const theirs = await addFlight(pilot, site.id, { operatorId, pilotFee: '100' });
  const drafts = [
    await addDraft(pilot, { flightIds: [flight.id] }),
    await addDraft(pilot, { flightIds: [theirs.id], recipientOperatorId: operatorId }),
  ];

  await pilot.call(flightsApi.update, { params: flight, body: { operatorId } });
  await pilot.call(flightsApi.update, { params: theirs, body: { operatorId: null } });

  for (const draft of drafts) {
    await expect(issue(pilot, draft)).rejects.toMatchObject({ code: 'flightChanged' });
  }
});
