import type { SupportRequest } from '@drone-pilot/domain/account/support-message';
import { supportMessages } from '../../database/schema/mail';
import type { ServerDependencies } from '../../server-dependencies';
import { lockSessionUser } from '../auth/user-repository';
import { queueMail, requestMailDelivery } from '../mail/mail-queue';

type SupportDependencies = Pick<ServerDependencies, 'database' | 'clock' | 'settings' | 'jobQueue'>;

/** Stores the message and queues its mail in one transaction, unless `messageId` is already stored. */
export async function submitSupportMessage(
  { database, clock, settings, jobQueue }: SupportDependencies,
  userId: string,
  { messageId, subject, body }: SupportRequest,
): Promise<void> {
  const sentAt = clock.getCurrentTime().toISOString();
  await database.transaction(async (transaction) => {
    const { email } = await lockSessionUser(transaction, userId);
    const insertedRows = await transaction
      .insert(supportMessages)
      .values({ id: messageId, userId, subject, body, sentAt })
      .onConflictDoNothing()
      .returning({ id: supportMessages.id });
    if (insertedRows.length === 0) return;
    await queueMail(transaction, userId, {
      recipient: settings.supportEmail,
      replyTo: email,
      subject: `Support: ${subject}`,
      text: `Sender: ${email}\nUser ID: ${userId}\nSent at: ${sentAt}\n\n${body}`,
    });
  });
  await requestMailDelivery(jobQueue);
}
