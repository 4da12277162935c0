import { and, eq, exists, gt, gte, inArray, lte, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Shift, ShiftFilter } from '@tandem/core/api/shifts';
import { DAY_MS, instant, isoDate } from '@tandem/core/dates';
import { id } from '@tandem/core/fields';
import { shiftStatus } from '@tandem/core/shifts';
import { keyset } from '../../adapters/database/paging';
import { withSystemRights } from '../../adapters/database/rights';
import { onlyRow } from '../../adapters/database/rows';
import type { Call } from '../../call';
import { assertMember, operators } from '../operators';
import { sites } from '../sites';
import { bookingsShown, peopleOn } from './people';
import { shiftClaims, shifts } from './tables';

const HELD_SHIFTS_AHEAD = 5;

const soonestFirst = keyset<Shift>({
  columns: [shifts.date, shifts.startsAt, shifts.id],
  positionOf: (shift) => [shift.date, shift.startsAt, shift.id],
  position: z.tuple([isoDate, instant, id]),
  ascending: true,
});

export const isComing = (now: Date) =>
  and(eq(shifts.cancelled, false), gt(shifts.endsAt, now.toISOString()));

export async function findShifts(call: Call, matching: SQL | undefined, limit?: number) {
  const query = call.db
    .select({ shift: shifts, operatorName: operators.name, siteName: sites.name })
    .from(shifts)
    .innerJoin(operators, eq(operators.id, shifts.operatorId))
    .innerJoin(sites, eq(sites.id, shifts.siteId))
    .where(matching)
    .orderBy(...soonestFirst.order);
  const rows = await (limit ? query.limit(limit) : query);
  const people = await peopleOn(
    call.db,
    rows.map(({ shift }) => shift.id),
  );
  return rows.map(({ shift, ...names }): Shift => {
    const { claims = [], bookings = [] } = people.get(shift.id) ?? {};
    return {
      ...shift,
      ...names,
      claims,
      status: shiftStatus({ ...shift, claims }),
      reservations: bookingsShown(call, shift.operatorId, claims, bookings),
    };
  });
}

export async function findShift(call: Call, shiftId: string): Promise<Shift> {
  return onlyRow(await findShifts(call, eq(shifts.id, shiftId)));
}

/** The shift as it stands once the caller has its lock: claims, edits and cancelling take turns. */
export async function lockShift(call: Call, shiftId: string): Promise<Shift> {
  const { db } = call;
  // Locking a row takes the right to change it, which a pilot lacks.
  await withSystemRights(db, () =>
    db.select().from(shifts).where(eq(shifts.id, shiftId)).for('no key update'),
  );
  return findShift(call, shiftId);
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
  return soonestFirst.page(await findShifts(call, matching, limit + 1), limit);
}

export function isHeldByCaller({ db, caller }: Call) {
  const ownClaim = db
    .select()
    .from(shiftClaims)
    .where(and(eq(shiftClaims.shiftId, shifts.id), eq(shiftClaims.pilotId, caller.id)));
  return and(inArray(shifts.operatorId, caller.memberOf), exists(ownClaim));
}

export async function findNextShift(call: Call) {
  const { now } = call;
  const held = isHeldByCaller(call);
  const dayAgo = new Date(now.getTime() - DAY_MS);
  const justOver = and(isComing(dayAgo), lte(shifts.endsAt, now.toISOString()));

  const [next, ...later] = await findShifts(call, and(held, isComing(now)), HELD_SHIFTS_AHEAD);
  const previous = (await findShifts(call, and(held, justOver))).at(-1);
  return { shift: next ?? null, later, previous: previous ?? null };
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
