import { ApiError } from '@tandem/core/api/errors';
import { isDocumentSave, NOT_LOADED, startSync } from '@tandem/core/sync';
import type { Logbook, Sync, Topic, Write } from '@tandem/core/sync';
import { create } from 'zustand';
import { useAccount } from '@/data/account';
import { onSignInEnd } from '@/data/ending';
import { refreshAfter } from '@/data/freshness';
import { portsOf } from './ports';

/** The query that stands for a part of the device's copy, which is so refreshed as any other is. */
export const mirrorKey = (topic: Topic) => [`/${topic}`, 'mirror'];

export const useSyncState = create(() => NOT_LOADED);

let running: { accountId: string; sync: Sync } | undefined;

/** The device may be shared, so a pilot who signs out leaves no document behind. The rest waits. */
async function stop(dropsDocuments = false) {
  const sync = running?.sync;
  running = undefined;
  useSyncState.setState(NOT_LOADED);
  await Promise.allSettled([dropsDocuments && sync?.discard(isDocumentSave), sync?.stop()]);
}

onSignInEnd((_accountId, ending) => stop(ending === 'signedOut'));

/** The signed-in account's outbox. */
export function currentSync(): Sync {
  const { status, profile } = useAccount.getState();
  if (status !== 'signedIn' || !profile) throw new ApiError('signedOut');
  if (running && running.accountId !== profile.id) void stop();
  running ??= {
    accountId: profile.id,
    sync: startSync(portsOf(profile.id), {
      onChange: useSyncState.setState,
      onSent: (endpoints) => void refreshAfter(endpoints, (key) => key[1] === 'mirror'),
    }),
  };
  return running.sync;
}

/** An account's storage is no place for a token. */
export type AccountWrite = Exclude<Write, { token: string }>;

/** Resolves once the write is safe on the device, signal or not. */
export const queueWrite = async (write: AccountWrite, madeAt?: string) =>
  currentSync().add(write, madeAt);

/** Sends what waits and fetches what is new. A failure shows in the state, and is retried. */
export const refreshLogbook = async () => currentSync().refresh();

export const useLogbook = () => useSyncState((state) => state.logbook);

export const currentLogbook = () => useSyncState.getState().logbook;

export const unsentOf = ({ unsent }: Logbook, topic?: Topic) =>
  [...unsent.values()].filter((each) => !topic || each.topic === topic);

/** Flights that the server lacks or has in an older form, refused ones included. */
export const usePendingCount = () =>
  useSyncState(({ logbook }) => unsentOf(logbook, 'flights').length);

/** Sends what waits, and tells how many flights are still pending. */
export async function syncNow(): Promise<number> {
  await currentSync().send();
  return unsentOf(currentLogbook(), 'flights').length;
}

/** The pending flights as they stand on the device. */
export function pendingFlights() {
  const { flights, unsent } = currentLogbook();
  return flights.filter(({ id }) => unsent.has(id));
}
