import type { RecordType } from '@drone-pilot/domain/sync/record-types';
import type { LocalStore, StoreTopic } from '@drone-pilot/local-store/local-store';
import { findRecord } from '@drone-pilot/local-store/records/record-repository';
import type { LocalRecord } from '@drone-pilot/local-store/records/record-tables';
import {
  findPreference,
  getPreferenceTopic,
  savePreference,
  type Preference,
} from '@drone-pilot/local-store/repositories/preference-repository';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type QueryMeta,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { refetchStaleLocalQueries } from './query-client';
import { useUserSession } from './user-session';

export const PAGE_SIZE = 50;

interface LocalQueryOptions {
  queryKey: unknown[];
  meta: QueryMeta;
  staleTime: number;
  gcTime: number;
}

/**
 * A local query is stale only after a write to one of its `topics`. It is dropped with its last
 * observer, so a form never starts from an outdated copy of its record.
 */
export function getLocalQueryOptions(topics: StoreTopic[], key: unknown[]): LocalQueryOptions {
  return { queryKey: ['local', ...key], meta: { topics }, staleTime: Infinity, gcTime: 0 };
}

/**
 * The query is disabled while its screen is hidden, and refetched on focus if it became stale.
 * `subscribed: false` would instead drop the query, and the screen would return empty. `enabled` is
 * a function, because `useIsFocused` would render the screen at each change of the focus.
 */
export function useLocalQueryOptions(
  topics: StoreTopic[],
  key: unknown[],
): LocalQueryOptions & { enabled: () => boolean } {
  const { queryClient } = useUserSession();
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', () => refetchStaleLocalQueries(queryClient)),
    [navigation, queryClient],
  );
  return { ...getLocalQueryOptions(topics, key), enabled: () => navigation.isFocused() };
}

/** Reads from the local store. With `keepsPreviousData`, a new `key` shows no loading state. */
export function useLocalQuery<Data>(
  topics: StoreTopic[],
  key: unknown[],
  readData: (store: LocalStore) => Promise<Data>,
  { keepsPreviousData = false } = {},
): UseQueryResult<Data> {
  const { store } = useUserSession();
  return useQuery({
    ...useLocalQueryOptions(topics, key),
    queryFn: () => readData(store),
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/** Reads rows from the local store by offset, one page at a time. The data is all loaded rows. */
export function useLocalPages<Row>(
  topics: StoreTopic[],
  key: unknown[],
  readPage: (store: LocalStore, range: { limit: number; offset: number }) => Promise<Row[]>,
): UseInfiniteQueryResult<Row[]> {
  const { store } = useUserSession();
  return useInfiniteQuery({
    ...useLocalQueryOptions(topics, key),
    queryFn: ({ pageParam }) => readPage(store, { limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length === PAGE_SIZE ? offset + PAGE_SIZE : undefined,
    select: (data) => data.pages.flat(),
    placeholderData: keepPreviousData,
  });
}

/** The data is null if `id` is absent or the record does not exist. */
export function useRecord<Type extends RecordType>(
  recordType: Type,
  id: string | null | undefined,
): UseQueryResult<LocalRecord<Type> | null> {
  const { store } = useUserSession();
  return useQuery({
    ...useLocalQueryOptions([recordType], ['record', recordType, id]),
    queryFn: async () => (id ? findRecord(store, recordType, id) : null),
  });
}

/** Runs an operation on the local store. A failure shows an alert titled `errorTitle`. */
export function useLocalMutation<Variables = void, Result = void>(
  errorTitle: string,
  runOperation: (store: LocalStore, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const { store } = useUserSession();
  return useMutation({
    meta: { errorTitle },
    mutationFn: (variables) => runOperation(store, variables),
  });
}

/** Returns the query of a device preference and its setter. Null means that it is not set. */
export function usePreference<Value>(
  preference: Preference<Value>,
): [UseQueryResult<Value | null>, (value: Value | null) => void] {
  const query = useLocalQuery(
    [getPreferenceTopic(preference)],
    ['preference', preference.key],
    (store) => findPreference(store, preference),
  );
  const mutation = useLocalMutation("Couldn't save your choice", (store, value: Value | null) =>
    savePreference(store, preference, value),
  );
  return [query, mutation.mutate];
}
