import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../../paths';
import type { Database } from './connection';

async function migrateAlone(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    // Several copies of the server may start at once. The lock ends with the connection.
    await client.query("select pg_advisory_lock(hashtext('tandem migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    await client.end();
  }
}

export async function openPostgres(connectionString: string): Promise<Database> {
  await migrateAlone(connectionString);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });

  // A lost connection fails its own query and leaves the pool. Unheard, it would end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const db = drizzle(pool, { casing: 'snake_case' });
  return { transaction: (work) => db.transaction(work), close: () => pool.end() };
}
