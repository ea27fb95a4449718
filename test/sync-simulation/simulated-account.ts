import { randomUUID } from 'node:crypto';
import { users } from '@drone-pilot/server/database/schema/users';
import { createSession, hashToken } from '@drone-pilot/server/features/auth/session-repository';
import { createInjectedTransport } from '../support/sync-device';
import type { TestServer } from '../support/test-server';

// Users and sessions are created without the sign-in endpoint, whose rate limit is far below the
// rate of a simulation.

export async function createSimulatedUser({ database, clock }: TestServer) {
  const id = randomUUID();
  const createdAt = clock.getCurrentTime().toISOString();
  await database.insert(users).values({ id, googleUid: id, email: `${id}@example.com`, createdAt });
  return id;
}

/** The sign-in of one device, and the transport that sends its token. */
export async function createSimulatedSession(
  { server, database, clock }: TestServer,
  userId: string,
) {
  let token = await createSession(database, userId, clock.getCurrentTime());
  return {
    transport: createInjectedTransport({
      sendRequest: (method, url, body) =>
        server.inject({ method, url, body, headers: { authorization: `Bearer ${token}` } }),
    }),
    async signIn() {
      token = await createSession(database, userId, clock.getCurrentTime());
    },
    async expireSession() {
      await database.$client.query(
        'update sessions set expires_at = signed_in_at where token_hash = $1',
        [hashToken(token)],
      );
    },
  };
}
