import { formatHours } from '../values/duration';
import { formatCount } from '../values/text';
import type { Battery } from './battery';

/** The real flights of the entries that name one battery. */
export interface BatteryStatistics {
  flightCount: number;
  totalMinutes: number;
  lastUseDate: string | null;
}

export const EMPTY_BATTERY_STATISTICS: BatteryStatistics = {
  flightCount: 0,
  totalMinutes: 0,
  lastUseDate: null,
};

export type BatteryWithStatistics = Battery & BatteryStatistics;

export function describeBatteryUsage({ flightCount, totalMinutes }: BatteryStatistics): string {
  if (flightCount === 0) return 'No flights logged';
  return `${formatHours(totalMinutes)} h · ${formatCount(flightCount, 'flight')}`;
}

/**
 * Returns the warning of a battery in service that has reached the pilot's limit, or null. A flight
 * is not a charge cycle, so the text gives both terms and never their sum.
 */
export function getLimitWarning(battery: BatteryWithStatistics): string | null {
  const { retired, usageLimit, startingCycleCount, flightCount } = battery;
  if (retired || usageLimit === null || startingCycleCount + flightCount < usageLimit) return null;
  const usageText = `${formatCount(startingCycleCount, 'starting cycle')} and ${formatCount(flightCount, 'logged flight')}`;
  return `Reached your limit of ${usageLimit}: ${usageText}. Check its own cycle count.`;
}
