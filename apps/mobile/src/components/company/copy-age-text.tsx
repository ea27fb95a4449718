import { describeCopyAge, type CompanyCopy } from '@drone-pilot/domain/company/company-fleet';
import { getAgeMs, HOUR_MS } from '@drone-pilot/domain/values/time';
import type { ReactNode } from 'react';
import { UnknownNotice } from '../../ui/status/unknown-notice';
import { Text } from '../../ui/text';
import { useCurrentTime } from '../../ui/use-current-time';

/** The age of the device's copy of the company fleet. An old or incomplete copy is marked unknown. */
export function CopyAgeText({ copy }: { copy: CompanyCopy }): ReactNode {
  const currentTime = useCurrentTime();
  const text = describeCopyAge(copy, currentTime);
  if (copy.planLapseDate !== null || getAgeMs(copy.receivedAt, currentTime) > HOUR_MS) {
    return <UnknownNotice message={`${text} More may be due or grounded by now.`} />;
  }
  return (
    <Text variant="caption" color="textMuted">
      {text}
    </Text>
  );
}
