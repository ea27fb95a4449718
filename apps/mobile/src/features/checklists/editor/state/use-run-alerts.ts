import type { AircraftAlert } from '@drone-pilot/domain/fleet/aircraft-alert';
import { useFleetAlerts } from '../../../maintenance/maintenance-queries';
import { useRunState } from './run-context';

/** Lists the current alerts of the open run's aircraft. */
export function useRunAlerts(): AircraftAlert[] {
  const droneId = useRunState(({ run }) => run.droneId);
  const alertsByDroneId = useFleetAlerts();
  return droneId === null ? [] : (alertsByDroneId[droneId] ?? []);
}
