import {
  knownLeavesRequestSchema,
  leaveRequestSchema,
  transferRequestSchema,
} from '@drone-pilot/domain/company/company-protocol';
import type { ApiServer } from '../../../http/api-server';
import type { CompanyDependencies } from '../company-access';
import { companyParamsSchema, pilotParamsSchema } from '../route-params';
import { leaveCompany, removeMember, restoreLeaves } from './leave-service';
import { deleteNotice } from './notice-repository';
import { deleteCompany, transferOwnership } from './ownership-service';

export function registerMembershipRoutes(
  server: ApiServer,
  dependencies: CompanyDependencies,
): void {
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
    (request) => transferOwnership(dependencies, request, request.body.pilotId),
  );

  server.delete('/companies/:companyId', { schema: { params: companyParamsSchema } }, (request) =>
    deleteCompany(dependencies, request),
  );

  server.delete(
    '/companies/:companyId/notice',
    { schema: { params: companyParamsSchema } },
    ({ session, params }) =>
      deleteNotice(dependencies.database, { ...params, pilotId: session.userId }),
  );
}
