import { randomUUID } from 'node:crypto';
import { ACKNOWLEDGEMENT } from '@drone-pilot/domain/api/acknowledgement';
import { createTestClock, TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { signInTestUser, type TestUser } from '@drone-pilot/test/support/test-user';
import { eq } from 'drizzle-orm';
import { times } from 'remeda';
import { afterAll, expect, it } from 'vitest';
import { queuedMails, supportMessages } from '../../database/schema/mail';
import { SUPPORT_RATE_LIMIT } from './support-routes';

const MESSAGE = { subject: 'Import', body: 'Which formats work?' };
const testServer = await createTestServer({ clock: createTestClock() });
const { database, settings } = testServer;
afterAll(testServer.close);

function sendMessage(user: TestUser, overrides = {}) {
  return user.sendRequest('POST', '/support/messages', { ...MESSAGE, ...overrides });
}

async function createUserAtRateLimit() {
  const user = await signInTestUser(testServer);
  await Promise.all(times(SUPPORT_RATE_LIMIT.maxCount, () => sendMessage(user)));
  return user;
}

it('stores the message', async () => {
  const user = await signInTestUser(testServer);
  await sendMessage(user);
  expect(
    await database.select().from(supportMessages).where(eq(supportMessages.userId, user.userId)),
  ).toMatchObject([{ ...MESSAGE, sentAt: TEST_TIMESTAMP }]);
});

it('queues a mail to supportEmail with the user as replyTo', async () => {
  const user = await signInTestUser(testServer, 'Sender');
  await sendMessage(user);
  expect(
    await database.select().from(queuedMails).where(eq(queuedMails.userId, user.userId)),
  ).toMatchObject([
    {
      recipient: settings.supportEmail,
      replyTo: 'sender@example.com',
      subject: 'Support: Import',
      text: expect.stringContaining(MESSAGE.body),
    },
  ]);
});

it.each([
  ['subject', 0, 400],
  ['subject', 200, 200],
  ['subject', 201, 400],
  ['body', 0, 400],
  ['body', 2000, 200],
  ['body', 2001, 400],
])('answers a %s of %i characters with %i', async (fieldName, length, expectedStatusCode) => {
  const user = await signInTestUser(testServer);
  const response = await sendMessage(user, { [fieldName]: 'x'.repeat(length) });
  expect(response.statusCode).toBe(expectedStatusCode);
});

it('answers 429 beyond the rate limit', async () => {
  expect((await sendMessage(await createUserAtRateLimit())).statusCode).toBe(429);
});

it('applies the rate limit to each user separately', async () => {
  await createUserAtRateLimit();
  expect((await sendMessage(await signInTestUser(testServer))).statusCode).toBe(200);
});

it('answers with the acknowledgement body', async () => {
  expect((await sendMessage(await signInTestUser(testServer))).json()).toEqual(ACKNOWLEDGEMENT);
});

it('queues one mail for concurrent requests with the same messageId', async () => {
  const user = await signInTestUser(testServer);
  const messageId = randomUUID();
  await Promise.all(times(3, () => sendMessage(user, { messageId })));
  expect(await database.$count(queuedMails, eq(queuedMails.userId, user.userId))).toBe(1);
});
