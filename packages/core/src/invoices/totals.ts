import Big from 'big.js';
import type { Issuer, Pricing } from '../api/invoices';
import { sumAmounts, toAmount, type Amount } from '../money';

/** The most that the amount field of a UPN order holds. */
const MAX_TOTAL = '999999999.99';

interface Quantity {
  qty: string;
  unitPrice: Amount;
}

export function isVatPayer({ vatId, chargesVat }: Pick<Issuer, 'vatId' | 'chargesVat'>): boolean {
  return vatId !== null && chargesVat;
}

/** The pricing that applies: whatever was chosen, an issuer who is no VAT payer charges none. */
export function pricingFor(issuer: Issuer, { vatRate, pricesIncludeVat }: Pricing): Pricing {
  return isVatPayer(issuer)
    ? { vatRate, pricesIncludeVat }
    : { vatRate: '0', pricesIncludeVat: false };
}

/** Net, or gross when prices include VAT. */
export function linePrice({ qty, unitPrice }: Quantity): Amount {
  return toAmount(new Big(qty).times(unitPrice));
}

/** Included VAT is taken out of the line's gross, since no net price gives 170.00 at 22%. */
export function lineAmounts(line: Quantity, { vatRate, pricesIncludeVat }: Pricing) {
  const priced = new Big(linePrice(line));
  const percentPriced = new Big(100).plus(pricesIncludeVat ? vatRate : 0);
  const vat = toAmount(priced.times(vatRate).div(percentPriced));
  const net = toAmount(pricesIncludeVat ? priced.minus(vat) : priced);
  return { net, vat, gross: sumAmounts([net, vat]) };
}

export function invoiceTotals(lines: readonly Quantity[], pricing: Pricing) {
  const amounts = lines.map((line) => lineAmounts(line, pricing));
  return {
    netTotal: sumAmounts(amounts.map(({ net }) => net)),
    vatTotal: sumAmounts(amounts.map(({ vat }) => vat)),
    grossTotal: sumAmounts(amounts.map(({ gross }) => gross)),
  };
}

export function exceedsBankLimit(total: Amount): boolean {
  return new Big(total).gt(MAX_TOTAL);
}

/** The law asks for it even when prices include VAT. Four places let it multiply back. */
export function netUnitPrice({ net, qty }: { net: Amount; qty: string }): string {
  const exact = new Big(net).div(qty).toFixed(4, Big.roundHalfUp);
  return exact.replace(/00$/, '');
}
