import { pick } from 'remeda';
import { getAgeMs } from '../values/time';
import type { ChecklistAnswer, ChecklistRun, ChecklistRunFields } from './checklist-run';
import { listItems } from './run-progress';
import { AGING_SECTION_KEYS, MAX_ANSWER_AGE_MS } from './run-resumption';
import { INITIAL_RUN_STATE } from './run-transitions';

export function isRecheckOffered(run: ChecklistRunFields, currentTime: Date): boolean {
  if (run.outcome !== 'noGo' || run.completedAt === null) return false;
  return getAgeMs(run.completedAt, currentTime) <= MAX_ANSWER_AGE_MS;
}

/** Creates a run that asks the failed items of `previousRun` and the aging sections again. */
export function createRecheckRun(previousRun: ChecklistRun, currentTime: Date): ChecklistRunFields {
  const sections = previousRun.sections.filter(({ key }) => !AGING_SECTION_KEYS.includes(key));
  const carriedItemKeys = listItems({ sections })
    .map((item) => item.key)
    .filter((itemKey) => previousRun.answers[itemKey]?.result !== 'fail');
  return {
    ...previousRun,
    ...INITIAL_RUN_STATE,
    startedAt: currentTime.toISOString(),
    previousRunId: previousRun.id,
    answers: pick(previousRun.answers, carriedItemKeys),
  };
}

/** Returns the original time of `answer` if it predates the recheck or resumption, else null. */
export function getCarriedOverTimestamp(
  run: ChecklistRunFields,
  answer: ChecklistAnswer | undefined,
): string | null {
  const answeredAt = answer?.answeredAt;
  const continuedAt = run.resumedAt ?? (run.previousRunId ? run.startedAt : null);
  return continuedAt && answeredAt && answeredAt < continuedAt ? answeredAt : null;
}
