import { ApiError } from '@drone-pilot/domain/api/api-error';
import {
  companyFilterOptionsSchema,
  companyLogEntrySchema,
  companyLogFilterSchema,
  companyLogPageRequestSchema,
  companyLogPageSchema,
  companyLogTotalsSchema,
} from '@drone-pilot/domain/company/company-log';
import type { ApiServer } from '../../http/api-server';
import type { ServerDependencies } from '../../server-dependencies';
import { getOwnedCompany } from './company-ownership';
import { getCompanyFilterOptions, getCompanyLogTotals } from './log-aggregates';
import { findCompanyLogEntry, listCompanyLogPage } from './log-repository';
import { companyParamsSchema, entryParamsSchema } from './route-params';

export function registerCompanyLogRoutes(
  server: ApiServer,
  { database }: Pick<ServerDependencies, 'database'>,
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
    async (request) => {
      const company = await getOwnedCompany(database, request);
      return listCompanyLogPage(database, company.id, request.query);
    },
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
    async (request) => {
      const company = await getOwnedCompany(database, request);
      return getCompanyLogTotals(database, company.id, request.query);
    },
  );

  server.get(
    '/companies/:companyId/log/filter-options',
    { schema: { params: companyParamsSchema, response: { 200: companyFilterOptionsSchema } } },
    async (request) => {
      const company = await getOwnedCompany(database, request);
      return getCompanyFilterOptions(database, company.id);
    },
  );

  server.get(
    '/companies/:companyId/pilots/:pilotId/entries/:entryId',
    { schema: { params: entryParamsSchema, response: { 200: companyLogEntrySchema } } },
    async (request) => {
      await getOwnedCompany(database, request);
      const logEntry = await findCompanyLogEntry(database, request.params);
      if (!logEntry)
        throw new ApiError(404, 'entry_not_found', 'entryId is not in the company log');
      return logEntry;
    },
  );
}
