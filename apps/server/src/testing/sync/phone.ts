import { randomUUID } from 'node:crypto';
import type { Endpoint } from '@tandem/core/api/endpoint';
import { ApiError } from '@tandem/core/api/errors';
import { newFlight } from '@tandem/core/api/flights';
import { startSync, storedAt, type SyncPorts, type TextStorage } from '@tandem/core/sync';
import { flightEntry } from '../samples';
import type { Pilot, StandIn } from '../stand-in';

export type Phone = ReturnType<typeof createPhone>;

/** Stands between the outbox and the server, free to fail before `pass`, or after it. */
export type Network = (pass: () => Promise<unknown>, endpoint: Endpoint) => Promise<unknown>;

export const GOOD_SIGNAL: Network = (pass) => pass();
export const NO_SIGNAL: Network = () => Promise.reject(new ApiError('offline'));

/** The app's real outbox on storage in memory. Its timers fire only when told to. */
export function createPhone(server: StandIn, pilot: Pilot, stored = new Map<string, string>()) {
  const timers = new Set<{ milliseconds: number; work: () => void }>();
  const device = {
    pilot,
    network: GOOD_SIGNAL,
    /** Runs before each change to storage, and may throw or call `kill`. */
    beforeStoring: (() => undefined) as (writtenName: string) => void,
    calls: [] as Endpoint[],
  };
  const files = { waiting: new Map<string, Uint8Array>(), saved: new Set<string>() };
  let life = { dead: false };

  function launch() {
    const thisLife = (life = { dead: false });
    const assertAlive = () => {
      if (thisLife.dead) throw new Error('The app was killed');
    };
    const changing = (name: string) => {
      assertAlive();
      device.beforeStoring(name);
      assertAlive();
    };
    const client: SyncPorts['client'] = async (endpoint, ...input) => {
      assertAlive();
      device.calls.push(endpoint);
      const pass = () => (device.pilot.call as SyncPorts['client'])(endpoint, ...input);
      return (await device.network(pass, endpoint)) as Awaited<ReturnType<typeof pass>>;
    };
    const texts: TextStorage = {
      getAllKeys: async () => [...stored.keys()],
      getItem: async (name) => stored.get(name) ?? null,
      async setItem(name, text) {
        changing(name);
        stored.set(name, text);
      },
      async removeItem(name) {
        changing('');
        stored.delete(name);
      },
    };
    const ports: SyncPorts = {
      pilotId: pilot.id,
      client,
      newId: randomUUID,
      exclusively: (work) => work(),
      clock: {
        now: server.clock.now,
        after(milliseconds, work) {
          const timer = { milliseconds, work };
          timers.add(timer);
          return () => void timers.delete(timer);
        },
      },
      stored: (key, upgrades) => storedAt(texts, key, upgrades),
      files: {
        find: async (name) => files.waiting.get(name),
        async keepAs(_name, imageRef) {
          changing(imageRef);
          files.saved.add(imageRef);
        },
        async remove(name) {
          changing('');
          files.waiting.delete(name);
        },
      },
    };
    return startSync(ports);
  }

  const phone = Object.assign(device, {
    stored,
    files,
    sync: launch(),
    logbook: () => phone.sync.state().logbook,
    waits: () => [...timers].map(({ milliseconds }) => milliseconds),
    isKilled: () => life.dead,

    /** From this instant the running app can neither store nor call. */
    kill: () => void (life.dead = true),

    async restart() {
      phone.kill();
      await phone.sync.stop();
      phone.sync = launch();
      await phone.sync.reload();
    },

    fireTimers() {
      for (const { work } of [...timers]) work();
    },

    async log(siteId: string, fields?: Parameters<typeof flightEntry>[1]) {
      const entry = newFlight.parse(flightEntry(siteId, fields));
      await phone.sync.add({ kind: 'logFlights', entries: [entry] });
      return phone.about(entry.id);
    },

    /** Puts a photo on the phone, and gives its name. */
    photograph(photo: Uint8Array) {
      const name = randomUUID();
      files.waiting.set(name, photo);
      return name;
    },

    /** What an edit or a delete of this flight carries. */
    about(subjectId: string) {
      const flight = phone.logbook().flights.find(({ id }) => id === subjectId);
      if (!flight) throw new Error(`The phone does not show flight ${subjectId}`);
      return { subjectId, flight };
    },
  });
  return phone;
}
