import { randomUUID } from 'node:crypto';
import { and, eq, inArray } from 'drizzle-orm';
import { ApiError } from '@tandem/core/api/errors';
import type { Shift } from '@tandem/core/api/shifts';
import { cancellationMessage, isOver } from '@tandem/core/shifts';
import { rowsFromJson } from '../../adapters/database/prepared';
import { withSystemRights } from '../../adapters/database/rights';
import type { Call } from '../../http/api';
import { assertAdmin } from '../operators';
import { unassignFromShift } from '../reservations';
import { isComing, lockShift, lockShifts } from './queries';
import { pushMessages, shifts } from './tables';

/** The shifts are locked, so whoever got a place is among their claims, and is told once. */
async function cancelAndTell({ db, now }: Call, locked: Shift[]): Promise<void> {
  const ids = locked.map(({ id }) => id);
  await db.update(shifts).set({ cancelled: true }).where(inArray(shifts.id, ids));
  const messages = locked.flatMap((shift) => {
    const message = { ...cancellationMessage(shift), shiftId: shift.id, sentAt: now.toISOString() };
    return shift.claims.map(({ pilotId }) => ({ ...message, id: randomUUID(), pilotId }));
  });
  const rows = JSON.stringify(messages);
  await withSystemRights(db, () =>
    db.insert(pushMessages).select(rowsFromJson(pushMessages)).execute({ rows }),
  );
}

export async function cancelShift(call: Call, shiftId: string): Promise<void> {
  const shift = await lockShift(call.db, shiftId);
  assertAdmin(call, shift.operatorId);
  if (isOver(shift, call.now)) throw new ApiError('shiftClosed');
  if (shift.status === 'cancelled') return;
  await cancelAndTell(call, [shift]);
  await unassignFromShift(call.db, shiftId);
}

export async function cancelComingShifts(call: Call, operatorId: string): Promise<void> {
  const coming = and(eq(shifts.operatorId, operatorId), isComing(call.now));
  await cancelAndTell(call, await lockShifts(call.db, coming));
}
