import { OPERATION_TYPE_LABELS, OPERATION_TYPES } from '@drone-pilot/domain/logbook/flight-log';
import type { ReactNode } from 'react';
import { ChoiceField } from '../../forms/choice-field';
import { FieldRow } from '../../forms/field-frame';
import { IdentifierField, TextField } from '../../forms/text-field';
import { createOptions } from '../../ui/controls/options';
import { Section } from '../../ui/layout/section';
import type { LogSectionProps } from './log-section-props';

export const OPERATION_TYPE_OPTIONS = createOptions(OPERATION_TYPES, OPERATION_TYPE_LABELS);

export function OperationSection({ form }: LogSectionProps): ReactNode {
  return (
    <Section title="Operation" isPadded>
      <ChoiceField
        label="Operation type"
        options={OPERATION_TYPE_OPTIONS}
        {...form.getFieldProps('operationType')}
      />
      <FieldRow>
        <IdentifierField
          label="Certificate number"
          returnKeyType="next"
          {...form.getFieldProps('certificateNumber')}
        />
        <TextField
          label="Crew size"
          inputMode="numeric"
          returnKeyType="next"
          selectTextOnFocus
          {...form.getFieldProps('crewSize')}
        />
      </FieldRow>
      <TextField label="Notes" multiline {...form.getFieldProps('notes')} />
    </Section>
  );
}
