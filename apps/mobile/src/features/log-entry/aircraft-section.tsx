import { formatDroneLabel } from '@drone-pilot/domain/company/flyable-drone';
import {
  contradictsDrone,
  getDroneDetails,
  type AircraftFields,
} from '@drone-pilot/domain/logbook/fleet-link';
import { useState, type ReactNode } from 'react';
import { useCompanyDroneChoices } from '../../components/company/use-company-drone-choices';
import { ChoiceField } from '../../forms/choice-field';
import { IdentifierField, TextField } from '../../forms/text-field';
import { useFlyableDrones } from '../../session/company-copy-queries';
import { Section } from '../../ui/layout/section';
import { DRONE_TYPE_OPTIONS } from '../../components/fleet/drone-type-display';
import { DroneAlertNotices } from '../maintenance/drone-alert-notices';
import { BatteryFields } from './battery-fields';
import type { LogSectionProps } from './log-section-props';

export function AircraftSection({ form }: LogSectionProps): ReactNode {
  const { droneId } = form.values;
  // A retired drone is offered only on the entries that already have it.
  const drones = (useFlyableDrones().data ?? []).filter(
    (drone) => !drone.retired || drone.id === droneId,
  );
  const { companyDrones, expandButton } = useCompanyDroneChoices(drones, droneId);
  const droneOptions = [...drones.filter((drone) => !drone.company), ...companyDrones].map(
    (drone) => ({ value: drone.id, label: formatDroneLabel(drone) }),
  );
  const [isTaggedByDrone, setIsTaggedByDrone] = useState(false);

  /** A company aircraft tags the flight. Choosing another aircraft removes only that tag. */
  function selectDrone(selectedId: string | null): void {
    const drone = drones.find(({ id }) => id === selectedId);
    const chosenCompanyId = isTaggedByDrone ? null : form.values.companyId;
    const companyId = drone?.company?.id ?? chosenCompanyId;
    setIsTaggedByDrone(companyId !== chosenCompanyId);
    form.updateValues({
      ...(drone ? getDroneDetails(drone) : { droneId: null }),
      ...(companyId !== form.values.companyId && { companyId }),
    });
  }

  /** Drops the link if the entry now names another aircraft, whose hours are not the drone's. */
  function changeAircraft(update: Partial<AircraftFields>): void {
    const drone = drones.find(({ id }) => id === droneId);
    const keepsLink = drone !== undefined && !contradictsDrone(update, drone);
    form.updateValues(keepsLink ? update : { ...update, droneId: null });
  }

  return (
    <Section title="Drone" isPadded>
      {drones.length > 0 && (
        <ChoiceField
          label="Fleet drone"
          options={[...droneOptions, { value: null, label: 'Not in my fleet' }]}
          value={droneId}
          onChange={selectDrone}
        />
      )}
      {expandButton}
      <DroneAlertNotices droneId={droneId} />
      <TextField
        label="Drone model"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        {...form.getFieldProps('droneModel')}
        onChange={(droneModel) => changeAircraft({ droneModel })}
      />
      <ChoiceField
        label="Drone type"
        options={DRONE_TYPE_OPTIONS}
        {...form.getFieldProps('droneType')}
        onChange={(droneType) => changeAircraft({ droneType })}
      />
      <IdentifierField
        label="Registration"
        returnKeyType="next"
        {...form.getFieldProps('registration')}
        onChange={(registration) => changeAircraft({ registration })}
      />
      <BatteryFields form={form} />
    </Section>
  );
}
