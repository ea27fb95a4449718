import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { ApiError } from '@drone-pilot/domain/api/api-error';
import { SECOND_MS } from '@drone-pilot/domain/values/time';
import { z } from 'zod';
import type { Database } from '../../database/database';
import type { ApiServer } from '../../http/api-server';
import type { ServerDependencies } from '../../server-dependencies';

/** Shorter than the query timeout, which a load balancer would not wait for. */
const HEALTH_CHECK_TIMEOUT_MS = 3 * SECOND_MS;

function isDatabaseAvailable(database: Database): Promise<boolean> {
  return Promise.race([
    database.$client.query('select 1').then(
      () => true,
      () => false,
    ),
    waitForTimeout(HEALTH_CHECK_TIMEOUT_MS, false, { ref: false }),
  ]);
}

export function registerHealthRoutes(
  server: ApiServer,
  { database }: Pick<ServerDependencies, 'database'>,
): void {
  server.get(
    '/health',
    { logLevel: 'warn', schema: { response: { 200: z.object({ status: z.string() }) } } },
    async () => {
      if (!(await isDatabaseAvailable(database)))
        throw new ApiError(503, 'database_unavailable', 'PostgreSQL did not answer');
      return { status: 'ok' };
    },
  );
}
