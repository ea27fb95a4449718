import { findCompletionBlocker } from '@drone-pilot/domain/checklists/run-progress';
import type { ReactNode } from 'react';
import { useLocalMutation } from '../../../../session/local-queries';
import { Button } from '../../../../ui/controls/button';
import { useRunController, useRunState } from '../state/run-context';

export function CompleteButton(): ReactNode {
  const { completeRun } = useRunController();
  const completion = useLocalMutation("Couldn't complete the checklist", completeRun);
  const isBlocked = useRunState(({ run }) => findCompletionBlocker(run) !== null);
  const isSiteLoading = useRunState(({ site }) => site.isLoading);
  // A completed run never changes, so it waits for a site that is about to be known.
  const isWaitingForSite = !isBlocked && isSiteLoading;
  return (
    <Button
      label="Complete"
      isDisabled={isBlocked}
      isBusy={isWaitingForSite || completion.isPending}
      onPress={completion.mutate}
    />
  );
}
