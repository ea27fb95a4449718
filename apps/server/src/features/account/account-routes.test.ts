import { randomUUID } from 'node:crypto';
import { createFakeIdToken } from '@drone-pilot/dev-server/fakes/fake-google';
import { PROFILE_ID } from '@drone-pilot/domain/profile/profile';
import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import { findTablesContaining } from '@drone-pilot/test/support/database/database-catalog';
import {
  buildChange,
  buildDrone,
  buildProfile,
  buildRun,
} from '@drone-pilot/test/support/builders/record-builders';
import { createTestClock, TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { signInTestUser } from '@drone-pilot/test/support/test-user';
import { afterAll, describe, expect, it } from 'vitest';
import { companies, memberships } from '../../database/schema/companies';
import { SESSION_LIFETIME_MS } from '../auth/session-repository';
import { queueMail } from '../mail/mail-queue';

const clock = createTestClock();
const testServer = await createTestServer({ clock });
const { server, database } = testServer;
afterAll(testServer.close);

async function insertCompany(ownerId: string) {
  const id = randomUUID();
  await database.insert(companies).values({
    id,
    ownerId,
    name: 'Test company',
    checkoutReference: id,
    planStatus: 'active',
    planChangedAt: TEST_TIMESTAMP,
  });
  return id;
}

/** `searchTerms` holds the user ID and the part that the email address and Google ID share. */
async function createUserWithData() {
  const user = await signInTestUser(testServer, randomUUID());
  const { userId, accountName } = user;
  const logChange = buildChange();
  await user.pushChanges([
    logChange,
    buildChange({ fields: null }),
    buildChange({ recordType: 'drone', fields: buildDrone() }),
    buildChange({ recordType: 'run', fields: buildRun() }),
    buildChange({ recordType: 'profile', id: PROFILE_ID, fields: buildProfile() }),
  ]);
  await user.pushChanges([
    buildChange({ id: logChange.id, updatedAt: '2027-01-06T00:00:00.000Z' }),
  ]);
  await user.sendRequest('POST', '/support/messages', { subject: 'Subject', body: 'Body' });

  const owner = await signInTestUser(testServer);
  const companyId = await insertCompany(owner.userId);
  await database
    .insert(memberships)
    .values({ companyId, userId, status: 'active', requestedAt: TEST_TIMESTAMP });
  const invite = { recipient: `${accountName}@EXAMPLE.com`, subject: 'Invite', text: 'Link' };
  await queueMail(database, owner.userId, invite);
  return { ...user, searchTerms: [userId, accountName] };
}

it('starts from a user with rows in the expected tables', async () => {
  const { searchTerms } = await createUserWithData();
  expect(await findTablesContaining(testServer, searchTerms)).toEqual(
    expect.arrayContaining([
      'drones',
      'log_versions',
      'logs',
      'memberships',
      'profiles',
      'queued_mails',
      'rate_limits',
      'runs',
      'sessions',
      'support_messages',
      'tombstones',
      'users',
    ]),
  );
});

it('leaves no row about the user in any table', async () => {
  const user = await createUserWithData();
  await user.sendRequest('DELETE', '/account');
  expect(await findTablesContaining(testServer, user.searchTerms)).toEqual([]);
});

it("keeps another user's rows", async () => {
  const [user, otherUser] = [await createUserWithData(), await createUserWithData()];
  const expectedTables = await findTablesContaining(testServer, otherUser.searchTerms);
  await user.sendRequest('DELETE', '/account');
  expect(await findTablesContaining(testServer, otherUser.searchTerms)).toEqual(expectedTables);
});

it.each([
  [10 * MINUTE_MS, 200],
  [10 * MINUTE_MS + 1, 401],
])('answers a deletion %i ms after the sign-in with %i', async (ageMs, expectedStatusCode) => {
  const user = await signInTestUser(testServer);
  clock.advanceTime(ageMs);
  expect((await user.sendRequest('DELETE', '/account')).statusCode).toBe(expectedStatusCode);
});

it('does not count a recent sign-in on another device', async () => {
  const user = await signInTestUser(testServer);
  clock.advanceTime(11 * MINUTE_MS);
  await signInTestUser(testServer, user.accountName);
  expect((await user.sendRequest('DELETE', '/account')).json().code).toBe(
    'recent_sign_in_required',
  );
});

it('keeps the account if expectedUserId is another user', async () => {
  const user = await signInTestUser(testServer);
  await user.sendRequest('DELETE', '/account', { expectedUserId: randomUUID() });
  expect((await user.pullChanges()).statusCode).toBe(200);
});

it('refuses the owner of a company', async () => {
  const owner = await signInTestUser(testServer);
  await insertCompany(owner.userId);
  expect((await owner.sendRequest('DELETE', '/account')).json().code).toBe('owns_company');
});

describe('after a deletion', () => {
  async function createDeletedUser() {
    const user = await signInTestUser(testServer);
    const secondSession = await signInTestUser(testServer, user.accountName);
    await secondSession.sendRequest('DELETE', '/account');
    return user;
  }

  it.each([0, SESSION_LIFETIME_MS])(
    "answers account_deleted to another device's token %i ms later",
    async (delayMs) => {
      const user = await createDeletedUser();
      clock.advanceTime(delayMs);
      expect((await user.pullChanges()).json().code).toBe('account_deleted');
    },
  );

  it('answers unauthenticated to an unknown token', async () => {
    await createDeletedUser();
    const response = await server.inject({
      url: '/templates',
      headers: { authorization: 'Bearer unknown' },
    });
    expect(response.json().code).toBe('unauthenticated');
  });

  it('assigns a new userId at the next sign-in', async () => {
    const user = await createDeletedUser();
    expect((await signInTestUser(testServer, user.accountName)).userId).not.toBe(user.userId);
  });

  it('lists only the deleted user in deletedUserIds', async () => {
    const { userId, accountName } = await createDeletedUser();
    const response = await server.inject({
      method: 'POST',
      url: '/auth/google',
      body: { idToken: createFakeIdToken(accountName), localUserIds: [randomUUID(), userId] },
    });
    expect(response.json().deletedUserIds).toEqual([userId]);
  });
});
