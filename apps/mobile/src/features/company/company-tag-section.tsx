import type { LogSectionProps } from '../log-entry/log-section-props';
import type { ReactNode } from 'react';

export function CompanyTagSection(_props: LogSectionProps): ReactNode {
  return null;
}
