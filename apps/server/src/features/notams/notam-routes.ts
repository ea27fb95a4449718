import { notamQuerySchema, notamReportSchema } from '@drone-pilot/domain/notams/notam-report';
import type { ApiServer } from '../../http/api-server';
import { createUpstreamCache } from '../../upstream/upstream-cache';
import { searchNotams, type NotamDependencies } from './notam-service';

export function registerNotamRoutes(server: ApiServer, dependencies: NotamDependencies): void {
  const cache = createUpstreamCache(dependencies, server.log);
  server.get(
    '/notams/search',
    { schema: { querystring: notamQuerySchema, response: { 200: notamReportSchema } } },
    ({ query: { radiusNm, ...center } }) => searchNotams(dependencies, cache, { center, radiusNm }),
  );
}
