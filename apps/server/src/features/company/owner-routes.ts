import {
  companyDetailsSchema,
  leaveRequestSchema,
  transferRequestSchema,
} from '@drone-pilot/domain/company/company-protocol';
import type { ApiServer } from '../../http/api-server';
import type { ServerDependencies } from '../../server-dependencies';
import { deleteCompany, getOwnedCompany, runAsOwner, transferOwnership } from './company-ownership';
import { getCompanyDetails } from './company-queries';
import { endMembership } from './end-membership';
import { approveJoinRequest, cancelJoinRequest } from './join-requests';
import { createNotAMemberError } from './membership-repository';
import { companyParamsSchema, pilotParamsSchema } from './route-params';

export function registerOwnerRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;

  server.get(
    '/companies/:companyId',
    { schema: { params: companyParamsSchema, response: { 200: companyDetailsSchema } } },
    async (request) => getCompanyDetails(dependencies, await getOwnedCompany(database, request)),
  );

  server.delete('/companies/:companyId', { schema: { params: companyParamsSchema } }, (request) =>
    runAsOwner(database, request, deleteCompany),
  );

  server.put(
    '/companies/:companyId/owner',
    { schema: { params: companyParamsSchema, body: transferRequestSchema } },
    (request) =>
      runAsOwner(database, request, (transaction, company) =>
        transferOwnership(transaction, company.id, request.body.pilotId),
      ),
  );

  server.post(
    '/companies/:companyId/pilots/:pilotId/approve',
    { schema: { params: pilotParamsSchema } },
    (request) =>
      runAsOwner(database, request, (transaction, company) =>
        approveJoinRequest(transaction, company, request.params.pilotId, clock.getCurrentTime()),
      ),
  );

  server.post(
    '/companies/:companyId/pilots/:pilotId/decline',
    { schema: { params: pilotParamsSchema } },
    (request) =>
      runAsOwner(database, request, (transaction) =>
        cancelJoinRequest(transaction, request.params),
      ),
  );

  server.post(
    '/companies/:companyId/pilots/:pilotId/remove',
    { schema: { params: pilotParamsSchema, body: leaveRequestSchema } },
    (request) =>
      runAsOwner(database, request, async (transaction) => {
        const removal = { ...request.params, ...request.body, status: 'removed' } as const;
        if (!(await endMembership(transaction, removal, clock.getCurrentTime()))) {
          throw createNotAMemberError(removal.pilotId);
        }
      }),
  );
}
