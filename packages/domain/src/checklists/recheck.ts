import { pick } from 'remeda';
import { getAgeMs, HOUR_MS } from '../values/time';
import type { ChecklistAnswer, ChecklistRun, ChecklistRunFields } from './checklist-run';
import type { SectionKey } from './checklist-template';
import { listItems } from './run-progress';
import { INITIAL_RUN_STATE } from './run-transitions';

const RECHECK_WINDOW_MS = 2 * HOUR_MS;

/** The sections whose answers can change while a fault is being fixed. */
const REPEATED_SECTION_KEYS: SectionKey[] = ['battery', 'environment', 'risk', 'imsafe'];

export function isRecheckOffered(run: ChecklistRunFields, currentTime: Date): boolean {
  if (run.outcome !== 'noGo' || run.completedAt === null) return false;
  return getAgeMs(run.completedAt, currentTime) <= RECHECK_WINDOW_MS;
}

/** Creates a run that asks the failed items of `previousRun` and the repeated sections again. */
export function createRecheckRun(previousRun: ChecklistRun, currentTime: Date): ChecklistRunFields {
  const sections = previousRun.sections.filter(({ key }) => !REPEATED_SECTION_KEYS.includes(key));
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

/** Returns the original time of `answer` if `run` carried it over from an earlier run, else null. */
export function getCarriedOverTimestamp(
  run: ChecklistRunFields,
  answer: ChecklistAnswer | undefined,
): string | null {
  const answeredAt = answer?.answeredAt;
  return run.previousRunId && answeredAt && answeredAt < run.startedAt ? answeredAt : null;
}
