import { and, desc, eq, ne, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { DocumentFields, documentsApi } from '@tandem/core/api/documents';
import { ApiError } from '@tandem/core/api/errors';
import type { Db } from '../../adapters/database/connection';
import { insertOnce, onlyRow, updateById } from '../../adapters/database/rows';
import type { Call } from '../../http/api';
import { assertConsent } from './consent';
import { documents } from './tables';

const MAX_DOCUMENTS = 500;

export function listDocuments(db: Db) {
  return db
    .select()
    .from(documents)
    .orderBy(sql`${documents.expiresOn} nulls last`, documents.id);
}

export async function findDocument(db: Db, id: string) {
  return onlyRow(await db.select().from(documents).where(eq(documents.id, id)));
}

/** The newest of a series is the current one, so a renewal must be newer whatever the clocks say. */
async function placeInSeries(db: Db, renewsId: string, now: Date) {
  const [renewed] = await db.select().from(documents).where(eq(documents.id, renewsId));
  if (!renewed)
    throw new ApiError('notFound', { message: 'The document to renew has been deleted' });
  const { seriesId, createdAt } = onlyRow(
    await db
      .select()
      .from(documents)
      .where(eq(documents.seriesId, renewed.seriesId))
      .orderBy(desc(documents.createdAt))
      .limit(1),
  );
  const after = Math.max(now.getTime(), Date.parse(createdAt) + 1);
  return { seriesId, createdAt: new Date(after).toISOString() };
}

export async function createDocument(
  { db, caller, now }: Call,
  { renewsId, ...fields }: z.output<typeof documentsApi.create.body>,
) {
  const ownerId = caller.profile.id;
  const isOwn = eq(documents.ownerId, ownerId);
  if (fields.type === 'medical') await assertConsent(db);
  if ((await db.$count(documents, and(isOwn, ne(documents.id, fields.id)))) >= MAX_DOCUMENTS) {
    throw new ApiError('tooLarge', {
      message: `An account keeps at most ${MAX_DOCUMENTS} documents. Delete some old ones`,
    });
  }
  const place = renewsId
    ? await placeInSeries(db, renewsId, now)
    : { seriesId: fields.id, createdAt: now.toISOString() };
  return insertOnce(db, documents, { ...fields, ...place, ownerId }, isOwn);
}

export async function updateDocument(db: Db, id: string, changes: Partial<DocumentFields>) {
  if (changes.type === 'medical') await assertConsent(db);
  return updateById(db, documents, id, changes);
}

export async function removeDocument(db: Db, id: string): Promise<void> {
  onlyRow(await db.delete(documents).where(eq(documents.id, id)).returning({ id: documents.id }));
}
