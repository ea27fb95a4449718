import type { ChecklistRunFields } from '@drone-pilot/domain/checklists/checklist-run';
import { updateRecord } from '@drone-pilot/local-store/records/record-repository';
import { useMutation } from '@tanstack/react-query';
import { getRecordQueryKey } from '../../../session/local-queries';
import { useUserSession } from '../../../session/user-session';

type RunUpdate = (run: ChecklistRunFields) => ChecklistRunFields;

/**
 * Returns a stable function that shows an update at once, saves it, and reverts it on failure.
 * `metarSnapshot` is stored only with an update: the last write wins, so a write of its own would
 * replace the answers that another device has not synced yet. Null keeps the stored snapshot.
 */
export function useRunUpdate(
  runId: string,
  metarSnapshot: string | null,
): (update: RunUpdate) => void {
  const { store, queryClient } = useUserSession();
  const queryKey = getRecordQueryKey('run', runId);
  return useMutation({
    meta: { errorTitle: "Couldn't save the checklist" },
    async mutationFn(update: RunUpdate) {
      const applyUpdate: RunUpdate = (run) =>
        update({ ...run, metarSnapshot: metarSnapshot ?? run.metarSnapshot });
      // A read in progress predates this update, so its result would hide it.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<ChecklistRunFields>(queryKey, (run) => run && applyUpdate(run));
      await updateRecord(store, 'run', runId, applyUpdate);
    },
    onError: () => queryClient.invalidateQueries({ queryKey }),
  }).mutate;
}
