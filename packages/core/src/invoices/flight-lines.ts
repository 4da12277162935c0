import type { AnnexFlight, InvoiceLine, UnbilledFlight } from '../api/invoices';
import { formatDate, monthOf, type DateRange } from '../dates';
import { foldForSearch } from '../fields';
import { sumAmounts, type Amount } from '../money';

export type LineContent = Pick<
  InvoiceLine,
  'description' | 'qty' | 'unitPrice' | 'discount' | 'siteName' | 'flights'
>;

export type BilledFlight = AnnexFlight & Pick<UnbilledFlight, 'siteName' | 'unitPrice'>;

const compare = (a: string, b: string) => Number(a > b) - Number(a < b);

const earliestFirst = (a: AnnexFlight, b: AnnexFlight) =>
  compare(a.localDate, b.localDate) || compare(a.startTime, b.startTime) || compare(a.id, b.id);

/** Pilots name one site in their own ways, as "Vršič" and "vrsic". */
const siteAndPrice = ({ siteName, unitPrice }: BilledFlight) =>
  `${unitPrice} ${foldForSearch(siteName)}`;

/** Groups in the order of their first flights. */
export function groupedBy<Flight extends AnnexFlight>(
  flights: readonly Flight[],
  keyOf: (flight: Flight) => string,
): [Flight, ...Flight[]][] {
  const groups = new Map<string, [Flight, ...Flight[]]>();
  for (const flight of [...flights].sort(earliestFirst)) {
    const key = keyOf(flight);
    const group = groups.get(key);
    if (group) group.push(flight);
    else groups.set(key, [flight]);
  }
  return [...groups.values()];
}

function inAnnex(flight: AnnexFlight): AnnexFlight {
  const { id, localDate, startTime, whyFullPrice, flownForOther, cashCollected } = flight;
  return { id, localDate, startTime, whyFullPrice, flownForOther, cashCollected };
}

/** One line for each site and price, in the order in which they were first flown. */
export function groupFlights(flights: readonly BilledFlight[]): LineContent[] {
  return groupedBy(flights, siteAndPrice).map((alike) => {
    const wellSpelt = alike.find(({ siteName }) => siteName !== foldForSearch(siteName));
    const { siteName, unitPrice } = wellSpelt ?? alike[0];
    return {
      description: `Tandem flight, ${siteName}`,
      qty: String(alike.length),
      unitPrice,
      discount: false,
      siteName,
      flights: alike.map(inAnnex),
    };
  });
}

/** The flights behind these lines, earliest first. */
export function flightsOn(lines: readonly LineContent[]): BilledFlight[] {
  return lines
    .flatMap(({ flights, siteName, unitPrice }) =>
      siteName === null ? [] : flights.map((flight) => ({ ...flight, siteName, unitPrice })),
    )
    .sort(earliestFirst);
}

export const lacksFee = ({ whyFullPrice }: AnnexFlight) => whyFullPrice === 'noFee';

/** Not the recipient's to pay for as a rule, so only the issuer's own tick puts it on an invoice. */
export function isStray({ whyFullPrice, flownForOther }: AnnexFlight): boolean {
  return flownForOther || whyFullPrice === 'notForRecipient';
}

/** Null when none of the flights was paid in cash. */
export function cashCollectedFor(flights: readonly AnnexFlight[]): Amount | null {
  const amounts = flights.flatMap(({ cashCollected }) => cashCollected ?? []);
  return amounts.length > 0 ? sumAmounts(amounts) : null;
}

export function freeLinesOf<Line extends LineContent>(lines: readonly Line[]): Line[] {
  return lines.filter(({ siteName }) => siteName === null);
}

export function daysFlown(lines: readonly LineContent[]): DateRange | null {
  const days = lines.flatMap(({ flights }) => flights.map((flight) => flight.localDate)).sort();
  const [from, to] = [days[0], days.at(-1)];
  return from && to ? { from, to } : null;
}

export function spansMonths(lines: readonly LineContent[]): boolean {
  const days = daysFlown(lines);
  return days !== null && monthOf(days.from) !== monthOf(days.to);
}

/** Whether a review would show the same about both. */
export function isBilledAlike(a: BilledFlight, b: BilledFlight): boolean {
  const shown = ['localDate', 'startTime', 'flownForOther', 'cashCollected'] as const;
  return (
    siteAndPrice(a) === siteAndPrice(b) &&
    isStray(a) === isStray(b) &&
    shown.every((field) => a[field] === b[field])
  );
}

/** `15 Jul 2027 at 12:00, Kobala`. */
export function nameFlight({ localDate, startTime, siteName }: BilledFlight): string {
  return `${formatDate(localDate, 'short')}${startTime && ` at ${startTime}`}, ${siteName}`;
}
