import { randomUUID } from 'node:crypto';
import { ApiError } from '@drone-pilot/domain/api/api-error';
import { compactPlanHistory, listPlanChanges } from '@drone-pilot/domain/company/plan-history';
import type { PlanUpdate } from '@drone-pilot/domain/company/plan-update';
import type { QueryExecutor } from '../../../database/database';
import type { CompanyDependencies } from '../company-access';
import { insertCompany, lockCompany, updateCompany, type CompanyRow } from '../company-repository';
import { upsertMembership } from '../membership/membership-repository';
import {
  deleteCheckout,
  lockCheckout,
  upsertCheckout,
  type CheckoutRow,
} from './checkout-repository';

type PlanColumns = Pick<CompanyRow, 'planStatus' | 'planRenewsAt' | 'planChangedAt'>;

function getPlanColumns({ planStatus, planRenewsAt, occurredAt }: PlanUpdate): PlanColumns {
  return { planStatus, planRenewsAt, planChangedAt: occurredAt };
}

async function applyUpdateToCheckout(
  transaction: QueryExecutor,
  checkout: CheckoutRow,
  update: PlanUpdate,
  timestamp: string,
): Promise<void> {
  const { userId, latestPlanUpdate: storedUpdate } = checkout;
  const latestPlanUpdate =
    storedUpdate && storedUpdate.occurredAt > update.occurredAt ? storedUpdate : update;
  const planHistory = compactPlanHistory([...checkout.planHistory, update]);
  if (update.planStatus !== 'active') {
    await upsertCheckout(transaction, { ...checkout, latestPlanUpdate, planHistory });
    return;
  }

  const companyId = randomUUID();
  await deleteCheckout(transaction, userId);
  await insertCompany(transaction, {
    id: companyId,
    name: checkout.companyName,
    ownerId: userId,
    checkoutReference: update.reference,
    planHistory,
    ...getPlanColumns(latestPlanUpdate),
  });
  await upsertMembership(
    transaction,
    { companyId, pilotId: userId },
    { status: 'active', requestedAt: timestamp, decidedAt: timestamp },
  );
}

async function applyUpdateToCompany(transaction: QueryExecutor, update: PlanUpdate): Promise<void> {
  const company = await lockCompany(transaction, 'checkoutReference', update.reference);
  if (!company)
    throw new ApiError(404, 'unknown_reference', 'reference matches no checkout or company');
  await updateCompany(transaction, company.id, {
    planHistory: compactPlanHistory([...listPlanChanges(company), update]),
    ...(update.occurredAt > company.planChangedAt && getPlanColumns(update)),
  });
}

/** The first 'active' update creates the company. Order and repetition do not change the result. */
export function applyPlanUpdate(
  { database, clock }: Pick<CompanyDependencies, 'database' | 'clock'>,
  update: PlanUpdate,
): Promise<void> {
  const timestamp = clock.getCurrentTime().toISOString();
  return database.transaction(async (transaction) => {
    const checkout = await lockCheckout(transaction, update.reference);
    if (!checkout) return applyUpdateToCompany(transaction, update);
    return applyUpdateToCheckout(transaction, checkout, update, timestamp);
  });
}
