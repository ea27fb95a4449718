import type { Briefing, Finding } from './briefing';
import { isSiteNotamFinding } from './notam-rule';

const MAX_REASON_COUNT = 3;

/** Returns whether a summary already shows `finding` in its status or as a figure. */
function hasOwnLine(finding: Finding): boolean {
  const { topic, level, title } = finding;
  const isBelowMinimums = topic === 'visibility' && level === 'restricted';
  return isBelowMinimums || isSiteNotamFinding(finding) || topic === 'daylight' || title === 'Wind';
}

/** Selects the worst findings for a summary to name, and counts the others. */
export function listMainReasons({ findings }: Pick<Briefing, 'findings'>): {
  reasons: Finding[];
  omittedCount: number;
} {
  const concerns = findings
    .filter(({ level }) => level !== 'nothingFound' && level !== 'unknown')
    .filter((finding) => !hasOwnLine(finding));
  const reasons = concerns.slice(0, MAX_REASON_COUNT);
  return { reasons, omittedCount: concerns.length - reasons.length };
}
