import { documentsApi, type PilotDocument, type Side, SIDES } from '@tandem/core/api/documents';
import { documentPage, imageRefOf } from '@tandem/core/documents';
import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import { dataAddressOf, photoStore } from '@/adapters/storage/photo-store';
import { sharePdf } from '@/adapters/files/print';
import { currentProfile } from '@/data/account';
import { queryClient } from '@/data/cache';
import { callInBackground } from '@/data/client';

const savedPhotos = () => photoStore(currentProfile().id, 'saved');

function scanQuery(document: PilotDocument, side: Side) {
  const imageRef = imageRefOf(document, side);
  async function load(name: string) {
    const store = savedPhotos();
    const request = { params: { id: document.id }, query: { side } };
    return (
      (await store.find(name)) ??
      store.put(name, await callInBackground(documentsApi.image, request))
    );
  }
  return queryOptions({
    queryKey: ['scan', imageRef],
    queryFn: imageRef ? () => load(imageRef) : skipToken,
    staleTime: Infinity,
  });
}

/** From the phone's own copy where there is one. */
export const useScan = (document: PilotDocument, side: Side) => useQuery(scanQuery(document, side));

export const scannedSides = (document: PilotDocument) =>
  SIDES.filter((side) => imageRefOf(document, side));

export async function forgetStaleScans(documents: readonly PilotDocument[]) {
  const wanted = documents.flatMap((document) => SIDES.map((side) => imageRefOf(document, side)));
  await savedPhotos().removeWhere((name) => !wanted.includes(name));
}

/** Fetches the scans that the phone lacks, so that they open with no signal. */
export async function copyScans(documents: readonly PilotDocument[]) {
  for (const document of documents) {
    for (const side of scannedSides(document)) {
      await queryClient.prefetchQuery(scanQuery(document, side));
    }
  }
}

export async function shareAsPdf(document: PilotDocument) {
  const scans = scannedSides(document).map(async (side) =>
    dataAddressOf(await queryClient.fetchQuery(scanQuery(document, side))),
  );
  await sharePdf(documentPage(document, currentProfile().name, await Promise.all(scans)));
}
