import { type DocumentFields, type Side, SIDES } from '@tandem/core/api/documents';
import { documentForm } from '@tandem/core/documents';
import { changesBetween } from '@tandem/core/fields';
import { bytesOf } from '@/adapters/storage/photo-store';
import { deviceFull } from '@/adapters/storage/storage';
import { newId } from '@/adapters/system/ids';
import { currentLogbook, queueWrite } from '@/modules/sync';
import { changesSide, type Draft, isPdf, newScanOf, scanOf } from './draft';
import { finishedFileOf } from './pictures';
import { agreesToReading } from './reading-agreement';
import { allDrafts, dropDraft, waitingPhotos } from './store';

/** Copies, so that the outbox and the draft never delete one another's files. */
async function filesFor(draft: Draft) {
  const files: Partial<Record<Side, string>> = {};
  for (const side of SIDES) {
    const scan = scanOf(draft, side);
    if (!scan || !changesSide(draft, side)) continue;
    const name = isPdf(scan) ? `${newId()}.pdf` : newId();
    const bytes = await bytesOf(await finishedFileOf(scan));
    await waitingPhotos().put(name, bytes).catch(deviceFull);
    files[side] = name;
  }
  return files;
}

/** What goes with the fields. Consent names the last withdrawal known, so that it undoes no later one. */
async function optionsOf(draft: Draft, hasFiles: boolean) {
  const { consent, unsent } = currentLogbook();
  const consents = draft.values.type === 'medical' && draft.values.consents;
  // A save that mends a refused one says anew what is unread, since the pilot has now looked.
  const saysUnread = hasFiles || unsent.get(draft.id)?.refused;
  const unread = SIDES.filter((side) => newScanOf(draft, side)?.reading === null);
  return {
    ...(consents && { consent: { after: draft.savedAt ? null : consent.withdrawnAt } }),
    ...(saysUnread && { unread: (await agreesToReading()) ? unread : [] }),
  };
}

/** Hands a draft to the outbox. An edit sends only `changes`. */
export async function queueDraft(
  draft: Draft,
  all: DocumentFields,
  changes?: Partial<DocumentFields>,
) {
  const { id: subjectId, isEdit, renewsId, savedAt } = draft;
  const files = await filesFor(draft);
  const options = await optionsOf(draft, Object.keys(files).length > 0);
  // The app may have stopped halfway through a save, or another browser tab may have made it.
  if (!isEdit && !currentLogbook().documents.some(({ id }) => id === subjectId)) {
    const fields = { ...all, ...options, renewsId };
    return queueWrite({ kind: 'addDocument', subjectId, fields, files }, savedAt);
  }
  const removeScans = SIDES.filter((side) => draft.scans[side] === 'removed');
  const fields = {
    ...(isEdit ? changes : all),
    ...options,
    ...(removeScans[0] && { removeScans }),
  };
  await queueWrite({ kind: 'editDocument', subjectId, fields, files }, savedAt);
}

/** Format 1 sent the fields before the photos, so the server may have the one without the other. */
export async function queueWaitingDrafts() {
  const form = documentForm({ hasConsented: true });
  for (const draft of allDrafts()) {
    const all = draft.savedAt && form.safeParse(draft.values).data;
    if (!all) continue;
    if (!draft.isEdit) await queueDraft({ ...draft, scans: {} }, all);
    await queueDraft(draft, all, changesBetween(form, { ...draft.start }, { ...draft.values }));
    await dropDraft(draft.id);
  }
}
