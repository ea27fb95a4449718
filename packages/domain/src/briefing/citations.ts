import type { Finding } from './briefing';
import type { SiteInput } from './briefing-input';

export const RECREATIONAL_STATUTE = '49 USC 44809';

/** Part 107 does not bind a recreational pilot, so their findings cite the statute that does. */
export function applyPilotCitations(findings: Finding[], { pilot }: SiteInput): Finding[] {
  if (pilot.pilotCategory === 'part107') return findings;
  return findings.map((finding) =>
    finding.regulation.startsWith('14 CFR 107.')
      ? { ...finding, regulation: RECREATIONAL_STATUTE }
      : finding,
  );
}
