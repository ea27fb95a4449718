import { isTfrActive, listTfrCenters, type Tfr } from '@drone-pilot/domain/airspace/tfr';
import { formatPeriod } from '@drone-pilot/domain/airspace/tfr-schedule';
import { joinDetails } from '@drone-pilot/domain/values/text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../ui/status/badge';
import { Text } from '../../../ui/text';
import { layoutStyles } from '../../../ui/theme';
import { useCurrentTime } from '../../../ui/use-current-time';
import { SheetRow } from '../sheet-row';
import { TfrText } from './tfr-text';

function TfrStatusBadge({ tfr }: { tfr: Tfr }): ReactNode {
  const currentTime = useCurrentTime();
  if (!tfr.isParsed) return <Badge tone="unknown" label="Area unknown" />;
  if (isTfrActive(tfr, currentTime)) return <Badge tone="danger" label="Active" />;
  return <Badge tone="warning" label="Upcoming" />;
}

export function TfrRow({
  tfr,
  isInitiallyExpanded = false,
}: {
  tfr: Tfr;
  isInitiallyExpanded?: boolean;
}): ReactNode {
  return (
    <SheetRow>
      <View style={[layoutStyles.wrappingRow, styles.heading]}>
        <Text role="heading" aria-level={2} variant="figure">{`TFR ${tfr.id}`}</Text>
        <TfrStatusBadge tfr={tfr} />
      </View>
      <Text>{tfr.title}</Text>
      <Text variant="caption" color="textMuted">
        {tfr.isParsed
          ? joinDetails([formatPeriod(tfr, listTfrCenters(tfr)[0]), tfr.regulation])
          : "This notice couldn't be read in full. Look it up at tfr.faa.gov."}
      </Text>
      <TfrText tfr={tfr} isInitiallyExpanded={isInitiallyExpanded} />
    </SheetRow>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', justifyContent: 'space-between' },
});
