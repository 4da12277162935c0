import type { AsyncStorage, PersistedQuery } from '@tanstack/query-persist-client-core';
import { accountStorage } from '@/adapters/storage/storage';

export const CACHE_PREFIX = 'cache/query';

/** In characters. A browser gives the whole app about 5 million, and Android 6. */
const CACHE_LIMIT = 1_000_000;

type Entry = [name: string, query: PersistedQuery];

const measured = ([name, query]: Entry) =>
  [name, { queryHash: query.queryHash, size: JSON.stringify(query).length }] as const;

/** An account's cached answers. Past the limit, the oldest that no screen shows are dropped. */
export function cacheStorage(
  accountId: string,
  isShown: (queryHash: string) => boolean,
): AsyncStorage<PersistedQuery> {
  const stored = (name: string) => accountStorage<PersistedQuery>(accountId, name);

  async function entries(): Promise<Entry[]> {
    const names = (await stored(CACHE_PREFIX).names()).map((name) => CACHE_PREFIX + name);
    const queries = await Promise.all(names.map((name) => stored(name).read()));
    return names
      .flatMap((name, index): Entry[] => (queries[index] ? [[name, queries[index]]] : []))
      .sort(([, a], [, b]) => a.state.dataUpdatedAt - b.state.dataUpdatedAt);
  }

  let measuring: Promise<Map<string, ReturnType<typeof measured>[1]>> | undefined;
  const oldestFirst = () => (measuring ??= entries().then((all) => new Map(all.map(measured))));

  async function removeItem(name: string) {
    (await oldestFirst()).delete(name);
    await stored(name).remove();
  }

  async function setItem(name: string, query: PersistedQuery) {
    const sizes = await oldestFirst();
    sizes.delete(name);
    sizes.set(...measured([name, query]));

    let total = [...sizes.values()].reduce((sum, { size }) => sum + size, 0);
    for (const [older, { queryHash, size }] of [...sizes]) {
      if (total <= CACHE_LIMIT) break;
      if (older !== name && isShown(queryHash)) continue;
      total -= size;
      await removeItem(older);
    }
    if (sizes.has(name)) await stored(name).write(query);
  }

  return {
    entries,
    removeItem,
    getItem: (name) => stored(name).read(),
    // A full phone costs the offline copy, and must not fail the read that fetched it.
    setItem: (name, query) => setItem(name, query).catch(() => removeItem(name)),
  };
}
