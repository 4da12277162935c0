import { and, desc, eq, sql } from 'drizzle-orm';
import type { Invoice, KnownRecipient } from '@tandem/core/api/invoices';
import { isVatPayer, usualLinesAfter } from '@tandem/core/invoices';
import type { IssuerCall } from './issuers';
import type { OpenInvoice } from './queries';
import { invoiceRecipients as recipients } from './tables';

const RECIPIENTS_OFFERED = 200;

/** Keeps what the issuer chose, and not what applied: a rate outlasts a spell without VAT. */
export async function rememberRecipient(call: OpenInvoice, { lines }: Invoice): Promise<void> {
  const { db, issuerId, row } = call;
  const key = sql`coalesce(${row.recipientOperatorId}::text, lower(${row.recipientName}::text))`;
  const [earlier] = await db
    .select({ usualLines: recipients.usualLines })
    .from(recipients)
    .where(and(eq(recipients.issuerId, issuerId), eq(recipients.key, key)));
  const remembered = {
    ...row,
    issuerWasVatPayer: isVatPayer(call.issuer),
    usualLines: usualLinesAfter(earlier?.usualLines ?? [], lines),
    isRegular: earlier !== undefined,
    lastBilledAt: call.now.toISOString(),
  };
  await db
    .insert(recipients)
    .values({ ...remembered, issuerId, key })
    .onConflictDoUpdate({ target: [recipients.issuerId, recipients.key], set: remembered });
}

export async function knownRecipients(call: IssuerCall): Promise<KnownRecipient[]> {
  const rows = await call.db
    .select()
    .from(recipients)
    .where(eq(recipients.issuerId, call.issuerId))
    .orderBy(desc(recipients.isRegular), desc(recipients.lastBilledAt))
    .limit(RECIPIENTS_OFFERED);
  return rows.map((row) => {
    const followsStatus = row.vatTreatment === 'standard' || row.vatTreatment === 'notVatPayer';
    const hasLapsed = followsStatus && row.issuerWasVatPayer !== isVatPayer(call.issuer);
    return hasLapsed ? { ...row, vatTreatment: null } : row;
  });
}
