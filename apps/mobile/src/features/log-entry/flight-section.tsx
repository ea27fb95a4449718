import type { ReactNode } from 'react';
import { DateField } from '../../forms/date-field';
import { SwitchField } from '../../forms/switch-field';
import { TextField } from '../../forms/text-field';
import { Section } from '../../ui/layout/section';
import { PositionField, type NamedPosition } from '../location/position-field';
import type { LogSectionProps } from './log-section-props';

export function FlightSection({ form }: LogSectionProps): ReactNode {
  const { lat, lon, locationName } = form.values;

  /** A name that the pilot has typed is kept. */
  function fillLocation({ position, placeName }: NamedPosition): void {
    form.updateValues({ ...position, locationName: locationName || (placeName ?? '') });
  }

  return (
    <Section title="Flight" isPadded>
      <DateField label="Date" {...form.getFieldProps('date')} />
      <TextField
        label="Location"
        autoCapitalize="words"
        returnKeyType="next"
        {...form.getFieldProps('locationName')}
      />
      <PositionField
        value={lat !== null && lon !== null ? { lat, lon } : null}
        onLocate={fillLocation}
        onRemove={() => form.updateValues({ lat: null, lon: null })}
      />
      <SwitchField label="Simulator flight" {...form.getFieldProps('isSimulator')} />
    </Section>
  );
}
