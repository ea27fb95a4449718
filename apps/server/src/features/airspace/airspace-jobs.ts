import type { FastifyBaseLogger } from 'fastify';
import type { ServerDependencies } from '../../server-dependencies';

export async function startAirspaceJobs(
  _dependencies: ServerDependencies,
  _logger: FastifyBaseLogger,
): Promise<void> {}
