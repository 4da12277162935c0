import { eq } from 'drizzle-orm';
import { ApiError, invalidField } from '@tandem/core/api/errors';
import type { NewReservation, Reservation } from '@tandem/core/api/reservations';
import { isClosed } from '@tandem/core/shifts';
import type { Db } from '../../adapters/database/connection';
import { insertOnce, onlyRow, updateById } from '../../adapters/database/rows';
import type { Call } from '../../http/api';
import { assertMayRunOperator } from '../operators';
import { lockShift } from '../shifts';
import { reservations } from './tables';

type Changes = Partial<Omit<Reservation, 'id' | 'operatorId'>>;

const UNASSIGNED = { status: 'confirmed', shiftId: null } as const;

/** `decide` sees the reservation as it stands under its lock. */
async function change(call: Call, id: string, decide: (stored: Reservation) => Changes) {
  const { db } = call;
  const stored = onlyRow(
    await db.select().from(reservations).where(eq(reservations.id, id)).for('update'),
  );
  await assertMayRunOperator(call, stored.operatorId);
  return updateById(db, reservations, id, decide(stored));
}

export function editReservation(call: Call, id: string, changes: Changes) {
  return change(call, id, ({ status, date }) => {
    const leavesShift = status === 'assigned' && (changes.date ?? date) !== date;
    return leavesShift ? { ...changes, ...UNASSIGNED } : changes;
  });
}

/** Sent again after a lost reply, it is an edit: the form may have changed in between. */
export async function takeReservation(call: Call, reservation: NewReservation) {
  const { id, operatorId, ...fields } = reservation;
  await assertMayRunOperator(call, operatorId);
  await insertOnce(call.db, reservations, reservation, eq(reservations.operatorId, operatorId));
  return editReservation(call, id, fields);
}

export function confirmReservation(call: Call, id: string) {
  return change(call, id, ({ status }) => (status === 'assigned' ? {} : UNASSIGNED));
}

export async function assignReservation(call: Call, id: string, shiftId: string) {
  // Under the shift's lock, a cancellation either comes first or finds this reservation.
  const shift = await lockShift(call.db, shiftId);
  return change(call, id, ({ operatorId, date, status }) => {
    if (status === 'cancelled') {
      throw new ApiError('conflict', { message: 'This reservation is cancelled' });
    }
    if (shift.operatorId !== operatorId || shift.date !== date) {
      throw invalidField('shiftId', "Choose one of this operator's shifts on that day");
    }
    if (isClosed(shift, call.now)) throw new ApiError('shiftClosed');
    return { status: 'assigned', shiftId };
  });
}

export async function unassignFromShift(db: Db, shiftId: string): Promise<void> {
  await db.update(reservations).set(UNASSIGNED).where(eq(reservations.shiftId, shiftId));
}

/** Passengers' names and numbers do not outlive the operator that took them. */
export async function eraseReservations(db: Db, operatorId: string): Promise<void> {
  await db.delete(reservations).where(eq(reservations.operatorId, operatorId));
}
