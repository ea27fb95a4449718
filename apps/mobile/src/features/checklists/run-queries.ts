import type { ChecklistRun } from '@drone-pilot/domain/checklists/checklist-run';
import {
  listCompletedRuns,
  listRunsInProgress,
  type RunSummary,
} from '@drone-pilot/local-store/repositories/run-repository';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useLocalPages, useLocalQuery } from '../../session/local-queries';

export function useRunsInProgress(): UseQueryResult<ChecklistRun[]> {
  return useLocalQuery(['run'], ['runs-in-progress'], listRunsInProgress);
}

export function useCompletedRuns(): UseInfiniteQueryResult<RunSummary[]> {
  return useLocalPages(['run'], ['completed-runs'], listCompletedRuns);
}
