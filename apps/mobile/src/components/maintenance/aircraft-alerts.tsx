import {
  ALERT_LEVEL_LABELS,
  describeAlert,
  type AircraftAlert,
  type AlertLevel,
} from '@drone-pilot/domain/fleet/aircraft-alert';
import Ban from 'lucide-react-native/icons/ban';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/status/badge';
import { Notice } from '../../ui/status/notice';
import { Text } from '../../ui/text';

export const ALERT_DISPLAY = {
  grounded: { tone: 'danger', icon: Ban },
  overdue: { tone: 'danger', icon: Wrench },
  due: { tone: 'warning', icon: Wrench },
  defect: { tone: 'warning', icon: Wrench },
  dueSoon: { tone: 'warning', icon: Wrench },
} as const;

interface AlertListProps {
  alerts: AircraftAlert[] | undefined;
}

export function AlertBadge({ level }: { level: AlertLevel }): ReactNode {
  return <Badge label={ALERT_LEVEL_LABELS[level]} tone={ALERT_DISPLAY[level].tone} />;
}

/** One line for each alert, for a ListRow or a checklist item. */
export function AlertLines({ alerts }: AlertListProps): ReactNode {
  return alerts?.map((alert, index) => (
    <Text key={index} variant="label" color={ALERT_DISPLAY[alert.level].tone}>
      {describeAlert(alert)}
    </Text>
  ));
}

/** One notice for each alert, for a screen on which the aircraft is chosen. */
export function AlertNotices({ alerts }: AlertListProps): ReactNode {
  return alerts?.map((alert, index) => (
    <Notice key={index} {...ALERT_DISPLAY[alert.level]} message={describeAlert(alert)} />
  ));
}
