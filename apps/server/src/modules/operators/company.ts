import { and, eq, exists } from 'drizzle-orm';
import type { z } from 'zod';
import type { newOperator } from '@tandem/core/api/operators';
import { withSystemRights } from '../../adapters/database/rights';
import { insertOnce, updateById } from '../../adapters/database/rows';
import type { Call } from '../../http/api';
import { isActiveAdmin } from './access';
import { memberships, operators } from './tables';

export function createOperator({ db, caller }: Call, company: z.output<typeof newOperator>) {
  const founder = { operatorId: company.id, userId: caller.id, email: caller.profile.email };
  const isFounder = and(eq(memberships.operatorId, company.id), eq(memberships.userId, caller.id));
  const runsIt = exists(db.select().from(memberships).where(and(isFounder, isActiveAdmin())));
  return withSystemRights(db, async () => {
    await insertOnce(db, operators, company, runsIt);
    // Sent again after a lost reply, its details may have changed.
    await updateById(db, operators, company.id, company);
    await db
      .insert(memberships)
      .values({ ...founder, role: 'admin', status: 'active' })
      .onConflictDoNothing();
  });
}
