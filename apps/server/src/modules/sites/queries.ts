import { eq, inArray, or } from 'drizzle-orm';
import { anyOf } from '../../adapters/database/rows';
import type { Call } from '../../call';
import { memberships } from '../operators';
import { siteLoans, sites } from './tables';

/** The sites of an operator that the pilot has left stay on past flights, as archived ones. */
export async function listSites({ db, caller }: Call) {
  const joinedIds = db
    .select({ id: memberships.operatorId })
    .from(memberships)
    .where(eq(memberships.userId, caller.id));
  const loans = await db.select().from(siteLoans).where(anyOf(siteLoans.operatorId, joinedIds));
  const lentIds = loans.map(({ siteId }) => siteId);
  const rows = await db
    .select()
    .from(sites)
    .where(
      or(
        eq(sites.ownerId, caller.id),
        anyOf(sites.operatorId, joinedIds),
        inArray(sites.id, lentIds),
      ),
    )
    .orderBy(sites.name);

  const isMember = ({ operatorId }: { operatorId: string | null }) =>
    caller.memberOf.includes(operatorId ?? '');
  const stillLent = new Set(loans.filter(isMember).map(({ siteId }) => siteId));
  return rows.map((site) => {
    const inUse = site.ownerId === caller.id || isMember(site) || stillLent.has(site.id);
    return inUse ? site : { ...site, archived: true };
  });
}

/** Shows a site that the caller can see to an operator's members. It stays its owner's to edit. */
export async function lendSite({ db, now }: Call, siteId: string, operatorId: string) {
  await db
    .insert(siteLoans)
    .values({ operatorId, siteId, createdAt: now.toISOString() })
    .onConflictDoNothing();
}
