import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { deleteRecord, findRecord } from '@drone-pilot/local-store/records/record-repository';
import { times } from 'remeda';
import { describe, expect, vi } from 'vitest';
import { buildChange, buildLog } from '../support/builders/record-builders';
import { backUpUser } from './server-backup';
import {
  createSyncFixture,
  findEntry,
  listEarlierNotes,
  RECORD_ID,
  saveEntry,
  syncDevices,
} from './sync-fixture';

const { it, testServer } = await createSyncFixture();

/** Syncs the writes of `operation` after a backup, and returns the backup. */
async function syncAfterBackup(user, device, operation) {
  const backup = await backUpUser(testServer.database, user.userId);
  await operation();
  await device.runSync();
  return backup;
}

it('pushes an entry that the backup lacks', async ({ user, phone, tablet }) => {
  const backup = await syncAfterBackup(user, phone, () => saveEntry(phone));
  await backup.restoreServer();

  await syncDevices(phone, tablet);

  expect(await findEntry(tablet)).not.toBeNull();
});

it('pushes a deletion that the backup lacks', async ({ user, phone, tablet }) => {
  await saveEntry(phone);
  await phone.runSync();
  const backup = await syncAfterBackup(user, phone, () =>
    deleteRecord(phone.store, 'log', RECORD_ID),
  );
  await backup.restoreServer();

  await syncDevices(phone, tablet);

  expect(await findEntry(tablet)).toBeNull();
});

it('pushes an earlier version that the backup lacks', async ({ user, phone, tablet }) => {
  await saveEntry(phone, { notes: 'original' });
  const backup = await syncAfterBackup(user, phone, () => saveEntry(phone, { notes: 'edited' }));
  await backup.restoreServer();

  await syncDevices(phone, tablet);

  expect(await listEarlierNotes(tablet)).toEqual(['original']);
});

it('pulls a change that reuses a version below the old cursor', async ({ user, phone }) => {
  const backup = await syncAfterBackup(user, phone, () => saveEntry(phone));
  await backup.restoreServer();
  const change = buildChange();
  await user.pushChanges([change]);

  await phone.runSync();

  expect(await findRecord(phone.store, 'log', change.id)).not.toBeNull();
});

it('treats a cursor beyond the current version as a restore', async ({ user, phone, tablet }) => {
  const backup = await syncAfterBackup(user, phone, () => saveEntry(phone));
  await backup.restoreRows();

  await syncDevices(phone, tablet);

  expect(await findEntry(tablet)).not.toBeNull();
});

describe('a restore between two pages of a pull', () => {
  /** Pushes a later edit of RECORD_ID, and enough other changes to fill its page. */
  async function pushWinningEdit(user) {
    await user.pushChanges([buildChange({ id: RECORD_ID, updatedAt: '2027-01-05T19:00:00.000Z' })]);
    await user.pushChanges(times(1000, () => buildChange()));
  }

  function syncFirstPage(device) {
    const pullChanges = vi
      .fn()
      .mockImplementationOnce(device.transport.pullChanges)
      .mockRejectedValue(new Error('no response'));
    return device.runSync({ pullChanges }).catch(() => undefined);
  }

  it('keeps an edit whose push was superseded', async ({ user, phone, tablet }) => {
    const backup = await backUpUser(testServer.database, user.userId);
    await saveEntry(phone, { notes: 'superseded' });
    await pushWinningEdit(user);
    await syncFirstPage(phone);
    await backup.restoreServer();

    await syncDevices(phone, tablet);

    expect(await listEarlierNotes(tablet)).toEqual(['superseded']);
  });

  it('keeps a superseded edit whose push was delivered twice', async ({ user, phone, tablet }) => {
    const change = buildChange({ id: RECORD_ID, fields: buildLog({ notes: 'superseded' }) });
    const backup = await syncAfterBackup(user, phone, () => user.pushChanges([change]));
    await pushWinningEdit(user);
    await user.pushChanges([change]);
    await syncFirstPage(phone);
    await backup.restoreServer();

    await syncDevices(phone, tablet);

    expect(await listEarlierNotes(tablet)).toEqual(['superseded']);
  });
});

describe('the rotate-sync-epoch command', () => {
  function runCommand(databaseUrl) {
    const commandPath = 'apps/server/src/commands/rotate-sync-epoch.ts';
    const env = { ...process.env, DATABASE_URL: databaseUrl };
    return promisify(execFile)(process.execPath, ['--import', 'tsx', commandPath], { env });
  }

  it('makes the server refuse the previous epoch', async ({ user }) => {
    const { epoch } = (await user.pullChanges()).json();
    await runCommand(testServer.databaseUrl);
    expect((await user.pushChanges([], { epoch })).json().code).toBe('sync_epoch_mismatch');
  });

  it('fails without DATABASE_URL', async () => {
    await expect(runCommand('')).rejects.toThrow('DATABASE_URL must be set');
  });
});
