import { and, eq, inArray, isNull, notExists, or } from 'drizzle-orm';
import type { Db } from '../../adapters/database/connection';
import { withSystemRights } from '../../adapters/database/rights';
import type { Call } from '../../call';
import { eraseEquipment } from '../equipment';
import { flights } from '../flights';
import { eraseInvoicesOf } from '../invoices';
import { listMemberships, operators } from '../operators';
import { profiles } from '../profile';
import { shifts } from '../shifts';
import { rememberDeletion, signInLinks } from '../sign-in';
import { sites } from '../sites';
import { forgetClosedOperators, leaveEveryOperator } from '../teams';

/** An open company keeps the flights flown for it in its totals, with nothing of pilot or passenger. */
async function eraseFlights(db: Db, pilotId: string): Promise<void> {
  const own = eq(flights.pilotId, pilotId);
  const openCompany = db
    .select()
    .from(operators)
    .where(
      and(
        eq(operators.id, flights.operatorId),
        isNull(operators.contactOwnerId),
        eq(operators.archived, false),
      ),
    );
  await db.delete(flights).where(and(own, notExists(openCompany)));
  await db
    .update(flights)
    .set({
      pilotId: null,
      passengerName: '',
      passengerSearch: '',
      passengerPhone: null,
      notes: '',
      reviewAskedAt: null,
      importKey: null,
    })
    .where(own);
}

/** A site that a company shares, or that a remaining flight or shift names, stays without an owner. */
async function eraseSites(db: Db, pilotId: string, forgottenIds: string[]): Promise<void> {
  await db
    .delete(sites)
    .where(
      and(
        or(
          and(eq(sites.ownerId, pilotId), isNull(sites.operatorId)),
          inArray(sites.operatorId, forgottenIds),
        ),
        notExists(db.select().from(flights).where(eq(flights.siteId, sites.id))),
        notExists(db.select().from(shifts).where(eq(shifts.siteId, sites.id))),
      ),
    );
}

/** Sign-ins, documents, scans, contacts, claims and messages go with the profile, by cascade. */
export async function eraseAccount(call: Call): Promise<void> {
  const { db, caller } = call;
  const profile = eq(profiles.id, caller.id);
  // Every new row refers to the profile, so this lock holds back a second phone that is syncing.
  await db.select({ id: profiles.id }).from(profiles).where(profile).for('update');
  const operatorIds = (await listMemberships(call)).map(({ operatorId }) => operatorId);
  await leaveEveryOperator(call);
  await withSystemRights(db, async () => {
    const forgottenIds = await forgetClosedOperators(db, operatorIds);
    await db.delete(flights).where(inArray(flights.operatorId, forgottenIds));
    await eraseInvoicesOf(db, caller.id);
    await eraseFlights(db, caller.id);
    await eraseEquipment(db, caller.id);
    await eraseSites(db, caller.id, forgottenIds);
    await db.delete(signInLinks).where(eq(signInLinks.email, caller.profile.email));
    await db.delete(profiles).where(profile);
    await rememberDeletion(db, caller.id);
  });
}
