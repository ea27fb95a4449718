import type { Checkout } from '@drone-pilot/domain/company/company-protocol';
import type { ServerSettings } from '../../../server-dependencies';
import type { CompanyDependencies } from '../company-access';
import { lockUser } from '../company-repository';
import { generateCompanyToken } from '../company-token';
import { assertNoActiveMembership } from '../membership/join-request-service';
import { cancelRequests } from '../membership/membership-repository';
import { findCheckout, upsertCheckout } from './checkout-repository';

export function buildCheckoutUrl(settings: ServerSettings, reference: string): string {
  const url = new URL(settings.checkoutUrl);
  url.searchParams.set('reference', reference);
  return url.href;
}

/**
 * An open checkout keeps its reference, since its page may still be paid. The user's join requests
 * are canceled, so that no approval can conflict with the owner's membership.
 */
export function startCheckout(
  { database, settings }: CompanyDependencies,
  userId: string,
  companyName: string,
): Promise<Checkout> {
  return database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    await assertNoActiveMembership(transaction, userId);
    await cancelRequests(transaction, { pilotId: userId });

    const openCheckout = await findCheckout(transaction, 'userId', userId);
    const reference = openCheckout?.reference ?? generateCompanyToken();
    await upsertCheckout(transaction, { userId, reference, companyName });
    return { companyName, url: buildCheckoutUrl(settings, reference) };
  });
}
