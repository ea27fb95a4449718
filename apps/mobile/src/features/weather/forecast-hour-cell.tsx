import type { Position } from '@drone-pilot/domain/values/position';
import { formatInSiteZone } from '@drone-pilot/domain/values/site-time';
import { convertWindSpeed, type WindUnit } from '@drone-pilot/domain/values/wind-speed';
import type { Wind } from '@drone-pilot/domain/weather/conditions';
import type { ForecastHour } from '@drone-pilot/domain/weather/forecast-hours';
import { formatGusts, formatWind } from '@drone-pilot/domain/weather/weather-format';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { FlightCategoryBadge } from './flight-category-badge';

function WindFigure({ wind, unit }: { wind: Wind; unit: WindUnit }): ReactNode {
  const { windDirection, windKt, gustKt } = wind;
  return (
    <>
      <Text variant="code">
        {windKt === null ? '?' : convertWindSpeed(windKt, unit)}
        {gustKt !== null && `G${convertWindSpeed(gustKt, unit)}`}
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

interface ForecastHourCellProps {
  hour: ForecastHour;
  position: Position;
  windUnit: WindUnit;
}

export function ForecastHourCell({ hour, position, windUnit }: ForecastHourCellProps): ReactNode {
  const { startsAt, category, wind, hasTemporaryPeriod } = hour;
  const hourLabel = formatInSiteZone(startsAt, position, 'h a');
  const description = [
    `${hourLabel}: ${category ?? 'unknown'}`,
    wind && `wind ${formatWind(wind, windUnit)}`,
    wind?.gustKt && `gusts ${formatGusts(wind, windUnit)}`,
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
      <FlightCategoryBadge category={category} size="small" />
      {wind && <WindFigure wind={wind} unit={windUnit} />}
    </View>
  );
}

const styles = StyleSheet.create({ cell: { alignItems: 'center', gap: 2 } });
