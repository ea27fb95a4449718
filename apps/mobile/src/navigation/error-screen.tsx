import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { useAppServices } from '../app-services';
import { EmptyState } from '../ui/status/empty-state';
import { FullScreenView } from '../ui/layout/full-screen-view';

/** Replaces the app after an error during rendering. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { reportCrash } = useAppServices();
  useEffect(() => reportCrash?.(error), [reportCrash, error]);
  // The error can occur before the root layout hides the splash screen.
  useEffect(() => SplashScreen.hide(), []);
  return (
    <FullScreenView>
      <EmptyState
        icon={CircleAlert}
        title="Something went wrong"
        message="Everything you saved is still on this device."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </FullScreenView>
  );
}
