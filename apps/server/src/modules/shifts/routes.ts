import { eq } from 'drizzle-orm';
import { pushApi } from '@tandem/core/api/push';
import { shiftsApi } from '@tandem/core/api/shifts';
import { rosterOf } from '@tandem/core/shifts';
import { wholeList } from '../../adapters/database/rows';
import type { Api } from '../../http/api';
import { cancelShift } from './cancelling';
import { claimPlace, releasePlace } from './claims';
import { editShift, postShift } from './posting';
import { findNextShift, findShift, findShifts, listShifts, matchingFilter } from './queries';
import { pushMessages } from './tables';
import { shiftsVersion } from './version';

export function shiftRoutes(api: Api): void {
  api.serve(shiftsApi.list, (call) => listShifts(call, call.query));

  api.serve(shiftsApi.next, findNextShift);

  api.serve(shiftsApi.version, async (call) => ({ version: await shiftsVersion(call) }));

  api.serve(shiftsApi.get, (call) => findShift(call, call.params.id));

  api.serve(shiftsApi.create, async (call) => {
    await postShift(call, call.body);
    return findShift(call, call.body.id);
  });

  api.serve(shiftsApi.update, (call) => editShift(call, call.params.id, call.body));

  api.serve(shiftsApi.cancel, async (call) => {
    await cancelShift(call, call.params.id);
    return findShift(call, call.params.id);
  });

  api.serve(shiftsApi.claim, async (call) => {
    await claimPlace(call, call.params.id, call.body?.unlessClash);
    return findShift(call, call.params.id);
  });

  api.serve(shiftsApi.release, async (call) => {
    await releasePlace(call, call.params.id);
    return findShift(call, call.params.id);
  });

  api.serve(shiftsApi.roster, async (call) => {
    const matching = matchingFilter(call, { ...call.query, operatorId: call.params.id });
    return wholeList(rosterOf(await findShifts(call, matching)));
  });

  api.serve(pushApi.waiting, async ({ db }) => {
    const messages = await db.select().from(pushMessages).orderBy(pushMessages.sentAt);
    return wholeList(messages.map((message) => ({ ...message, shiftId: message.shiftId ?? '' })));
  });

  api.serve(pushApi.dismiss, ({ db, params }) =>
    db.delete(pushMessages).where(eq(pushMessages.id, params.id)),
  );
}
