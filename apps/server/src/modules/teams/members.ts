import { and, inArray, isNull } from 'drizzle-orm';
import { ApiError } from '@tandem/core/api/errors';
import type { Role } from '@tandem/core/api/operators';
import { removalMessage } from '@tandem/core/operators';
import { onlyRow, updateById } from '../../adapters/database/rows';
import type { Call } from '../../call';
import { withdrawFromFleet } from '../equipment';
import { assertMember, isActive, memberships, type Membership } from '../operators';
import { reopenPlacesOf, tellPilots, type Message } from '../shifts';
import { changeTeam, changeTeamAsAdmin, isSoleAdmin, ownMembership, type Team } from './team';

interface MemberAddress {
  id: string;
  memberId: string;
}

function memberOf({ members }: Team, memberId: string): Membership {
  return onlyRow(members.filter(({ id, status }) => id === memberId && status !== 'removed'));
}

function assertAnotherAdminRemains(team: Team, member: Membership): void {
  if (isSoleAdmin(team, member)) throw new ApiError('lastAdmin');
}

/**
 * Needs system rights. Whoever was once a member keeps a row, which their past flights rely on.
 * `news` goes to each member other than the caller.
 */
export async function endMemberships(
  call: Call,
  operatorId: string,
  members: Membership[],
  news?: Message,
) {
  const { db, caller, now } = call;
  const ids = members.map(({ id }) => id);
  const ending = inArray(memberships.id, ids);
  await db.delete(memberships).where(and(ending, isNull(memberships.userId)));
  await db.update(memberships).set({ endedAt: now.toISOString() }).where(and(ending, isActive()));
  await db.update(memberships).set({ status: 'removed' }).where(ending);
  const pilotIds = members.flatMap(({ userId, status }) => (status === 'active' && userId) || []);
  await reopenPlacesOf(call, pilotIds, operatorId);
  await withdrawFromFleet(db, pilotIds, operatorId);
  const others = pilotIds.filter((pilotId) => pilotId !== caller.id);
  if (news) await tellPilots(call, others, news);
}

export function changeRole(call: Call, { id, memberId }: MemberAddress, role: Role) {
  return changeTeamAsAdmin(call, id, async (team) => {
    const member = memberOf(team, memberId);
    if (role !== 'admin') assertAnotherAdminRemains(team, member);
    await updateById(call.db, memberships, member.id, { role });
  });
}

export function removeMember(call: Call, { id, memberId }: MemberAddress) {
  return changeTeamAsAdmin(call, id, (team) => {
    const member = memberOf(team, memberId);
    assertAnotherAdminRemains(team, member);
    return endMemberships(call, id, [member], removalMessage(team.operatorName));
  });
}

export function leaveOperator(call: Call, operatorId: string) {
  assertMember(call, operatorId);
  return changeTeam(call, operatorId, (team) => {
    const own = ownMembership(call, team, 'active');
    assertAnotherAdminRemains(team, own);
    return endMemberships(call, operatorId, [own]);
  });
}
