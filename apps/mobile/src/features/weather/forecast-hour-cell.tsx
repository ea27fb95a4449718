import type { Wind } from '@drone-pilot/domain/weather/conditions';
import type { ForecastHour } from '@drone-pilot/domain/weather/forecast-hours';
import { formatGusts, formatWind } from '@drone-pilot/domain/weather/weather-format';
import { format } from 'date-fns/format';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { FlightCategoryBadge } from './flight-category-badge';

function WindFigure({ wind: { windDirection, windKt, gustKt } }: { wind: Wind }): ReactNode {
  return (
    <>
      <Text variant="code">
        {windKt ?? '?'}
        {gustKt !== null && `G${gustKt}`}
      </Text>
      {windDirection === 'variable' && (
        <Text variant="code" color="textMuted">
          VRB
        </Text>
      )}
      {typeof windDirection === 'number' && windKt !== 0 && (
        // The arrow points downwind: down for a wind from the north.
        <View style={{ transform: [{ rotate: `${windDirection}deg` }] }}>
          <Icon icon={ArrowDown} color="textMuted" size={16} />
        </View>
      )}
    </>
  );
}

export function ForecastHourCell({ hour }: { hour: ForecastHour }): ReactNode {
  const { startsAt, category, wind, hasTemporaryPeriod } = hour;
  const hourLabel = format(new Date(startsAt), 'h a');
  const description = [
    `${hourLabel}: ${category ?? 'unknown'}`,
    wind && `wind ${formatWind(wind)}`,
    wind?.gustKt && `gusts ${formatGusts(wind)}`,
    hasTemporaryPeriod && 'at times',
  ];
  return (
    <View
      accessible
      role="img"
      aria-label={description.filter(Boolean).join(', ')}
      style={styles.cell}
    >
      <Text variant="caption" color="textMuted">
        {hourLabel}
        {hasTemporaryPeriod && '*'}
      </Text>
      <FlightCategoryBadge category={category} isCompact />
      {wind && <WindFigure wind={wind} />}
    </View>
  );
}

const styles = StyleSheet.create({ cell: { alignItems: 'center', gap: 2 } });
