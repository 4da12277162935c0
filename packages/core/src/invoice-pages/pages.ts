import { isVatPayer, servicePeriodOf, type IssuedInvoice } from '../invoices';
import { asIssued, lineTable, reversed, totals, type Sign } from './amounts';
import { annex } from './annex';
import { html, type Markup } from './markup';
import { parties } from './parties';
import { payment } from './payment';
import { styles, type EmbeddedFonts } from './styles';
import { day, period, term, type Term } from './wording';

const MAX_NAME_IN_FILE_NAME = 40;

export interface PrintablePage {
  html: string;
  /** For the file, without its extension. */
  name: string;
}

function heading({ number, issuer }: IssuedInvoice, title: Term, stamp?: Markup | null) {
  return html`<header>
    <h1>${term(title)} <b>${number}</b></h1>
    <div>
      <p class="name">${issuer.name}</p>
      ${stamp}
    </div>
  </header>`;
}

function stampOf({ voidedOn, paidOn }: IssuedInvoice) {
  if (voidedOn) return html`<p class="stamp void">${term('void')} ${day(voidedOn)}</p>`;
  return paidOn ? html`<p class="stamp paid">${term('paid')} ${day(paidOn)}</p>` : null;
}

function facts(entries: [Term, string | null][]) {
  const fact = ([name, value]: [Term, string | null]) =>
    value &&
    html`<div>
      <h2>${term(name)}</h2>
      <b>${value}</b>
    </div>`;
  return html`<section class="facts">${entries.map(fact)}</section>`;
}

function summary(invoice: IssuedInvoice, sign: Sign) {
  const { issuer, replacesNumber, voidReason, note } = invoice;
  return html`<section class="summary">
    <div class="notes">
      ${!isVatPayer(issuer) && html`<p>${term('notVatPayer')}</p>`}
      ${replacesNumber && html`<p>${term('replaces', ` ${replacesNumber}`)}</p>`}
      ${note && html`<p class="typed">${note}</p>`}
      ${
        voidReason &&
        html`<h2>${term('reason')}</h2>
          <p class="typed">${voidReason}</p>`
      }
    </div>
    ${totals(invoice, sign)}
  </section>`;
}

function footer({ issuer }: IssuedInvoice) {
  return issuer.invoiceFooter && html`<footer class="typed">${issuer.invoiceFooter}</footer>`;
}

function page(invoice: IssuedInvoice, kind: string, body: Markup, fonts?: EmbeddedFonts) {
  const sender = [...invoice.issuer.name].slice(0, MAX_NAME_IN_FILE_NAME).join('');
  const name = `${kind} ${invoice.number} ${sender}`;
  const { source } = html`<!doctype html>
    <html lang="sl">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${name}</title>
        ${styles(invoice.number, fonts)}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return { name, html: source };
}

const serviceDays = (invoice: IssuedInvoice) => period(servicePeriodOf(invoice, invoice.issueDate));

/** The invoice on A4, in Slovene and English. It loads nothing and runs nothing. */
export function invoicePage(invoice: IssuedInvoice, fonts?: EmbeddedFonts): PrintablePage {
  const body = html`${[
    heading(invoice, 'invoice', stampOf(invoice)),
    parties(invoice),
    facts([
      [
        'issueDate',
        [invoice.issuer.address?.city, day(invoice.issueDate)].filter(Boolean).join(', '),
      ],
      ['serviceDate', serviceDays(invoice)],
      ['dueDate', day(invoice.dueDate)],
    ]),
    lineTable(invoice, asIssued),
    summary(invoice, asIssued),
    payment(invoice),
    footer(invoice),
    annex(invoice),
  ]}`;
  return page(invoice, 'Račun', body, fonts);
}

/** The document that reverses a void invoice in both sides' books. */
export function cancellationPage(invoice: IssuedInvoice, fonts?: EmbeddedFonts): PrintablePage {
  const body = html`${[
    heading(invoice, 'cancellation'),
    parties(invoice),
    facts([
      ['voidDate', invoice.voidedOn && day(invoice.voidedOn)],
      ['serviceDate', serviceDays(invoice)],
      ['originalDate', day(invoice.issueDate)],
    ]),
    lineTable(invoice, reversed),
    summary(invoice, reversed),
    footer(invoice),
  ]}`;
  return page(invoice, 'Storno', body, fonts);
}
