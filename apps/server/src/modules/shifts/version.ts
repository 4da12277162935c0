import { and, eq, gt, inArray, sql, type SQLWrapper } from 'drizzle-orm';
import { withSystemRights } from '../../adapters/database/rights';
import type { Call } from '../../call';
import { reservations, shiftClaims, shifts } from './tables';

const digestOf = (table: SQLWrapper) => sql`coalesce(sum(hash_record_extended(${table}, 0)), 0)`;

/** A digest of the rows themselves, so that no write has to remember to raise it. */
export async function shiftsVersion({ db, caller, now }: Call): Promise<string> {
  const coming = and(
    inArray(shifts.operatorId, caller.memberOf),
    gt(shifts.endsAt, now.toISOString()),
  );
  const partsOf = (table: typeof shiftClaims | typeof reservations) =>
    db
      .select({ digest: digestOf(table) })
      .from(table)
      .innerJoin(shifts, eq(shifts.id, table.shiftId))
      .where(coming);
  const [row] = await withSystemRights(db, () =>
    db
      .select({
        version: sql<string>`md5((${digestOf(shifts)} + ${partsOf(shiftClaims)} + ${partsOf(reservations)})::text)`,
      })
      .from(shifts)
      .where(coming),
  );
  return row?.version ?? '';
}
