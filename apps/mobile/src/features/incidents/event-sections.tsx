import type { IncidentFormValues } from '@drone-pilot/domain/incidents/incident-form';
import { EMPTY_DRONE_DETAILS, getDroneDetails } from '@drone-pilot/domain/logbook/fleet-link';
import type { ReactNode } from 'react';
import { ChoiceField } from '../../forms/choice-field';
import { DateField, OptionalDateTimeField } from '../../forms/date-field';
import { FieldRow } from '../../forms/field-frame';
import { IdentifierField, TextField } from '../../forms/text-field';
import type { ValidatedForm } from '../../forms/use-validated-form';
import { useFlyableDrones } from '../../session/company-copy-queries';
import { Section } from '../../ui/layout/section';
import { PositionField } from '../location/position-field';
import { EntryField } from './entry-field';

/** What happened, when, where and to which aircraft. */
export function EventSections({ form }: { form: ValidatedForm<IncidentFormValues> }): ReactNode {
  const { droneId, lat, lon, locationName } = form.values;
  // Retired drones are offered too, since an incident is a common reason to retire one.
  const drones = useFlyableDrones().data ?? [];
  const droneOptions = drones.map(({ id, nickname }) => ({ value: id, label: nickname }));
  const isFleetDrone = drones.some(({ id }) => id === droneId);

  function selectDrone(selectedId: string | null): void {
    const drone = drones.find(({ id }) => id === selectedId);
    if (drone) form.updateValues(getDroneDetails(drone));
    else if (isFleetDrone) form.updateValues(EMPTY_DRONE_DETAILS);
  }

  return (
    <>
      <Section title="Incident" detail="Private to you" isPadded>
        <TextField label="What happened" multiline {...form.getFieldProps('description')} />
        <DateField label="Date" {...form.getFieldProps('date')} />
        <OptionalDateTimeField mode="time" label="Time" {...form.getFieldProps('time')} />
        <TextField
          label="Location"
          autoCapitalize="words"
          returnKeyType="done"
          {...form.getFieldProps('locationName')}
        />
        <PositionField
          value={lat !== null && lon !== null ? { lat, lon } : null}
          onLocate={({ position, placeName }) =>
            form.updateValues({ ...position, locationName: locationName || (placeName ?? '') })
          }
          onRemove={() => form.updateValues({ lat: null, lon: null })}
        />
      </Section>
      <Section title="Flight" isPadded>
        <EntryField form={form} />
        {drones.length > 0 && (
          <ChoiceField
            label="Fleet drone"
            options={[...droneOptions, { value: null, label: 'Not in my fleet' }]}
            value={isFleetDrone ? droneId : null}
            onChange={selectDrone}
          />
        )}
        {!isFleetDrone && (
          <FieldRow>
            <TextField
              label="Drone model"
              autoCorrect={false}
              returnKeyType="next"
              {...form.getFieldProps('droneModel')}
            />
            <IdentifierField
              label="Registration"
              returnKeyType="done"
              {...form.getFieldProps('registration')}
            />
          </FieldRow>
        )}
      </Section>
    </>
  );
}
