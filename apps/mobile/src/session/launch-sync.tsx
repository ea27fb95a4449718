import { useEffect } from 'react';
import { useUserSession } from './user-session';

/** Requests a session's first sync. Mount it after the first screen, whose reads it would delay. */
export function LaunchSync(): null {
  const { syncScheduler } = useUserSession();
  useEffect(() => void syncScheduler.requestSync(), [syncScheduler]);
  return null;
}
