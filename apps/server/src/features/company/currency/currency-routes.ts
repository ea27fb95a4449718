import {
  currencyMinimumSchema,
  trainingConsentSchema,
} from '@drone-pilot/domain/company/company-currency';
import type { ApiServer } from '../../../http/api-server';
import { logRestoreEvent } from '../../../restore-events';
import { hashToken } from '../../auth/session-repository';
import { createNoMembershipError, type CompanyDependencies } from '../company-access';
import { updateTrainingConsent } from '../membership/membership-repository';
import { companyParamsSchema } from '../route-params';
import { saveCurrencyMinimum } from './currency-service';

export function registerCurrencyRoutes(
  server: ApiServer,
  { database, clock }: CompanyDependencies,
): void {
  server.put(
    '/companies/:companyId/currency-minimum',
    { schema: { params: companyParamsSchema, body: currencyMinimumSchema } },
    (request) => saveCurrencyMinimum(database, request, request.body),
  );

  // The consent belongs to the pilot, so it does not depend on the company's plan.
  server.put(
    '/companies/:companyId/training-consent',
    { schema: { params: companyParamsSchema, body: trainingConsentSchema } },
    async ({ session, params, body, log }) => {
      const key = { ...params, pilotId: session.userId };
      const isUpdated = await updateTrainingConsent(database, key, body.sharesTrainingDate);
      if (!isUpdated) throw createNoMembershipError();
      if (body.sharesTrainingDate) return;
      const userIdHash = hashToken(session.userId);
      logRestoreEvent(log, { type: 'trainingConsentWithdrawn', ...params, userIdHash }, clock);
    },
  );
}
