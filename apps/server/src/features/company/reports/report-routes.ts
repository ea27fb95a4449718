import {
  companyOverviewSchema,
  overviewRequestSchema,
} from '@drone-pilot/domain/company/company-overview';
import {
  insurerReportSchema,
  reportRequestSchema,
} from '@drone-pilot/domain/company/insurer-report';
import type { ApiServer } from '../../../http/api-server';
import type { CompanyDependencies } from '../company-access';
import { companyParamsSchema } from '../route-params';
import { getCompanyOverview } from './overview-service';
import { getInsurerReport } from './report-service';

export function registerCompanyReportRoutes(
  server: ApiServer,
  dependencies: CompanyDependencies,
): void {
  server.get(
    '/companies/:companyId/overview',
    {
      schema: {
        params: companyParamsSchema,
        querystring: overviewRequestSchema,
        response: { 200: companyOverviewSchema },
      },
    },
    (request) => getCompanyOverview(dependencies, request, request.query.currentDate),
  );

  server.get(
    '/companies/:companyId/report',
    {
      schema: {
        params: companyParamsSchema,
        querystring: reportRequestSchema,
        response: { 200: insurerReportSchema },
      },
    },
    (request) => getInsurerReport(dependencies, request, request.query),
  );
}
