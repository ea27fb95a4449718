import { forecastReportSchema } from '@drone-pilot/domain/forecast/site-forecast';
import { notamReportSchema } from '@drone-pilot/domain/notams/notam-report';
import { DAY_MS } from '@drone-pilot/domain/values/time';
import { weatherReportSchema } from '@drone-pilot/domain/weather/weather-report';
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
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';

const RETENTION_MS = 7 * DAY_MS;

/** The response schema of each persisted query, by the first element of its key. */
const PERSISTED_SCHEMAS: Record<string, z.ZodType> = {
  '/forecast/hourly': forecastReportSchema,
  '/notams/search': notamReportSchema,
  '/weather/report': weatherReportSchema,
};

/** Spread into the options of a query in PERSISTED_SCHEMAS to make its data available offline. */
export const PERSISTED_QUERY_OPTIONS = { gcTime: RETENTION_MS, meta: { isPersisted: true } };

/** Another app version may have written `json`, so its data is parsed again, as a response is. */
function parsePersistedClient(json: string): PersistedClient {
  const client = JSON.parse(json) as PersistedClient;
  const queries = client.clientState.queries.flatMap((query) => {
    const result = PERSISTED_SCHEMAS[String(query.queryKey[0])]?.safeParse(query.state.data);
    return result?.success ? [{ ...query, state: { ...query.state, data: result.data } }] : [];
  });
  return { ...client, clientState: { ...client.clientState, queries } };
}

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
      deserialize: parsePersistedClient,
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
