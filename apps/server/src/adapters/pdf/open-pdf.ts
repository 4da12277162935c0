import { readFile } from 'node:fs/promises';
import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import { ApiError } from '@tandem/core/api/errors';
import { MAX_PDF_PAGES } from '@tandem/core/api/reading';

/** The long side of a page as it is drawn and read, in pixels. */
const PAGE_SIDE = 2000;

// From PDFium's headers.
const ERROR_PASSWORD = 4;
const FLATTEN_AS_DISPLAYED = 0;
const FLATTEN_SUCCESS = 1;

export interface PdfPage {
  pdfium: WrappedPdfiumModule;
  handle: number;
  width: number;
  height: number;
}

export interface Pdf {
  pageCount: number;
  /** Counts from 1. The page is open only during `work`. */
  withPage<Result>(number: number, work: (page: PdfPage) => Result): Result;
}

let started: Promise<WrappedPdfiumModule> | undefined;

async function startPdfium() {
  // Without the binary, the library would fetch it from a CDN.
  const file = await readFile(new URL(import.meta.resolve('@embedpdf/pdfium/pdfium.wasm')));
  const pdfium = await init({ wasmBinary: new Uint8Array(file).buffer });
  pdfium.PDFiumExt_Init();
  return pdfium;
}

const damagedPdf = () =>
  new ApiError('notAnImage', { message: 'That PDF is damaged or cut short' });

/** Lends `work` a stretch of PDFium's memory. */
export function withMemory<Result>(
  { pdfium }: WrappedPdfiumModule,
  bytes: number,
  work: (address: number) => Result,
): Result {
  const address = pdfium.wasmExports.malloc(bytes);
  try {
    return work(address);
  } finally {
    pdfium.wasmExports.free(address);
  }
}

function loadPage(pdfium: WrappedPdfiumModule, document: number, number: number): PdfPage {
  let handle = pdfium.FPDF_LoadPage(document, number - 1);
  // What was filled into a form shows only once it is flattened and the page is loaded again.
  if (handle && pdfium.FPDFPage_Flatten(handle, FLATTEN_AS_DISPLAYED) === FLATTEN_SUCCESS) {
    pdfium.FPDF_ClosePage(handle);
    handle = pdfium.FPDF_LoadPage(document, number - 1);
  }
  if (!handle) throw damagedPdf();
  const [width, height] = [pdfium.FPDF_GetPageWidthF(handle), pdfium.FPDF_GetPageHeightF(handle)];
  const pixels = (side: number) => Math.ceil((side * PAGE_SIDE) / Math.max(width, height));
  return { pdfium, handle, width: pixels(width), height: pixels(height) };
}

/** Opens a PDF for the length of `work`. Only the reader's process may call this. */
export async function withPdf<Result>(
  bytes: Uint8Array,
  work: (pdf: Pdf) => Promise<Result>,
): Promise<Result> {
  const pdfium = await (started ??= startPdfium());
  const address = pdfium.pdfium.wasmExports.malloc(bytes.length);
  pdfium.pdfium.HEAPU8.set(bytes, address);
  const document = pdfium.FPDF_LoadMemDocument(address, bytes.length, '');
  try {
    if (!document) {
      throw pdfium.FPDF_GetLastError() === ERROR_PASSWORD
        ? new ApiError('pdfLocked')
        : damagedPdf();
    }
    const pageCount = pdfium.FPDF_GetPageCount(document);
    if (pageCount < 1) throw damagedPdf();
    if (pageCount > MAX_PDF_PAGES) {
      throw new ApiError('pdfTooLong', {
        message: `That PDF has ${pageCount} pages, and at most ${MAX_PDF_PAGES} are taken. Choose a shorter one, or photograph the page`,
      });
    }
    return await work({
      pageCount,
      withPage(number, use) {
        if (number > pageCount) throw new ApiError('notFound');
        const page = loadPage(pdfium, document, number);
        try {
          return use(page);
        } finally {
          pdfium.FPDF_ClosePage(page.handle);
        }
      },
    });
  } finally {
    if (document) pdfium.FPDF_CloseDocument(document);
    pdfium.pdfium.wasmExports.free(address);
  }
}
