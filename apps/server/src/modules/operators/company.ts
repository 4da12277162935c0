import { and, eq, exists } from 'drizzle-orm';
import type { z } from 'zod';
import { invalidField } from '@tandem/core/api/errors';
import type { newOperator, operatorFields } from '@tandem/core/api/operators';
import { taxNumberClash } from '@tandem/core/tax';
import type { Db } from '../../adapters/database/connection';
import { withSystemRights } from '../../adapters/database/rights';
import { insertOnce, updateById } from '../../adapters/database/rows';
import type { Call } from '../../call';
import { assertMayRunOperator, isActiveAdmin } from './access';
import { memberships, operators } from './tables';

type Changes = Partial<z.output<typeof operatorFields>>;

async function saveDetails(db: Db, operatorId: string, changes: Changes): Promise<void> {
  const saved = await updateById(db, operators, operatorId, changes);
  const clash = (changes.vatId ?? changes.taxNumber) && taxNumberClash(saved);
  if (clash) throw invalidField(changes.taxNumber ? 'taxNumber' : 'vatId', clash);
}

export async function editOperator(call: Call, operatorId: string, changes: Changes) {
  await assertMayRunOperator(call, operatorId);
  await saveDetails(call.db, operatorId, changes);
}

export function createOperator({ db, caller }: Call, company: z.output<typeof newOperator>) {
  const founder = { operatorId: company.id, userId: caller.id, email: caller.profile.email };
  const isFounder = and(eq(memberships.operatorId, company.id), eq(memberships.userId, caller.id));
  const runsIt = exists(db.select().from(memberships).where(and(isFounder, isActiveAdmin())));
  return withSystemRights(db, async () => {
    await insertOnce(db, operators, company, runsIt);
    // Sent again after a lost reply, its details may have changed.
    await saveDetails(db, company.id, company);
    await db
      .insert(memberships)
      .values({ ...founder, role: 'admin', status: 'active' })
      .onConflictDoNothing();
  });
}
