import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { ApiError } from '@tandem/core/api/errors';
import { StartError } from '../../settings';
import type { Database } from './connection';
import { bringUpToDate } from './migrations';
import { oncePer } from './prepared';

const CONNECT_TIMEOUT_MS = 10_000;

/** Drizzle wraps the database's own error. Neither names the password. */
function reasonOf(error: NodeJS.ErrnoException): string {
  return error.cause instanceof Error ? error.cause.message : error.message || String(error.code);
}

async function migrateAlone(config: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(config);
  try {
    await client.connect();
    // Several copies of the server may start at once. The lock ends with the connection.
    await client.query("select pg_advisory_lock(hashtext('tandem migrations'))");
    await bringUpToDate(drizzle(client), migrate);
  } catch (error) {
    throw new StartError(`Cannot use the database at DATABASE_URL: ${reasonOf(error as Error)}`);
  } finally {
    await client.end();
  }
}

export async function openPostgres(connectionString: string): Promise<Database> {
  const config = { connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true };
  await migrateAlone(config);
  const pool = new pg.Pool(config);

  // A lost connection fails its own query and leaves the pool. Unheard, it would end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  // Drizzle's own checkout leaks the connection when BEGIN fails, and forgets prepared statements.
  const dbOf = oncePer((client: pg.PoolClient) => drizzle(client, { casing: 'snake_case' }));
  return {
    async transaction(work) {
      const client = await pool.connect().catch((cause: unknown) => {
        throw Object.assign(new ApiError('unavailable'), { cause });
      });
      const db = dbOf(client);
      return db.transaction(() => work(db)).finally(() => client.release());
    },
    close: () => pool.end(),
  };
}
