import { randomUUID } from 'node:crypto';
import { ApiError } from '@drone-pilot/domain/api/api-error';
import type { PlanUpdate } from '@drone-pilot/domain/company/plan-update';
import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database';
import { checkouts, companies, memberships } from '../../database/schema/companies';
import type { ServerDependencies } from '../../server-dependencies';
import { deleteCheckout, type CheckoutRow } from './checkout';
import { lockCompany, lockUser, type CompanyRow } from './company-locks';

type PlanColumns = Pick<CompanyRow, 'planStatus' | 'planRenewsAt' | 'planChangedAt'>;

export function assertActivePlan({ planStatus }: CompanyRow): void {
  if (planStatus !== 'active') {
    throw new ApiError(409, 'plan_inactive', `planStatus must be active, but is ${planStatus}`);
  }
}

function getPlanColumns({ planStatus, planRenewsAt, occurredAt }: PlanUpdate): PlanColumns {
  return { planStatus, planRenewsAt, planChangedAt: occurredAt };
}

/** Locks the user before the checkout, in the same order as an account deletion. */
async function lockCheckout(
  transaction: QueryExecutor,
  reference: string,
): Promise<CheckoutRow | undefined> {
  const hasReference = eq(checkouts.reference, reference);
  const [unlockedCheckout] = await transaction.select().from(checkouts).where(hasReference);
  if (!unlockedCheckout) return undefined;
  await lockUser(transaction, unlockedCheckout.userId);
  const [checkout] = await transaction.select().from(checkouts).where(hasReference).for('update');
  return checkout;
}

async function applyUpdateToCheckout(
  transaction: QueryExecutor,
  { userId, companyName, latestPlanUpdate: storedUpdate }: CheckoutRow,
  update: PlanUpdate,
  timestamp: string,
): Promise<void> {
  const latestPlanUpdate =
    storedUpdate && storedUpdate.occurredAt > update.occurredAt ? storedUpdate : update;
  if (update.planStatus !== 'active') {
    await transaction
      .update(checkouts)
      .set({ latestPlanUpdate })
      .where(eq(checkouts.userId, userId));
    return;
  }

  const companyId = randomUUID();
  await deleteCheckout(transaction, userId);
  await transaction.insert(companies).values({
    id: companyId,
    name: companyName,
    ownerId: userId,
    checkoutReference: update.reference,
    ...getPlanColumns(latestPlanUpdate),
  });
  await transaction
    .insert(memberships)
    .values({ companyId, userId, status: 'active', requestedAt: timestamp, decidedAt: timestamp });
}

async function applyUpdateToCompany(transaction: QueryExecutor, update: PlanUpdate): Promise<void> {
  const hasReference = eq(companies.checkoutReference, update.reference);
  const company = await lockCompany(transaction, hasReference);
  if (!company)
    throw new ApiError(404, 'unknown_reference', 'reference matches no checkout or company');
  if (update.occurredAt > company.planChangedAt) {
    await transaction.update(companies).set(getPlanColumns(update)).where(hasReference);
  }
}

/** The first 'active' update creates the company. Order and repetition do not change the result. */
export function applyPlanUpdate(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  update: PlanUpdate,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const checkout = await lockCheckout(transaction, update.reference);
    if (!checkout) return applyUpdateToCompany(transaction, update);
    return applyUpdateToCheckout(
      transaction,
      checkout,
      update,
      clock.getCurrentTime().toISOString(),
    );
  });
}
