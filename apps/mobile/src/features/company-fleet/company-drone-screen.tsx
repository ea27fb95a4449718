import type { Drone } from '@drone-pilot/domain/fleet/drone';
import {
  convertDroneToForm,
  EMPTY_DRONE_FORM,
  parseDroneForm,
} from '@drone-pilot/domain/fleet/drone-form';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { DroneFormFields } from '../../components/fleet/drone-form-fields';
import { RetireRecordButton } from '../../forms/record-buttons';
import {
  CompanyFormLoader,
  CompanyFormScreen,
  type CompanyFormSource,
} from '../company/forms/company-form-screen';
import { MemberGuard } from '../company/member-guard';
import { useCompanyRecordForm } from '../company/forms/use-company-record-form';
import { useWindUnit } from '../profile/use-wind-unit';

function CompanyDroneForm({
  source,
  drones,
}: {
  source: CompanyFormSource;
  drones: Drone[];
}): ReactNode {
  const drone = drones.find(({ id }) => id === source.recordId);
  const windUnit = useWindUnit();
  const form = useCompanyRecordForm({
    ...source,
    recordType: 'drone',
    existingRecords: drones,
    initialValues: drone ? convertDroneToForm(drone) : EMPTY_DRONE_FORM,
    parseValues: parseDroneForm,
    onDelete: () => router.dismissTo('/company/fleet'),
  });
  return (
    <CompanyFormScreen
      recordName="company drone"
      source={source}
      form={form}
      deletionMessage="Its tasks are deleted too. Its flights keep their model, type and registration."
    >
      <DroneFormFields form={form} windUnit={windUnit} isNewDrone={!drone} />
      {drone && (
        <RetireRecordButton form={form} recordName="company drone" isRetired={drone.retired} />
      )}
    </CompanyFormScreen>
  );
}

/** Edits the company aircraft `id`, or adds one without that parameter. */
export function CompanyDroneScreen(): ReactNode {
  return (
    <MemberGuard>
      {({ copy }) => (
        <CompanyFormLoader>
          {(source) => (
            <CompanyDroneForm source={source} drones={copy.aircraft.map(({ drone }) => drone)} />
          )}
        </CompanyFormLoader>
      )}
    </MemberGuard>
  );
}
