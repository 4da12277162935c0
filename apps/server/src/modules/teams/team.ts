import { eq } from 'drizzle-orm';
import { ApiError } from '@tandem/core/api/errors';
import { withSystemRights } from '../../adapters/database/rights';
import { onlyRow } from '../../adapters/database/rows';
import type { Call } from '../../call';
import { assertAdmin, memberships, operators, type Membership } from '../operators';

/** An operator's memberships, which no other transaction can change while they are held. */
export interface Team {
  operatorName: string;
  members: Membership[];
}

const isAdmin = ({ role, status }: Membership) => role === 'admin' && status === 'active';

/** Changes to one operator's memberships take turns. `change` runs with system rights. */
export function changeTeam<Result>(
  { db }: Call,
  operatorId: string,
  change: (team: Team) => Promise<Result>,
): Promise<Result> {
  return withSystemRights(db, async () => {
    const { name } = onlyRow(
      await db.select().from(operators).where(eq(operators.id, operatorId)).for('no key update'),
    );
    const members = await db
      .select()
      .from(memberships)
      .where(eq(memberships.operatorId, operatorId));
    return change({ operatorName: name, members });
  });
}

export function changeTeamAsAdmin<Result>(
  call: Call,
  operatorId: string,
  change: (team: Team) => Promise<Result>,
): Promise<Result> {
  assertAdmin(call, operatorId);
  return changeTeam(call, operatorId, (team) => {
    // Another admin may have removed the caller while this change waited for its turn.
    if (!isAdmin(ownMembership(call, team, 'active'))) throw new ApiError('adminOnly');
    return change(team);
  });
}

export function ownMembership({ caller }: Call, team: Team, ...statuses: Membership['status'][]) {
  return onlyRow(
    team.members.filter(
      ({ email, status }) => email === caller.profile.email && statuses.includes(status),
    ),
  );
}

export function isSoleAdmin({ members }: Team, member: Membership): boolean {
  return isAdmin(member) && members.filter(isAdmin).length === 1;
}
