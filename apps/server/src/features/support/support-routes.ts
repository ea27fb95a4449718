import { supportRequestSchema } from '@drone-pilot/domain/account/support-message';
import { HOUR_MS } from '@drone-pilot/domain/values/time';
import type { ApiServer } from '../../http/api-server';
import { createRateLimiter, type RateLimit } from '../../http/rate-limiter';
import type { ServerDependencies } from '../../server-dependencies';
import { submitSupportMessage } from './support-service';

export const SUPPORT_RATE_LIMIT: RateLimit = {
  name: 'support-messages',
  maxCount: 10,
  windowMs: HOUR_MS,
};

export function registerSupportRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  const rateLimiter = createRateLimiter(dependencies.database, SUPPORT_RATE_LIMIT);
  server.post(
    '/support/messages',
    { schema: { body: supportRequestSchema } },
    async ({ session, body }) => {
      await rateLimiter.consumeQuota(session.userId);
      await submitSupportMessage(dependencies, session.userId, body);
    },
  );
}
