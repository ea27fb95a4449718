import type { BatteryReference } from '@drone-pilot/domain/batteries/battery-use';
import {
  canTakeOff,
  recordLanding,
  type FlightTimer,
} from '@drone-pilot/domain/flight-timer/flight-timer';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { playHaptic } from '../../platform/haptics';
import { Button } from '../../ui/controls/button';
import { layoutStyles } from '../../ui/theme';
import { useCurrentTime } from '../../ui/use-current-time';
import { openLogEntry } from '../log-entry/log-entry-route';
import { useTakeoff, useTimerTransition } from './use-flight-timer';
import { useTransitionLockout } from './use-transition-lockout';

interface TimerButtonsProps {
  timer: FlightTimer | null;
  /** The variant of Take off and Land. */
  variant: 'primary' | 'secondary';
  runId?: string;
  /** Returns the batteries of the takeoff that creates the timer. */
  getFirstBatteries?: () => BatteryReference[];
}

/** Land during a flight. Otherwise Take off, and the way to the logbook once a flight is timed. */
export function TimerButtons({
  timer,
  variant,
  runId,
  getFirstBatteries,
}: TimerButtonsProps): ReactNode {
  const currentTime = useCurrentTime();
  const takeoff = useTakeoff(runId, getFirstBatteries);
  const applyTransition = useTimerTransition();
  const isLockedOut = useTransitionLockout(timer);
  const isAirborne = Boolean(timer?.takeoffAt);

  function toggleFlight(): void {
    // The pilot is watching the aircraft, not the screen.
    playHaptic('selection');
    if (isAirborne) applyTransition(recordLanding);
    else takeoff.mutate();
  }

  return (
    <View style={layoutStyles.wrappingRow}>
      {timer && !isAirborne && (
        <Button
          variant="secondary"
          label="Finish and log"
          isDisabled={isLockedOut}
          onPress={() => openLogEntry({ kind: 'timer' })}
          style={styles.button}
        />
      )}
      {(!timer || isAirborne || canTakeOff(timer, currentTime)) && (
        <Button
          variant={variant}
          icon={isAirborne ? PlaneLanding : PlaneTakeoff}
          label={isAirborne ? 'Land' : 'Take off'}
          isDisabled={isLockedOut}
          onPress={toggleFlight}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
