import type { StoredWindow } from '@drone-pilot/domain/briefing/flight-window';
import type { Job } from '@drone-pilot/domain/jobs/job';
import { updateRecord } from '@drone-pilot/local-store/records/record-repository';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { isDeepEqual } from 'remeda';
import { useLocalMutation } from '../../session/local-queries';
import { Button } from '../../ui/controls/button';
import { useJobNoun } from './use-job-noun';

/** Gives `job` the `window` and returns to it. It renders nothing unless that is a new window. */
export function RescheduleJobButton({
  job,
  window,
}: {
  job: Job;
  window: StoredWindow | null;
}): ReactNode {
  const noun = useJobNoun();
  const rescheduling = useLocalMutation("Couldn't save the time", async (store) => {
    await updateRecord(store, 'job', job.id, (fields) => ({ ...fields, window }));
    router.dismissTo(`/jobs/${job.id}`);
  });
  if (!window || isDeepEqual(window, job.window)) return null;
  return (
    <Button
      label={`Move the ${noun} to this time`}
      isBusy={rescheduling.isPending}
      onPress={rescheduling.mutate}
    />
  );
}
