import sharp, { type Sharp } from 'sharp';
import { withMemory, type PdfPage } from './open-pdf';

// From PDFium's headers.
const THREE_CHANNELS = 2;
const RED_FIRST = 0x10;
const WITH_ANNOTATIONS = 0x01;

/** The page on white paper, turned as a viewer shows it. */
export function drawPage({ pdfium, handle, width, height }: PdfPage): Sharp {
  const length = 3 * width * height;
  const pixels = withMemory(pdfium, length, (address) => {
    pdfium.pdfium.HEAPU8.fill(255, address, address + length);
    const bitmap = pdfium.FPDFBitmap_CreateEx(width, height, THREE_CHANNELS, address, 3 * width);
    const flags = RED_FIRST | WITH_ANNOTATIONS;
    pdfium.FPDF_RenderPageBitmap(bitmap, handle, 0, 0, width, height, 0, flags);
    pdfium.FPDFBitmap_Destroy(bitmap);
    return pdfium.pdfium.HEAPU8.slice(address, address + length);
  });
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}
