import type { FlightTimer } from '@drone-pilot/domain/flight-timer/flight-timer';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { ListRow } from '../../ui/layout/list-row';
import { QueryContent } from '../../ui/status/query-content';
import { Section } from '../../ui/layout/section';
import { openFlightTimer } from './flight-timer-route';
import { SwapCheckNotice } from './swap-check-section';
import { TimerBatteries } from './timer-batteries';
import { TimerButtons } from './timer-buttons';
import { TimerDisplay } from './timer-display';
import { useFlightTimer } from './use-flight-timer';
import { useTransitionLockout } from './use-transition-lockout';

function IdleTimerCard(): ReactNode {
  return (
    <Section>
      <ListRow
        icon={Timer}
        title="Flight timer"
        trailing={<TimerButtons timer={null} variant="secondary" />}
      />
    </Section>
  );
}

function ActiveTimerCard({ timer }: { timer: FlightTimer }): ReactNode {
  const isLockedOut = useTransitionLockout(timer);
  const isAirborne = timer.takeoffAt !== null;
  return (
    <Section title="Flight timer" detail={timer.entry.droneModel} isPadded>
      <TimerDisplay timer={timer} />
      {!isAirborne && <SwapCheckNotice answers={timer.swapCheckAnswers} />}
      <TimerButtons timer={timer} variant="primary" />
      <TimerBatteries timer={timer} />
      <Button
        variant="plain"
        icon={isAirborne ? Timer : BatteryCharging}
        label={isAirborne ? 'Open timer' : 'Battery swap check'}
        isDisabled={isLockedOut}
        onPress={openFlightTimer}
      />
    </Section>
  );
}

export function FlightTimerCard(): ReactNode {
  return (
    <QueryContent query={useFlightTimer()}>
      {(timer) => (timer ? <ActiveTimerCard timer={timer} /> : <IdleTimerCard />)}
    </QueryContent>
  );
}
