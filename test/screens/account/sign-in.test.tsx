import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { launchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import { createTestDevice } from '../test-device';
import { answerAlertsWith, fillField, pressButton, signInAs } from '../user-actions';
import { createDeviceWithFlight } from './account-fixtures';

const FAILURE_MESSAGE = 'Sign-in failed, try again';

describe('Sign-in', () => {
  it('takes a returning pilot to Home', async () => {
    const { accountName } = await createSignedInDevice();
    launchApp(createTestDevice());
    await signInAs(accountName);
    expect(await screen.findByRole('button', { name: 'Start checklist' })).toBeOnTheScreen();
  });

  it('shows the failure message for an invalid ID token', async () => {
    launchApp(createTestDevice());
    await signInAs('');
    expect(await screen.findByRole('alert')).toHaveTextContent(FAILURE_MESSAGE);
  });

  it('says that it needs a signal while offline', async () => {
    const device = createTestDevice();
    device.setOnline(false);

    launchApp(device);

    expect(await screen.findByText(/^You're offline. Signing in needs/)).toBeOnTheScreen();
  });

  it('succeeds on a retry after a network failure', async () => {
    const device = createTestDevice();
    device.setOnline(false);
    launchApp(device);
    await signInAs(randomUUID());
    await screen.findByText(FAILURE_MESSAGE);
    device.setOnline(true);

    await pressButton('Retry');
    await signInAs(randomUUID());

    expect(await screen.findByLabelText('Display name')).toBeOnTheScreen();
  });
});

describe('Profile setup', () => {
  async function openProfileSetup() {
    const accountName = `Pilot ${randomUUID()}`;
    launchApp(createTestDevice());
    await signInAs(accountName);
    return accountName;
  }

  it("prefills the Google account's name", async () => {
    const accountName = await openProfileSetup();
    expect(await screen.findByLabelText('Display name')).toHaveDisplayValue(accountName);
  });

  it('requires a display name', async () => {
    await openProfileSetup();
    await fillField('Display name', ' ');
    await pressButton('Save');
    expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  });

  it('leads to Home after Save', async () => {
    await openProfileSetup();
    await pressButton('Save');
    expect(await screen.findByRole('button', { name: 'Start checklist' })).toBeOnTheScreen();
  });

  it('lets a pilot who chose the wrong account sign out', async () => {
    answerAlertsWith('Sign out');
    await openProfileSetup();
    await pressButton(/^Sign out/);
    expect(await screen.findByRole('button', { name: 'Sign in with Google' })).toBeOnTheScreen();
  });
});

it('opens the logbook on a cold start with no network', async () => {
  const device = await createDeviceWithFlight();
  device.setOnline(false);
  launchApp(device, '/logbook');
  expect(await screen.findByText('Synced field')).toBeOnTheScreen();
});
