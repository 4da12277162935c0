import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { ApiError } from '@tandem/core/api/errors';
import type { Db } from '../../adapters/database/connection';
import { deletedAccounts } from './tables';

const hashOf = (profileId: string) => createHash('sha256').update(profileId).digest('hex');

/** Needs system rights. */
export async function rememberDeletion(db: Db, profileId: string): Promise<void> {
  await db
    .insert(deletedAccounts)
    .values({ idHash: hashOf(profileId) })
    .onConflictDoNothing();
}

/**
 * Needs system rights. The answer to a true token that no longer counts. A device erases itself on
 * `accountDeleted`, so a profile that is merely missing, as after a restored backup, is not enough.
 */
export async function refusalOf(db: Db, profileId: string): Promise<ApiError> {
  const found = await db.$count(deletedAccounts, eq(deletedAccounts.idHash, hashOf(profileId)));
  return new ApiError(found > 0 ? 'accountDeleted' : 'signedOut');
}
