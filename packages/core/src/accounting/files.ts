import type { Invoice } from '../api/invoices';
import { eslogXml } from '../eslog';
import { PAGES } from '../invoice-pages';
import { documentsOf, type BookedDocument } from '../invoices';

export function eslogFile(document: BookedDocument) {
  return { name: `${document.number}.xml`, content: eslogXml(document) };
}

/** What a full export holds of an invoice: each document as a page to print, and as e-SLOG. */
export function invoiceFiles(invoice: Invoice) {
  return documentsOf(invoice).flatMap((document) => {
    const { kind, invoice: issued } = document;
    const name = kind === 'invoice' ? issued.number : `${issued.number}-cancellation`;
    return [{ name: `${name}.html`, content: PAGES[kind](issued).html }, eslogFile(document)];
  });
}
