import { and, eq, gt, inArray, lt } from 'drizzle-orm';
import { ApiError } from '@tandem/core/api/errors';
import type { Shift } from '@tandem/core/api/shifts';
import { clashMessage, holdsPlace, isClosed, isOver } from '@tandem/core/shifts';
import { withSystemRights } from '../../adapters/database/rights';
import { onlyRow } from '../../adapters/database/rows';
import type { Call } from '../../call';
import { holdMembership } from '../operators';
import { findShifts, isComing, isHeldByCaller, lockShift } from './queries';
import { shiftClaims, shifts } from './tables';

async function assertNoClash(call: Call, { startsAt, endsAt }: Shift): Promise<void> {
  const overlaps = and(lt(shifts.startsAt, endsAt), gt(shifts.endsAt, startsAt));
  const [held] = await findShifts(call, and(isHeldByCaller(call), isComing(call.now), overlaps), 1);
  if (held) throw new ApiError('shiftClash', { message: clashMessage(held) });
}

export async function claimPlace(call: Call, shiftId: string, unlessClash = false): Promise<void> {
  const { db, caller, now } = call;
  const { operatorId } = onlyRow(await db.select().from(shifts).where(eq(shifts.id, shiftId)));
  await holdMembership(call, operatorId);

  const shift = await lockShift(call, shiftId);
  if (isClosed(shift, now)) throw new ApiError('shiftClosed');
  if (holdsPlace(shift, caller.id)) return;
  if (shift.status === 'full') throw new ApiError('shiftFull');
  if (unlessClash) await assertNoClash(call, shift);
  await withSystemRights(db, () =>
    db.insert(shiftClaims).values({ shiftId, pilotId: caller.id, claimedAt: now.toISOString() }),
  );
}

export async function releasePlace(call: Call, shiftId: string): Promise<void> {
  const { db, caller, now } = call;
  if (isOver(await lockShift(call, shiftId), now)) {
    throw new ApiError('shiftClosed', { message: 'This shift is over, and stays on the roster' });
  }
  await withSystemRights(db, () =>
    db
      .delete(shiftClaims)
      .where(and(eq(shiftClaims.shiftId, shiftId), eq(shiftClaims.pilotId, caller.id))),
  );
}

/** Needs system rights. For pilots who leave an operator; past places stay on the roster. */
export async function reopenPlacesOf({ db, now }: Call, pilotIds: string[], operatorId: string) {
  const coming = db
    .select({ id: shifts.id })
    .from(shifts)
    .where(and(eq(shifts.operatorId, operatorId), isComing(now)));
  await db
    .delete(shiftClaims)
    .where(and(inArray(shiftClaims.pilotId, pilotIds), inArray(shiftClaims.shiftId, coming)));
}
