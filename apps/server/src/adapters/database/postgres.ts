import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../../paths';
import type { Database } from './connection';
import { oncePer } from './prepared';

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

  // Drizzle's own checkout leaks the connection when BEGIN fails, and forgets prepared statements.
  const dbOf = oncePer((client: pg.PoolClient) => drizzle(client, { casing: 'snake_case' }));
  return {
    async transaction(work) {
      const client = await pool.connect();
      const db = dbOf(client);
      return db.transaction(() => work(db)).finally(() => client.release());
    },
    close: () => pool.end(),
  };
}
