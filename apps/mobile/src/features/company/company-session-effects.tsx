import type { ReactNode } from 'react';

export function CompanySessionEffects(): ReactNode {
  return null;
}
