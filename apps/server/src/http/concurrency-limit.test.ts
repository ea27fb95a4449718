import { buildChange } from '@drone-pilot/test/support/builders/record-builders';
import { holdLock } from '@drone-pilot/test/support/database/database-lock';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { signInTestUser } from '@drone-pilot/test/support/test-user';
import { times } from 'remeda';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { MAX_QUEUED_REQUEST_COUNT, MAX_RUNNING_REQUEST_COUNT } from './concurrency-limit';

const testServer = await createTestServer();
afterAll(testServer.close);

/** Sends `pushCount` pushes of a new user while another transaction locks that user's row. */
async function sendBlockedPushes(pushCount: number) {
  const user = await signInTestUser(testServer);
  const lock = await holdLock(
    testServer.databaseUrl,
    'select from users where id = $1 for update',
    [user.userId],
  );
  const responses = times(pushCount, async () => user.pushChanges([buildChange()]));
  onTestFinished(() => Promise.all([lock.releaseLock(), ...responses]));
  await lock.waitForBlockedQueries(MAX_RUNNING_REQUEST_COUNT);
  return { lock, responses };
}

it('serves an unrelated user while 40 pushes of one user are blocked', async () => {
  const unrelatedUser = await signInTestUser(testServer);
  await sendBlockedPushes(40);

  const response = await unrelatedUser.pushChanges([buildChange()]);

  expect(response.statusCode).toBe(200);
});

it('completes every queued push', async () => {
  const { lock, responses } = await sendBlockedPushes(40);

  await lock.releaseLock();

  const statusCodes = (await Promise.all(responses)).map((response) => response.statusCode);
  expect(statusCodes).toEqual(times(40, () => 200));
});

it('answers 429 to a push beyond MAX_QUEUED_REQUEST_COUNT', async () => {
  const { responses } = await sendBlockedPushes(MAX_QUEUED_REQUEST_COUNT + 1);

  expect((await Promise.race(responses)).statusCode).toBe(429);
});
