import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createGoogleSignInButton } from './google-sign-in';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
  GoogleSigninButton: { ...jest.requireActual('react-native').Pressable, Size: {}, Color: {} },
}));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { googleIosClientId: 'build-ios-client' } },
}));

const SERVER_CLIENT_IDS = { webClientId: 'server-web-client', iosClientId: 'server-ios-client' };

async function pressSignIn(googleResponse) {
  GoogleSignin.signIn.mockResolvedValue(googleResponse);
  const GoogleSignInButton = createGoogleSignInButton(async () => SERVER_CLIENT_IDS);
  const calls = [];
  render(
    <GoogleSignInButton
      isBusy={false}
      onIdToken={(idToken) => calls.push(idToken)}
      onError={() => calls.push('error')}
    />,
  );
  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Sign in with Google' })),
  );
  return calls;
}

it.each([
  [
    'the ID token of a successful sign-in',
    { type: 'success', data: { idToken: 'token' } },
    ['token'],
  ],
  [
    'an error for a sign-in without an ID token',
    { type: 'success', data: { idToken: null } },
    ['error'],
  ],
  ['nothing for a canceled sign-in', { type: 'cancelled', data: null }, []],
])('reports %s', async (_title, googleResponse, expectedCalls) => {
  expect(await pressSignIn(googleResponse)).toEqual(expectedCalls);
});

it('configures the SDK with the web client ID of the server and the iOS client ID of the build', async () => {
  await pressSignIn({ type: 'cancelled', data: null });
  expect(GoogleSignin.configure).toHaveBeenCalledWith({
    webClientId: 'server-web-client',
    iosClientId: 'build-ios-client',
  });
});
