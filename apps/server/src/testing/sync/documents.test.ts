import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { documentsApi } from '@tandem/core/api/documents';
import { ApiError } from '@tandem/core/api/errors';
import { currentDocuments } from '@tandem/core/documents';
import { standInForSuite } from '../suite';
import { offlinePhone, refusals } from './offline-phone';
import { GOOD_SIGNAL, NO_SIGNAL } from './phone';
import { photoOfWidth, photosOnServer } from './photos';

const server = await standInForSuite();

const LICENCE = { type: 'licence', number: 'SI-1042', expiresOn: '2028-03-31' };
const FIRST_MEDICAL = { ...LICENCE, type: 'medical', consent: { after: null } };

async function offlineScanner() {
  const scene = await offlinePhone(server);
  const { phone, pilot } = scene;
  async function save(kind, subjectId, fields, width?) {
    const files = width ? { front: phone.photograph(await photoOfWidth(width)) } : {};
    await phone.sync.add({ kind, subjectId, fields, files });
    return subjectId;
  }
  return {
    ...scene,
    scan: (fields, width = 40) => save('addDocument', randomUUID(), fields, width),
    edit: (id, fields, width?) => save('editDocument', id, fields, width),
    withdraw: () => phone.sync.add({ kind: 'withdrawConsent', subjectId: pilot.id }),
    async seed(fields = LICENCE) {
      const saved = await pilot.call(documentsApi.create, {
        body: { id: randomUUID(), ...fields },
      });
      await scene.catchUp();
      return saved.id;
    },
    async onServer() {
      const { items } = await pilot.call(documentsApi.list);
      return Promise.all(
        items.map(async (each) => ({ ...each, ...(await photosOnServer(pilot, each)) })),
      );
    },
  };
}

/** The server takes each call, and its reply never arrives. */
const LOST_REPLIES = (pass) => pass().then(() => Promise.reject(new ApiError('timeout')));

describe('a saved document', () => {
  test('waits through a database that is down and a restart, and holds up no flight', async () => {
    const { phone, site, scan, seed, reconnect, onServer } = await offlineScanner();
    const id = await scan({ ...LICENCE, expiresOn: '2030-03-31', renewsId: await seed() });
    await phone.log(site.id);
    server.faults.failNext(documentsApi.create, 'unavailable', 100);
    await reconnect();
    await phone.restart();
    expect([...phone.logbook().unsent.keys()]).toEqual([id]);
    expect(phone.logbook().flights).toHaveLength(1);
    expect(refusals(phone)).toEqual([]);
    expect(currentDocuments(phone.logbook().documents)).toMatchObject([{ id }]);

    server.faults.clear();
    await phone.sync.send();
    expect(currentDocuments(await onServer())).toMatchObject([{ id, front: 40 }]);
  });

  test('is there with its photo after a restart, though the list was never fetched again', async () => {
    const { phone, scan } = await offlineScanner();
    phone.network = (pass, endpoint) =>
      endpoint.method === 'GET' ? NO_SIGNAL(pass, endpoint) : pass();
    const id = await scan(LICENCE);
    await phone.sync.send();
    await phone.restart();
    const { documents, unsent } = phone.logbook();
    expect(documents).toMatchObject([{ id, ...LICENCE }]);
    expect(unsent.size).toBe(0);
    expect(phone.files).toEqual({ waiting: new Map(), saved: new Set([documents[0].imageRef]) });
  });

  test('stays in the outbox while a full device cannot store its result', async () => {
    const { phone, scan, reconnect, onServer } = await offlineScanner();
    const id = await scan(LICENCE);
    phone.beforeStoring = (name) => {
      if (name) throw new Error('database or disk is full');
    };
    await reconnect();
    phone.network = NO_SIGNAL;
    await phone.restart();
    expect(phone.logbook().documents).toMatchObject([{ id }]);

    phone.beforeStoring = () => undefined;
    await reconnect();
    await phone.restart();
    expect(phone.sync.state().writes).toEqual([]);
    expect(await onServer()).toMatchObject([{ id, front: 40 }]);
  });

  test('can be changed or discarded after the server took it unanswered', async () => {
    const { phone, scan, edit, seed, reconnect, onServer } = await offlineScanner();
    const old = await seed();
    phone.network = LOST_REPLIES;
    const discarded = await scan({ ...LICENCE, renewsId: old });
    await phone.sync.send();
    expect(await onServer()).toHaveLength(2);
    await phone.sync.add({ kind: 'deleteDocument', subjectId: discarded });
    expect(phone.files.waiting.size).toBe(0);
    await reconnect();
    expect(await onServer()).toMatchObject([{ id: old }]);

    phone.network = LOST_REPLIES;
    const changed = await scan({ ...LICENCE, expiresOn: '2030-03-31' });
    await phone.sync.send();
    await edit(changed, { seriesId: old, number: 'SI-2077' }, 50);
    await reconnect();
    expect(currentDocuments(await onServer())).toMatchObject([
      { id: changed, seriesId: old, number: 'SI-2077', front: 50 },
    ]);
  });

  test('joins a series before it is sent only if the server will let it', async () => {
    const { phone, scan, seed, reconnect, onServer } = await offlineScanner();
    const renewsId = await seed();
    await scan({ ...LICENCE, renewsId });
    const other = await scan({ ...LICENCE, type: 'insurance', renewsId });
    const seriesOf = (documents) => documents.map(({ seriesId }) => seriesId).sort();
    const series = [renewsId, renewsId, other].sort();
    expect(seriesOf(phone.logbook().documents)).toEqual(series);
    await reconnect();
    expect(seriesOf(await onServer())).toEqual(series);
  });

  test('with a damaged photo is refused whole, and a retake mends it', async () => {
    const { phone, edit, reconnect, onServer } = await offlineScanner();
    const subjectId = randomUUID();
    const files = {
      front: phone.photograph(Uint8Array.of(1, 2, 3)),
      back: phone.photograph(await photoOfWidth(30)),
    };
    await phone.sync.add({ kind: 'addDocument', subjectId, fields: LICENCE, files });
    await reconnect();
    expect(refusals(phone)).toEqual(['notAnImage']);
    expect(await onServer()).toEqual([]);

    await edit(subjectId, {}, 50);
    await phone.sync.send();
    expect(await onServer()).toMatchObject([{ front: 50, back: 30 }]);
    expect(phone.files.waiting.size).toBe(0);
  });

  test("keeps another device's correction, and tells of its deletion", async () => {
    const { phone, pilot, edit, seed, reconnect, onServer } = await offlineScanner();
    const [corrected, deleted] = [await seed(), await seed()];
    for (const id of [corrected, deleted]) await edit(id, { title: 'Tandem' });
    await pilot.call(documentsApi.update, {
      params: { id: corrected },
      body: { expiresOn: '2029-01-01' },
    });
    await pilot.call(documentsApi.remove, { params: { id: deleted } });
    await reconnect();
    expect(await onServer()).toMatchObject([{ title: 'Tandem', expiresOn: '2029-01-01' }]);
    expect(phone.logbook().documents).toHaveLength(1);
    expect(phone.sync.state().notes).toMatchObject([
      { message: '“Licence” had been deleted on another device.' },
    ]);
  });
});

