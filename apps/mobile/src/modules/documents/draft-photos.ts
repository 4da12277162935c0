import type { Side } from '@tandem/core/api/documents';
import { cornersParameter, readingApi } from '@tandem/core/api/reading';
import { cropAround, type Framing } from '@tandem/core/documents';
import { ExplainedError } from '@/adapters/explained-error';
import type { LocalImage } from '@/adapters/network/http';
import { newId } from '@/adapters/system/ids';
import { discardPhoto } from '@/adapters/storage/photo-store';
import { shrinkPhoto, turnAndCrop } from '@/adapters/camera/photos';
import { callInBackground } from '@/data/client';
import {
  changeDraft,
  deviceFull,
  type Draft,
  type DraftPhoto,
  findDraft,
  keepDraft,
  photoOf,
  removePhotoFiles,
  waitingPhotos,
} from './drafts';

async function replacePhoto(draft: Draft, side: Side, photo: DraftPhoto | 'removed') {
  const latest = findDraft(draft.id) ?? draft;
  await keepDraft({ ...latest, photos: { ...latest.photos, [side]: photo } });
  await removePhotoFiles(photoOf(latest, side));
}

/** Once this resolves, the photo survives a restart. */
export async function attachPhoto(draft: Draft, side: Side, taken: LocalImage) {
  const { width, height, ...small } = await shrinkPhoto(taken).finally(() => discardPhoto(taken));
  const name = newId();
  await waitingPhotos().put(name, small).catch(deviceFull);
  await replacePhoto(draft, side, { name, width, height, framing: null, reading: null });
}

export const removePhoto = (draft: Draft, side: Side) => replacePhoto(draft, side, 'removed');

/** Goes by the photo's name, so that a late reading never lands on a retaken one. */
export function changePhoto(draftId: string, name: string, changes: Partial<DraftPhoto>) {
  return changeDraft(draftId, ({ photos }) => ({
    photos: Object.fromEntries(
      Object.entries(photos).map(([side, photo]) => [
        side,
        photo !== 'removed' && photo.name === name ? { ...photo, ...changes } : photo,
      ]),
    ),
  }));
}

export function framingOf({ framing, reading }: DraftPhoto): Framing {
  return framing ?? { rotation: reading?.rotation ?? 0, corners: reading?.corners ?? null };
}

export async function originalOf({ name }: DraftPhoto) {
  const image = await waitingPhotos().find(name);
  if (!image) throw new ExplainedError('The photo is no longer on this device. Take it again');
  return image;
}

export function framedName(photo: DraftPhoto) {
  const { rotation, corners } = framingOf(photo);
  const outline = corners ? cornersParameter(corners).replace(/\D/g, '') : 'whole';
  return `${photo.name}-${rotation}-${outline}`;
}

/** Only the server can take the slant out of a page. */
export async function straightened(photo: DraftPhoto) {
  const made = await waitingPhotos().find(framedName(photo));
  if (made) return made;
  const { rotation, corners } = framingOf(photo);
  const jpeg = await callInBackground(readingApi.straighten, {
    image: await originalOf(photo),
    query: { rotation, corners: corners ? cornersParameter(corners) : undefined },
  });
  return waitingPhotos().put(framedName(photo), jpeg);
}

async function framedOnDevice(photo: DraftPhoto) {
  const { rotation, corners } = framingOf(photo);
  const framed = await turnAndCrop(await originalOf(photo), rotation, cropAround(corners));
  return waitingPhotos().put(`${photo.name}-${newId()}`, framed);
}

/** The picture to keep. A busy reader costs the straightening, and never the save. */
export function scanOf(photo: DraftPhoto) {
  const { rotation, corners } = framingOf(photo);
  if (corners) return straightened(photo).catch(() => framedOnDevice(photo));
  return rotation === 0 ? originalOf(photo) : framedOnDevice(photo);
}
