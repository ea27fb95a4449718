import type { ChecklistRunFields } from '@drone-pilot/domain/checklists/checklist-run';
import { updateRecord } from '@drone-pilot/local-store/records/record-repository';
import { useMutation } from '@tanstack/react-query';
import { getRecordQueryKey } from '../../../session/local-queries';
import { useUserSession } from '../../../session/user-session';

type RunUpdate = (run: ChecklistRunFields) => ChecklistRunFields;

/** Returns a stable function that shows an update at once, saves it, and reverts it on failure. */
export function useRunUpdate(runId: string): (update: RunUpdate) => void {
  const { store, queryClient } = useUserSession();
  const queryKey = getRecordQueryKey('run', runId);
  return useMutation({
    meta: { errorTitle: "Couldn't save the checklist" },
    async mutationFn(update: RunUpdate) {
      // A read in progress predates this update, so its result would hide it.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<ChecklistRunFields>(queryKey, (run) => run && update(run));
      await updateRecord(store, 'run', runId, update);
    },
    onError: () => queryClient.invalidateQueries({ queryKey }),
  }).mutate;
}
