import { positionQuerySchema } from '@drone-pilot/domain/weather/area-report';
import { weatherReportSchema } from '@drone-pilot/domain/weather/weather-report';
import type { ApiServer } from '../../http/api-server';
import { createWeatherService, type WeatherDependencies } from './weather-service';

export function registerWeatherRoutes(server: ApiServer, dependencies: WeatherDependencies): void {
  const { getWeatherReport } = createWeatherService(dependencies, server.log);
  server.get(
    '/weather/report',
    { schema: { querystring: positionQuerySchema, response: { 200: weatherReportSchema } } },
    (request) => getWeatherReport(request.query),
  );
}
