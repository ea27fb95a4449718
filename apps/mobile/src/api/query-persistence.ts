import { DAY_MS } from '@drone-pilot/domain/values/time';
import type { LocalStore } from '@drone-pilot/local-store/local-store';
import {
  findPreference,
  savePreference,
} from '@drone-pilot/local-store/repositories/preference-repository';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';

const RETENTION_MS = 7 * DAY_MS;

/** Spread into the options of a server query whose data must be available offline. */
export const PERSISTED_QUERY_OPTIONS = { gcTime: RETENTION_MS, meta: { isPersisted: true } };

/** Restores the persisted queries from `store` and saves their updates. Returns the stop function. */
export async function startQueryPersistence(
  queryClient: QueryClient,
  store: LocalStore,
): Promise<() => void> {
  const schema = z.string();
  const options: PersistQueryClientOptions = {
    queryClient,
    persister: createAsyncStoragePersister({
      throttleTime: 0,
      storage: {
        getItem: (key) => findPreference(store, { key, schema }),
        setItem: (key, value) => savePreference(store, { key, schema }, value),
        removeItem: (key) => savePreference(store, { key, schema }, null),
      },
    }),
    maxAge: RETENTION_MS,
    hydrateOptions: { defaultOptions: { queries: PERSISTED_QUERY_OPTIONS } },
    dehydrateOptions: {
      // A query whose refetch failed still has data, and that is the data to show offline.
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && Date.now() - state.dataUpdatedAt < RETENTION_MS,
    },
  };

  // The library deletes an unreadable cache and then rejects. The app starts without the cache.
  await persistQueryClientRestore(options).catch(() => undefined);
  return queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (event.query.meta?.isPersisted && (hasNewData || event.type === 'removed')) {
      void persistQueryClientSave(options);
    }
  });
}
