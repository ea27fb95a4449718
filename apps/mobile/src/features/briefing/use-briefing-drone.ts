import type { FlyableDrone } from '@drone-pilot/local-store/repositories/company-copy';
import { z } from 'zod';
import { usePreference } from '../../session/local-queries';
import { useActiveDrones, useLastFlownDroneId } from '../fleet/use-drones';

const BRIEFING_DRONE_PREFERENCE = { key: 'briefing-drone-id', schema: z.string() };

interface BriefingDrone {
  drones: FlyableDrone[];
  /** The drone `preferredId`, else the remembered choice, else the last one flown, else the first. */
  selectedDrone: FlyableDrone | null;
  selectDrone: (droneId: string) => void;
}

export function useBriefingDrone(preferredId?: string): BriefingDrone {
  const drones = useActiveDrones().data ?? [];
  const [{ data: selectedId }, selectDrone] = usePreference(BRIEFING_DRONE_PREFERENCE);
  const lastFlownId = useLastFlownDroneId().data;
  const findDrone = (droneId?: string | null): FlyableDrone | undefined =>
    drones.find(({ id }) => id === droneId);
  const selectedDrone =
    findDrone(preferredId) ?? findDrone(selectedId) ?? findDrone(lastFlownId) ?? drones[0] ?? null;
  return { drones, selectedDrone, selectDrone };
}
