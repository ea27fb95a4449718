import {
  addressSearchRequestSchema,
  nearestPlaceResponseSchema,
  placeSearchQuerySchema,
  placeSearchResponseSchema,
  type Place,
} from '@drone-pilot/domain/search/place';
import { positionQuerySchema } from '@drone-pilot/domain/weather/area-report';
import { once } from 'remeda';
import { loadGazetteer } from '../../gazetteer/gazetteer';
import type { ApiServer } from '../../http/api-server';
import type { StationDirectory } from '../weather/station-directory';
import { createAddressService, type AddressDependencies } from './address-service';
import { createLandmarkIndexLoader } from './landmark-index';

export function registerSearchRoutes(
  server: ApiServer,
  dependencies: AddressDependencies,
  stationDirectory: StationDirectory,
): void {
  const getGazetteer = once(loadGazetteer);
  const loadLandmarkIndexes = createLandmarkIndexLoader(dependencies.database, (position) =>
    getGazetteer().findNearestCity(position),
  );
  const { searchAddresses } = createAddressService(dependencies, server.log);

  async function searchPlaces(text: string): Promise<Place[]> {
    const { nameIndex } = stationDirectory.getIndexes();
    return getGazetteer().searchPlaces(text, [nameIndex, ...(await loadLandmarkIndexes())]);
  }

  /** Drops the leading parts of `address` until the rest names a place, such as its town. */
  async function searchEnclosingPlaces(address: string): Promise<Place[]> {
    const places = await searchPlaces(address);
    const commaIndex = address.indexOf(',');
    if (places.length > 0 || commaIndex === -1) return places;
    return searchEnclosingPlaces(address.slice(commaIndex + 1));
  }

  server.get(
    '/places/search',
    {
      schema: { querystring: placeSearchQuerySchema, response: { 200: placeSearchResponseSchema } },
    },
    async ({ query }) => ({ places: await searchPlaces(query.text) }),
  );
  server.get(
    '/places/nearest',
    { schema: { querystring: positionQuerySchema, response: { 200: nearestPlaceResponseSchema } } },
    ({ query }) => ({ place: getGazetteer().findNearestCity(query) }),
  );
  // POST keeps the address out of the URL, which a proxy would log.
  server.post(
    '/addresses/search',
    { schema: { body: addressSearchRequestSchema, response: { 200: placeSearchResponseSchema } } },
    async ({ body, session }) => {
      const places = await searchAddresses(session.userId, body.address);
      return { places: places.length > 0 ? places : await searchEnclosingPlaces(body.address) };
    },
  );
}
