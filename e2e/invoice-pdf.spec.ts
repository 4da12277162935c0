import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { flightsApi } from '@tandem/core/api/flights';
import {
  cancellationPage,
  invoicePage,
  periodPages,
  type PrintablePage,
} from '@tandem/core/invoice-pages';
import { documentsOf } from '@tandem/core/invoices';
import {
  addInvoice,
  AUSTRIAN_OPERATOR,
  freeLine,
  VAT_PAYER,
  voidInvoice,
} from '../apps/server/src/testing/invoices';
import { addFlight, addSite, flightEntry, seedOperator } from '../apps/server/src/testing/samples';
import { readCodes } from './testing/codes';
import { expect, test } from './testing/fixtures';

const DPI = 200;

const { resolve } = createRequire(import.meta.url);
const font = (file: string) => readFileSync(resolve(`@expo-google-fonts/${file}.ttf`), 'base64');
const fonts = {
  regular: font('space-grotesk/400Regular/SpaceGrotesk_400Regular'),
  strong: font('space-grotesk/600SemiBold/SpaceGrotesk_600SemiBold'),
  mono: font('jetbrains-mono/500Medium/JetBrainsMono_500Medium'),
};

/** Prints in Chromium, and reads the PDF back with Poppler as its recipient would see it. */
async function print(page: Page, { html }: PrintablePage, name: string) {
  await page.setContent(html);
  await page.evaluate(() => document.fonts.ready);
  const input = await page.pdf({ preferCSSPageSize: true });
  if (process.env.SCREENSHOTS) writeFileSync(join(process.env.SCREENSHOTS, `${name}.pdf`), input);
  const run = (tool: string, ...options: string[]) =>
    execFileSync(tool, options, { input, maxBuffer: 2 ** 26 });

  const pages = run('pdftotext', '-layout', '-', '-').toString().split('\f').slice(0, -1);
  const codesOn = async (number: number) =>
    readCodes(
      run('pdftoppm', '-png', '-gray', '-r', `${DPI}`, '-f', `${number}`, '-l', `${number}`, '-'),
    );
  return {
    pages: pages.map((text) => text.replace(/\s+/g, ' ')),
    codes: (await Promise.all(pages.map((_, index) => codesOn(index + 1)))).flat(),
    size: run('pdfinfo', '-').toString(),
    typefaces: run('pdffonts', '-').toString(),
  };
}

test.beforeEach(({ server }) => server.clock.set('2027-07-31T16:00:00Z'));

test('120 flights: the text and both codes agree, and the UPN code has its standard size', async ({
  page,
  server,
}) => {
  const invoiceFooter =
    'Ana Kovač s.p., vpis v Poslovni register Slovenije, matična št. 8123456000';
  const pilot = await server.signIn({ ...VAT_PAYER, invoiceFooter });
  const site = await addSite(pilot);
  const flights = Array.from({ length: 120 }, (_, index) =>
    flightEntry(site.id, {
      price: '65',
      passengerName: 'Mia Berg',
      startAt: new Date(
        Date.UTC(2027, 6, 1 + Math.floor(index / 4), 8, 95 * (index % 4)),
      ).toISOString(),
    }),
  );
  await pilot.call(flightsApi.createBatch, { body: { flights } });
  const invoice = await addInvoice(pilot, {
    flightIds: flights.map(({ id }) => id),
    vatRate: '9.5',
  });

  const { pages, codes, size, typefaces } = await print(
    page,
    invoicePage(invoice, fonts),
    'one-line',
  );

  expect(size).toContain('(A4)');
  expect(typefaces).toMatch(/SpaceGrotesk/);
  const mandatory = [
    '2027-0001',
    '31.07.2027',
    '01.07.2027 – 30.07.2027',
    'SI50223054',
    '5220 Tolmin',
    'Hotel Soča d.o.o.',
    '5222 Kobarid',
    '65,00 €',
    '9,5 %',
    '7.800,00 €',
    '741,00 €',
  ];
  for (const text of mandatory) expect(pages[0]).toContain(text);
  expect(pages[0]).toContain('8.541,00 €');
  expect(pages[1]).toContain('PRILOGA K RAČUNU 2027-0001: SEZNAM POLETOV (120)');
  expect(pages.join()).not.toContain('Mia Berg');

  const upn = codes.find(({ text }) => text.startsWith('UPNQR'));
  expect(upn).toMatchObject({ version: '15', level: 'M', eci: 4, text: invoice.upnPayload });
  expect(upn.text.split('\n')[8]).toBe('00000854100');
  expect((upn.widthPx / DPI) * 25.4).toBeCloseTo(32.6, 0);
  expect(codes.find(({ text }) => text.startsWith('BCD')).text).toContain('\nEUR8541.00\n');
});

test('60 lines break over pages with their heading, and the total stays whole', async ({
  page,
  server,
}) => {
  const pilot = await server.signIn(VAT_PAYER);
  const lines = Array.from({ length: 60 }, (_, index) => ({
    ...freeLine('170'),
    description: `Gift voucher ${index + 1}`,
  }));
  const invoice = await addInvoice(pilot, { lines, pricesIncludeVat: true });

  const { pages, codes } = await print(page, invoicePage(invoice, fonts), 'sixty-lines');

  expect(pages.join().match(/Gift voucher \d+ 1 170,00 € 139,34 € 22 % 139,34 €/g)).toHaveLength(
    60,
  );
  expect(pages).toHaveLength(3);
  for (const text of pages) expect(text).toContain('Količina');
  expect(pages.at(-1)).toMatch(/8\.360,40 €.*1\.839,60 €.*10\.200,00 €.*3 \/ 3/);
  expect(codes).toHaveLength(2);
});

