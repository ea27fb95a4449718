import {
  distributeMinutes,
  fitBatteryUses,
  type BatteryReference,
  type BatteryUse,
  type FlightTotals,
} from '../batteries/battery-use';
import { parseDurationMinutes } from '../values/duration';
import { parseWholeNumber } from '../values/form';

/** The battery values of the log entry form. They always change together. */
export interface FormBatteries {
  batteryUses: BatteryUse[];
  /** The totals of the entry when the figures of `batteryUses` were set, if they were. */
  batteryTotals?: FlightTotals | null;
}

type FormValues = FormBatteries & Record<keyof FlightTotals, string>;

function readTotals(values: FormValues): FlightTotals {
  return {
    flightCount: parseWholeNumber(values.flightCount) || 1,
    totalMinutes: parseDurationMinutes(values.totalMinutes) ?? 0,
  };
}

/** Returns the uses that a save stores. They follow the flights and the time that the form has now. */
export function getFormBatteryUses(values: FormValues): BatteryUse[] {
  return fitBatteryUses(values.batteryUses, values.batteryTotals ?? null, readTotals(values));
}

/** Returns the values with which the flights are divided evenly among `references`. */
export function selectFormBatteries(references: BatteryReference[]): FormBatteries {
  return {
    batteryUses: references.map((reference) => ({ ...reference, flightCount: 1, minutes: 0 })),
    batteryTotals: null,
  };
}

export function setBatteryFlightCount(
  values: FormValues,
  batteryId: string,
  flightCount: number,
): FormBatteries {
  const uses = getFormBatteryUses(values).map((use) =>
    use.batteryId === batteryId ? { ...use, flightCount } : use,
  );
  const batteryTotals = readTotals(values);
  return { batteryUses: distributeMinutes(uses, batteryTotals), batteryTotals };
}
