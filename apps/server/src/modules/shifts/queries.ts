import { and, eq, exists, gt, gte, inArray, lte, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Claim, Shift, ShiftFilter } from '@tandem/core/api/shifts';
import { DAY_MS, instant, isoDate } from '@tandem/core/dates';
import { id } from '@tandem/core/fields';
import { shownName } from '@tandem/core/operators';
import { shiftStatus } from '@tandem/core/shifts';
import type { Db } from '../../adapters/database/connection';
import { keyset } from '../../adapters/database/paging';
import { withSystemRights } from '../../adapters/database/rights';
import { onlyRow } from '../../adapters/database/rows';
import type { Call } from '../../http/api';
import { assertMember, operators } from '../operators';
import { profiles } from '../profile';
import { sites } from '../sites';
import { shiftClaims, shifts } from './tables';

const soonestFirst = keyset<Shift>({
  columns: [shifts.date, shifts.startsAt, shifts.id],
  positionOf: (shift) => [shift.date, shift.startsAt, shift.id],
  position: z.tuple([isoDate, instant, id]),
  ascending: true,
});

export const isComing = (now: Date) =>
  and(eq(shifts.cancelled, false), gt(shifts.endsAt, now.toISOString()));

/** For shifts that the caller was allowed to read. Other pilots' names need system rights. */
async function claimsByShift(db: Db, shiftIds: string[]) {
  const byShift = new Map(shiftIds.map((shiftId) => [shiftId, [] as Claim[]]));
  if (shiftIds.length === 0) return byShift;
  const rows = await withSystemRights(db, () =>
    db
      .select({ claim: shiftClaims, name: profiles.name })
      .from(shiftClaims)
      .innerJoin(profiles, eq(profiles.id, shiftClaims.pilotId))
      .where(inArray(shiftClaims.shiftId, shiftIds))
      .orderBy(shiftClaims.claimedAt),
  );
  for (const { claim, name } of rows) {
    byShift.get(claim.shiftId)?.push({ ...claim, name: shownName(name) });
  }
  return byShift;
}

export async function findShifts(db: Db, matching: SQL | undefined, limit?: number) {
  const query = db
    .select({ shift: shifts, operatorName: operators.name, siteName: sites.name })
    .from(shifts)
    .innerJoin(operators, eq(operators.id, shifts.operatorId))
    .innerJoin(sites, eq(sites.id, shifts.siteId))
    .where(matching)
    .orderBy(...soonestFirst.order);
  const rows = await (limit ? query.limit(limit) : query);
  const claims = await claimsByShift(
    db,
    rows.map(({ shift }) => shift.id),
  );
  return rows.map(({ shift, ...names }): Shift => {
    const claimed = { ...shift, claims: claims.get(shift.id) ?? [] };
    return { ...claimed, ...names, status: shiftStatus(claimed) };
  });
}

export async function findShift(db: Db, shiftId: string): Promise<Shift> {
  return onlyRow(await findShifts(db, eq(shifts.id, shiftId)));
}

/** The shifts as they stand once the caller has their locks: claims and cancelling take turns. */
export async function lockShifts(db: Db, matching: SQL | undefined): Promise<Shift[]> {
  // Locking a row takes the right to change it, which a pilot lacks.
  await withSystemRights(db, () => db.select().from(shifts).where(matching).for('no key update'));
  return findShifts(db, matching);
}

export async function lockShift(db: Db, shiftId: string): Promise<Shift> {
  return onlyRow(await lockShifts(db, eq(shifts.id, shiftId)));
}

export function matchingFilter(call: Call, { operatorId, from, to }: ShiftFilter) {
  if (operatorId) assertMember(call, operatorId);
  return and(
    inArray(shifts.operatorId, operatorId ? [operatorId] : call.caller.memberOf),
    from ? gte(shifts.date, from) : gt(shifts.endsAt, call.now.toISOString()),
    to ? lte(shifts.date, to) : undefined,
  );
}

export async function listShifts(
  call: Call,
  { limit, cursor, ...filter }: ShiftFilter & { limit: number; cursor?: string },
) {
  const matching = and(matchingFilter(call, filter), soonestFirst.after(cursor));
  return soonestFirst.page(await findShifts(call.db, matching, limit + 1), limit);
}

export async function findNextShift({ db, caller, now }: Call) {
  const ownClaim = db
    .select()
    .from(shiftClaims)
    .where(and(eq(shiftClaims.shiftId, shifts.id), eq(shiftClaims.pilotId, caller.id)));
  const held = and(inArray(shifts.operatorId, caller.memberOf), exists(ownClaim));
  const dayAgo = new Date(now.getTime() - DAY_MS);
  const justOver = and(isComing(dayAgo), lte(shifts.endsAt, now.toISOString()));

  const [next] = await findShifts(db, and(held, isComing(now)), 1);
  const previous = (await findShifts(db, and(held, justOver))).at(-1);
  return { shift: next ?? null, previous: previous ?? null };
}

/** Every place that the caller holds or held, with operators since left too. */
export function listClaims({ db, caller }: Call) {
  return withSystemRights(db, () =>
    db
      .select({
        shiftId: shifts.id,
        operatorName: operators.name,
        siteName: sites.name,
        date: shifts.date,
        startTime: shifts.startTime,
        endTime: shifts.endTime,
        cancelled: shifts.cancelled,
        claimedAt: shiftClaims.claimedAt,
      })
      .from(shiftClaims)
      .innerJoin(shifts, eq(shifts.id, shiftClaims.shiftId))
      .innerJoin(operators, eq(operators.id, shifts.operatorId))
      .innerJoin(sites, eq(sites.id, shifts.siteId))
      .where(eq(shiftClaims.pilotId, caller.id))
      .orderBy(shifts.startsAt),
  );
}
