import { isDeepStrictEqual } from 'node:util';
import { eq, inArray } from 'drizzle-orm';
import { ApiError } from '@tandem/core/api/errors';
import type { NewShift } from '@tandem/core/api/shifts';
import { instantAt } from '@tandem/core/dates';
import { insertOnce, updateById } from '../../adapters/database/rows';
import type { Call } from '../../http/api';
import { assertMayRunOperator } from '../operators';
import { unassignFromShift } from '../reservations';
import { lendSite, sites } from '../sites';
import { lockShift } from './queries';
import { shifts } from './tables';

/** An admin whose first try got no answer may have changed the form before sending it again. */
async function replaceEarlierTry({ db }: Call, shift: typeof shifts.$inferInsert): Promise<void> {
  const { status, claims } = await lockShift(db, shift.id);
  if (status === 'cancelled' || claims.length > 0) {
    const since = status === 'cancelled' ? 'cancelled' : 'claimed';
    throw new ApiError('conflict', {
      message: `Your earlier try was posted and has been ${since}, so it cannot be changed. Find it under Shifts`,
    });
  }
  await updateById(db, shifts, shift.id, shift);
  await unassignFromShift(db, shift.id);
}

export async function postShift(call: Call, shift: NewShift): Promise<void> {
  const { db, caller } = call;
  const { operatorId, siteId, date, startTime, endTime } = shift;
  await assertMayRunOperator(call, operatorId);
  const [site] = await db.select().from(sites).where(eq(sites.id, siteId));
  if (!site) {
    const message = 'That site does not exist. Choose another';
    throw new ApiError('notFound', { message, fields: { siteId: message } });
  }

  const startsAt = instantAt({ date, time: startTime }, site.timezone);
  const endsAt = instantAt({ date, time: endTime }, site.timezone);
  const sent = { ...shift, startsAt, endsAt };
  const stored = await insertOnce(db, shifts, sent, inArray(shifts.operatorId, caller.adminOf));
  if (!isDeepStrictEqual(stored, { ...stored, ...sent })) await replaceEarlierTry(call, sent);
  if (site.operatorId !== operatorId) await lendSite(call, siteId, operatorId);
}
