import { DAY_MS } from '@drone-pilot/domain/values/time';
import { deleteRecord } from '@drone-pilot/local-store/records/record-repository';
import {
  PURGE_QUEUE_NAME,
  startEarlierVersionJobs,
} from '@drone-pilot/server/features/sync/earlier-version-jobs';
import { purgeEarlierVersions } from '@drone-pilot/server/features/sync/earlier-version-repository';
import { expect } from 'vitest';
import { buildChange } from '../support/builders/record-builders';
import { signInTestUser } from '../support/test-user';
import { createSyncFixture, RECORD_ID, saveEntry } from './sync-fixture';

const { it, testServer, serverClock } = await createSyncFixture();

async function syncDeletedEntry(device) {
  await saveEntry(device);
  await deleteRecord(device.store, 'log', RECORD_ID);
  await device.runSync();
}

function purgeAfterDelay(delayMs) {
  serverClock.advanceTime(delayMs);
  return purgeEarlierVersions(testServer.database, serverClock.getCurrentTime());
}

async function countVersions(user) {
  return (await user.pullChanges()).json().logVersions.length;
}

it.for([
  [30 * DAY_MS - 1, 1],
  [30 * DAY_MS, 0],
])(
  '%i ms after a deletion leaves %i versions',
  async ([delayMs, expectedCount], { user, phone }) => {
    await syncDeletedEntry(phone);
    await purgeAfterDelay(delayMs);
    expect(await countVersions(user)).toBe(expectedCount);
  },
);

it('counts the 30 days from the arrival of the last version', async ({ user, phone }) => {
  await syncDeletedEntry(phone);
  serverClock.advanceTime(20 * DAY_MS);
  await user.pushChanges([buildChange({ id: RECORD_ID, updatedAt: '2020-01-01T00:00:00.000Z' })]);

  await purgeAfterDelay(20 * DAY_MS);

  expect(await countVersions(user)).toBe(2);
});

it('keeps the tombstone', async ({ user, phone }) => {
  await syncDeletedEntry(phone);
  await purgeAfterDelay(30 * DAY_MS);
  expect((await user.pullChanges()).json().changes).toMatchObject([
    { id: RECORD_ID, fields: null },
  ]);
});

it('keeps the versions of an entry whose ID another user deleted', async ({ user, phone }) => {
  await saveEntry(phone);
  await saveEntry(phone, { notes: 'edited' });
  await phone.runSync();
  const otherUser = await signInTestUser(testServer);
  await otherUser.pushChanges([buildChange({ id: RECORD_ID, fields: null })]);

  await purgeAfterDelay(90 * DAY_MS);

  expect(await countVersions(user)).toBe(1);
});

it('schedules the purge job', async () => {
  await startEarlierVersionJobs(testServer);
  expect(await testServer.jobQueue.getSchedules()).toMatchObject([{ name: PURGE_QUEUE_NAME }]);
});

it('purges when the job runs', async ({ user, phone }) => {
  await syncDeletedEntry(phone);
  serverClock.advanceTime(30 * DAY_MS);
  await startEarlierVersionJobs(testServer);

  await testServer.jobQueue.send(PURGE_QUEUE_NAME, {});

  await expect.poll(() => countVersions(user), { interval: 500, timeout: 30_000 }).toBe(0);
});
