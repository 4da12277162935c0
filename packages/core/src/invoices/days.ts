import type { Invoice } from '../api/invoices';
import { addDays, type DateRange, type IsoDate } from '../dates';
import { daysFlown } from './flight-lines';

export const USUAL_DAYS_TO_PAY = 8;

export function dueDateOf({ dueDate, paymentDays }: Invoice, issueDate: IsoDate): IsoDate {
  return dueDate ?? addDays(issueDate, paymentDays ?? USUAL_DAYS_TO_PAY);
}

/** Each end is the day that was typed, else that of the flights, else the day of issue. */
export function servicePeriodOf(invoice: Invoice, issueDate: IsoDate): DateRange {
  const usual = daysFlown(invoice.lines) ?? { from: issueDate, to: issueDate };
  const from = invoice.serviceFrom ?? usual.from;
  const to = invoice.serviceTo ?? usual.to;
  if (from <= to) return { from, to };
  const typed = invoice.serviceFrom ?? to;
  return { from: typed, to: typed };
}
