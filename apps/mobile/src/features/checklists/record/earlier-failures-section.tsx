import { listFailedItems } from '@drone-pilot/domain/checklists/run-progress';
import type { ReactNode } from 'react';
import { RunRow, type RunPathname } from '../../../components/checklist/run-row';
import { useRecord } from '../../../session/local-queries';
import { AnswerSection } from './answer-section';

interface EarlierFailuresSectionProps {
  previousRunId: string | null;
  /** Adds a link to the earlier record. */
  linkPathname?: RunPathname;
}

/** What failed in the run that a recheck follows. It renders nothing for any other run. */
export function EarlierFailuresSection({
  previousRunId,
  linkPathname,
}: EarlierFailuresSectionProps): ReactNode {
  const previousRun = useRecord('run', previousRunId).data;
  if (!previousRun) return null;
  return (
    <AnswerSection title="Failed before" items={listFailedItems(previousRun)} run={previousRun}>
      {linkPathname && <RunRow run={previousRun} pathname={linkPathname} />}
    </AnswerSection>
  );
}
