import Big from 'big.js';
import type { Pricing, Totals } from '../api/invoices';
import { sumAmounts, toAmount, type Amount } from '../money';

/** The most that the amount field of a UPN order holds. */
const MAX_TOTAL = '999999999.99';

/** EN 16931 rounds VAT once for the invoice, and lets the lines' sum differ by less than this. */
const MAX_ROUNDING_GAP = 1;

interface Quantity {
  qty: string;
  unitPrice: Amount;
  discount?: boolean;
}

/** Zero keeps no sign. */
export function negated(value: string): string {
  if (value.startsWith('-')) return value.slice(1);
  return /[1-9]/.test(value) ? `-${value}` : value;
}

const signed = ({ discount }: Quantity, value: Amount) => (discount ? negated(value) : value);

const sizeOf = ({ qty, unitPrice }: Quantity) => toAmount(new Big(qty).times(unitPrice));

/** Net, or gross when prices include VAT. Negative on a discount. */
export function linePrice(line: Quantity): Amount {
  return signed(line, sizeOf(line));
}

/**
 * Included VAT is taken out of the line's gross, since no net price gives 170.00 at 22%. A discount
 * rounds as the same amount would if it were charged.
 */
export function lineAmounts(line: Quantity, { vatRate, pricesIncludeVat }: Pricing) {
  const priced = new Big(sizeOf(line));
  const percentPriced = new Big(100).plus(pricesIncludeVat ? vatRate : 0);
  const vat = toAmount(priced.times(vatRate).div(percentPriced));
  const net = toAmount(pricesIncludeVat ? priced.minus(vat) : priced);
  return {
    net: signed(line, net),
    vat: signed(line, vat),
    gross: signed(line, sumAmounts([net, vat])),
  };
}

export function invoiceTotals(lines: readonly Quantity[], pricing: Pricing): Totals {
  const amounts = lines.map((line) => lineAmounts(line, pricing));
  return {
    netTotal: sumAmounts(amounts.map(({ net }) => net)),
    vatTotal: sumAmounts(amounts.map(({ vat }) => vat)),
    grossTotal: sumAmounts(amounts.map(({ gross }) => gross)),
  };
}

/** Why no invoice can have these totals. */
export function totalsProblem({ netTotal, vatTotal, grossTotal, vatRate }: Totals & Pricing) {
  if ([netTotal, grossTotal].some((total) => new Big(total).lt(0))) {
    return 'The discount is more than the rest of the invoice';
  }
  if (new Big(grossTotal).gt(MAX_TOTAL)) return 'The total is more than a bank transfer can carry';
  const gap = new Big(toAmount(new Big(netTotal).times(vatRate).div(100))).minus(vatTotal).abs();
  return (
    gap.gte(MAX_ROUNDING_GAP) &&
    'Rounding VAT on this many lines adds up to €1 or more. Join lines that are alike'
  );
}

/** The law asks for it even when prices include VAT. The places let it multiply back. */
export function netUnitPrice({ net, qty }: { net: Amount; qty: string }, places = 4): string {
  const exact = new Big(net).abs().div(qty).toFixed(places, Big.roundHalfUp);
  return exact.replace(/(\.\d\d)0+$/, '$1');
}
