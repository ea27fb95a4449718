import type { Drone } from '@drone-pilot/domain/fleet/drone';
import {
  convertDroneToForm,
  EMPTY_DRONE_FORM,
  parseDroneForm,
} from '@drone-pilot/domain/fleet/drone-form';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { DroneFormFields } from '../../components/fleet/drone-form-fields';
import { RecordFormScreen } from '../../forms/record-form-screen';
import { useRecordForm, type FormDraft } from '../../forms/use-record-form';
import { Button } from '../../ui/controls/button';
import { useWindUnit } from '../profile/use-wind-unit';

const DELETE_CONFIRMATION = {
  title: 'Delete this drone?',
  message:
    'Its flights stay in your logbook with their model, type and registration. Its service history stays in Fleet.',
  confirmLabel: 'Delete',
};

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
          <Button
            variant="secondary"
            icon={drone.retired ? ArchiveRestore : Archive}
            label={drone.retired ? 'Restore to service' : 'Retire drone'}
            onPress={() => form.submitWithOverrides({ retired: !drone.retired })}
          />
          <Button
            variant="destructive"
            icon={Trash}
            label="Delete drone"
            onPress={() => void form.confirmDeletion(DELETE_CONFIRMATION)}
          />
        </>
      )}
    </RecordFormScreen>
  );
}
