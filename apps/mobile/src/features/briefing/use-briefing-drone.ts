import type { FlyableDrone } from '@drone-pilot/local-store/repositories/company-copy';
import { findLastFlownDroneId } from '@drone-pilot/local-store/repositories/run-repository';
import { z } from 'zod';
import { useLocalQuery, usePreference } from '../../session/local-queries';
import { useActiveDrones } from '../fleet/use-drones';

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
  const lastFlownId = useLocalQuery(
    ['log', 'drone'],
    ['last-flown-drone'],
    findLastFlownDroneId,
  ).data;
  const [selectedDrone = drones[0] ?? null] = [preferredId, selectedId, lastFlownId].flatMap(
    (droneId) => drones.find(({ id }) => id === droneId) ?? [],
  );
  return { drones, selectedDrone, selectDrone };
}
