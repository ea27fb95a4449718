import { formatDroneLabel } from '@drone-pilot/domain/company/flyable-drone';
import type { ReactNode } from 'react';
import { ChoiceField } from '../../forms/choice-field';
import { NO_DRONE_ID, type BriefingDrone } from './use-briefing-drone';

interface BriefingDroneFieldProps extends Pick<BriefingDrone, 'drones' | 'selectedDrone'> {
  hint?: string;
  onChange: (droneId: string) => void;
}

/** A member without a drone of their own also gets a choice that is not shared with the company. */
export function BriefingDroneField({
  drones,
  selectedDrone,
  hint,
  onChange,
}: BriefingDroneFieldProps): ReactNode {
  const options = drones.map((drone) => ({ value: drone.id, label: formatDroneLabel(drone) }));
  const hasOwnDrone = drones.some((drone) => !drone.company);
  return (
    <ChoiceField
      label="Drone"
      hint={hint}
      options={
        hasOwnDrone ? options : [{ value: NO_DRONE_ID, label: 'Not in my fleet' }, ...options]
      }
      value={selectedDrone?.id ?? NO_DRONE_ID}
      onChange={onChange}
    />
  );
}
