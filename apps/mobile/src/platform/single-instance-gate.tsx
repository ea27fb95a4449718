import type { PropsWithChildren, ReactNode } from 'react';

/** A phone runs one instance of the app, so there is nothing to wait for. */
export function SingleInstanceGate({ children }: PropsWithChildren): ReactNode {
  return children;
}
