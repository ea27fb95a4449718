import {
  knownLeavesRequestSchema,
  leaveRequestSchema,
  transferRequestSchema,
} from '@drone-pilot/domain/company/company-protocol';
import type { FastifyBaseLogger } from 'fastify';
import type { ApiServer } from '../../../http/api-server';
import { logRestoreEvent } from '../../../restore-events';
import { hashToken } from '../../auth/session-repository';
import type { CompanyDependencies } from '../company-access';
import { companyParamsSchema, pilotParamsSchema } from '../route-params';
import { leaveCompany, removeMember, restoreLeaves } from './leave-service';
import type { Leave, MembershipKey } from './membership-repository';
import { deleteNotice } from './notice-repository';
import { deleteCompany, transferOwnership } from './ownership-service';

export function registerMembershipRoutes(
  server: ApiServer,
  dependencies: CompanyDependencies,
): void {
  const { clock } = dependencies;

  function logLeave(
    log: FastifyBaseLogger,
    { companyId, pilotId }: MembershipKey,
    leave: Leave,
  ): void {
    const userIdHash = hashToken(pilotId);
    logRestoreEvent(log, { type: 'membershipEnded', companyId, userIdHash, ...leave }, clock);
  }

  server.post(
    '/companies/:companyId/leave',
    { schema: { params: companyParamsSchema, body: leaveRequestSchema } },
    async ({ session, params, body, log }) => {
      const key = { ...params, pilotId: session.userId };
      const leave = await leaveCompany(dependencies, key, body.leaveDate);
      if (leave) logLeave(log, key, leave);
    },
  );

  server.post(
    '/companies/:companyId/pilots/:pilotId/remove',
    { schema: { params: pilotParamsSchema, body: leaveRequestSchema } },
    async (request) => {
      const leave = await removeMember(dependencies, request, request.body.leaveDate);
      if (leave) logLeave(request.log, request.params, leave);
    },
  );

  server.post(
    '/companies/known-leaves',
    { schema: { body: knownLeavesRequestSchema } },
    ({ session, body }) => restoreLeaves(dependencies, session.userId, body.formerCompanies),
  );

  server.put(
    '/companies/:companyId/owner',
    { schema: { params: companyParamsSchema, body: transferRequestSchema } },
    async (request) => {
      const { params, body, log } = request;
      await transferOwnership(dependencies, request, body.pilotId);
      const userIdHash = hashToken(body.pilotId);
      logRestoreEvent(log, { type: 'companyTransferred', ...params, userIdHash }, clock);
    },
  );

  server.delete(
    '/companies/:companyId',
    { schema: { params: companyParamsSchema } },
    async (request) => {
      await deleteCompany(dependencies, request);
      logRestoreEvent(request.log, { type: 'companyDeleted', ...request.params }, clock);
    },
  );

  server.delete(
    '/companies/:companyId/notice',
    { schema: { params: companyParamsSchema } },
    ({ session, params }) =>
      deleteNotice(dependencies.database, { ...params, pilotId: session.userId }),
  );
}
