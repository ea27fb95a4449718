import type { AircraftAlert } from '@drone-pilot/domain/fleet/aircraft-alert';
import { DRONE_TYPE_LABELS, type Drone } from '@drone-pilot/domain/fleet/drone';
import { addPriorUsage } from '@drone-pilot/domain/fleet/drone-statistics';
import { formatHours } from '@drone-pilot/domain/values/duration';
import { formatCount, joinDetails } from '@drone-pilot/domain/values/text';
import { formatCalendarDate } from '@drone-pilot/domain/values/time';
import { getLoggedUsage } from '@drone-pilot/local-store/repositories/maintenance-repository';
import type { ReactNode } from 'react';
import { DRONE_TYPE_ICONS } from '../../components/fleet/drone-type-display';
import { AlertLines } from '../../components/maintenance/aircraft-alerts';
import { useLocalQuery } from '../../session/local-queries';
import { ListRow } from '../../ui/layout/list-row';
import { Text } from '../../ui/text';
import { FirstDownloadGate } from '../sync/first-download-gate';
import { openAircraft } from './aircraft-route';

/** Nothing is shown until the query has data, since unknown is not zero. */
function DroneUsage({ drone }: { drone: Drone }): ReactNode {
  const { data } = useLocalQuery(['log'], ['drone-usage', drone.id], (store) =>
    getLoggedUsage(store, drone.id),
  );
  if (!data) return null;
  const { loggedUsage, lastFlightDate } = data;
  const { totalMinutes, flightCount } = addPriorUsage(drone, loggedUsage);
  if (totalMinutes + flightCount === 0) {
    return (
      <FirstDownloadGate fallback={null}>
        <Text variant="code">No flights logged</Text>
      </FirstDownloadGate>
    );
  }
  return (
    <>
      <Text variant="code">
        {formatHours(totalMinutes)} h · {formatCount(flightCount, 'flight')}
      </Text>
      {lastFlightDate !== null && (
        <Text variant="caption" color="textMuted">
          Last flight {formatCalendarDate(lastFlightDate)}
        </Text>
      )}
    </>
  );
}

interface DroneRowProps {
  drone: Drone;
  alerts: AircraftAlert[] | undefined;
}

export function DroneRow({ drone, alerts }: DroneRowProps): ReactNode {
  return (
    <ListRow
      icon={DRONE_TYPE_ICONS[drone.type]}
      title={drone.nickname}
      subtitle={joinDetails([drone.model, DRONE_TYPE_LABELS[drone.type], drone.registration])}
      onPress={() => openAircraft(drone.id)}
    >
      <DroneUsage drone={drone} />
      <AlertLines alerts={alerts} />
    </ListRow>
  );
}
