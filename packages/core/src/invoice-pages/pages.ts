import type { DateRange } from '../dates';
import { negated, servicePeriodOf, type BookedDocument, type IssuedInvoice } from '../invoices';
import { asIssued, lineTable, totals, type Sign } from './amounts';
import { annex } from './annex';
import { html, type Markup } from './markup';
import { parties } from './parties';
import { payment } from './payment';
import { styles, type EmbeddedFonts } from './styles';
import { day, inBoth, period, term, type Term } from './wording';

const MAX_NAME_IN_FILE_NAME = 40;

export interface PrintablePage {
  html: string;
  /** For the file, without its extension. */
  name: string;
}

function heading({ issuer }: IssuedInvoice, title: Term, number: string, stamp?: Markup | null) {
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
  const { wording, replacesNumber, voidReason, note } = invoice;
  return html`<section class="summary">
    <div class="notes">
      ${wording.vatClause && html`<p>${inBoth(wording.vatClause)}</p>`}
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

const serviceDays = (invoice: IssuedInvoice) => period(servicePeriodOf(invoice, invoice.issueDate));

function invoiceSheets(invoice: IssuedInvoice, howToPay: Markup | null) {
  const { issuer, number, issueDate, dueDate } = invoice;
  return html`<article>
    ${[
      heading(invoice, 'invoice', number, stampOf(invoice)),
      parties(invoice),
      facts([
        ['issueDate', [issuer.address?.city, day(issueDate)].filter(Boolean).join(', ')],
        ['serviceDate', serviceDays(invoice)],
        ['dueDate', day(dueDate)],
      ]),
      lineTable(invoice, asIssued),
      summary(invoice, asIssued),
      howToPay,
      footer(invoice),
      annex(invoice),
    ]}
  </article>`;
}

/** An unnumbered cancellation is headed by its invoice's number. */
const cancellationHeading = ({ cancellationNumber, number }: IssuedInvoice) =>
  cancellationNumber ?? number;

function cancellationSheets(invoice: IssuedInvoice) {
  const { number, cancellationNumber, issueDate, voidedOn } = invoice;
  return html`<article>
    ${[
      heading(invoice, 'cancellation', cancellationHeading(invoice)),
      parties(invoice),
      facts([
        ['voidDate', voidedOn && day(voidedOn)],
        ['serviceDate', serviceDays(invoice)],
        cancellationNumber
          ? ['original', `${number}, ${day(issueDate)}`]
          : ['originalDate', day(issueDate)],
      ]),
      lineTable(invoice, negated),
      summary(invoice, negated),
      footer(invoice),
    ]}
  </article>`;
}

interface Title {
  kind: string;
  label: string;
  sender: string;
}

function page({ kind, label, sender }: Title, sheets: Markup[], fonts?: EmbeddedFonts) {
  const name = `${kind} ${label} ${[...sender].slice(0, MAX_NAME_IN_FILE_NAME).join('')}`;
  const { source } = html`<!doctype html>
    <html lang="sl">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${name}</title>
        ${styles(label, fonts)}
      </head>
      <body>
        ${sheets}
      </body>
    </html>`;
  return { name, html: source };
}

/** The invoice on A4, in Slovene and English. It loads nothing and runs nothing. */
export function invoicePage(invoice: IssuedInvoice, fonts?: EmbeddedFonts): PrintablePage {
  const title = { kind: 'Račun', label: invoice.number, sender: invoice.issuer.name };
  return page(title, [invoiceSheets(invoice, payment(invoice))], fonts);
}

/** The document that reverses a void invoice in both sides' books. */
export function cancellationPage(invoice: IssuedInvoice, fonts?: EmbeddedFonts): PrintablePage {
  const title = {
    kind: 'Storno',
    label: cancellationHeading(invoice),
    sender: invoice.issuer.name,
  };
  return page(title, [cancellationSheets(invoice)], fonts);
}

export const PAGES = { invoice: invoicePage, cancellation: cancellationPage };

/** The accountant's copy of a period. Nobody pays from it, so it has no codes, which are slow. */
export function periodPages(
  documents: readonly BookedDocument[],
  { days, sender }: { days: DateRange; sender: string },
  fonts?: EmbeddedFonts,
): PrintablePage {
  const sheets = documents.map(({ kind, invoice }) =>
    kind === 'invoice' ? invoiceSheets(invoice, null) : cancellationSheets(invoice),
  );
  return page({ kind: 'Računi', label: period(days), sender }, sheets, fonts);
}
