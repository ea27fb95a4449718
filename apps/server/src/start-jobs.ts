import type { FastifyBaseLogger } from 'fastify';
import { runWithSchemaLock } from './database/schema-lock';
import { startAirspaceJobs } from './features/airspace/airspace-jobs';
import { startEarlierVersionJobs } from './features/sync/earlier-version-jobs';
import { startMailJobs } from './features/mail/mail-jobs';
import { startNotamJobs } from './features/notams/notam-jobs';
import type { ServerDependencies } from './server-dependencies';

type JobStarter = (dependencies: ServerDependencies, logger: FastifyBaseLogger) => Promise<void>;

const JOB_STARTERS: JobStarter[] = [
  startMailJobs,
  startEarlierVersionJobs,
  startAirspaceJobs,
  startNotamJobs,
];

/** Creates the queues and schedules of every feature, and starts their workers in this process. */
export async function startJobs(
  dependencies: ServerDependencies,
  logger: FastifyBaseLogger,
): Promise<void> {
  // Creating a queue creates a table partition.
  await runWithSchemaLock(dependencies.database, async () => {
    for (const startFeatureJobs of JOB_STARTERS) await startFeatureJobs(dependencies, logger);
  });
}
