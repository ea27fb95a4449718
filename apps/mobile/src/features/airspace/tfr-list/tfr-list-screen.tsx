import { sortTfrsByDistance, type Tfr } from '@drone-pilot/domain/airspace/tfr';
import { positionQuerySchema } from '@drone-pilot/domain/weather/area-report';
import { useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../ui/status/empty-state';
import { QueryContent } from '../../../ui/status/query-content';
import { Screen } from '../../../ui/layout/screen';
import { Section } from '../../../ui/layout/section';
import { Text } from '../../../ui/text';
import { AirspaceDataNotices } from '../airspace-data-notices';
import { useAirspaceDownload } from '../airspace-provider';
import { useLayerStatuses, useTextOnlyTfrs } from '../airspace-queries';
import { describeDataDate } from '../layer-status-text';
import { TFR_LIST_TITLE } from './tfr-list-link';
import { TfrRow } from './tfr-row';

function TfrList({ tfrs }: { tfrs: Tfr[] }): ReactNode {
  const position = positionQuerySchema.safeParse(useLocalSearchParams()).data;
  const sortedTfrs = position ? sortTfrsByDistance(tfrs, position) : tfrs;
  if (tfrs.length === 0)
    return <EmptyState icon={FileText} title="Every listed TFR is on the map" />;
  return (
    <Section>
      {sortedTfrs.map((tfr) => (
        <TfrRow key={tfr.id} tfr={tfr} />
      ))}
    </Section>
  );
}

export function TfrListScreen(): ReactNode {
  const statusesQuery = useLayerStatuses();
  const tfrsQuery = useTextOnlyTfrs();
  const { refreshAirspace } = useAirspaceDownload();
  return (
    <Screen title={TFR_LIST_TITLE} onRefresh={refreshAirspace}>
      <Text color="textMuted">
        The map can't draw these notices. Some cover the whole country, so read them before you fly.
      </Text>
      <QueryContent query={statusesQuery}>
        {(statuses) => (
          <>
            <AirspaceDataNotices statuses={statuses} />
            {statuses.tfr && (
              <>
                <QueryContent query={tfrsQuery}>{(tfrs) => <TfrList tfrs={tfrs} />}</QueryContent>
                <Text variant="caption" color="textMuted">
                  {describeDataDate(statuses, 'tfr')}
                </Text>
              </>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
