import { dequal } from 'dequal';
import pLimit from 'p-limit';
import { logbookOf } from './logbook';
import { EMPTY_MIRROR, findById, withinLimit, withOutcome } from './mirror';
import type { Mirror, Outcome, StoredMirror } from './mirror';
import { notesOn, type OutboxNote } from './notes';
import { afterAdding, withoutSubjects } from './outbox';
import type { SyncPorts } from './ports';
import { totalsAfter } from './totals';
import { upgradedMirror, WRITE_UPGRADES } from './upgrades';
import { isDocumentSave, type QueuedWrite, type Write, type Writes } from './writes';

export const NOT_LOADED = {
  /** Whether storage has been read. */
  loaded: false,
  /** Why the last pass stopped short, or null when it went through. */
  failure: null as unknown,
  mirror: EMPTY_MIRROR,
  writes: [] as Writes,
  notes: [] as OutboxNote[],
  logbook: logbookOf(EMPTY_MIRROR, [], ''),
};

export type SyncState = typeof NOT_LOADED;

const filesOf = (writes: Writes) =>
  writes.filter(isDocumentSave).flatMap(({ files }) => Object.values(files));

/**
 * The outbox and the mirror, in memory and in storage. Each write has a key of its own, so adding
 * one can harm no other: not on a full device, nor from a second browser tab.
 */
export function createDeviceStore(ports: SyncPorts, onChange: (state: SyncState) => void) {
  const { stored, files, clock, newId, pilotId } = ports;
  const storedWrites = stored<QueuedWrite>('queue/', WRITE_UPGRADES);
  const storedNotes = stored<OutboxNote>('queue-notes/');
  const storedMirror = stored<StoredMirror>('cache/mirror');
  const oneAtATime = pLimit(1);
  let state = NOT_LOADED;
  let lastStored = { revision: '', mirror: EMPTY_MIRROR };
  /** Sent, and left in storage until a full device has room for their results. */
  let answered: Writes = [];
  let closed = false;

  /** One change at a time. Screens see it only once storage has it, and only if it is one. */
  function change(work: () => Promise<Partial<SyncState>>): Promise<void> {
    if (closed) return Promise.reject(new Error('The sign-in that owned this outbox has ended'));
    return oneAtATime(async () => {
      const after = { ...state, ...(await work()) };
      if (after.mirror !== state.mirror || after.writes !== state.writes)
        after.logbook = logbookOf(after.mirror, after.writes, pilotId);
      else if (dequal(after, state)) return;
      state = after;
      if (!closed) onChange(state);
    });
  }

  /** A file goes after the last write that names it. */
  async function storeChanges(before: Writes, after: Writes) {
    // Last first, so that an interruption leaves no write without the one that it builds on.
    for (const old of [...before].reverse()) {
      const write = findById(after, old.id);
      if (!write) await storedWrites.remove(old.id);
      // Should a full device keep the old form, the server is only asked once more.
      else if (write !== old) await Promise.allSettled([storedWrites.write(write, write.id)]);
    }
    const named = filesOf([...after, ...answered]);
    const unnamed = filesOf(before).filter((name) => !named.includes(name));
    await Promise.allSettled(unnamed.map(async (name) => files?.remove(name)));
  }

  async function writeMirror(mirror: Mirror) {
    if (dequal(mirror, lastStored.mirror)) return;
    const revision = newId();
    await storedMirror.write({ revision, mirror: withinLimit(mirror) });
    lastStored = { revision, mirror };
  }

  /** A write leaves storage only once its result is there. */
  async function storeMirror(mirror: Mirror, waiting: Writes) {
    const [written] = await Promise.allSettled([writeMirror(mirror)]);
    if (written.status === 'rejected') return;
    // First first, so that an interruption never repeats an edit without those that followed it.
    const done = [...answered].reverse();
    answered = [];
    await storeChanges([...waiting, ...done], waiting);
  }

  /** Another browser tab may have stored a newer one, which a write from here must not undo. */
  async function newestMirror() {
    const found = await (
      state.loaded ? storedMirror.read() : upgradedMirror(ports, storedMirror)
    ).catch(() => undefined);
    if (!found || found.revision === lastStored.revision) return state.mirror;
    lastStored = found;
    return found.mirror;
  }

  return {
    state: () => state,
    report: (failure: unknown) => change(async () => ({ failure })),

    /** The outbox is read first: a write that another tab has sent is by then in the mirror. */
    load: () =>
      change(async () => {
        const writes = (await storedWrites.readAll())
          .filter(({ id }) => !findById(answered, id))
          .sort((a, b) => a.position - b.position || (a.id < b.id ? -1 : 1));
        return {
          loaded: true,
          writes: dequal(writes, state.writes) ? state.writes : writes,
          notes: await storedNotes.readAll(),
          mirror: await newestMirror(),
        };
      }),

    add: (write: Write, queuedAt = clock.now().toISOString()) =>
      change(async () => {
        const last = [...answered, ...state.writes].map(({ position }) => position + 1);
        const position = Math.max(clock.now().getTime(), ...last);
        const queued = { ...write, id: newId(), position, queuedAt };
        const writes = afterAdding(state.writes, queued, state.logbook);
        await storedWrites.write(writes.at(-1) ?? queued, queued.id);
        // It is saved now, whatever becomes of the writes that it mends or replaces.
        await Promise.allSettled([storeChanges(state.writes, writes)]);
        return { writes };
      }),

    revise: (revised: (writes: Writes) => Writes) =>
      change(async () => {
        const writes = revised(state.writes);
        await storeChanges(state.writes, writes);
        return { writes };
      }),

    /** Swaps the writes that went as `sent` for the server's answer in one step, so that no row blinks. */
    confirm: (ids: string[], sent: QueuedWrite, outcome: Outcome) =>
      change(async () => {
        const told = notesOn(sent, outcome, state.writes, state.mirror);
        await Promise.allSettled(told.map((note) => storedNotes.write(note, note.id)));
        const notes = [...state.notes.filter(({ id }) => !findById(told, id)), ...told];

        const others = state.writes.filter(({ id }) => !ids.includes(id));
        const writes = withoutSubjects(others, outcome.deletedIds);
        answered = [...answered, ...state.writes.filter(({ id }) => ids.includes(id))];
        // A delete leaves last, or an interruption could bring a refused flight back.
        await storeChanges(others, writes);
        const before = await newestMirror();
        const totals = totalsAfter(before, outcome, state.writes);
        const mirror = { ...withOutcome(before, outcome), totals };
        await storeMirror(mirror, writes);
        return { mirror, writes, notes };
      }),

    dismissNote: (id: string) =>
      change(async () => {
        await storedNotes.remove(id);
        return { notes: state.notes.filter((note) => note.id !== id) };
      }),

    /** Does nothing if the mirror is no longer `before`, since what changed it may be newer. */
    replaceMirror: (before: Mirror, mirror: Mirror) =>
      change(async () => {
        const newest = await newestMirror();
        if (newest !== before) return { mirror: newest };
        await storeMirror(mirror, state.writes);
        return { mirror };
      }),

    /** Once this settles, storage is never touched again. */
    close() {
      closed = true;
      return oneAtATime(async () => undefined);
    },
  };
}
