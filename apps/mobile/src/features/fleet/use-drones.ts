import type { Drone } from '@drone-pilot/domain/fleet/drone';
import type { FlyableDrone } from '@drone-pilot/domain/company/flyable-drone';
import {
  COMPANY_COPY_TOPIC,
  listFlyableDrones,
} from '@drone-pilot/local-store/repositories/company-copy';
import { listDrones } from '@drone-pilot/local-store/repositories/drone-repository';
import { findLastFlownDroneId } from '@drone-pilot/local-store/repositories/run-repository';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '../../session/local-queries';

/** The whole fleet, including retired drones. */
export function useDrones(): UseQueryResult<Drone[]> {
  return useLocalQuery(['drone'], ['drones'], listDrones);
}

/** The drones that a picker offers: the pilot's own and then the company's. */
export function useActiveDrones(): UseQueryResult<FlyableDrone[]> {
  return useLocalQuery(['drone', COMPANY_COPY_TOPIC], ['active-drones'], async (store) =>
    (await listFlyableDrones(store)).filter((drone) => !drone.retired),
  );
}

/** The drones in service that the pilot maintains. */
export function useOwnActiveDrones(): Drone[] {
  return (useDrones().data ?? []).filter((drone) => !drone.retired);
}

export function useLastFlownDroneId(): UseQueryResult<string | null> {
  return useLocalQuery(
    ['log', 'drone', COMPANY_COPY_TOPIC],
    ['last-flown-drone'],
    findLastFlownDroneId,
  );
}
