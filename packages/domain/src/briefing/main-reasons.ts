import type { Briefing, Finding } from './briefing';
import { isSiteNotamFinding } from './notam-rule';

const MAX_REASON_COUNT = 3;

/** A summary shows the wind, the daylight and weather below the minimums in lines of their own. */
function hasOwnLine({ topic, level, title }: Finding): boolean {
  return (
    topic === 'daylight' || title === 'Wind' || (topic === 'visibility' && level === 'restricted')
  );
}

/** Selects the findings that a summary names: the worst ones, and each NOTAM in force at the site. */
export function listMainReasons({ findings }: Pick<Briefing, 'findings'>): {
  reasons: Finding[];
  omittedCount: number;
} {
  const concerns = findings
    .filter(({ level }) => level !== 'nothingFound' && level !== 'unknown')
    .filter((finding) => !hasOwnLine(finding));
  const reasons = concerns.filter(
    (finding, index) => index < MAX_REASON_COUNT || isSiteNotamFinding(finding),
  );
  return { reasons, omittedCount: concerns.length - reasons.length };
}
