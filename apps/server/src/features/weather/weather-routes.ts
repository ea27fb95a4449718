import { positionQuerySchema } from '@drone-pilot/domain/weather/area-report';
import { weatherReportSchema } from '@drone-pilot/domain/weather/weather-report';
import type { ApiServer } from '../../http/api-server';
import { createStationDirectory, type StationDirectory } from './station-directory';
import type { WeatherDependencies } from './weather-cache';
import { createWeatherService } from './weather-service';

declare module 'fastify' {
  interface FastifyInstance {
    /** Set in the scope of `registerWeatherRoutes`, which shares it with the place search. */
    stationDirectory: StationDirectory;
  }
}

export function registerWeatherRoutes(server: ApiServer, dependencies: WeatherDependencies): void {
  const stationDirectory = createStationDirectory(dependencies, server.log);
  server.decorate('stationDirectory', stationDirectory);
  const { getWeatherReport } = createWeatherService(dependencies, server.log, (center) =>
    stationDirectory.getIndexes().findNearbyStations(center),
  );
  server.get(
    '/weather/report',
    { schema: { querystring: positionQuerySchema, response: { 200: weatherReportSchema } } },
    (request) => getWeatherReport(request.query),
  );
}
