import {
  describeBatteryUsage,
  getLimitWarning,
  type BatteryWithStatistics,
} from '@drone-pilot/domain/batteries/battery-statistics';
import { formatCount, joinDetails } from '@drone-pilot/domain/values/text';
import { formatCalendarDate } from '@drone-pilot/domain/values/time';
import BatteryIcon from 'lucide-react-native/icons/battery';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import type { ReactNode } from 'react';
import { ListRow } from '../../../ui/layout/list-row';
import { Text } from '../../../ui/text';
import { openBattery } from './battery-route';

interface BatteryRowProps {
  battery: BatteryWithStatistics;
  droneNames?: string[];
}

export function BatteryRow({ battery, droneNames = [] }: BatteryRowProps): ReactNode {
  const { lastUseDate, startingCycleCount } = battery;
  const warning = getLimitWarning(battery);
  const caption = joinDetails([
    lastUseDate && `Last used ${formatCalendarDate(lastUseDate)}`,
    !warning && startingCycleCount > 0 && formatCount(startingCycleCount, 'starting cycle'),
  ]);
  return (
    <ListRow
      icon={warning ? BatteryWarning : BatteryIcon}
      title={battery.name}
      subtitle={joinDetails([droneNames.join(', '), battery.serial])}
      onPress={() => openBattery({ id: battery.id })}
    >
      <Text variant="code">{describeBatteryUsage(battery)}</Text>
      {caption !== '' && (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      )}
      {warning !== null && (
        <Text variant="label" color="warning">
          {warning}
        </Text>
      )}
    </ListRow>
  );
}
