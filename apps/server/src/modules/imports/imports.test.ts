import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { contactsApi } from '@tandem/core/api/contacts';
import { equipmentApi } from '@tandem/core/api/equipment';
import {
  CONDITIONS,
  flightsApi,
  PASSENGER_SOURCES,
  PAYMENT_METHODS,
} from '@tandem/core/api/flights';
import { importsApi } from '@tandem/core/api/imports';
import { invoicesApi } from '@tandem/core/api/invoices';
import { profileApi } from '@tandem/core/api/profile';
import { sitesApi } from '@tandem/core/api/sites';
import { statisticsApi } from '@tandem/core/api/statistics';
import { awaitsWeather, namesById } from '@tandem/core/flights';
import { recentPassengers } from '@tandem/core/reviews';
import { addEquipment } from '../../testing/equipment';
import { addFlight, addSite, flightEntry } from '../../testing/samples';
import { standInForSuite } from '../../testing/suite';
import { flights } from '../flights';
import { sampleWorkbook } from './sample-workbook';
import { flightImports } from './tables';

const server = await standInForSuite();

const TITLES = 'Datum;Vzletišče;Trajanje;Padalo;Podjetje;Telefon;Cena;Plačilo';
const ROW = '15.7.2027;Kobala;20;Gin Fuse 3;Soča Air;041 123 456;100;račun';
const csv = (...rows) => Buffer.from([TITLES, ...rows].join('\n'));
const times = (count, row) => Array.from({ length: count }, () => row);

async function signIn(profile?) {
  const pilot = await server.signIn(profile);
  const list = async (endpoint, query?) => (await pilot.call(endpoint, { query })).items;
  return Object.assign(pilot, {
    list,
    log: () => list(flightsApi.list, { limit: 500 }),
    bring: (file, query = {}) => pilot.call(importsApi.run, { file, query }),
    undo: ({ id }) => pilot.call(importsApi.undo, { params: { id } }),
    names: async () =>
      namesById(
        [...(await list(sitesApi.list)), ...(await list(contactsApi.list))],
        await list(equipmentApi.list),
      ),
  });
}

describe('importing', () => {
  test('a preview saves nothing, and the import does what it showed', async () => {
    const pilot = await signIn();
    const site = await addSite(pilot, { name: 'KOBALA' });
    const file = csv(ROW, '16.7.2027;Stol;;;;;;', '16.7.2027;;15;;;;;');
    expect(await pilot.call(importsApi.preview, { file, query: {} })).toMatchObject({
      added: 3,
      minutes: 35,
      dates: { from: '2027-07-15', to: '2027-07-16' },
      newNames: { site: ['Stol', 'Unknown site'], wing: ['Gin Fuse 3'], operator: ['Soča Air'] },
    });
    expect([...(await pilot.names()).values()]).toEqual(['KOBALA']);

    expect(await pilot.bring(file)).toMatchObject({ added: 3, alreadyThere: 0, problems: [] });
    const log = await pilot.log();
    const unknown = { timeKnown: false, price: null, paymentMethod: null, conditions: null };
    expect(log).toMatchObject([
      { ...unknown, durationMin: 15 },
      { ...unknown, durationMin: null, localDate: '2027-07-16' },
      { siteId: site.id, price: '100.00', paymentMethod: 'invoice', billedElsewhere: true },
    ]);
    expect(log.filter(awaitsWeather)).toEqual([]);
    expect(recentPassengers(log, new Date('2027-07-16'))).toEqual([]);
    const recipientOperatorId = log[2].operatorId;
    expect(await pilot.list(invoicesApi.unbilledFlights, { recipientOperatorId })).toEqual([]);
    const year = { from: '2027-01-01', to: '2027-12-31' };
    expect((await pilot.call(statisticsApi.get, { query: year })).revenue).toBe('100.00');
  });

  test('the same file adds nothing, after edits too, and with 20 more rows it adds 20', async () => {
    const pilot = await signIn();
    const file = csv(...times(3, ROW));
    const twice = await Promise.all([pilot.bring(file), pilot.bring(file)]);
    expect(twice.map(({ added }) => added).sort()).toEqual([0, 3]);

    const [flight] = await pilot.log();
    await pilot.call(flightsApi.update, {
      params: flight,
      body: { durationMin: 45, notes: 'Long' },
    });
    expect(await pilot.bring(file)).toMatchObject({ added: 0, alreadyThere: 3 });
    expect(await pilot.bring(csv(...times(23, ROW)))).toMatchObject({ added: 20, alreadyThere: 3 });
    expect(await pilot.list(importsApi.list)).toMatchObject([{ added: 20 }, { added: 3 }]);
  });

  test('a flight that was also logged by hand is not doubled, and a lost reply is given again', async () => {
    const pilot = await signIn();
    await addFlight(pilot, (await addSite(pilot)).id, { durationMin: 20 });
    const id = randomUUID();
    server.faults.failNext(importsApi.run, 'lostReply');
    await expect(pilot.bring(csv(ROW, ROW), { id })).rejects.toMatchObject({ code: 'offline' });
    expect(await pilot.bring(csv(ROW, ROW), { id })).toMatchObject({
      id,
      added: 1,
      alreadyThere: 1,
    });
    expect(await pilot.log()).toHaveLength(2);
  });

  test('one bad row adds nothing, unless it is skipped', async () => {
    const pilot = await signIn();
    const file = csv(ROW, ROW.replace('15.7.', '31.6.'));
    const problems = [{ row: 3, message: expect.stringMatching(/31\.6\.2027/) }];
    expect(await pilot.bring(file)).toMatchObject({ added: 0, problems });
    expect((await pilot.names()).size).toBe(0);
    expect(await pilot.bring(file, { skipProblems: 'true' })).toMatchObject({ added: 1, problems });
  });

  test('a failure partway, or a crash, leaves nothing', async () => {
    const pilot = await signIn();
    await server.services.database.transaction((db) =>
      db.execute(sql`alter table flights add constraint trial check (duration_min <> 777)`),
    );
    const file = csv(...times(300, ROW), ROW.replace(';20;', ';777;'));
    await expect(pilot.bring(file)).rejects.toMatchObject({ status: 500 });
    expect([await pilot.log(), [...(await pilot.names())]]).toEqual([[], []]);

    const { id } = await pilot.bring(csv(ROW));
    await server.seed((db) =>
      db.update(flightImports).set({ state: 'adding' }).where(eq(flightImports.id, id)),
    );
    await server.restart();
    expect([await pilot.log(), await pilot.list(importsApi.list)]).toEqual([[], []]);
  });

  test('an imported flight may stay incomplete when it is edited, and a logged one may not', async () => {
    const pilot = await signIn();
    await pilot.bring(csv('16.7.2027;Stol;;;;;;'));
    const [imported] = await pilot.log();
    const edit = (params, body) => pilot.call(flightsApi.update, { params, body });
    const startAt = '2027-07-18T10:00:00Z';
    expect(await edit(imported, { startAt, timeKnown: false })).toMatchObject({
      localDate: '2027-07-18',
      timeKnown: false,
      price: null,
    });
    expect((await edit(imported, { startAt })).timeKnown).toBe(true);
    await expect(
      edit(await addFlight(pilot, imported.siteId), { price: null }),
    ).rejects.toMatchObject({ fields: { price: 'Enter a number' } });
  });
});

