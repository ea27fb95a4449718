import type { FilterOptions, LocalLogbookFilter } from '@drone-pilot/domain/logbook/logbook-filter';
import type { LogbookTotals } from '@drone-pilot/domain/logbook/logbook-totals';
import type { StoreTopic } from '@drone-pilot/local-store/local-store';
import {
  getFilterOptions,
  getLogbookTotals,
  listLogPage,
  type LocalFlightLog,
  type LogPageCursor,
} from '@drone-pilot/local-store/repositories/log-repository';
import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useLocalQueryOptions, PAGE_SIZE, useLocalQuery } from '../../session/local-queries';
import { useUserSession } from '../../session/user-session';

/** The tables that a filter reads. A search matches the nicknames of drones. */
export const FILTER_TOPICS: StoreTopic[] = ['log', 'drone'];

export function useLogPages(
  filter: LocalLogbookFilter,
  isSimulator: boolean,
): UseInfiniteQueryResult<LocalFlightLog[]> {
  const { store } = useUserSession();
  return useInfiniteQuery({
    ...useLocalQueryOptions(FILTER_TOPICS, ['log-pages', filter, isSimulator]),
    queryFn: ({ pageParam }) =>
      listLogPage(store, { filter, isSimulator, limit: PAGE_SIZE, cursor: pageParam }),
    initialPageParam: null as LogPageCursor | null,
    getNextPageParam: (page) => page[PAGE_SIZE - 1],
    select: (data) => data.pages.flat(),
    placeholderData: keepPreviousData,
  });
}

export function useLogbookTotals(filter: LocalLogbookFilter): UseQueryResult<LogbookTotals> {
  return useLocalQuery(
    FILTER_TOPICS,
    ['logbook-totals', filter],
    (store) => getLogbookTotals(store, filter),
    { keepsPreviousData: true },
  );
}

export function useFilterOptions(): UseQueryResult<FilterOptions> {
  return useLocalQuery(['log'], ['filter-options'], getFilterOptions);
}
