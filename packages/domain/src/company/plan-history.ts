import { pick, sortBy, uniqueBy } from 'remeda';
import { getUtcDate } from '../values/time';
import type { PlanStatus } from './company';

export interface PlanChange {
  planStatus: PlanStatus;
  occurredAt: string;
}

interface Plan {
  planStatus: PlanStatus;
  planChangedAt: string;
  planHistory: PlanChange[];
}

/** Returns the last activation among `changes` and the changes after it, oldest first. */
export function compactPlanHistory(changes: PlanChange[]): PlanChange[] {
  const uniqueChanges = uniqueBy(changes, (change) => change.occurredAt);
  const history = sortBy(uniqueChanges, (change) => change.occurredAt);
  const activationIndex = history.map((change) => change.planStatus).lastIndexOf('active');
  return history
    .slice(Math.max(activationIndex, 0))
    .map((change) => pick(change, ['planStatus', 'occurredAt']));
}

/** Includes the current status, which `planHistory` need not contain. */
export function listPlanChanges({ planStatus, planChangedAt, planHistory }: Plan): PlanChange[] {
  return compactPlanHistory([{ planStatus, occurredAt: planChangedAt }, ...planHistory]);
}

/** Returns the UTC date on which `plan` last stopped being active, or null while it is active. */
export function getPlanLapseDate(plan: Plan): string | null {
  const lapse = listPlanChanges(plan).find((change) => change.planStatus !== 'active');
  return lapse ? getUtcDate(new Date(lapse.occurredAt)) : null;
}
