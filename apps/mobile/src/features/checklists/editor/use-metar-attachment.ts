import type { ChecklistRun } from '@drone-pilot/domain/checklists/checklist-run';
import { updateRecord } from '@drone-pilot/local-store/records/record-repository';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useUserSession } from '../../../session/user-session';

interface MetarAttachment {
  hasFailed: boolean;
  attachSnapshot: () => void;
}

/** Writes each new `snapshot` to the run while it is in progress. Null keeps the earlier one. */
export function useMetarAttachment(run: ChecklistRun, snapshot: string | null): MetarAttachment {
  const { store } = useUserSession();
  // There is no alert, because the store also rejects a write that races with the completion.
  const { mutate, isError } = useMutation({
    mutationFn: (metarSnapshot: string) =>
      updateRecord(store, 'run', run.id, (fields) => ({ ...fields, metarSnapshot })),
  });

  function attachSnapshot(): void {
    if (snapshot && snapshot !== run.metarSnapshot && run.completedAt === null) mutate(snapshot);
  }

  // A change of `run` must not trigger the write: two devices would overwrite each other forever.
  const handleSnapshotChange = useEffectEvent(attachSnapshot);
  useEffect(() => handleSnapshotChange(), [snapshot, run.id]);
  return { hasFailed: isError, attachSnapshot };
}
