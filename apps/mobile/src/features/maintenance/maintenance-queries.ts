import type { AircraftAlert } from '@drone-pilot/domain/fleet/aircraft-alert';
import type { AircraftRecords } from '@drone-pilot/domain/maintenance/aircraft-report';
import { computeAircraftStatus } from '@drone-pilot/domain/maintenance/aircraft-status';
import type { StoreTopic } from '@drone-pilot/local-store/local-store';
import { findAircraftRecords } from '@drone-pilot/local-store/repositories/aircraft-repository';
import { COMPANY_COPY_TOPIC } from '@drone-pilot/local-store/repositories/company-copy';
import { getFleetMaintenance } from '@drone-pilot/local-store/repositories/maintenance-repository';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { mapValues } from 'remeda';
import { useLocalQuery } from '../../session/local-queries';
import { useCurrentDate } from '../../ui/use-current-time';

const MAINTENANCE_TOPICS: StoreTopic[] = [
  'drone',
  'log',
  'maintenanceTask',
  'defect',
  'serviceEntry',
];

export function useAircraftRecords(droneId: string): UseQueryResult<AircraftRecords | null> {
  return useLocalQuery([...MAINTENANCE_TOPICS, 'run', 'incident'], ['aircraft', droneId], (store) =>
    findAircraftRecords(store, droneId),
  );
}

/** Returns the alerts by drone ID. A drone without tasks and defects has no entry. */
export function useFleetAlerts(): Record<string, AircraftAlert[]> {
  const currentDate = useCurrentDate();
  const { data } = useLocalQuery(
    [...MAINTENANCE_TOPICS, COMPANY_COPY_TOPIC],
    ['fleet-maintenance'],
    getFleetMaintenance,
  );
  return useMemo(
    () => mapValues(data ?? {}, (records) => computeAircraftStatus(records, currentDate).alerts),
    [data, currentDate],
  );
}
