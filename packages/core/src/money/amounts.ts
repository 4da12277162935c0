import Big from 'big.js';
import { z } from 'zod';
import { typedDecimal } from './decimal';

/** Euros as a decimal string with two places, such as `"85.50"`. Never a float. */
export type Amount = string;

export const NO_MONEY: Amount = '0.00';

/** Rounds half-up to cents. */
export function toAmount(value: Big.BigSource): Amount {
  return new Big(value).round(2, Big.roundHalfUp).toFixed(2);
}

export function sumAmounts(amounts: readonly Amount[]): Amount {
  return toAmount(amounts.reduce((sum, each) => sum.plus(each), new Big(0)));
}

// Whole euros are also written `85,-`.
const EUROS = /^(€|EUR)\s*|([.,]-+)?\s*(€|EUR)?$/gi;

export const typedAmount = typedDecimal({ places: 2, max: 999_999.99, unit: EUROS }).transform(
  toAmount,
);

/** An amount in a reply. */
export const amount = z.string().meta({ example: '85.50' });

/** `€1,234.50`, with a true minus sign when negative. */
export function formatEuros(value: Amount): string {
  const grouped = value.replace('-', '').replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${value.startsWith('-') ? '−' : ''}€${grouped}`;
}
