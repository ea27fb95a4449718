import type { ReactNode } from 'react';
import { DRONE_TYPE_ICONS } from '../../components/fleet/drone-type-display';
import { AlertLines } from '../../components/maintenance/aircraft-alerts';
import { ListRow } from '../../ui/layout/list-row';
import { Section } from '../../ui/layout/section';
import { useFleetAlerts } from '../maintenance/maintenance-queries';
import { openAircraft } from './aircraft-route';
import { useActiveDrones } from './use-drones';

/** Links to each drone in service that is grounded, has an open defect or has a due task. */
export function FleetAlertsSection(): ReactNode {
  const alertsByDroneId = useFleetAlerts();
  const drones = useActiveDrones().data?.filter(({ id }) => alertsByDroneId[id]?.length);
  if (!drones?.length) return null;
  return (
    <Section title="Maintenance">
      {drones.map(({ id, type, nickname }) => (
        <ListRow
          key={id}
          icon={DRONE_TYPE_ICONS[type]}
          title={nickname}
          onPress={() => openAircraft(id)}
        >
          <AlertLines alerts={alertsByDroneId[id]} />
        </ListRow>
      ))}
    </Section>
  );
}
