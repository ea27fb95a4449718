import { findCompanyAircraft } from '@drone-pilot/domain/company/company-fleet';
import type { ReactNode } from 'react';
import { CopyAgeText } from '../../components/company/copy-age-text';
import { AlertNotices } from '../../components/maintenance/aircraft-alerts';
import { useCompanyCopy } from '../../session/company-copy-queries';
import { useFleetAlerts } from './maintenance-queries';

/** Place it below a drone picker. It says that the chosen drone is grounded or due. */
export function DroneAlertNotices({ droneId }: { droneId: string | null | undefined }): ReactNode {
  const alertsByDroneId = useFleetAlerts();
  const copy = useCompanyCopy().data;
  if (!droneId) return null;
  return (
    <>
      <AlertNotices alerts={alertsByDroneId[droneId]} />
      {copy && findCompanyAircraft(copy, droneId) && <CopyAgeText copy={copy} />}
    </>
  );
}
