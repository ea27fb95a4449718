import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyState } from '../status/empty-state';
import { FullScreenView } from './full-screen-view';

/** Shown for an unknown route, and for a record that does not exist on this device. */
export function NotFoundScreen(): ReactNode {
  return (
    <FullScreenView>
      <EmptyState
        icon={SearchX}
        title="Not found"
        message="It may have been deleted, or it hasn't reached this device yet."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </FullScreenView>
  );
}
