import { documentsApi } from '@tandem/core/api/documents';
import { wholeList } from '../../adapters/database/rows';
import { damagedPhoto, encodeScan, openPhoto } from '../../adapters/images';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { consentOf, giveConsent, withdrawConsent } from './consent';
import { findDocument, listDocuments, removeDocument } from './queries';
import { saveChanges, saveNew } from './saving';
import { readScan, replaceScan } from './scans';

export function documentRoutes(api: Api, { keys }: Services): void {
  api.serve(documentsApi.list, async ({ db }) => wholeList(await listDocuments(db)));
  api.serve(documentsApi.get, ({ db, params }) => findDocument(db, params.id));
  api.serve(documentsApi.create, (call) => saveNew(call, keys.scans, call.body, {}));
  api.serve(documentsApi.update, (call) =>
    saveChanges(call, keys.scans, { ...call.body, ...call.params }, {}),
  );
  api.serve(documentsApi.remove, ({ db, params }) => removeDocument(db, params.id));

  // The whole photo is decoded before anything is written, so a damaged one replaces nothing.
  api.serveSlow(documentsApi.putImage, async ({ params, query, image, transact }) => {
    const jpeg = await encodeScan(openPhoto(image)).catch(damagedPhoto);
    const place = { documentId: params.id, ...query };
    return transact(({ db }) =>
      replaceScan(db, keys.scans, place, { content: jpeg, pdfPages: null }),
    );
  });
  api.serve(documentsApi.image, async ({ db, params, query }) => ({
    body: await readScan(db, keys.scans, { documentId: params.id, ...query }),
  }));
  api.serve(documentsApi.page, async ({ db, params }) => ({
    body: await readScan(db, keys.scans, { documentId: params.id, side: 'front' }),
  }));
  api.serve(documentsApi.removeImage, ({ db, params, query }) =>
    replaceScan(db, keys.scans, { documentId: params.id, ...query }, null),
  );

  api.serve(documentsApi.consent, ({ db }) => consentOf(db));
  api.serve(documentsApi.giveConsent, giveConsent);
  api.serve(documentsApi.withdrawConsent, (call) => withdrawConsent(call, call.query.askedAt));
}
