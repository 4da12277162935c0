import { documentsApi, SIDES, type PilotDocument, type Side } from '../../api/documents';
import { ApiError } from '../../api/errors';
import { withSave } from '../../documents/saves';
import { imageRefOf } from '../../documents/scans';
import type { Confirmed } from '../mirror';
import type { LocalFile } from '../ports';
import type { DocumentWrite } from '../writes';
import { changing, creating, target, type Rules, type Sending, type View } from './rule';

const isMedical = ({ type }: PilotDocument) => type === 'medical';

/** Until it is sent, a file's name on the device stands as the document's `imageRef`. */
function showSave(
  { kind, subjectId: id, fields, files, queuedAt, refusal }: DocumentWrite,
  view: View,
) {
  if (kind === 'addDocument' && view.documents.some((document) => document.id === id)) return;
  const waitingScans = {
    ...(files.front && { imageRef: files.front, pdfPages: null }),
    ...(files.back && { backImageRef: files.back }),
  };
  view.documents = withSave(view.documents, { ...fields, id }, queuedAt).map((document) =>
    document.id === id ? { ...document, ...waitingScans } : document,
  );
  if (fields.consent?.after === view.consent.withdrawnAt && !refusal) {
    view.consent = { ...view.consent, givenAt: view.consent.givenAt ?? queuedAt };
  }
}

async function sendSave(
  write: DocumentWrite,
  { files, mirror: { consent } }: Sending,
  call: (attachments: Partial<Record<Side, LocalFile>>) => Promise<PilotDocument>,
): Promise<Confirmed> {
  const attachments: Partial<Record<Side, LocalFile>> = {};
  for (const side of SIDES) {
    const name = write.files[side];
    if (!name) continue;
    attachments[side] = await files.find(name);
    if (attachments[side]) continue;
    const message = 'Its photo is no longer on this device. Take it again';
    throw new ApiError('fileUnreadable', { message });
  }

  const document = await call(attachments);
  for (const side of SIDES) {
    const [name, imageRef] = [write.files[side], imageRefOf(document, side)];
    // The server may have turned an unread photo. That one, like one with no room, is fetched later.
    if (!name || !imageRef || write.fields.unread?.includes(side)) continue;
    await Promise.allSettled([files.keepAs(name, imageRef)]);
  }
  const givenAt = consent.givenAt ?? (isMedical(document) ? write.queuedAt : null);
  return { documents: [document], consent: { ...consent, givenAt } };
}

export const DOCUMENT_RULES: Rules<DocumentWrite['kind'] | 'deleteDocument' | 'withdrawConsent'> = {
  addDocument: {
    topic: 'documents',
    action: 'create',
    show: showSave,
    send: (write, sending) =>
      sendSave(write, sending, (attachments) =>
        sending.client(documentsApi.create, { ...creating(write), attachments }),
      ),
  },
  editDocument: {
    topic: 'documents',
    action: 'edit',
    show: showSave,
    send: (write, sending) =>
      sendSave(write, sending, (attachments) =>
        sending.client(documentsApi.update, { ...changing(write), attachments }),
      ),
  },
  deleteDocument: {
    topic: 'documents',
    action: 'delete',
    show({ subjectId }, view) {
      view.documents = view.documents.filter(({ id }) => id !== subjectId);
    },
    send: (write, { client }) =>
      client(documentsApi.remove, target(write)).then(() => ({ deletedIds: [write.subjectId] })),
  },
  withdrawConsent: {
    topic: 'documents',
    action: 'delete',
    show({ queuedAt }, view) {
      view.documents = view.documents.filter((document) => !isMedical(document));
      view.consent = { givenAt: null, withdrawnAt: queuedAt };
    },
    async send({ queuedAt }, { client, mirror }) {
      await client(documentsApi.withdrawConsent, { query: { askedAt: queuedAt } });
      const deletedIds = mirror.documents.filter(isMedical).map(({ id }) => id);
      return { deletedIds, consent: { givenAt: null, withdrawnAt: queuedAt } };
    },
  },
};
