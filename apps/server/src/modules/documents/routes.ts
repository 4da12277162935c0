import { documentsApi } from '@tandem/core/api/documents';
import { onlyRow, wholeList } from '../../adapters/database/rows';
import { isPdf } from '../../adapters/images';
import type { Api } from '../../http/api';
import type { Services } from '../../services';
import { consentOf, giveConsent, withdrawConsent } from './consent';
import { scanIntake } from './incoming-scans';
import { findDocument, listDocuments, removeDocument } from './queries';
import { saveChanges, saveNew } from './saving';
import { readScan, replaceScan } from './scans';

export function documentRoutes(api: Api, { keys, reader }: Services): void {
  api.serve(documentsApi.list, async ({ db }) => wholeList(await listDocuments(db)));
  api.serve(documentsApi.get, ({ db, params }) => findDocument(db, params.id));
  api.serveHeavy(documentsApi.create, async ({ body, attachments, transact, ...request }) => {
    const scans = await scanIntake(reader, request).takeAll(attachments, body.unread);
    return transact((call) => saveNew(call, keys.scans, body, scans));
  });
  api.serveHeavy(documentsApi.update, async ({ body, attachments, transact, ...request }) => {
    const scans = await scanIntake(reader, request).takeAll(attachments, body.unread);
    return transact((call) => saveChanges(call, keys.scans, { ...body, ...request.params }, scans));
  });
  api.serve(documentsApi.remove, (call) => removeDocument(call, call.params.id));

  api.serveHeavy(documentsApi.putImage, async ({ params, query, image, transact, ...request }) => {
    const scan = await scanIntake(reader, request).take(query.side, image);
    const place = { documentId: params.id, ...query };
    return transact(({ db }) => replaceScan(db, keys.scans, place, scan));
  });
  api.serve(documentsApi.image, async ({ db, params, query }) => {
    const body = await readScan(db, keys.scans, { documentId: params.id, ...query });
    // Saved and not opened, since a PDF can hold scripts.
    if (isPdf(body)) return { body, mediaType: 'application/pdf', fileName: 'document.pdf' };
    return { body, mediaType: 'image/jpeg' };
  });
  api.serveHeavy(documentsApi.page, async ({ params, query: { page }, caller, transact }) => {
    const place = { documentId: params.id, side: 'front' } as const;
    const front = await transact(({ db }) => readScan(db, keys.scans, place));
    if (!isPdf(front)) return { body: onlyRow([front].slice(page - 1)) };
    return { body: onlyRow((await reader.renderPdf(caller.id, front, [page])).pages) };
  });
  api.serve(documentsApi.removeImage, ({ db, params, query }) =>
    replaceScan(db, keys.scans, { documentId: params.id, ...query }, null),
  );

  api.serve(documentsApi.consent, ({ db }) => consentOf(db));
  api.serve(documentsApi.giveConsent, giveConsent);
  api.serve(documentsApi.withdrawConsent, (call) => withdrawConsent(call, call.query.askedAt));
}
