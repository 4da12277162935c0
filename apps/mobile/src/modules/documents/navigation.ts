import type { PilotDocument, Side } from '@tandem/core/api/documents';
import { router } from 'expo-router';
import { withPlan } from '@/data/plan';
import { editDraft, findDraft, hasWork, keepDraft } from './drafts';

export const openDocument = (id: string) => router.push(`/documents/${id}`);

/** Reads the `side` of an address. */
export const sideFrom = (parameter?: string): Side => (parameter === 'back' ? 'back' : 'front');

export const draftPath = (id: string) => `/documents/check?draft=${id}` as const;

export const scanDocument = withPlan(() => router.push('/documents/scan'));

export const renewDocument = withPlan(({ id }: PilotDocument) =>
  router.push(`/documents/scan?renews=${id}`),
);

export const editDocument = withPlan(async (document: PilotDocument) => {
  const unfinished = findDraft(document.id);
  if (!unfinished || !hasWork(unfinished)) await keepDraft(editDraft(document));
  router.push(draftPath(document.id));
});

export const photographSide = (draftId: string, side: Side) =>
  router.push(`/documents/scan?draft=${draftId}&side=${side}`);

export const adjustSide = (draftId: string, side: Side) =>
  router.push(`/documents/adjust?draft=${draftId}&side=${side}`);

export const showScan = (id: string, side: Side) =>
  router.push(`/documents/show?id=${id}&side=${side}`);
