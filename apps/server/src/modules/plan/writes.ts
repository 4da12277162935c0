import { eq } from 'drizzle-orm';
import { ApiError } from '@tandem/core/api/errors';
import { addDays, instantAt, type IsoDate } from '@tandem/core/dates';
import { paidUntilAfter, type Purchase } from '@tandem/core/plan';
import type { Database } from '../../adapters/database/connection';
import { asSystem, withSystemRights } from '../../adapters/database/rights';
import { onlyRow, updateById } from '../../adapters/database/rows';
import type { Call } from '../../call';
import { profiles, type StoredProfile } from '../profile';
import { purchases } from './tables';

export function redeem({ db, caller, now }: Call, purchase: Purchase): Promise<StoredProfile> {
  return withSystemRights(db, async () => {
    // Locked, so that two purchases at once both extend the plan.
    const profile = onlyRow(
      await db.select().from(profiles).where(eq(profiles.id, caller.id)).for('no key update'),
    );
    const [taken] = await db
      .insert(purchases)
      .values({ ...purchase, pilotId: caller.id, redeemedAt: now.toISOString() })
      .onConflictDoNothing()
      .returning();
    if (taken) {
      const paidUntil = paidUntilAfter(profile, purchase.period, now);
      return updateById(db, profiles, caller.id, { paidUntil });
    }

    const earlier = onlyRow(await db.select().from(purchases).where(eq(purchases.id, purchase.id)));
    if (earlier.pilotId === caller.id) return profile;
    throw new ApiError('receiptRefused', { message: 'That purchase belongs to another account' });
  });
}

/** The plan lasts through `until` in the pilot's timezone. False when there is no such account. */
export function setPlanEnd(database: Database, email: string, until: IsoDate): Promise<boolean> {
  return asSystem(database, async (db) => {
    const [profile] = await db.select().from(profiles).where(eq(profiles.email, email));
    if (!profile) return false;
    const paidUntil = instantAt({ date: addDays(until, 1), time: '00:00' }, profile.timezone);
    await updateById(db, profiles, profile.id, { paidUntil });
    return true;
  });
}
