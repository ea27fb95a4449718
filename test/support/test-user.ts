import { randomUUID } from 'node:crypto';
import { createFakeIdToken } from '@drone-pilot/dev-server/fakes/fake-google';
import { SYNC_PROTOCOL_VERSION, type SyncChange } from '@drone-pilot/domain/sync/sync-protocol';
import type { TestServer } from './test-server';

/** Signs in through the API, by default as a new user. Requests are injected, without a socket. */
export async function signInTestUser(
  { server }: TestServer,
  accountName = `Pilot ${randomUUID()}`,
) {
  const response = await server.inject({
    method: 'POST',
    url: '/auth/google',
    body: { idToken: createFakeIdToken(accountName) },
  });
  const { userId, sessionToken } = response.json<{ userId: string; sessionToken: string }>();
  const syncHeader = { protocolVersion: SYNC_PROTOCOL_VERSION, userId, epoch: null };

  function sendRequest(method: 'GET' | 'POST' | 'PUT' | 'DELETE', url: string, body?: object) {
    return server.inject({
      method,
      url,
      body,
      headers: { authorization: `Bearer ${sessionToken}` },
    });
  }

  return {
    accountName,
    userId,
    sessionToken,
    sendRequest,
    pushChanges: (changes: SyncChange[], overrides = {}) =>
      sendRequest('POST', '/sync/push', { ...syncHeader, changes, ...overrides }),
    pullChanges: (overrides = {}) =>
      sendRequest('POST', '/sync/pull', { ...syncHeader, cursor: 0, ...overrides }),
  };
}

export type TestUser = Awaited<ReturnType<typeof signInTestUser>>;
