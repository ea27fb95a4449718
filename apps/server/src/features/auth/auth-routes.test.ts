import { createFakeIdToken } from '@drone-pilot/dev-server/fakes/fake-google';
import { createTestClock } from '@drone-pilot/test/support/test-clock';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { signInTestUser } from '@drone-pilot/test/support/test-user';
import { afterAll, describe, expect, it } from 'vitest';
import { sessions, users } from '../../database/schema/users';
import { SESSION_LIFETIME_MS } from './session-repository';

const PUBLIC_URL = 'https://app.example.com';
const clock = createTestClock();
const testServer = await createTestServer({ clock, settings: { publicUrl: PUBLIC_URL } });
const { server, database } = testServer;
afterAll(testServer.close);

it('answers 401 to an invalid ID token', async () => {
  const response = await server.inject({
    method: 'POST',
    url: '/auth/google',
    body: { idToken: 'invalid' },
  });
  expect(response.statusCode).toBe(401);
});

it('returns the same userId for a second sign-in', async () => {
  const user = await signInTestUser(testServer);
  expect((await signInTestUser(testServer, user.accountName)).userId).toBe(user.userId);
});

it('does not store the session token', async () => {
  const { sessionToken } = await signInTestUser(testServer);
  expect(JSON.stringify(await database.select().from(sessions))).not.toContain(sessionToken);
});

it('answers 401 to an expired session', async () => {
  const user = await signInTestUser(testServer);
  clock.advanceTime(SESSION_LIFETIME_MS);
  expect((await user.pullChanges()).statusCode).toBe(401);
});

describe('with the expectedGoogleUid of another account', () => {
  function signInAsUnexpectedAccount() {
    return server.inject({
      method: 'POST',
      url: '/auth/google',
      headers: { origin: PUBLIC_URL },
      body: { idToken: createFakeIdToken('Unexpected'), expectedGoogleUid: 'fake-expected' },
    });
  }

  it('answers different_account', async () => {
    expect((await signInAsUnexpectedAccount()).json().code).toBe('different_account');
  });

  it('does not replace the session cookie', async () => {
    expect((await signInAsUnexpectedAccount()).cookies).toEqual([]);
  });

  it('creates no user', async () => {
    const expectedUserCount = await database.$count(users);
    await signInAsUnexpectedAccount();
    expect(await database.$count(users)).toBe(expectedUserCount);
  });
});

describe('POST /auth/sign-out', () => {
  it('revokes the session', async () => {
    const user = await signInTestUser(testServer);
    await user.sendRequest('POST', '/auth/sign-out');
    expect((await user.pullChanges()).json().code).toBe('unauthenticated');
  });

  it("keeps the session of the user's other device", async () => {
    const firstSession = await signInTestUser(testServer);
    const secondSession = await signInTestUser(testServer, firstSession.accountName);
    await firstSession.sendRequest('POST', '/auth/sign-out');
    expect((await secondSession.pullChanges()).statusCode).toBe(200);
  });

  it('clears the cookie of an unknown session', async () => {
    const response = await server.inject({
      method: 'POST',
      url: '/auth/sign-out',
      cookies: { session: 'unknown' },
    });
    expect(response.cookies).toMatchObject([{ name: 'session', value: '', path: '/' }]);
  });
});

describe('in a browser', () => {
  function signInFromOrigin(origin) {
    return server.inject({
      method: 'POST',
      url: '/auth/google',
      headers: { origin },
      body: { idToken: createFakeIdToken('Web pilot') },
    });
  }

  it('omits the session token from the body', async () => {
    expect((await signInFromOrigin(PUBLIC_URL)).json().sessionToken).toBeNull();
  });

  it('sets a protected session cookie', async () => {
    expect((await signInFromOrigin(PUBLIC_URL)).cookies).toMatchObject([
      { httpOnly: true, secure: true, sameSite: 'Strict' },
    ]);
  });

  it('answers 403 to a sign-in from another origin', async () => {
    expect((await signInFromOrigin('https://other.example.com')).statusCode).toBe(403);
  });

  it.each([
    [PUBLIC_URL, 200],
    ['https://other.example.com', 403],
    ['null', 403],
  ])('answers a cookie sent from the origin %s with %i', async (origin, expectedStatusCode) => {
    const [{ name, value }] = (await signInFromOrigin(PUBLIC_URL)).cookies;
    const response = await server.inject({
      url: '/templates',
      headers: { origin },
      cookies: { [name]: value },
    });
    expect(response.statusCode).toBe(expectedStatusCode);
  });
});
