import type { QueryExecutor } from '../../database/database';
import type { JobQueue } from '../../database/job-queue';
import { queuedMails } from '../../database/schema/mail';
import type { Mail } from './mailer';

export const MAIL_DELIVERY_QUEUE = 'deliver-mail';

/**
 * Queues `mail` on behalf of `userId`. It is sent only if the transaction of `executor` commits,
 * and it is discarded if that user's account is deleted first.
 */
export async function queueMail(
  executor: QueryExecutor,
  userId: string,
  mail: Mail,
): Promise<void> {
  await executor.insert(queuedMails).values({ ...mail, userId });
}

/** Starts a delivery ahead of the scheduled one. Call it after the transaction has committed. */
export async function requestMailDelivery(jobQueue: JobQueue): Promise<void> {
  await jobQueue.send(MAIL_DELIVERY_QUEUE, {});
}
