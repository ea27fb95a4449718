import { sumBy } from 'remeda';
import {
  distributeMinutes,
  fitBatteryUses,
  includesBattery,
  type BatteryReference,
  type BatteryUse,
} from '../batteries/battery-use';
import type { FlightUsage } from '../fleet/drone-statistics';
import { parseDurationMinutes } from '../values/duration';
import { parseWholeNumber } from '../values/form';

/** The battery values of the log entry form. They always change together. */
export interface FormBatteries {
  batteryUses: BatteryUse[];
  /** The totals of the entry when the figures of `batteryUses` were set, if they were. */
  batteryTotals?: FlightUsage | null;
}

type FormValues = FormBatteries & Record<keyof FlightUsage, string>;

function readTotals(values: FormValues): FlightUsage {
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

/**
 * Applies `references`, the selection after one battery was added or removed. Figures that were
 * timed or set are kept, and an added battery gets the uncredited flights. If there are no such
 * figures or flights, the entry is divided evenly.
 */
export function changeFormBatteries(
  values: FormValues,
  references: BatteryReference[],
): FormBatteries {
  if (!values.batteryTotals) return selectFormBatteries(references);

  const batteryTotals = readTotals(values);
  const keptUses = getFormBatteryUses(values).filter(({ batteryId }) =>
    includesBattery(references, batteryId),
  );
  const addedReference = references.find(({ batteryId }) => !includesBattery(keptUses, batteryId));
  if (!addedReference) return { batteryUses: keptUses, batteryTotals };

  const flightCount = batteryTotals.flightCount - sumBy(keptUses, (use) => use.flightCount);
  if (flightCount < 1) return selectFormBatteries(references);
  const minutes = Math.max(0, batteryTotals.totalMinutes - sumBy(keptUses, (use) => use.minutes));
  return { batteryUses: [...keptUses, { ...addedReference, flightCount, minutes }], batteryTotals };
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
