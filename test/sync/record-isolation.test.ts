import { ApiError } from '@drone-pilot/domain/api/api-error';
import { PROFILE_ID } from '@drone-pilot/domain/profile/profile';
import { RECORD_TOO_LARGE_MESSAGE } from '@drone-pilot/domain/sync/size-limits';
import {
  deleteRecord,
  findRecord,
  saveRecord,
} from '@drone-pilot/local-store/records/record-repository';
import { describe, expect, onTestFinished } from 'vitest';
import { buildChange, buildLog, buildProfile } from '../support/builders/record-builders';
import { createSyncFixture, findEntry, RECORD_ID, saveEntry, syncDevices } from './sync-fixture';

const { it, testServer } = await createSyncFixture();

async function pushAndListStatuses(user, changes) {
  return (await user.pushChanges(changes)).json().results.map((result) => result.status);
}

describe("a deleted entry with the profile's ID", () => {
  async function deleteEntryAndEditProfile(phone, tablet) {
    await saveRecord(phone.store, 'log', PROFILE_ID, buildLog());
    await syncDevices(phone, tablet);
    await deleteRecord(phone.store, 'log', PROFILE_ID);
    await saveRecord(phone.store, 'profile', PROFILE_ID, buildProfile({ displayName: 'Edited' }));
    await syncDevices(phone, tablet);
  }

  it('does not block an edit of the profile', async ({ phone, tablet }) => {
    await deleteEntryAndEditProfile(phone, tablet);
    expect(await findRecord(tablet.store, 'profile', PROFILE_ID)).toMatchObject({
      displayName: 'Edited',
    });
  });

  it('is deleted on the other device', async ({ phone, tablet }) => {
    await deleteEntryAndEditProfile(phone, tablet);
    expect(await findRecord(tablet.store, 'log', PROFILE_ID)).toBeNull();
  });
});

it('syncs each edit of a record with the greatest timestamp', async ({ user, phone, tablet }) => {
  await user.pushChanges([buildChange({ id: RECORD_ID, updatedAt: '9999-12-31T23:59:59.999Z' })]);
  await phone.runSync();

  for (const notes of ['first', 'second', 'third', 'last']) {
    await saveEntry(phone, { notes });
    await syncDevices(phone, tablet);
  }

  expect(await findEntry(tablet)).toMatchObject({ notes: 'last' });
});

it('rejects only the change with an invalid timestamp', async ({ user }) => {
  const changes = [buildChange({ updatedAt: '+010000-01-01T00:00:00.000Z' }), buildChange()];
  expect(await pushAndListStatuses(user, changes)).toEqual(['rejected', 'applied']);
});

it('rejects only the change that PostgreSQL refuses', async ({ user }) => {
  const pool = testServer.database.$client;
  await pool.query(`alter table logs add constraint test_notes check (notes <> 'refused')`);
  onTestFinished(() => pool.query('alter table logs drop constraint test_notes'));
  const changes = ['', 'refused', ''].map((notes) => buildChange({ fields: buildLog({ notes }) }));

  expect(await pushAndListStatuses(user, changes)).toEqual(['applied', 'rejected', 'applied']);
});

it('rejects a record that exceeds the body limit by itself', async ({ phone }) => {
  await saveEntry(phone);

  await phone.runSync({
    pushChanges: () => Promise.reject(new ApiError(413, 'invalid_request', 'body is too large')),
  });

  expect(await findEntry(phone)).toMatchObject({ rejectionReason: RECORD_TOO_LARGE_MESSAGE });
});

describe('a failed push', () => {
  const pushChanges = () => Promise.reject(new ApiError(500, 'internal', 'push failed'));

  it('does not block the pull', async ({ user, phone }) => {
    const remoteChange = buildChange();
    await user.pushChanges([remoteChange]);
    await saveEntry(phone);

    await phone.runSync({ pushChanges }).catch(() => undefined);

    expect(await findRecord(phone.store, 'log', remoteChange.id)).not.toBeNull();
  });

  it('fails the sync', async ({ phone }) => {
    await saveEntry(phone);
    await expect(phone.runSync({ pushChanges })).rejects.toThrow('push failed');
  });
});
