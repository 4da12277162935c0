import { and, count, eq, gt, or, sql } from 'drizzle-orm';
import { withSystemRights } from '../../adapters/database/rights';
import { onlyRow } from '../../adapters/database/rows';
import type { Call } from '../../call';
import { findCurrentItem } from '../equipment';
import { flights } from '../flights';

/** Wear comes from every pilot who flew the item, whose flights the caller may not see. */
export async function usageSinceInspection(call: Call, equipmentId: string) {
  const { db } = call;
  const { id, lastInspection } = await findCurrentItem(call, equipmentId);
  const minutes = sql`coalesce(sum(${flights.durationMin}), 0)`.mapWith(Number);
  const flownSince = and(
    or(eq(flights.wingId, id), eq(flights.harnessId, id)),
    lastInspection ? gt(flights.localDate, lastInspection) : undefined,
  );
  return onlyRow(
    await withSystemRights(db, () =>
      db.select({ flights: count(), minutes }).from(flights).where(flownSince),
    ),
  );
}
