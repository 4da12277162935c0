import { and, eq, or, type SQL } from 'drizzle-orm';
import { anyOf } from '../../adapters/database/rows';
import type { Call } from '../../http/api';
import { memberships, operators } from '../operators';

/** The pilot's private contacts, and the companies that they are or were a member of. */
export async function findContacts({ db, caller }: Call, only?: SQL) {
  const joinedIds = db
    .select({ id: memberships.operatorId })
    .from(memberships)
    .where(eq(memberships.userId, caller.id));
  const rows = await db
    .select({ operator: operators, status: memberships.status, endedAt: memberships.endedAt })
    .from(operators)
    .leftJoin(
      memberships,
      and(eq(memberships.operatorId, operators.id), eq(memberships.userId, caller.id)),
    )
    .where(and(only, or(eq(operators.contactOwnerId, caller.id), anyOf(operators.id, joinedIds))))
    .orderBy(operators.name);

  return rows.map(({ operator, status, endedAt }) => {
    const leftAt = status === 'active' ? null : endedAt;
    return {
      ...operator,
      isPrivate: operator.contactOwnerId !== null,
      archived: operator.archived || leftAt !== null,
      leftAt,
    };
  });
}
