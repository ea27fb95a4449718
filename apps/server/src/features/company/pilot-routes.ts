import { ApiError } from '@drone-pilot/domain/api/api-error';
import { companySchema } from '@drone-pilot/domain/company/company';
import {
  checkoutSchema,
  companyNameRequestSchema,
  companyStatusSchema,
  leaveRequestSchema,
} from '@drone-pilot/domain/company/company-protocol';
import { HOUR_MS, MINUTE_MS } from '@drone-pilot/domain/values/time';
import { eq } from 'drizzle-orm';
import { companies } from '../../database/schema/companies';
import type { ApiServer } from '../../http/api-server';
import { createRateLimiter } from '../../http/rate-limiter';
import type { ServerDependencies } from '../../server-dependencies';
import { deleteCheckout, startCheckout } from './checkout';
import { getCompanyStatus, searchCompanies } from './company-queries';
import { endMembership } from './end-membership';
import { cancelJoinRequest, createJoinRequest } from './join-requests';
import { companyParamsSchema } from './route-params';

const SEARCH_LIMIT = { name: 'company-search', maxCount: 240, windowMs: MINUTE_MS };
export const JOIN_REQUEST_LIMIT = { name: 'join-request', maxCount: 20, windowMs: HOUR_MS };

/** The routes with which any pilot manages their own checkout, requests and membership. */
export function registerPilotRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;
  const searchLimiter = createRateLimiter(database, SEARCH_LIMIT);
  const joinRequestLimiter = createRateLimiter(database, JOIN_REQUEST_LIMIT);

  server.get(
    '/companies/status',
    { schema: { response: { 200: companyStatusSchema } } },
    ({ session }) => getCompanyStatus(dependencies, session.userId),
  );

  server.put(
    '/companies/checkout',
    { schema: { body: companyNameRequestSchema, response: { 200: checkoutSchema } } },
    ({ session, body }) => startCheckout(dependencies, session.userId, body.name),
  );

  server.delete('/companies/checkout', ({ session }) => deleteCheckout(database, session.userId));

  server.get(
    '/companies/search',
    { schema: { querystring: companyNameRequestSchema, response: { 200: companySchema.array() } } },
    async ({ session, query }) => {
      await searchLimiter.consumeQuota(session.userId);
      return searchCompanies(database, query.name);
    },
  );

  server.put(
    '/companies/:companyId/join-request',
    { schema: { params: companyParamsSchema } },
    async ({ session, params }) => {
      await joinRequestLimiter.consumeQuota(session.userId);
      await createJoinRequest(dependencies, session.userId, eq(companies.id, params.companyId));
    },
  );

  server.delete(
    '/companies/:companyId/join-request',
    { schema: { params: companyParamsSchema } },
    ({ session, params }) =>
      database.transaction((transaction) =>
        cancelJoinRequest(transaction, { ...params, pilotId: session.userId }),
      ),
  );

  server.post(
    '/companies/:companyId/leave',
    { schema: { params: companyParamsSchema, body: leaveRequestSchema } },
    ({ session, params, body }) =>
      database.transaction(async (transaction) => {
        const leave = { ...params, ...body, pilotId: session.userId, status: 'left' } as const;
        if (!(await endMembership(transaction, leave, clock.getCurrentTime()))) {
          throw new ApiError(403, 'no_membership', 'the session user is not an active member');
        }
      }),
  );
}
