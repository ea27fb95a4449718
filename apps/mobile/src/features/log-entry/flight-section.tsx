import type { ReactNode } from 'react';
import { DateField } from '../../forms/date-field';
import { SwitchField } from '../../forms/switch-field';
import { Section } from '../../ui/layout/section';
import { LocationFields, type LocationFieldsProps } from './location-fields';

export function FlightSection({ form, copiedValues }: LocationFieldsProps): ReactNode {
  return (
    <Section title="Flight" isPadded>
      <DateField label="Date" {...form.getFieldProps('date')} />
      <LocationFields form={form} copiedValues={copiedValues} />
      <SwitchField label="Simulator flight" {...form.getFieldProps('isSimulator')} />
    </Section>
  );
}
