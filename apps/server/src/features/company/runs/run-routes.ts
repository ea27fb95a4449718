import { ApiError } from '@drone-pilot/domain/api/api-error';
import { companyRunSummarySchema, sharedRunSchema } from '@drone-pilot/domain/company/company-run';
import { idSchema } from '@drone-pilot/domain/values/id';
import { z } from 'zod';
import type { ApiServer } from '../../../http/api-server';
import { getOwnedCompany, type CompanyDependencies } from '../company-access';
import { companyParamsSchema, pilotParamsSchema } from '../route-params';
import { findSharedRun, listVisibleRuns } from './run-repository';

const pageRequestSchema = z.object({ offset: z.coerce.number().int().min(0).default(0) });
const runParamsSchema = pilotParamsSchema.extend({ runId: idSchema });

export function registerCompanyRunRoutes(
  server: ApiServer,
  { database }: CompanyDependencies,
): void {
  server.get(
    '/companies/:companyId/runs',
    {
      schema: {
        params: companyParamsSchema,
        querystring: pageRequestSchema,
        response: { 200: companyRunSummarySchema.array() },
      },
    },
    async (request) =>
      listVisibleRuns(database, await getOwnedCompany(database, request), request.query),
  );

  server.get(
    '/companies/:companyId/pilots/:pilotId/runs/:runId',
    { schema: { params: runParamsSchema, response: { 200: sharedRunSchema } } },
    async (request) => {
      const company = await getOwnedCompany(database, request);
      const run = await findSharedRun(database, company, request.params);
      if (!run) throw new ApiError(404, 'run_not_found', 'runId is not a visible company run');
      return run;
    },
  );
}
