import type { Position } from '@drone-pilot/domain/values/position';
import { isMetarStale } from '@drone-pilot/domain/weather/metar';
import {
  WEATHER_TIMEOUT_MS,
  weatherReportSchema,
  type WeatherReport,
} from '@drone-pilot/domain/weather/weather-report';
import { useCurrentTime } from '../../ui/use-current-time';
import { useAreaReport, type AreaReportState } from '../location/use-area-report';

export const WEATHER_PATH = '/weather/report';

/** Covers a drive from the last place with a signal. The station's distance is always shown. */
const MAX_REUSE_DISTANCE_NM = 25;

export interface WeatherState extends AreaReportState<WeatherReport> {
  /** The report could not be refreshed, or its METAR is older than 90 minutes. */
  isStale: boolean;
}

export function useWeather(position: Position | null): WeatherState {
  const currentTime = useCurrentTime();
  const state = useAreaReport({
    path: WEATHER_PATH,
    position,
    responseSchema: weatherReportSchema,
    timeoutMs: WEATHER_TIMEOUT_MS,
    maxCachedReportCount: 30,
    isReusable: (_report, distanceNm) => distanceNm <= MAX_REUSE_DISTANCE_NM,
  });
  const metar = state.report?.observation?.metar;
  const isExpired = metar !== undefined && isMetarStale(metar, currentTime);
  return { ...state, isStale: state.hasRefreshFailed || isExpired };
}
