import AppWindow from 'lucide-react-native/icons/app-window';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { EmptyState } from '../ui/status/empty-state';
import { FullScreenView } from '../ui/layout/full-screen-view';
import { useAppFonts } from '../ui/use-app-fonts';

/** An uncontended lock is granted well within this time. */
const LOCK_NOTICE_DELAY_MS = 500;

/** Renders `children` once this tab holds the Web Lock: only one tab can open the databases. */
export function SingleInstanceGate({ children }: PropsWithChildren): ReactNode {
  const [lockStatus, setLockStatus] = useState<'requested' | 'contended' | 'held'>('requested');
  useAppFonts();

  useEffect(() => {
    const timer = setTimeout(() => setLockStatus('contended'), LOCK_NOTICE_DELAY_MS);
    let releaseLock: () => void;
    const unmountPromise = new Promise<void>((resolve) => (releaseLock = resolve));
    void navigator.locks.request('sqlite-databases', () => {
      clearTimeout(timer);
      setLockStatus('held');
      return unmountPromise;
    });
    return () => releaseLock();
  }, []);

  if (lockStatus === 'held') return children;
  return (
    <FullScreenView>
      {lockStatus === 'contended' && (
        <EmptyState
          icon={AppWindow}
          title="The app is open in another tab"
          message="Close that tab to continue here."
        />
      )}
    </FullScreenView>
  );
}
