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

const CLIENT_IDS = { webClientId: 'web-client', iosClientId: 'ios-client' };

async function pressSignIn(googleResponse) {
  GoogleSignin.signIn.mockResolvedValue(googleResponse);
  const GoogleSignInButton = createGoogleSignInButton(async () => CLIENT_IDS);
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

it('configures the SDK with the client IDs of the server', async () => {
  await pressSignIn({ type: 'cancelled', data: null });
  expect(GoogleSignin.configure).toHaveBeenCalledWith(CLIENT_IDS);
});
