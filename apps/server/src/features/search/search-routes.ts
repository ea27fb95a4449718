import {
  nearestPlaceResponseSchema,
  placeSearchQuerySchema,
  placeSearchResponseSchema,
} from '@drone-pilot/domain/search/place';
import { positionQuerySchema } from '@drone-pilot/domain/weather/area-report';
import { once } from 'remeda';
import type { ApiServer } from '../../http/api-server';
import type { StationDirectory } from '../weather/station-directory';
import { loadGazetteer } from '../../gazetteer/gazetteer';

export function registerSearchRoutes(server: ApiServer, stationDirectory: StationDirectory): void {
  const getGazetteer = once(loadGazetteer);
  server.get(
    '/places/search',
    {
      schema: { querystring: placeSearchQuerySchema, response: { 200: placeSearchResponseSchema } },
    },
    ({ query }) => {
      const { nameIndex } = stationDirectory.getIndexes();
      return { places: getGazetteer().searchPlaces(query.text, nameIndex) };
    },
  );
  server.get(
    '/places/nearest',
    { schema: { querystring: positionQuerySchema, response: { 200: nearestPlaceResponseSchema } } },
    ({ query }) => ({ place: getGazetteer().findNearestCity(query) }),
  );
}
