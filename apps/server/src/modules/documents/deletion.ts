import { eq, type SQL } from 'drizzle-orm';
import { ApiError } from '@tandem/core/api/errors';
import type { Db } from '../../adapters/database/connection';
import { deletedDocuments, documents } from './tables';

/** Their scans go by cascade. Only their ids are remembered. */
export async function deleteDocuments(db: Db, which: SQL) {
  const { id, ownerId } = documents;
  const deleted = await db.delete(documents).where(which).returning({ id, ownerId });
  if (deleted.length > 0) await db.insert(deletedDocuments).values(deleted).onConflictDoNothing();
  return deleted;
}

export async function assertNotDeleted(db: Db, id: string): Promise<void> {
  const count = await db.$count(deletedDocuments, eq(deletedDocuments.id, id));
  if (count > 0) throw new ApiError('documentDeleted');
}
