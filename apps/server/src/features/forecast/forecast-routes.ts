import { forecastReportSchema } from '@drone-pilot/domain/forecast/site-forecast';
import { positionQuerySchema } from '@drone-pilot/domain/weather/area-report';
import type { ApiServer } from '../../http/api-server';
import { createForecastService, type ForecastDependencies } from './forecast-service';

export function registerForecastRoutes(
  server: ApiServer,
  dependencies: ForecastDependencies,
): void {
  const { getForecastReport } = createForecastService(dependencies, server.log);
  server.get(
    '/forecast/hourly',
    { schema: { querystring: positionQuerySchema, response: { 200: forecastReportSchema } } },
    (request) => getForecastReport(request.session.userId, request.query),
  );
}
