import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { ApiError, type ErrorCode } from '@tandem/core/api/errors';
import { flightsApi, newFlight, type FlightChanges } from '@tandem/core/api/flights';
import { signInApi } from '@tandem/core/api/sign-in';
import { sitesApi } from '@tandem/core/api/sites';
import type { Write } from '@tandem/core/sync';
import { flightEntry } from '../samples';
import type { StandIn } from '../stand-in';
import { createPhone, GOOD_SIGNAL, NO_SIGNAL, type Network, type Phone } from './phone';

const STEPS = 30;
const DRAWS = 4096;
const FAILURES: ErrorCode[] = ['offline', 'timeout', 'badReply', 'serverFault', 'tooManyRequests'];

export const emptyTally = () => ({
  flights: 0,
  edits: 0,
  deletes: 0,
  lostReplies: 0,
  errors: 0,
  restarts: 0,
  signOuts: 0,
});
type Tally = ReturnType<typeof emptyTally>;

function dice(seed: number) {
  const draws = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: DRAWS });
  let drawn = 0;
  const below = (limit: number) => (draws[drawn++ % DRAWS] ?? 0) % limit;
  return {
    below,
    percent: (chance: number) => below(100) < chance,
    pick: <Item>(items: readonly Item[]): Item | undefined => items[below(items.length)],
  };
}

/**
 * One pilot's two phones log, edit and delete on a bad network, and are killed and signed out at
 * random. Throws unless both then agree with the server, and it with what the pilot did.
 */
export async function simulateTwoPhones(server: StandIn, seed: number, tally: Tally) {
  const { below, percent, pick } = dice(seed);
  const observer = await server.signIn();
  const signIn = () => server.signIn({ email: observer.email });
  const phones = [createPhone(server, await signIn()), createPhone(server, await signIn())];

  /** What the server must hold in the end, from the writes that a phone said were saved. */
  const expected = new Map<string, FlightChanges>();
  const expectedSites = new Set<string>();

  const badSignal =
    (phone: Phone): Network =>
    async (pass) => {
      if (percent(15)) {
        tally.errors++;
        throw new ApiError(pick(FAILURES) ?? 'offline');
      }
      const [losesReply, dies] = [percent(20), percent(3)];
      const reply = await pass();
      // A call may still be under way when the run calms down.
      if (dies && phone.network !== GOOD_SIGNAL) phone.kill();
      if (!losesReply) return reply;
      tally.lostReplies++;
      throw new ApiError('timeout');
    };

  async function write(phone: Phone, what: Write, onSaved: () => void) {
    await phone.sync.add(what).then(onSaved, () => assert(phone.isKilled()));
  }

  /** Some flight that the phone shows, found by the order of logging so that a seed repeats. */
  function someFlight(phone: Phone) {
    const shown = phone
      .logbook()
      .flights.sort((a, b) => Number(a.durationMin) - Number(b.durationMin));
    const flight = pick(shown);
    return flight && phone.about(flight.id);
  }

  function addSite(phone: Phone) {
    const subjectId = randomUUID();
    const fields = { name: `Site ${expectedSites.size}`, timezone: 'Europe/Ljubljana' };
    return write(phone, { kind: 'addSite', subjectId, fields }, () => expectedSites.add(subjectId));
  }

  let logged = 0;
  function log(phone: Phone, count: number) {
    const site = pick(phone.logbook().sites);
    if (!site) return addSite(phone);
    const entries = Array.from({ length: count }, () =>
      newFlight.parse(flightEntry(site.id, { durationMin: ++logged, notes: '' })),
    );
    return write(phone, { kind: 'logFlights', entries }, () => {
      for (const { id, ...fields } of entries) expected.set(id, fields);
      tally.flights += count;
    });
  }

  /** Each phone edits fields of its own, so that there is one right outcome. */
  async function edit(phone: Phone) {
    const about = someFlight(phone);
    const site = pick(phone.logbook().sites);
    if (!about || !site) return;
    const fields =
      phone === phones[0]
        ? { notes: `Note ${below(1000)}`, siteId: site.id }
        : { price: `${below(200)}.50` };
    await write(phone, { kind: 'editFlight', ...about, fields }, () => {
      Object.assign(expected.get(about.subjectId) ?? {}, fields);
      tally.edits++;
    });
  }

  async function remove(phone: Phone) {
    const about = someFlight(phone);
    if (!about) return;
    await write(phone, { kind: 'deleteFlight', ...about }, () => {
      expected.delete(about.subjectId);
      tally.deletes++;
    });
  }

  /** The server ends the sign-in; the app meets the 401, drops its cache, and signs in again. */
  async function signOut(phone: Phone) {
    await phone.pilot.call(signInApi.signOut);
    await phone.sync.refresh();
    await phone.sync.stop();
    for (const name of phone.stored.keys())
      if (name.startsWith('cache/')) phone.stored.delete(name);
    phone.pilot = await signIn();
    tally.signOuts++;
    await phone.restart();
  }

  const actions: [weight: number, act: (phone: Phone) => unknown][] = [
    [6, (phone) => log(phone, 1)],
    [1, (phone) => log(phone, 2 + below(6))],
    [1, addSite],
    [5, edit],
    [2, remove],
    [4, (phone) => phone.sync.refresh()],
    [3, (phone) => (phone.network = percent(50) ? NO_SIGNAL : badSignal(phone))],
    [1, (phone) => phone.kill()],
    [1, signOut],
  ];
  const weighted = actions.flatMap(([weight, act]) => Array<typeof act>(weight).fill(act));

  for (const phone of phones) {
    phone.network = badSignal(phone);
    phone.beforeStoring = () => void (percent(2) && phone.kill());
  }
  for (let step = 0; step < STEPS; step++) {
    const phone = pick(phones) as Phone;
    while (phone.isKilled()) {
      tally.restarts++;
      await phone.restart();
    }
    await pick(weighted)?.(phone);
    // Half the time the pilot is quicker than the sync, and acts while a call is under way.
    if (percent(50)) await phone.sync.send();
  }

  for (const phone of phones) {
    await phone.sync.send();
    Object.assign(phone, { network: GOOD_SIGNAL, beforeStoring: () => undefined });
    if (phone.isKilled()) await phone.restart();
    await phone.sync.send();
  }
  const { items: flights } = await observer.call(flightsApi.list, { query: { limit: 500 } });
  const { items: sites } = await observer.call(sitesApi.list);
  const sortedIds = (items: { id: string }[]) => items.map(({ id }) => id).sort();

  assert.deepEqual(sortedIds(flights), [...expected.keys()].sort(), 'flights lost or doubled');
  assert.deepEqual(sortedIds(sites), [...expectedSites].sort(), 'sites lost or doubled');
  for (const flight of flights) {
    assert.deepEqual(flight, { ...flight, ...expected.get(flight.id) }, 'an edit was lost');
  }
  for (const phone of phones) {
    await phone.sync.refresh();
    await phone.sync.stop();
    assert.ifError(phone.sync.state().failure);
    assert.deepEqual(phone.sync.state().writes, [], 'a write is stuck');
    assert.deepEqual(phone.logbook().flights, flights, 'a phone disagrees with the server');
  }
}
