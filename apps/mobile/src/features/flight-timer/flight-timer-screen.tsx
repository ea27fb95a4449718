import type { BatteryReference } from '@drone-pilot/domain/batteries/battery-use';
import { cancelTakeoff } from '@drone-pilot/domain/flight-timer/flight-timer';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { confirmAction } from '../../platform/dialogs';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/status/notice';
import { QueryContent } from '../../ui/status/query-content';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { LinkedRunSection } from '../log-entry/linked-run-section';
import { SwapCheckNotice, SwapCheckSection } from './swap-check-section';
import { TimerAircraft } from './timer-aircraft';
import { TimerAuthorization } from './timer-authorization';
import { FirstFlightBatteries, TimerBatteries } from './timer-batteries';
import { TimerButtons } from './timer-buttons';
import { TimerDisplay } from './timer-display';
import { useFlightTimer, useNewTimer, useTimerTransition } from './use-flight-timer';

const DISCARD_CURRENT_FLIGHT = {
  label: 'Discard this flight',
  message: "The time since this takeoff won't be counted. Earlier flights are kept.",
  transition: cancelTakeoff,
};

const DISCARD_ALL_FLIGHTS = {
  label: 'Discard timed flights',
  message: "They won't be added to your logbook.",
  transition: () => null,
};

function DiscardButton({ isAirborne }: { isAirborne: boolean }): ReactNode {
  const applyTransition = useTimerTransition();
  const { label, message, transition } = isAirborne ? DISCARD_CURRENT_FLIGHT : DISCARD_ALL_FLIGHTS;

  async function confirmDiscard(): Promise<void> {
    const confirmation = { title: `${label}?`, message, confirmLabel: 'Discard' };
    if (await confirmAction(confirmation)) applyTransition(transition);
  }

  return (
    <Button
      variant="destructive"
      icon={Trash}
      label={label}
      onPress={() => void confirmDiscard()}
    />
  );
}

export function FlightTimerScreen(): ReactNode {
  const { runId } = useLocalSearchParams<{ runId?: string }>();
  const query = useFlightTimer();
  const newTimer = useNewTimer(runId).data;
  const linkedRunId = query.data ? query.data.entry.checklistRunId : (runId ?? null);
  const firstBatteriesRef = useRef<BatteryReference[]>(null);
  return (
    <Screen
      title="Flight timer"
      footer={
        query.isSuccess && (
          <TimerButtons
            timer={query.data}
            variant="primary"
            runId={runId}
            getFirstBatteries={() => firstBatteriesRef.current ?? []}
          />
        )
      }
    >
      <QueryContent query={query}>
        {(timer) => (
          <>
            {timer && runId !== undefined && timer.entry.checklistRunId !== runId && (
              <Notice
                tone="warning"
                message="This timer isn't linked to the checklist you came from. Finish and log it first, then start a new one."
              />
            )}
            <TimerAuthorization runId={linkedRunId} />
            <TimerAircraft droneId={(timer ?? newTimer)?.entry.droneId} />
            <Section isPadded>
              <TimerDisplay timer={timer} />
              {timer ? (
                <TimerBatteries timer={timer} />
              ) : (
                <FirstFlightBatteries runId={runId} selectionRef={firstBatteriesRef} />
              )}
            </Section>
            {timer?.takeoffAt === null && (
              <>
                <SwapCheckSection answers={timer.swapCheckAnswers} />
                <SwapCheckNotice answers={timer.swapCheckAnswers} />
              </>
            )}
            <LinkedRunSection runId={linkedRunId} />
            {timer && <DiscardButton isAirborne={timer.takeoffAt !== null} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
