import { and, eq, max, sql } from 'drizzle-orm';
import { invalidField } from '@tandem/core/api/errors';
import { yearOf } from '@tandem/core/dates';
import { lastSkipped } from '../../skipped-numbers';
import type { IssuerCall } from '../issuers';
import { invoices } from '../tables';

/** The issuer's local year, and the last number that it has used in it. */
export async function lastNumber({ db, issuerId, issuersOwn, today }: IssuerCall) {
  const year = yearOf(today);
  const [last] = await db
    .select({ sequence: max(invoices.sequence) })
    .from(invoices)
    .where(and(issuersOwn, eq(invoices.year, year)));
  const { lastInvoice } = await lastSkipped(db, issuerId, year);
  return { year, sequence: Math.max(last?.sequence ?? 0, lastInvoice) };
}

/**
 * An issuer's documents take turns from here to their commit. A number comes from the invoices
 * themselves and not from a counter, so a failed issue leaves no gap.
 */
async function awaitTurn({ db, issuerId }: IssuerCall): Promise<void> {
  const turn = `invoice numbers ${issuerId}`;
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${turn}, 0))`);
}

export async function takeNumber(call: IssuerCall, firstNumber: number | undefined) {
  await awaitTurn(call);
  const { year, sequence } = await lastNumber(call);
  if (firstNumber !== undefined && sequence > 0) {
    throw invalidField('firstNumber', 'Only the first number of a year can be chosen');
  }
  return { year, sequence: firstNumber ?? sequence + 1 };
}

export async function takeCancellationSequence(call: IssuerCall): Promise<number> {
  await awaitTurn(call);
  const year = yearOf(call.today);
  const thisYear = sql`extract(year from ${invoices.voidedOn}) = ${year}`;
  const [last] = await call.db
    .select({ sequence: max(invoices.cancellationSequence) })
    .from(invoices)
    .where(and(call.issuersOwn, thisYear));
  const { lastCancellation } = await lastSkipped(call.db, call.issuerId, year);
  return Math.max(last?.sequence ?? 0, lastCancellation) + 1;
}
