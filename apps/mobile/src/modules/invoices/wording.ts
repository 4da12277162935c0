import type { ListedInvoice } from '@tandem/core/api/invoices';
import { type DateRange, formatDate, type IsoDate, monthOf } from '@tandem/core/dates';
import { type Address, countOf } from '@tandem/core/fields';
import { daysOverdue } from '@tandem/core/invoices';
import type { PillProps } from '@/theme/content/Pill';

const STATUS_PILLS = {
  draft: { label: 'Draft', tone: 'neutral' },
  issued: { label: 'Unpaid', tone: 'warning' },
  paid: { label: 'Paid', tone: 'good' },
  void: { label: 'Void', tone: 'neutral' },
} satisfies Record<ListedInvoice['status'], PillProps>;

export function statusPill(invoice: ListedInvoice, today: IsoDate): PillProps {
  const late = daysOverdue(invoice, today) > 0;
  return late ? { label: 'Overdue', tone: 'danger' } : STATUS_PILLS[invoice.status];
}

/** Where an invoice stands: `Due 23 Jul`, `12 days overdue`, `Paid 20 Jul`. */
export function standing(invoice: ListedInvoice, today: IsoDate) {
  const { status, dueDate, paidOn, issueDate } = invoice;
  const on = (date: IsoDate) =>
    formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'day' : 'short');
  const late = daysOverdue(invoice, today);
  if (late > 0) return `${countOf(late, 'day')} overdue`;
  if (status === 'issued' && dueDate) return `Due ${on(dueDate)}`;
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

export function addressLine(address: Address | null) {
  if (!address) return null;
  const { street, postcode, city, country } = address;
  return [street, `${postcode} ${city}`.trim(), country].filter(Boolean).join(', ');
}
