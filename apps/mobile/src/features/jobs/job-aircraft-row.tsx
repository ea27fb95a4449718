import type { DroneType } from '@drone-pilot/domain/fleet/drone';
import type { Job } from '@drone-pilot/domain/jobs/job';
import type { ReactNode } from 'react';
import { DRONE_TYPE_OPTIONS } from '../../components/fleet/drone-type-display';
import { ChoiceField } from '../../forms/choice-field';
import { DetailRow } from '../../ui/layout/detail-row';
import { SectionBlock } from '../../ui/layout/section-block';
import { BriefingDroneField } from '../briefing/briefing-drone-field';
import { useBriefingDrone } from '../briefing/use-briefing-drone';

interface JobAircraftRowProps {
  job: Job;
  /** Selects the checklist while no drone is selected. */
  droneType: DroneType;
  onDroneTypeChange: (droneType: DroneType) => void;
}

/** Shows the aircraft that the checklist will use, as a choice unless the job has one in service. */
export function JobAircraftRow({
  job,
  droneType,
  onDroneTypeChange,
}: JobAircraftRowProps): ReactNode {
  const { drones, selectedDrone, selectDrone } = useBriefingDrone(job.droneId ?? undefined);
  if (selectedDrone?.id === job.droneId)
    return <DetailRow label="Drone" value={selectedDrone.nickname} />;

  const hint = job.droneId ? 'The planned drone is no longer in service.' : undefined;
  return (
    <SectionBlock>
      {drones.length > 0 && (
        <BriefingDroneField
          drones={drones}
          selectedDrone={selectedDrone}
          hint={hint}
          onChange={selectDrone}
        />
      )}
      {!selectedDrone && (
        <ChoiceField
          label="Drone type"
          hint={drones.length === 0 ? hint : undefined}
          options={DRONE_TYPE_OPTIONS}
          value={droneType}
          onChange={onDroneTypeChange}
        />
      )}
    </SectionBlock>
  );
}
