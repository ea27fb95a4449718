import { listFittingBatteries, type Battery } from '@drone-pilot/domain/batteries/battery';
import {
  getBatteryReference,
  suggestBatteries,
  type BatteryReference,
} from '@drone-pilot/domain/batteries/battery-use';
import { getTimedTotals, type FlightTimer } from '@drone-pilot/domain/flight-timer/flight-timer';
import { findLastBatteryEntry } from '@drone-pilot/local-store/batteries/battery-repository';
import { useImperativeHandle, useState, type ReactNode, type RefObject } from 'react';
import { useLocalQuery } from '../../session/local-queries';
import { Button } from '../../ui/controls/button';
import { BatteryPicker } from '../fleet/batteries/battery-picker';
import { useBatteries } from '../fleet/batteries/use-batteries';
import { useNewTimer, useTimerTransition } from './use-flight-timer';

interface FlightBatteryFieldsProps {
  timer: FlightTimer;
  value: BatteryReference[];
  onChange: (references: BatteryReference[]) => void;
}

interface SuggestionButtonProps extends Omit<FlightBatteryFieldsProps, 'value'> {
  fittingBatteries: Battery[];
}

/** A suggestion takes a tap, so that no battery is credited with a flight by default. */
function SuggestionButton({ timer, fittingBatteries, onChange }: SuggestionButtonProps): ReactNode {
  const { droneId, batteryUses } = timer.entry;
  const lastEntry = useLocalQuery(['log'], ['last-battery-entry', droneId], (store) =>
    findLastBatteryEntry(store, droneId),
  ).data;
  if (lastEntry === undefined) return null;

  const suggestion = suggestBatteries(
    fittingBatteries,
    batteryUses.length > 0 ? { batteryUses, ...getTimedTotals(timer) } : lastEntry,
  );
  return (
    <Button
      variant="plain"
      label={`Use the next in turn: ${suggestion.map(({ name }) => name).join(' + ')}`}
      onPress={() => onChange(suggestion.map(getBatteryReference))}
    />
  );
}

function FlightBatteryFields({ timer, value, onChange }: FlightBatteryFieldsProps): ReactNode {
  const { droneId } = timer.entry;
  const batteries = useBatteries().data;
  if (!batteries) return null;

  const fittingBatteries = listFittingBatteries(batteries, droneId);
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
        <SuggestionButton timer={timer} fittingBatteries={fittingBatteries} onChange={onChange} />
      )}
    </>
  );
}

function useBatteryTransition(): (batteries: BatteryReference[]) => void {
  const applyTransition = useTimerTransition();
  return (batteries) => applyTransition((timer) => ({ ...timer, batteries }));
}

/** The batteries of the current flight or, on the ground, of the next one. */
export function TimerBatteries({ timer }: { timer: FlightTimer }): ReactNode {
  const storeBatteries = useBatteryTransition();
  return <FlightBatteryFields timer={timer} value={timer.batteries} onChange={storeBatteries} />;
}

interface FirstFlightBatteriesProps {
  runId?: string;
  /** Receives the selection, which the takeoff reads just before it stores the timer. */
  selectionRef: RefObject<BatteryReference[] | null>;
}

/** The batteries of the first flight, before its takeoff creates the timer. */
export function FirstFlightBatteries({
  runId,
  selectionRef,
}: FirstFlightBatteriesProps): ReactNode {
  const timer = useNewTimer(runId).data;
  const storeBatteries = useBatteryTransition();
  const [selection, setSelection] = useState<BatteryReference[]>([]);
  useImperativeHandle(selectionRef, () => selection, [selection]);

  function selectBatteries(batteries: BatteryReference[]): void {
    setSelection(batteries);
    // A takeoff may already have stored a timer that the screen does not show yet.
    storeBatteries(batteries);
  }

  return (
    timer && <FlightBatteryFields timer={timer} value={selection} onChange={selectBatteries} />
  );
}
