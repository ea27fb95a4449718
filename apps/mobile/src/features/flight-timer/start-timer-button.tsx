import type { ChecklistRun } from '@drone-pilot/domain/checklists/checklist-run';
import { canLinkRun } from '@drone-pilot/domain/flight-timer/create-flight-timer';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { useCurrentTime } from '../../ui/use-current-time';
import { openFlightTimer } from './flight-timer-route';

/** Opens the flight timer for `run`. It renders nothing for a No-go or an earlier day's run. */
export function StartTimerButton({ run }: { run: ChecklistRun }): ReactNode {
  if (!canLinkRun(run, useCurrentTime())) return null;
  return (
    <Button
      variant="secondary"
      icon={Timer}
      label="Start timer"
      onPress={() => openFlightTimer({ runId: run.id })}
    />
  );
}
