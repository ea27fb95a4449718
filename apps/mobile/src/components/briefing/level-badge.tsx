import { getFindingLabel, type Finding } from '@drone-pilot/domain/briefing/briefing';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/status/badge';

/** "Nothing found" is not green, because it is not permission to fly. */
const LEVEL_TONES = {
  restricted: 'danger',
  actionNeeded: 'warning',
  caution: 'warning',
  unknown: 'unknown',
  nothingFound: 'accent',
} as const;

export function LevelBadge({ finding }: { finding: Finding }): ReactNode {
  return <Badge tone={LEVEL_TONES[finding.level]} label={getFindingLabel(finding)} />;
}
