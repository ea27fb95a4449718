import { listFittingBatteries } from '@drone-pilot/domain/batteries/battery';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ListRow } from '../../../ui/layout/list-row';
import { Section } from '../../../ui/layout/section';
import { QueryContent } from '../../../ui/status/query-content';
import { openBattery } from './battery-route';
import { BatteryRow } from './battery-row';
import { useBatteriesWithStatistics } from './use-batteries';

export function DroneBatteriesSection({ droneId }: { droneId: string }): ReactNode {
  return (
    <Section title="Batteries">
      <QueryContent query={useBatteriesWithStatistics()}>
        {(batteries) =>
          listFittingBatteries(batteries, droneId).map((battery) => (
            <BatteryRow key={battery.id} battery={battery} />
          ))
        }
      </QueryContent>
      <ListRow icon={Plus} title="Add batteries" onPress={() => openBattery({ droneId })} />
    </Section>
  );
}
