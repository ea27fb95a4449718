import type { Drone } from '@drone-pilot/domain/fleet/drone';
import { z } from 'zod';
import { usePreference } from '../../session/local-queries';
import { useActiveDrones } from '../fleet/use-drones';

const BRIEFING_DRONE_PREFERENCE = { key: 'briefing-drone-id', schema: z.string() };

interface BriefingDrone {
  drones: Drone[];
  /** The drone `preferredId`, else the remembered choice, else the first drone in service. */
  selectedDrone: Drone | null;
  selectDrone: (droneId: string) => void;
}

export function useBriefingDrone(preferredId?: string): BriefingDrone {
  const drones = useActiveDrones().data ?? [];
  const [{ data: selectedId }, selectDrone] = usePreference(BRIEFING_DRONE_PREFERENCE);
  const selectedDrone =
    drones.find(({ id }) => id === preferredId) ??
    drones.find(({ id }) => id === selectedId) ??
    drones[0] ??
    null;
  return { drones, selectedDrone, selectDrone };
}
