import { ApiError } from '@tandem/core/api/errors';
import type { Clock, SyncPorts, Upgrade } from '@tandem/core/sync';
import { ExplainedError } from '@/adapters/explained-error';
import { newId } from '@/adapters/system/ids';
import { bytesOf, photoStore } from '@/adapters/storage/photo-store';
import { isPdfName } from '@/adapters/storage/photo-store-types';
import { accountStorage, accountStorageNames } from '@/adapters/storage/storage';
import { inOneTabAtATime } from '@/adapters/storage/tabs';
import { useAccount } from '@/data/account';
import { callInBackground } from '@/data/client';
import { now } from '@/data/clock';
import { accountIdOf } from '@/data/ending';

function clientOf(accountId: string): SyncPorts['client'] {
  return async (endpoint, ...input) => {
    const { token } = useAccount.getState();
    if (!token || accountIdOf(token) !== accountId) throw new ApiError('signedOut');
    return (callInBackground as SyncPorts['client'])(endpoint, ...input);
  };
}

function explainFullStorage(): never {
  throw new ExplainedError('Not saved: this device has no storage left. Free some and try again');
}

function filesOf(accountId: string): SyncPorts['files'] {
  const waiting = () => photoStore(accountId, 'waiting');
  return {
    find: (name) => waiting().find(name),
    async keepAs(name, imageRef) {
      const file = await waiting().find(name);
      const savedName = isPdfName(name) ? `${imageRef}.pdf` : imageRef;
      if (file) await photoStore(accountId, 'saved').put(savedName, await bytesOf(file));
    },
    // The names of pictures made from a file start with its own.
    remove: (name) => waiting().removeWhere((each) => each.startsWith(name)),
  };
}

export const clock: Clock = {
  now,
  after(milliseconds, work) {
    const timer = setTimeout(work, milliseconds);
    return () => clearTimeout(timer);
  },
};

export function portsOf(accountId: string): SyncPorts {
  return {
    newId,
    clock,
    client: clientOf(accountId),
    files: filesOf(accountId),
    exclusively: (work) => inOneTabAtATime(`sync/${accountId}`, work),
    storage: {
      names: (prefix) => accountStorageNames(accountId, prefix),
      entry<Value>(name: string, upgrades?: readonly Upgrade[]) {
        const stored = accountStorage<Value>(accountId, name, upgrades);
        return {
          ...stored,
          write: (value: Value) => stored.write(value).catch(explainFullStorage),
        };
      },
    },
  };
}
