import type { DefectFields } from '@drone-pilot/domain/maintenance/defect';
import type { ReactNode } from 'react';
import { DateField } from '../../forms/date-field';
import { SwitchField } from '../../forms/switch-field';
import { TextField } from '../../forms/text-field';
import type { ValidatedForm } from '../../forms/use-validated-form';
import { Section } from '../../ui/layout/section';

export function DefectFormFields({ form }: { form: ValidatedForm<DefectFields> }): ReactNode {
  return (
    <Section title="Defect" detail={form.values.droneNickname} isPadded>
      <TextField label="What's wrong" multiline {...form.getFieldProps('description')} />
      <SwitchField
        label="Ground this drone"
        hint="It shows as grounded until a service entry clears this defect."
        {...form.getFieldProps('isGrounding')}
      />
      <DateField label="Found on" {...form.getFieldProps('date')} />
    </Section>
  );
}
