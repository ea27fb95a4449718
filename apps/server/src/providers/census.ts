import { ADDRESS_TIMEOUT_MS } from '@drone-pilot/domain/search/place';
import { latitudeSchema, longitudeSchema } from '@drone-pilot/domain/values/position';
import { SECOND_MS } from '@drone-pilot/domain/values/time';
import { z } from 'zod';
import type { Geocoder } from '../features/search/geocoder';
import { fetchFromProvider } from './provider-fetch';

export const CENSUS_GEOCODER_URL = 'https://geocoding.geo.census.gov';

/** Leaves time for the server's error to reach the app within the app's timeout. */
const DEFAULT_TIMEOUT_MS = ADDRESS_TIMEOUT_MS - 2 * SECOND_MS;

const addressMatchSchema = z.object({
  matchedAddress: z.string(),
  coordinates: z.object({ x: longitudeSchema, y: latitudeSchema }),
});
const responseSchema = z.object({
  result: z.object({ addressMatches: z.array(addressMatchSchema) }),
});

/** A client for the US Census Bureau's geocoder, which needs no key. */
export function createCensusGeocoder(baseUrl: string, timeoutMs = DEFAULT_TIMEOUT_MS): Geocoder {
  return {
    dataSource: 'live',
    async findAddresses(address) {
      const response = await fetchFromProvider(`${baseUrl}/geocoder/locations/onelineaddress`, {
        query: { address, benchmark: 'Public_AR_Current', format: 'json' },
        responseType: 'json',
        timeoutMs,
      });
      const { addressMatches } = responseSchema.parse(response._data).result;
      return addressMatches.map(({ matchedAddress, coordinates }) => ({
        address: matchedAddress,
        position: { lat: coordinates.y, lon: coordinates.x },
      }));
    },
  };
}
