import type { Drone } from '@drone-pilot/domain/fleet/drone';
import {
  convertDroneToForm,
  EMPTY_DRONE_FORM,
  parseDroneForm,
} from '@drone-pilot/domain/fleet/drone-form';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { DroneFormFields } from '../../components/fleet/drone-form-fields';
import { DeleteRecordButton, RetireRecordButton } from '../../forms/record-buttons';
import { RecordFormScreen } from '../../forms/record-form-screen';
import { useRecordForm, type FormDraft } from '../../forms/use-record-form';
import { useWindUnit } from '../profile/use-wind-unit';

export function DroneForm({ drone, draft }: { drone: Drone | null; draft: FormDraft }): ReactNode {
  const windUnit = useWindUnit();
  const form = useRecordForm({
    recordType: 'drone',
    recordId: drone?.id,
    draft,
    initialValues: drone ? convertDroneToForm(drone) : EMPTY_DRONE_FORM,
    convertFields: convertDroneToForm,
    parseValues: parseDroneForm,
    onCommit: router.back,
    onDelete: () => router.dismissTo('/fleet'),
  });

  return (
    <RecordFormScreen title={drone ? 'Edit drone' : 'New drone'} form={form}>
      <DroneFormFields form={form} windUnit={windUnit} isNewDrone={!drone} />
      {drone && (
        <>
          <RetireRecordButton form={form} recordName="drone" isRetired={drone.retired} />
          <DeleteRecordButton
            form={form}
            recordName="drone"
            message="Its flights stay in your logbook with their model, type and registration. Its service history stays in Fleet."
          />
        </>
      )}
    </RecordFormScreen>
  );
}
