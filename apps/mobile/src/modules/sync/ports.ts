import { ApiError } from '@tandem/core/api/errors';
import type { SyncPorts } from '@tandem/core/sync';
import { bytesOf, photoStore } from '@/adapters/storage/photo-store';
import { isPdfName } from '@/adapters/storage/photo-store-types';
import { accountStorage } from '@/adapters/storage/storage';
import { inOneTabAtATime } from '@/adapters/storage/tabs';
import { newId } from '@/adapters/system/ids';
import { useAccount } from '@/data/account';
import { callInBackground } from '@/data/client';
import { now } from '@/data/clock';
import { accountIdOf } from '@/data/ending';

function after(milliseconds: number, work: () => void) {
  const timer = setTimeout(work, milliseconds);
  return () => clearTimeout(timer);
}

export function platformPorts(pilotId: string) {
  const exclusively = (work: () => Promise<void>) => inOneTabAtATime(`sync/${pilotId}`, work);
  return { pilotId, newId, clock: { now, after }, exclusively };
}

export function portsOf(accountId: string): SyncPorts {
  const waiting = photoStore(accountId, 'waiting');
  return {
    ...platformPorts(accountId),
    stored: (key, upgrades) => accountStorage(accountId, key, upgrades),
    async client(endpoint, ...input) {
      const { token } = useAccount.getState();
      if (!token || accountIdOf(token) !== accountId) throw new ApiError('signedOut');
      return (callInBackground as SyncPorts['client'])(endpoint, ...input);
    },
    files: {
      find: waiting.find,
      async keepAs(name, imageRef) {
        const file = await waiting.find(name);
        const savedName = isPdfName(name) ? `${imageRef}.pdf` : imageRef;
        if (file) await photoStore(accountId, 'saved').put(savedName, await bytesOf(file));
      },
      // The names of pictures made from a file start with its own.
      remove: (name) => waiting.removeWhere((each) => each.startsWith(name)),
    },
  };
}
