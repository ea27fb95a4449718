import { SESSION_LIFETIME_MS } from '@drone-pilot/server/features/auth/session-repository';
import { expect } from 'vitest';
import { createInjectedTransport } from '../support/sync-device';
import { signInTestUser } from '../support/test-user';
import { createSyncFixture, findEntry, RECORD_ID, saveEntry } from './sync-fixture';

const { it, testServer, serverClock } = await createSyncFixture();

it('fails with 401', async ({ phone }) => {
  serverClock.advanceTime(SESSION_LIFETIME_MS);
  await expect(phone.runSync()).rejects.toMatchObject({ statusCode: 401 });
});

it('keeps the pending entry', async ({ phone }) => {
  serverClock.advanceTime(SESSION_LIFETIME_MS);
  await saveEntry(phone);

  await phone.runSync().catch(() => undefined);

  expect(await findEntry(phone)).toMatchObject({ syncStatus: 'pending' });
});

it('pushes an entry saved after the 401 with the next session', async ({ user, phone }) => {
  serverClock.advanceTime(SESSION_LIFETIME_MS);
  await phone.runSync().catch(() => undefined);
  await saveEntry(phone);
  const renewedUser = await signInTestUser(testServer, user.accountName);

  await phone.runSync(createInjectedTransport(renewedUser));

  expect((await renewedUser.pullChanges()).json().changes).toMatchObject([{ id: RECORD_ID }]);
});
