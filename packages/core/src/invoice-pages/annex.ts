import { flightsOn, groupFlights, type BilledFlight, type IssuedInvoice } from '../invoices';
import { html } from './markup';
import { day, euros, term } from './wording';

function byDay(flights: BilledFlight[]) {
  const days = new Map<string, BilledFlight[]>();
  for (const flight of flights) {
    days.set(flight.localDate, [...(days.get(flight.localDate) ?? []), flight]);
  }
  return [...days];
}

/** A row for each day, site and price. It names its invoice, as it may be a sheet of its own. */
export function annex({ number, lines }: IssuedInvoice) {
  const flights = flightsOn(lines);
  if (flights.length === 0) return null;
  const rows = byDay(flights).flatMap(([date, flown]) =>
    groupFlights(flown).map(
      (line) =>
        html`<tr>
          <td>${day(date)}</td>
          <td class="site">${line.siteName}</td>
          <td class="wide">${line.flights.map(({ startTime }) => startTime).join(', ')}</td>
          <td class="figure">${line.qty}</td>
          <td class="figure">${euros(line.unitPrice)}</td>
        </tr>`,
    ),
  );
  return html`<section class="annex">
    <h2>${term('annex', ` ${number}: seznam poletov (${flights.length})`)}</h2>
    <table>
      <thead>
        <tr>
          <th>${term('date')}</th>
          <th>${term('site')}</th>
          <th>${term('times')}</th>
          <th class="figure">${term('flights')}</th>
          <th class="figure">${term('price')}</th>
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>
  </section>`;
}
