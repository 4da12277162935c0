import { type DocumentFields, type Side, SIDES } from '@tandem/core/api/documents';
import { documentForm } from '@tandem/core/documents';
import { changesBetween } from '@tandem/core/fields';
import { bytesOf } from '@/adapters/storage/photo-store';
import { newId } from '@/adapters/system/ids';
import { currentLogbook, queueWrite } from '@/modules/sync';
import { changesSide, type Draft, isPdf, newScanOf, scanOf } from './draft';
import { finishedFileOf } from './pictures';
import { agreesToReading } from './reading-agreement';
import { allDrafts, deviceFull, dropDraft, waitingPhotos } from './store';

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

async function unreadSides(draft: Draft) {
  if (!(await agreesToReading())) return [];
  return SIDES.filter((side) => newScanOf(draft, side)?.reading === null);
}

/** Consent names the last withdrawal that the pilot knew of, so that it undoes no later one. */
function consentIn({ values, savedAt }: Draft) {
  if (values.type !== 'medical' || !values.consents) return {};
  return { consent: { after: savedAt ? null : currentLogbook().consent.withdrawnAt } };
}

const isRefused = ({ id }: Draft) => currentLogbook().unsent.get(id)?.refused !== undefined;

/** A save that mends a refused one says anew what is unread, since the pilot has now looked. */
async function optionsOf(draft: Draft) {
  const files = await filesFor(draft);
  const hasScans = Object.keys(files).length > 0 || isRefused(draft);
  const unread = hasScans && { unread: await unreadSides(draft) };
  return { files, options: { ...consentIn(draft), ...unread } };
}

async function queueChanges(draft: Draft, changes: Partial<DocumentFields>) {
  const { files, options } = await optionsOf(draft);
  const removeScans = SIDES.filter((side) => draft.scans[side] === 'removed');
  const fields = { ...changes, ...options, ...(removeScans.length > 0 && { removeScans }) };
  if (Object.keys(fields).length === 0) return;
  await queueWrite({ kind: 'editDocument', subjectId: draft.id, fields, files }, draft.savedAt);
}

async function queueNew(draft: Draft, fields: DocumentFields) {
  const { files, options } = await optionsOf(draft);
  const body = { ...fields, ...options, renewsId: draft.renewsId };
  await queueWrite(
    { kind: 'addDocument', subjectId: draft.id, fields: body, files },
    draft.savedAt,
  );
}

/** The app may have stopped halfway through a save, or another browser tab may have made it. */
const isAlreadySaved = ({ id, isEdit }: Draft) =>
  !isEdit && currentLogbook().documents.some((document) => document.id === id);

/** Hands a draft to the outbox. An edit sends only `changes`. */
export async function saveDraft(
  draft: Draft,
  all: DocumentFields,
  changes: Partial<DocumentFields>,
) {
  if (draft.isEdit) await queueChanges(draft, changes);
  else if (isAlreadySaved(draft)) await queueChanges(draft, all);
  else await queueNew(draft, all);
  await dropDraft(draft.id);
}

/** Format 1 sent the fields before the photos, so the server may have the one without the other. */
export async function queueWaitingDrafts() {
  const form = documentForm({ hasConsented: true });
  for (const draft of allDrafts()) {
    const all = draft.savedAt && form.safeParse(draft.values).data;
    if (!all) continue;
    if (!draft.isEdit) await queueNew({ ...draft, scans: {} }, all);
    await saveDraft(draft, all, changesBetween(form, { ...draft.start }, { ...draft.values }));
  }
}
