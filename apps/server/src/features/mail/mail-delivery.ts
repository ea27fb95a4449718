import { HOUR_MS, MINUTE_MS } from '@drone-pilot/domain/values/time';
import { eq, isNull, lte, or } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import type { QueryExecutor } from '../../database/database';
import { queuedMails } from '../../database/schema/mail';
import type { ServerDependencies } from '../../server-dependencies';
import { MailRejectedError } from './mailer';

type DeliveryDependencies = Pick<ServerDependencies, 'database' | 'clock' | 'mailer'>;
type QueuedMail = typeof queuedMails.$inferSelect;

const MAX_RETRY_DELAY_MS = HOUR_MS;
/** About a day of attempts, since a misconfigured relay also answers with a permanent rejection. */
export const MAX_REJECTED_ATTEMPT_COUNT = 30;

/** Locks a mail that is due. The lock keeps other processes from sending it too. */
async function lockDueMail(
  transaction: QueryExecutor,
  currentTime: Date,
): Promise<QueuedMail | undefined> {
  const [mail] = await transaction
    .select()
    .from(queuedMails)
    .where(or(isNull(queuedMails.retryAt), lte(queuedMails.retryAt, currentTime.toISOString())))
    .orderBy(queuedMails.failureCount)
    .limit(1)
    .for('update', { skipLocked: true });
  return mail;
}

/** Schedules the next attempt, and returns the updated `rejectionCount`. */
async function recordFailure(
  transaction: QueryExecutor,
  mail: QueuedMail,
  error: unknown,
  currentTime: Date,
): Promise<number> {
  const delayMs = Math.min(2 ** mail.failureCount * MINUTE_MS, MAX_RETRY_DELAY_MS);
  const retryAt = new Date(currentTime.getTime() + delayMs).toISOString();
  const rejectionCount = mail.rejectionCount + (error instanceof MailRejectedError ? 1 : 0);
  await transaction
    .update(queuedMails)
    .set({ failureCount: mail.failureCount + 1, rejectionCount, retryAt })
    .where(eq(queuedMails.id, mail.id));
  return rejectionCount;
}

/** Returns false if no mail is due. */
function deliverNextMail(
  { database, clock, mailer }: DeliveryDependencies,
  logger: FastifyBaseLogger,
): Promise<boolean> {
  return database.transaction(async (transaction) => {
    const mail = await lockDueMail(transaction, clock.getCurrentTime());
    if (!mail) return false;

    const { recipient, replyTo, subject, text } = mail;
    try {
      await mailer.sendMail({ recipient, replyTo, subject, text });
    } catch (error) {
      const rejectionCount = await recordFailure(transaction, mail, error, clock.getCurrentTime());
      const isDiscarded = rejectionCount >= MAX_REJECTED_ATTEMPT_COUNT;
      logger.warn({ err: error, mailId: mail.id, isDiscarded }, 'sendMail failed');
      if (!isDiscarded) return true;
    }
    await transaction.delete(queuedMails).where(eq(queuedMails.id, mail.id));
    return true;
  });
}

/** Attempts every mail that is due. An outage is retried with backoff for as long as it lasts. */
export async function deliverQueuedMails(
  dependencies: DeliveryDependencies,
  logger: FastifyBaseLogger,
): Promise<void> {
  let hasDueMail = true;
  while (hasDueMail) hasDueMail = await deliverNextMail(dependencies, logger);
}
