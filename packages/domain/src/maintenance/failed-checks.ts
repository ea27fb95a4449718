import type { ChecklistRun } from '../checklists/checklist-run';
import { getSiteDate } from '../values/site-time';
import { getLocalDate } from '../values/time';
import type { FailedCheck } from './aircraft-history';
import { listFailedAircraftItems } from './checklist-items';

export function listFailedChecks(
  run: Pick<
    ChecklistRun,
    'id' | 'startedAt' | 'briefing' | 'areaPosition' | 'sections' | 'answers'
  >,
): FailedCheck[] {
  const { id: runId, startedAt } = run;
  const position = run.briefing?.position ?? run.areaPosition;
  const date = position ? getSiteDate(startedAt, position) : getLocalDate(new Date(startedAt));
  return listFailedAircraftItems(run).map((item) => ({ runId, date, startedAt, item }));
}
