import { PROFILE_ID } from '@drone-pilot/domain/profile/profile';
import { QueryClientProvider } from '@tanstack/react-query';
import { router, Stack } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { Platform } from 'react-native';
import { AirspaceProvider } from '../features/airspace/airspace-provider';
import { CompanySessionEffects } from '../features/company/company-session-effects';
import { JobReportRefresh } from '../features/jobs/job-report-refresh';
import { ProfileContext } from '../features/profile/profile-context';
import { SitePickerProvider } from '../features/search/site-picker-provider';
import { LaunchSync } from '../session/launch-sync';
import { useRecord } from '../session/local-queries';
import { useSessionState } from '../session/session-provider';
import { UserSessionContext } from '../session/user-session';
import { IconButton } from '../ui/controls/button';
import { DeferredContent } from '../ui/deferred-content';
import { QueryContent } from '../ui/status/query-content';
import { HEADER_OPTIONS } from './navigation-theme';
import { DeferredScreenPreloader, getDeferredScreen } from './screen-loader';
import { SiteStatusGate } from './site-status-gate';

const ProfileSetupScreen = getDeferredScreen('ProfileSetupScreen');

const MODAL_OPTIONS = {
  ...HEADER_OPTIONS,
  presentation: 'modal',
  headerLeft: (): ReactNode => (
    <IconButton icon={X} label="Close" color="onBand" onPress={router.back} />
  ),
} as const;

const PAGE_OPTIONS = {
  ...HEADER_OPTIONS,
  // A browser would fetch the default back arrow, an image, on first use, which fails offline.
  headerLeft: Platform.select({
    web: (): ReactNode => (
      <IconButton icon={ArrowLeft} label="Go back" color="onBand" onPress={router.back} />
    ),
  }),
};

/** Shows Profile setup in place of every signed-in screen until the account has a profile. */
function ProfileGate({ children }: PropsWithChildren): ReactNode {
  const profileQuery = useRecord('profile', PROFILE_ID);
  return (
    <>
      <Stack.Screen options={{ ...HEADER_OPTIONS, headerShown: profileQuery.data === null }} />
      <SiteStatusGate>
        <QueryContent query={profileQuery}>
          {(profile) =>
            profile ? (
              <ProfileContext value={profile}>
                <AirspaceProvider>
                  <SitePickerProvider>{children}</SitePickerProvider>
                  <DeferredContent>
                    <CompanySessionEffects />
                    <JobReportRefresh />
                  </DeferredContent>
                </AirspaceProvider>
              </ProfileContext>
            ) : (
              <ProfileSetupScreen />
            )
          }
        </QueryContent>
        <DeferredContent>
          <LaunchSync />
          <DeferredScreenPreloader />
        </DeferredContent>
      </SiteStatusGate>
    </>
  );
}

/**
 * The gate is inside the navigator. Without a mounted navigator the router writes the path of an
 * arbitrary child route to a browser's URL, and a reload opens that route.
 */
function SignedInNavigator(): ReactNode {
  return (
    <Stack
      layout={({ children }) => <ProfileGate>{children}</ProfileGate>}
      screenOptions={({ route }) => ({
        title: '',
        ...(route.name.startsWith('(modals)/') ? MODAL_OPTIONS : PAGE_OPTIONS),
      })}
    >
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
    </Stack>
  );
}

export function SignedInLayout(): ReactNode {
  const { session } = useSessionState();
  if (!session) return null;
  return (
    <UserSessionContext key={session.account.userId} value={session}>
      <QueryClientProvider client={session.queryClient}>
        <SignedInNavigator />
      </QueryClientProvider>
    </UserSessionContext>
  );
}
