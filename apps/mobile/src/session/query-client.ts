import { hasStatusCode } from '@drone-pilot/domain/api/api-error';
import { SECOND_MS } from '@drone-pilot/domain/values/time';
import type { LocalStore, StoreTopic } from '@drone-pilot/local-store/local-store';
import { MutationCache, QueryClient, type Query } from '@tanstack/react-query';
import { showErrorAlert } from '../platform/error-alert';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The query reads the local store and is refetched after a write to one of these topics. */
      topics?: StoreTopic[];
      /** The query's data survives a restart. Set it through PERSISTED_QUERY_OPTIONS. */
      isPersisted?: boolean;
    };
    mutationMeta: {
      /** The title of the alert that a failure shows. Without it, the screen shows the error. */
      errorTitle?: string;
    };
  }
}

/** Creates the query cache of the account that owns `store`. */
export function createQueryClient(store: LocalStore): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // With 'always', a request made offline fails and shows its error instead of loading forever.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) => failureCount < 1 && hasStatusCode(error, 500),
        // The delay cannot be canceled, so it applies only where the server needs time to recover.
        retryDelay: (_failureCount, error) => (hasStatusCode(error, 500) ? SECOND_MS : 0),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        if (mutation.meta?.errorTitle) showErrorAlert(mutation.meta.errorTitle, error);
      },
    }),
  });

  store.events.subscribe(({ topic }) => {
    const predicate = (query: Query): boolean => query.meta?.topics?.includes(topic) ?? false;
    // A disabled query is not refetched, and the result of its earlier read would mark it fresh.
    void queryClient.cancelQueries({ predicate, type: 'inactive' });
    // Invalidation joins a first read in progress, which can predate the write, so it is repeated.
    const firstReads = queryClient
      .getQueryCache()
      .findAll({ predicate, fetchStatus: 'fetching' })
      .filter((query) => query.state.data === undefined);
    void queryClient
      .invalidateQueries({ predicate })
      .then(() =>
        queryClient.invalidateQueries({ predicate: (query) => firstReads.includes(query) }),
      );
  });
  return queryClient;
}

/** Refetches the enabled local queries that have no data, or that a write has invalidated. */
export function refetchStaleLocalQueries(queryClient: QueryClient): void {
  void queryClient.refetchQueries({
    type: 'active',
    fetchStatus: 'idle',
    predicate: (query) => query.meta?.topics !== undefined && query.isStaleByTime(Infinity),
  });
}

/**
 * Empties the cache of a closed account. A late render or `setQueryData` recreates a query, whose
 * `gcTime` timer would keep the cache in memory, so those timers are canceled too.
 */
export function closeQueryClient(queryClient: QueryClient): void {
  const queryCache = queryClient.getQueryCache();
  queryClient.clear();
  queryCache.subscribe((event) => {
    if (event.type === 'added') event.query.destroy();
    if (event.type === 'observerRemoved') queryCache.remove(event.query);
  });
}
