import { ApiError } from '@drone-pilot/domain/api/api-error';
import { z } from 'zod';
import type { ApiServer } from '../../http/api-server';
import type { ServerDependencies } from '../../server-dependencies';

export function registerHealthRoutes(
  server: ApiServer,
  { database }: Pick<ServerDependencies, 'database'>,
): void {
  server.get(
    '/health',
    { logLevel: 'warn', schema: { response: { 200: z.object({ status: z.string() }) } } },
    async () => {
      await database.$client.query('select 1').catch(() => {
        throw new ApiError(503, 'database_unavailable', 'PostgreSQL did not answer');
      });
      return { status: 'ok' };
    },
  );
}
