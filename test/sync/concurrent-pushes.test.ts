import { MAX_PUSH_CHANGE_COUNT } from '@drone-pilot/domain/sync/sync-protocol';
import { countUnsyncedChanges } from '@drone-pilot/local-store/sync/pending-changes';
import { logs } from '@drone-pilot/server/database/schema/logs';
import { eq } from 'drizzle-orm';
import { times } from 'remeda';
import { expect, vi } from 'vitest';
import { buildLog } from '../support/record-builders';
import { addRecords } from '../support/test-store';
import { backUpUser } from './server-backup';
import { createSyncFixture } from './sync-fixture';

const { it, testServer } = await createSyncFixture();

/** One full batch, and a second batch of one entry. */
const ENTRY_COUNT = MAX_PUSH_CHANGE_COUNT + 1;

/**
 * Syncs two batches. The server stores the first, `operation` runs, and the server stores the
 * second. The device receives the first response only after it has acknowledged the second.
 */
async function syncWithReorderedResponses(
  { store, transport, runSync },
  operation = async () => {},
) {
  await addRecords(
    store,
    'log',
    times(ENTRY_COUNT, () => buildLog()),
  );
  const acknowledgement = new Promise((resolve) => store.events.subscribe(resolve));
  const pullChanges = vi.fn(transport.pullChanges);
  let firstResponse;
  const pushChanges = vi
    .fn(transport.pushChanges)
    .mockImplementationOnce(async (request) => {
      firstResponse = transport.pushChanges(request);
      await acknowledgement;
      return firstResponse;
    })
    .mockImplementationOnce(async (request) => {
      await firstResponse;
      await operation();
      return transport.pushChanges(request);
    });
  await runSync({ pushChanges, pullChanges });
  return { pullChanges };
}

it('does not download its own changes when the responses are reordered', async ({ phone }) => {
  const { pullChanges } = await syncWithReorderedResponses(phone);
  expect(pullChanges).not.toHaveBeenCalled();
});

it('pushes a batch again if a restore lost it during the first sync', async ({ user, phone }) => {
  const backup = await backUpUser(testServer.database, user.userId);
  await syncWithReorderedResponses(phone, backup.restoreServer).catch(() => undefined);

  await phone.runSync();

  expect(await testServer.database.$count(logs, eq(logs.userId, user.userId))).toBe(ENTRY_COUNT);
});

it('leaves only the batch that failed pending', async ({ phone }) => {
  await addRecords(
    phone.store,
    'log',
    times(ENTRY_COUNT, () => buildLog()),
  );
  const pushChanges = vi
    .fn(phone.transport.pushChanges)
    .mockRejectedValueOnce(new Error('no response'));

  await phone.runSync({ pushChanges }).catch(() => undefined);

  expect(await countUnsyncedChanges(phone.store)).toMatchObject({
    pendingCount: MAX_PUSH_CHANGE_COUNT,
  });
});
