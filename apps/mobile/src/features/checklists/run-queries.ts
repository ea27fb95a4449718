import type { ChecklistRun } from '@drone-pilot/domain/checklists/checklist-run';
import {
  listCompletedRuns,
  listRunsInProgress,
  type RunSummary,
} from '@drone-pilot/local-store/repositories/run-repository';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getLocalQueryOptions, useLocalQuery } from '../../session/local-queries';
import { useUserSession } from '../../session/user-session';

const PAGE_SIZE = 50;

export function useRunsInProgress(): UseQueryResult<ChecklistRun[]> {
  return useLocalQuery(['run'], ['runs-in-progress'], listRunsInProgress);
}

export function useCompletedRuns(): UseInfiniteQueryResult<RunSummary[]> {
  const { store } = useUserSession();
  return useInfiniteQuery({
    ...getLocalQueryOptions(['run'], ['completed-runs']),
    queryFn: ({ pageParam }) => listCompletedRuns(store, { limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length === PAGE_SIZE ? offset + PAGE_SIZE : undefined,
    select: (data) => data.pages.flat(),
  });
}
