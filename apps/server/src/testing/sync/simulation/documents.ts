import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { documentsApi, type DocumentFields, type Side } from '@tandem/core/api/documents';
import type { Phone } from '../phone';
import { photoOfWidth, photosOnServer } from '../photos';
import { sortedIds, write, type Action, type Run } from './run';

interface Expected {
  fields: DocumentFields;
  photos: Partial<Record<Side, number>>;
  /** The last withdrawal that the phone knew of when the pilot saved it. */
  knownWithdrawal: string;
}

/** What a pilot does to documents, photos and consent, and what the server must then hold. */
export function documentWork({ below, percent, pick, tally, phones, observer }: Run) {
  const expected = new Map<string, Expected>();
  /** For each consent, the last withdrawal that its phone knew of. */
  const consents: string[] = [];
  let lastWithdrawal = '';
  let counter = 16;

  /** Some document that the phone shows, found by the order of saving so that a seed repeats. */
  function someDocument(phone: Phone) {
    return pick(phone.logbook().documents.toSorted((a, b) => Number(a.number) - Number(b.number)));
  }

  async function photograph(phone: Phone, sides: Side[]) {
    const files: Partial<Record<Side, string>> = {};
    const photos: Expected['photos'] = {};
    for (const side of sides) {
      photos[side] = ++counter;
      files[side] = phone.photograph(await photoOfWidth(counter));
      tally.photos++;
    }
    return { files, photos };
  }

  async function add(phone: Phone) {
    const { files, photos } = await photograph(phone, percent(30) ? ['front', 'back'] : ['front']);
    const renewed = percent(30) ? someDocument(phone) : undefined;
    const type = renewed?.type ?? (percent(50) ? 'medical' : 'licence');
    const { givenAt, withdrawnAt } = phone.logbook().consent;
    const consent = type === 'medical' && !givenAt ? { after: withdrawnAt } : undefined;
    const subjectId = randomUUID();
    const typed = { type, number: String(++counter), expiresOn: '2030-01-01' };
    const fields = { ...typed, renewsId: renewed?.id, consent };
    await write(phone, { kind: 'addDocument', subjectId, fields, files }, () => {
      expected.set(subjectId, { fields: typed, photos, knownWithdrawal: withdrawnAt ?? '' });
      if (consent) consents.push(withdrawnAt ?? '');
      tally.documents++;
    });
  }

  /** Each phone edits a field and a side of its own, so that there is one right outcome. */
  async function edit(phone: Phone) {
    const subjectId = someDocument(phone)?.id;
    if (!subjectId) return;
    const isFirst = phone === phones[0];
    const fields = isFirst
      ? { title: `Title ${below(1000)}` }
      : { expiresOn: `20${31 + below(9)}-01-01` };
    const { files, photos } = await photograph(
      phone,
      percent(50) ? [isFirst ? 'front' : 'back'] : [],
    );
    await write(phone, { kind: 'editDocument', subjectId, fields, files }, () => {
      Object.assign(expected.get(subjectId)?.fields ?? {}, fields);
      Object.assign(expected.get(subjectId)?.photos ?? {}, photos);
      tally.edits++;
    });
  }

  async function remove(phone: Phone, subjectId = someDocument(phone)?.id) {
    if (!subjectId) return;
    await write(phone, { kind: 'deleteDocument', subjectId }, () => {
      expected.delete(subjectId);
      tally.deletes++;
    });
  }

  async function withdraw(phone: Phone) {
    const { consent, documents } = phone.logbook();
    if (!consent.givenAt) return;
    await write(phone, { kind: 'withdrawConsent', subjectId: observer.id }, () => {
      for (const { id, type } of documents) if (type === 'medical') expected.delete(id);
      lastWithdrawal = phone.logbook().consent.withdrawnAt ?? '';
      tally.withdrawals++;
    });
  }

  /** A withdrawal that its phone had not heard of may take a medical, and nothing else may. */
  function mayBeWithdrawn(id: string) {
    const { fields, knownWithdrawal = '' } = expected.get(id) ?? {};
    return !fields || (fields.type === 'medical' && knownWithdrawal < lastWithdrawal);
  }

  async function discardRefusedMedicals(phone: Phone): Promise<void> {
    await phone.sync.send();
    const refused = [...phone.logbook().unsent].find(([, unsent]) => unsent.refused);
    if (!refused) return;
    const [id, unsent] = refused;
    assert.equal(unsent.refused?.refusal?.code, 'consentRequired');
    assert(mayBeWithdrawn(id), 'a medical was refused despite its consent');
    await remove(phone, id);
    return discardRefusedMedicals(phone);
  }

  async function check() {
    const { items: documents } = await observer.call(documentsApi.list);
    const consent = await observer.call(documentsApi.consent);
    const kept = sortedIds(documents);
    const due = [...expected.keys()].filter((id) => kept.includes(id) || !mayBeWithdrawn(id));
    assert.deepEqual(kept, due.sort(), 'documents lost, doubled or back from the dead');
    assert.equal(consent.withdrawnAt ?? '', lastWithdrawal, 'a withdrawal was lost');
    assert(!consent.givenAt || consents.includes(lastWithdrawal), 'a withdrawal was undone');
    for (const document of documents) {
      const { fields, photos } = expected.get(document.id) ?? {};
      assert.deepEqual(document, { ...document, ...fields }, 'an edit was lost');
      assert.deepEqual(await photosOnServer(observer, document), photos, 'a photo was lost');
    }
    for (const phone of phones) {
      assert.deepEqual(phone.logbook().documents, documents, 'a phone disagrees with the server');
      assert.deepEqual(phone.logbook().consent, consent, 'a phone disagrees with the server');
    }
  }

  const actions: Action[] = [
    [5, add],
    [3, edit],
    [1, remove],
    [2, withdraw],
  ];
  return { actions, discardRefusedMedicals, check };
}
