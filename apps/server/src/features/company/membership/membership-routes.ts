import {
  knownLeavesRequestSchema,
  leaveRequestSchema,
  transferRequestSchema,
} from '@drone-pilot/domain/company/company-protocol';
import type { ApiServer } from '../../../http/api-server';
import { logRestoreEvent } from '../../../restore-events';
import { hashToken } from '../../auth/session-repository';
import type { CompanyDependencies } from '../company-access';
import { companyParamsSchema, pilotParamsSchema } from '../route-params';
import { leaveCompany, removeMember, restoreLeaves } from './leave-service';
import { deleteNotice } from './notice-repository';
import { deleteCompany, transferOwnership } from './ownership-service';

export function registerMembershipRoutes(
  server: ApiServer,
  dependencies: CompanyDependencies,
): void {
  const { clock } = dependencies;

  server.post(
    '/companies/:companyId/leave',
    { schema: { params: companyParamsSchema, body: leaveRequestSchema } },
    ({ session, params, body }) =>
      leaveCompany(dependencies, { ...params, pilotId: session.userId }, body.leaveDate),
  );

  server.post(
    '/companies/:companyId/pilots/:pilotId/remove',
    { schema: { params: pilotParamsSchema, body: leaveRequestSchema } },
    (request) => removeMember(dependencies, request, request.body.leaveDate),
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
