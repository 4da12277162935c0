import { ApiError, invalidField } from '@tandem/core/api/errors';
import type { Reservation, ReservationState } from '@tandem/core/api/reservations';
import { CANCELLED, isSameState, STATE_NEWS, UNASSIGNED } from '@tandem/core/reservations';
import { holdsSlot, isClosed, shiftHours } from '@tandem/core/shifts';
import { updateById } from '../../adapters/database/rows';
import type { Call } from '../../call';
import { assertMayRunOperator } from '../operators';
import { lockShift, reservations } from '../shifts';
import { lockReservation } from './writes';

/** A step on one reservation, with the state in which the admin saw it, if that is known. */
type Step = Call & { params: { id: string }; body?: { seen?: ReservationState } | null };

const refusalFor = ({ status }: ReservationState) =>
  new ApiError('conflict', { message: STATE_NEWS[status] });

/** Gives the reservation under its lock. A step sent again finds its `goal`, which is no conflict. */
async function lockAsSeen(step: Step, goal: ReservationState): Promise<Reservation> {
  const stored = await lockReservation(step, step.params.id);
  const seen = step.body?.seen ?? stored;
  if (!isSameState(stored, seen) && !isSameState(stored, goal)) throw refusalFor(stored);
  return stored;
}

const moveTo = ({ db, params }: Step, goal: ReservationState) =>
  updateById(db, reservations, params.id, goal);

export async function confirmReservation(step: Step) {
  const stored = await lockAsSeen(step, UNASSIGNED);
  await assertMayRunOperator(step, stored.operatorId);
  return stored.status === 'assigned' ? stored : moveTo(step, UNASSIGNED);
}

export async function assignReservation(step: Step, shiftId: string) {
  const goal = { status: 'assigned', shiftId } as const;
  // Under the shift's lock, a cancellation or edit either comes first or finds this reservation.
  const shift = await lockShift(step, shiftId);
  const stored = await lockAsSeen(step, goal);
  await assertMayRunOperator(step, stored.operatorId);
  if (stored.status === 'cancelled') throw refusalFor(stored);
  if (shift.operatorId !== stored.operatorId || shift.date !== stored.date) {
    throw invalidField('shiftId', "Choose one of this operator's shifts on that day");
  }
  if (isClosed(shift, step.now)) throw new ApiError('shiftClosed');
  if (!holdsSlot(shift, stored)) {
    const cause = `The ${stored.slot} slot is outside this shift, ${shiftHours(shift)}`;
    throw invalidField('shiftId', `${cause}. Change the slot, or choose another shift`);
  }
  return moveTo(step, goal);
}

export async function unassignReservation(step: Step) {
  const stored = await lockAsSeen(step, UNASSIGNED);
  await assertMayRunOperator(step, stored.operatorId);
  return stored.status === 'assigned' ? moveTo(step, UNASSIGNED) : stored;
}

/** Like a delete, this works for a read-only operator. */
export async function cancelReservation(step: Step) {
  await lockAsSeen(step, CANCELLED);
  return moveTo(step, CANCELLED);
}
