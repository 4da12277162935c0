import type { ListedInvoice, VatTreatment } from '@tandem/core/api/invoices';
import { type DateRange, formatDate, formatDay, type IsoDate, monthOf } from '@tandem/core/dates';
import { countOf } from '@tandem/core/fields';
import { daysOverdue, isPayable } from '@tandem/core/invoices';
import type { PillProps } from '@/theme/content/Pill';

const STATUS_PILLS: Partial<Record<ListedInvoice['status'], PillProps>> = {
  draft: { label: 'Draft', tone: 'neutral' },
  issued: { label: 'Unpaid', tone: 'warning' },
  paid: { label: 'Paid', tone: 'good' },
  void: { label: 'Void', tone: 'neutral' },
};

export function statusPill(invoice: ListedInvoice, today: IsoDate): PillProps {
  if (daysOverdue(invoice, today) > 0) return { label: 'Overdue', tone: 'danger' };
  if (invoice.status === 'issued' && !isPayable(invoice)) return { label: 'Nothing to pay' };
  return STATUS_PILLS[invoice.status] ?? { label: 'Issued' };
}

/** Where an invoice stands: `Due 23 Jul`, `12 days overdue`, `Paid 20 Jul`. */
export function standing(invoice: ListedInvoice, today: IsoDate) {
  const { status, dueDate, paidOn, issueDate } = invoice;
  const on = (date: IsoDate) => formatDay(date, today);
  const late = daysOverdue(invoice, today);
  if (late > 0) return `${countOf(late, 'day')} overdue`;
  if (isPayable(invoice) && dueDate) return `Due ${on(dueDate)}`;
  if (status === 'paid' && paidOn) return `Paid ${on(paidOn)}`;
  return issueDate ? `Issued ${on(issueDate)}` : 'Not issued yet';
}

/** `14–15 Jul 2027`. */
export function formatDays({ from, to }: DateRange) {
  const last = formatDate(to, 'short');
  if (from === to) return last;
  return monthOf(from) === monthOf(to)
    ? `${Number(from.slice(8))}–${last}`
    : `${formatDate(from, 'short')} – ${last}`;
}

export const TREATMENT_LABELS: Record<VatTreatment, string> = {
  standard: 'VAT at a rate',
  notVatPayer: 'Not a VAT payer',
  reverseCharge: 'Reverse charge',
  exempt: 'Exempt',
};
