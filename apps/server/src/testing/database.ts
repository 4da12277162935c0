import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Database } from '../adapters/database/connection';
import { sessionOn } from '../adapters/database/embedded/session';
import { openPostgres } from '../adapters/database/postgres';
import { blankDatabase } from './blank-database';

async function runOn(url: string, script: string): Promise<void> {
  const client = new pg.Client({ connectionString: url });
  await client.connect();
  await client.query(script).finally(() => client.end());
}

async function openOnPostgres(serverUrl: string, dump: string): Promise<Database> {
  const name = `tandem_test_${randomUUID().replaceAll('-', '')}`;
  const url = new URL(`/${name}`, serverUrl).href;
  await runOn(serverUrl, `create database ${name}`);
  await runOn(url, dump);
  const database = await openPostgres(url);
  const drop = () => runOn(serverUrl, `drop database ${name}`);
  return { ...database, close: () => database.close().then(drop) };
}

async function openInMemory(dump: string): Promise<Database> {
  const client = await blankDatabase();
  await client.exec(`${dump}; reset all; set search_path to public`);
  const { inTurn, transaction, migrate } = sessionOn((...query) => client.query(...query));
  await migrate();
  return { transaction, eraseTraces: () => undefined, close: () => inTurn(() => client.close()) };
}

/**
 * In memory, or with `TEST_DATABASE_URL` on real PostgreSQL, where transactions can race.
 * `dump` is the SQL of what it holds before it is opened.
 */
export function openThrowawayDatabase(dump = ''): Promise<Database> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  return serverUrl ? openOnPostgres(serverUrl, dump) : openInMemory(dump);
}
