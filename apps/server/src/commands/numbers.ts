import { eq, isNull, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { localDate, yearOf } from '@tandem/core/dates';
import { wholeNumber } from '@tandem/core/fields';
import { openDatabase, type Database, type Db } from '../adapters/database/connection';
import { asSystem } from '../adapters/database/rights';
import { onlyRow } from '../adapters/database/rows';
import { invoices } from '../modules/invoices';
import { operators } from '../modules/operators';
import { profiles } from '../modules/profile';
import { lastSkipped, setLastSkipped } from '../modules/skipped-numbers';
import { readSettings, StartError } from '../settings';

const MAX_COUNT = 9999;

interface Skip {
  count: number;
  /** A pilot's e-mail address, or an operator's name. Without it, every issuer. */
  issuer?: string;
  now: Date;
}

async function everyIssuer(db: Db) {
  const pilots = await db
    .select({ id: profiles.id, name: profiles.email, timezone: profiles.timezone })
    .from(profiles);
  const companies = await db
    .select({ id: operators.id, name: operators.name, timezone: operators.timezone })
    .from(operators)
    .where(isNull(operators.contactOwnerId));
  return [
    ...pilots.map((pilot) => ({ ...pilot, column: 'pilotId' as const })),
    ...companies.map((company) => ({ ...company, column: 'operatorId' as const })),
  ];
}

const highest = (sequence: PgColumn, day: PgColumn, year: number) =>
  sql<number>`coalesce(max(${sequence}) filter (where extract(year from ${day}) = ${year}), 0)`;

/** Moves this year's invoice and cancellation numbers on. Gives the number of issuers. */
export function skipNumbers(database: Database, { count, issuer, now }: Skip): Promise<number> {
  return asSystem(database, async (db) => {
    const chosen = (await everyIssuer(db)).filter(
      ({ name }) => issuer === undefined || name.toLowerCase() === issuer.toLowerCase(),
    );
    for (const { id, column, timezone } of chosen) {
      const year = yearOf(localDate(now, timezone));
      const skipped = await lastSkipped(db, id, year);
      const used = onlyRow(
        await db
          .select({
            invoice: highest(invoices.sequence, invoices.issueDate, year),
            cancellation: highest(invoices.cancellationSequence, invoices.voidedOn, year),
          })
          .from(invoices)
          .where(eq(invoices[column], id)),
      );
      await setLastSkipped(db, {
        [column]: id,
        year,
        lastInvoice: Math.max(used.invoice, skipped.lastInvoice) + count,
        lastCancellation: Math.max(used.cancellation, skipped.lastCancellation) + count,
      });
    }
    return chosen.length;
  });
}

export async function skipNumbersCommand(typedCount: string, issuer?: string): Promise<void> {
  const count = wholeNumber(1, MAX_COUNT).safeParse(typedCount).data;
  if (!count) throw new StartError(`The count must be a whole number from 1 to ${MAX_COUNT}.`);
  const database = await openDatabase(readSettings(process.env));
  const skip = { count, issuer, now: new Date() };
  const issuers = await skipNumbers(database, skip).finally(database.close);
  if (issuer && issuers === 0) throw new StartError(`No pilot or operator is called ${issuer}.`);
  process.stdout.write(`Numbers skipped: ${count} each. Issuers: ${issuers}.\n`);
}
