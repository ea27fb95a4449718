import type { Battery } from '@drone-pilot/domain/batteries/battery';
import type { BatteryWithStatistics } from '@drone-pilot/domain/batteries/battery-statistics';
import {
  listBatteries,
  listBatteriesWithStatistics,
} from '@drone-pilot/local-store/batteries/battery-repository';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '../../../session/local-queries';

/** Every battery, including retired ones. */
export function useBatteries(): UseQueryResult<Battery[]> {
  return useLocalQuery(['battery'], ['batteries'], listBatteries);
}

/** It reads the whole logbook, so prefer `useBatteries` where no figure is shown. */
export function useBatteriesWithStatistics(): UseQueryResult<BatteryWithStatistics[]> {
  return useLocalQuery(['battery', 'log'], ['battery-statistics'], listBatteriesWithStatistics);
}
