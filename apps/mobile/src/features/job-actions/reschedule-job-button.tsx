import type { StoredWindow } from '@drone-pilot/domain/briefing/flight-window';
import { updateRecord } from '@drone-pilot/local-store/records/record-repository';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocalMutation } from '../../session/local-queries';
import { Button } from '../../ui/controls/button';
import { useJobNoun } from './use-job-noun';

interface RescheduleJobButtonProps {
  jobId: string;
  window: StoredWindow;
}

/** Gives the job `window` and returns to it. Its authorization keeps its own window. */
export function RescheduleJobButton({ jobId, window }: RescheduleJobButtonProps): ReactNode {
  const noun = useJobNoun();
  const rescheduling = useLocalMutation("Couldn't save the time", async (store) => {
    await updateRecord(store, 'job', jobId, (job) => ({ ...job, window }));
    router.dismissTo(`/jobs/${jobId}`);
  });
  return (
    <Button
      label={`Move the ${noun} to this time`}
      isBusy={rescheduling.isPending}
      onPress={rescheduling.mutate}
    />
  );
}
