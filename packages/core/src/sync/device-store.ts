import pLimit from 'p-limit';
import type { Instant } from '../dates';
import { createMirrorStorage } from './mirror-storage';
import { EMPTY_MIRROR, indexById, withConfirmed, type Confirmed, type Mirror } from './mirror';
import { notesOn, type OutboxNote } from './notes';
import { afterAdding, withoutSubjects } from './outbox';
import type { SyncPorts } from './ports';
import type { Stored } from './stored-format';
import { WRITE_UPGRADES } from './upgrades';
import { fileNamesOf, type QueuedWrite, type Write } from './writes';

const WRITES = 'queue/';
const NOTES = 'queue-notes/';

type Writes = readonly QueuedWrite[];

export interface OnDevice {
  mirror: Mirror;
  writes: Writes;
  notes: readonly OutboxNote[];
}

export const NOTHING_ON_DEVICE: OnDevice = { mirror: EMPTY_MIRROR, writes: [], notes: [] };

/** Lets screens tell by identity that nothing has changed. */
const unlessSame = <Value>(before: Value, after: Value) =>
  JSON.stringify(before) === JSON.stringify(after) ? before : after;

/**
 * The outbox and the mirror, in memory and in storage. Each write has a key of its own, so adding
 * one can harm no other: not on a full device, nor from a second browser tab.
 */
export function createDeviceStore(ports: SyncPorts, onChange: (onDevice: OnDevice) => void) {
  const { storage, files, clock, newId } = ports;
  const mirrorStorage = createMirrorStorage(ports);
  const storedWrite = (id: string) => storage.entry<QueuedWrite>(WRITES + id, WRITE_UPGRADES);
  const storedNote = (id: string) => storage.entry<OutboxNote>(NOTES + id);
  const oneAtATime = pLimit(1);
  let current = NOTHING_ON_DEVICE;
  /** Sent, and left in storage until a full device has room for their results. */
  let answered: Writes = [];
  let closed = false;

  /** One change at a time. Screens see it only once storage has it. */
  function change(work: () => Promise<Partial<OnDevice>>): Promise<void> {
    if (closed) return Promise.reject(new Error('The sign-in that owned this outbox has ended'));
    return oneAtATime(async () => {
      current = { ...current, ...(await work()) };
      onChange(current);
    });
  }

  /** A damaged value is left alone, and stops nothing. */
  async function readAll<Value>(prefix: string, stored: (id: string) => Stored<Value>) {
    const ids = (await storage.names(prefix)).map((name) => name.slice(prefix.length));
    const reads = await Promise.allSettled(ids.map((id) => stored(id).read()));
    return reads.flatMap((read) => (read.status === 'fulfilled' && read.value ? [read.value] : []));
  }

  /** A file goes after the last write that names it. */
  async function storeChanges(before: Writes, after: Writes) {
    const kept = indexById(after);
    // Last first, so that an interruption leaves no write without the one that it builds on.
    for (const old of [...before].reverse()) {
      const write = kept.get(old.id);
      if (!write) await storedWrite(old.id).remove();
      // Should a full device keep the old form, the server is only asked once more.
      else if (write !== old) await Promise.allSettled([storedWrite(write.id).write(write)]);
    }
    const named = [...after, ...answered].flatMap(fileNamesOf);
    const unnamed = before.flatMap(fileNamesOf).filter((name) => !named.includes(name));
    await Promise.allSettled(unnamed.map((name) => files.remove(name)));
  }

  /** A write leaves storage only once its result is there. */
  async function storeMirror(mirror: Mirror, waiting: Writes) {
    if (!(await mirrorStorage.write(mirror))) return;
    const done = answered;
    answered = [];
    // First first, so that an interruption never repeats an edit without those that followed it.
    await storeChanges([...waiting, ...[...done].reverse()], waiting);
  }

  /** Another browser tab may have stored a newer one, which a write from here must not undo. */
  const newestMirror = async () => (await mirrorStorage.readIfChanged()) ?? current.mirror;

  return {
    current: () => current,

    /** The outbox is read first: a write that another tab has sent is by then in the mirror. */
    load: () =>
      change(async () => {
        const sent = indexById(answered);
        const writes = (await readAll(WRITES, storedWrite))
          .filter(({ id }) => !sent.has(id))
          .sort((a, b) => a.position - b.position || (a.id < b.id ? -1 : 1));
        return {
          writes: unlessSame(current.writes, writes),
          notes: unlessSame(current.notes, await readAll(NOTES, storedNote)),
          mirror: await newestMirror(),
        };
      }),

    add: (write: Write, madeAt?: Instant) =>
      change(async () => {
        const now = clock.now();
        const last = [...answered, ...current.writes].map(({ position }) => position + 1);
        const position = Math.max(now.getTime(), ...last);
        const queued = { ...write, id: newId(), position, queuedAt: madeAt ?? now.toISOString() };
        const writes = afterAdding(current.writes, queued, current.mirror);
        await storedWrite(queued.id).write(writes.at(-1) ?? queued);
        // It is saved now, whatever becomes of the writes that it mends or replaces.
        await Promise.allSettled([storeChanges(current.writes, writes)]);
        return { writes };
      }),

    revise: (revised: (writes: Writes) => Writes) =>
      change(async () => {
        const writes = revised(current.writes);
        await storeChanges(current.writes, writes);
        return { writes };
      }),

    /** Swaps the writes that went as `sent` for the server's answer in one step, so that no row blinks. */
    confirm: (ids: string[], sent: QueuedWrite, confirmed: Confirmed) =>
      change(async () => {
        const notes = notesOn(sent, confirmed, current);
        await Promise.allSettled(notes.map((note) => storedNote(note.id).write(note)));

        const isSent = ({ id }: QueuedWrite) => ids.includes(id);
        const others = current.writes.filter((write) => !isSent(write));
        const writes = withoutSubjects(others, confirmed.deletedIds ?? []);
        answered = [...answered, ...current.writes.filter(isSent)];
        // A delete leaves last, or an interruption could bring a refused flight back.
        await storeChanges(others, writes);
        const mirror = withConfirmed(await newestMirror(), confirmed, current.writes);
        await storeMirror(mirror, writes);
        return { mirror, writes, notes: [...indexById([...current.notes, ...notes]).values()] };
      }),

    dismissNote: (id: string) =>
      change(async () => {
        await storedNote(id).remove();
        return { notes: current.notes.filter((note) => note.id !== id) };
      }),

    /** Does nothing if the mirror is no longer `before`, since what changed it may be newer. */
    replaceMirror: (before: Mirror, mirror: Mirror) =>
      change(async () => {
        const newest = await newestMirror();
        if (newest !== before) return { mirror: newest };
        await storeMirror(mirror, current.writes);
        return { mirror };
      }),

    /** Once this settles, storage is never touched again. */
    close() {
      closed = true;
      return oneAtATime(async () => undefined);
    },
  };
}
