import { eq, getTableColumns } from 'drizzle-orm';
import type { Booking, Claim } from '@tandem/core/api/shifts';
import { shownName } from '@tandem/core/operators';
import { holdsPlace } from '@tandem/core/shifts';
import type { Db } from '../../adapters/database/connection';
import { inOneCell } from '../../adapters/database/one-cell';
import { inIds, statement } from '../../adapters/database/prepared';
import { withSystemRights } from '../../adapters/database/rights';
import type { Call } from '../../call';
import { profiles } from '../profile';
import { reservations, shiftClaims } from './tables';

const claimsOn = statement((db) =>
  db
    .select({ row: inOneCell({ ...getTableColumns(shiftClaims), name: profiles.name }) })
    .from(shiftClaims)
    .innerJoin(profiles, eq(profiles.id, shiftClaims.pilotId))
    .where(inIds(shiftClaims.shiftId))
    .orderBy(shiftClaims.claimedAt)
    .prepare('claims_on_shifts'),
);

const bookingsOn = statement((db) => {
  const { id, shiftId, slot, groupSize, name } = reservations;
  return db
    .select({ row: inOneCell({ id, shiftId, slot, groupSize, name }) })
    .from(reservations)
    .where(inIds(shiftId))
    .orderBy(slot, id)
    .prepare('bookings_on_shifts');
});

/** For shifts that the caller was allowed to read. Pilots' names and bookings need system rights. */
export async function peopleOn(db: Db, shiftIds: string[]) {
  const byShift = new Map(
    shiftIds.map((shiftId) => [shiftId, { claims: [] as Claim[], bookings: [] as Booking[] }]),
  );
  if (shiftIds.length === 0) return byShift;
  await withSystemRights(db, async () => {
    for (const { row } of await claimsOn(db).execute({ ids: shiftIds })) {
      const { shiftId, pilotId, claimedAt, name } = row;
      byShift.get(shiftId)?.claims.push({ pilotId, claimedAt, name: shownName(name) });
    }
    for (const { row } of await bookingsOn(db).execute({ ids: shiftIds })) {
      const { shiftId, ...booking } = row;
      byShift.get(shiftId ?? '')?.bookings.push(booking);
    }
  });
  return byShift;
}

/** Admins see whose the bookings are, and the pilots on the shift only when and how many. */
export function bookingsShown(
  { caller }: Call,
  operatorId: string,
  claims: Claim[],
  bookings: Booking[],
) {
  if (caller.adminOf.includes(operatorId)) return bookings;
  return holdsPlace({ claims }, caller.id) ? bookings.map((each) => ({ ...each, name: null })) : [];
}
