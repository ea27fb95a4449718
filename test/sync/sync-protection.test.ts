import { MAX_PUSH_BODY_BYTES, MAX_PUSH_CHANGE_COUNT } from '@drone-pilot/domain/sync/size-limits';
import { MAX_NOTES_LENGTH } from '@drone-pilot/domain/values/text';
import { countUnsyncedChanges } from '@drone-pilot/local-store/sync/pending-changes';
import { times } from 'remeda';
import { describe, expect } from 'vitest';
import { buildChange, buildLog } from '../support/builders/record-builders';
import { addRecords } from '../support/test-store';
import { signInTestUser } from '../support/test-user';
import { createSyncFixture, RECORD_ID, saveEntry } from './sync-fixture';

const { it, testServer } = await createSyncFixture();

it.for(['/sync/push', '/sync/pull'])('%s answers 401 without a session', async (url) => {
  expect((await testServer.server.inject({ method: 'POST', url, body: {} })).statusCode).toBe(401);
});

describe('an unrelated user', () => {
  it.for(['/sync/push', '/sync/pull'])(
    "gets 401 from %s for the owner's userId",
    async (url, { user }) => {
      const unrelatedUser = await signInTestUser(testServer);
      const body = { protocolVersion: 1, userId: user.userId, epoch: null, cursor: 0, changes: [] };
      expect((await unrelatedUser.sendRequest('POST', url, body)).statusCode).toBe(401);
    },
  );

  it.for([
    ['an edit', buildLog({ notes: 'overwritten' })],
    ['a deletion', null],
  ])('does not change an entry with %s that reuses its ID', async ([, fields], { user }) => {
    const change = buildChange();
    await user.pushChanges([change]);
    const unrelatedUser = await signInTestUser(testServer);

    await unrelatedUser.pushChanges([
      buildChange({ id: change.id, updatedAt: '2030-01-01T00:00:00.000Z', fields }),
    ]);

    expect((await user.pullChanges()).json()).toMatchObject({ changes: [change], logVersions: [] });
  });

  it('reads no version of an entry by reusing its ID', async ({ phone }) => {
    await saveEntry(phone, { notes: 'private' });
    await phone.runSync();
    await saveEntry(phone, { notes: 'private edit' });
    await phone.runSync();
    const unrelatedUser = await signInTestUser(testServer);
    const changes = [
      buildChange({ id: RECORD_ID, updatedAt: '2030-01-01T00:00:00.000Z' }),
      buildChange(),
      buildChange(),
    ];

    await unrelatedUser.pushChanges(changes);

    expect((await unrelatedUser.pullChanges()).body).not.toContain('private');
  });

  it('does not add an entry to the account named in its fields', async ({ user }) => {
    const change = buildChange();
    await user.pushChanges([change]);
    const unrelatedUser = await signInTestUser(testServer);

    await unrelatedUser.pushChanges([
      buildChange({ fields: { ...buildLog(), userId: user.userId } }),
    ]);

    expect((await user.pullChanges()).json().changes).toEqual([change]);
  });
});

describe('push limits', () => {
  it.for([
    ['too many changes', 400, times(MAX_PUSH_CHANGE_COUNT + 1, () => buildChange())],
    ['a repeated ID', 400, times(2, () => buildChange({ id: RECORD_ID }))],
    [
      'an oversized body',
      413,
      [buildChange({ fields: { notes: 'x'.repeat(MAX_PUSH_BODY_BYTES) } })],
    ],
  ])('answer %s with %i', async ([, expectedStatusCode, changes], { user }) => {
    expect((await user.pushChanges(changes)).statusCode).toBe(expectedStatusCode);
  });

  it.for([
    [MAX_NOTES_LENGTH, 'applied'],
    [MAX_NOTES_LENGTH + 1, 'rejected'],
  ])('mark notes of %i characters as %s', async ([length, expectedStatus], { user }) => {
    const response = await user.pushChanges([
      buildChange({ fields: buildLog({ notes: 'x'.repeat(length) }) }),
    ]);
    expect(response.json().results[0].status).toBe(expectedStatus);
  });

  it('are met by a device whose pending changes exceed one body', async ({ phone }) => {
    const entry = buildLog({ notes: '€'.repeat(MAX_NOTES_LENGTH) });
    await addRecords(
      phone.store,
      'log',
      times(300, () => entry),
    );

    await phone.runSync();

    expect(await countUnsyncedChanges(phone.store)).toEqual({ pendingCount: 0, rejectedCount: 0 });
  });
});
