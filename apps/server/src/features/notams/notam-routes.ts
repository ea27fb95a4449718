import { notamQuerySchema, notamReportSchema } from '@drone-pilot/domain/notams/notam-report';
import type { ApiServer } from '../../http/api-server';
import { createNotamLocator } from './notam-locator';
import { searchNotams, type NotamDependencies } from './notam-service';

export function registerNotamRoutes(server: ApiServer, dependencies: NotamDependencies): void {
  const locateNotams = createNotamLocator(dependencies.database);
  server.get(
    '/notams/search',
    { schema: { querystring: notamQuerySchema, response: { 200: notamReportSchema } } },
    ({ query: { radiusNm, ...center } }) =>
      searchNotams(dependencies, locateNotams, { center, radiusNm }),
  );
}
