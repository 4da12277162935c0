import { type DocumentFields, type PilotDocument, type Side } from '@tandem/core/api/documents';
import type { Reading } from '@tandem/core/api/reading';
import type { Instant } from '@tandem/core/dates';
import {
  BLANK_DOCUMENT,
  type DocumentValues,
  documentValues,
  type Framing,
  type ReadField,
} from '@tandem/core/documents';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { ExplainedError } from '@/adapters/explained-error';
import { newId } from '@/adapters/system/ids';
import { photoStore } from '@/adapters/storage/photo-store';
import type { PhotoSize } from '@/adapters/camera/photos';
import {
  accountStorage,
  accountStorageNames,
  clearAccountStorage,
} from '@/adapters/storage/storage';
import { currentProfile } from '@/data/account';

const FORMAT_VERSION = 1;
const PREFIX = 'document-drafts/';

export interface DraftPhoto extends PhotoSize {
  /** In the store of waiting photos. The names of pictures made from it start with this. */
  name: string;
  /** Null until the pilot frames it. Until then the reading does. */
  framing: Framing | null;
  reading: Reading | null;
}

export interface Save {
  fields: DocumentFields;
  queuedAt: Instant;
}

/** A document, or a change to one, that the server does not have yet. */
export interface Draft {
  /** The document's own. */
  id: string;
  isEdit: boolean;
  renewsId: string | null;
  start: DocumentValues;
  values: DocumentValues;
  setByPilot: ReadField[];
  /** A side that is left out stays as it is saved. */
  photos: Partial<Record<Side, DraftPhoto | 'removed'>>;
  /** Set once the pilot has pressed Save, for as long as there is no connection. */
  pending: Save | null;
  /** Why the server turned it down after it had waited. */
  refusal: string | null;
}

/** Null until the device's drafts have been read. */
export const useDrafts = create<{ drafts: Draft[] | null }>(() => ({ drafts: null }));

export const allDrafts = () => useDrafts.getState().drafts ?? [];
export const findDraft = (id: string) => allDrafts().find((draft) => draft.id === id);
export const useDraftCount = () => useDrafts(({ drafts }) => drafts?.filter(hasWork).length ?? 0);

export const waitingPhotos = () => photoStore(currentProfile().id, 'waiting');

const stored = (id: string, accountId = currentProfile().id) =>
  accountStorage<Draft>(accountId, PREFIX + id, FORMAT_VERSION);

export function newDraft(renewed?: PilotDocument): Draft {
  const start = renewed
    ? { ...documentValues(renewed), expiresOn: '', noExpiry: false }
    : BLANK_DOCUMENT;
  return {
    id: newId(),
    isEdit: false,
    renewsId: renewed?.id ?? null,
    start,
    values: start,
    setByPilot: renewed ? ['type'] : [],
    photos: {},
    pending: null,
    refusal: null,
  };
}

export function editDraft(document: PilotDocument): Draft {
  const start = documentValues(document);
  const setByPilot: ReadField[] = ['type', 'number', 'expiry'];
  return { ...newDraft(), id: document.id, isEdit: true, start, values: start, setByPilot };
}

export function photoOf({ photos }: Draft, side: Side) {
  const photo = photos[side];
  return photo === 'removed' ? undefined : photo;
}

export function hasWork({ start, values, photos, pending }: Draft) {
  return pending !== null || Object.keys(photos).length > 0 || !shallow(start, values);
}

export function deviceFull(): never {
  throw new ExplainedError('There is no room left on this device. Free some, and try again');
}

const others = (id: string) => allDrafts().filter((draft) => draft.id !== id);

export async function keepDraft(draft: Draft) {
  useDrafts.setState({ drafts: [...others(draft.id), draft] });
  await stored(draft.id).write(draft).catch(deviceFull);
}

/** Does nothing when the draft has been saved or discarded meanwhile. */
export async function changeDraft(id: string, change: (draft: Draft) => Partial<Draft>) {
  const draft = findDraft(id);
  if (draft) await keepDraft({ ...draft, ...change(draft) });
}

export async function removePhotoFiles(photo: DraftPhoto | undefined) {
  if (photo) await waitingPhotos().removeWhere((name) => name.startsWith(photo.name));
}

export async function dropDraft(id: string) {
  const draft = findDraft(id);
  if (!draft) return;
  useDrafts.setState({ drafts: others(id) });
  await stored(id).remove();
  await removePhotoFiles(photoOf(draft, 'front'));
  await removePhotoFiles(photoOf(draft, 'back'));
}

/** False once another browser tab has saved or discarded it. */
export async function isStillStored(id: string) {
  return (await stored(id).read()) !== undefined;
}

export async function restoreDrafts(accountId: string) {
  const names = await accountStorageNames(accountId, PREFIX);
  const drafts = await Promise.all(
    names.map((name) => stored(name.slice(PREFIX.length), accountId).read()),
  );
  useDrafts.setState({ drafts: drafts.filter((draft) => draft !== undefined) });
}

export async function eraseDrafts(accountId: string) {
  await clearAccountStorage(accountId, PREFIX);
  await photoStore(accountId, 'waiting').removeWhere(() => true);
}
