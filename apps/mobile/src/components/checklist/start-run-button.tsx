import { startRun, type RunRequest } from '@drone-pilot/local-store/repositories/run-lifecycle';
import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocalMutation } from '../../session/local-queries';
import { Button } from '../../ui/controls/button';

interface StartRunButtonProps {
  label: string;
  request: RunRequest;
  isDisabled?: boolean;
}

/** Starts a checklist run and opens it. */
export function StartRunButton({ label, request, isDisabled }: StartRunButtonProps): ReactNode {
  // The button stays on screen while the run opens, where a double tap would start a second one.
  const isFocused = useIsFocused();
  const runStart = useLocalMutation("Couldn't start the checklist", async (store) => {
    router.push(`/runs/${await startRun(store, request)}`);
  });
  return (
    <Button
      label={label}
      isDisabled={isDisabled || !isFocused}
      isBusy={runStart.isPending}
      onPress={runStart.mutate}
    />
  );
}
