import type { Drone } from '@drone-pilot/domain/fleet/drone';
import { listDrones } from '@drone-pilot/local-store/repositories/drone-repository';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalQuery } from '../../session/local-queries';

/** The whole fleet, including retired drones. */
export function useDrones(): UseQueryResult<Drone[]> {
  return useLocalQuery(['drone'], ['drones'], listDrones);
}

/** The drones that a picker offers. */
export function useActiveDrones(): UseQueryResult<Drone[]> {
  return useLocalQuery(['drone'], ['active-drones'], async (store) =>
    (await listDrones(store)).filter((drone) => !drone.retired),
  );
}
