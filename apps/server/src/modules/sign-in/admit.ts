import { and, eq, lt } from 'drizzle-orm';
import { trialEnd } from '@tandem/core/plan';
import type { Db } from '../../adapters/database/connection';
import { onlyRow } from '../../adapters/database/rows';
import { profiles } from '../profile';
import { signIns } from './tables';
import { tokenExpiry, type TokenClaims } from './tokens';

/** Signs in the owner of a proven address. The first time makes the profile and starts its trial. */
export async function admit(db: Db, email: string, now: Date): Promise<TokenClaims> {
  const { id: profileId } = onlyRow(
    await db
      .insert(profiles)
      .values({ email, trialEndsAt: trialEnd(now) })
      .onConflictDoUpdate({ target: profiles.email, set: { email } })
      .returning(),
  );
  await db
    .delete(signIns)
    .where(and(eq(signIns.profileId, profileId), lt(signIns.expiresAt, now.toISOString())));
  const signIn = onlyRow(
    await db
      .insert(signIns)
      .values({ profileId, expiresAt: tokenExpiry(now).toISOString() })
      .returning(),
  );
  return { profileId, signInId: signIn.id };
}
