import { eq } from 'drizzle-orm';
import { ApiError } from '@tandem/core/api/errors';
import { pushApi } from '@tandem/core/api/push';
import { shiftsApi } from '@tandem/core/api/shifts';
import { isOver, rosterOf } from '@tandem/core/shifts';
import { wholeList } from '../../adapters/database/rows';
import type { Api } from '../../http/api';
import { assertAdmin } from '../operators';
import { unassignFromShift } from '../reservations';
import { claimPlace, releasePlace } from './claims';
import { cancelShift, postShift } from './posting';
import {
  findNextShift,
  findShift,
  findShifts,
  listShifts,
  lockShift,
  matchingFilter,
} from './queries';
import { pushMessages } from './tables';

export function shiftRoutes(api: Api): void {
  api.serve(shiftsApi.list, (call) => listShifts(call, call.query));

  api.serve(shiftsApi.next, async (call) => ({ shift: await findNextShift(call) }));

  api.serve(shiftsApi.get, ({ db, params }) => findShift(db, params.id));

  api.serve(shiftsApi.create, async (call) => {
    await postShift(call, call.body);
    return findShift(call.db, call.body.id);
  });

  api.serve(shiftsApi.cancel, async (call) => {
    const { db, params, now } = call;
    const shift = await lockShift(db, params.id);
    assertAdmin(call, shift.operatorId);
    if (isOver(shift, now)) throw new ApiError('shiftClosed');
    await cancelShift(call, shift);
    await unassignFromShift(db, shift.id);
    return findShift(db, shift.id);
  });

  api.serve(shiftsApi.claim, async (call) => {
    await claimPlace(call, call.params.id);
    return findShift(call.db, call.params.id);
  });

  api.serve(shiftsApi.release, async (call) => {
    await releasePlace(call, call.params.id);
    return findShift(call.db, call.params.id);
  });

  api.serve(shiftsApi.roster, async (call) => {
    const matching = matchingFilter(call, { ...call.query, operatorId: call.params.id });
    return wholeList(rosterOf(await findShifts(call.db, matching)));
  });

  api.serve(pushApi.waiting, async ({ db }) =>
    wholeList(await db.select().from(pushMessages).orderBy(pushMessages.sentAt)),
  );

  api.serve(pushApi.dismiss, ({ db, params }) =>
    db.delete(pushMessages).where(eq(pushMessages.id, params.id)),
  );
}
