import { and, count, sql, type SQL } from 'drizzle-orm';
import type { InvoiceOverview } from '@tandem/core/api/invoices';
import { invoiceNumber } from '@tandem/core/invoices';
import { toAmount } from '@tandem/core/money';
import { onlyRow } from '../../adapters/database/rows';
import { unbilledByMonth } from './flights/unbilled';
import type { IssuerCall } from './issuers';
import { lastNumber } from './issuing/numbering';
import { overdue, unpaid } from './queries';
import { knownRecipients } from './recipients';
import { invoices } from './tables';

async function addUp({ db, issuersOwn }: IssuerCall, only: SQL | undefined) {
  const total = sql`coalesce(sum(${invoices.grossTotal}), 0)`.mapWith(toAmount);
  return onlyRow(
    await db.select({ count: count(), total }).from(invoices).where(and(issuersOwn, only)),
  );
}

export async function invoiceOverview(call: IssuerCall): Promise<InvoiceOverview> {
  const { year, sequence } = await lastNumber(call);
  return {
    issuer: call.issuer,
    today: call.today,
    nextNumber: invoiceNumber(year, sequence + 1),
    hasIssuedThisYear: sequence > 0,
    unpaid: await addUp(call, unpaid),
    overdue: await addUp(call, overdue(call)),
    unbilled: await unbilledByMonth(call),
    recipients: await knownRecipients(call),
  };
}
