import type { Drone } from '@drone-pilot/domain/fleet/drone';
import {
  convertDroneToForm,
  createWindLimitValues,
  EMPTY_DRONE_FORM,
  getWindLimitText,
  parseDroneForm,
} from '@drone-pilot/domain/fleet/drone-form';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ChoiceField } from '../../forms/choice-field';
import { OptionalDateTimeField } from '../../forms/date-field';
import { FieldRow } from '../../forms/field-frame';
import { RecordFormScreen } from '../../forms/record-form-screen';
import { IdentifierField, TextField } from '../../forms/text-field';
import { useRecordForm, type FormDraft } from '../../forms/use-record-form';
import { Button } from '../../ui/controls/button';
import { Section } from '../../ui/layout/section';
import { useWindUnit } from '../profile/use-wind-unit';
import { DRONE_TYPE_OPTIONS } from './drone-type-display';

const DELETE_CONFIRMATION = {
  title: 'Delete this drone?',
  message: 'Its flights stay in your logbook with their model, type and registration.',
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
  });

  return (
    <RecordFormScreen title={drone ? 'Edit drone' : 'New drone'} form={form}>
      <Section title="Aircraft" isPadded>
        <TextField
          label="Nickname"
          autoCapitalize="words"
          returnKeyType="next"
          {...form.getFieldProps('nickname')}
        />
        <TextField
          label="Model"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          {...form.getFieldProps('model')}
        />
        <ChoiceField label="Type" options={DRONE_TYPE_OPTIONS} {...form.getFieldProps('type')} />
        <FieldRow>
          <TextField
            label="Weight (g)"
            hint="At takeoff"
            inputMode="numeric"
            returnKeyType="next"
            {...form.getFieldProps('weightGrams')}
          />
          <TextField
            label={`Wind limit (${windUnit})`}
            hint="Optional"
            inputMode="numeric"
            returnKeyType="next"
            {...form.getFieldProps('maxWindKt')}
            value={getWindLimitText(form.values, windUnit)}
            onChange={(text) => form.updateValues(createWindLimitValues(text, windUnit))}
          />
        </FieldRow>
      </Section>
      <Section title="Identification" detail="Optional" isPadded>
        <IdentifierField
          label="Registration"
          returnKeyType="next"
          {...form.getFieldProps('registration')}
        />
        <OptionalDateTimeField
          mode="date"
          label="Registration expires"
          {...form.getFieldProps('registrationExpiryDate')}
        />
        <IdentifierField
          label="Serial number"
          returnKeyType="done"
          {...form.getFieldProps('serial')}
        />
      </Section>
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
