import type { Battery } from '@drone-pilot/domain/batteries/battery';
import {
  convertBatteryToForm,
  EMPTY_BATTERY_FORM,
  listBatteryNames,
  parseBatteryForm,
} from '@drone-pilot/domain/batteries/battery-form';
import type { Drone } from '@drone-pilot/domain/fleet/drone';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { unique } from 'remeda';
import { MultiChoiceField } from '../../../forms/multi-choice-field';
import { FieldRow } from '../../../forms/field-frame';
import { DeleteRecordButton, RetireRecordButton } from '../../../forms/record-buttons';
import { RecordFormScreen } from '../../../forms/record-form-screen';
import { IdentifierField, TextField } from '../../../forms/text-field';
import { useRecordForm, type FormDraft } from '../../../forms/use-record-form';
import type { Option } from '../../../ui/controls/options';
import { Section } from '../../../ui/layout/section';
import { Text } from '../../../ui/text';
import { useDrones } from '../use-drones';

/** Lists the drones in service and those of `storedDroneIds`, which can be retired or deleted. */
function listDroneOptions(drones: Drone[], storedDroneIds: string[]): Option<string>[] {
  const activeDroneIds = drones.filter(({ retired }) => !retired).map(({ id }) => id);
  return unique([...activeDroneIds, ...storedDroneIds]).map((droneId) => ({
    value: droneId,
    label: drones.find(({ id }) => id === droneId)?.nickname ?? 'Deleted drone',
  }));
}

interface BatteryFormProps {
  /** Null to add batteries. */
  battery: Battery | null;
  batteries: Battery[];
  /** The drone that new batteries fit. */
  droneId: string | undefined;
  draft: FormDraft;
}

export function BatteryForm({ battery, batteries, droneId, draft }: BatteryFormProps): ReactNode {
  // Read once, so that a repeated save does not number the batteries again.
  const [existingNames] = useState(batteries.map(({ name }) => name));
  const form = useRecordForm({
    recordType: 'battery',
    recordId: battery?.id,
    draft,
    initialValues: battery
      ? convertBatteryToForm(battery)
      : { ...EMPTY_BATTERY_FORM, droneIds: droneId ? [droneId] : [] },
    convertFields: convertBatteryToForm,
    parseValues: (values) => parseBatteryForm(values, existingNames),
    listAdditionalRecords: (fields, values) =>
      listBatteryNames(values, existingNames)
        .slice(1)
        .map((name) => ({ ...fields, name })),
    onCommit: router.back,
  });
  const names = listBatteryNames(form.values, existingNames);
  const drones = useDrones().data;
  const droneOptions = drones ? listDroneOptions(drones, battery?.droneIds ?? []) : [];

  return (
    <RecordFormScreen title={battery ? 'Edit battery' : 'New batteries'} form={form}>
      <Section title="Battery" isPadded>
        <FieldRow>
          <TextField
            label="Name"
            hint="As on its label"
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="next"
            {...form.getFieldProps('name')}
          />
          {!battery && (
            <TextField
              label="How many"
              inputMode="numeric"
              returnKeyType="next"
              selectTextOnFocus
              {...form.getFieldProps('quantity')}
            />
          )}
        </FieldRow>
        {names.length > 1 ? (
          <Text variant="caption" color="textMuted">
            Adds {names[0]} to {names.at(-1)}. Open each one afterward for its serial number.
          </Text>
        ) : (
          <IdentifierField
            label="Serial number"
            hint="Optional"
            returnKeyType="next"
            {...form.getFieldProps('serial')}
          />
        )}
        {droneOptions.length > 0 && (
          <MultiChoiceField
            label="Fits"
            hint="With none chosen, it's offered for every drone."
            options={droneOptions}
            {...form.getFieldProps('droneIds')}
          />
        )}
      </Section>
      <Section title="Wear" detail="Optional" isPadded>
        <TextField
          label="Starting cycle count"
          hint="What the battery reports before its first flight in this logbook"
          inputMode="numeric"
          returnKeyType="next"
          {...form.getFieldProps('startingCycleCount')}
        />
        <TextField
          label="Your limit"
          hint="Warns when the starting count plus logged flights reaches it"
          inputMode="numeric"
          returnKeyType="done"
          {...form.getFieldProps('usageLimit')}
        />
      </Section>
      {battery && (
        <>
          <RetireRecordButton form={form} recordName="battery" isRetired={battery.retired} />
          <DeleteRecordButton
            form={form}
            recordName="battery"
            message="Its flights stay in your logbook with its name."
          />
        </>
      )}
    </RecordFormScreen>
  );
}
