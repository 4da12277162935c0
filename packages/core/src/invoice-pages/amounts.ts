import type { Invoice, InvoiceLine } from '../api/invoices';
import { daysFlown, isVatPayer, netUnitPrice } from '../invoices';
import { html } from './markup';
import { decimal, euros, percent, period, term, type Term } from './wording';

type Column = [heading: Term, cell: (line: InvoiceLine) => string];

/** A cancellation repeats the invoice with the opposite sign. */
export type Sign = (value: string) => string;
export const asIssued: Sign = (value) => value;
export const reversed: Sign = (value) => (/[1-9]/.test(value) ? `-${value}` : value);

function columnsOf({ issuer, pricesIncludeVat }: Invoice, sign: Sign): Column[] {
  const qty: Column = ['qty', (line) => decimal(sign(line.qty))];
  const price = (line: InvoiceLine) => euros(line.unitPrice);
  const net = (line: InvoiceLine) => euros(sign(line.net));
  if (!isVatPayer(issuer)) return [qty, ['price', price], ['amount', net]];

  const prices: Column[] = pricesIncludeVat
    ? [
        ['grossPrice', price],
        ['netPrice', (line) => euros(netUnitPrice(line))],
      ]
    : [['netPrice', price]];
  return [qty, ...prices, ['vat', (line) => percent(line.vatRate)], ['net', net]];
}

function describe(line: InvoiceLine) {
  const days = daysFlown([line]);
  return days
    ? html`${term('flight', `, ${line.siteName}`)} <i>· ${period(days)}</i>`
    : html`<span class="typed">${line.description}</span>`;
}

export function lineTable(invoice: Invoice, sign: Sign) {
  const columns = columnsOf(invoice, sign);
  const row = (line: InvoiceLine) =>
    html`<tr>
      <td class="wide">${describe(line)}</td>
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
  const { issuer, vatRate, netTotal, vatTotal, grossTotal, status } = invoice;
  const vatLines = html`<p>${term('net')} <span>${euros(sign(netTotal))}</span></p>
    <p>${term('vat', ` ${percent(vatRate)}`)} <span>${euros(sign(vatTotal))}</span></p>`;
  return html`<div class="totals">
    ${isVatPayer(issuer) && vatLines}
    <p class="gross">
      ${term(status === 'issued' ? 'toPay' : 'total')} <b>${euros(sign(grossTotal))}</b>
    </p>
  </div>`;
}
