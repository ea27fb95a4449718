import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { SessionProvider } from '../session/session-provider';

/**
 * The session is outside the router, which remounts the root layout for a history entry from before
 * a reload. An unmounted session would close the SQLite connection that its successor shares.
 */
export function AppRouter(props: ComponentProps<typeof ExpoRoot>): ReactNode {
  return (
    <SessionProvider>
      <ExpoRoot {...props} />
    </SessionProvider>
  );
}
