import { FINDING_LEVEL_LABELS, type FindingLevel } from '@drone-pilot/domain/briefing/briefing';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/status/badge';

/** "Nothing found" is not green, because it is not permission to fly. */
const LEVEL_TONES = {
  restricted: 'danger',
  actionNeeded: 'danger',
  caution: 'warning',
  unknown: 'unknown',
  nothingFound: 'accent',
} as const;

export function LevelBadge({
  level,
  findingCount,
}: {
  level: FindingLevel;
  findingCount?: number;
}): ReactNode {
  const label = FINDING_LEVEL_LABELS[level];
  return (
    <Badge tone={LEVEL_TONES[level]} label={findingCount ? `${findingCount} ${label}` : label} />
  );
}
