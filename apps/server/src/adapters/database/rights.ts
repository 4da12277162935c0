import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { pgPolicy, pgRole } from 'drizzle-orm/pg-core';
import type { Database, Db } from './connection';

const CALLER_ROLE = 'tandem_caller';
const SYSTEM_ROLE = 'tandem_system';

// The subselect makes PostgreSQL read a setting once for a query, not once for each row.
const setting = (name: string, type: string) =>
  sql.raw(`(select nullif(current_setting('tandem.${name}', true), '')::${type})`);

export const callerId = setting('caller_id', 'uuid');
export const callerEmail = setting('caller_email', 'text');

export const callerIsMemberOf = (operatorId: SQLWrapper) =>
  sql`${operatorId} = any(${setting('member_of', 'uuid[]')}::uuid[])`;

export const callerIsAdminOf = (operatorId: SQLWrapper) =>
  sql`${operatorId} = any(${setting('admin_of', 'uuid[]')}::uuid[])`;

/** A table's policies: `owner` may do anything to a row, and `reader` may see it. */
export function rowRights({ owner, reader }: { owner?: SQL; reader?: SQL }) {
  const caller = pgRole(CALLER_ROLE).existing();
  return [
    pgPolicy('system', { to: pgRole(SYSTEM_ROLE).existing(), using: sql`true` }),
    ...(owner ? [pgPolicy('owner', { to: caller, using: owner })] : []),
    ...(reader ? [pgPolicy('reader', { to: caller, for: 'select', using: reader })] : []),
  ];
}

// JIT compiling takes longer than any query here.
const takeRole = (role: string) =>
  sql`set_config('role', ${role}, true), set_config('timezone', 'UTC', true),
    set_config('jit', 'off', true)`;

export async function actAsCaller(db: Db, id: string): Promise<void> {
  await db.execute(
    sql`select ${takeRole(CALLER_ROLE)}, set_config('tandem.caller_id', ${id}, true)`,
  );
}

/** Policies read memberships from these settings, since a policy on them that reads them recurses. */
export function describeCaller(facts: { email: SQLWrapper; memberOf: SQL; adminOf: SQL }) {
  return {
    email: sql<string>`set_config('tandem.caller_email', ${facts.email}, true)`,
    memberOf: sql<string[]>`set_config('tandem.member_of', ${facts.memberOf}::text, true)::uuid[]`,
    adminOf: sql<string[]>`set_config('tandem.admin_of', ${facts.adminOf}::text, true)::uuid[]`,
  };
}

/**
 * The one privileged path: `work` sees every row, and must check the caller's right itself.
 * It is for sign-in, memberships and claims, operator invoicing, plans and erasure.
 */
export async function withSystemRights<Result>(db: Db, work: () => Promise<Result>) {
  await db.execute(sql`select ${takeRole(SYSTEM_ROLE)}`);
  const result = await work();
  await db.execute(sql`select ${takeRole(CALLER_ROLE)}`);
  return result;
}

/** The same path, for work that has no caller. */
export function asSystem<Result>(database: Database, work: (db: Db) => Promise<Result>) {
  return database.transaction((db) => withSystemRights(db, () => work(db)));
}
