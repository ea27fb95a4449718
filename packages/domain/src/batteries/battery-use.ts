import { clamp, sumBy } from 'remeda';
import { z } from 'zod';
import type { FlightUsage } from '../fleet/drone-statistics';
import { formatDuration } from '../values/duration';
import { idSchema } from '../values/id';
import { formatCount, shortTextSchema } from '../values/text';
import type { Battery } from './battery';

/** The part of one log entry that one battery flew. Two batteries can share a flight. */
export const batteryUseSchema = z.object({
  batteryId: idSchema,
  /** A copy, so that the name outlives the battery's record. */
  name: shortTextSchema.min(1),
  flightCount: z.int().min(1).max(999),
  minutes: z.int().min(0),
});
export const batteryUsesSchema = z.array(batteryUseSchema).max(200, 'Choose up to 200 batteries.');

export type BatteryUse = z.infer<typeof batteryUseSchema>;
export type BatteryReference = Pick<BatteryUse, 'batteryId' | 'name'>;

export function getBatteryReference({ id, name }: Battery): BatteryReference {
  return { batteryId: id, name };
}

export function includesBattery(references: BatteryReference[], batteryId: string): boolean {
  return references.some((reference) => reference.batteryId === batteryId);
}

/** Returns the mean number of batteries that each of `flightCount` flights is credited to. */
function computeCreditRatio(uses: BatteryUse[], flightCount: number): number {
  return sumBy(uses, (use) => use.flightCount) / Math.max(1, flightCount);
}

/** Divides the total time by flights. It rounds running sums, so that the shares add up. */
export function distributeMinutes(uses: BatteryUse[], totals: FlightUsage): BatteryUse[] {
  function sumMinutes(useCount: number): number {
    const flightCount = sumBy(uses.slice(0, useCount), (use) => use.flightCount);
    return Math.round((totals.totalMinutes * flightCount) / totals.flightCount);
  }

  return uses.map((use, index) => ({ ...use, minutes: sumMinutes(index + 1) - sumMinutes(index) }));
}

/**
 * Adapts `uses`, whose figures were set for `previousTotals`, to an entry with `totals`. Another
 * number of flights is divided evenly, as it is if `previousTotals` is null.
 */
export function fitBatteryUses(
  uses: BatteryUse[],
  previousTotals: FlightUsage | null,
  totals: FlightUsage,
): BatteryUse[] {
  if (previousTotals?.flightCount === totals.flightCount) {
    const isSameTime = previousTotals.totalMinutes === totals.totalMinutes;
    return isSameTime ? uses : distributeMinutes(uses, totals);
  }
  const creditRatio = previousTotals ? computeCreditRatio(uses, previousTotals.flightCount) : 1;
  const creditedFlightCount = Math.round(creditRatio * totals.flightCount);
  const dividedUses = uses.map((use, index) => ({
    ...use,
    flightCount: clamp(Math.ceil((creditedFlightCount - index) / uses.length), {
      min: 1,
      max: totals.flightCount,
    }),
  }));
  return distributeMinutes(dividedUses, totals);
}

/** Credits one flight to each of `batteries`, and moves them to the end of the list. */
export function creditFlight(
  uses: BatteryUse[],
  batteries: BatteryReference[],
  minutes: number,
): BatteryUse[] {
  const creditedUses = batteries.map(({ batteryId, name }) => {
    const use = uses.find((candidate) => candidate.batteryId === batteryId);
    return {
      batteryId,
      name,
      flightCount: (use?.flightCount ?? 0) + 1,
      minutes: (use?.minutes ?? 0) + minutes,
    };
  });
  return [...uses.filter((use) => !includesBattery(batteries, use.batteryId)), ...creditedUses];
}

/** Suggests the next of `batteries` in rotation: as many as `lastEntry` flew on at once. */
export function suggestBatteries(
  batteries: Battery[],
  lastEntry: { batteryUses: BatteryUse[]; flightCount: number } | null,
): Battery[] {
  if (!lastEntry) return batteries.slice(0, 1);
  const { batteryUses, flightCount } = lastEntry;
  const batteryCount = Math.max(1, Math.round(computeCreditRatio(batteryUses, flightCount)));
  const lastIndexes = batteryUses
    .slice(-batteryCount)
    .map(({ batteryId }) => batteries.findIndex(({ id }) => id === batteryId));
  const nextIndex = Math.max(-1, ...lastIndexes) + 1;
  return [...batteries.slice(nextIndex), ...batteries.slice(0, nextIndex)].slice(0, batteryCount);
}

/** Returns a text such as "Pack 1 (2 flights, 0:40), Pack 2 (1 flight, 0:18)". */
export function describeBatteryUses(uses: BatteryUse[]): string {
  return uses
    .map(
      ({ name, flightCount, minutes }) =>
        `${name} (${formatCount(flightCount, 'flight')}, ${formatDuration(minutes)})`,
    )
    .join(', ');
}
