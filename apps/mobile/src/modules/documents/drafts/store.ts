import { SIDES } from '@tandem/core/api/documents';
import { create } from 'zustand';
import { photoStore } from '@/adapters/storage/photo-store';
import { accountStorage } from '@/adapters/storage/storage';
import { currentProfile } from '@/data/account';
import { type Draft, type DraftScan, hasWork, scanOf } from './draft';
import { DRAFT_UPGRADES } from './upgrades';

/** Null until the device's drafts have been read. */
export const useDrafts = create<{ drafts: Draft[] | null }>(() => ({ drafts: null }));

export const allDrafts = () => useDrafts.getState().drafts ?? [];
export const findDraft = (id: string) => allDrafts().find((draft) => draft.id === id);
export const useDraftCount = () => useDrafts(({ drafts }) => drafts?.filter(hasWork).length ?? 0);

export const waitingPhotos = (accountId = currentProfile().id) => photoStore(accountId, 'waiting');

const stored = (accountId = currentProfile().id) =>
  accountStorage<Draft>(accountId, 'document-drafts/', DRAFT_UPGRADES);

const others = (id: string) => allDrafts().filter((draft) => draft.id !== id);

export async function keepDraft(draft: Draft) {
  useDrafts.setState({ drafts: [...others(draft.id), draft] });
  await stored().write(draft, draft.id);
}

/** Does nothing when the draft has been saved or discarded meanwhile. */
export async function changeDraft(id: string, change: (draft: Draft) => Partial<Draft>) {
  const draft = findDraft(id);
  if (draft) await keepDraft({ ...draft, ...change(draft) });
}

export async function removeFilesOf(scan: DraftScan | undefined) {
  if (scan) await waitingPhotos().removeWhere((name) => name.startsWith(scan.name));
}

export async function dropDraft(id: string) {
  const draft = findDraft(id);
  if (!draft) return;
  useDrafts.setState({ drafts: others(id) });
  await stored().remove(id);
  for (const side of SIDES) await removeFilesOf(scanOf(draft, side));
}

export async function restoreDrafts(accountId: string) {
  useDrafts.setState({ drafts: await stored(accountId).readAll() });
}

export async function eraseDrafts(accountId: string) {
  await stored(accountId).removeAll();
  await waitingPhotos(accountId).removeWhere(() => true);
}
