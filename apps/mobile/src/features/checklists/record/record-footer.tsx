import type { ChecklistRun } from '@drone-pilot/domain/checklists/checklist-run';
import { createRecheckRun, isRecheckOffered } from '@drone-pilot/domain/checklists/recheck';
import { saveRecord } from '@drone-pilot/local-store/records/record-repository';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocalMutation } from '../../../session/local-queries';
import { Button } from '../../../ui/controls/button';
import { useCurrentTime } from '../../../ui/use-current-time';
import { StartTimerButton } from '../../flight-timer/start-timer-button';
import { openLogEntry } from '../../log-entry/log-entry-route';
import { ShareButton } from './share-record-section';
import type { RecordSharing } from './use-record-sharing';

interface RecordFooterProps {
  run: ChecklistRun;
  isLogged: boolean;
  isRechecked: boolean;
  sharing: RecordSharing;
}

export function RecordFooter({
  run,
  isLogged,
  isRechecked,
  sharing,
}: RecordFooterProps): ReactNode {
  const currentTime = useCurrentTime();
  const recheck = useLocalMutation("Couldn't start the recheck", async (store) => {
    const id = store.generateId();
    await saveRecord(store, 'run', id, createRecheckRun(run, store.clock.getCurrentTime()));
    router.replace(`/runs/${id}`);
  });
  const variant = run.outcome === 'go' ? 'primary' : 'secondary';
  return (
    <>
      <StartTimerButton run={run} />
      {isLogged ? (
        <ShareButton sharing={sharing} variant={variant} />
      ) : (
        <Button
          label="Log this flight"
          variant={variant}
          onPress={() => openLogEntry({ runId: run.id })}
        />
      )}
      {!isRechecked && isRecheckOffered(run, currentTime) && (
        <Button label="Recheck" isBusy={recheck.isPending} onPress={recheck.mutate} />
      )}
    </>
  );
}
