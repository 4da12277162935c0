import { and, count, eq, sql, type SQL } from 'drizzle-orm';
import type { InvoiceOverview } from '@tandem/core/api/invoices';
import { foldForSearch } from '@tandem/core/fields';
import { invoiceNumber } from '@tandem/core/invoices';
import { toAmount } from '@tandem/core/money';
import { onlyRow } from '../../adapters/database/rows';
import { unbilledByMonth } from './billing';
import type { IssuerCall } from './issuers';
import { lastNumber } from './numbering';
import { overdue, pageOfInvoices } from './queries';
import { invoices, type StoredInvoice } from './tables';

const INVOICES_REMEMBERED = 200;

async function addUp({ db, issuersOwn }: IssuerCall, only: SQL | undefined) {
  const total = sql`coalesce(sum(${invoices.grossTotal}), 0)`.mapWith(toAmount);
  return onlyRow(
    await db.select({ count: count(), total }).from(invoices).where(and(issuersOwn, only)),
  );
}

async function pastRecipients(call: IssuerCall) {
  const { items } = await pageOfInvoices(call, { limit: INVOICES_REMEMBERED });
  const latest = new Map<string, StoredInvoice>();
  for (const invoice of items) {
    const key = invoice.recipientOperatorId ?? foldForSearch(invoice.recipientName);
    if (!latest.has(key)) latest.set(key, invoice);
  }
  return [...latest.values()];
}

export async function invoiceOverview(call: IssuerCall): Promise<InvoiceOverview> {
  const { year, sequence } = await lastNumber(call);
  return {
    issuer: call.issuer,
    today: call.today,
    nextNumber: invoiceNumber(year, sequence + 1),
    hasIssuedThisYear: sequence > 0,
    unpaid: await addUp(call, eq(invoices.status, 'issued')),
    overdue: await addUp(call, overdue(call)),
    unbilled: await unbilledByMonth(call),
    recipients: await pastRecipients(call),
  };
}
