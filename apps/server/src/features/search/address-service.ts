import { ApiError } from '@drone-pilot/domain/api/api-error';
import { SAMPLE_DATA_LABEL } from '@drone-pilot/domain/api/data-source';
import { MAX_SEARCH_RESULT_COUNT, type Place } from '@drone-pilot/domain/search/place';
import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import type { FastifyBaseLogger } from 'fastify';
import { capitalize } from 'remeda';
import { createRateLimiter } from '../../http/rate-limiter';
import type { ServerDependencies } from '../../server-dependencies';

/** It keeps one user from using up PROVIDER_RATE_LIMIT. */
export const USER_RATE_LIMIT = { name: 'address search', maxCount: 15, windowMs: MINUTE_MS };
/** The provider publishes no limit. */
export const PROVIDER_RATE_LIMIT = { name: 'geocoder', maxCount: 120, windowMs: MINUTE_MS };

/** Matches each word except a compass direction and the state's code, which precedes the ZIP code. */
const ADDRESS_WORD_PATTERN = /\b(?![NS][EW]\b|[A-Z]{2}, \d{5}$)\w+/g;

export type AddressDependencies = Pick<ServerDependencies, 'database' | 'geocoder'>;

interface AddressService {
  /** Rejects with a 429 ApiError beyond a rate limit, and with a 503 one if the provider fails. */
  searchAddresses: (userId: string, address: string) => Promise<Place[]>;
}

/** Converts "1 MAIN ST NW, SALEM, OR, 97301" to "1 Main St NW, Salem, OR 97301". */
function formatAddress(address: string): string {
  return address
    .replace(ADDRESS_WORD_PATTERN, (word) => capitalize(word.toLowerCase()))
    .replace(/,(?= \d{5}$)/, '');
}

/** An address is user data, so it is neither cached nor logged. */
export function createAddressService(
  { database, geocoder }: AddressDependencies,
  logger: Pick<FastifyBaseLogger, 'warn'>,
): AddressService {
  const userLimiter = createRateLimiter(database, USER_RATE_LIMIT);
  const providerLimiter = createRateLimiter(database, PROVIDER_RATE_LIMIT);
  return {
    async searchAddresses(userId, address) {
      await userLimiter.consumeQuota(userId);
      await providerLimiter.consumeQuota('all');
      const matches = await geocoder.findAddresses(address).catch((error: unknown) => {
        logger.warn({ err: error }, 'geocoder request failed');
        throw new ApiError(503, 'source_unavailable', 'geocoder request failed');
      });
      return matches.slice(0, MAX_SEARCH_RESULT_COUNT).map((match) => ({
        kind: 'address',
        name: formatAddress(match.address),
        detail: geocoder.dataSource === 'sample' ? SAMPLE_DATA_LABEL : 'Street address',
        position: match.position,
      }));
    },
  };
}