describe('undoing', () => {
  test('takes out the flights, the names that only they use, and what the profile gave up', async () => {
    const pilot = await signIn({ openingFlights: 500, openingMinutes: 30 });
    const brought = await pilot.bring(csv(ROW, ROW.replace('Kobala', 'Stol')));
    const opening = async () => {
      const { openingFlights, openingMinutes } = await pilot.call(profileApi.get);
      return [openingFlights, openingMinutes];
    };
    await pilot.call(importsApi.deduct, { params: brought });
    await pilot.call(importsApi.deduct, { params: brought });
    expect(await opening()).toEqual([498, 0]);

    const own = await addFlight(pilot, (await pilot.log())[0].siteId);
    await pilot.undo(brought);
    expect(await pilot.log()).toEqual([own]);
    expect([...(await pilot.names()).values()]).toEqual(['Stol']);
    expect(await opening()).toEqual([500, 30]);
  });

  test('is refused while one of the flights is on an invoice', async () => {
    const pilot = await signIn();
    const brought = await pilot.bring(csv(ROW, ROW));
    const [{ id }] = await pilot.log();
    await server.seed((db) =>
      db.update(flights).set({ invoiceLineId: randomUUID() }).where(eq(flights.id, id)),
    );
    await expect(pilot.undo(brought)).rejects.toMatchObject({ code: 'flightBilled' });
    expect(await pilot.log()).toHaveLength(2);
  });
});

