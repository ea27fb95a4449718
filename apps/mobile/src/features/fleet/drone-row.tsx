import { DRONE_TYPE_LABELS, type Drone } from '@drone-pilot/domain/fleet/drone';
import { formatHours } from '@drone-pilot/domain/values/duration';
import { formatCount, joinDetails } from '@drone-pilot/domain/values/text';
import { formatCalendarDate } from '@drone-pilot/domain/values/time';
import { listDroneStatistics } from '@drone-pilot/local-store/repositories/log-statistics';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../session/local-queries';
import { ListRow } from '../../ui/layout/list-row';
import { Text } from '../../ui/text';
import { DRONE_TYPE_ICONS } from './drone-type-display';

/** All rows share one query. Nothing is shown until it has data, since unknown is not zero. */
function DroneUsage({ droneId }: { droneId: string }): ReactNode {
  const fleetStatistics = useLocalQuery(['log'], ['drone-statistics'], listDroneStatistics).data;
  if (!fleetStatistics) return null;
  const statistics = fleetStatistics.find((row) => row.droneId === droneId);
  if (!statistics) return <Text variant="code">No flights logged</Text>;
  return (
    <>
      <Text variant="code">
        {formatHours(statistics.totalMinutes)} h · {formatCount(statistics.flightCount, 'flight')}
      </Text>
      <Text variant="caption" color="textMuted">
        Last flight {formatCalendarDate(statistics.lastFlightDate)}
      </Text>
    </>
  );
}

export function DroneRow({ drone }: { drone: Drone }): ReactNode {
  return (
    <ListRow
      icon={DRONE_TYPE_ICONS[drone.type]}
      title={drone.nickname}
      subtitle={joinDetails([drone.model, DRONE_TYPE_LABELS[drone.type], drone.registration])}
      onPress={() => router.push({ pathname: '/drone', params: { id: drone.id } })}
    >
      <DroneUsage droneId={drone.id} />
    </ListRow>
  );
}
