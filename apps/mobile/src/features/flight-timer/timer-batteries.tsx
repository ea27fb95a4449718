import { listFittingBatteries } from '@drone-pilot/domain/batteries/battery';
import {
  getBatteryReference,
  suggestBatteries,
  type BatteryReference,
} from '@drone-pilot/domain/batteries/battery-use';
import { getTimedTotals, type FlightTimer } from '@drone-pilot/domain/flight-timer/flight-timer';
import { findLastBatteryEntry } from '@drone-pilot/local-store/batteries/battery-repository';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../session/local-queries';
import { Button } from '../../ui/controls/button';
import { BatteryPicker } from '../fleet/batteries/battery-picker';
import { useBatteries } from '../fleet/batteries/use-batteries';
import { useNewTimer, useTimerTransition } from './use-flight-timer';

interface BatteryChoiceProps {
  value: BatteryReference[];
  onChange: (references: BatteryReference[]) => void;
}

/** A suggestion takes a tap, so that no battery is credited with a flight by default. */
function FlightBatteryFields({
  timer,
  value,
  onChange,
}: BatteryChoiceProps & { timer: FlightTimer }): ReactNode {
  const { droneId, batteryUses } = timer.entry;
  const batteries = useBatteries().data;
  const lastEntry = useLocalQuery(['log'], ['last-battery-entry', droneId], (store) =>
    findLastBatteryEntry(store, droneId),
  ).data;
  if (!batteries || lastEntry === undefined) return null;

  const fittingBatteries = listFittingBatteries(batteries, droneId);
  const suggestion = suggestBatteries(
    fittingBatteries,
    batteryUses.length > 0 ? { batteryUses, ...getTimedTotals(timer) } : lastEntry,
  );
  return (
    <>
      <BatteryPicker
        label={timer.takeoffAt ? 'Battery of this flight' : 'Battery for the next flight'}
        batteries={batteries}
        droneId={droneId}
        value={value}
        onChange={onChange}
      />
      {fittingBatteries.length > 1 && (
        <Button
          variant="plain"
          label={`Use the next in turn: ${suggestion.map(({ name }) => name).join(' + ')}`}
          onPress={() => onChange(suggestion.map(getBatteryReference))}
        />
      )}
    </>
  );
}

/** The batteries of the current flight or, on the ground, of the next one. */
export function TimerBatteries({ timer }: { timer: FlightTimer }): ReactNode {
  const applyTransition = useTimerTransition();
  return (
    <FlightBatteryFields
      timer={timer}
      value={timer.batteries}
      onChange={(batteries) => applyTransition((storedTimer) => ({ ...storedTimer, batteries }))}
    />
  );
}

/** The batteries of the first flight, before its takeoff creates the timer. */
export function FirstFlightBatteries({
  runId,
  ...choiceProps
}: BatteryChoiceProps & { runId?: string }): ReactNode {
  const timer = useNewTimer(runId).data;
  return timer && <FlightBatteryFields timer={timer} {...choiceProps} />;
}
