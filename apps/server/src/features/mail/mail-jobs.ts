import type { FastifyBaseLogger } from 'fastify';
import type { ServerDependencies } from '../../server-dependencies';
import { deliverQueuedMails } from './mail-delivery';
import { MAIL_DELIVERY_QUEUE, requestMailDelivery } from './mail-queue';

const EVERY_MINUTE_CRON = '* * * * *';

/** The jobs have no payload, so pg-boss's tables hold nothing about a user. */
export async function startMailJobs(
  dependencies: Pick<ServerDependencies, 'database' | 'clock' | 'mailer' | 'jobQueue'>,
  logger: FastifyBaseLogger,
): Promise<void> {
  const { jobQueue } = dependencies;
  // The 'short' policy keeps at most one job waiting.
  await jobQueue.createQueue(MAIL_DELIVERY_QUEUE, { name: MAIL_DELIVERY_QUEUE, policy: 'short' });
  await jobQueue.schedule(MAIL_DELIVERY_QUEUE, EVERY_MINUTE_CRON);
  await requestMailDelivery(jobQueue);
  await jobQueue.work(MAIL_DELIVERY_QUEUE, () => deliverQueuedMails(dependencies, logger));
}
