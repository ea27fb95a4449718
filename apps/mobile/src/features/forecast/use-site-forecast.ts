import {
  FORECAST_TIMEOUT_MS,
  forecastReportSchema,
  type ForecastReport,
} from '@drone-pilot/domain/forecast/site-forecast';
import type { Position } from '@drone-pilot/domain/values/position';
import { useMemo } from 'react';
import {
  useAreaReport,
  type AreaReportOptions,
  type AreaReportState,
} from '../location/use-area-report';

/** About the width of a forecast grid cell, 2.5 km. */
const MAX_REUSE_DISTANCE_NM = 1.5;

export function getForecastOptions(position: Position | null): AreaReportOptions<ForecastReport> {
  return {
    path: '/forecast/hourly',
    position,
    responseSchema: forecastReportSchema,
    timeoutMs: FORECAST_TIMEOUT_MS,
    maxCachedReportCount: 12,
    isReusable: (_report, distanceNm) => distanceNm <= MAX_REUSE_DISTANCE_NM,
  };
}

/** The report's `isFallback` is also set if the device could not refresh it. */
export function useSiteForecast(
  position: Position | null,
  { isCacheOnly = false } = {},
): AreaReportState<ForecastReport> {
  const { report: areaReport, ...state } = useAreaReport({
    ...getForecastOptions(position),
    isCacheOnly,
  });
  const isFallback = state.hasRefreshFailed;
  const report = useMemo(
    () => areaReport && { ...areaReport, isFallback },
    [areaReport, isFallback],
  );
  return { ...state, report };
}