describe('consent', () => {
  test('given offline does not undo a later withdrawal, and can be given again', async () => {
    const { phone, pilot, scan, edit, reconnect, onServer } = await offlineScanner();
    const id = await scan(FIRST_MEDICAL);
    await pilot.call(documentsApi.giveConsent);
    await pilot.call(documentsApi.withdrawConsent, { query: {} });
    await reconnect();
    const { consent } = phone.logbook();
    expect(refusals(phone)).toEqual(['consentRequired']);
    expect(await onServer()).toEqual([]);
    expect(consent).toEqual({ givenAt: null, withdrawnAt: expect.any(String) });

    await edit(id, { consent: { after: consent.withdrawnAt } });
    await phone.sync.send();
    expect(await onServer()).toMatchObject([{ id, front: 40 }]);
  });

  test('given with a medical that is then discarded still covers the next', async () => {
    const { phone, scan, reconnect, onServer } = await offlineScanner();
    const discarded = await scan(FIRST_MEDICAL);
    const id = await scan({ ...LICENCE, type: 'medical', consent: undefined });
    await phone.sync.add({ kind: 'deleteDocument', subjectId: discarded });
    await reconnect();
    expect(await onServer()).toMatchObject([{ id }]);
  });

  test('withdrawn offline erases waiting medicals at once, and spares one saved afterwards', async () => {
    const { phone, scan, seed, withdraw, reconnect, onServer } = await offlineScanner();
    await seed(FIRST_MEDICAL);
    await scan({ ...LICENCE, type: 'medical', number: 'MED-SECRET' });
    await withdraw();
    expect(phone.logbook().documents).toEqual([]);
    expect(phone.files.waiting.size).toBe(0);
    expect([...phone.stored.values()].join()).not.toContain('MED-SECRET');

    const id = await scan({
      ...FIRST_MEDICAL,
      consent: { after: phone.logbook().consent.withdrawnAt },
    });
    await reconnect();
    expect(await onServer()).toMatchObject([{ id }]);
  });

  test('withdrawn with a lost reply does not take a medical of a newer consent', async () => {
    const { phone, pilot, seed, withdraw, onServer } = await offlineScanner();
    await seed(FIRST_MEDICAL);
    phone.network = LOST_REPLIES;
    await withdraw();
    await phone.sync.send();
    const consent = { after: (await pilot.call(documentsApi.consent)).withdrawnAt };
    const id = await seed({ ...FIRST_MEDICAL, consent });
    phone.network = GOOD_SIGNAL;
    await phone.sync.send();
    expect(await onServer()).toMatchObject([{ id }]);
    expect(phone.logbook().documents).toMatchObject([{ id }]);
  });
});
