import type { SupportMessage } from '@drone-pilot/domain/account/support-message';
import { supportMessages } from '../../database/schema/mail';
import type { ServerDependencies } from '../../server-dependencies';
import { lockSessionUser } from '../auth/user-repository';
import { queueMail, requestMailDelivery } from '../mail/mail-queue';

type SupportDependencies = Pick<ServerDependencies, 'database' | 'clock' | 'settings' | 'jobQueue'>;

/** Stores the message and queues its mail in one transaction. */
export async function submitSupportMessage(
  { database, clock, settings, jobQueue }: SupportDependencies,
  userId: string,
  { subject, body }: SupportMessage,
): Promise<void> {
  const sentAt = clock.getCurrentTime().toISOString();
  await database.transaction(async (transaction) => {
    const { email } = await lockSessionUser(transaction, userId);
    await transaction.insert(supportMessages).values({ userId, subject, body, sentAt });
    await queueMail(transaction, userId, {
      recipient: settings.supportEmail,
      replyTo: email,
      subject: `Support: ${subject}`,
      text: `Sender: ${email}\nUser ID: ${userId}\nSent at: ${sentAt}\n\n${body}`,
    });
  });
  await requestMailDelivery(jobQueue);
}
