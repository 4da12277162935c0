import { eq } from 'drizzle-orm';
import type { NewDocument } from '@tandem/core/api/documents';
import { ApiError } from '@tandem/core/api/errors';
import type { Instant } from '@tandem/core/dates';
import type { Db } from '../../adapters/database/connection';
import type { Call } from '../../call';
import { deleteDocuments } from './deletion';
import { lockDocuments } from './lock';
import { consentWithdrawals, documents, medicalConsents } from './tables';

const isAfter = (one: Instant, other: Instant) => Date.parse(one) > Date.parse(other);

/** In this order, a withdrawal between the two reads never shows beside the consent that it ended. */
export async function consentOf(db: Db) {
  const [withdrawal] = await db.select().from(consentWithdrawals);
  const [consent] = await db.select().from(medicalConsents);
  return { givenAt: consent?.givenAt ?? null, withdrawnAt: withdrawal?.withdrawnAt ?? null };
}

/** Giving it again keeps the first date. */
export async function giveConsent(call: Call) {
  const { db, caller, now } = call;
  await lockDocuments(call);
  await db
    .insert(medicalConsents)
    .values({ ownerId: caller.profile.id, givenAt: now.toISOString() })
    .onConflictDoNothing();
  return consentOf(db);
}

export async function withdrawConsent(call: Call, askedAt?: Instant): Promise<void> {
  const { db, caller, now } = call;
  await lockDocuments(call);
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

/** Where none stands it records `offered`, unless that was given before the last withdrawal. */
export async function requireConsent(call: Call, offered: NewDocument['consent']): Promise<void> {
  const { givenAt, withdrawnAt } = await consentOf(call.db);
  if (givenAt) return;
  if (!offered) throw new ApiError('consentRequired');
  if (withdrawnAt && (!offered.after || isAfter(withdrawnAt, offered.after))) {
    throw new ApiError('consentRequired', {
      message: 'You have withdrawn your consent since. Give it again to keep this medical',
    });
  }
  await giveConsent(call);
}