test("a non-payer's page shows no VAT, and a recipient's name stays text", async ({
  page,
  server,
}) => {
  const pilot = await server.signIn({ ...VAT_PAYER, vatId: null });
  const [kobala, stol] = [await addSite(pilot), await addSite(pilot, { name: 'Stol' })];
  const flights = [
    await addFlight(pilot, kobala.id),
    await addFlight(pilot, stol.id, { price: '140' }),
  ];
  const invoice = await addInvoice(pilot, {
    recipientName: '<b>Hélène</b> Čuk & 🪂\nfrères',
    flightIds: flights.map(({ id }) => id),
    lines: [freeLine('25', '2')],
    note: 'Naročilnica 2027/118',
  });

  const { pages, codes } = await print(page, invoicePage(invoice, fonts), 'non-payer');

  expect(pages).toHaveLength(1);
  expect(pages[0]).toContain('DDV ni obračunan na podlagi 1. odstavka 94. člena ZDDV-1.');
  expect(pages[0]).not.toContain('%');
  expect(pages[0]).toContain('<b>Hélène</b> Čuk &');
  const upn = codes.find(({ text }) => text.startsWith('UPNQR'));
  expect(upn.text.split('\n')[5]).toBe('<b>Hélene</b> Čuk & freres');
});

test('a void invoice has no code, and its cancellation names and reverses it', async ({
  page,
  server,
}) => {
  const pilot = await server.signIn(VAT_PAYER);
  const flight = await addFlight(pilot, (await addSite(pilot)).id);
  const issued = await addInvoice(pilot, { flightIds: [flight.id], lines: [freeLine('100')] });
  const invoice = await voidInvoice(pilot, issued);

  const original = await print(page, invoicePage(invoice, fonts), 'voided');
  const cancellation = await print(page, cancellationPage(invoice, fonts), 'cancellation');

  expect([...original.codes, ...cancellation.codes]).toEqual([]);
  expect(original.pages[0]).toMatch(/Stornirano Void 31\.07\.2027/);
  expect(original.pages[0]).toContain('SI56 1910 0000 0123 438');
  expect(cancellation.pages[0]).toMatch(
    /Storno računa.*ST-2027-0001.* 2027-0001.*Wrong recipient.*−244,00 €/,
  );

  const days = { from: '2027-07-01', to: '2027-07-31' };
  const book = await print(
    page,
    periodPages(documentsOf(invoice), { days, sender: 'Ana' }, fonts),
    'period',
  );
  expect(book.pages).toEqual([
    expect.stringMatching(/^ ?Račun.*1 \/ 2/),
    expect.stringMatching(/^ ?Storno.*2 \/ 2/),
  ]);
});

test('names and lines of 200 characters wrap within the page', async ({ page, server }) => {
  const long = (word: string) => word.repeat(200).slice(0, 200).trim();
  const pilot = await server.signIn({ ...VAT_PAYER, name: long('Jadralno padalstvo ') });
  const invoice = await addInvoice(pilot, {
    recipientName: long('Ž'),
    lines: [{ ...freeLine('999999', '99'), description: long('w') }],
    pricesIncludeVat: true,
  });

  const { pages, codes } = await print(page, invoicePage(invoice, fonts), 'long-names');

  expect([pages.join().match(/Ž/g).length, pages.join().match(/w/g).length]).toEqual([200, 200]);
  expect(codes.map(({ text }) => text).sort()).toEqual([invoice.sepaPayload, invoice.upnPayload]);
});

test('an invoice abroad has its clause, and its annex gives a long site name the free width', async ({
  page,
  server,
}) => {
  const pilot = await server.signIn({ ...VAT_PAYER, chargesVat: false });
  const operatorId = await seedOperator(server, { admins: [pilot] });
  const site = await addSite(pilot, {
    name: 'Gerlitzen Gipfel, Startplatz Süd über dem Ossiacher See',
  });
  const sold = { operatorId, price: '170', pilotFee: '90', paymentMethod: 'cash' };
  const invoice = await addInvoice(pilot, {
    ...AUSTRIAN_OPERATOR,
    recipientOperatorId: operatorId,
    vatTreatment: 'reverseCharge',
    flightIds: [(await addFlight(pilot, site.id, sold)).id],
    lines: [freeLine('20', '3'), { ...freeLine('10'), description: 'Late start', discount: true }],
  });

  const { pages } = await print(page, invoicePage(invoice, fonts), 'abroad');

  expect(pages[0]).toMatch(/SI50223054.*Obrnjena davčna obveznost.*140,00 €/);
  await page.setViewportSize({ width: 794, height: 1123 });
  const linesOfName = await page.locator('.site').evaluate((cell) => {
    const text = document.createRange();
    text.selectNodeContents(cell);
    return text.getClientRects().length;
  });
  expect(linesOfName).toBeLessThanOrEqual(2);
});
