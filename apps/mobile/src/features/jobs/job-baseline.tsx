import type { Finding } from '@drone-pilot/domain/briefing/briefing';
import type { Job } from '@drone-pilot/domain/jobs/job';
import {
  createJobBaseline,
  isBaselineOfJob,
  jobBaselineSchema,
  type JobBaseline,
} from '@drone-pilot/domain/jobs/job-baseline';
import {
  findPreference,
  getPreferenceTopic,
  savePreference,
  type Preference,
} from '@drone-pilot/local-store/repositories/preference-repository';
import { useIsFetching, useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { isDeepEqual } from 'remeda';
import { useLocalQuery } from '../../session/local-queries';
import { useUserSession } from '../../session/user-session';

/** It is a device preference, because viewing a job must not write the synced record. */
function getBaselinePreference(jobId: string): Preference<JobBaseline> {
  return { key: `job-baseline:${jobId}`, schema: jobBaselineSchema };
}

/**
 * Returns undefined while loading, and null if `job` was not viewed at its site and time. With
 * `readsOnce`, it stays the baseline from before the screen opened.
 */
export function useJobBaseline(
  job: Job,
  { readsOnce = false } = {},
): JobBaseline | null | undefined {
  const preference = getBaselinePreference(job.id);
  const { data } = useLocalQuery(
    readsOnce ? [] : [getPreferenceTopic(preference)],
    ['job-baseline', job.id, readsOnce],
    (store) => findPreference(store, preference),
  );
  return data && (isBaselineOfJob(data, job) ? data : null);
}

/** Stores `findings` as viewed while the screen has the focus and none of its data is loading. */
export function BaselineRecorder({ job, findings }: { job: Job; findings: Finding[] }): null {
  const { store } = useUserSession();
  const isFocused = useIsFocused();
  const isLoading = useIsFetching({ predicate: ({ state }) => state.data === undefined }) > 0;
  const savedBaselineRef = useRef<JobBaseline | null>(null);
  const { mutate: saveBaseline } = useMutation({
    mutationFn: (baseline: JobBaseline) =>
      savePreference(store, getBaselinePreference(job.id), baseline),
  });

  useEffect(() => {
    const baseline = createJobBaseline(job, findings);
    if (!isFocused || isLoading || isDeepEqual(baseline, savedBaselineRef.current)) return;
    savedBaselineRef.current = baseline;
    saveBaseline(baseline);
  }, [job, findings, isFocused, isLoading, saveBaseline]);
  return null;
}
