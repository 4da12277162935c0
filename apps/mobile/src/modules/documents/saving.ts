import { type DocumentFields, documentsApi, SIDES } from '@tandem/core/api/documents';
import { isApiError } from '@tandem/core/api/errors';
import pLimit from 'p-limit';
import { shallow } from 'zustand/shallow';
import { call } from '@/data/api';
import { callInBackground } from '@/data/client';
import { now } from '@/data/clock';
import { describeFailure, isOffline } from '@/theme/feedback/failure';
import { scanOf } from './draft-photos';
import {
  allDrafts,
  changeDraft,
  type Draft,
  dropDraft,
  findDraft,
  isStillStored,
  type Save,
} from './drafts';
import { showSaved } from './use-documents';

const oneAtATime = pLimit(1);

/** Drafts whose form is on the screen. They are not sent from under the pilot's fingers. */
export const openDraftIds = new Set<string>();

async function sendFields(client: typeof call, draft: Draft, { fields, queuedAt }: Save) {
  const { id, isEdit, renewsId, values } = draft;
  if (fields.type === 'medical' && values.consents) await client(documentsApi.giveConsent);
  if (!isEdit) {
    const body = { ...fields, id, renewsId };
    const created = await client(documentsApi.create, { body, queuedAt });
    // An earlier try may have made the document before the pilot changed a field.
    if (shallow(created, { ...created, ...fields })) return created;
  }
  return client(documentsApi.update, { params: { id }, body: fields, queuedAt });
}

/** Every step may be repeated, so a try that breaks off anywhere is simply made again. */
async function sendDraft(client: typeof call, draft: Draft, save: Save) {
  const params = { id: draft.id };
  let document = await sendFields(client, draft, save);
  for (const side of SIDES) {
    const photo = draft.photos[side];
    const query = { side };
    if (photo === 'removed') {
      await client(documentsApi.removeImage, { params, query });
      document = await client(documentsApi.get, { params });
    } else if (photo) {
      const upload = { params, query, image: await scanOf(photo), queuedAt: save.queuedAt };
      document = await client(documentsApi.putImage, upload);
    }
  }
  showSaved(document);
}

/** With no connection the draft stays pending. Any other failure is the form's to show. */
export function saveDraft(id: string, fields: DocumentFields) {
  return oneAtATime(async () => {
    const draft = findDraft(id);
    if (!draft) return 'saved';
    const save = { fields, queuedAt: draft.pending?.queuedAt ?? now().toISOString() };
    try {
      await sendDraft(call, draft, save);
      await dropDraft(id);
      return 'saved';
    } catch (error) {
      if (!isOffline(error)) throw error;
      await changeDraft(id, () => ({ pending: save, refusal: null }));
      return 'pending';
    }
  });
}

function mayPass(error: unknown) {
  if (isOffline(error) || isApiError(error, 'signedOut', 'tooManyRequests')) return true;
  return isApiError(error) && error.status >= 500;
}

async function sendIfPending(id: string) {
  const draft = findDraft(id);
  if (!draft?.pending || openDraftIds.has(id)) return;
  if (!(await isStillStored(id))) return dropDraft(id);
  try {
    await sendDraft(callInBackground, draft, draft.pending);
    // An upload can take minutes, and what the pilot does to the draft meanwhile must not be lost.
    if (findDraft(id) === draft && !openDraftIds.has(id)) await dropDraft(id);
  } catch (error) {
    if (mayPass(error)) return;
    await changeDraft(id, () => ({ pending: null, refusal: describeFailure(error) }));
  }
}

export function sendPendingDrafts() {
  return oneAtATime(async () => {
    for (const { id } of allDrafts()) await sendIfPending(id);
  });
}
