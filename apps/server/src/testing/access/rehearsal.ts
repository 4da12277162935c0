import { sql } from 'drizzle-orm';
import { vi } from 'vitest';
import type { Db } from '../../adapters/database/connection';
import { withSystemRights } from '../../adapters/database/rights';
import type { StandIn } from '../stand-in';

async function valuesOf(db: Db, query: string): Promise<string[]> {
  const { rows } = (await db.execute(sql.raw(query))) as { rows: { value: string }[] };
  return rows.map(({ value }) => value);
}

/**
 * Rolls back every transaction until `end`, so that each call meets the same data, and notes
 * whether one that would have been committed changed any row of any table.
 */
export async function startRehearsal(server: StandIn) {
  const tables = await server.seed((db) =>
    valuesOf(db, `select tablename as value from pg_tables where schemaname = 'public'`),
  );
  const everyRow = tables.map((table) => `select t::text as line from ${table} t`);
  const digestQuery = `select md5(string_agg(line, '' order by line)) as value
    from (${everyRow.join(' union all ')}) lines`;
  const digest = async (db: Db) => (await valuesOf(db, digestQuery)).join();
  const before = await server.seed(digest);

  const { database } = server.services;
  const { transaction } = database;
  let changed = false;
  const spy = vi.spyOn(database, 'transaction').mockImplementation((work) =>
    transaction(async (db) => {
      await db.execute(sql`savepoint rehearsal`);
      const result = await work(db);
      if ((await withSystemRights(db, () => digest(db))) !== before) changed = true;
      await db.execute(sql`rollback to savepoint rehearsal`);
      return result;
    }),
  );

  return {
    async run<Result>(call: () => Promise<Result>) {
      changed = false;
      const result = await call();
      return { ...result, changed };
    },
    end: () => spy.mockRestore(),
  };
}
