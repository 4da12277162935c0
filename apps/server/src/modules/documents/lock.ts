import { sql } from 'drizzle-orm';
import type { Call } from '../../call';

/** One account's writes wait for each other, so that a save never straddles a withdrawal or delete. */
export async function lockDocuments({ db, caller }: Call): Promise<void> {
  const name = `documents/${caller.id}`;
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}
