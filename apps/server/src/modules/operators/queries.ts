import { and, eq } from 'drizzle-orm';
import type { Operator } from '@tandem/core/api/operators';
import { shownName } from '@tandem/core/operators';
import { withSystemRights } from '../../adapters/database/rights';
import { onlyRow } from '../../adapters/database/rows';
import type { Call } from '../../call';
import { profiles } from '../profile';
import { assertMember, isActive, subscribedAmong } from './access';
import { memberships, operators } from './tables';

export async function listOperators(call: Call): Promise<Operator[]> {
  const rows = await call.db
    .select({ company: operators, role: memberships.role })
    .from(memberships)
    .innerJoin(operators, eq(operators.id, memberships.operatorId))
    .where(and(eq(memberships.userId, call.caller.id), isActive()))
    .orderBy(operators.name);
  const subscribed = await subscribedAmong(
    call,
    rows.map(({ company }) => company.id),
  );
  return rows.map(({ company, role }) => ({
    id: company.id,
    name: company.name,
    timezone: company.timezone,
    role,
    subscribed: subscribed.has(company.id),
    issuerDetails: role === 'admin' ? company : null,
  }));
}

export async function findOperator(call: Call, operatorId: string): Promise<Operator> {
  return onlyRow((await listOperators(call)).filter(({ id }) => id === operatorId));
}

/** Every invitation and membership of the caller, ended ones too. */
export function listMemberships({ db, caller }: Call) {
  return db
    .select({
      operatorId: operators.id,
      operatorName: operators.name,
      role: memberships.role,
      status: memberships.status,
      endedAt: memberships.endedAt,
    })
    .from(memberships)
    .innerJoin(operators, eq(operators.id, memberships.operatorId))
    .where(eq(memberships.email, caller.profile.email))
    .orderBy(operators.name);
}

/** The names of an operator's present and former members, by pilot id. */
export async function memberNames(call: Call, operatorId: string): Promise<Map<string, string>> {
  assertMember(call, operatorId);
  const rows = await withSystemRights(call.db, () =>
    call.db
      .select({ id: profiles.id, name: profiles.name })
      .from(memberships)
      .innerJoin(profiles, eq(profiles.id, memberships.userId))
      .where(eq(memberships.operatorId, operatorId)),
  );
  return new Map(rows.map(({ id, name }) => [id, shownName(name)]));
}
