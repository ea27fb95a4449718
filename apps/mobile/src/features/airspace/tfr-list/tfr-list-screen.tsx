import { isTfrActive, type Tfr } from '@drone-pilot/domain/airspace/tfr';
import { formatPeriod } from '@drone-pilot/domain/airspace/tfr-schedule';
import { joinDetails } from '@drone-pilot/domain/values/text';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../ui/status/badge';
import { EmptyState } from '../../../ui/status/empty-state';
import { QueryContent } from '../../../ui/status/query-content';
import { Screen } from '../../../ui/layout/screen';
import { Section } from '../../../ui/layout/section';
import { Text } from '../../../ui/text';
import { layoutStyles } from '../../../ui/theme';
import { useCurrentTime } from '../../../ui/use-current-time';
import { AirspaceDataNotices } from '../airspace-data-notices';
import { useAirspaceDownload } from '../airspace-provider';
import { useLayerStatuses, useTextOnlyTfrs } from '../airspace-queries';
import { describeDataDate } from '../layer-status-text';
import { SheetRow } from '../sheet-row';
import { TFR_LIST_TITLE } from './tfr-list-link';
import { TfrText } from './tfr-text';

function TfrStatusBadge({ tfr }: { tfr: Tfr }): ReactNode {
  const currentTime = useCurrentTime();
  if (!tfr.isParsed) return <Badge tone="unknown" label="Area unknown" />;
  if (isTfrActive(tfr, currentTime)) return <Badge tone="danger" label="Active" />;
  return <Badge tone="warning" label="Upcoming" />;
}

function TfrRow({ tfr }: { tfr: Tfr }): ReactNode {
  return (
    <SheetRow>
      <View style={[layoutStyles.wrappingRow, styles.heading]}>
        <Text role="heading" aria-level={2} variant="figure">{`TFR ${tfr.id}`}</Text>
        <TfrStatusBadge tfr={tfr} />
      </View>
      <Text>{tfr.title}</Text>
      <Text variant="caption" color="textMuted">
        {tfr.isParsed
          ? joinDetails([formatPeriod(tfr), tfr.regulation])
          : "This notice couldn't be read in full. Look it up at tfr.faa.gov."}
      </Text>
      <TfrText tfr={tfr} previewLineCount={5} />
    </SheetRow>
  );
}

function TfrList({ tfrs }: { tfrs: Tfr[] }): ReactNode {
  if (tfrs.length === 0)
    return <EmptyState icon={FileText} title="Every listed TFR is on the map" />;
  return (
    <Section>
      {tfrs.map((tfr) => (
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

const styles = StyleSheet.create({
  heading: { alignItems: 'center', justifyContent: 'space-between' },
});
