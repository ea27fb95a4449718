import { partition } from 'remeda';
import { isEmptyFinding, type Finding } from './briefing';

/** Says that a source is missing, stale or could not be refreshed. */
type DataGap = Omit<Finding, 'level'>;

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

function isMissingData({ level, dataTimestamp }: Finding): boolean {
  return level === 'unknown' && dataTimestamp === null;
}

/** For display: consecutive findings that lack data for the same reason become one, with all titles. */
export function mergeMissingDataFindings(findings: Finding[]): Finding[] {
  const mergedFindings: Finding[] = [];
  for (const finding of findings) {
    const previous = mergedFindings.at(-1);
    if (previous?.detail === finding.detail && isMissingData(previous) && isMissingData(finding)) {
      mergedFindings[mergedFindings.length - 1] = {
        ...previous,
        title: `${previous.title}, ${finding.title}`,
        link: previous.link ?? finding.link,
      };
    } else {
      mergedFindings.push(finding);
    }
  }
  return mergedFindings;
}
