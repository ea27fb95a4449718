import {
  createWindLimitValues,
  getWindLimitText,
  type DroneFormValues,
} from '@drone-pilot/domain/fleet/drone-form';
import type { WindUnit } from '@drone-pilot/domain/values/wind-speed';
import type { ReactNode } from 'react';
import { ChoiceField } from '../../forms/choice-field';
import { OptionalDateTimeField } from '../../forms/date-field';
import { FieldRow } from '../../forms/field-frame';
import { OptionalSection } from '../../forms/optional-section';
import { IdentifierField, TextField } from '../../forms/text-field';
import type { ValidatedForm } from '../../forms/use-validated-form';
import { Section } from '../../ui/layout/section';
import { DRONE_TYPE_OPTIONS } from './drone-type-display';
import { ModelSuggestions } from './model-suggestions';

interface DroneFormFieldsProps {
  form: ValidatedForm<DroneFormValues>;
  windUnit: WindUnit;
  /** Only a new drone is offered the common models. */
  isNewDrone: boolean;
}

export function DroneFormFields({ form, windUnit, isNewDrone }: DroneFormFieldsProps): ReactNode {
  const { values } = form;
  return (
    <>
      <Section title="Drone" isPadded>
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
        {isNewDrone && (
          <ModelSuggestions values={values} windUnit={windUnit} onSelect={form.updateValues} />
        )}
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
            value={getWindLimitText(values, windUnit)}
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
      <OptionalSection
        title="Earlier flying"
        subtitle="Hours and flights that aren't in the logbook"
        hasValue={Boolean(values.priorMinutes || values.priorFlightCount)}
      >
        <FieldRow>
          <TextField
            label="Earlier hours"
            inputMode="decimal"
            returnKeyType="next"
            {...form.getFieldProps('priorMinutes')}
          />
          <TextField
            label="Earlier flights"
            inputMode="numeric"
            returnKeyType="done"
            {...form.getFieldProps('priorFlightCount')}
          />
        </FieldRow>
      </OptionalSection>
    </>
  );
}
