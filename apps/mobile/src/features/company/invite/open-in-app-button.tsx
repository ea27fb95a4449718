import { buildInviteDeepLink } from '@drone-pilot/domain/company/invite-link';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../../ui/controls/button';

/** Passes the invite from the web app to the installed app. */
export function OpenInAppButton({ token }: { token: string }): ReactNode {
  if (Platform.OS !== 'web') return null;
  return (
    <Button
      variant="plain"
      label="Open in the phone app"
      onPress={() => void openURL(buildInviteDeepLink(token))}
    />
  );
}
