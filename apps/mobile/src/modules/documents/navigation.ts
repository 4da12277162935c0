import type { PilotDocument, Side } from '@tandem/core/api/documents';
import { router } from 'expo-router';
import { withPlan } from '@/data/plan';
import { currentLogbook } from '@/modules/sync';
import { editDraft, hasWork } from './drafts/draft';
import { reopenScan } from './drafts/scans';
import { findDraft, keepDraft, waitingPhotos } from './drafts/store';

export const documentPath = (id: string) => `/documents/${id}` as const;

export const openDocument = (id: string) => router.push(documentPath(id));

/** Reads the `side` of an address. */
export const sideFrom = (parameter?: string): Side => (parameter === 'back' ? 'back' : 'front');

export const draftPath = (id: string) => `/documents/check?draft=${id}` as const;

export const scanDocument = withPlan(() => router.push('/documents/scan'));

export const renewDocument = withPlan(({ id }: PilotDocument) =>
  router.push(`/documents/scan?renews=${id}`),
);

/** A photo that the server read and refused is read here too, so that the pilot sees why. */
async function startEdit(document: PilotDocument) {
  const draft = editDraft(document);
  const { refused } = currentLogbook().unsent.get(document.id) ?? {};
  const wasUnread = refused && 'files' in refused && refused.fields.unread?.includes('front');
  const name = wasUnread && refused.files.front;
  const photo = name && !name.endsWith('.pdf') && (await waitingPhotos().find(name));
  await (photo ? reopenScan(draft, 'front', photo, false) : keepDraft(draft));
}

export const editDocument = withPlan(async (document: PilotDocument) => {
  const unfinished = findDraft(document.id);
  if (!unfinished || !hasWork(unfinished)) await startEdit(document);
  router.push(draftPath(document.id));
});

export const photographSide = (draftId: string, side: Side) =>
  router.push(`/documents/scan?draft=${draftId}&side=${side}`);

export const adjustSide = (draftId: string, side: Side) =>
  router.push(`/documents/adjust?draft=${draftId}&side=${side}`);

/** `page` counts a document's pictures from 1. */
export const showScan = (id: string, page: number) =>
  router.push(`/documents/show?id=${id}&page=${page}`);
