import { and, eq, inArray, notExists } from 'drizzle-orm';
import { ApiError } from '@tandem/core/api/errors';
import { CLOSED_OPERATOR } from '@tandem/core/operators';
import type { Db } from '../../adapters/database/connection';
import { withSystemRights } from '../../adapters/database/rights';
import type { Call } from '../../call';
import { memberships, operators } from '../operators';
import { shifts } from '../shifts';
import { invitationMails } from './tables';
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

/**
 * Needs system rights. Once the last former member of a closed operator has gone, no logbook shows
 * its name, which may be a sole trader's own. Gives the ids of those that it forgot.
 */
export async function forgetClosedOperators(db: Db, operatorIds: string[]): Promise<string[]> {
  const anyMember = db.select().from(memberships).where(eq(memberships.operatorId, operators.id));
  const forgotten = await db
    .update(operators)
    .set({ name: CLOSED_OPERATOR })
    .where(
      and(inArray(operators.id, operatorIds), eq(operators.archived, true), notExists(anyMember)),
    )
    .returning({ id: operators.id });
  const ids = forgotten.map(({ id }) => id);
  await db.delete(shifts).where(inArray(shifts.operatorId, ids));
  return ids;
}
