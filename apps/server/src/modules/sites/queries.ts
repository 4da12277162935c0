import { eq, or } from 'drizzle-orm';
import { anyOf } from '../../adapters/database/rows';
import type { Call } from '../../http/api';
import { memberships } from '../operators';
import { sites } from './tables';

/** The sites of an operator that the pilot has left stay on past flights, as archived ones. */
export async function listSites({ db, caller }: Call) {
  const joinedIds = db
    .select({ id: memberships.operatorId })
    .from(memberships)
    .where(eq(memberships.userId, caller.id));
  const rows = await db
    .select()
    .from(sites)
    .where(or(eq(sites.ownerId, caller.id), anyOf(sites.operatorId, joinedIds)))
    .orderBy(sites.name);

  return rows.map((site) => {
    const inUse = site.ownerId === caller.id || caller.memberOf.includes(site.operatorId ?? '');
    return inUse ? site : { ...site, archived: true };
  });
}
