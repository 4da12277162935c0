import { DAY_MS } from '@tandem/core/dates';
import {
  experimental_createQueryPersister as createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import { type InfiniteData, QueryClient } from '@tanstack/react-query';
import { accountStorage, accountStorageNames } from '@/adapters/storage/storage';

const FORMAT_VERSION = 1;
const PREFIX = 'cache/query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Only a call can tell whether our server is reachable. The shell refreshes on waking.
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
  },
});

/** A long list keeps only its first page, since Android allows 2 MB an entry. */
function withFirstPageOnly(query: PersistedQuery): PersistedQuery {
  if (!query.queryKey.includes('pages')) return query;
  const { pages, pageParams } = query.state.data as InfiniteData<unknown>;
  const data = { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
  return { ...query, state: { ...query.state, data } };
}

function createPersister(accountId: string) {
  const entry = (name: string) => accountStorage<PersistedQuery>(accountId, name, FORMAT_VERSION);
  return createQueryPersister<PersistedQuery>({
    prefix: PREFIX,
    maxAge: 90 * DAY_MS,
    refetchOnRestore: 'always',
    serialize: withFirstPageOnly,
    deserialize: (query) => query,
    storage: {
      getItem: (name) => entry(name).read(),
      // A full phone costs the offline copy, and must not fail the read that fetched it.
      setItem: (name, query) =>
        entry(name)
          .write(query)
          .catch(() => entry(name).remove()),
      removeItem: (name) => entry(name).remove(),
      async entries() {
        const names = await accountStorageNames(accountId, PREFIX);
        const queries = await Promise.all(names.map((name) => entry(name).read()));
        return names.flatMap((name, index) => (queries[index] ? [[name, queries[index]]] : []));
      },
    },
  });
}

const persisters = new Map<string, ReturnType<typeof createPersister>>();

export function persisterFor(accountId: string) {
  const persister = persisters.get(accountId) ?? createPersister(accountId);
  persisters.set(accountId, persister);
  return persister;
}
