import { isApiError } from '@tandem/core/api/errors';
import { DAY_MS } from '@tandem/core/dates';
import {
  experimental_createQueryPersister as createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import { type InfiniteData, QueryCache, QueryClient } from '@tanstack/react-query';
import { useAccount } from './account';
import { CACHE_PREFIX, cacheStorage } from './cache-storage';

/** Raise it when a reply gains a field that screens rely on. Older answers are then dropped. */
const REPLY_SHAPES = '2';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Only a call can tell whether our server is reachable. The shell refreshes on waking.
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
  },
  queryCache: new QueryCache({
    // What is gone, or no longer the user's to see, must not come back with no signal.
    onError(error, query) {
      const { profile } = useAccount.getState();
      if (!profile || !isApiError(error, 'notFound', 'adminOnly')) return;
      query.setState({ data: undefined });
      void persisterFor(profile.id).removeQueries({ queryKey: query.queryKey, exact: true });
    },
  }),
});

/** A long list keeps only its first page, since Android allows 2 MB an entry. */
function withFirstPageOnly(query: PersistedQuery): PersistedQuery {
  if (!query.queryKey.includes('pages')) return query;
  const { pages, pageParams } = query.state.data as InfiniteData<unknown>;
  const data = { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
  return { ...query, state: { ...query.state, data } };
}

const isShown = (queryHash: string) =>
  queryClient.getQueryCache().get(queryHash)?.isActive() ?? false;

function createPersister(accountId: string) {
  return createQueryPersister<PersistedQuery>({
    prefix: CACHE_PREFIX,
    buster: REPLY_SHAPES,
    maxAge: 90 * DAY_MS,
    refetchOnRestore: 'always',
    serialize: withFirstPageOnly,
    deserialize: (query) => query,
    storage: cacheStorage(accountId, isShown),
  });
}

const persisters = new Map<string, ReturnType<typeof createPersister>>();

export function persisterFor(accountId: string) {
  const persister = persisters.get(accountId) ?? createPersister(accountId);
  persisters.set(accountId, persister);
  return persister;
}
