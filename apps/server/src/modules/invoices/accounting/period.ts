import { and, gte, isNotNull, lte, or, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Period, PeriodSummary } from '@tandem/core/api/invoices';
import { toAmount } from '@tandem/core/money';
import { onlyRow } from '../../../adapters/database/rows';
import type { IssuerCall } from '../issuers';
import { invoices } from '../tables';

/** Core's `documentsIn`, for the database. */
const within = (day: PgColumn, { from, to }: Period) =>
  and(isNotNull(day), from ? gte(day, from) : undefined, to ? lte(day, to) : undefined);

export const bookedIn = ({ issuersOwn }: IssuerCall, period: Period) =>
  and(issuersOwn, or(within(invoices.issueDate, period), within(invoices.voidedOn, period)));

export async function summarisePeriod(call: IssuerCall, period: Period): Promise<PeriodSummary> {
  const issued = sql`(${within(invoices.issueDate, period)})::int`;
  const voided = sql`(${within(invoices.voidedOn, period)})::int`;
  const total = (of: SQLWrapper) => sql`coalesce(sum(${of}), 0)`;
  const balance = (amount: PgColumn) =>
    total(sql`${amount} * (${issued} - ${voided})`).mapWith(toAmount);
  return onlyRow(
    await call.db
      .select({
        invoices: total(issued).mapWith(Number),
        cancellations: total(voided).mapWith(Number),
        netTotal: balance(invoices.netTotal),
        vatTotal: balance(invoices.vatTotal),
        grossTotal: balance(invoices.grossTotal),
      })
      .from(invoices)
      .where(bookedIn(call, period)),
  );
}
