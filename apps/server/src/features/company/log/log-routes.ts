import {
  companyFilterOptionsSchema,
  companyLogEntrySchema,
  companyLogFilterSchema,
  companyLogPageRequestSchema,
  companyLogPageSchema,
  companyLogTotalsSchema,
} from '@drone-pilot/domain/company/company-log';
import type { ApiServer } from '../../../http/api-server';
import type { CompanyDependencies } from '../company-access';
import { companyParamsSchema, entryParamsSchema } from '../route-params';
import {
  getCompanyFilterOptions,
  getCompanyLogEntry,
  getCompanyLogPage,
  getCompanyLogTotals,
} from './log-service';

export function registerCompanyLogRoutes(
  server: ApiServer,
  { database }: CompanyDependencies,
): void {
  server.get(
    '/companies/:companyId/log',
    {
      schema: {
        params: companyParamsSchema,
        querystring: companyLogPageRequestSchema,
        response: { 200: companyLogPageSchema },
      },
    },
    (request) => getCompanyLogPage(database, request, request.query),
  );

  server.get(
    '/companies/:companyId/log/totals',
    {
      schema: {
        params: companyParamsSchema,
        querystring: companyLogFilterSchema,
        response: { 200: companyLogTotalsSchema },
      },
    },
    (request) => getCompanyLogTotals(database, request, request.query),
  );

  server.get(
    '/companies/:companyId/log/filter-options',
    { schema: { params: companyParamsSchema, response: { 200: companyFilterOptionsSchema } } },
    (request) => getCompanyFilterOptions(database, request),
  );

  server.get(
    '/companies/:companyId/pilots/:pilotId/entries/:entryId',
    { schema: { params: entryParamsSchema, response: { 200: companyLogEntrySchema } } },
    (request) => getCompanyLogEntry(database, request),
  );
}
