import type { ReactNode } from 'react';
import { useFlyableDrones } from '../../session/company-copy-queries';
import { Text } from '../../ui/text';
import { DroneAlertNotices } from '../maintenance/drone-alert-notices';

/** The alerts of the timed drone and, in a fleet of several, its name. */
export function TimerAircraft({ droneId }: { droneId: string | null | undefined }): ReactNode {
  const drones = useFlyableDrones().data ?? [];
  const drone = drones.find(({ id }) => id === droneId);
  return (
    <>
      {drone && drones.length > 1 && (
        <Text variant="caption" color="textMuted">
          Timing {drone.nickname}. You can change the drone when you log.
        </Text>
      )}
      <DroneAlertNotices droneId={droneId} />
    </>
  );
}
