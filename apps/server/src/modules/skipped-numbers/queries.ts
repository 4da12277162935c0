import { and, eq, or } from 'drizzle-orm';
import type { Db } from '../../adapters/database/connection';
import { skippedNumbers } from './tables';

/** An issuer's next number in each series must be higher than these. */
export async function lastSkipped(db: Db, issuerId: string, year: number) {
  const { pilotId, operatorId, lastInvoice, lastCancellation } = skippedNumbers;
  const [skipped] = await db
    .select({ lastInvoice, lastCancellation })
    .from(skippedNumbers)
    .where(and(or(eq(pilotId, issuerId), eq(operatorId, issuerId)), eq(skippedNumbers.year, year)));
  return skipped ?? { lastInvoice: 0, lastCancellation: 0 };
}

/** Needs system rights. */
export async function setLastSkipped(db: Db, row: typeof skippedNumbers.$inferInsert) {
  const { pilotId, operatorId, year } = skippedNumbers;
  await db
    .insert(skippedNumbers)
    .values(row)
    .onConflictDoUpdate({ target: [pilotId, operatorId, year], set: row });
}
