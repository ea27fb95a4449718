import type { ServerDependencies } from '../../server-dependencies';
import { purgeEarlierVersions } from './earlier-version-repository';

export const PURGE_QUEUE_NAME = 'purge-log-versions';
const HOURLY_CRON_EXPRESSION = '17 * * * *';

export async function startEarlierVersionJobs({
  database,
  clock,
  jobQueue,
}: Pick<ServerDependencies, 'database' | 'clock' | 'jobQueue'>): Promise<void> {
  await jobQueue.createQueue(PURGE_QUEUE_NAME);
  await jobQueue.schedule(PURGE_QUEUE_NAME, HOURLY_CRON_EXPRESSION);
  await jobQueue.work(PURGE_QUEUE_NAME, () =>
    purgeEarlierVersions(database, clock.getCurrentTime()),
  );
}
