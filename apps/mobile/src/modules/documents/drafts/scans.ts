import type { Side } from '@tandem/core/api/documents';
import { MAX_UPLOAD_BYTES } from '@tandem/core/api/endpoint';
import { afterRetake } from '@tandem/core/documents';
import { type Photo, shrinkPhoto } from '@/adapters/camera/photos';
import { ExplainedError } from '@/adapters/explained-error';
import type { PickedFile } from '@/adapters/files/pick';
import type { LocalImage } from '@/adapters/network/http';
import { discardPhoto } from '@/adapters/storage/photo-store';
import { deviceFull } from '@/adapters/storage/storage';
import { newId } from '@/adapters/system/ids';
import { type Draft, type DraftPhoto, type DraftScan, newScanOf, scanOf } from './draft';
import { changeDraft, findDraft, keepDraft, removeFilesOf, waitingPhotos } from './store';

/** Undefined leaves the side as it is saved. */
async function replaceScan(draft: Draft, side: Side, scan: DraftScan | 'removed' | undefined) {
  const latest = findDraft(draft.id) ?? draft;
  const before = scanOf(latest, side);
  const isRetake = before && side === 'front' && !latest.isEdit;
  await keepDraft({
    ...latest,
    ...(isRetake && afterRetake(latest, before.reading)),
    scans: { ...latest.scans, [side]: scan },
  });
  await removeFilesOf(before);
}

async function keptCopyOf(photo: Photo): Promise<DraftPhoto> {
  const { width, height, ...small } = await shrinkPhoto(photo);
  const name = newId();
  await waitingPhotos().put(name, small).catch(deviceFull);
  return { name, width, height, transparent: photo.transparent, framing: null, reading: null };
}

/** Once this resolves, the photo survives a restart. */
export async function attachPhoto(draft: Draft, side: Side, taken: Photo) {
  await replaceScan(draft, side, await keptCopyOf(taken).finally(() => discardPhoto(taken)));
}

export async function attachPdf(draft: Draft, file: PickedFile) {
  if ((file.bytes ?? 0) > MAX_UPLOAD_BYTES) {
    discardPhoto(file);
    throw new ExplainedError('That PDF is larger than 15 MB. Photograph the page instead');
  }
  const name = `${newId()}.pdf`;
  await waitingPhotos().put(name, file).catch(deviceFull);
  await replaceScan(draft, 'front', { name, fileName: file.name, reading: null });
}

/** Brings a document's own scan into its edit: to adjust it, or to have it read as if it were new. */
export async function reopenScan(draft: Draft, side: Side, scan: LocalImage, isSavedScan: boolean) {
  // One that the server has not kept has had no white put behind it.
  const copy = await keptCopyOf({ ...scan, transparent: !isSavedScan });
  await replaceScan(draft, side, { ...copy, isSavedScan });
}

/** Removing a new scan brings back the saved one that it would have replaced. */
export function removeScan(draft: Draft, side: Side) {
  return replaceScan(draft, side, newScanOf(draft, side) ? undefined : 'removed');
}

/** Goes by the file's name, so that a late reading never lands on a retaken one. */
export function changeScan(draftId: string, name: string, changes: Partial<DraftPhoto>) {
  return changeDraft(draftId, ({ scans }) => ({
    scans: Object.fromEntries(
      Object.entries(scans).map(([side, scan]) => [
        side,
        typeof scan === 'object' && scan.name === name ? { ...scan, ...changes } : scan,
      ]),
    ),
  }));
}
