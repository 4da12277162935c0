import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { flightsApi } from '@tandem/core/api/flights';
import { invoicesApi } from '@tandem/core/api/invoices';
import { addDays } from '@tandem/core/dates';
import { periodPages } from '@tandem/core/invoice-pages';
import { documentsIn, inBookOrder } from '@tandem/core/invoices';
import {
  addDraft,
  addInvoice,
  AUSTRIAN_OPERATOR,
  freeLine,
  textOf,
  VAT_PAYER,
  voidInvoice,
} from '../../../testing/invoices';
import { addSite, flightEntry } from '../../../testing/samples';
import { standInForSuite } from '../../../testing/suite';
import { exportedFiles, keepBooks } from './testing/books';
import { brokenRules, readEslog } from './testing/en-16931';

const server = await standInForSuite();

const FIRST_DAY = '2027-07-25';

function signIn() {
  server.clock.set(`${FIRST_DAY}T10:00:00Z`);
  return server.signIn({ ...VAT_PAYER, paidUntil: '2028-01-01T00:00:00Z' });
}

const cents = (amount) => Math.round(Number(amount) * 100);
const sum = (values) => values.reduce((total, value) => total + value, 0);
const rowsOf = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;

test("any period's register adds up to its documents, and each has an e-SLOG file by the rules", async () => {
  const pilot = await signIn();
  const invoices = await keepBooks(server, pilot, 50);
  const day = fc.nat(13).map((days) => addDays(FIRST_DAY, days));
  const categories = new Set();

  const addsUp = fc.asyncProperty(day, day, async (...days) => {
    const [from, to] = days.sort();
    const within = (date) => date !== null && date >= from && date <= to;
    const issued = invoices.filter(({ issueDate }) => within(issueDate));
    const voided = invoices.filter(({ voidedOn }) => within(voidedOn));

    const { 'register.csv': register, ...files } = await exportedFiles(pilot, { from, to });
    const summary = await pilot.call(invoicesApi.periodSummary, { query: { from, to } });

    const rows = rowsOf(register);
    const numbers = [
      ...issued.map((each) => each.number),
      ...voided.map((each) => each.cancellationNumber),
    ];
    expect(rows.map((row) => row.Number).sort()).toEqual(numbers.sort());
    expect(Object.keys(files).sort()).toEqual(numbers.map((number) => `${number}.xml`));
    expect(summary).toMatchObject({ invoices: issued.length, cancellations: voided.length });
    for (const [column, total] of Object.entries({
      Net: 'netTotal',
      VAT: 'vatTotal',
      Gross: 'grossTotal',
    })) {
      const totalOf = (list) => sum(list.map((invoice) => cents(invoice[total])));
      expect(sum(rows.map((row) => cents(row[column])))).toBe(totalOf(issued) - totalOf(voided));
      expect(cents(summary[total])).toBe(totalOf(issued) - totalOf(voided));
    }
    for (const row of rows) {
      const xml = files[`${row.Number}.xml`];
      expect(brokenRules(xml), row.Number).toEqual([]);
      expect(readEslog(xml).gross).toBe(Math.abs(cents(row.Gross)));
      categories.add(row['VAT category']);
    }
  });

  await fc.assert(addsUp, { seed: 2028, numRuns: 6, examples: [[FIRST_DAY, '2027-12-31']] });
  expect([...categories]).toEqual(expect.arrayContaining(['S', 'O', 'AE', 'E']));
});

test('a cancellation is a credit note that names its invoice, and is booked on its own day', async () => {
  const pilot = await signIn();
  const sale = { ...AUSTRIAN_OPERATOR, recipientName: '=Alpen; Tandem', lines: [freeLine('900')] };
  const invoice = await addInvoice(pilot, { ...sale, vatTreatment: 'reverseCharge' });
  const eslog = async (params, query) =>
    Buffer.from(await pilot.call(invoicesApi.eslog, { params, query })).toString();
  const asked = { cancellation: 'true' };
  await expect(eslog(invoice, asked)).rejects.toMatchObject({ code: 'invoiceState' });
  await expect(eslog(await addDraft(pilot), {})).rejects.toMatchObject({ code: 'invoiceState' });
  const asIssued = await eslog(invoice, {});

  server.clock.set('2027-08-02T10:00:00Z');
  await voidInvoice(pilot, invoice);
  await addInvoice(pilot);

  expect(await eslog(invoice, {})).toBe(asIssued);
  expect(brokenRules(asIssued.replace('900.00', '901.00'))).toContain('BR-CO-10');
  expect(readEslog(await eslog(invoice, asked))).toMatchObject({
    type: '381',
    number: 'ST-2027-0001',
    original: '2027-0001',
    gross: 90000,
    groundCode: 'VATEX-EU-AE',
    seller: { vatId: 'SI50223054', country: 'SI' },
    buyer: { vatId: 'ATU13585627', country: 'AT' },
  });
  const days = { from: '2027-08-01', to: '2027-08-31' };
  const files = await exportedFiles(pilot, { ...days, dialect: 'semicolon' });
  expect(files['register.csv'].split('\r\n')[2]).toBe(
    '2;cancellation;ST-2027-0001;2027-08-02;2027-07-25;2027-07-25;;"\'=Alpen; Tandem";' +
      'Seestraße 8, 9520 Annenheim;AT;ATU13585627;;-900,00;0;0,00;AE;-900,00;;;2027-0001',
  );
  const { items } = await pilot.call(invoicesApi.ofPeriod, { query: days });
  const printed = periodPages(documentsIn(items, days).sort(inBookOrder), { days, sender: 'Ana' });
  expect(textOf(printed).match(/(?<=nvoice )(ST-)?2027-\d+(?! ?,)(?= Ana)/g)).toEqual([
    '2027-0002',
    'ST-2027-0001',
  ]);
});

test('a page of large invoices ends early, and the next goes on from there', async () => {
  const pilot = await signIn();
  const site = await addSite(pilot);
  const flights = Array.from({ length: 450 }, () => flightEntry(site.id));
  await pilot.call(flightsApi.createBatch, { body: { flights } });
  for (let count = 0; count < 5; count++) {
    server.clock.advance(1000);
    await voidInvoice(pilot, await addInvoice(pilot, { flightIds: flights.map(({ id }) => id) }));
  }

  const pageAt = (cursor) => pilot.call(invoicesApi.ofPeriod, { query: { cursor } });
  const first = await pageAt(undefined);
  expect(first.items.map(({ lines }) => lines[0].flights.length)).toEqual([450, 450, 450, 450]);
  expect(await pageAt(first.nextCursor)).toMatchObject({
    items: [{ number: '2027-0001' }],
    nextCursor: null,
  });
  expect(Object.keys(await exportedFiles(pilot, {}))).toHaveLength(11);
});
