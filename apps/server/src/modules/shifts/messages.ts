import type { PushMessage } from '@tandem/core/api/push';
import type { Shift } from '@tandem/core/api/shifts';
import { withSystemRights } from '../../adapters/database/rights';
import type { Call } from '../../call';
import { pushMessages } from './tables';

export type Message = Pick<PushMessage, 'title' | 'body'> & { shiftId?: string };

/** Needs system rights. */
export async function tellPilots({ db, now }: Call, pilotIds: string[], message: Message) {
  if (pilotIds.length === 0) return;
  const sentAt = now.toISOString();
  await db
    .insert(pushMessages)
    .values(pilotIds.map((pilotId) => ({ ...message, pilotId, sentAt })));
}

/** The shift is locked, so whoever got a place is among its claims, and is told once. */
export function tellClaimants(call: Call, { id, claims }: Shift, message: Message) {
  const pilotIds = claims.map(({ pilotId }) => pilotId);
  return withSystemRights(call.db, () => tellPilots(call, pilotIds, { ...message, shiftId: id }));
}
