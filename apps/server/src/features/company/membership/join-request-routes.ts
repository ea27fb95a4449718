import { joinRequestSchema } from '@drone-pilot/domain/company/company-protocol';
import { HOUR_MS } from '@drone-pilot/domain/values/time';
import type { ApiServer } from '../../../http/api-server';
import { createRateLimiter } from '../../../http/rate-limiter';
import type { CompanyDependencies } from '../company-access';
import { companyParamsSchema, pilotParamsSchema } from '../route-params';
import {
  approveJoinRequest,
  createJoinRequest,
  declineJoinRequest,
  withdrawJoinRequest,
} from './join-request-service';

export const JOIN_REQUEST_LIMIT = { name: 'join-request', maxCount: 20, windowMs: HOUR_MS };

export function registerJoinRequestRoutes(
  server: ApiServer,
  dependencies: CompanyDependencies,
): void {
  const joinRequestLimiter = createRateLimiter(dependencies.database, JOIN_REQUEST_LIMIT);

  server.put(
    '/companies/:companyId/join-request',
    { schema: { params: companyParamsSchema, body: joinRequestSchema } },
    async ({ session, params, body }) => {
      await joinRequestLimiter.consumeQuota(session.userId);
      await createJoinRequest(dependencies, session.userId, 'id', params.companyId, body);
    },
  );

  server.delete(
    '/companies/:companyId/join-request',
    { schema: { params: companyParamsSchema } },
    ({ session, params }) =>
      withdrawJoinRequest(dependencies, { ...params, pilotId: session.userId }),
  );

  server.post(
    '/companies/:companyId/pilots/:pilotId/approve',
    { schema: { params: pilotParamsSchema } },
    (request) => approveJoinRequest(dependencies, request),
  );

  server.post(
    '/companies/:companyId/pilots/:pilotId/decline',
    { schema: { params: pilotParamsSchema } },
    (request) => declineJoinRequest(dependencies, request),
  );
}
