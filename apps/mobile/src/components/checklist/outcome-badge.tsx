import { RUN_OUTCOME_LABELS, type RunOutcome } from '@drone-pilot/domain/checklists/checklist-run';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/status/badge';
import type { Tone } from '../../ui/theme';

const OUTCOME_TONES: Record<RunOutcome, Tone> = {
  inProgress: 'warning',
  go: 'neutral',
  noGo: 'danger',
};

interface OutcomeBadgeProps {
  outcome: RunOutcome;
  /** The run is known to have no unresolved condition. Only then is a Go green. */
  isUnconditional?: boolean;
}

export function OutcomeBadge({ outcome, isUnconditional = false }: OutcomeBadgeProps): ReactNode {
  const tone = outcome === 'go' && isUnconditional ? 'success' : OUTCOME_TONES[outcome];
  return <Badge label={RUN_OUTCOME_LABELS[outcome]} tone={tone} />;
}
