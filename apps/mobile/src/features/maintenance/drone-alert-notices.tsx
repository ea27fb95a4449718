import type { ReactNode } from 'react';
import { AlertNotices } from '../../components/maintenance/aircraft-alerts';
import { useFleetAlerts } from './maintenance-queries';

/** Place it below a drone picker. It says that the chosen drone is grounded or due. */
export function DroneAlertNotices({ droneId }: { droneId: string | null | undefined }): ReactNode {
  const alertsByDroneId = useFleetAlerts();
  return droneId ? <AlertNotices alerts={alertsByDroneId[droneId]} /> : null;
}
