import { ApiError } from '@drone-pilot/domain/api/api-error';
import { SECOND_MS } from '@drone-pilot/domain/values/time';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../database/database';
import { rateLimits } from '../database/schema/rate-limits';

export interface RateLimit {
  name: string;
  /** The number of operations that one subject may perform in a fixed window. */
  maxCount: number;
  windowMs: number;
}

export interface RateLimiter {
  /** Counts one operation of `subject`. Beyond the limit, it rejects with a 429 ApiError. */
  consumeQuota: (subject: string) => Promise<void>;
}

/** The counters are in PostgreSQL, so the limit holds across all server processes. */
export function createRateLimiter(
  database: Database,
  { name, maxCount, windowMs }: RateLimit,
): RateLimiter {
  const windowSeconds = windowMs / SECOND_MS;
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: name,
    points: maxCount,
    duration: windowSeconds,
  });
  return {
    async consumeQuota(subject) {
      try {
        await limiter.consume(subject);
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new ApiError(
          429,
          'rate_limited',
          `${name} is limited to ${maxCount} per ${windowSeconds} s`,
        );
      }
    },
  };
}
