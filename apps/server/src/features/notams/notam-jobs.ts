import { SECOND_MS } from '@drone-pilot/domain/values/time';
import type { FastifyBaseLogger } from 'fastify';
import type { ServerDependencies } from '../../server-dependencies';
import { getPullDelayMs, refreshNotamMirror } from './refresh-mirror';

const QUEUE_NAME = 'notam-refresh';

/** Refreshes the NOTAM mirror as often as the provider permits. */
export async function startNotamJobs(
  {
    database,
    clock,
    jobQueue,
    notamSource,
  }: Pick<ServerDependencies, 'database' | 'clock' | 'jobQueue' | 'notamSource'>,
  logger: FastifyBaseLogger,
): Promise<void> {
  if (!notamSource) return;
  const dependencies = { database, clock, notamSource };

  await jobQueue.createQueue(QUEUE_NAME, {
    name: QUEUE_NAME,
    policy: 'short',
    retryLimit: 0,
    expireInMinutes: 30,
  });
  // A cron job can start seconds early and would then skip a pull, so each job queues its
  // successor. The schedule only restarts that chain after a crash.
  await jobQueue.schedule(QUEUE_NAME, '*/3 * * * *');
  await jobQueue.send(QUEUE_NAME, {});
  await jobQueue.work(QUEUE_NAME, async () => {
    await refreshNotamMirror(dependencies).catch((error: unknown) =>
      logger.error({ err: error }, `job ${QUEUE_NAME} failed`),
    );
    const delaySeconds = Math.ceil((await getPullDelayMs(dependencies)) / SECOND_MS);
    await jobQueue.send(QUEUE_NAME, {}, { startAfter: delaySeconds });
  });
}
