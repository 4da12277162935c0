import { contactsApi } from '@tandem/core/api/contacts';
import { documentsApi } from '@tandem/core/api/documents';
import { equipmentApi } from '@tandem/core/api/equipment';
import { ApiError } from '@tandem/core/api/errors';
import { flightsApi } from '@tandem/core/api/flights';
import { sitesApi } from '@tandem/core/api/sites';
import type { Instant } from '@tandem/core/dates';
import {
  isDocumentSave,
  isEdit,
  type Logbook,
  logbookOf,
  NOT_LOADED,
  startSync,
  type Sync,
  type SyncState,
  type Topic,
  type Write,
} from '@tandem/core/sync';
import { create } from 'zustand';
import { useAccount } from '@/data/account';
import { onSignInEnd } from '@/data/ending';
import { refreshAfter } from '@/data/freshness';
import { portsOf } from './ports';

const LISTS = {
  flights: flightsApi.list,
  sites: sitesApi.list,
  contacts: contactsApi.list,
  equipment: equipmentApi.list,
  documents: documentsApi.list,
};

const MIRROR = 'mirror';

/** The query that stands for a part of the device's copy, which is so refreshed as any other is. */
export const mirrorKey = (topic: Topic) => [LISTS[topic].path, MIRROR];

const NOBODY = { ...NOT_LOADED, logbook: logbookOf(NOT_LOADED, '') };

export const useSyncState = create<SyncState & { logbook: Logbook }>(() => NOBODY);

let running: { accountId: string; sync: Sync } | undefined;

function start(accountId: string): Sync {
  return startSync(portsOf(accountId), {
    onChange(state) {
      const before = useSyncState.getState();
      const same = state.mirror === before.mirror && state.writes === before.writes;
      const logbook = same ? before.logbook : logbookOf(state, accountId);
      useSyncState.setState({ ...state, logbook });
    },
    onSent(topics) {
      const written = topics.map((topic) => LISTS[topic]);
      void refreshAfter(written, (key) => key[1] === MIRROR);
    },
  });
}

/** The device may be shared, so a pilot who signs out leaves no document behind. The rest waits. */
async function stop(dropsDocuments = false) {
  const sync = running?.sync;
  running = undefined;
  useSyncState.setState(NOBODY);
  if (!sync) return;
  const dropping = dropsDocuments ? sync.discard(isDocumentSave) : Promise.resolve();
  await Promise.allSettled([dropping, sync.stop()]);
}

onSignInEnd((_accountId, ending) => stop(ending === 'signedOut'));

/** The signed-in account's outbox. */
export function currentSync(): Sync {
  const { status, profile } = useAccount.getState();
  if (status !== 'signedIn' || !profile) throw new ApiError('signedOut');
  if (running && running.accountId !== profile.id) void stop();
  running ??= { accountId: profile.id, sync: start(profile.id) };
  return running.sync;
}

/** Resolves once the write is safe on the device, signal or not. */
export const queueWrite = async (write: Write, madeAt?: Instant) =>
  currentSync().add(write, madeAt);

/** Sends a refused flight, site or document again, as it is shown. */
export const mendRefused = async (subjectId: string) => currentSync().mend(subjectId);

/** Drops the waiting edits of something, which then shows as the server has it. */
export const discardEdits = async (subjectId: string) =>
  currentSync().discard((write) => isEdit(write) && write.subjectId === subjectId);

export const useLogbook = () => useSyncState((state) => state.logbook);

export const currentLogbook = () => useSyncState.getState().logbook;

export function unsentOf({ unsent }: Logbook, topic?: Topic) {
  return [...unsent.values()].filter((each) => !topic || each.topic === topic);
}

/** Flights that the server lacks or has in an older form, refused ones included. */
export const usePendingCount = () =>
  useSyncState(({ logbook }) => unsentOf(logbook, 'flights').length);

/** Sends what waits, and tells how many flights are still pending. */
export async function syncNow(): Promise<number> {
  await currentSync().send();
  return unsentOf(currentLogbook(), 'flights').length;
}

/** Sends what waits and fetches what is new. A failure shows in the state, and is retried. */
export const refreshLogbook = async () => currentSync().refresh();

/** The pending flights as they stand on the device. */
export function pendingFlights() {
  const { flights, unsent } = currentLogbook();
  return flights.filter(({ id }) => unsent.has(id));
}
