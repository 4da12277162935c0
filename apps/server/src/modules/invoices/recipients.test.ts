import { beforeEach, expect, test } from 'vitest';
import { invoicesApi } from '@tandem/core/api/invoices';
import { profileApi } from '@tandem/core/api/profile';
import { invoicePage } from '@tandem/core/invoice-pages';
import {
  addDraft,
  addInvoice,
  AUSTRIAN_OPERATOR,
  freeLine,
  textOf,
  VAT_PAYER,
} from '../../testing/invoices';
import { standInForSuite } from '../../testing/suite';

const server = await standInForSuite();
beforeEach(() => server.clock.set('2027-07-31T10:00:00Z'));

const SMALL_TAXPAYER = { ...VAT_PAYER, chargesVat: false };
const lines = [freeLine('900')];
const abroad = { ...AUSTRIAN_OPERATOR, lines, vatTreatment: 'reverseCharge' };

const known = async (pilot) => (await pilot.call(invoicesApi.overview, { query: {} })).recipients;

test("a small taxpayer's invoice abroad has both VAT IDs and its clause, and one at home article 94", async () => {
  const pilot = await server.signIn({ ...SMALL_TAXPAYER, businessName: 'Polet, Ana Kovač s.p.' });

  const [reversed, atHome] = [await addInvoice(pilot, abroad), await addInvoice(pilot, { lines })];

  const [foreign, domestic] = [reversed, atHome].map((invoice) => textOf(invoicePage(invoice)));
  expect(foreign).toMatch(
    /SI50223054.*ATU13585627.*Obrnjena davčna obveznost.*Reverse charge.*900,00/,
  );
  expect(foreign).not.toContain('94. člena');
  expect(domestic).toMatch(/Polet, Ana Kovač s\.p\..*94\. člena.*900,00/);
  expect(domestic).not.toContain('SI50223054');
  expect(atHome.upnPayload).toContain('\nPolet, Ana Kovač s.p.\n');
});

test('an exempt invoice prints its ground, and no VAT', async () => {
  const pilot = await server.signIn(VAT_PAYER);
  const exempt = { lines, vatTreatment: 'exempt', exemptionGround: '42. člen ZDDV-1' };

  const invoice = await addInvoice(pilot, exempt);

  expect(invoice).toMatchObject({ vatRate: '0', grossTotal: '900.00' });
  expect(textOf(invoicePage(invoice))).toContain('Oproščeno DDV: 42. člen ZDDV-1');
});

test.each([
  ['recipientVatId', VAT_PAYER, { ...abroad, recipientVatId: null }],
  ['vatTreatment', { ...VAT_PAYER, vatId: null }, abroad],
  ['exemptionGround', VAT_PAYER, { lines, vatTreatment: 'exempt' }],
  ['vatRate', VAT_PAYER, { lines, vatTreatment: 'standard', vatRate: '0' }],
])('no VAT without its ground is refused beside %s', async (field, details, fields) => {
  await expect(addInvoice(await server.signIn(details), fields)).rejects.toMatchObject({
    code: 'invoiceIncomplete',
    fields: { [field]: expect.any(String) },
  });
});

test.each([
  [
    { street: '2 Lake Road', postcode: 'CA12 5JR', city: 'Keswick', country: 'UK' },
    'Keswick CA12 5JR UK',
  ],
  [{ street: '8 Peak Road', city: 'Dubai', country: 'United Arab Emirates' }, 'Road Dubai United'],
])('an address is printed as its country writes it (%#)', async (recipientAddress, printed) => {
  const invoice = await addInvoice(await server.signIn(VAT_PAYER), { lines, recipientAddress });

  expect(textOf(invoicePage(invoice))).toContain(printed);
});

test('a recipient keeps its terms and extras, regular ones lead, and a draft teaches nothing', async () => {
  const pilot = await server.signIn(SMALL_TAXPAYER);
  const line = (description, unitPrice) => ({ description, qty: '3', unitPrice });
  const terms = {
    recipientEmail: 'office@example.com',
    recipientTaxNumber: '123456789',
    paymentDays: 30,
  };
  const bill = (...extras) => addInvoice(pilot, { ...abroad, ...terms, lines: extras });
  await bill(line('Video', '20'), line('Driving', '15'), {
    ...line('Rebate', '1'),
    discount: true,
  });
  const latest = await bill(line('video', '25'));

  server.clock.advance(60_000);
  await addInvoice(pilot, { recipientName: 'Mia Berg', lines });
  await addDraft(pilot, { ...AUSTRIAN_OPERATOR, vatRate: '9.5' });

  expect(latest.dueDate).toBe('2027-08-30');
  expect(await known(pilot)).toMatchObject([
    {
      ...AUSTRIAN_OPERATOR,
      ...terms,
      vatTreatment: 'reverseCharge',
      vatRate: '22',
      usualLines: [
        { description: 'video', unitPrice: '25.00' },
        { description: 'Driving', unitPrice: '15.00' },
      ],
    },
    { recipientName: 'Mia Berg', vatTreatment: null },
  ]);
});

test('"not a VAT payer" is forgotten once the issuer becomes one, and reverse charge is not', async () => {
  const pilot = await server.signIn(SMALL_TAXPAYER);
  await addInvoice(pilot, abroad);
  server.clock.advance(60_000);
  await addInvoice(pilot, { lines, vatTreatment: 'notVatPayer' });
  const treatments = async () => (await known(pilot)).map(({ vatTreatment }) => vatTreatment);
  expect(await treatments()).toEqual(['notVatPayer', 'reverseCharge']);

  await pilot.call(profileApi.update, { body: { chargesVat: true } });

  expect(await treatments()).toEqual([null, 'reverseCharge']);
});
