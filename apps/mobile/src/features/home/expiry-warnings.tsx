import { listExpiryWarnings } from '@drone-pilot/domain/briefing/document-rules';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/status/notice';
import { useCurrentTime } from '../../ui/use-current-time';
import { useActiveDrones } from '../fleet/use-drones';
import { useProfile } from '../profile/profile-context';

export function ExpiryWarnings(): ReactNode {
  const warnings = listExpiryWarnings(useProfile(), useActiveDrones().data ?? [], useCurrentTime());
  return warnings.map(({ level, detail }, index) => (
    <Notice key={index} tone={level === 'caution' ? 'warning' : 'danger'} message={detail} />
  ));
}
