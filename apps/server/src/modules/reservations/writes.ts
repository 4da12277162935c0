import { eq } from 'drizzle-orm';
import { invalidField } from '@tandem/core/api/errors';
import type { NewReservation, Reservation } from '@tandem/core/api/reservations';
import { localDate } from '@tandem/core/dates';
import { UNASSIGNED } from '@tandem/core/reservations';
import { holdsSlot } from '@tandem/core/shifts';
import { insertOnce, onlyRow, updateById } from '../../adapters/database/rows';
import type { Call } from '../../call';
import { assertMayRunOperator, operators } from '../operators';
import { reservations, shifts } from '../shifts';

type Changes = Partial<Omit<NewReservation, 'id' | 'operatorId'>>;

export async function lockReservation({ db }: Call, id: string): Promise<Reservation> {
  return onlyRow(await db.select().from(reservations).where(eq(reservations.id, id)).for('update'));
}

/** The list starts today, so a booking on an earlier day would vanish as it was saved. */
async function assertNotPast({ db, now }: Call, operatorId: string, date: string): Promise<void> {
  const { timezone } = onlyRow(
    await db.select().from(operators).where(eq(operators.id, operatorId)),
  );
  if (date < localDate(now, timezone)) {
    throw invalidField('date', 'That day is over. Check the date and the year');
  }
}

async function leavesShift({ db }: Call, stored: Reservation, edited: Reservation) {
  if (!stored.shiftId || (edited.date === stored.date && edited.slot === stored.slot)) return false;
  const shift = onlyRow(await db.select().from(shifts).where(eq(shifts.id, stored.shiftId)));
  return !holdsSlot(shift, edited);
}

export async function editReservation(call: Call, id: string, changes: Changes) {
  const stored = await lockReservation(call, id);
  await assertMayRunOperator(call, stored.operatorId);
  const edited = { ...stored, ...changes };
  if (edited.date !== stored.date) await assertNotPast(call, stored.operatorId, edited.date);
  const state = (await leavesShift(call, stored, edited)) ? UNASSIGNED : {};
  return updateById(call.db, reservations, id, { ...changes, ...state });
}

/** Sent again after a lost reply, it is an edit: the form may have changed in between. */
export async function takeReservation(call: Call, reservation: NewReservation) {
  const { id, operatorId, ...fields } = reservation;
  await assertMayRunOperator(call, operatorId);
  await assertNotPast(call, operatorId, fields.date);
  await insertOnce(call.db, reservations, reservation, eq(reservations.operatorId, operatorId));
  return editReservation(call, id, fields);
}
