import { and, eq, exists } from 'drizzle-orm';
import type { z } from 'zod';
import type { newOperator } from '@tandem/core/api/operators';
import { withSystemRights } from '../../adapters/database/rights';
import { insertOnce, updateById } from '../../adapters/database/rows';
import type { Call } from '../../http/api';
import { eraseReservations } from '../reservations';
import { cancelComingShifts } from '../shifts';
import { isActiveAdmin } from './access';
import { endMemberships } from './members';
import { memberships, operators } from './tables';
import { changeTeamAsAdmin } from './team';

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

/** The operator's row stays, archived, since flights and invoices name it. */
export async function closeOperator(call: Call, operatorId: string): Promise<void> {
  const { db } = call;
  const members = await changeTeamAsAdmin(call, operatorId, async (team) => {
    // Waits for claims under way, and holds back new ones.
    await db.select().from(memberships).where(eq(memberships.operatorId, operatorId)).for('update');
    return team.members;
  });
  // While the claims still stand, so that their pilots are told.
  await cancelComingShifts(call, operatorId);
  await eraseReservations(db, operatorId);
  await updateById(db, operators, operatorId, { archived: true });
  await withSystemRights(db, () => endMemberships(call, operatorId, members));
}
