import { deleteAccountRequestSchema } from '@drone-pilot/domain/account/account-deletion';
import { ApiError } from '@drone-pilot/domain/api/api-error';
import type { ApiServer } from '../../http/api-server';
import { logRestoreEvent } from '../../restore-events';
import type { ServerDependencies } from '../../server-dependencies';
import { hashToken } from '../auth/session-repository';
import { deleteAccount } from './account-service';

export function registerAccountRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  server.delete(
    '/account',
    { schema: { body: deleteAccountRequestSchema } },
    async ({ session, body, log }) => {
      if (body && body.expectedUserId !== session.userId) {
        throw new ApiError(401, 'unauthenticated', 'expectedUserId is not the session user');
      }
      // A browser keeps its revoked cookie, so that it still learns of the deletion after a crash.
      await deleteAccount(dependencies, session);
      const userIdHash = hashToken(session.userId);
      logRestoreEvent(log, { type: 'accountDeleted', userIdHash }, dependencies.clock);
    },
  );
}
