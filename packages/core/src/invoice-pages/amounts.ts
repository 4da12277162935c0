import type { Invoice, InvoiceLine } from '../api/invoices';
import { daysFlown, negated } from '../invoices';
import { html } from './markup';
import { decimal, euros, inBoth, percent, period, term, type Term } from './wording';

type Column = [heading: Term, cell: (line: InvoiceLine) => string];

/** A cancellation repeats the invoice with the opposite sign. */
export type Sign = (value: string) => string;
export const asIssued: Sign = (value) => value;

function columnsOf({ vatTreatment, pricesIncludeVat }: Invoice, sign: Sign): Column[] {
  const qty: Column = ['qty', (line) => decimal(sign(line.qty))];
  const perUnit = (line: InvoiceLine, value: string) =>
    euros(line.discount ? negated(value) : value);
  const price = (line: InvoiceLine) => perUnit(line, line.unitPrice);
  const net = (line: InvoiceLine) => euros(sign(line.net));
  if (vatTreatment !== 'standard') return [qty, ['price', price], ['amount', net]];

  const prices: Column[] = pricesIncludeVat
    ? [
        ['grossPrice', price],
        ['netPrice', (line) => perUnit(line, line.netPrice)],
      ]
    : [['netPrice', price]];
  return [qty, ...prices, ['vat', (line) => percent(line.vatRate)], ['net', net]];
}

function describe({ wording }: Invoice, line: InvoiceLine) {
  const days = daysFlown([line]);
  if (days) return html`${inBoth(wording.flight, `, ${line.siteName}`)} <i>· ${period(days)}</i>`;
  if (line.discount) return term('discount', `: ${line.description}`);
  return html`<span class="typed">${line.description}</span>`;
}

export function lineTable(invoice: Invoice, sign: Sign) {
  const columns = columnsOf(invoice, sign);
  const row = (line: InvoiceLine) =>
    html`<tr>
      <td class="wide">${describe(invoice, line)}</td>
      ${columns.map(([, cell]) => html`<td class="figure">${cell(line)}</td>`)}
    </tr>`;
  return html`<table class="lines">
    <thead>
      <tr>
        <th>${term('description')}</th>
        ${columns.map(([heading]) => html`<th class="figure">${term(heading)}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${invoice.lines.map(row)}
    </tbody>
  </table>`;
}

export function totals(invoice: Invoice, sign: Sign) {
  const { vatTreatment, vatRate, netTotal, vatTotal, grossTotal, status } = invoice;
  const vatLines = html`<p>${term('net')} <span>${euros(sign(netTotal))}</span></p>
    <p>${term('vat', ` ${percent(vatRate)}`)} <span>${euros(sign(vatTotal))}</span></p>`;
  return html`<div class="totals">
    ${vatTreatment === 'standard' && vatLines}
    <p class="gross">
      ${term(status === 'issued' ? 'toPay' : 'total')} <b>${euros(sign(grossTotal))}</b>
    </p>
  </div>`;
}
