import { and, eq, inArray, isNull, notExists, or } from 'drizzle-orm';
import type { Db } from '../../adapters/database/connection';
import { withSystemRights } from '../../adapters/database/rights';
import type { Call } from '../../http/api';
import { eraseEquipment } from '../equipment';
import { flights } from '../flights';
import { eraseInvoicesOf } from '../invoices';
import { leaveEveryOperator, operators } from '../operators';
import { profiles } from '../profile';
import { shifts } from '../shifts';
import { signInLinks } from '../sign-in';
import { sites } from '../sites';

/** A company keeps the flights flown for it in its totals, with nothing of pilot or passenger. */
async function eraseFlights(db: Db, pilotId: string): Promise<void> {
  const own = eq(flights.pilotId, pilotId);
  const contactIds = db
    .select({ id: operators.id })
    .from(operators)
    .where(eq(operators.contactOwnerId, pilotId));
  await db
    .delete(flights)
    .where(and(own, or(isNull(flights.operatorId), inArray(flights.operatorId, contactIds))));
  await db
    .update(flights)
    .set({
      pilotId: null,
      passengerName: '',
      passengerSearch: '',
      passengerPhone: null,
      notes: '',
      reviewAskedAt: null,
    })
    .where(own);
}

/** A site that a company shares, or that a remaining flight or shift names, stays without an owner. */
async function eraseSites(db: Db, pilotId: string): Promise<void> {
  await db
    .delete(sites)
    .where(
      and(
        eq(sites.ownerId, pilotId),
        isNull(sites.operatorId),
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
  await leaveEveryOperator(call);
  await withSystemRights(db, async () => {
    await eraseInvoicesOf(db, caller.id);
    await eraseFlights(db, caller.id);
    await eraseEquipment(db, caller.id);
    await eraseSites(db, caller.id);
    await db.delete(signInLinks).where(eq(signInLinks.email, caller.profile.email));
    await db.delete(profiles).where(profile);
  });
}
