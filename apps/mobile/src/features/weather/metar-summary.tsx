import { computeDistanceNm, type Position } from '@drone-pilot/domain/values/position';
import { formatSiteTimestamp } from '@drone-pilot/domain/values/site-time';
import { joinDetails } from '@drone-pilot/domain/values/text';
import { formatAge } from '@drone-pilot/domain/values/time';
import type { Metar } from '@drone-pilot/domain/weather/metar';
import type { Station } from '@drone-pilot/domain/weather/weather-report';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/status/badge';
import { Text } from '../../ui/text';
import { layoutStyles, SPACING } from '../../ui/theme';
import { useCurrentTime } from '../../ui/use-current-time';
import { FlightCategoryBadge } from './flight-category-badge';
import { MetarFigures } from './metar-figures';

interface MetarSummaryProps {
  station: Station;
  metar: Metar;
  /** The station's distance is measured from here. */
  position: Position;
  /** Null for a current report. */
  staleReason: string | null;
}

export function MetarSummary({
  station,
  metar,
  position,
  staleReason,
}: MetarSummaryProps): ReactNode {
  const currentTime = useCurrentTime();
  const { observedAt } = metar;
  const distanceNm = computeDistanceNm(position, station.position);
  return (
    <>
      <View style={styles.header}>
        <FlightCategoryBadge category={metar.category} />
        <View style={styles.station}>
          <Text variant="strong">{station.name}</Text>
          <Text variant="caption" color="textMuted">
            {joinDetails([
              `${distanceNm.toFixed(1)} NM away`,
              observedAt && `Observed ${formatAge(observedAt, currentTime)}`,
            ])}
          </Text>
        </View>
      </View>
      {staleReason !== null && (
        <View style={layoutStyles.row}>
          <Badge label="stale" tone="warning" icon={Clock} />
          <Text variant="caption" style={layoutStyles.fill}>
            From {observedAt ? formatSiteTimestamp(observedAt, position) : 'an unknown time'}.{' '}
            {staleReason}
          </Text>
        </View>
      )}
      <MetarFigures metar={metar} />
      <Text selectable variant="code" color="textMuted">
        {metar.raw}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  station: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
