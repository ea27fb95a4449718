import type { Checkout } from '@drone-pilot/domain/company/company-protocol';
import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database';
import { checkouts } from '../../database/schema/companies';
import type { ServerDependencies, ServerSettings } from '../../server-dependencies';
import { lockUser } from './company-locks';
import { generateCompanyToken } from './company-token';
import { assertNoActiveMembership, cancelRequests } from './membership-repository';

export type CheckoutRow = typeof checkouts.$inferSelect;

export function buildCheckoutUrl(settings: ServerSettings, reference: string): string {
  const url = new URL(settings.checkoutUrl);
  url.searchParams.set('reference', reference);
  return url.href;
}

export async function findCheckout(
  executor: QueryExecutor,
  userId: string,
): Promise<CheckoutRow | undefined> {
  const [checkout] = await executor.select().from(checkouts).where(eq(checkouts.userId, userId));
  return checkout;
}

/**
 * An open checkout keeps its reference, since its page may still be paid. The user's join requests
 * are canceled, so that no approval can conflict with the owner's membership.
 */
export function startCheckout(
  { database, settings }: Pick<ServerDependencies, 'database' | 'settings'>,
  userId: string,
  companyName: string,
): Promise<Checkout> {
  return database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    await assertNoActiveMembership(transaction, userId);
    await cancelRequests(transaction, { pilotId: userId });

    const reference =
      (await findCheckout(transaction, userId))?.reference ?? generateCompanyToken();
    await transaction
      .insert(checkouts)
      .values({ userId, reference, companyName })
      .onConflictDoUpdate({ target: checkouts.userId, set: { companyName } });
    return { companyName, url: buildCheckoutUrl(settings, reference) };
  });
}

export async function deleteCheckout(executor: QueryExecutor, userId: string): Promise<void> {
  await executor.delete(checkouts).where(eq(checkouts.userId, userId));
}
