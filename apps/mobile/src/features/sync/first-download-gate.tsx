import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { PropsWithChildren, ReactNode } from 'react';
import { useUserSession } from '../../session/user-session';
import { EmptyState } from '../../ui/status/empty-state';
import { useIsFirstDownloadIncomplete } from './use-first-download';

const DEFAULT_FALLBACK = (
  <EmptyState
    icon={CloudDownload}
    title="Still downloading your account"
    message="What you saved appears here as it reaches this device. This needs a signal."
  />
);

/** `children` state that the account has no such records, which a partial download cannot tell. */
export function FirstDownloadGate({
  fallback = DEFAULT_FALLBACK,
  children,
}: PropsWithChildren<{ fallback?: ReactNode }>): ReactNode {
  const isNewAccount = !useUserSession().account.expectsProfile;
  const isIncomplete = useIsFirstDownloadIncomplete();
  if (isNewAccount) return children;
  if (isIncomplete === undefined) return null;
  return isIncomplete ? fallback : children;
}
