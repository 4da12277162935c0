import { type PilotDocument, type Side, SIDES } from '../api/documents';

export function imageRefOf(document: PilotDocument, side: Side): string | null {
  return side === 'front' ? document.imageRef : document.backImageRef;
}

export function scannedSides(document: PilotDocument): Side[] {
  return SIDES.filter((side) => imageRefOf(document, side));
}

/** One picture of a document: a side's photo, or a page of its PDF. */
export interface ScanPage {
  side: Side;
  imageRef: string;
  pdfPage: number | null;
  label: string;
}

export function pagesOf(document: PilotDocument): ScanPage[] {
  return SIDES.flatMap((side): ScanPage[] => {
    const imageRef = imageRefOf(document, side);
    if (!imageRef) return [];
    if (side === 'back') return [{ side, imageRef, pdfPage: null, label: 'Back' }];
    if (!document.pdfPages) return [{ side, imageRef, pdfPage: null, label: 'Front' }];
    return Array.from({ length: document.pdfPages }, (_, index) => ({
      side,
      imageRef,
      pdfPage: index + 1,
      label: `Page ${index + 1}`,
    }));
  });
}
