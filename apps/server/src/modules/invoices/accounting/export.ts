import type { SQL } from 'drizzle-orm';
import { z } from 'zod';
import { invoice as invoiceReply, type Invoice } from '@tandem/core/api/invoices';
import type { Transact } from '../../../call';
import { asNamedIssuer, type IssuerCall } from '../issuers';
import { issuedTo, pageOfInvoices, WHOLE_INVOICES_A_PAGE } from '../queries';

const asInReplies = z.compile(invoiceReply.array());

/** Each page has its own transaction, so a long export holds neither memory nor a connection. */
export async function* inPages(
  transact: Transact,
  issuerId: string | undefined,
  which: (call: IssuerCall) => SQL | undefined,
): AsyncGenerator<Invoice[]> {
  let cursor: string | undefined;
  do {
    const page = await transact(async (call) => {
      const asIssuer = await asNamedIssuer(call, issuerId);
      return pageOfInvoices(asIssuer, which(asIssuer), { limit: WHOLE_INVOICES_A_PAGE, cursor });
    });
    if (page.items.length > 0) yield asInReplies.parse(page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/** The caller's or an operator's own invoices, or those that the operator received, latest first. */
export function everyInvoice(
  transact: Transact,
  { operatorId, received }: { operatorId: string | null; received?: boolean },
) {
  return inPages(
    transact,
    operatorId ?? undefined,
    received ? issuedTo : (call) => call.issuersOwn,
  );
}
