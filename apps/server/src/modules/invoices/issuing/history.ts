import type { Invoice, InvoiceEvent } from '@tandem/core/api/invoices';
import { updateById } from '../../../adapters/database/rows';
import { completeInvoice, type OpenInvoice } from '../queries';
import { invoiceEvents, invoices, type StoredInvoice } from '../tables';

/** The only way in which an invoice changes state, so that the history misses nothing. */
export async function changeState(
  call: OpenInvoice,
  kind: InvoiceEvent['kind'],
  changes: Partial<StoredInvoice> & Pick<StoredInvoice, 'status'>,
): Promise<Invoice> {
  const { db, caller, now, row } = call;
  await db.insert(invoiceEvents).values({
    invoiceId: row.id,
    kind,
    at: now.toISOString(),
    actorId: caller.id,
    actorName: caller.profile.name,
    paidOn: changes.paidOn,
  });
  return completeInvoice(call, await updateById(db, invoices, row.id, changes));
}
