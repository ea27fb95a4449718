import type { FastifyBaseLogger } from 'fastify';
import type { ServerDependencies } from '../../server-dependencies';
import { deliverQueuedMails } from './mail-delivery';
import { MAIL_DELIVERY_QUEUE, requestMailDelivery } from './mail-queue';

const EVERY_MINUTE_CRON = '* * * * *';

/** The jobs have no payload or output, so pg-boss's tables hold nothing about a user. */
export async function startMailJobs(
  dependencies: Pick<ServerDependencies, 'database' | 'clock' | 'mailer' | 'jobQueue'>,
  logger: FastifyBaseLogger,
): Promise<void> {
  const { jobQueue } = dependencies;
  // The 'short' policy keeps at most one job waiting.
  await jobQueue.createQueue(MAIL_DELIVERY_QUEUE, { name: MAIL_DELIVERY_QUEUE, policy: 'short' });
  await jobQueue.schedule(MAIL_DELIVERY_QUEUE, EVERY_MINUTE_CRON);
  await requestMailDelivery(jobQueue);
  await jobQueue.work(MAIL_DELIVERY_QUEUE, () =>
    // pg-boss would store a thrown error, which can quote a row. The next scheduled job retries.
    deliverQueuedMails(dependencies, logger).catch((error: unknown) =>
      logger.error({ err: error }, 'deliverQueuedMails failed'),
    ),
  );
}
