import { partition } from 'remeda';
import { isEmptyFinding, type Finding } from './briefing';

/** Says that a source is missing, stale or could not be refreshed. */
export type DataGap = Omit<Finding, 'level'>;

/**
 * The rule for every source: `gap` always adds an unknown finding beside the `findings` of the saved
 * copy. Those that found nothing are no longer reliable, so they become part of its detail.
 */
export function applyDataGap(findings: Finding[], gap: DataGap | null): Finding[] {
  if (!gap) return findings;
  const [emptyFindings, notableFindings] = partition(findings, isEmptyFinding);
  const lastKnownText = emptyFindings.map((finding) => finding.detail).join(' ');
  const detail = lastKnownText ? `${gap.detail} Last known: ${lastKnownText}` : gap.detail;
  return [...notableFindings, { ...gap, level: 'unknown', detail }];
}
