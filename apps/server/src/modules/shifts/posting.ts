import { and, eq } from 'drizzle-orm';
import { ApiError } from '@tandem/core/api/errors';
import type { NewShift, Shift } from '@tandem/core/api/shifts';
import { instantAt } from '@tandem/core/dates';
import { cancellationMessage } from '@tandem/core/shifts';
import { withSystemRights } from '../../adapters/database/rights';
import { insertOnce, updateById } from '../../adapters/database/rows';
import type { Call } from '../../http/api';
import { assertMayRunOperator } from '../operators';
import { lendSite, sites } from '../sites';
import { isComing, lockShift } from './queries';
import { pushMessages, shifts } from './tables';

export async function postShift(call: Call, shift: NewShift): Promise<void> {
  const { db } = call;
  const { operatorId, siteId, date, startTime, endTime } = shift;
  await assertMayRunOperator(call, operatorId);
  const [site] = await db.select().from(sites).where(eq(sites.id, siteId));
  if (!site) {
    const message = 'That site does not exist. Choose another';
    throw new ApiError('notFound', { message, fields: { siteId: message } });
  }

  const startsAt = instantAt({ date, time: startTime }, site.timezone);
  const endsAt = instantAt({ date, time: endTime }, site.timezone);
  const isOwn = eq(shifts.operatorId, operatorId);
  const stored = await insertOnce(db, shifts, { ...shift, startsAt, endsAt }, isOwn);
  if (site.operatorId !== operatorId) await lendSite(call, stored.siteId, operatorId);
}

/** `shift` is locked, so whoever got a place is among its claims, and is told once. */
export async function cancelShift({ db, now }: Call, shift: Shift): Promise<void> {
  if (shift.status === 'cancelled') return;
  await updateById(db, shifts, shift.id, { cancelled: true });
  const message = { ...cancellationMessage(shift), shiftId: shift.id, sentAt: now.toISOString() };
  const messages = shift.claims.map(({ pilotId }) => ({ ...message, pilotId }));
  if (messages.length === 0) return;
  await withSystemRights(db, () => db.insert(pushMessages).values(messages));
}

export async function cancelComingShifts(call: Call, operatorId: string): Promise<void> {
  const coming = await call.db
    .select({ id: shifts.id })
    .from(shifts)
    .where(and(eq(shifts.operatorId, operatorId), isComing(call.now)));
  for (const { id } of coming) await cancelShift(call, await lockShift(call.db, id));
}
