import {
  cashCollectedFor,
  flightsOn,
  groupedBy,
  type BilledFlight,
  type IssuedInvoice,
} from '../invoices';
import { html } from './markup';
import { day, euros, term } from './wording';

const dayAndLine = ({ localDate, unitPrice, siteName }: BilledFlight) =>
  `${localDate} ${unitPrice} ${siteName}`;

function row(flights: [BilledFlight, ...BilledFlight[]], showsCash: boolean) {
  const [{ localDate, siteName, unitPrice }] = flights;
  const cash = cashCollectedFor(flights);
  return html`<tr>
    <td>${day(localDate)}</td>
    <td class="site">${siteName}</td>
    <td class="times">${flights.flatMap(({ startTime }) => startTime || []).join(', ')}</td>
    <td class="figure">${flights.length}</td>
    <td class="figure">${euros(unitPrice)}</td>
    ${showsCash && html`<td class="figure">${cash && euros(cash)}</td>`}
  </tr>`;
}

/** A row for each day, site and price. It names its invoice, as it may be a sheet of its own. */
export function annex({ number, lines }: IssuedInvoice) {
  const flights = flightsOn(lines);
  if (flights.length === 0) return null;
  const cash = cashCollectedFor(flights);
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
          ${cash && html`<th class="figure">${term('cash')}</th>`}
        </tr>
      </thead>
      <tbody>
        ${groupedBy(flights, dayAndLine).map((alike) => row(alike, cash !== null))}
      </tbody>
    </table>
    ${cash && html`<p>${term('cashNote', `: ${euros(cash)}`)}</p>`}
  </section>`;
}
