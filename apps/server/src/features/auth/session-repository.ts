import { hash, randomBytes } from 'node:crypto';
import { DAY_MS } from '@drone-pilot/domain/values/time';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database';
import { cachePreparedQuery } from '../../database/prepared-query';
import { sessions } from '../../database/schema/users';

export const SESSION_LIFETIME_MS = 180 * DAY_MS;
const TOKEN_BYTE_COUNT = 32;

export type Session = Pick<typeof sessions.$inferSelect, 'userId' | 'signedInAt'>;

export function hashToken(token: string): string {
  return hash('sha256', token, 'hex');
}

/** Creates a session and returns its token, of which only the hash is stored. */
export async function createSession(
  executor: QueryExecutor,
  userId: string,
  currentTime: Date,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await executor.insert(sessions).values({
    tokenHash: hashToken(token),
    userId,
    signedInAt: currentTime.toISOString(),
    expiresAt: new Date(currentTime.getTime() + SESSION_LIFETIME_MS).toISOString(),
  });
  return token;
}

const getSessionQuery = cachePreparedQuery((executor) =>
  executor
    .select({ userId: sessions.userId, signedInAt: sessions.signedInAt })
    .from(sessions)
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('timestamp')),
      ),
    )
    .prepare('find_session'),
);

/** Returns null if `token` is unknown or its session has expired. */
export async function findSession(
  executor: QueryExecutor,
  token: string,
  currentTime: Date,
): Promise<Session | null> {
  const [session] = await getSessionQuery(executor).execute({
    tokenHash: hashToken(token),
    timestamp: currentTime.toISOString(),
  });
  return session ?? null;
}

export async function deleteSession(executor: QueryExecutor, token: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}
