import { DAY_MS, HOUR_MS, MINUTE_MS } from '@drone-pilot/domain/values/time';
import { createTestClock } from '@drone-pilot/test/support/test-clock';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { signInTestUser } from '@drone-pilot/test/support/test-user';
import { afterAll, beforeEach, expect, it, vi } from 'vitest';
import { queuedMails } from '../../database/schema/mail';
import { deliverQueuedMails, MAX_REJECTED_ATTEMPT_COUNT } from './mail-delivery';
import { queueMail } from './mail-queue';
import { MailRejectedError } from './mailer';

const MAIL = { recipient: 'to@example.com', replyTo: null, subject: 'Subject', text: 'Text' };
const clock = createTestClock();
const sendMail = vi.fn();
const testServer = await createTestServer({
  clock,
  mailer: { sendMail },
  settings: { logLevel: 'silent' },
});
const { database, server } = testServer;
const { userId } = await signInTestUser(testServer);
afterAll(testServer.close);
beforeEach(async () => {
  sendMail.mockReset();
  await database.delete(queuedMails);
});

function runDelivery() {
  return deliverQueuedMails(testServer, server.log);
}

/** Queues MAIL and fails `attemptCount` attempts, a day apart. Later attempts succeed. */
async function queueFailedMail(attemptCount: number, error = new Error('ECONNREFUSED')) {
  await queueMail(database, userId, MAIL);
  sendMail.mockRejectedValue(error);
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex++) {
    clock.advanceTime(DAY_MS);
    await runDelivery();
  }
  sendMail.mockReset();
}

it('sends a mail once from concurrent deliveries', async () => {
  await queueMail(database, userId, MAIL);
  await Promise.all([runDelivery(), runDelivery(), runDelivery()]);
  expect(sendMail.mock.calls).toEqual([[MAIL]]);
});

it('sends no mail of a transaction that rolled back', async () => {
  await database
    .transaction(async (transaction) => {
      await queueMail(transaction, userId, MAIL);
      transaction.rollback();
    })
    .catch(() => undefined);
  await runDelivery();
  expect(sendMail).not.toHaveBeenCalled();
});

it.each([
  [1, MINUTE_MS - 1, 0],
  [1, MINUTE_MS, 1],
  [3, 4 * MINUTE_MS - 1, 0],
  [3, 4 * MINUTE_MS, 1],
  [60, HOUR_MS, 1],
])(
  'after %i failures and %i ms, makes %i attempts',
  async (failureCount, delayMs, expectedCount) => {
    await queueFailedMail(failureCount);
    clock.advanceTime(delayMs);
    await runDelivery();
    expect(sendMail).toHaveBeenCalledTimes(expectedCount);
  },
);

it('sends the next mail after one fails', async () => {
  await queueMail(database, userId, MAIL);
  await queueMail(database, userId, MAIL);
  sendMail.mockRejectedValueOnce(new MailRejectedError('550'));
  await runDelivery();
  expect(await database.$count(queuedMails)).toBe(1);
});

it.each([
  [MAX_REJECTED_ATTEMPT_COUNT - 1, 1],
  [MAX_REJECTED_ATTEMPT_COUNT, 0],
])('after %i permanent rejections, keeps %i mails', async (attemptCount, expectedCount) => {
  await queueFailedMail(attemptCount, new MailRejectedError('550'));
  expect(await database.$count(queuedMails)).toBe(expectedCount);
});

it('does not count the failures of an outage as rejections', async () => {
  await queueFailedMail(MAX_REJECTED_ATTEMPT_COUNT);
  sendMail.mockRejectedValue(new MailRejectedError('550'));
  clock.advanceTime(HOUR_MS);
  await runDelivery();
  expect(await database.$count(queuedMails)).toBe(1);
});
