import { formatAge } from '@drone-pilot/domain/values/time';
import { formatCeiling, formatVisibility } from '@drone-pilot/domain/weather/weather-format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  FigureNote,
  FigureStatus,
  SiteFigure,
  UnknownFigure,
} from '../../../components/briefing/site-figure';
import { layoutStyles } from '../../../ui/theme';
import { useCurrentTime } from '../../../ui/use-current-time';
import { FlightCategoryBadge } from '../../weather/flight-category-badge';
import type { WeatherState } from '../../weather/use-weather';

/** The label names the sky and its station, so that "VFR" does not read as permission to fly. */
export function SkyFigure({ weather }: { weather: WeatherState }): ReactNode {
  const currentTime = useCurrentTime();
  const observation = weather.report?.observation;
  if (!observation) return <UnknownFigure label="Sky" isLoading={weather.isLoading} />;

  const { station, metar } = observation;
  return (
    <SiteFigure label={`Sky at ${station.id}`}>
      <View style={[layoutStyles.wrappingRow, styles.categoryRow]}>
        <FlightCategoryBadge category={metar.category} size="medium" />
        {metar.observedAt !== null && (
          <FigureNote text={formatAge(metar.observedAt, currentTime)} />
        )}
      </View>
      {weather.isStale && <FigureStatus tone="neutral" text="Stale report" />}
      <FigureNote text={`Visibility: ${formatVisibility(metar)}`} />
      <FigureNote text={`Ceiling: ${formatCeiling(metar)}`} />
    </SiteFigure>
  );
}

const styles = StyleSheet.create({
  categoryRow: { alignItems: 'center', rowGap: 0, paddingVertical: 2 },
});
