import { and, desc, eq, ne, sql } from 'drizzle-orm';
import {
  type DocumentChanges,
  lacksTitle,
  type NewDocument,
  TITLE_NEEDED,
} from '@tandem/core/api/documents';
import { ApiError, invalidField } from '@tandem/core/api/errors';
import { mayRenew } from '@tandem/core/documents';
import type { Db } from '../../adapters/database/connection';
import { insertOnce, onlyRow, updateById } from '../../adapters/database/rows';
import type { Call } from '../../call';
import { requireConsent } from './consent';
import { assertNotDeleted, deleteDocuments } from './deletion';
import { lockDocuments } from './lock';
import { documents } from './tables';

const MAX_DOCUMENTS = 500;

export function listDocuments(db: Db) {
  return db
    .select()
    .from(documents)
    .orderBy(sql`${documents.expiresOn} nulls last`, documents.id);
}

export async function documentIfAny(db: Db, id: string) {
  const [document] = await db.select().from(documents).where(eq(documents.id, id));
  return document;
}

export async function findDocument(db: Db, id: string) {
  return onlyRow(await db.select().from(documents).where(eq(documents.id, id)));
}

/** Between equal dates the newest is current, so a renewal must be newer whatever the clocks say. */
async function placeInSeries(db: Db, document: NewDocument, now: Date) {
  const renewed = document.renewsId && (await documentIfAny(db, document.renewsId));
  if (!renewed || !mayRenew(document, renewed)) {
    return { seriesId: document.id, createdAt: now.toISOString() };
  }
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

export async function createDocument(call: Call, body: NewDocument) {
  const { db, caller, now } = call;
  const { id, type, title, number, expiresOn } = body;
  const ownerId = caller.profile.id;
  const isOwn = eq(documents.ownerId, ownerId);
  await assertNotDeleted(db, id);
  if (type === 'medical') await requireConsent(call, body.consent);
  if ((await db.$count(documents, and(isOwn, ne(documents.id, id)))) >= MAX_DOCUMENTS) {
    throw new ApiError('tooLarge', {
      message: `An account keeps at most ${MAX_DOCUMENTS} documents. Delete some old ones`,
    });
  }
  const place = await placeInSeries(db, body, now);
  const row = { id, ownerId, type, title, number, expiresOn, ...place };
  return insertOnce(db, documents, row, isOwn);
}

export async function updateDocument(call: Call, id: string, changes: DocumentChanges) {
  const { type, title, number, expiresOn, seriesId } = changes;
  await assertNotDeleted(call.db, id);
  if (type === 'medical') await requireConsent(call, changes.consent);
  const row = { type, title, number, expiresOn, seriesId };
  const document = await updateById(call.db, documents, id, row);
  if (lacksTitle(document)) throw invalidField('title', TITLE_NEEDED);
  return document;
}

export async function removeDocument(call: Call, id: string): Promise<void> {
  await lockDocuments(call);
  onlyRow(await deleteDocuments(call.db, eq(documents.id, id)));
}
