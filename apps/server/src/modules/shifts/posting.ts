import { isDeepStrictEqual } from 'node:util';
import { eq, inArray } from 'drizzle-orm';
import { ApiError, invalidField } from '@tandem/core/api/errors';
import type { NewShift, ShiftChanges } from '@tandem/core/api/shifts';
import { instantAt } from '@tandem/core/dates';
import { countOf } from '@tandem/core/fields';
import { UNASSIGNED } from '@tandem/core/reservations';
import {
  ALREADY_OVER,
  changeMessage,
  ENDS_BEFORE_START,
  endsAfterStart,
  holdsSlot,
  isClosed,
  isOver,
} from '@tandem/core/shifts';
import { insertOnce, updateById } from '../../adapters/database/rows';
import type { Call } from '../../call';
import { assertMayRunOperator } from '../operators';
import { lendSite, sites } from '../sites';
import { tellClaimants } from './messages';
import { findShift, lockShift } from './queries';
import { reservations, shifts } from './tables';

type PlacedShift = Awaited<ReturnType<typeof placeAtSite>>;

/** Gives the shift its instants, by the site's clocks, and shows the site to the members. */
async function placeAtSite(call: Call, shift: NewShift) {
  const { operatorId, siteId, date, startTime, endTime } = shift;
  const [site] = await call.db.select().from(sites).where(eq(sites.id, siteId));
  if (!site) {
    const message = 'That site does not exist. Choose another';
    throw new ApiError('notFound', { message, fields: { siteId: message } });
  }
  if (site.operatorId !== operatorId) await lendSite(call, siteId, operatorId);
  return {
    ...shift,
    startsAt: instantAt({ date, time: startTime }, site.timezone),
    endsAt: instantAt({ date, time: endTime }, site.timezone),
  };
}

/** Reservations that no longer fit go back to confirmed. */
async function rewrite({ db }: Call, shift: PlacedShift): Promise<void> {
  await updateById(db, shifts, shift.id, shift);
  const assigned = await db
    .select()
    .from(reservations)
    .where(eq(reservations.shiftId, shift.id))
    .for('update');
  const misfitIds = assigned
    .filter((each) => each.operatorId !== shift.operatorId || !holdsSlot(shift, each))
    .map(({ id }) => id);
  await db.update(reservations).set(UNASSIGNED).where(inArray(reservations.id, misfitIds));
}

/** An admin whose first try got no answer may have changed the form before sending it again. */
async function replaceEarlierTry(call: Call, shift: PlacedShift): Promise<void> {
  const { status, claims } = await lockShift(call, shift.id);
  if (status === 'cancelled' || claims.length > 0) {
    const since = status === 'cancelled' ? 'cancelled' : 'claimed';
    throw new ApiError('conflict', {
      message: `Your earlier try was posted and has been ${since}. Find it under Shifts`,
    });
  }
  await rewrite(call, shift);
}

export async function postShift(call: Call, shift: NewShift): Promise<void> {
  const { db, caller } = call;
  await assertMayRunOperator(call, shift.operatorId);
  const sent = await placeAtSite(call, shift);
  const stored = await insertOnce(db, shifts, sent, inArray(shifts.operatorId, caller.adminOf));
  if (!isDeepStrictEqual(stored, { ...stored, ...sent })) await replaceEarlierTry(call, sent);
}

export async function editShift(call: Call, shiftId: string, changes: ShiftChanges) {
  const before = await lockShift(call, shiftId);
  await assertMayRunOperator(call, before.operatorId);
  if (isClosed(before, call.now)) throw new ApiError('shiftClosed');
  if (isDeepStrictEqual(before, { ...before, ...changes })) return before;

  const { id, operatorId, siteId, date, startTime, endTime, places, note, claims } = before;
  const stored = { id, operatorId, siteId, date, startTime, endTime, places, note };
  const edited = await placeAtSite(call, { ...stored, ...changes });
  if (!endsAfterStart(edited)) throw invalidField('endTime', ENDS_BEFORE_START);
  if (isOver(edited, call.now)) throw invalidField('date', ALREADY_OVER);
  if (edited.places < claims.length) {
    throw invalidField('places', `At least the ${countOf(claims.length, 'place')} already claimed`);
  }

  await rewrite(call, edited);
  const after = await findShift(call, shiftId);
  await tellClaimants(call, after, changeMessage(before, after));
  return after;
}
