import { ACCOUNT_DELETED_CODE } from '@drone-pilot/domain/account/account-deletion';
import { ApiError } from '@drone-pilot/domain/api/api-error';
import type { ApiServer } from '../../http/api-server';
import type { RateLimiter } from '../../http/rate-limiter';
import type { ServerDependencies } from '../../server-dependencies';
import { isDeletedAccountToken } from './deleted-account-repository';
import { getSessionToken } from './session-cookie';
import { findSession, type Session } from './session-repository';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes of a scope that `requireSession` guards. */
    session: Session;
  }
}

/**
 * Makes every route of `scope` answer 401 without a valid session, before the body is read.
 * A request counts against the rate limit of its user or, without a session, of its address.
 */
export function requireSession(
  scope: ApiServer,
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  { consumeQuota }: RateLimiter,
): void {
  scope.decorateRequest('session');
  scope.addHook('onRequest', async (request) => {
    const token = getSessionToken(request);
    const session = token ? await findSession(database, token, clock.getCurrentTime()) : null;
    await consumeQuota(session?.userId ?? request.ip);
    if (!session && token && (await isDeletedAccountToken(database, token)))
      throw new ApiError(401, ACCOUNT_DELETED_CODE, 'session token belongs to a deleted account');
    if (!session)
      throw new ApiError(401, 'unauthenticated', 'session token is missing, unknown or expired');
    request.session = session;
  });
}
