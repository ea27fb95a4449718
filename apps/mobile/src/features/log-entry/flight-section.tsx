import type { ReactNode } from 'react';
import { DateField } from '../../forms/date-field';
import { SwitchField } from '../../forms/switch-field';
import { TextField } from '../../forms/text-field';
import { Section } from '../../ui/section';
import type { LogSectionProps } from './log-section-props';

export function FlightSection({ form }: LogSectionProps): ReactNode {
  return (
    <Section title="Flight" isPadded>
      <DateField label="Date" {...form.getFieldProps('date')} />
      <TextField
        label="Location"
        autoCapitalize="words"
        returnKeyType="next"
        {...form.getFieldProps('locationName')}
      />
      <SwitchField label="Simulator flight" {...form.getFieldProps('isSimulator')} />
    </Section>
  );
}
