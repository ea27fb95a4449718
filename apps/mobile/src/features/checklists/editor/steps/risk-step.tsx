import {
  getRiskLevel,
  RISK_LEVEL_LABELS,
  type RiskRating,
} from '@drone-pilot/domain/checklists/risk';
import { RISK_RATING_STEP_KEY } from '@drone-pilot/domain/checklists/run-steps';
import type { ReactNode } from 'react';
import { playHaptic } from '../../../../platform/haptics';
import { Badge } from '../../../../ui/status/badge';
import { Text } from '../../../../ui/text';
import { useRunController, useRunState } from '../state/run-context';
import { RISK_TONES, RiskMatrix } from './risk-matrix';
import { StepRow } from './step-row';
import { CurrentStep, MAX_STEP_FONT_SCALE } from './step-scroll-view';

const STEP_TEXT = 'Rate the worst hazard';

function RiskBadge({ score }: { score: number }): ReactNode {
  const level = getRiskLevel(score);
  return <Badge label={`${RISK_LEVEL_LABELS[level]}: ${score}`} tone={RISK_TONES[level]} />;
}

export function RiskStep(): ReactNode {
  const { rateRisk } = useRunController();
  const isCurrent = useRunState(({ currentStepKey }) => currentStepKey === RISK_RATING_STEP_KEY);
  const severity = useRunState(({ run }) => run.riskSeverity);
  const likelihood = useRunState(({ run }) => run.riskLikelihood);
  const score = useRunState(({ run }) => run.riskScore);

  function handleRating(rating: RiskRating): void {
    playHaptic('selection');
    rateRisk(rating);
  }

  if (!isCurrent) {
    return (
      <StepRow
        stepKey={RISK_RATING_STEP_KEY}
        text={STEP_TEXT}
        badge={score !== null && <RiskBadge score={score} />}
      />
    );
  }
  return (
    <CurrentStep>
      <Text variant="title" maxFontSizeMultiplier={MAX_STEP_FONT_SCALE}>
        {STEP_TEXT}
      </Text>
      <RiskMatrix severity={severity} likelihood={likelihood} onChange={handleRating} />
    </CurrentStep>
  );
}
