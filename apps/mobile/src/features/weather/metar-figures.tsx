import type { Metar } from '@drone-pilot/domain/weather/metar';
import {
  formatCeiling,
  formatFahrenheit,
  formatGusts,
  formatVisibility,
  formatWind,
} from '@drone-pilot/domain/weather/weather-format';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../ui/text';
import { layoutStyles } from '../../ui/theme';
import { useWindUnit } from '../profile/use-wind-unit';

const MIN_FIGURE_WIDTH = 100;

interface FigureProps {
  label: string;
  value: string;
  /** The value in a second unit. */
  conversion?: string;
}

function Figure({ label, value, conversion }: FigureProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View
      accessible
      style={{ flexGrow: 1, flexBasis: '30%', minWidth: MIN_FIGURE_WIDTH * fontScale }}
    >
      <Text variant="overline" color="textMuted">
        {label}
      </Text>
      <Text variant="figure">{value}</Text>
      {conversion !== undefined && (
        <Text variant="code" color="textMuted">
          {conversion}
        </Text>
      )}
    </View>
  );
}

function formatCelsius(temperatureC: number | null): string | undefined {
  return temperatureC === null ? undefined : `${Math.round(temperatureC)}°C`;
}

export function MetarFigures({ metar }: { metar: Metar }): ReactNode {
  const windUnit = useWindUnit();
  const { temperatureC, dewpointC } = metar;
  return (
    <View style={layoutStyles.wrappingRow}>
      <Figure label="Wind" value={formatWind(metar, windUnit)} />
      <Figure label="Gusts" value={formatGusts(metar, windUnit)} />
      <Figure label="Visibility" value={formatVisibility(metar)} />
      <Figure label="Ceiling" value={formatCeiling(metar)} />
      <Figure
        label="Temperature"
        value={formatFahrenheit(temperatureC)}
        conversion={formatCelsius(temperatureC)}
      />
      <Figure
        label="Dew point"
        value={formatFahrenheit(dewpointC)}
        conversion={formatCelsius(dewpointC)}
      />
    </View>
  );
}
