import { useIsFocused } from 'expo-router';
import { Activity, type PropsWithChildren, type ReactNode } from 'react';

/**
 * Pauses the effects of a virtualized list on a hidden screen, where its rows have no height. The
 * list would otherwise mount every row, load the next page and lose its scroll position. A local
 * query inside it is refetched on return, and has no data until then without `keepsPreviousData`.
 */
export function ListVisibility({ children }: PropsWithChildren): ReactNode {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}
