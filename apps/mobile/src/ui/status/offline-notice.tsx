import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { Notice } from './notice';

/** `message` says what being offline means on this screen. It renders nothing while online. */
export function OfflineNotice({ message }: { message: string }): ReactNode {
  if (useIsOnline()) return null;
  return <Notice tone="neutral" icon={WifiOff} message={`You're offline. ${message}`} />;
}
