import {
  type DocumentChanges,
  type NewDocument,
  type Side,
  SIDES,
} from '@tandem/core/api/documents';
import { ApiError } from '@tandem/core/api/errors';
import { conflictingType, looksLike } from '@tandem/core/documents';
import type { Call } from '../../call';
import type { IncomingScan, IncomingScans } from './incoming-scans';
import { lockDocuments } from './lock';
import { createDocument, documentIfAny, updateDocument } from './queries';
import { replaceScan } from './scans';

type Stored = Awaited<ReturnType<typeof createDocument>>;

/** Nobody has checked a photo that was saved before it could be read. */
function assertRightType({ readAs }: IncomingScan, saved: { type: string; replaces: boolean }) {
  const conflict = conflictingType(readAs, saved);
  if (!conflict) return;
  throw new ApiError('conflict', { message: `${looksLike(conflict)}. Check its type and photo` });
}

async function withScans(
  { db }: Call,
  key: Buffer,
  document: Stored,
  scans: Partial<Record<Side, IncomingScan | null>>,
) {
  let latest = document;
  for (const side of SIDES) {
    const scan = scans[side];
    if (scan === undefined) continue;
    latest = await replaceScan(db, key, { documentId: document.id, side }, scan);
  }
  return latest;
}

/** A repeat changes nothing, since the document may have been edited in between. */
export async function saveNew(call: Call, key: Buffer, body: NewDocument, scans: IncomingScans) {
  await lockDocuments(call);
  const repeated = await documentIfAny(call.db, body.id);
  if (repeated) return repeated;
  const document = await createDocument(call, body);
  const replaces = document.seriesId !== document.id;
  if (scans.front) assertRightType(scans.front, { type: document.type, replaces });
  return withScans(call, key, document, scans);
}

export async function saveChanges(
  call: Call,
  key: Buffer,
  changes: DocumentChanges & { id: string },
  scans: IncomingScans,
) {
  await lockDocuments(call);
  const document = await updateDocument(call, changes.id, changes);
  if (scans.front) assertRightType(scans.front, { type: document.type, replaces: true });
  const removed = Object.fromEntries((changes.removeScans ?? []).map((side) => [side, null]));
  return withScans(call, key, document, { ...removed, ...scans });
}
