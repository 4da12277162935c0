import { and, eq, inArray } from 'drizzle-orm';
import { ApiError } from '@tandem/core/api/errors';
import { mayMakeEntry } from '@tandem/core/plan';
import { withSystemRights } from '../../adapters/database/rights';
import { onlyRow } from '../../adapters/database/rows';
import type { Call } from '../../call';
import { profiles } from '../profile';
import { memberships } from './tables';

export const isActive = () => eq(memberships.status, 'active');
export const isActiveAdmin = () => and(isActive(), eq(memberships.role, 'admin'));

export function assertMember({ caller }: Call, operatorId: string): void {
  if (!caller.memberOf.includes(operatorId)) throw new ApiError('notFound');
}

export function assertAdmin(call: Call, operatorId: string): void {
  assertMember(call, operatorId);
  if (!call.caller.adminOf.includes(operatorId)) throw new ApiError('adminOnly');
}

/** An operator is subscribed while one of its admins is on trial or on a plan. */
export async function subscribedAmong({ db, now }: Call, operatorIds: string[]) {
  const plans = await withSystemRights(db, () =>
    db
      .select({
        operatorId: memberships.operatorId,
        trialEndsAt: profiles.trialEndsAt,
        paidUntil: profiles.paidUntil,
      })
      .from(memberships)
      .innerJoin(profiles, eq(profiles.id, memberships.userId))
      .where(and(inArray(memberships.operatorId, operatorIds), isActiveAdmin())),
  );
  return new Set(plans.filter((plan) => mayMakeEntry(plan, now)).map((plan) => plan.operatorId));
}

/** For an entry that belongs to an operator, whose admins' plans count in place of the caller's. */
export async function assertMayRunOperator(call: Call, operatorId: string): Promise<void> {
  assertAdmin(call, operatorId);
  const subscribed = await subscribedAmong(call, [operatorId]);
  if (!subscribed.has(operatorId)) throw new ApiError('operatorReadOnly');
}

/** Keeps the caller a member until the transaction ends, so a removal cannot slip in between. */
export async function holdMembership({ db, caller }: Call, operatorId: string): Promise<void> {
  const own = and(eq(memberships.operatorId, operatorId), eq(memberships.userId, caller.id));
  onlyRow(
    await withSystemRights(db, () =>
      db.select().from(memberships).where(and(own, isActive())).for('share'),
    ),
  );
}
