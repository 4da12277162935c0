import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { isApiError } from '@tandem/core/api/errors';
import { invoicesApi, VAT_TREATMENTS, type Invoice } from '@tandem/core/api/invoices';
import { HOUR_MS } from '@tandem/core/dates';
import { addInvoice, AUSTRIAN_OPERATOR, HOTEL, voidInvoice } from '../../../../testing/invoices';
import { addFlight, addSite } from '../../../../testing/samples';
import type { Pilot, StandIn } from '../../../../testing/stand-in';

const hundredths = (min: number, max: number) =>
  fc.integer({ min, max }).map((value) => (value / 100).toFixed(2));

const awkward = fc.constantFrom(...'aČ<>&"; \n=🪂李\uffff', ']]>', 'x'.repeat(40));
const textUpTo = (length: number) =>
  fc
    .string({ unit: awkward, maxLength: length, size: 'max' })
    .map((text) => `A${text}`.slice(0, length));

const anyRecipient = fc.oneof(
  fc.constantFrom(
    AUSTRIAN_OPERATOR,
    { ...HOTEL, recipientVatId: 'SI15012557', recipientEmail: 'hotel@example.com' },
    { ...HOTEL, recipientTaxNumber: '15012557' },
    { recipientName: 'Mia Berg', recipientAddress: null },
  ),
  fc.record({
    recipientName: textUpTo(200),
    recipientAddress: fc.record({
      street: textUpTo(120),
      city: textUpTo(80),
      country: fc.constant('Nepal'),
    }),
    recipientVatId: fc.constant(AUSTRIAN_OPERATOR.recipientVatId),
  }),
);

const line = (discount: boolean, maxCents: number) =>
  fc.record({
    description: textUpTo(300),
    qty: hundredths(1, 2_000),
    unitPrice: hundredths(0, maxCents),
    discount: fc.constant(discount),
  });

const anySale = fc.record({
  recipient: anyRecipient,
  terms: fc.record({
    vatTreatment: fc.constantFrom(undefined, ...VAT_TREATMENTS),
    exemptionGround: textUpTo(300),
    vatRate: fc.oneof(fc.constantFrom('22', '9.5', '0'), hundredths(1, 10_000)),
    pricesIncludeVat: fc.boolean(),
    note: fc.oneof(fc.constant(''), textUpTo(1000)),
  }),
  charges: fc.array(line(false, 500_000), { minLength: 1, maxLength: 8 }),
  discounts: fc.array(line(true, 5_000), { maxLength: 2 }),
  flightPrice: fc.option(hundredths(0, 30_000)),
  voidsOldest: fc.boolean(),
});

/** Tries `count` sales of every kind, six hours apart, and voids some. Gives those that were issued. */
export async function keepBooks(server: StandIn, pilot: Pilot, count: number): Promise<Invoice[]> {
  const site = await addSite(pilot);
  const [open, voided]: [Invoice[], Invoice[]] = [[], []];
  for (const sale of fc.sample(anySale, { seed: 16931, numRuns: count })) {
    const flights = sale.flightPrice
      ? [await addFlight(pilot, site.id, { price: sale.flightPrice })]
      : [];
    const content = {
      lines: [...sale.charges, ...sale.discounts],
      flightIds: flights.map(({ id }) => id),
    };
    try {
      open.push(await addInvoice(pilot, { ...sale.recipient, ...sale.terms, ...content }));
    } catch (error) {
      const isTooMuchOff = isApiError(error, 'invalidInput') && error.fields?.lines;
      if (!isTooMuchOff && !isApiError(error, 'invoiceIncomplete')) throw error;
    }
    const oldest = sale.voidsOldest && open.shift();
    if (oldest) voided.push(await voidInvoice(pilot, oldest));
    server.clock.advance(6 * HOUR_MS);
  }
  return [...voided, ...open];
}

export async function exportedFiles(pilot: Pilot, query = {}): Promise<Record<string, string>> {
  const files = unzipSync(await pilot.call(invoicesApi.exportPeriod, { query }));
  return Object.fromEntries(Object.entries(files).map(([name, bytes]) => [name, strFromU8(bytes)]));
}
