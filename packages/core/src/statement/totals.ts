import type { FlightKind } from '../api/flights';
import { html, type Markup } from '../invoice-pages';
import { hoursAndMinutes, term } from './wording';

export interface Tally {
  kind: FlightKind;
  flights: number;
  minutes: number;
}

const COLUMNS = ['tandem', 'solo', 'total'] as const;

export const sumOf = <Field extends string>(parts: Record<Field, number>[], field: Field) =>
  parts.reduce((sum, part) => sum + part[field], 0);

function row(label: Markup | string, tallies: Tally[], className = '') {
  const cells = COLUMNS.map((column) => {
    const counted = tallies.filter(({ kind }) => column === 'total' || kind === column);
    return html`<td>${sumOf(counted, 'flights')}</td>
      <td>${hoursAndMinutes(sumOf(counted, 'minutes'))}</td>`;
  });
  return html`<tr class="${className}">
    <th scope="row">${label}</th>
    ${cells}
  </tr>`;
}

/** Flights and airtime, tandem beside solo. `total` adds a last row. */
export function totalsTable(rows: [label: Markup | string, tallies: Tally[]][], total?: Tally[]) {
  return html`<table>
    <thead>
      <tr>
        <th class="names"></th>
        ${COLUMNS.map((column) => html`<th colspan="2">${term(column)}</th>`)}
      </tr>
      <tr>
        <th></th>
        ${COLUMNS.map(
          () =>
            html`<th>${term('flights')}</th>
              <th>${term('airtime')}</th>`,
        )}
      </tr>
    </thead>
    <tbody>
      ${rows.map(([label, tallies]) => row(label, tallies))}
      ${total && row(term('total'), total, 'total')}
    </tbody>
  </table>`;
}

export function groupedBy<Part, Key>(parts: Part[], keyOf: (part: Part) => Key): [Key, Part[]][] {
  return [...new Set(parts.map(keyOf))].map((key) => [
    key,
    parts.filter((part) => keyOf(part) === key),
  ]);
}
