/** The last item of the Risk assessment section. */
export const RISK_ACCEPTANCE_ITEM_KEY = 'risk-acceptance';

const MEDIUM_RISK_SCORE = 8;
const HIGH_RISK_SCORE = 15;

/** The label of rating n is at index n - 1. */
const SEVERITY_LABELS = ['negligible', 'minor', 'major', 'hazardous', 'catastrophic'];
const LIKELIHOOD_LABELS = ['rare', 'unlikely', 'possible', 'likely', 'frequent'];

export interface RiskRating {
  severity: number;
  likelihood: number;
}

export type RiskLevel = 'low' | 'medium' | 'high';

export const RISK_LEVEL_LABELS: Record<RiskLevel, string> = {
  low: 'Low risk',
  medium: 'Medium risk',
  high: 'High risk',
};

export function computeRiskScore({ severity, likelihood }: RiskRating): number {
  return severity * likelihood;
}

export function getRiskLevel(riskScore: number): RiskLevel {
  if (riskScore >= HIGH_RISK_SCORE) return 'high';
  return riskScore >= MEDIUM_RISK_SCORE ? 'medium' : 'low';
}

/** Formats `rating` as "Low risk: 6 of 25 (minor, possible)". */
export function describeRiskRating(rating: RiskRating): string {
  const score = computeRiskScore(rating);
  const labels = [SEVERITY_LABELS[rating.severity - 1], LIKELIHOOD_LABELS[rating.likelihood - 1]];
  return `${RISK_LEVEL_LABELS[getRiskLevel(score)]}: ${score} of 25 (${labels.join(', ')})`;
}
