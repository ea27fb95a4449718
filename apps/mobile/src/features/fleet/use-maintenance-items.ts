import { describeAlert } from '@drone-pilot/domain/fleet/aircraft-alert';
import { ALERT_DISPLAY } from '../../components/maintenance/aircraft-alerts';
import type { AttentionItem } from '../../ui/status/attention-row';
import { useFleetAlerts } from '../maintenance/maintenance-queries';
import { openAircraft } from './aircraft-route';
import { useOwnActiveDrones } from './use-drones';

/** Lists each drone in service that is grounded, or has an open defect or a due task. */
export function useMaintenanceItems(): AttentionItem[] {
  const alertsByDroneId = useFleetAlerts();
  return useOwnActiveDrones().flatMap(({ id, nickname }) => {
    const [worstAlert, ...otherAlerts] = alertsByDroneId[id] ?? [];
    if (!worstAlert) return [];
    return {
      key: `maintenance-${id}`,
      ...ALERT_DISPLAY[worstAlert.level],
      title: `${nickname} · ${describeAlert(worstAlert)}`,
      detail: otherAlerts.map(describeAlert).join('\n'),
      onPress: () => openAircraft(id),
    };
  });
}
