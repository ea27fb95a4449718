import type { CompanyCopy } from '@drone-pilot/domain/company/company-fleet';
import type { FlyableDrone } from '@drone-pilot/domain/company/flyable-drone';
import {
  COMPANY_COPY_PREFERENCE,
  COMPANY_COPY_TOPIC,
  findFlyableDrone,
  listFlyableDrones,
} from '@drone-pilot/local-store/repositories/company-copy';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery, usePreference } from './local-queries';

/** Works offline. The data is null unless the device holds the copy of a company's fleet. */
export function useCompanyCopy(): UseQueryResult<CompanyCopy | null> {
  return usePreference(COMPANY_COPY_PREFERENCE)[0];
}

/** The pilot's drones and the company's, including retired ones. */
export function useFlyableDrones(): UseQueryResult<FlyableDrone[]> {
  return useLocalQuery(['drone', COMPANY_COPY_TOPIC], ['flyable-drones'], listFlyableDrones);
}

export function useFlyableDrone(
  droneId: string | null | undefined,
): UseQueryResult<FlyableDrone | null> {
  return useLocalQuery(['drone', COMPANY_COPY_TOPIC], ['flyable-drone', droneId], (store) =>
    findFlyableDrone(store, droneId),
  );
}
