import type { LogSectionProps } from '../log-entry/log-section-props';
import type { ReactNode } from 'react';

export function EarlierVersionsSection(_props: LogSectionProps & { entryId: string }): ReactNode {
  return null;
}
