import sharp from 'sharp';
import { documentsApi, SIDES, type PilotDocument, type Side } from '@tandem/core/api/documents';
import { imageRefOf } from '@tandem/core/documents';
import type { Pilot } from '../stand-in';

/** A small photo that is known again by its width. */
export function photoOfWidth(width: number) {
  const create = { width, height: 16, channels: 3, background: 'white' } as const;
  return sharp({ create }).jpeg().toBuffer();
}

/** The widths of the scans that the server keeps of a document. */
export async function photosOnServer(pilot: Pilot, document: PilotDocument) {
  const widths: Partial<Record<Side, number>> = {};
  for (const side of SIDES.filter((each) => imageRefOf(document, each))) {
    const scan = await pilot.call(documentsApi.image, {
      params: { id: document.id },
      query: { side },
    });
    widths[side] = (await sharp(scan).metadata()).width;
  }
  return widths;
}
