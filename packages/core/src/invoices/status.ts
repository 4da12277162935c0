import type { Invoice, ListedInvoice } from '../api/invoices';
import { daysBetween, type IsoDate } from '../dates';
import { NO_MONEY } from '../money';

export type IssuedInvoice = Invoice &
  Record<'number' | 'reference' | 'paymentPurpose' | 'issueDate' | 'dueDate', string>;

/** True of paid and void invoices too. The database allows no issue without these fields. */
export function wasIssued(invoice: Invoice): invoice is IssuedInvoice {
  return invoice.number !== null;
}

export function isPayable({ status, grossTotal }: Pick<Invoice, 'status' | 'grossTotal'>): boolean {
  return status === 'issued' && grossTotal !== NO_MONEY;
}

/** Zero through the due date, and for an invoice that awaits no payment. */
export function daysOverdue(invoice: ListedInvoice, today: IsoDate): number {
  const { dueDate } = invoice;
  return isPayable(invoice) && dueDate ? Math.max(0, daysBetween(dueDate, today)) : 0;
}