describe('files', () => {
  test.each([
    ['', 45488],
    ['date1904="1"', 44026],
    ['date1904="true"', 44026],
  ])("a workbook's dates, times and numbers are read as stored (%s)", async (settings, day) => {
    const pilot = await signIn();
    const row = [{ serial: day }, { serial: 0.604166666 }, 'Stol', { serial: 65 / 1440 }, 1.255];
    const file = sampleWorkbook(
      { 2024: [['Log'], [], ['Date', 'Time', 'Site', 'Duration', 'Price'], row] },
      settings,
    );
    await pilot.bring(file);
    expect(await pilot.log()).toMatchObject([
      { startAt: '2024-07-15T12:30:00.000Z', durationMin: 65, price: '1.26' },
    ]);
  });

  test.each([
    [
      'an older encoding',
      Buffer.from('Datum;Kraj\n1.7.2024;Gr\xfcsch', 'latin1'),
      /not text in the UTF-8.*CSV UTF-8/,
    ],
    ['an XLS file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old XLS.*XLSX/],
    ['an ODS file', zipSync({ 'content.xml': new Uint8Array(9) }), /ODS.*XLSX/],
    ['a workbook cut short', sampleWorkbook({ a: [['Date']] }).subarray(0, 300), /damaged/],
    [
      'a zip that swells',
      zipSync({ 'a.xml': new Uint8Array(65 * 2 ** 20) }, { level: 1 }),
      /more than 64 MB/,
    ],
    ['too many rows', Buffer.from(`Date\n${'1.7.2024\n'.repeat(60_000)}`), /at most 50,000/],
    ['dates that can be read two ways', Buffer.from('Date,Site\n01/02/2024,Stol'), /two ways/],
    ['titles alone', csv(), /no flights/],
  ])('%s is refused with its cause', async (_, file, cause) => {
    const refusal = await (await signIn()).bring(file).catch((error) => error);
    expect(refusal.message).toMatch(cause);
    expect([413, 422]).toContain(refusal.status);
  });
});

test('a log that is exported and imported into an empty account is the same log', async () => {
  const awkward = fc.oneof(
    fc.constantFrom(
      '=1+1',
      "'=1",
      '-',
      'null',
      'Total',
      'a;b,"c"',
      'Line\n\nbreak',
      '@Žan 🪂',
      '1/2/2024',
    ),
    fc.string({ maxLength: 12 }),
  );
  const maybe = (values) => fc.option(values, { nil: undefined });
  const euros = fc.integer({ min: 0, max: 200_000 }).map((cents) => (cents / 100).toFixed(2));
  const entry = fc.record({
    kind: fc.constantFrom('tandem', 'tandem', 'solo'),
    place: fc.nat(1),
    startAt: fc.date({
      min: new Date('2026-10-24'),
      max: new Date('2026-10-26'),
      noInvalidDate: true,
    }),
    durationMin: fc.integer({ min: 1, max: 1440 }),
    passengerName: awkward,
    passengerPhone: maybe(fc.constant('+386 41 123 456')),
    passengerSource: fc.constantFrom(...PASSENGER_SOURCES),
    price: euros,
    pilotFee: maybe(euros),
    paymentMethod: fc.constantFrom(...PAYMENT_METHODS),
    conditions: fc.constantFrom(...CONDITIONS),
    windKmh: maybe(fc.constantFrom(0, 12.5)),
    windDirDeg: maybe(fc.nat(360)),
    tempC: maybe(fc.constantFrom(-3.5, 0, 21)),
    weatherEstimated: fc.boolean(),
    notes: awkward,
  });

  async function plainLog(pilot) {
    const names = await pilot.names();
    const plain = (await pilot.log()).map((flight) => {
      const {
        id,
        pilotId,
        importId,
        billedElsewhere,
        typedWeather,
        createdAt,
        updatedAt,
        ...said
      } = flight;
      for (const field of ['siteId', 'operatorId', 'wingId', 'harnessId'])
        said[field] = names.get(said[field]);
      return JSON.stringify({ ...said, startAt: said.timeKnown && said.startAt });
    });
    return plain.sort();
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(entry, { minLength: 1, maxLength: 25, size: 'max' }),
      fc.constantFrom('comma', 'semicolon'),
      async (entries, dialect) => {
        const [from, to] = [await signIn(), await signIn({ timezone: 'America/Denver' })];
        const places = [
          {
            siteId: (await addSite(from, { name: 'Sarangkot; top', timezone: 'Asia/Kathmandu' }))
              .id,
          },
          {
            siteId: (await addSite(from)).id,
            operatorId: (
              await from.call(contactsApi.create, { body: { id: randomUUID(), name: '+Air' } })
            ).id,
            wingId: (await addEquipment(from, { type: 'wing', make: 'Gin', model: 'Fuse 3' })).id,
            harnessId: (await addEquipment(from, { type: 'harness', make: 'Sup Air' })).id,
          },
        ];
        const day = entries.map(({ place, ...fields }) =>
          flightEntry('', { ...fields, ...places[place] }),
        );
        await from.call(flightsApi.createBatch, { body: { flights: day } });
        await from.bring(csv('16.7.2020;Stol;;;;;;', '16.7.2020;Stol;15;;;;;'));

        const file = await from.call(flightsApi.exportCsv, { query: { dialect } });
        expect(await to.bring(file)).toMatchObject({ added: day.length + 2, problems: [] });
        expect(await plainLog(to)).toEqual(await plainLog(from));
        expect((await from.bring(file)).added).toBe(0);
      },
    ),
    { seed: 15, numRuns: 8 },
  );
});
