import type { BatteryWithStatistics } from '@drone-pilot/domain/batteries/battery-statistics';
import BatteryIcon from 'lucide-react-native/icons/battery';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useUserSession } from '../../../session/user-session';
import { Button } from '../../../ui/controls/button';
import { Screen } from '../../../ui/layout/screen';
import { Section } from '../../../ui/layout/section';
import { EmptyState } from '../../../ui/status/empty-state';
import { QueryContent } from '../../../ui/status/query-content';
import { Text } from '../../../ui/text';
import { FirstDownloadGate } from '../../sync/first-download-gate';
import { useDrones } from '../use-drones';
import { openBattery } from './battery-route';
import { BatteryRow } from './battery-row';
import { useBatteriesWithStatistics } from './use-batteries';

interface BatterySectionProps {
  title: string;
  batteries: BatteryWithStatistics[];
}

function BatterySection({ title, batteries }: BatterySectionProps): ReactNode {
  const drones = useDrones().data ?? [];
  if (batteries.length === 0) return null;
  return (
    <Section title={title} detail={String(batteries.length)}>
      {batteries.map((battery) => (
        <BatteryRow
          key={battery.id}
          battery={battery}
          droneNames={drones
            .filter(({ id }) => battery.droneIds.includes(id))
            .map(({ nickname }) => nickname)}
        />
      ))}
    </Section>
  );
}

export function BatteriesScreen(): ReactNode {
  const { syncScheduler } = useUserSession();
  return (
    <Screen
      title="Batteries"
      onRefresh={syncScheduler.requestSync}
      footer={<Button label="Add batteries" icon={Plus} onPress={openBattery} />}
    >
      <QueryContent query={useBatteriesWithStatistics()}>
        {(batteries) =>
          batteries.length === 0 ? (
            <FirstDownloadGate>
              <EmptyState
                icon={BatteryIcon}
                title="No batteries yet"
                message="Add your batteries, then pick one in the timer or a log entry to track its flights and time."
              />
            </FirstDownloadGate>
          ) : (
            <>
              <BatterySection
                title="In service"
                batteries={batteries.filter(({ retired }) => !retired)}
              />
              <BatterySection
                title="Retired"
                batteries={batteries.filter(({ retired }) => retired)}
              />
              <Text variant="caption" color="textMuted">
                {
                  "Flights and time come from your logbook. They aren't charge cycles: the battery keeps its own count."
                }
              </Text>
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
