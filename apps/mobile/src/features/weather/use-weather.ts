import type { Position } from '@drone-pilot/domain/values/position';
import { isMetarStale } from '@drone-pilot/domain/weather/metar';
import {
  selectNearestStations,
  selectSavedReport,
} from '@drone-pilot/domain/weather/report-selection';
import {
  WEATHER_TIMEOUT_MS,
  weatherReportSchema,
  type WeatherReport,
} from '@drone-pilot/domain/weather/weather-report';
import { useMemo } from 'react';
import { useCurrentTime } from '../../ui/use-current-time';
import {
  useAreaReport,
  type AreaReportOptions,
  type AreaReportState,
} from '../location/use-area-report';

export const WEATHER_PATH = '/weather/report';

/** A report that was requested within this distance is the site's own. */
const MAX_REUSE_DISTANCE_NM = 1.5;

export interface WeatherState extends AreaReportState<WeatherReport> {
  /** The report could not be refreshed, or its METAR is older than 90 minutes. */
  isStale: boolean;
}

export function getWeatherOptions(
  position: Position | null,
  currentTime: Date,
): AreaReportOptions<WeatherReport> {
  return {
    path: WEATHER_PATH,
    position,
    responseSchema: weatherReportSchema,
    timeoutMs: WEATHER_TIMEOUT_MS,
    maxCachedReportCount: 30,
    isReusable: (_report, distanceNm) => distanceNm <= MAX_REUSE_DISTANCE_NM,
    isEmpty: ({ observation }) => observation === null,
    selectFallback: (reports) => position && selectSavedReport(reports, position, currentTime),
  };
}

export function useWeather(position: Position | null): WeatherState {
  const currentTime = useCurrentTime();
  const { report: areaReport, ...state } = useAreaReport(getWeatherOptions(position, currentTime));
  const report = useMemo(
    () => areaReport && position && selectNearestStations(areaReport, position),
    [areaReport, position],
  );
  const metar = report?.observation?.metar;
  const isExpired = metar !== undefined && isMetarStale(metar, currentTime);
  return { ...state, report, isStale: state.hasRefreshFailed || isExpired };
}
