import type { ChecklistRunFields } from './checklist-run';
import { RISK_ACCEPTANCE_ITEM_KEY } from './risk';
import { isMitigationMissing } from './run-progress';
import { updateAnswer } from './run-transitions';

/** A step is an item, under its key, or the risk rating, which precedes the items of its section. */
export const RISK_RATING_STEP_KEY = 'risk-rating';

/** A solo pilot still needs emergency plans and line of sight, so those items are not listed. */
export const CREW_ONLY_ITEM_KEYS = ['roles', 'conditions'];

function listStepKeys(run: ChecklistRunFields): string[] {
  return run.sections.flatMap((section) => {
    const itemKeys = section.items.map((item) => item.key);
    return section.key === 'risk' ? [RISK_RATING_STEP_KEY, ...itemKeys] : itemKeys;
  });
}

/** True while the step `stepKey` prevents the completion of `run`. */
export function isStepOpen(run: ChecklistRunFields, stepKey: string): boolean {
  if (stepKey === RISK_RATING_STEP_KEY) return run.riskScore === null;
  if (stepKey === RISK_ACCEPTANCE_ITEM_KEY && isMitigationMissing(run)) return true;
  return !run.answers[stepKey]?.result;
}

/** Returns the first open step at or after `startKey`, by default the first step, or null. */
export function findOpenStepKey(
  run: ChecklistRunFields,
  startKey: string | null = null,
): string | null {
  const stepKeys = listStepKeys(run);
  const startIndex = startKey === null ? 0 : stepKeys.indexOf(startKey);
  return stepKeys.slice(startIndex).find((stepKey) => isStepOpen(run, stepKey)) ?? null;
}

export function markSoloFlight(run: ChecklistRunFields, answeredAt: string): ChecklistRunFields {
  return CREW_ONLY_ITEM_KEYS.reduce(
    (updatedRun, itemKey) => updateAnswer(updatedRun, itemKey, { result: 'na', answeredAt }),
    run,
  );
}
