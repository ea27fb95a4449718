import {
  checkoutSchema,
  companyNameRequestSchema,
} from '@drone-pilot/domain/company/company-protocol';
import type { ApiServer } from '../../../http/api-server';
import type { CompanyDependencies } from '../company-access';
import { deleteCheckout } from './checkout-repository';
import { startCheckout } from './checkout-service';

export function registerCheckoutRoutes(server: ApiServer, dependencies: CompanyDependencies): void {
  server.put(
    '/companies/checkout',
    { schema: { body: companyNameRequestSchema, response: { 200: checkoutSchema } } },
    ({ session, body }) => startCheckout(dependencies, session.userId, body.name),
  );

  server.delete('/companies/checkout', ({ session }) =>
    deleteCheckout(dependencies.database, session.userId),
  );
}
