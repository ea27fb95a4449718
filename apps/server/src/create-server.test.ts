import { randomUUID } from 'node:crypto';
import { FAKE_CHECKOUT_PATH } from '@drone-pilot/dev-server/fakes/fake-checkout';
import { buildChange, buildLog } from '@drone-pilot/test/support/builders/record-builders';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { signInTestUser } from '@drone-pilot/test/support/test-user';
import { times } from 'remeda';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

/** Exceeds the requests without a session in this file: two for each endpoint. */
const REQUEST_LIMIT = 200;
const PAGE_URL = `${FAKE_CHECKOUT_PATH}?reference=${'a'.repeat(32)}`;
let logText = '';
const testServer = await createTestServer({
  settings: {
    requestLimitPerMinute: REQUEST_LIMIT,
    logLevel: 'info',
    logStream: { write: (line) => (logText += line) },
  },
});
const { server, database } = testServer;
afterAll(testServer.close);

const { paths } = (await server.inject('/openapi.json')).json();
const endpoints = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { security }]) => ({ method, path, security })),
);

let user;
beforeEach(async () => {
  user = await signInTestUser(testServer);
});

describe('authentication', () => {
  it('requires a session on all but the public endpoints', () => {
    const publicPaths = endpoints.filter(({ security }) => !security).map(({ path }) => path);
    expect(publicPaths).toEqual([
      '/health',
      '/auth/google',
      '/auth/sign-out',
      '/google-client-ids',
      '/internal/company-plan',
      FAKE_CHECKOUT_PATH,
    ]);
  });

  it.each(endpoints.filter(({ security }) => security))(
    'answers 401 to $method $path without a session',
    async ({ method, path }) => {
      const response = await server.inject({ method, url: path.replace(/{\w+}/g, randomUUID()) });
      expect(response.statusCode).toBe(401);
    },
  );
});

describe('limits', () => {
  it('answers 400 with the cause to a batch of more than 1,000 changes', async () => {
    const response = await user.pushChanges(times(1001, () => buildChange()));
    expect([response.statusCode, response.json().message]).toEqual([
      400,
      expect.stringContaining('1000'),
    ]);
  });

  it('answers 413 to a push of more than 8 MiB', async () => {
    const response = await user.pushChanges([
      buildChange({ fields: { notes: 'x'.repeat(8 * 1024 * 1024) } }),
    ]);
    expect(response.statusCode).toBe(413);
  });

  it('rejects a note of more than 10,000 characters with the cause', async () => {
    const response = await user.pushChanges([
      buildChange({ fields: buildLog({ notes: 'x'.repeat(10_001) }) }),
    ]);
    expect(response.json().results).toEqual([
      { status: 'rejected', reason: expect.stringContaining('10,000') },
    ]);
  });

  describe('after a user has reached the request limit', () => {
    beforeEach(async () => {
      await Promise.all(times(REQUEST_LIMIT, () => user.pullChanges()));
    });

    it('answers 429 to that user', async () => {
      expect((await user.pullChanges()).statusCode).toBe(429);
    });

    it('still serves an unrelated user', async () => {
      const unrelatedUser = await signInTestUser(testServer);
      expect((await unrelatedUser.pullChanges()).statusCode).toBe(200);
    });
  });

  it('answers 429 to an address that exceeds the limit without a session', async () => {
    const request = {
      method: 'POST',
      url: '/auth/google',
      remoteAddress: '127.0.0.2',
      body: { idToken: 'invalid' },
    };
    await Promise.all(times(REQUEST_LIMIT, () => server.inject(request)));

    expect((await server.inject(request)).statusCode).toBe(429);
  });

  describe('after an address has reached the request limit with unknown tokens', () => {
    function requestWithToken(sessionToken: string) {
      const headers = { authorization: `Bearer ${sessionToken}` };
      return server.inject({ url: '/templates', remoteAddress: '127.0.0.3', headers });
    }

    beforeEach(async () => {
      await Promise.all(times(REQUEST_LIMIT, () => requestWithToken(randomUUID())));
    });

    it('answers 429 to another unknown token', async () => {
      expect((await requestWithToken(randomUUID())).statusCode).toBe(429);
    });

    it('still serves a signed-in user at that address', async () => {
      expect((await requestWithToken(user.sessionToken)).statusCode).toBe(200);
    });
  });
});

it.each([
  ['JSON', '/health'],
  ['an error', '/templates'],
  ['a page', PAGE_URL],
])('sends the transport and resource security headers with %s', async (_title, url) => {
  expect((await server.inject(url)).headers).toMatchObject({
    'strict-transport-security': expect.stringContaining('max-age=31536000'),
    'x-content-type-options': 'nosniff',
    'cross-origin-resource-policy': 'same-origin',
  });
});

it.each([
  ['a GET response', 'GET', '/companies/status'],
  ['a POST response', 'POST', '/auth/sign-out'],
  ['an error', 'POST', '/sync/pull'],
])('forbids caching of %s', async (_title, method, url) => {
  expect((await user.sendRequest(method, url)).headers['cache-control']).toBe('no-store');
});

it('sends the content security policy with a page', async () => {
  const { headers } = await server.inject(PAGE_URL);
  expect(headers['content-security-policy']).toContain("default-src 'self'");
});

describe('logs', () => {
  function sendFailingRequest() {
    return user.sendRequest('POST', '/support/messages', {
      subject: 'Import',
      body: 'private text',
    });
  }

  beforeAll(async () => {
    await database.$client.query(
      `alter table support_messages add check (body not like 'private%')`,
    );
  });

  it('omit the session token', async () => {
    await user.pullChanges();
    expect(logText).not.toContain(user.sessionToken);
  });

  it.each(['/templates', '/unknown'])('omit the coordinates in a request for %s', async (path) => {
    await user.sendRequest('GET', `${path}?lon=-122.38`);
    expect(logText).not.toContain('-122.38');
  });

  it('omit the row values of a failed query', async () => {
    await sendFailingRequest();
    expect(logText).not.toContain('private text');
  });

  it('include the SQLSTATE of a failed query', async () => {
    await sendFailingRequest();
    expect(logText).toContain('"code":"23514"');
  });
});
