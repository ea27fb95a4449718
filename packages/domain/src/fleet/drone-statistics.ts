import { sumBy } from 'remeda';
import type { DroneFields } from './drone';

export interface FlightUsage {
  totalMinutes: number;
  flightCount: number;
}

export const ZERO_USAGE: FlightUsage = { totalMinutes: 0, flightCount: 0 };

export function sumUsages(usages: FlightUsage[]): FlightUsage {
  return {
    totalMinutes: sumBy(usages, ({ totalMinutes }) => totalMinutes),
    flightCount: sumBy(usages, ({ flightCount }) => flightCount),
  };
}

type PriorUsageFields = Pick<DroneFields, 'priorMinutes' | 'priorFlightCount'>;

/** Returns the usage since the aircraft was new: `loggedUsage` and what preceded the logbook. */
export function addPriorUsage(
  drone: PriorUsageFields | null,
  loggedUsage = ZERO_USAGE,
): FlightUsage {
  if (!drone) return loggedUsage;
  return {
    totalMinutes: drone.priorMinutes + loggedUsage.totalMinutes,
    flightCount: drone.priorFlightCount + loggedUsage.flightCount,
  };
}
