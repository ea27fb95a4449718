import type { ReactNode } from 'react';

export function SyncStatusLine(): ReactNode {
  return null;
}
