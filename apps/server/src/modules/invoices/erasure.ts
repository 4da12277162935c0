import { and, eq, exists, inArray, isNull, ne, not, sql } from 'drizzle-orm';
import { FORMER_PILOT } from '@tandem/core/operators';
import type { Db } from '../../adapters/database/connection';
import { amendingIssued } from './issuing/amending';
import { operators } from '../operators';
import { invoiceEvents, invoiceLines, invoiceRecipients, invoices } from './tables';

const REMOVED = 'Removed';

/** Keeps whether VAT was charged, on which the amounts depend. */
const anonymousIssuer = sql`${invoices.issuer} || jsonb_build_object(
  'name', ${FORMER_PILOT}::text, 'address', null, 'iban', null, 'taxNumber', null, 'invoiceFooter', '',
  'vatId', case when ${invoices.issuer} ->> 'vatId' is not null then ${REMOVED}::text end)`;

const forgetRecipients = (db: Db, issuerId: string) =>
  db.delete(invoiceRecipients).where(eq(invoiceRecipients.issuerId, issuerId));

/** For an operator that closes. What it has issued stays. */
export async function eraseDraftsOf(db: Db, operatorId: string): Promise<void> {
  await db
    .delete(invoices)
    .where(and(eq(invoices.operatorId, operatorId), eq(invoices.status, 'draft')));
  await forgetRecipients(db, operatorId);
}

async function anonymise(db: Db, pilotId: string): Promise<void> {
  const own = eq(invoices.pilotId, pilotId);
  const toCompany = exists(
    db
      .select()
      .from(operators)
      .where(and(eq(operators.id, invoices.recipientOperatorId), isNull(operators.contactOwnerId))),
  );
  await db
    .delete(invoices)
    .where(and(own, not(sql`(${ne(invoices.status, 'draft')} and ${toCompany})`)));

  const keptIds = db.select({ id: invoices.id }).from(invoices).where(own);
  await db
    .update(invoiceLines)
    .set({
      description: sql`case when ${invoiceLines.siteName} is null then ${REMOVED} else 'Tandem flight' end`,
      siteName: null,
      flights: [],
    })
    .where(inArray(invoiceLines.invoiceId, keptIds));
  await db
    .update(invoices)
    .set({
      pilotId: null,
      issuer: anonymousIssuer,
      wording: sql`${invoices.wording} || '{"issuerAddress": []}'`,
      upnPayload: null,
      sepaPayload: null,
      note: '',
      voidReason: sql`case when ${invoices.voidReason} is not null then ${REMOVED} end`,
    })
    .where(own);
  await db
    .update(invoiceEvents)
    .set({ actorId: null, actorName: null })
    .where(eq(invoiceEvents.actorId, pilotId));
}

/**
 * The one path that may change an issued invoice. It needs system rights, and goes before the
 * profile is deleted. Invoices issued to companies stay, with their amounts and nothing of the
 * pilot; the pilot's other invoices go; an operator's own lose only the name in their history.
 */
export async function eraseInvoicesOf(db: Db, pilotId: string): Promise<void> {
  await amendingIssued(db, () => anonymise(db, pilotId));
  await forgetRecipients(db, pilotId);
}
