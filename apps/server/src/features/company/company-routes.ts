import { companySchema } from '@drone-pilot/domain/company/company';
import {
  companyDetailsSchema,
  companyNameRequestSchema,
  companyStatusSchema,
} from '@drone-pilot/domain/company/company-protocol';
import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import type { ApiServer } from '../../http/api-server';
import { createRateLimiter } from '../../http/rate-limiter';
import type { CompanyDependencies } from './company-access';
import { searchCompanies } from './company-repository';
import { getCompanyDetails, getCompanyStatus } from './company-service';
import { registerCurrencyRoutes } from './currency/currency-routes';
import { registerCompanyFleetRoutes } from './fleet/fleet-routes';
import { registerInviteRoutes } from './invites/invite-routes';
import { registerCompanyLogRoutes } from './log/log-routes';
import { registerJoinRequestRoutes } from './membership/join-request-routes';
import { registerMembershipRoutes } from './membership/membership-routes';
import { registerCheckoutRoutes } from './plan/checkout-routes';
import { registerCompanyReportRoutes } from './reports/report-routes';
import { companyParamsSchema } from './route-params';
import { registerCompanyRunRoutes } from './runs/run-routes';

const SEARCH_LIMIT = { name: 'company-search', maxCount: 240, windowMs: MINUTE_MS };

export function registerCompanyRoutes(server: ApiServer, dependencies: CompanyDependencies): void {
  const { database } = dependencies;
  const searchLimiter = createRateLimiter(database, SEARCH_LIMIT);

  server.get(
    '/companies/status',
    { schema: { response: { 200: companyStatusSchema } } },
    ({ session }) => getCompanyStatus(dependencies, session.userId),
  );

  server.get(
    '/companies/search',
    { schema: { querystring: companyNameRequestSchema, response: { 200: companySchema.array() } } },
    async ({ session, query }) => {
      await searchLimiter.consumeQuota(session.userId);
      return searchCompanies(database, query.name);
    },
  );

  server.get(
    '/companies/:companyId',
    { schema: { params: companyParamsSchema, response: { 200: companyDetailsSchema } } },
    (request) => getCompanyDetails(dependencies, request),
  );

  registerCheckoutRoutes(server, dependencies);
  registerJoinRequestRoutes(server, dependencies);
  registerMembershipRoutes(server, dependencies);
  registerInviteRoutes(server, dependencies);
  registerCompanyLogRoutes(server, dependencies);
  registerCompanyFleetRoutes(server, dependencies);
  registerCurrencyRoutes(server, dependencies);
  registerCompanyRunRoutes(server, dependencies);
  registerCompanyReportRoutes(server, dependencies);
}
