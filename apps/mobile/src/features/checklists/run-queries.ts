import type { ChecklistRun } from '@drone-pilot/domain/checklists/checklist-run';
import { findRecord } from '@drone-pilot/local-store/records/record-repository';
import {
  listCompletedRuns,
  listRunsInProgress,
  type RunSummary,
} from '@drone-pilot/local-store/repositories/run-repository';
import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import { useLocalPages, useLocalQuery, useLocalQueryOptions } from '../../session/local-queries';
import { useUserSession } from '../../session/user-session';

export function useRunsInProgress(): UseQueryResult<ChecklistRun[]> {
  return useLocalQuery(['run'], ['runs-in-progress'], listRunsInProgress);
}

export function useCompletedRuns(searchText: string): UseInfiniteQueryResult<RunSummary[]> {
  return useLocalPages(['run'], ['completed-runs', searchText], (store, range) =>
    listCompletedRuns(store, { ...range, searchText }),
  );
}

/** The data changes only when the run `id` is completed or deleted. Its editor tracks the rest. */
export function useRunSnapshot(id: string): UseQueryResult<ChecklistRun | null> {
  const { store } = useUserSession();
  return useQuery({
    ...useLocalQueryOptions(['run'], ['run-snapshot', id]),
    async queryFn({ client, queryKey }) {
      const snapshot = client.getQueryData<ChecklistRun | null>(queryKey);
      const run = await findRecord(store, 'run', id);
      return snapshot && run?.outcome === 'inProgress' ? snapshot : run;
    },
  });
}
