import { and, eq, inArray } from 'drizzle-orm';
import { ApiError } from '@tandem/core/api/errors';
import { holdsPlace, isClosed, isOver } from '@tandem/core/shifts';
import { withSystemRights } from '../../adapters/database/rights';
import { onlyRow } from '../../adapters/database/rows';
import type { Call } from '../../http/api';
import { holdMembership } from '../operators';
import { isComing, lockShift } from './queries';
import { shiftClaims, shifts } from './tables';

export async function claimPlace(call: Call, shiftId: string): Promise<void> {
  const { db, caller, now } = call;
  const { operatorId } = onlyRow(await db.select().from(shifts).where(eq(shifts.id, shiftId)));
  await holdMembership(call, operatorId);

  const shift = await lockShift(db, shiftId);
  if (isClosed(shift, now)) throw new ApiError('shiftClosed');
  if (holdsPlace(shift, caller.id)) return;
  if (shift.status === 'full') throw new ApiError('shiftFull');
  await withSystemRights(db, () =>
    db.insert(shiftClaims).values({ shiftId, pilotId: caller.id, claimedAt: now.toISOString() }),
  );
}

export async function releasePlace({ db, caller, now }: Call, shiftId: string): Promise<void> {
  if (isOver(await lockShift(db, shiftId), now)) {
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
