import { eq } from 'drizzle-orm';
import type { NewDocument } from '@tandem/core/api/documents';
import { ApiError } from '@tandem/core/api/errors';
import type { Instant } from '@tandem/core/dates';
import type { Db } from '../../adapters/database/connection';
import type { Call } from '../../call';
import { deleteDocuments } from './deletion';
import { consentWithdrawals, documents, medicalConsents } from './tables';

const isAfter = (one: Instant, other: Instant) => Date.parse(one) > Date.parse(other);

export async function consentOf(db: Db) {
  const [consent] = await db.select().from(medicalConsents);
  const [withdrawal] = await db.select().from(consentWithdrawals);
  return { givenAt: consent?.givenAt ?? null, withdrawnAt: withdrawal?.withdrawnAt ?? null };
}

/** Giving it again keeps the first date. */
export async function giveConsent({ db, caller, now }: Call) {
  await db
    .insert(medicalConsents)
    .values({ ownerId: caller.profile.id, givenAt: now.toISOString() })
    .onConflictDoNothing();
  return consentOf(db);
}

/** A medical that is being saved at this moment goes by cascade. */
export async function withdrawConsent({ db, caller, now }: Call, askedAt?: Instant): Promise<void> {
  const last = (await consentOf(db)).withdrawnAt;
  if (askedAt && last && !isAfter(askedAt, last)) return;

  const arrivedAt = now.toISOString();
  const withdrawnAt = askedAt && isAfter(arrivedAt, askedAt) ? askedAt : arrivedAt;
  await db
    .insert(consentWithdrawals)
    .values({ ownerId: caller.profile.id, withdrawnAt })
    .onConflictDoUpdate({ target: consentWithdrawals.ownerId, set: { withdrawnAt } });
  await deleteDocuments(db, eq(documents.type, 'medical'));
  await db.delete(medicalConsents);
}

/**
 * Holds the standing consent until the transaction ends, so that a withdrawal waits and then
 * deletes. Without one it records `offered`, unless that was given before the last withdrawal.
 */
export async function requireConsent(call: Call, offered: NewDocument['consent']): Promise<void> {
  const standing = await call.db.select().from(medicalConsents).for('key share');
  if (standing.length > 0) return;
  if (!offered) throw new ApiError('consentRequired');

  const { withdrawnAt } = await giveConsent(call);
  if (withdrawnAt && (!offered.after || isAfter(withdrawnAt, offered.after))) {
    throw new ApiError('consentRequired', {
      message: 'You have withdrawn your consent since. Give it again to keep this medical',
    });
  }
}
