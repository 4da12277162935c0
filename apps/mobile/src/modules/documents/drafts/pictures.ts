import { cornersParameter, readingApi } from '@tandem/core/api/reading';
import { cropAround, type Framing } from '@tandem/core/documents';
import { turnAndCrop } from '@/adapters/camera/photos';
import { ExplainedError } from '@/adapters/explained-error';
import { callInBackground } from '@/data/client';
import { type DraftPhoto, type DraftScan, isPdf } from './draft';
import { waitingPhotos } from './store';

export function framingOf({ framing, reading }: DraftPhoto): Framing {
  return framing ?? { rotation: reading?.rotation ?? 0, corners: reading?.corners ?? null };
}

export async function originalOf({ name }: DraftScan) {
  const image = await waitingPhotos().find(name);
  if (!image) throw new ExplainedError('The scan is no longer on this device. Take it again');
  return image;
}

/** The picture that the server makes of a scan, asked for only once. */
async function madeOnce(name: string, make: () => Promise<Uint8Array>) {
  return (await waitingPhotos().find(name)) ?? waitingPhotos().put(name, await make());
}

/** A photo itself, or the page of a PDF that was read. */
export function pictureOf(scan: DraftScan) {
  if (!isPdf(scan)) return originalOf(scan);
  const query = { page: scan.reading?.page ?? 1 };
  return madeOnce(`${scan.name}-page`, async () =>
    callInBackground(readingApi.pdfPage, { image: await originalOf(scan), query }),
  );
}

export function framedName(photo: DraftPhoto) {
  const { rotation, corners } = framingOf(photo);
  const outline = corners ? cornersParameter(corners).replace(/\D/g, '') : 'whole';
  return `${photo.name}-${rotation}-${outline}`;
}

/** Only the server can take the slant out of a page, and put white behind it. */
export function straightened(photo: DraftPhoto) {
  const { rotation, corners } = framingOf(photo);
  const query = { rotation, corners: corners ? cornersParameter(corners) : undefined };
  return madeOnce(framedName(photo), async () =>
    callInBackground(readingApi.straighten, { image: await originalOf(photo), query }),
  );
}

async function framedOnDevice(photo: DraftPhoto) {
  const { rotation, corners } = framingOf(photo);
  const original = { ...(await originalOf(photo)), transparent: photo.transparent };
  if (rotation === 0 && !corners) return original;
  const framed = await turnAndCrop(original, rotation, cropAround(corners));
  return waitingPhotos().put(`${framedName(photo)}-cropped`, framed);
}

/** The file to keep. A busy reader costs the straightening, and never the save. */
export function finishedFileOf(scan: DraftScan) {
  if (isPdf(scan)) return originalOf(scan);
  if (!framingOf(scan).corners && !scan.transparent) return framedOnDevice(scan);
  return straightened(scan).catch(() => framedOnDevice(scan));
}
