import type { ForecastElement } from '@drone-pilot/domain/briefing/hourly/hour-checks';
import type { SiteForecastHour } from '@drone-pilot/domain/forecast/site-forecast';
import { convertWindSpeed, type WindUnit } from '@drone-pilot/domain/values/wind-speed';
import { formatFahrenheit } from '@drone-pilot/domain/weather/weather-format';
import { floor } from 'remeda';

export interface HourTableRow {
  label: string;
  /** The element whose level marks the row's cells. */
  element?: ForecastElement;
  /** Returns null if the forecast has no value. */
  formatValue: (hour: SiteForecastHour) => string | null;
}

function formatPercent(percent: number | null): string | null {
  return percent === null ? null : `${Math.floor(percent)}%`;
}

function formatThunder({ thunderPercent, weatherTypes }: SiteForecastHour): string | null {
  if (thunderPercent !== null || weatherTypes === null) return formatPercent(thunderPercent);
  return weatherTypes.includes('thunderstorms') ? 'Risk' : 'None';
}

export function listHourTableRows(windUnit: WindUnit): HourTableRow[] {
  const formatSpeed = (speedKt: number | null): string | null =>
    speedKt === null ? null : String(convertWindSpeed(speedKt, windUnit));
  return [
    { label: `Wind ${windUnit}`, formatValue: ({ windKt }) => formatSpeed(windKt) },
    {
      label: `Gust ${windUnit}`,
      element: 'wind',
      formatValue: ({ gustKt }) => formatSpeed(gustKt),
    },
    {
      label: 'Rain/snow',
      element: 'precipitation',
      formatValue: ({ precipitationPercent }) => formatPercent(precipitationPercent),
    },
    { label: 'Thunder', element: 'thunder', formatValue: formatThunder },
    {
      label: 'Temp',
      element: 'temperature',
      formatValue: ({ temperatureC }) =>
        temperatureC === null ? null : formatFahrenheit(temperatureC),
    },
    {
      label: 'Ceiling ft',
      element: 'ceiling',
      formatValue: ({ ceilingFt, hasNoCeiling }) =>
        hasNoCeiling ? 'None' : (ceilingFt?.toString() ?? null),
    },
    {
      label: 'Vis SM',
      element: 'visibility',
      // Rounding up would show 2.96 SM as the minimum of 3.
      formatValue: ({ visibilitySm }) =>
        visibilitySm === null ? null : String(floor(visibilitySm, 1)),
    },
  ];
}
