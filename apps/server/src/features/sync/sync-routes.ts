import { ApiError } from '@drone-pilot/domain/api/api-error';
import { MAX_PUSH_BODY_BYTES } from '@drone-pilot/domain/sync/size-limits';
import {
  pullRequestSchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '@drone-pilot/domain/sync/sync-protocol';
import type { ApiServer } from '../../http/api-server';
import { pullChanges } from './pull-service';
import { pushChanges, type SyncDependencies } from './push-service';

/** A browser's cookie can change to another account while the first account's database is open. */
function assertSessionUser(sessionUserId: string, userId: string): void {
  if (sessionUserId !== userId) {
    throw new ApiError(401, 'unauthenticated', `userId ${userId} is not the session user`);
  }
}

export function registerSyncRoutes(server: ApiServer, dependencies: SyncDependencies): void {
  server.post(
    '/sync/push',
    {
      bodyLimit: MAX_PUSH_BODY_BYTES,
      schema: { body: pushRequestSchema, response: { 200: pushResponseSchema } },
    },
    ({ session, body }) => {
      assertSessionUser(session.userId, body.userId);
      return pushChanges(dependencies, body);
    },
  );

  server.post(
    '/sync/pull',
    {
      // The default level takes longer on a full page than its smaller output saves.
      compress: { zlibOptions: { level: 2 } },
      schema: { body: pullRequestSchema, response: { 200: pullResponseSchema } },
    },
    ({ session, body }) => {
      assertSessionUser(session.userId, body.userId);
      return pullChanges(dependencies.database, body);
    },
  );
}
