import fc from 'fast-check';
import { expect, test } from 'vitest';
import { groupFlights, flightsOn, invoiceTotals, lineAmounts, netUnitPrice } from '.';

const seeded = { seed: 5, numRuns: 300 };
const decimal = (hundredths) => (hundredths / 100).toFixed(2);
const hundredths = (text) => BigInt(text.replace('.', ''));
const halfUp = (numerator, denominator) => (2n * numerator + denominator) / (2n * denominator);

const anyLine = fc.record({
  qty: fc.integer({ min: 1, max: 200_000 }).map(decimal),
  unitPrice: fc.integer({ min: 0, max: 99_999_999 }).map(decimal),
});
const anyPricing = fc.record({
  vatRate: fc.integer({ min: 0, max: 10_000 }).map(decimal),
  pricesIncludeVat: fc.boolean(),
});

test.each([
  ['1', '85.00', '9.5', false, '85.00', '8.08', '93.08'],
  ['1', '65.00', '9.5', false, '65.00', '6.18', '71.18'],
  ['120', '65.00', '9.5', false, '7800.00', '741.00', '8541.00'],
  ['1', '170.00', '22', true, '139.34', '30.66', '170.00'],
  ['0.5', '0.05', '22', false, '0.03', '0.01', '0.04'],
])('%s × %s at %s (included: %s)', (qty, unitPrice, vatRate, pricesIncludeVat, net, vat, gross) => {
  expect(lineAmounts({ qty, unitPrice }, { vatRate, pricesIncludeVat })).toEqual({
    net,
    vat,
    gross,
  });
});

test('totals equal the same sums in whole cents', () => {
  const agrees = fc.property(fc.array(anyLine), anyPricing, (lines, pricing) => {
    const rate = hundredths(pricing.vatRate);
    let [priced, vat] = [0n, 0n];
    for (const { qty, unitPrice } of lines) {
      const cents = halfUp(hundredths(qty) * hundredths(unitPrice), 100n);
      priced += cents;
      vat += halfUp(cents * rate, pricing.pricesIncludeVat ? 10_000n + rate : 10_000n);
    }
    const net = pricing.pricesIncludeVat ? priced - vat : priced;

    const { netTotal, vatTotal, grossTotal } = invoiceTotals(lines, pricing);

    expect([netTotal, vatTotal, grossTotal].map(hundredths)).toEqual([net, vat, net + vat]);
  });
  fc.assert(agrees, seeded);
});

test('grouping keeps every flight once, in whatever order they come', () => {
  const anyFlight = fc.record({
    id: fc.uuid(),
    localDate: fc.constantFrom('2027-07-01', '2027-07-02'),
    startTime: fc.constantFrom('09:00', '14:30'),
    whyFullPrice: fc.constantFrom(null, 'noFee'),
    flownForOther: fc.boolean(),
    cashCollected: fc.constantFrom(null, '170.00'),
    siteName: fc.constantFrom('Kobala', 'Stol'),
    unitPrice: fc.constantFrom('0.00', '65.00', '85.50'),
  });
  const flightLists = fc.uniqueArray(anyFlight, { selector: ({ id }) => id });
  const keepsAll = fc.property(flightLists, (flights) => {
    const lines = groupFlights(flights);

    expect(groupFlights(flights.toReversed())).toEqual(lines);
    expect(new Set(flightsOn(lines))).toEqual(new Set(flights.map((flight) => ({ ...flight }))));
    expect(lines.reduce((sum, { qty }) => sum + Number(qty), 0)).toBe(flights.length);
    expect(lines).toHaveLength(new Set(flights.map((f) => f.siteName + f.unitPrice)).size);
  });
  fc.assert(keepsAll, seeded);
});

test('a net unit price keeps four places only when it needs them', () => {
  expect(netUnitPrice({ net: '139.34', qty: '1' })).toBe('139.34');
  expect(netUnitPrice({ net: '418.03', qty: '3' })).toBe('139.3433');
});
