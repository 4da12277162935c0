import { and, count, eq, inArray, isNull, ne, not, notExists, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { ApiError } from '@tandem/core/api/errors';
import { countOf } from '@tandem/core/fields';
import type { Database, Db } from '../../adapters/database/connection';
import { asSystem } from '../../adapters/database/rights';
import { byKeys, onlyRow } from '../../adapters/database/rows';
import type { Call } from '../../call';
import { equipment } from '../equipment';
import { bulkChanges, flights } from '../flights';
import { invoices } from '../invoices';
import { operators } from '../operators';
import { profiles } from '../profile';
import { siteLoans, sites } from '../sites';
import { ownImport } from './queries';
import { flightImports } from './tables';

const BATCH_SIZE = 500;

type Import = Pick<typeof flightImports.$inferSelect, 'id' | 'pilotId'>;

/** Runs one step in a transaction of its own. */
type Step = <Result>(work: (db: Db) => Promise<Result>) => Promise<Result>;

const flightsOf = ({ id, pilotId }: Import) =>
  and(eq(flights.pilotId, pilotId), eq(flights.importId, id));

const isBilled = sql`(${flights.invoiceLineId} is not null or ${flights.operatorInvoiceLineId} is not null)`;

export async function assertCanBeUndone(call: Call, id: string): Promise<Import> {
  const found = onlyRow(await call.db.select().from(flightImports).where(ownImport(call, id)));
  const { billed } = onlyRow(
    await call.db
      .select({ billed: count() })
      .from(flights)
      .where(and(flightsOf(found), isBilled)),
  );
  if (billed === 0) return found;
  const message = `An issued invoice has ${countOf(billed, 'flight')} of this import. Void it first`;
  throw new ApiError('flightBilled', { message });
}

/** Keeps what the pilot has since used, shared or filled in. */
async function removeUnusedNames(db: Db, ids: string[]) {
  const notIn = (column: PgColumn, id: PgColumn) =>
    notExists(db.select({ id: column }).from(column.table).where(eq(column, id)));
  await db
    .delete(sites)
    .where(
      and(
        inArray(sites.id, ids),
        isNull(sites.operatorId),
        isNull(sites.lat),
        notIn(flights.siteId, sites.id),
        notIn(siteLoans.siteId, sites.id),
      ),
    );
  await db
    .delete(equipment)
    .where(
      and(
        inArray(equipment.id, ids),
        isNull(equipment.operatorId),
        isNull(equipment.lastInspection),
        isNull(equipment.nextInspection),
        eq(equipment.serial, ''),
        notIn(flights.wingId, equipment.id),
        notIn(flights.harnessId, equipment.id),
      ),
    );
  await db
    .delete(operators)
    .where(
      and(
        inArray(operators.id, ids),
        isNull(operators.address),
        isNull(operators.usualFee),
        notIn(flights.operatorId, operators.id),
        notIn(invoices.recipientOperatorId, operators.id),
      ),
    );
}

/** Marked first, so that an undo that is cut short is finished later. */
export async function takeBack(step: Step, taken: Import): Promise<void> {
  const record = and(eq(flightImports.id, taken.id), eq(flightImports.pilotId, taken.pilotId));
  const { flightIds } = await step(async (db) => {
    await db.update(flightImports).set({ state: 'undoing' }).where(record);
    // One cell, since a row for each flight would hold up the main thread.
    const ids = sql<
      string[]
    >`coalesce(json_agg(${flights.id} order by ${flights.localDate}), '[]')`;
    return onlyRow(await db.select({ flightIds: ids }).from(flights).where(flightsOf(taken)));
  });
  for (let from = 0; from < flightIds.length; from += BATCH_SIZE) {
    const ids = flightIds.slice(from, from + BATCH_SIZE);
    await step(async (db) => db.delete(flights).where(and(byKeys(flights.id, ids), not(isBilled))));
  }
  await step(async (db) => {
    const [removed] = await db.delete(flightImports).where(record).returning();
    if (!removed) return;
    // Undoing the last change of many flights could bring back a name that goes here.
    if (removed.added > 0)
      await db.delete(bulkChanges).where(eq(bulkChanges.pilotId, taken.pilotId));
    await removeUnusedNames(db, removed.createdIds);
    await db
      .update(profiles)
      .set({
        openingFlights: sql`${profiles.openingFlights} + ${removed.deductedFlights}`,
        openingMinutes: sql`${profiles.openingMinutes} + ${removed.deductedMinutes}`,
      })
      .where(eq(profiles.id, taken.pilotId));
  });
}

/** Takes back what a crash left half done. One that another server is still adding then fails whole. */
export async function takeBackUnfinished(database: Database): Promise<void> {
  const step: Step = (work) => asSystem(database, work);
  const unfinished = await step(async (db) =>
    db.select().from(flightImports).where(ne(flightImports.state, 'done')),
  );
  for (const each of unfinished) await takeBack(step, each);
}
