import Big from 'big.js';
import type { ReplyOf } from '../api/endpoint';
import type { Flight, flightsApi } from '../api/flights';
import { addTotals, totalsOf } from '../flights';
import { toAmount } from '../money';

export type WingTotals = ReplyOf<typeof flightsApi.totals>;

export const NO_TOTALS: WingTotals = { ...addTotals([]), wings: [] };

function partOf(flight: Flight, sign: 1 | -1) {
  const { flights, minutes, earnings } = totalsOf([flight]);
  return {
    wingId: flight.wingId,
    flights: sign * flights,
    minutes: sign * minutes,
    earnings: toAmount(new Big(earnings).times(sign)),
  };
}

export function adjustedTotals(
  totals: WingTotals,
  { minus = [], plus }: { minus?: readonly Flight[]; plus: readonly Flight[] },
): WingTotals {
  const parts = [
    ...totals.wings,
    ...minus.map((flight) => partOf(flight, -1)),
    ...plus.map((flight) => partOf(flight, 1)),
  ];
  const wings = [...new Set(parts.map(({ wingId }) => wingId))]
    .map((wingId) => ({ ...addTotals(parts.filter((part) => part.wingId === wingId)), wingId }))
    .filter(({ flights }) => flights !== 0);
  return { ...addTotals(wings), wings: wings.sort((a, b) => b.minutes - a.minutes) };
}
