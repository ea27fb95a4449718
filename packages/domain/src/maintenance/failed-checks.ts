import type { ChecklistRun } from '../checklists/checklist-run';
import { getRunDate } from '../checklists/run-details';
import type { FailedCheck } from './aircraft-history';
import { listFailedAircraftItems } from './checklist-items';

export function listFailedChecks(
  run: Pick<
    ChecklistRun,
    'id' | 'startedAt' | 'briefing' | 'areaPosition' | 'sections' | 'answers'
  >,
): FailedCheck[] {
  const { id: runId, startedAt } = run;
  const date = getRunDate(run, startedAt);
  return listFailedAircraftItems(run).map((item) => ({ runId, date, startedAt, item }));
}
