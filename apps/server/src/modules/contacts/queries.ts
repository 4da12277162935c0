import { and, eq, or, sql } from 'drizzle-orm';
import { statement } from '../../adapters/database/prepared';
import { anyOf } from '../../adapters/database/rows';
import type { Call } from '../../call';
import { memberships, operators } from '../operators';

const findOperators = statement((db) => {
  const pilotId = sql.placeholder('pilotId');
  const joined = eq(memberships.userId, pilotId);
  const joinedIds = db.select({ id: memberships.operatorId }).from(memberships).where(joined);
  return db
    .select({ operator: operators, status: memberships.status, endedAt: memberships.endedAt })
    .from(operators)
    .leftJoin(memberships, and(eq(memberships.operatorId, operators.id), joined))
    .where(or(eq(operators.contactOwnerId, pilotId), anyOf(operators.id, joinedIds)))
    .orderBy(operators.name)
    .prepare('find_contacts');
});

/** The pilot's private contacts, and the companies that they are or were a member of. */
export async function findContacts({ db, caller }: Call) {
  const rows = await findOperators(db).execute({ pilotId: caller.id });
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
