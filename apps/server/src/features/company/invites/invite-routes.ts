import { companySchema } from '@drone-pilot/domain/company/company';
import {
  companyTokenSchema,
  inviteEmailRequestSchema,
  joinRequestSchema,
} from '@drone-pilot/domain/company/company-protocol';
import { DAY_MS } from '@drone-pilot/domain/values/time';
import { z } from 'zod';
import type { ApiServer } from '../../../http/api-server';
import { createRateLimiter } from '../../../http/rate-limiter';
import type { CompanyDependencies } from '../company-access';
import { createJoinRequest } from '../membership/join-request-service';
import { companyParamsSchema } from '../route-params';
import {
  createInviteLink,
  getInvitingCompany,
  revokeInviteLink,
  sendInviteMail,
} from './invite-service';

export const INVITE_EMAIL_LIMIT = { name: 'invite-email', maxCount: 50, windowMs: DAY_MS };

const tokenParamsSchema = z.object({ token: companyTokenSchema });

export function registerInviteRoutes(server: ApiServer, dependencies: CompanyDependencies): void {
  const { database } = dependencies;
  const emailLimiter = createRateLimiter(database, INVITE_EMAIL_LIMIT);

  server.put(
    '/companies/:companyId/invite-link',
    { schema: { params: companyParamsSchema } },
    (request) => createInviteLink(database, request),
  );

  server.delete(
    '/companies/:companyId/invite-link',
    { schema: { params: companyParamsSchema } },
    (request) => revokeInviteLink(database, request),
  );

  server.post(
    '/companies/:companyId/invite-emails',
    { schema: { params: companyParamsSchema, body: inviteEmailRequestSchema } },
    async (request) => {
      await emailLimiter.consumeQuota(request.session.userId);
      await sendInviteMail(dependencies, request, request.body.email);
    },
  );

  server.get(
    '/companies/invites/:token',
    { schema: { params: tokenParamsSchema, response: { 200: companySchema } } },
    ({ params }) => getInvitingCompany(database, params.token),
  );

  server.put(
    '/companies/invites/:token/join-request',
    { schema: { params: tokenParamsSchema, body: joinRequestSchema } },
    ({ session, params, body }) =>
      createJoinRequest(dependencies, session.userId, 'inviteToken', params.token, body),
  );
}
