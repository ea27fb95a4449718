import type { ChecklistRun } from '@drone-pilot/domain/checklists/checklist-run';
import type { ReactNode } from 'react';

export function RunWeather(_props: { run: ChecklistRun }): ReactNode {
  return null;
}
