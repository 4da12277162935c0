import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { Settings } from '../../settings';

/** An open transaction. Every query runs in one, under one of the roles in `rights.ts`. */
export type Db = Omit<PgDatabase<PgQueryResultHKT>, 'transaction'>;

/** Heavy work has connections of its own, so that a save never waits for a new one because of it. */
type Lane = 'usual' | 'heavy';

export interface Database {
  transaction: <Result>(work: (db: Db) => Promise<Result>, lane?: Lane) => Promise<Result>;
  /** Starts to clear deleted rows out of the database's files, where they are ours to rewrite. */
  eraseTraces: () => void;
  close: () => Promise<void>;
}

/** Opens the database and brings its tables up to date. Only the driver in use is loaded. */
export async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings): Promise<Database> {
  return DATABASE_URL
    ? (await import('./postgres')).openPostgres(DATABASE_URL)
    : (await import('./embedded')).openEmbedded(DATA_DIR);
}
