import { computeDistanceNm, type Position } from '@drone-pilot/domain/values/position';
import { formatInSiteZone } from '@drone-pilot/domain/values/site-time';
import { joinDetails } from '@drone-pilot/domain/values/text';
import { formatAge } from '@drone-pilot/domain/values/time';
import {
  computeForecastHours,
  FORECAST_HOUR_COUNT,
} from '@drone-pilot/domain/weather/forecast-hours';
import type { WeatherReport } from '@drone-pilot/domain/weather/weather-report';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useCurrentTime } from '../../ui/use-current-time';
import { useWindUnit } from '../profile/use-wind-unit';
import { ForecastHourCell } from './forecast-hour-cell';

interface ForecastStripProps {
  forecast: WeatherReport['forecast'];
  position: Position;
}

export function ForecastStrip({ forecast, position }: ForecastStripProps): ReactNode {
  const currentTime = useCurrentTime();
  const windUnit = useWindUnit();
  if (!forecast) {
    return (
      <Text variant="caption" color="textMuted">
        No forecast is available for this area right now.
      </Text>
    );
  }

  const { station, taf } = forecast;
  const hours = computeForecastHours(taf, currentTime);
  const zoneName = formatInSiteZone(currentTime, position, 'zzz');
  return (
    <View style={styles.strip}>
      <Text variant="overline" color="textMuted">
        Next {FORECAST_HOUR_COUNT} hours, {zoneName} · wind in {windUnit}
      </Text>
      <ScrollView
        horizontal
        tabIndex={0}
        style={styles.scrollView}
        contentContainerStyle={styles.hours}
      >
        {hours.map((hour) => (
          <ForecastHourCell
            key={hour.startsAt}
            hour={hour}
            position={position}
            windUnit={windUnit}
          />
        ))}
      </ScrollView>
      <Text variant="caption" color="textMuted">
        {joinDetails([
          `${station.id} TAF`,
          `${computeDistanceNm(position, station.position).toFixed(1)} NM away`,
          `Issued ${formatAge(taf.issuedAt, currentTime)}`,
        ])}
        {hours.some((hour) => hour.hasTemporaryPeriod) &&
          '\n* Includes temporary or possible conditions'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: SPACING.sm },
  // The hours scroll to the edges of the sheet.
  scrollView: { marginHorizontal: -SPACING.md },
  hours: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
