import { findRecord } from '@drone-pilot/local-store/records/record-repository';
import { isFirstDownloadComplete } from '@drone-pilot/local-store/sync/sync-checkpoint';
import { times } from 'remeda';
import { expect, vi } from 'vitest';
import { buildChange, buildDrone } from '../support/builders/record-builders';
import { createSyncFixture, saveEntry } from './sync-fixture';

const { it, testServer } = await createSyncFixture();
const pool = testServer.database.$client;

function waitUntilBlockedCount(expectedCount) {
  const query = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return vi.waitUntil(async () => (await pool.query(query)).rowCount === expectedCount, 30_000);
}

it('commits a push after a slower push that started before it', async ({ user }) => {
  const lockClient = await pool.connect();
  await lockClient.query('begin; lock table logs in share mode');
  const slowPush = user.pushChanges([buildChange()]);
  await waitUntilBlockedCount(1);

  const fastPush = user.pushChanges([buildChange({ recordType: 'drone', fields: buildDrone() })]);
  await waitUntilBlockedCount(2).finally(() => lockClient.release(true));

  const responses = await Promise.all([slowPush, fastPush]);
  expect(responses.map((response) => response.json().currentVersion)).toEqual([1, 2]);
});

it('pulls a change whose updatedAt precedes the last pull', async ({ user }) => {
  await user.pushChanges([buildChange()]);
  const { cursor } = (await user.pullChanges()).json();
  const lateChange = buildChange({ updatedAt: '2020-01-01T00:00:00.000Z' });

  await user.pushChanges([lateChange]);

  expect((await user.pullChanges({ cursor })).json().changes).toEqual([lateChange]);
});

it('sends no pull after a push from a device that was up to date', async ({ phone }) => {
  const pullChanges = vi.fn(phone.transport.pullChanges);
  await saveEntry(phone);

  await phone.runSync({ pullChanges });

  expect(pullChanges).not.toHaveBeenCalled();
});

it('pulls after a push from a device that lacks a change', async ({ user, phone }) => {
  const remoteChange = buildChange();
  await user.pushChanges([remoteChange]);
  await saveEntry(phone);

  await phone.runSync();

  expect(await findRecord(phone.store, 'log', remoteChange.id)).not.toBeNull();
});

it('completes the first download with a push to an empty account', async ({ phone }) => {
  await saveEntry(phone);

  await phone.runSync();

  expect(await isFirstDownloadComplete(phone.store)).toBe(true);
});

it('resumes an interrupted download at the page that failed', async ({ user, phone }) => {
  await user.pushChanges(times(1000, () => buildChange()));
  await user.pushChanges([buildChange()]);
  const pullChanges = vi
    .fn(phone.transport.pullChanges)
    .mockImplementationOnce(phone.transport.pullChanges)
    .mockRejectedValueOnce(new Error('no response'));
  await phone.runSync({ pullChanges }).catch(() => undefined);

  await phone.runSync({ pullChanges });

  expect(pullChanges.mock.calls.map(([request]) => request.cursor)).toEqual([0, 1000, 1000]);
});
