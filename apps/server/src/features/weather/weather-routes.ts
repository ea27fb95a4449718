import { positionQuerySchema } from '@drone-pilot/domain/weather/area-report';
import { weatherReportSchema } from '@drone-pilot/domain/weather/weather-report';
import type { ApiServer } from '../../http/api-server';
import type { StationDirectory } from './station-directory';
import type { WeatherDependencies } from './weather-cache';
import { createWeatherService } from './weather-service';

export function registerWeatherRoutes(
  server: ApiServer,
  dependencies: WeatherDependencies,
  stationDirectory: StationDirectory,
): void {
  const { getWeatherReport } = createWeatherService(dependencies, server.log, (center) =>
    stationDirectory.getIndexes().findNearbyStations(center),
  );
  server.get(
    '/weather/report',
    { schema: { querystring: positionQuerySchema, response: { 200: weatherReportSchema } } },
    (request) => getWeatherReport(request.query),
  );
}
