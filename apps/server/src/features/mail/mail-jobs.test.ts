import { findTablesContaining } from '@drone-pilot/test/support/database/database-catalog';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { startTestSmtpServer } from '@drone-pilot/test/support/test-smtp-server';
import { signInTestUser } from '@drone-pilot/test/support/test-user';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from '../../providers/smtp';
import { startMailJobs } from './mail-jobs';
import { MAIL_DELIVERY_QUEUE, queueMail } from './mail-queue';

const MESSAGE = { subject: 'Import', body: 'Which formats work?' };

async function startServerWithMailJobs() {
  const { smtpUrl, receivedMails } = await startTestSmtpServer();
  const mailer = createSmtpMailer({ smtpUrl, sender: 'app@example.com' });
  const testServer = await createTestServer({ mailer });
  onTestFinished(testServer.close);
  await startMailJobs(testServer, testServer.server.log);
  return { testServer, receivedMails, user: await signInTestUser(testServer, 'Sender') };
}

it('delivers a support message over SMTP', async () => {
  const { user, receivedMails } = await startServerWithMailJobs();
  await user.sendRequest('POST', '/support/messages', MESSAGE);
  await expect
    .poll(() => receivedMails, { timeout: 30_000 })
    .toEqual([
      { recipients: ['support@example.com'], source: expect.stringContaining(MESSAGE.body) },
    ]);
});

it('schedules a delivery every minute', async () => {
  const { testServer } = await startServerWithMailJobs();
  expect(await testServer.jobQueue.getSchedules()).toMatchObject([
    { name: MAIL_DELIVERY_QUEUE, cron: '* * * * *' },
  ]);
});

it("leaves nothing about a deleted sender in pg-boss's tables", async () => {
  const { testServer, user } = await startServerWithMailJobs();
  await user.sendRequest('POST', '/support/messages', MESSAGE);
  await user.sendRequest('DELETE', '/account');
  const searchTerms = [user.userId, 'sender@example.com', MESSAGE.body];
  expect(await findTablesContaining(testServer, searchTerms)).toEqual([]);
});

it("stores no database error in pg-boss's tables", async () => {
  const testServer = await createTestServer({
    mailer: { sendMail: () => Promise.reject(new Error('ECONNREFUSED')) },
    settings: { logLevel: 'silent' },
  });
  onTestFinished(testServer.close);
  const pool = testServer.database.$client;
  const { userId } = await signInTestUser(testServer);
  const mail = { recipient: 'to@example.com', subject: MESSAGE.subject, text: MESSAGE.body };
  await queueMail(testServer.database, userId, mail);
  // The error of a violated check constraint quotes the whole row.
  await pool.query('alter table queued_mails add check (failure_count = 0)');

  await startMailJobs(testServer, testServer.server.log);
  const attemptedJobsQuery = `select from pgboss.job where name = $1 and started_on is not null and state <> 'active'`;
  await expect
    .poll(async () => (await pool.query(attemptedJobsQuery, [MAIL_DELIVERY_QUEUE])).rowCount, {
      timeout: 30_000,
    })
    .toBeGreaterThan(0);

  expect(await findTablesContaining(testServer, [MESSAGE.body])).toEqual(['queued_mails']);
});
