import type { Drone } from '@drone-pilot/domain/fleet/drone';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { DRONE_TYPE_ICONS } from '../../components/fleet/drone-type-display';
import { useCompanyCopy } from '../../session/company-copy-queries';
import { useUserSession } from '../../session/user-session';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/status/empty-state';
import { QueryContent } from '../../ui/status/query-content';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { CompanyFleetRow } from '../company/operations-section';
import { useFleetAlerts } from '../maintenance/maintenance-queries';
import { FirstDownloadGate } from '../sync/first-download-gate';
import { DeletedAircraftSection } from './deleted-aircraft-section';
import { DroneRow } from './drone-row';
import { useDrones } from './use-drones';

function DroneSection({ title, drones }: { title: string; drones: Drone[] }): ReactNode {
  const alertsByDroneId = useFleetAlerts();
  if (drones.length === 0) return null;
  return (
    <Section title={title} detail={String(drones.length)}>
      {drones.map((drone) => (
        <DroneRow
          key={drone.id}
          drone={drone}
          alerts={drone.retired ? [] : alertsByDroneId[drone.id]}
        />
      ))}
    </Section>
  );
}

export function FleetScreen(): ReactNode {
  const { syncScheduler } = useUserSession();
  const hasCompanyAircraft = Boolean(useCompanyCopy().data?.aircraft.length);
  return (
    <Screen
      title="Fleet"
      onRefresh={syncScheduler.requestSync}
      footer={<Button label="Add drone" icon={Plus} onPress={() => router.push('/drone')} />}
    >
      <QueryContent query={useDrones()}>
        {(drones) => (
          <>
            {drones.length === 0 && (
              <FirstDownloadGate>
                <EmptyState
                  icon={DRONE_TYPE_ICONS.multirotor}
                  title="No drones yet"
                  message="Add a drone once, and its details fill in your checklists and log entries."
                />
              </FirstDownloadGate>
            )}
            <DroneSection title="In service" drones={drones.filter((drone) => !drone.retired)} />
            <DroneSection title="Retired" drones={drones.filter((drone) => drone.retired)} />
          </>
        )}
      </QueryContent>
      {hasCompanyAircraft && (
        <Section>
          <CompanyFleetRow />
        </Section>
      )}
      <DeletedAircraftSection />
    </Screen>
  );
}
