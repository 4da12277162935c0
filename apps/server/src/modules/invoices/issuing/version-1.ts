import { and, eq, gt, inArray, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { version1Payloads } from '@tandem/core/payment-payloads';
import type { Database } from '../../../adapters/database/connection';
import { asSystem } from '../../../adapters/database/rights';
import { invoices } from '../tables';
import { amendingIssued } from './amending';

const lacksPayloads = and(
  inArray(invoices.status, ['issued', 'paid']),
  isNull(invoices.upnPayload),
  gt(invoices.grossTotal, '0'),
  or(isNotNull(invoices.pilotId), isNotNull(invoices.operatorId)),
);

/** Version 1 stored no payment codes. The migration cannot make them, since SQL cannot transliterate. */
export function storeVersion1Payloads(database: Database): Promise<void> {
  return asSystem(database, async (db) => {
    const rows = await db.select().from(invoices).where(lacksPayloads);
    const made = rows.flatMap(({ id, recipientName, issuer, wording, ...payment }) => {
      const { grossTotal, reference, paymentPurpose, dueDate } = payment;
      if (!issuer || !wording || !grossTotal || !reference || !paymentPurpose || !dueDate)
        return [];
      const order = { grossTotal, reference, paymentPurpose, dueDate };
      return { id, ...version1Payloads({ recipientName, issuer, wording, ...order }) };
    });
    if (made.length === 0) return;
    const given = sql`json_to_recordset(${JSON.stringify(made)}::text::json)
      as given(id uuid, "upnPayload" text, "sepaPayload" text)`;
    await amendingIssued(db, async () =>
      db
        .update(invoices)
        .set({ upnPayload: sql`given."upnPayload"`, sepaPayload: sql`given."sepaPayload"` })
        .from(given)
        .where(eq(invoices.id, sql`given.id`)),
    );
  });
}
