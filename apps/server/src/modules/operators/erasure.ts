import { eq } from 'drizzle-orm';
import { ApiError } from '@tandem/core/api/errors';
import { withSystemRights } from '../../adapters/database/rights';
import type { Call } from '../../http/api';
import { invitationMails, memberships } from './tables';
import { changeTeam, isSoleAdmin } from './team';

/** Forgets the caller's memberships and invitations, unless that leaves an operator no admin. */
export async function leaveEveryOperator(call: Call): Promise<void> {
  const { db, caller } = call;
  const soleAdminOf: string[] = [];
  // In a fixed order, so that two admins who go at once cannot deadlock.
  for (const operatorId of [...caller.memberOf].sort()) {
    await changeTeam(call, operatorId, async (team) => {
      const own = team.members.find(({ userId }) => userId === caller.id);
      if (own && isSoleAdmin(team, own)) soleAdminOf.push(team.operatorName);
    });
  }
  if (soleAdminOf.length > 0) {
    throw new ApiError('lastAdmin', {
      message: `You are the only admin of ${soleAdminOf.join(' and ')}, so hand over or close first`,
    });
  }
  await withSystemRights(db, async () => {
    await db.delete(memberships).where(eq(memberships.email, caller.profile.email));
    await db.delete(invitationMails).where(eq(invitationMails.email, caller.profile.email));
  });
}
