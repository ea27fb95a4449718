import { companySchema } from '@drone-pilot/domain/company/company';
import {
  companyTokenSchema,
  inviteEmailRequestSchema,
} from '@drone-pilot/domain/company/company-protocol';
import { DAY_MS } from '@drone-pilot/domain/values/time';
import { z } from 'zod';
import type { ApiServer } from '../../http/api-server';
import { createRateLimiter } from '../../http/rate-limiter';
import type { ServerDependencies } from '../../server-dependencies';
import { queueMail, requestMailDelivery } from '../mail/mail-queue';
import { runAsOwner } from './company-ownership';
import { assertActivePlan } from './company-plan';
import {
  composeInviteMail,
  getInvitingCompany,
  getOrCreateInviteToken,
  matchInviteToken,
  revokeInviteToken,
} from './invites';
import { createJoinRequest } from './join-requests';
import { companyParamsSchema } from './route-params';

export const INVITE_EMAIL_LIMIT = { name: 'invite-email', maxCount: 50, windowMs: DAY_MS };

const tokenParamsSchema = z.object({ token: companyTokenSchema });

export function registerInviteRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  const { database, settings, jobQueue } = dependencies;
  const emailLimiter = createRateLimiter(database, INVITE_EMAIL_LIMIT);

  server.put(
    '/companies/:companyId/invite-link',
    { schema: { params: companyParamsSchema } },
    async (request) => {
      await runAsOwner(database, request, getOrCreateInviteToken);
    },
  );

  server.delete(
    '/companies/:companyId/invite-link',
    { schema: { params: companyParamsSchema } },
    (request) => runAsOwner(database, request, revokeInviteToken),
  );

  server.post(
    '/companies/:companyId/invite-emails',
    { schema: { params: companyParamsSchema, body: inviteEmailRequestSchema } },
    async (request) => {
      await emailLimiter.consumeQuota(request.session.userId);
      await runAsOwner(database, request, async (transaction, company) => {
        assertActivePlan(company);
        const token = await getOrCreateInviteToken(transaction, company);
        const mail = composeInviteMail(settings, company, token);
        await queueMail(transaction, company.ownerId, { ...mail, recipient: request.body.email });
      });
      await requestMailDelivery(jobQueue);
    },
  );

  server.get(
    '/companies/invites/:token',
    { schema: { params: tokenParamsSchema, response: { 200: companySchema } } },
    ({ params }) => getInvitingCompany(database, params.token),
  );

  server.put(
    '/companies/invites/:token/join-request',
    { schema: { params: tokenParamsSchema } },
    ({ session, params }) =>
      createJoinRequest(dependencies, session.userId, matchInviteToken(params.token)),
  );
}
