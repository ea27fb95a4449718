import { countUnsyncedChanges } from '@drone-pilot/local-store/sync/pending-changes';
import { screen, waitFor } from '@testing-library/react-native';
import { launchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import { answerAlertsWith, fillField, pressButton, signInAs } from '../user-actions';
import { addFlight, invalidateToken } from './account-fixtures';

async function launchWithExpiredSignIn(path = '/sign-in-again') {
  const device = await createSignedInDevice();
  await invalidateToken(device);
  await addFlight(device.store, 'Pending field');
  launchApp(device, path);
  return device;
}

it('returns to Home after a sign-in', async () => {
  const device = await launchWithExpiredSignIn();
  await signInAs(device.accountName);
  expect(await screen.findByRole('button', { name: 'Start checklist' })).toBeOnTheScreen();
});

it('pushes the entries that were saved while the token was invalid', async () => {
  const device = await launchWithExpiredSignIn();
  await signInAs(device.accountName);
  await waitFor(async () =>
    expect(await countUnsyncedChanges(device.store)).toMatchObject({ pendingCount: 0 }),
  );
});

it('reloads a screen whose request failed while the token was invalid', async () => {
  const device = await launchWithExpiredSignIn('/company');
  await pressButton('Sign in again');

  await signInAs(device.accountName);

  expect(await screen.findByText('Fly as a team')).toBeOnTheScreen();
});

it('keeps the stored account when the pilot chooses a different Google account', async () => {
  const device = await launchWithExpiredSignIn();
  const expectedAccount = device.storedItems.get('account');

  await signInAs('Different pilot');
  await screen.findByText(/^That's a different Google account/);

  expect(device.storedItems.get('account')).toBe(expectedAccount);
});

it('leads from a refused support message to the sign-in button', async () => {
  answerAlertsWith('Sign in again');
  await launchWithExpiredSignIn('/contact-support');
  await fillField('Subject', 'Import');
  await fillField('Message', 'Which formats work?');

  await pressButton('Send');

  expect(await screen.findByRole('button', { name: 'Sign in with Google' })).toBeOnTheScreen();
});
