import { ApiError } from '@tandem/core/api/errors';
import type { Db } from '../../adapters/database/connection';
import type { Call } from '../../http/api';
import { medicalConsents } from './tables';

export async function consentOf(db: Db) {
  const [consent] = await db.select().from(medicalConsents);
  return { givenAt: consent?.givenAt ?? null };
}

/** Giving it again keeps the first date. */
export async function giveConsent({ db, caller, now }: Call) {
  await db
    .insert(medicalConsents)
    .values({ ownerId: caller.profile.id, givenAt: now.toISOString() })
    .onConflictDoNothing();
  return consentOf(db);
}

/** The medicals and their scans go with it, by cascade. */
export async function withdrawConsent(db: Db): Promise<void> {
  await db.delete(medicalConsents);
}

/** Holds the consent until the transaction ends, so a withdrawal waits and then deletes. */
export async function assertConsent(db: Db): Promise<void> {
  const standing = await db.select().from(medicalConsents).for('key share');
  if (standing.length === 0) throw new ApiError('consentRequired');
}
