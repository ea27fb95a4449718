import type { ForecastReport, SiteForecast } from '@drone-pilot/domain/forecast/site-forecast';
import type { Position } from '@drone-pilot/domain/values/position';
import { HOUR_MS, MINUTE_MS } from '@drone-pilot/domain/values/time';
import { roundPosition } from '@drone-pilot/domain/weather/area-report';
import type { FastifyBaseLogger } from 'fastify';
import { firstBy } from 'remeda';
import { createRateLimiter } from '../../http/rate-limiter';
import type { ServerDependencies } from '../../server-dependencies';
import { createUpstreamCache, type CachedValue } from '../../upstream/upstream-cache';

/** The provider occasionally changes which cell a position belongs to. */
export const GRID_CELL_MAX_AGE_MS = 6 * HOUR_MS;
export const FORECAST_MAX_AGE_MS = 30 * MINUTE_MS;

/** It keeps one user from using up PROVIDER_RATE_LIMIT. Cache hits count against neither. */
export const USER_RATE_LIMIT = { name: 'forecast lookup', maxCount: 60, windowMs: MINUTE_MS };
/** The provider publishes no limit. */
export const PROVIDER_RATE_LIMIT = {
  name: 'forecast-provider',
  maxCount: 180,
  windowMs: MINUTE_MS,
};

export type ForecastDependencies = Pick<
  ServerDependencies,
  'database' | 'clock' | 'forecastSource'
>;

interface ForecastService {
  /** Rejects with a 503 ApiError if the provider can't be reached and nothing is cached. */
  getForecastReport: (userId: string, position: Position) => Promise<ForecastReport>;
}

/** Throws if `forecast` must not replace the cached one, which then stays as the fallback. */
function assertUsable(forecast: SiteForecast | null, cachedForecast: SiteForecast | null): void {
  const isEmpty = forecast ? forecast.hours.length === 0 : cachedForecast !== null;
  if (isEmpty) throw new Error('the provider returned no forecast hours');
}

/** The provider's servers can answer with an older issue than they did before. */
function selectLatestIssue(forecasts: (SiteForecast | null)[]): SiteForecast | null {
  return firstBy(forecasts, [(forecast) => forecast?.issuedAt ?? '', 'desc']) ?? null;
}

export function createForecastService(
  dependencies: ForecastDependencies,
  logger: Pick<FastifyBaseLogger, 'warn'>,
): ForecastService {
  const { database, forecastSource } = dependencies;
  const cache = createUpstreamCache(dependencies, logger);
  const userLimiter = createRateLimiter(database, USER_RATE_LIMIT);
  const providerLimiter = createRateLimiter(database, PROVIDER_RATE_LIMIT);

  async function consumeQuotas(userId: string): Promise<void> {
    await userLimiter.consumeQuota(userId);
    await providerLimiter.consumeQuota('all');
  }

  function loadGridCell(userId: string, center: Position): Promise<CachedValue<string | null>> {
    return cache.loadValue({
      key: `forecast-cell:${forecastSource.dataSource}:${center.lat},${center.lon}`,
      loggedKey: 'forecast-cell',
      maxAgeMs: GRID_CELL_MAX_AGE_MS,
      async fetchValue() {
        await consumeQuotas(userId);
        return forecastSource.findGridCell(center);
      },
    });
  }

  function loadForecast(userId: string, cellId: string): Promise<CachedValue<SiteForecast | null>> {
    return cache.loadValue<SiteForecast | null>({
      key: `forecast:${forecastSource.dataSource}:${cellId}`,
      loggedKey: 'forecast',
      maxAgeMs: FORECAST_MAX_AGE_MS,
      async fetchValue(previous) {
        await consumeQuotas(userId);
        const forecast = await forecastSource.fetchForecast(cellId);
        const cachedForecast = previous?.value ?? null;
        assertUsable(forecast, cachedForecast);
        return selectLatestIssue([forecast, cachedForecast]);
      },
    });
  }

  return {
    async getForecastReport(userId, position) {
      const center = roundPosition(position);
      const cell = await loadGridCell(userId, center);
      const { value, fetchedAt, isFallback } =
        cell.value === null ? { ...cell, value: null } : await loadForecast(userId, cell.value);
      return { source: forecastSource.dataSource, center, fetchedAt, isFallback, forecast: value };
    },
  };
}
