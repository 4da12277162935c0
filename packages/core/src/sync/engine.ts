import type { Endpoint } from '../api/endpoint';
import { isRefusal } from '../api/errors';
import { createLateWeather } from '../flights/late-weather';
import { retryingJob } from '../retrying';
import { createDeviceStore, type SyncState } from './device-store';
import { afterMending, afterRefusal, afterRetrying, type WriteTest } from './mending';
import { fetchMirror, TOPICS, type Topic } from './mirror';
import { nextCall } from './next-call';
import { afterDiscarding } from './outbox';
import type { SyncPorts } from './ports';
import { send } from './send';
import { touchesOlderFlights } from './totals';
import {
  changesNothing,
  endpointOf,
  isUnsentWork,
  topicOf,
  type QueuedWrite,
  type Write,
} from './writes';

interface Listeners {
  onChange?: (state: SyncState) => void;
  /** After a pass in which the server took some of the pilot's writes. */
  onSent?: (endpoints: Endpoint[]) => void;
}

export type Sync = ReturnType<typeof startSync>;

/**
 * One outbox on one device. Every write is stored before anything else happens, and leaves storage
 * only when the server's answer is there. Ids are made here, so a repeat is harmless.
 */
export function startSync(ports: SyncPorts, { onChange, onSent }: Listeners = {}) {
  const stale = new Set<Topic>();
  const markStale = (topics: readonly Topic[]) => topics.forEach((topic) => stale.add(topic));
  let stopped = false;

  const weather = createLateWeather(ports, (subjectId, fields) =>
    add({ kind: 'fillWeather', subjectId, fields }),
  );
  const store = createDeviceStore(ports, (state) => {
    weather.notice(state.mirror);
    onChange?.(state);
  });

  async function sendAndConfirm(write: QueuedWrite, ids: string[]) {
    const { mirror, notes } = store.state();
    const outcome = await send(write, mirror, ports);
    await store.confirm(ids, write, outcome);
    // Only the server knows the dates of a consent, and the totals of flights that are not here.
    if (topicOf(write) === 'documents') stale.add('documents');
    if (touchesOlderFlights(write, outcome, mirror)) stale.add('flights');
    if (store.state().notes.length > notes.length) markStale(TOPICS);
  }

  async function sendOutbox(sent: Set<Endpoint>) {
    const alone = new Set<string>();
    while (!stopped) {
      const { write, ids = [] } = nextCall(store.state().writes, alone) ?? {};
      if (!write) return;
      try {
        await sendAndConfirm(write, ids);
        if (isUnsentWork(write)) sent.add(endpointOf(write));
      } catch (error) {
        if (!isRefusal(error)) throw error;
        const refusal = { code: error.code, message: error.message, fields: error.fields };
        // Sent one by one, the refused flight shows itself and the others get through.
        if (ids.length > 1) for (const id of ids) alone.add(id);
        else await store.revise((writes) => afterRefusal(writes, write.id, refusal));
        // The cause is mostly something that this device has not heard of yet.
        markStale(TOPICS);
      }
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
        const before = store.state().mirror;
        const fetched = await fetchMirror(ports.client, before, topics);
        await store.replaceMirror(before, fetched);
        if (store.state().mirror !== fetched) markStale(topics);
      } catch (error) {
        markStale(topics);
        throw error;
      }
    }
  }

  async function pass() {
    const sent = new Set<Endpoint>();
    await store.load();
    await sendOutbox(sent).finally(() => {
      if (sent.size > 0 && !stopped) onSent?.([...sent]);
      return fetchStale();
    });
  }

  const job = retryingJob(async () => {
    await ports.exclusively(pass).catch(async (failure: unknown) => {
      await store.report(failure);
      throw failure;
    });
    await store.report(null);
    void weather.job.runUnlessWaiting();
  }, ports.clock);

  const thenSend = (change: Promise<void>) => change.then(() => void job.run());

  /** Sends a refused subject again as it is shown, and so without what an invoice has locked. */
  const mend = (subjectId: string) => thenSend(store.revise((all) => afterMending(all, subjectId)));

  /** Resolves once the write is safely stored, and rejects when it could not be. */
  const add = (write: Write, madeAt?: string): Promise<void> =>
    changesNothing(write) ? mend(write.subjectId) : thenSend(store.add(write, madeAt));

  // Not left to the first pass, which may wait long for another tab's.
  void Promise.allSettled([store.load().catch(store.report)]);

  return {
    state: store.state,
    add,
    retry: (wanted: WriteTest) => thenSend(store.revise((all) => afterRetrying(all, wanted))),
    mend,
    discard: (these: WriteTest) => thenSend(store.revise((all) => afterDiscarding(all, these))),
    dismissNote: store.dismissNote,

    /** Sends what waits, now. What could not be sent is then in `state()`. */
    send: job.run,

    /** As `send`, and also fetches what other devices have changed. */
    async refresh(topics: readonly Topic[] = TOPICS) {
      markStale(topics);
      await job.run();
      if (store.state().failure === null) void weather.job.run();
    },

    /** Takes in what another browser tab has stored. */
    async reload() {
      await store.load();
      if (store.state().writes.some(({ refusal }) => !refusal)) await job.runUnlessWaiting();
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
