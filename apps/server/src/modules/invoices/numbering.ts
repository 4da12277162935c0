import { and, eq, max, sql } from 'drizzle-orm';
import { invalidField } from '@tandem/core/api/errors';
import { yearOf } from '@tandem/core/dates';
import type { IssuerCall } from './issuers';
import { invoices } from './tables';

/** The issuer's local year, and the last number that it has used in it. */
export async function lastNumber({ db, issuersOwn, today }: IssuerCall) {
  const year = yearOf(today);
  const [last] = await db
    .select({ sequence: max(invoices.sequence) })
    .from(invoices)
    .where(and(issuersOwn, eq(invoices.year, year)));
  return { year, sequence: last?.sequence ?? 0 };
}

/**
 * An issuer's issues take turns from here to their commit. The number comes from the invoices
 * themselves and not from a counter, so a failed issue leaves no gap.
 */
export async function takeNumber(call: IssuerCall, firstNumber: number | undefined) {
  const turn = `invoice numbers ${call.issuerId}`;
  await call.db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${turn}, 0))`);
  const { year, sequence } = await lastNumber(call);
  if (firstNumber !== undefined && sequence > 0) {
    throw invalidField('firstNumber', 'Only the first number of a year can be chosen');
  }
  return { year, sequence: firstNumber ?? sequence + 1 };
}
