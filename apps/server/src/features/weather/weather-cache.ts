import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import type { FastifyBaseLogger } from 'fastify';
import { createRateLimiter } from '../../http/rate-limiter';
import type { ServerDependencies } from '../../server-dependencies';
import { createUpstreamCache, type UpstreamCache } from '../../upstream/upstream-cache';

// The provider allows 100 requests in any minute, and a minute can span two fixed windows.
export const PROVIDER_RATE_LIMIT = { name: 'weather-provider', maxCount: 49, windowMs: MINUTE_MS };

export type WeatherDependencies = Pick<ServerDependencies, 'database' | 'clock' | 'weatherSource'>;

/** An upstream cache in which every `fetchValue` counts against PROVIDER_RATE_LIMIT. */
export function createWeatherCache(
  dependencies: WeatherDependencies,
  logger: Pick<FastifyBaseLogger, 'warn'>,
): UpstreamCache {
  const cache = createUpstreamCache(dependencies, logger, { keepsRowsInMemory: true });
  const rateLimiter = createRateLimiter(dependencies.database, PROVIDER_RATE_LIMIT);
  return {
    loadValue: ({ key, maxAgeMs, fetchValue }) =>
      cache.loadValue({
        key,
        maxAgeMs,
        async fetchValue(previous) {
          await rateLimiter.consumeQuota('all');
          return fetchValue(previous);
        },
      }),
  };
}
