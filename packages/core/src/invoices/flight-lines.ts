import type { AnnexFlight, InvoiceLine, UnbilledFlight } from '../api/invoices';
import { formatDate, monthOf, type DateRange } from '../dates';

export type LineContent = Pick<
  InvoiceLine,
  'description' | 'qty' | 'unitPrice' | 'siteName' | 'flights'
>;

export type BilledFlight = AnnexFlight & Pick<UnbilledFlight, 'siteName' | 'unitPrice'>;

function earliestFirst(a: AnnexFlight, b: AnnexFlight): number {
  const position = (flight: AnnexFlight) => flight.localDate + flight.startTime + flight.id;
  return Number(position(a) > position(b)) - Number(position(a) < position(b));
}

/** One line for each site and price, in the order in which they were first flown. */
export function groupFlights(flights: readonly BilledFlight[]): LineContent[] {
  const lines = new Map<string, Omit<LineContent, 'qty'>>();
  for (const flight of [...flights].sort(earliestFirst)) {
    const { id, localDate, startTime, whyFullPrice, siteName, unitPrice } = flight;
    const key = `${unitPrice} ${siteName}`;
    const description = `Tandem flight, ${siteName}`;
    const line = lines.get(key) ?? { description, unitPrice, siteName, flights: [] };
    line.flights.push({ id, localDate, startTime, whyFullPrice });
    lines.set(key, line);
  }
  return [...lines.values()].map((line) => ({ ...line, qty: String(line.flights.length) }));
}

/** The flights behind these lines, earliest first. */
export function flightsOn(lines: readonly LineContent[]): BilledFlight[] {
  return lines
    .flatMap(({ flights, siteName, unitPrice }) =>
      siteName === null ? [] : flights.map((flight) => ({ ...flight, siteName, unitPrice })),
    )
    .sort(earliestFirst);
}

export function flightsAtFullPrice(
  lines: readonly LineContent[],
  why: AnnexFlight['whyFullPrice'],
) {
  return flightsOn(lines).filter(({ whyFullPrice }) => whyFullPrice === why);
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

/** Whether an invoice would say the same about both. */
export function isBilledAlike(a: BilledFlight, b: BilledFlight): boolean {
  const printed = ['localDate', 'startTime', 'siteName', 'unitPrice'] as const;
  return printed.every((field) => a[field] === b[field]);
}

/** `15 Jul 2027 at 12:00, Kobala`. */
export function nameFlight({ localDate, startTime, siteName }: BilledFlight): string {
  return `${formatDate(localDate, 'short')} at ${startTime}, ${siteName}`;
}
