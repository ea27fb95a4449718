import { listDroneBatteries } from '@drone-pilot/local-store/batteries/battery-repository';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../../session/local-queries';
import { ListRow } from '../../../ui/layout/list-row';
import { Section } from '../../../ui/layout/section';
import { QueryContent } from '../../../ui/status/query-content';
import { openBattery } from './battery-route';
import { BatteryRow } from './battery-row';

export function DroneBatteriesSection({ droneId }: { droneId: string }): ReactNode {
  const query = useLocalQuery(['battery', 'log'], ['drone-batteries', droneId], (store) =>
    listDroneBatteries(store, droneId),
  );
  return (
    <Section title={query.data?.length === 0 ? undefined : 'Batteries'}>
      <QueryContent query={query}>
        {(batteries) =>
          batteries.map((battery) => <BatteryRow key={battery.id} battery={battery} />)
        }
      </QueryContent>
      <ListRow icon={Plus} title="Add batteries" onPress={() => openBattery({ droneId })} />
    </Section>
  );
}
