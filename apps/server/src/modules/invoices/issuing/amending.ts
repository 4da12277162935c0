import { sql } from 'drizzle-orm';
import type { Db } from '../../../adapters/database/connection';

const setAmending = (db: Db, value: 'on' | 'off') =>
  db.execute(sql`select set_config('tandem.amending', ${value}, true)`);

/** Lets `work` past the triggers that freeze issued invoices. It needs system rights too. */
export async function amendingIssued(db: Db, work: () => Promise<unknown>): Promise<void> {
  await setAmending(db, 'on');
  await work();
  await setAmending(db, 'off');
}
