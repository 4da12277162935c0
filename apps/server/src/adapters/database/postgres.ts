import { setTimeout as sleep } from 'node:timers/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { isApiError } from '@tandem/core/api/errors';
import { StartError } from '../../settings';
import type { Database } from './connection';
import { bringUpToDate } from './migrations';
import { oncePer } from './prepared';
import { inTransaction, unavailable } from './transaction';

/** Both are more than one account may use at once. */
const CONNECTIONS = { usual: 10, heavy: 6 };
const CONNECT_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 20_000;
/** For a statement that has no work to do, so that a connection gone silent is soon found out. */
const ECHO_TIMEOUT_MS = 5000;

// The database's own limits free the locks of a transaction whose server it no longer hears.
const BEGIN = `begin; set local statement_timeout = ${QUERY_TIMEOUT_MS};
  set local idle_in_transaction_session_timeout = ${QUERY_TIMEOUT_MS}`;

const promptly = (text: string) => ({ text, query_timeout: ECHO_TIMEOUT_MS });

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

const ignore = () => undefined;

function poolOf(config: pg.ClientConfig, max: number): pg.Pool {
  const pool = new pg.Pool({ ...config, max, query_timeout: QUERY_TIMEOUT_MS + 1000 });
  // A lost connection fails its own query and leaves the pool. Unheard, it would end the process.
  return pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
}

export async function openPostgres(connectionString: string): Promise<Database> {
  const config = { connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true };
  await migrateAlone(config);
  const pools = {
    usual: poolOf(config, CONNECTIONS.usual),
    heavy: poolOf(config, CONNECTIONS.heavy),
  };

  // Drizzle's own checkout leaks the connection when BEGIN fails, and forgets prepared statements.
  const dbOf = oncePer((client: pg.PoolClient) => drizzle(client, { casing: 'snake_case' }));
  return {
    async transaction(work, lane = 'usual') {
      const client = await pools[lane]
        .connect()
        .catch((cause) => Promise.reject(unavailable(cause)));
      const steps = {
        begin: () => client.query(promptly(BEGIN)),
        commit: () => client.query('commit'),
        rollBack: () => client.query(promptly('rollback')),
      };
      let isLost = false;
      try {
        return await inTransaction(steps, () => work(dbOf(client)));
      } catch (error) {
        isLost = isApiError(error, 'unavailable');
        throw error;
      } finally {
        client.release(isLost);
      }
    },

    // PostgreSQL reuses the space of deleted rows, and its files are its administrator's to keep.
    eraseTraces: ignore,

    // A silent connection never confirms that it has closed.
    async close() {
      const ended = Promise.all(Object.values(pools).map((pool) => pool.end()));
      await Promise.race([ended, sleep(ECHO_TIMEOUT_MS, undefined, { ref: false })]);
    },
  };
}
