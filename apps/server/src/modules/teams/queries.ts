import { and, eq, ne } from 'drizzle-orm';
import type { Invitation, Member } from '@tandem/core/api/operators';
import type { Call } from '../../call';
import { isActive, listMemberships, memberNames, memberships } from '../operators';

export async function listInvitations(call: Call): Promise<Invitation[]> {
  return (await listMemberships(call)).filter(({ status }) => status === 'invited');
}

/** Members by name, then, for an admin, open invitations by address. */
export async function listMembers(call: Call, operatorId: string): Promise<Member[]> {
  const names = await memberNames(call, operatorId);
  const forAdmin = call.caller.adminOf.includes(operatorId);
  const rows = await call.db
    .select()
    .from(memberships)
    .where(
      and(
        eq(memberships.operatorId, operatorId),
        forAdmin ? ne(memberships.status, 'removed') : isActive(),
      ),
    )
    .orderBy(memberships.email);

  const members = rows
    .filter(({ status }) => status === 'active')
    .map(({ id, userId, email, role }) => ({
      id,
      pilotId: userId,
      name: names.get(userId ?? '') ?? '',
      email: forAdmin ? email : null,
      role,
      status: 'active' as const,
    }))
    .sort((first, second) => first.name.localeCompare(second.name));
  return [...members, ...rows.filter(({ status }) => status === 'invited').map(invitedMember)];
}

export function invitedMember({ id, email, role }: Pick<Member, 'id' | 'email' | 'role'>): Member {
  return { id, email, role, pilotId: null, name: null, status: 'invited' };
}
