import type { Job } from '@drone-pilot/domain/jobs/job';
import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import { listJobs } from '@drone-pilot/local-store/jobs/job-repository';
import { useQuery } from '@tanstack/react-query';
import { getLocalQueryOptions } from '../../session/local-queries';
import { useUserSession } from '../../session/user-session';

/** Bounds the requests, the persisted reports and the work of Home, whatever the number of jobs. */
export const MAX_MONITORED_JOB_COUNT = 10;

/** Returns the next jobs, earliest first. */
export function useUpcomingJobs(): Job[] {
  const { store } = useUserSession();
  const { data = [] } = useQuery({
    ...getLocalQueryOptions(['job', 'run'], ['upcoming-jobs']),
    queryFn: () => listJobs(store, 'upcoming', { limit: MAX_MONITORED_JOB_COUNT }),
    // A job also leaves the list without a write, when its window ends.
    staleTime: 0,
    refetchInterval: MINUTE_MS,
  });
  return data;
}
