import { ApiError } from '@tandem/core/api/errors';
import { flightsApi } from '@tandem/core/api/flights';
import {
  isUnsentWork,
  type Logbook,
  logbookOf,
  NOT_LOADED,
  startSync,
  type Sync,
  type SyncState,
  type Write,
} from '@tandem/core/sync';
import { create } from 'zustand';
import { useAccount } from '@/data/account';
import { queryClient } from '@/data/cache';
import { onSignInEnd } from '@/data/ending';
import { portsOf } from './ports';

/** The query that stands for the phone's copy, so that any `refresh()` renews that too. */
export const MIRROR_QUERY = [flightsApi.list.path, 'mirror'];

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
    // Totals, statistics and unbilled flights are all the server's sums over what was just sent.
    onSent: () =>
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey[1] !== MIRROR_QUERY[1],
      }),
  });
}

async function stop() {
  const stopping = running?.sync.stop();
  running = undefined;
  useSyncState.setState(NOBODY);
  await stopping;
}

onSignInEnd(stop);

/** The signed-in account's queue. */
export function currentSync(): Sync {
  const { status, profile } = useAccount.getState();
  if (status !== 'signedIn' || !profile) throw new ApiError('signedOut');
  if (running && running.accountId !== profile.id) void stop();
  running ??= { accountId: profile.id, sync: start(profile.id) };
  return running.sync;
}

/** Resolves once the write is safe on the phone, signal or not. */
export const queueWrite = async (write: Write) => currentSync().add(write);

export const useLogbook = () => useSyncState((state) => state.logbook);

export const currentLogbook = () => useSyncState.getState().logbook;

function countUnsent({ writes }: SyncState) {
  return writes
    .filter(isUnsentWork)
    .reduce((sum, write) => sum + (write.kind === 'logFlights' ? write.entries.length : 1), 0);
}

/** New flights and other changes that the server has not got, refused ones included. */
export const usePendingCount = () => useSyncState(countUnsent);

/** Sends what waits, and tells how many changes are still only on this phone. */
export async function syncNow(): Promise<number> {
  const sync = currentSync();
  await sync.send();
  return countUnsent(sync.state());
}

/** Sends what waits and fetches what is new. A failure shows in the state, and is retried. */
export const refreshLogbook = async () => currentSync().refresh();

/** Flights that the server lacks, or has in an older form, as they stand on the phone. */
export function pendingFlights() {
  const { flights, unsent } = currentLogbook();
  return flights.filter(({ id }) => unsent.has(id));
}
