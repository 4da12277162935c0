import { and, eq } from 'drizzle-orm';
import { ApiError } from '@tandem/core/api/errors';
import { mayMakeEntry } from '@tandem/core/plan';
import { withSystemRights } from '../../adapters/database/rights';
import type { Call } from '../../http/api';
import { profiles } from '../profile';
import { memberships } from './tables';

export function assertMember({ caller }: Call, operatorId: string): void {
  if (!caller.memberOf.includes(operatorId)) throw new ApiError('notFound');
}

export function assertAdmin(call: Call, operatorId: string): void {
  assertMember(call, operatorId);
  if (!call.caller.adminOf.includes(operatorId)) throw new ApiError('adminOnly');
}

/** An operator is subscribed while one of its admins is on trial or on a plan. */
export async function isSubscribed({ db, now }: Call, operatorId: string): Promise<boolean> {
  const plans = await withSystemRights(db, () =>
    db
      .select({ trialEndsAt: profiles.trialEndsAt, paidUntil: profiles.paidUntil })
      .from(memberships)
      .innerJoin(profiles, eq(profiles.id, memberships.userId))
      .where(
        and(
          eq(memberships.operatorId, operatorId),
          eq(memberships.role, 'admin'),
          eq(memberships.status, 'active'),
        ),
      ),
  );
  return plans.some((plan) => mayMakeEntry(plan, now));
}

/** For an entry that belongs to an operator, whose admins' plans count in place of the caller's. */
export async function assertMayRunOperator(call: Call, operatorId: string): Promise<void> {
  assertAdmin(call, operatorId);
  if (!(await isSubscribed(call, operatorId))) throw new ApiError('operatorReadOnly');
}
