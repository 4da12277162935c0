import pLimit from 'p-limit';
import { createMirrorStorage } from './mirror-storage';
import { EMPTY_MIRROR, withConfirmed, type Confirmed, type Mirror } from './mirror';
import { STORAGE_VERSION, type SyncPorts } from './ports';
import {
  isCreation,
  isEdit,
  subjectsOf,
  withoutSubjects,
  type QueuedWrite,
  type Refusal,
  type Write,
} from './writes';

const QUEUE = 'queue/';

export interface Held {
  mirror: Mirror;
  writes: readonly QueuedWrite[];
}

/**
 * The queue and the mirror, in memory and in storage. Each write has a key of its own, so adding
 * one can harm no other: not on a full phone, nor from a second browser tab.
 */
export function createStore(ports: SyncPorts, onChange: (held: Held) => void) {
  const { storage, clock, newId } = ports;
  const mirrorStorage = createMirrorStorage(ports);
  let held: Held = { mirror: EMPTY_MIRROR, writes: [] };
  const oneAtATime = pLimit(1);
  let closed = false;

  /** One change at a time. Screens see it only once storage has it. */
  function change(work: () => Promise<Partial<Held>>): Promise<void> {
    return oneAtATime(async () => {
      if (closed) throw new Error('The sign-in that owned this queue has ended');
      held = { ...held, ...(await work()) };
      onChange(held);
    });
  }

  const keep = (write: QueuedWrite) => storage.write(QUEUE + write.id, STORAGE_VERSION, write);

  /** Last first, so that an interruption leaves no write without the one that it builds on. */
  async function revised(revise: (write: QueuedWrite) => QueuedWrite | undefined) {
    const writes: QueuedWrite[] = [];
    for (const before of [...held.writes].reverse()) {
      const after = revise(before);
      if (!after) await storage.remove(QUEUE + before.id);
      // Should a full phone keep the old form, the server is only asked once more.
      else if (after !== before) await keep(after).catch(() => undefined);
      if (after) writes.unshift(after);
    }
    return writes;
  }

  async function readQueue() {
    const names = await storage.names(QUEUE);
    const reads = await Promise.allSettled(
      names.map((name) => storage.read<QueuedWrite>(name, STORAGE_VERSION)),
    );
    return reads
      .flatMap((read) => (read.status === 'fulfilled' && read.value ? [read.value] : []))
      .sort((a, b) => a.position - b.position || (a.id < b.id ? -1 : 1));
  }

  /** Another browser tab may have stored a newer one, which a write from here must not undo. */
  const newestMirror = async () => (await mirrorStorage.readIfChanged()) ?? held.mirror;

  const retried = (wanted: (write: QueuedWrite) => boolean) =>
    revised((write) => (write.refusal && wanted(write) ? { ...write, refusal: undefined } : write));

  return {
    held: () => held,

    /** The queue is read first: a write that another tab has sent is by then in the mirror. */
    load: () =>
      change(async () => {
        const writes = await readQueue();
        const unchanged = JSON.stringify(writes) === JSON.stringify(held.writes);
        return { writes: unchanged ? held.writes : writes, mirror: await newestMirror() };
      }),

    add: (write: Write) =>
      change(async () => {
        const now = clock.now();
        const position = Math.max(now.getTime(), (held.writes.at(-1)?.position ?? 0) + 1);
        const queued = { ...write, id: newId(), position, queuedAt: now.toISOString() };
        await keep(queued);
        const mends = (other: Write) =>
          isEdit(write) && subjectsOf(other).includes(write.subjectId);
        return { writes: [...(await retried(mends)), queued] };
      }),

    retry: (wanted: (write: QueuedWrite) => boolean) =>
      change(async () => ({ writes: await retried(wanted) })),

    refuse: (id: string, refusal: Refusal) =>
      change(async () => ({
        writes: await revised((write) => (write.id === id ? { ...write, refusal } : write)),
      })),

    /** Edits of something that is now never created go with it. */
    discard: (id: string) =>
      change(async () => {
        const refused = held.writes.find((write) => write.id === id && write.refusal);
        const orphans = refused && isCreation(refused) ? subjectsOf(refused) : [];
        return {
          writes: await revised((write) =>
            write === refused ? undefined : withoutSubjects(write, orphans),
          ),
        };
      }),

    /** Swaps sent writes for the server's answer in one step, so that no row blinks. */
    confirm: (ids: string[], confirmed: Confirmed) =>
      change(async () => {
        const mirror = withConfirmed(await newestMirror(), confirmed);
        await mirrorStorage.write(mirror);
        // The delete leaves last, or an interruption could bring a refused flight back.
        const writes = await revised((write) =>
          ids.includes(write.id) ? write : withoutSubjects(write, confirmed.deletedIds ?? []),
        );
        await Promise.all(ids.map((id) => storage.remove(QUEUE + id)));
        return { mirror, writes: writes.filter(({ id }) => !ids.includes(id)) };
      }),

    /** Does nothing if the mirror is no longer `before`, since what changed it may be newer. */
    replaceMirror: (before: Mirror, mirror: Mirror) =>
      change(async () => {
        const newest = await newestMirror();
        if (newest !== before) return { mirror: newest };
        await mirrorStorage.write(mirror);
        return { mirror };
      }),

    /** Once this settles, storage is never touched again. */
    close() {
      closed = true;
      return oneAtATime(async () => undefined);
    },
  };
}
