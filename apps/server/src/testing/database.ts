import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Database } from '../adapters/database/connection';
import { openInMemory } from '../adapters/database/embedded';
import { openPostgres } from '../adapters/database/postgres';

async function administer(serverUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: serverUrl });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database on the PostgreSQL server at `serverUrl`. */
async function createPostgresDatabase(serverUrl: string) {
  const name = `tandem_test_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name}`);
  return {
    url: new URL(`/${name}`, serverUrl).href,
    drop: () => administer(serverUrl, `drop database ${name}`),
  };
}

/** In memory, or with `TEST_DATABASE_URL` on real PostgreSQL, where transactions can race. */
export async function openThrowawayDatabase(): Promise<Database> {
  if (!process.env.TEST_DATABASE_URL) return openInMemory();
  const { url, drop } = await createPostgresDatabase(process.env.TEST_DATABASE_URL);
  const database = await openPostgres(url);
  return { ...database, close: () => database.close().then(drop) };
}
