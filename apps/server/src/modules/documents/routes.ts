import { documentsApi } from '@tandem/core/api/documents';
import { wholeList } from '../../adapters/database/rows';
import { damagedPhoto, encodeScan, openPhoto } from '../../adapters/images';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { consentOf, giveConsent, withdrawConsent } from './consent';
import {
  createDocument,
  findDocument,
  listDocuments,
  removeDocument,
  updateDocument,
} from './queries';
import { keepScan, readScan, removeScan } from './scans';

export function documentRoutes(api: Api, { keys }: Services): void {
  api.serve(documentsApi.list, async ({ db }) => wholeList(await listDocuments(db)));
  api.serve(documentsApi.get, ({ db, params }) => findDocument(db, params.id));
  api.serve(documentsApi.create, (call) => createDocument(call, call.body));
  api.serve(documentsApi.update, ({ db, params, body }) => updateDocument(db, params.id, body));
  api.serve(documentsApi.remove, ({ db, params }) => removeDocument(db, params.id));

  // The whole photo is decoded before anything is written, so a damaged one replaces nothing.
  api.serveSlow(documentsApi.putImage, async ({ params, query, image, transact }) => {
    const jpeg = await encodeScan(openPhoto(image)).catch(damagedPhoto);
    const place = { documentId: params.id, ...query };
    return transact(({ db }) => keepScan(db, keys.scans, place, jpeg));
  });
  api.serve(documentsApi.image, async ({ db, params, query }) => ({
    body: await readScan(db, keys.scans, { documentId: params.id, ...query }),
  }));
  api.serve(documentsApi.removeImage, ({ db, params, query }) =>
    removeScan(db, { documentId: params.id, ...query }),
  );

  api.serve(documentsApi.consent, ({ db }) => consentOf(db));
  api.serve(documentsApi.giveConsent, giveConsent);
  api.serve(documentsApi.withdrawConsent, ({ db }) => withdrawConsent(db));
}
