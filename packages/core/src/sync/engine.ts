import { createLateWeather } from './late-weather';
import { EMPTY_MIRROR, fetchMirror } from './mirror';
import { nextWrites } from './next-writes';
import { persistentJob } from './persistent-job';
import type { SyncPorts } from './ports';
import { combined, isRefusal, send } from './send';
import { createStore, type Held } from './store';
import { isUnsentWork, type QueuedWrite, type Write } from './writes';

export interface SyncState extends Held {
  /** Whether storage has been read. */
  loaded: boolean;
  /** Why the last pass stopped short, or null when it went through. */
  failure: unknown;
}

export const NOT_LOADED: SyncState = {
  loaded: false,
  failure: null,
  mirror: EMPTY_MIRROR,
  writes: [],
};

interface Listeners {
  onChange?: (state: SyncState) => void;
  /** After a pass in which the server took some of the pilot's writes. */
  onSent?: () => void;
}

export type Sync = ReturnType<typeof startSync>;

/**
 * One account's logbook on one device. Every write is stored before anything else happens, and
 * leaves storage only when the server has answered. Ids are made here, so a repeat is harmless.
 */
export function startSync(ports: SyncPorts, { onChange, onSent }: Listeners = {}) {
  const { client, clock } = ports;
  let state = NOT_LOADED;
  let fetchWanted = false;
  let stopped = false;

  function publish(changes: Partial<SyncState>) {
    const names = Object.keys(changes) as (keyof SyncState)[];
    if (stopped || names.every((name) => state[name] === changes[name])) return;
    state = { ...state, ...changes };
    onChange?.(state);
  }

  const weather = createLateWeather(ports, add);
  const store = createStore(ports, (held) => {
    if (held.mirror !== state.mirror) weather.notice(held.mirror);
    publish({ ...held, loaded: true });
  });

  async function sendQueue() {
    const alone = new Set<string>();
    let sentWork = false;
    try {
      while (!stopped) {
        const { writes, mirror } = store.held();
        const [first, ...rest] = nextWrites(writes, alone);
        if (!first) return;
        const ids = [first, ...rest].map(({ id }) => id);
        try {
          await store.confirm(ids, await send(client, combined(first, rest), mirror));
          sentWork ||= isUnsentWork(first);
        } catch (error) {
          if (!isRefusal(error)) throw error;
          const { code, message, fields } = error;
          // Sent one by one, the refused flight shows itself and the others get through.
          if (rest.length > 0) for (const id of ids) alone.add(id);
          else await store.refuse(first.id, { code, message, fields });
        }
      }
    } finally {
      if (sentWork && !stopped) onSent?.();
    }
  }

  /**
   * Never runs beside a send, whose answer an older list would undo. Where another browser tab
   * could not be kept from sending meanwhile, it asks again.
   */
  async function fetchIfWanted() {
    while (fetchWanted && !stopped) {
      fetchWanted = false;
      try {
        const before = store.held().mirror;
        const fetched = await fetchMirror(client);
        await store.replaceMirror(before, fetched);
        if (store.held().mirror !== fetched) fetchWanted = true;
      } catch (error) {
        fetchWanted = true;
        throw error;
      }
    }
  }

  const job = persistentJob(async () => {
    try {
      await ports.exclusively(async () => {
        await store.load();
        await sendQueue().finally(fetchIfWanted);
      });
      publish({ failure: null });
      void weather.job.runUnlessWaiting();
    } catch (failure) {
      publish({ failure });
      throw failure;
    }
  }, clock);

  async function thenSend(change: Promise<void>) {
    await change;
    void job.run();
  }

  /** Resolves once the write is safely stored, and rejects when it could not be. */
  function add(write: Write): Promise<void> {
    return thenSend(store.add(write));
  }

  store.load().catch((failure: unknown) => publish({ failure }));

  return {
    state: () => state,
    add,
    retry: (wanted: (write: QueuedWrite) => boolean) => thenSend(store.retry(wanted)),
    discard: (writeId: string) => thenSend(store.discard(writeId)),

    /** Sends what waits, now. What could not be sent is then in `state()`. */
    send: job.run,

    /** As `send`, and also fetches what other devices have changed. */
    async refresh() {
      fetchWanted = true;
      await job.run();
      if (state.failure === null) void weather.job.run();
    },

    /** Takes in what another browser tab has stored. */
    async reload() {
      await store.load();
      if (state.writes.some(({ refusal }) => !refusal)) await job.runUnlessWaiting();
    },

    /** The queue stays in storage for this account's next sign-in. */
    async stop() {
      stopped = true;
      job.stop();
      weather.job.stop();
      await store.close();
    },
  };
}
