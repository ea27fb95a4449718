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

export function RecordFooter({ run }: { run: ChecklistRun }): ReactNode {
  const currentTime = useCurrentTime();
  const recheck = useLocalMutation("Couldn't start the recheck", async (store) => {
    const id = store.generateId();
    await saveRecord(store, 'run', id, createRecheckRun(run, store.clock.getCurrentTime()));
    router.replace(`/runs/${id}`);
  });
  return (
    <>
      <StartTimerButton run={run} />
      <Button
        label="Log this flight"
        variant={run.outcome === 'go' ? 'primary' : 'secondary'}
        onPress={() => openLogEntry({ runId: run.id })}
      />
      {isRecheckOffered(run, currentTime) && (
        <Button label="Recheck" isBusy={recheck.isPending} onPress={recheck.mutate} />
      )}
    </>
  );
}
