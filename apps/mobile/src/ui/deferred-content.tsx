import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Mounts `children` in a background render, after the rest of the screen has been committed. */
export function DeferredContent({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
