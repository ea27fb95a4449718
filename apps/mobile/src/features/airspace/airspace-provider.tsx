import type { PropsWithChildren, ReactNode } from 'react';

export function AirspaceProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
