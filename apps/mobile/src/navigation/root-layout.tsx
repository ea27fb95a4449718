import { Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useConnectivityTracking } from '../api/connectivity';
import {
  SessionProvider,
  useSessionController,
  useSessionState,
} from '../session/session-provider';
import { EmptyState } from '../ui/empty-state';
import { FullScreenView } from '../ui/full-screen-view';
import { useAppFonts } from '../ui/use-app-fonts';
import { useNavigationTheme } from './navigation-theme';

function RootNavigator(): ReactNode {
  const areFontsReady = useAppFonts();
  const { status } = useSessionState();
  const { restoreSession } = useSessionController();

  if (!areFontsReady || status === 'loading') return <FullScreenView />;
  if (status === 'failed') {
    return (
      <FullScreenView>
        <EmptyState
          icon={CircleAlert}
          title="Couldn't open your logbook"
          message="Nothing was deleted. Check that this device has free storage."
          action={{ label: 'Try again', onPress: () => void restoreSession() }}
        />
      </FullScreenView>
    );
  }
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={status === 'signedIn'}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut'}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout(): ReactNode {
  useConnectivityTracking();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={useNavigationTheme()}>
          <StatusBar style="light" />
          <SessionProvider>
            <RootNavigator />
          </SessionProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
