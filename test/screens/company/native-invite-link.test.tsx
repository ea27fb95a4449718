import { setLaunchUrl } from './native-linking-mock';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { launchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import { createTestDevice } from '../test-device';
import { createCompany } from './company-accounts';

function launchAppFromUrl(device, url: string) {
  setLaunchUrl(url);
  launchApp(device, null);
}

let company, invitePath;
beforeAll(async () => {
  company = await createCompany();
  invitePath = await company.createInvitePath();
});

describe.each([
  ['an https link', 'https://app.example.com'],
  ["a link with the app's scheme", 'dronepilot:/'],
])('%s', (_title, urlPrefix) => {
  it('opens the invite at launch', async () => {
    launchAppFromUrl(await createSignedInDevice(), urlPrefix + invitePath);
    expect(await screen.findByRole('heading', { name: company.name })).toBeOnTheScreen();
  });

  it('offers sign-in at launch without an account', async () => {
    launchAppFromUrl(createTestDevice(), urlPrefix + invitePath);
    expect(await screen.findByRole('button', { name: 'Continue to sign-in' })).toBeOnTheScreen();
  });

  it('opens the invite while the app is running', async () => {
    launchAppFromUrl(await createSignedInDevice(), 'dronepilot://settings');
    await screen.findByRole('button', { name: 'Edit profile' });

    act(() => DeviceEventEmitter.emit('url', { url: urlPrefix + invitePath }));

    expect(await screen.findByRole('heading', { name: company.name })).toBeOnTheScreen();
  });
});
