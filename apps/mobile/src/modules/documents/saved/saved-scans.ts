import { documentsApi, type PilotDocument, SIDES } from '@tandem/core/api/documents';
import {
  documentName,
  documentPage,
  imageRefOf,
  pagesOf,
  type ScanPage,
} from '@tandem/core/documents';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { shareFile } from '@/adapters/files/files';
import { sharePdf } from '@/adapters/files/print';
import { bytesOf, dataAddressOf, photoStore } from '@/adapters/storage/photo-store';
import { currentProfile } from '@/data/account';
import { queryClient } from '@/data/cache';
import { callInBackground } from '@/data/client';
import { waitingPhotos } from '../drafts/store';

const savedPhotos = () => photoStore(currentProfile().id, 'saved');

/** A scan that waits in the outbox has its file's name for a reference, and no pages yet. */
export const isUnsentPdf = (imageRef: string | null) => imageRef?.endsWith('.pdf') === true;

export const hasPdf = ({ pdfPages, imageRef }: PilotDocument) =>
  Boolean(pdfPages) || isUnsentPdf(imageRef);

/** From the device's own copy where there is one. */
function fileQuery(name: string, download: () => Promise<Uint8Array>) {
  return queryOptions({
    queryKey: ['scan', name],
    queryFn: async () =>
      (await savedPhotos().find(name)) ??
      (await waitingPhotos().find(name)) ??
      savedPhotos().put(name, await download()),
    staleTime: Infinity,
  });
}

function pageQuery({ id }: PilotDocument, { imageRef, side, pdfPage }: ScanPage) {
  const params = { id };
  return pdfPage
    ? fileQuery(`${imageRef}-page-${pdfPage}`, () =>
        callInBackground(documentsApi.page, { params, query: { page: pdfPage } }),
      )
    : fileQuery(imageRef, () => callInBackground(documentsApi.image, { params, query: { side } }));
}

function pdfQuery({ id, imageRef }: PilotDocument) {
  return fileQuery(isUnsentPdf(imageRef) ? `${imageRef}` : `${imageRef}.pdf`, () =>
    callInBackground(documentsApi.image, { params: { id }, query: {} }),
  );
}

export const useScan = (document: PilotDocument, page: ScanPage) =>
  useQuery(pageQuery(document, page));

export const fetchScan = (document: PilotDocument, page: ScanPage) =>
  queryClient.fetchQuery(pageQuery(document, page));

export async function forgetStaleScans(documents: readonly PilotDocument[]) {
  const wanted = documents.flatMap((one) => SIDES.flatMap((side) => imageRefOf(one, side) ?? []));
  await savedPhotos().removeWhere((name) => !wanted.some((ref) => name.startsWith(ref)));
}

/** Fetches the scans that the device lacks, so that they open and can be shared with no signal. */
export async function copyScans(documents: readonly PilotDocument[]) {
  for (const document of documents) {
    for (const page of pagesOf(document))
      await queryClient.prefetchQuery(pageQuery(document, page));
    if (document.pdfPages) await queryClient.prefetchQuery(pdfQuery(document));
  }
}

/** A PDF goes as it came. Photos are laid out on one page. */
export async function shareAsPdf(document: PilotDocument) {
  const holder = currentProfile().name;
  if (hasPdf(document)) {
    const content = await bytesOf(await queryClient.fetchQuery(pdfQuery(document)));
    const name = `${documentName(document)} ${holder}.pdf`;
    return shareFile({ name, mediaType: 'application/pdf', content });
  }
  const scans = pagesOf(document).map(async (page) =>
    dataAddressOf(await fetchScan(document, page)),
  );
  await sharePdf(documentPage(document, holder, await Promise.all(scans)));
}
