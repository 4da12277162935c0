import type { Instant } from '../dates';
import { createDeviceStore, NOTHING_ON_DEVICE, type OnDevice } from './device-store';
import { send, topicOf } from './kinds';
import { createLateWeather } from './late-weather';
import { fetchMirror, TOPICS, touchesOlderFlights, type Topic } from './mirror';
import { combined, nextWrites } from './next-writes';
import { afterDiscarding, afterMending, afterRefusal, afterRetrying } from './outbox';
import type { WriteTest } from './outbox';
import type { SyncPorts } from './ports';
import { isRefusal } from './refusal';
import { retryingJob } from './retrying-job';
import { isUnsentWork, type QueuedWrite, type Write } from './writes';

export interface SyncState extends OnDevice {
  /** Whether storage has been read. */
  loaded: boolean;
  /** Why the last pass stopped short, or null when it went through. */
  failure: unknown;
}

export const NOT_LOADED: SyncState = { ...NOTHING_ON_DEVICE, loaded: false, failure: null };

interface Listeners {
  onChange?: (state: SyncState) => void;
  /** After a pass in which the server took some of the pilot's writes. */
  onSent?: (topics: Topic[]) => void;
}

export type Sync = ReturnType<typeof startSync>;

/**
 * One account's outbox on one device. Every write is stored before anything else happens, and
 * leaves storage only when the server's answer is there. Ids are made here, so a repeat is harmless.
 */
export function startSync(ports: SyncPorts, { onChange, onSent }: Listeners = {}) {
  const { client, files, clock } = ports;
  const stale = new Set<Topic>();
  const markStale = (topics: readonly Topic[]) => topics.forEach((topic) => stale.add(topic));
  let state = NOT_LOADED;
  let stopped = false;

  function publish(changes: Partial<SyncState>) {
    const names = Object.keys(changes) as (keyof SyncState)[];
    if (stopped || names.every((name) => state[name] === changes[name])) return;
    state = { ...state, ...changes };
    onChange?.(state);
  }

  const weather = createLateWeather(ports, add);
  const store = createDeviceStore(ports, (onDevice) => {
    if (onDevice.mirror !== state.mirror) weather.notice(onDevice.mirror);
    publish({ ...onDevice, loaded: true });
  });

  async function sendTogether(write: QueuedWrite, ids: string[]) {
    const { mirror, notes } = store.current();
    const confirmed = await send(write, { client, files, mirror });
    await store.confirm(ids, write, confirmed);
    // Only the server knows the dates of a consent, and the totals of flights that are not here.
    if (topicOf(write) === 'documents') stale.add('documents');
    if (touchesOlderFlights(write, confirmed, mirror)) stale.add('flights');
    if (store.current().notes.length > notes.length) markStale(TOPICS);
  }

  async function sendOutbox() {
    const alone = new Set<string>();
    const sentTopics = new Set<Topic>();
    try {
      while (!stopped) {
        const [first, ...rest] = nextWrites(store.current().writes, alone);
        if (!first) return;
        const ids = [first, ...rest].map(({ id }) => id);
        try {
          await sendTogether(combined(first, rest), ids);
          if (isUnsentWork(first)) sentTopics.add(topicOf(first));
        } catch (error) {
          if (!isRefusal(error)) throw error;
          const refusal = { code: error.code, message: error.message, fields: error.fields };
          // Sent one by one, the refused flight shows itself and the others get through.
          if (rest.length > 0) for (const id of ids) alone.add(id);
          else await store.revise((writes) => afterRefusal(writes, first.id, refusal));
          // The cause is mostly something that this device has not heard of yet.
          markStale(TOPICS);
        }
      }
    } finally {
      if (sentTopics.size > 0 && !stopped) onSent?.([...sentTopics]);
    }
  }

  /**
   * Never runs beside a send, whose answer an older list would undo. Where another browser tab
   * could not be kept from sending meanwhile, it asks again.
   */
  async function fetchStale() {
    while (stale.size > 0 && !stopped) {
      const topics = [...stale];
      stale.clear();
      try {
        const before = store.current().mirror;
        const fetched = await fetchMirror(client, before, topics);
        await store.replaceMirror(before, fetched);
        if (store.current().mirror !== fetched) markStale(topics);
      } catch (error) {
        markStale(topics);
        throw error;
      }
    }
  }

  const job = retryingJob(async () => {
    try {
      await ports.exclusively(async () => {
        await store.load();
        await sendOutbox().finally(fetchStale);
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
  function add(write: Write, madeAt?: Instant): Promise<void> {
    return thenSend(store.add(write, madeAt));
  }

  store.load().catch((failure: unknown) => publish({ failure }));

  return {
    state: () => state,
    add,
    retry: (wanted: WriteTest) => thenSend(store.revise((all) => afterRetrying(all, wanted))),
    /** Sends a refused subject again as it is shown, and so without what an invoice has locked. */
    mend: (subjectId: string) => thenSend(store.revise((all) => afterMending(all, subjectId))),
    discard: (unwanted: WriteTest) =>
      thenSend(store.revise((all) => afterDiscarding(all, unwanted))),
    dismissNote: store.dismissNote,

    /** Sends what waits, now. What could not be sent is then in `state()`. */
    send: job.run,

    /** As `send`, and also fetches what other devices have changed. */
    async refresh(topics: readonly Topic[] = TOPICS) {
      markStale(topics);
      await job.run();
      if (state.failure === null) void weather.job.run();
    },

    /** Takes in what another browser tab has stored. */
    async reload() {
      await store.load();
      if (state.writes.some(({ refusal }) => !refusal)) await job.runUnlessWaiting();
    },

    /** The outbox stays in storage for this account's next sign-in. */
    async stop() {
      stopped = true;
      job.stop();
      weather.job.stop();
      await store.close();
    },
  };
}
