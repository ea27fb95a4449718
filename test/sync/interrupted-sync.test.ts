import { countUnsyncedChanges } from '@drone-pilot/local-store/sync/pending-changes';
import { findCheckpoint } from '@drone-pilot/local-store/sync/sync-checkpoint';
import { describe, expect } from 'vitest';
import { buildChange } from '../support/builders/record-builders';
import { createSyncFixture, findEntry, interruptSync, RECORD_ID, saveEntry } from './sync-fixture';

const { it } = await createSyncFixture();

describe('an edit during a push', () => {
  it('reaches the other device', async ({ phone, tablet }) => {
    await saveEntry(phone, { notes: 'sent' });
    await interruptSync(phone, 'pushChanges', () => saveEntry(phone, { notes: 'edited' }));

    await tablet.runSync();

    expect(await findEntry(tablet)).toMatchObject({ notes: 'edited' });
  });

  it('is not marked with the rejection of the version that was sent', async ({ phone }) => {
    await saveEntry(phone, { date: '2999-01-01' });
    await interruptSync(phone, 'pushChanges', () => saveEntry(phone));
    expect(await findEntry(phone)).toMatchObject({ syncStatus: 'synced' });
  });
});

describe('a lost push response', () => {
  async function dropPushResponse(device) {
    await saveEntry(device);
    const sync = interruptSync(device, 'pushChanges', () => Promise.reject(new Error('timeout')));
    await sync.catch(() => undefined);
  }

  it('leaves the change pending', async ({ phone }) => {
    await dropPushResponse(phone);
    expect(await countUnsyncedChanges(phone.store)).toMatchObject({ pendingCount: 1 });
  });

  it('does not store the change twice', async ({ user, phone }) => {
    await dropPushResponse(phone);
    await phone.runSync();
    expect((await user.pullChanges()).json()).toMatchObject({ currentVersion: 1, logVersions: [] });
  });
});

it.for(['logs', 'sync_checkpoints'])(
  'commits neither a page nor its cursor if the write to %s fails',
  async (tableName, { user, phone }) => {
    await user.pushChanges([buildChange({ id: RECORD_ID })]);
    await phone.store.database.runQuery((executor) =>
      executor.run(`create trigger fail_insert before insert on ${tableName}
        begin select raise(abort, 'disk is full'); end`),
    );

    await phone.runSync().catch(() => undefined);

    expect([await findEntry(phone), await findCheckpoint(phone.store)]).toEqual([null, null]);
  },
);
