import { Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { KeyboardProvider } from '../ui/keyboard';
import { useConnectivityTracking } from '../api/connectivity';
import { useSessionState } from '../session/session-provider';
import { FullScreenView } from '../ui/layout/full-screen-view';
import { useAppFonts } from '../ui/use-app-fonts';
import { DatabaseFailureScreen } from './database-failure-screen';
import { useNavigationTheme } from './navigation-theme';
import { DeferredScreenPreloader } from './screen-loader';
import { StatusBarBand } from './status-bar-band';

// Inside a component, this call could run after the splash screen has already closed.
void SplashScreen.preventAutoHideAsync();

function RootNavigator(): ReactNode {
  const areFontsReady = useAppFonts();
  const { status } = useSessionState();
  const isLoading = !areFontsReady || status === 'loading';

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return <FullScreenView />;
  if (status === 'failed') return <DatabaseFailureScreen />;
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={status === 'signedIn'}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'signedOut'}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
      {status === 'signedOut' && <DeferredScreenPreloader />}
    </>
  );
}

export function RootLayout(): ReactNode {
  useConnectivityTracking();
  return (
    <KeyboardProvider>
      <ThemeProvider value={useNavigationTheme()}>
        <RootNavigator />
        <StatusBarBand />
      </ThemeProvider>
    </KeyboardProvider>
  );
}
