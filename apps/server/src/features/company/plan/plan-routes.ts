import { hash, timingSafeEqual } from 'node:crypto';
import { ApiError } from '@drone-pilot/domain/api/api-error';
import { planUpdateSchema } from '@drone-pilot/domain/company/plan-update';
import { getAgeMs, MINUTE_MS } from '@drone-pilot/domain/values/time';
import type { ApiServer } from '../../../http/api-server';
import type { ServerDependencies } from '../../../server-dependencies';
import { applyPlanUpdate } from './plan-service';

/** An update from the future would supersede every real one until that time. */
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** Compares digests, whose equal length hides that of `secret`. */
function isBearerOfSecret(authorization: string, secret: string): boolean {
  return timingSafeEqual(
    hash('sha256', authorization, 'buffer'),
    hash('sha256', `Bearer ${secret}`, 'buffer'),
  );
}

/** The endpoint that the maker's website calls. See docs/company-plan.md. */
export function registerPlanRoutes(
  server: ApiServer,
  dependencies: Pick<ServerDependencies, 'database' | 'clock' | 'settings'>,
): void {
  const { settings, clock } = dependencies;
  server.post(
    '/internal/company-plan',
    {
      schema: { body: planUpdateSchema },
      onRequest({ headers }, _reply, done) {
        if (isBearerOfSecret(headers.authorization ?? '', settings.checkoutSecret)) return done();
        done(new ApiError(401, 'invalid_secret', 'the bearer token must be the checkout secret'));
      },
    },
    async ({ body }) => {
      if (getAgeMs(body.occurredAt, clock.getCurrentTime()) < -MAX_CLOCK_SKEW_MS) {
        throw new ApiError(
          400,
          'invalid_request',
          `occurredAt must not be in the future, received ${body.occurredAt}`,
        );
      }
      await applyPlanUpdate(dependencies, body);
    },
  );
}
