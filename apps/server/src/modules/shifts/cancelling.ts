import { and, eq } from 'drizzle-orm';
import { ApiError } from '@tandem/core/api/errors';
import { UNASSIGNED } from '@tandem/core/reservations';
import { cancellationMessage, isOver } from '@tandem/core/shifts';
import { updateById } from '../../adapters/database/rows';
import type { Call } from '../../call';
import { assertAdmin } from '../operators';
import { tellClaimants } from './messages';
import { isComing, lockShift } from './queries';
import { reservations, shifts } from './tables';

export async function cancelShift(call: Call, shiftId: string): Promise<void> {
  const { db, now } = call;
  const shift = await lockShift(call, shiftId);
  assertAdmin(call, shift.operatorId);
  if (isOver(shift, now)) throw new ApiError('shiftClosed');
  if (shift.status === 'cancelled') return;
  await updateById(db, shifts, shiftId, { cancelled: true });
  await db.update(reservations).set(UNASSIGNED).where(eq(reservations.shiftId, shiftId));
  await tellClaimants(call, shift, cancellationMessage(shift));
}

/** For an operator that closes. Passengers' details and shifts' notes do not outlive it. */
export async function closeShiftsOf({ db, now }: Call, operatorId: string): Promise<void> {
  const own = eq(shifts.operatorId, operatorId);
  await db.update(shifts).set({ note: '' }).where(own);
  await db
    .update(shifts)
    .set({ cancelled: true })
    .where(and(own, isComing(now)));
  await db.delete(reservations).where(eq(reservations.operatorId, operatorId));
}
