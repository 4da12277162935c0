import type { Invoice, Period } from '../api/invoices';
import type { IsoDate } from '../dates';
import { wasIssued, type IssuedInvoice } from './status';

export type DocumentKind = 'invoice' | 'cancellation';

/** What goes into the books: an issued invoice, or the cancellation of a void one. */
export interface BookedDocument {
  kind: DocumentKind;
  /** A cancellation from before they were numbered goes by its invoice's number and `-ST`. */
  number: string;
  date: IsoDate;
  invoice: IssuedInvoice;
}

export function documentsOf(invoice: Invoice): BookedDocument[] {
  if (!wasIssued(invoice)) return [];
  const { number, issueDate, voidedOn, cancellationNumber } = invoice;
  const original: BookedDocument = { kind: 'invoice', number, date: issueDate, invoice };
  if (!voidedOn) return [original];
  return [
    original,
    { kind: 'cancellation', number: cancellationNumber ?? `${number}-ST`, date: voidedOn, invoice },
  ];
}

export function findDocument(invoice: Invoice, kind: DocumentKind): BookedDocument | undefined {
  return documentsOf(invoice).find((document) => document.kind === kind);
}

export function documentsIn(invoices: readonly Invoice[], { from, to }: Period) {
  return invoices
    .flatMap(documentsOf)
    .filter(({ date }) => (!from || date >= from) && (!to || date <= to));
}

type Booked = Omit<BookedDocument, 'invoice'>;

/** By day, with a day's cancellations after its invoices, and then by number. */
export function inBookOrder(a: Booked, b: Booked): number {
  const position = ({ date, kind, number }: Booked) =>
    date + Number(kind === 'cancellation') + number.padStart(16, '0');
  return Number(position(a) > position(b)) - Number(position(a) < position(b));
}
