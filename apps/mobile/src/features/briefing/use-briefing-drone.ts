import type { FlyableDrone } from '@drone-pilot/domain/company/flyable-drone';
import { z } from 'zod';
import { usePreference } from '../../session/local-queries';
import { useActiveDrones, useLastFlownDroneId } from '../fleet/use-drones';

const BRIEFING_DRONE_PREFERENCE = { key: 'briefing-drone-id', schema: z.string() };

/** The choice of a pilot who has no drone and does not fly a company aircraft. */
export const NO_DRONE_ID = 'none';

export interface BriefingDrone {
  drones: FlyableDrone[];
  /** The drone `preferredId`, else the remembered choice, else the last one flown, else the first own one. */
  selectedDrone: FlyableDrone | null;
  selectDrone: (droneId: string) => void;
}

export function useBriefingDrone(preferredId?: string): BriefingDrone {
  const drones = useActiveDrones().data ?? [];
  const [{ data: selectedId }, selectDrone] = usePreference(BRIEFING_DRONE_PREFERENCE);
  const lastFlownId = useLastFlownDroneId().data;
  const findDrone = (droneId?: string | null): FlyableDrone | undefined =>
    drones.find(({ id }) => id === droneId);
  const isNoDroneChosen = preferredId === NO_DRONE_ID || selectedId === NO_DRONE_ID;
  const recentDrone = isNoDroneChosen
    ? undefined
    : (findDrone(selectedId) ?? findDrone(lastFlownId));
  const firstOwnDrone = drones.find((drone) => !drone.company);
  const selectedDrone = findDrone(preferredId) ?? recentDrone ?? firstOwnDrone ?? null;
  return { drones, selectedDrone, selectDrone };
}
