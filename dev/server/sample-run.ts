import type { ChecklistRunFields } from '@drone-pilot/domain/checklists/checklist-run';
import { listItems } from '@drone-pilot/domain/checklists/run-progress';
import { setRiskRating, updateAnswer } from '@drone-pilot/domain/checklists/run-transitions';

export function passAllItems(run: ChecklistRunFields): ChecklistRunFields {
  return listItems(run).reduce(
    (answeredRun, { key }) =>
      updateAnswer(answeredRun, key, { result: 'pass', answeredAt: run.startedAt }),
    setRiskRating(run, { severity: 2, likelihood: 2 }),
  );
}
