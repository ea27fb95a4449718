import type { AnswerResult, ChecklistRunFields } from './checklist-run';
import type { ChecklistItem, ChecklistSection } from './checklist-template';
import { computeRiskScore, getRiskLevel, RISK_ACCEPTANCE_ITEM_KEY } from './risk';

type CompletionBlocker =
  | { reason: 'unansweredItem'; itemKey: string }
  | { reason: 'missingRiskRating' }
  | { reason: 'missingMitigationNote'; itemKey: string };

export function listItems(checklist: { sections: ChecklistSection[] }): ChecklistItem[] {
  return checklist.sections.flatMap((section) => section.items);
}

export function listUnansweredItems(run: ChecklistRunFields): ChecklistItem[] {
  return listItems(run).filter((item) => !run.answers[item.key]?.result);
}

export function listFailedItems(run: ChecklistRunFields): ChecklistItem[] {
  return listItems(run).filter((item) => run.answers[item.key]?.result === 'fail');
}

export function countAnswers(run: ChecklistRunFields): { answerCount: number; itemCount: number } {
  const itemCount = listItems(run).length;
  return { answerCount: itemCount - listUnansweredItems(run).length, itemCount };
}

/** A pilot who accepts a high risk must record how it is mitigated. */
export function isMitigationNoteRequired(run: ChecklistRunFields): boolean {
  const isHighRisk = run.riskScore !== null && getRiskLevel(run.riskScore) === 'high';
  return isHighRisk && run.answers[RISK_ACCEPTANCE_ITEM_KEY]?.result !== 'fail';
}

export function isMitigationMissing(run: ChecklistRunFields): boolean {
  const acceptance = run.answers[RISK_ACCEPTANCE_ITEM_KEY];
  const isMitigated = acceptance?.result === 'pass' && acceptance.note.trim() !== '';
  return isMitigationNoteRequired(run) && !isMitigated;
}

/** Returns the first input that `run` lacks for completion, or null if it can be completed. */
export function findCompletionBlocker(run: ChecklistRunFields): CompletionBlocker | null {
  const [unansweredItem] = listUnansweredItems(run);
  if (unansweredItem) return { reason: 'unansweredItem', itemKey: unansweredItem.key };
  if (run.riskScore === null) return { reason: 'missingRiskRating' };
  if (isMitigationMissing(run)) {
    return { reason: 'missingMitigationNote', itemKey: RISK_ACCEPTANCE_ITEM_KEY };
  }
  return null;
}

/** The outcome depends on the answers only, never on the risk score. */
export function computeRunOutcome(run: ChecklistRunFields): 'go' | 'noGo' {
  return listFailedItems(run).length > 0 ? 'noGo' : 'go';
}

/** 'partial' means that some items of `section` passed and the others were marked N/A. */
export function computeSectionResult(
  run: ChecklistRunFields,
  section: ChecklistSection,
): AnswerResult | 'partial' {
  const results = section.items.map((item) => run.answers[item.key]?.result);
  if (results.includes('fail')) return 'fail';
  if (!results.includes('pass')) return 'na';
  return results.includes('na') ? 'partial' : 'pass';
}

export function isOutcomeConsistent(run: ChecklistRunFields): boolean {
  if (run.completedAt === null) return run.outcome === 'inProgress';
  return findCompletionBlocker(run) === null && run.outcome === computeRunOutcome(run);
}

export function isRiskScoreConsistent(run: ChecklistRunFields): boolean {
  const { riskSeverity: severity, riskLikelihood: likelihood } = run;
  if (severity === null || likelihood === null) return run.riskScore === null;
  return run.riskScore === computeRiskScore({ severity, likelihood });
}
