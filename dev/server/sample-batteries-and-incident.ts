import { randomUUID } from 'node:crypto';
import type { Battery } from '@drone-pilot/domain/batteries/battery';
import {
  distributeMinutes,
  getBatteryReference,
  type BatteryUse,
} from '@drone-pilot/domain/batteries/battery-use';
import type { FlightUsage } from '@drone-pilot/domain/fleet/drone-statistics';
import type { RecordFields } from '@drone-pilot/domain/sync/record-types';
import type { SyncChange } from '@drone-pilot/domain/sync/sync-protocol';

export function createSampleBatteries(
  droneId: string,
  droneModel: string,
  startingCycleCounts: readonly number[],
): Battery[] {
  return startingCycleCounts.map((startingCycleCount, index) => ({
    id: randomUUID(),
    name: `${droneModel.split(' ')[0]} pack ${index + 1}`,
    droneIds: [droneId],
    serial: null,
    startingCycleCount,
    usageLimit: 200,
    retired: false,
  }));
}

/** Gives each flight another of `batteries`. */
export function createSampleUses(batteries: Battery[], totals: FlightUsage): BatteryUse[] {
  const uses = batteries
    .slice(0, totals.flightCount)
    .map((battery) => ({ ...getBatteryReference(battery), flightCount: 1, minutes: 0 }));
  return distributeMinutes(uses, totals);
}

/** Returns an incident with unknown damage during the flight that `entryChange` creates. */
export function createSampleIncident(entryChange: SyncChange): RecordFields {
  const { date, locationName, droneId, droneModel, registration, createdAt } =
    entryChange.fields ?? {};
  return {
    date,
    time: '14:20',
    locationName,
    lat: null,
    lon: null,
    logId: entryChange.id,
    droneId,
    droneModel,
    registration,
    description: 'A gust pushed the drone into a skylight during the last pass.',
    hasSeriousInjury: false,
    hasLossOfConsciousness: false,
    injuryDetails: '',
    propertyDamageUsd: null,
    damageDetails: 'One cracked pane and two propellers. The owner is getting a quote.',
    isOutsidePart107: false,
    reportFiledDate: null,
    reportReference: '',
    createdAt,
  };
}
