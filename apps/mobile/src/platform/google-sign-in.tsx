import type { GoogleClientIds } from '@drone-pilot/domain/api/google-client-ids';
import { GoogleSignin, GoogleSigninButton } from '@react-native-google-signin/google-signin';
import Constants from 'expo-constants';
import type { ComponentType } from 'react';
import type { GoogleSignInButtonProps } from '../app-services';

/** Returns null if the pilot cancels. */
async function requestIdToken({ webClientId }: GoogleClientIds): Promise<string | null> {
  // The iOS SDK crashes if iosClientId does not match the URL scheme of this build.
  const iosClientId = Constants.expoConfig?.extra?.googleIosClientId as string | undefined;
  GoogleSignin.configure({ webClientId, iosClientId });
  await GoogleSignin.hasPlayServices();
  // Without this, Android reuses the last account and its cached token instead of asking.
  await GoogleSignin.signOut();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  if (!response.data.idToken) throw new Error('Google returned no idToken; check webClientId');
  return response.data.idToken;
}

export function createGoogleSignInButton(
  loadClientIds: () => Promise<GoogleClientIds>,
): ComponentType<GoogleSignInButtonProps> {
  return function GoogleSignInButton({ isBusy, onIdToken, onError }) {
    function handlePress(): void {
      loadClientIds()
        .then(requestIdToken)
        .then((idToken) => {
          if (idToken) onIdToken(idToken);
        }, onError);
    }
    return (
      <GoogleSigninButton
        accessible
        role="button"
        aria-label="Sign in with Google"
        size={GoogleSigninButton.Size.Wide}
        color={GoogleSigninButton.Color.Light}
        style={{ alignSelf: 'center', maxWidth: '100%' }}
        disabled={isBusy}
        onPress={handlePress}
      />
    );
  };
}
