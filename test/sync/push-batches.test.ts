import { MAX_PUSH_CHANGE_COUNT } from '@drone-pilot/domain/sync/size-limits';
import { findRecord, saveRecord } from '@drone-pilot/local-store/records/record-repository';
import { countUnsyncedChanges } from '@drone-pilot/local-store/sync/pending-changes';
import { logs } from '@drone-pilot/server/database/schema/logs';
import { eq } from 'drizzle-orm';
import { times } from 'remeda';
import { expect, vi } from 'vitest';
import { buildChange, buildLog } from '../support/builders/record-builders';
import { addRecords } from '../support/test-store';
import { backUpUser } from './server-backup';
import { createSyncFixture, interruptSync } from './sync-fixture';

const { it, testServer } = await createSyncFixture();

const ENTRY_COUNT = MAX_PUSH_CHANGE_COUNT + 1;

function addEntries({ store }) {
  return addRecords(
    store,
    'log',
    times(ENTRY_COUNT, () => buildLog()),
  );
}

it('does not download its own changes', async ({ phone }) => {
  await addEntries(phone);
  const pullChanges = vi.fn(phone.transport.pullChanges);

  await phone.runSync({ pullChanges });

  expect(pullChanges).not.toHaveBeenCalled();
});

it('pulls a change that another device pushed between two batches', async ({ user, phone }) => {
  await addEntries(phone);
  const remoteChange = buildChange();

  await interruptSync(phone, 'pushChanges', () => user.pushChanges([remoteChange]));

  expect(await findRecord(phone.store, 'log', remoteChange.id)).not.toBeNull();
});

it('pushes an edit of an entry whose batch is in flight', async ({ phone, tablet }) => {
  await addEntries(phone);
  let editedId;
  const pushChanges = vi
    .fn(phone.transport.pushChanges)
    .mockImplementationOnce(phone.transport.pushChanges)
    .mockImplementationOnce(async (request) => {
      editedId = request.changes[0].id;
      await saveRecord(phone.store, 'log', editedId, buildLog({ notes: 'edited' }));
      return phone.transport.pushChanges(request);
    });

  await phone.runSync({ pushChanges });

  await tablet.runSync();
  expect(await findRecord(tablet.store, 'log', editedId)).toMatchObject({ notes: 'edited' });
});

it('pushes a batch again if a restore lost it during the first sync', async ({ user, phone }) => {
  const backup = await backUpUser(testServer.database, user.userId);
  await addEntries(phone);
  const pushChanges = vi.fn(phone.transport.pushChanges).mockImplementationOnce(async (request) => {
    const response = await phone.transport.pushChanges(request);
    await backup.restoreServer();
    return response;
  });

  await phone.runSync({ pushChanges });

  expect(await testServer.database.$count(logs, eq(logs.userId, user.userId))).toBe(ENTRY_COUNT);
});

it('leaves only the batch that failed pending', async ({ phone }) => {
  await addEntries(phone);
  const pushChanges = vi
    .fn(phone.transport.pushChanges)
    .mockImplementationOnce(phone.transport.pushChanges)
    .mockRejectedValueOnce(new Error('no response'));

  await phone.runSync({ pushChanges }).catch(() => undefined);

  expect(await countUnsyncedChanges(phone.store)).toMatchObject({
    pendingCount: 1,
  });
});

it.for(['NULL', '', '{"a", b}', 'C:\\flights\\', 'two\nlines 🚁'])(
  'stores the notes %j unchanged',
  async (notes, { user, phone }) => {
    const change = buildChange({ fields: buildLog({ notes }) });
    await user.pushChanges([change]);

    await phone.runSync();

    expect(await findRecord(phone.store, 'log', change.id)).toMatchObject({ notes });
  },
);

it.for([
  { status: 'applied', date: '2026-03-14', expectedTopics: ['syncStatus'] },
  { status: 'rejected', date: '2999-01-01', expectedTopics: ['log', 'syncStatus'] },
])('emits $expectedTopics for the result $status', async ({ date, expectedTopics }, { phone }) => {
  await addRecords(phone.store, 'log', [buildLog({ date })]);
  const topics = [];
  phone.store.events.subscribe(({ topic }) => topics.push(topic));

  await phone.runSync();

  expect(topics).toEqual(expectedTopics);
});
