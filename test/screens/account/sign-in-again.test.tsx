import { countUnsyncedChanges } from '@drone-pilot/local-store/sync/pending-changes';
import { screen, waitFor } from '@testing-library/react-native';
import { launchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import { signInAs } from '../user-actions';
import { addFlight, invalidateToken } from './account-fixtures';

async function launchWithExpiredSignIn() {
  const device = await createSignedInDevice();
  await invalidateToken(device);
  await addFlight(device.store, 'Pending field');
  launchApp(device, '/sign-in-again');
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

it('keeps the stored account when the pilot chooses a different Google account', async () => {
  const device = await launchWithExpiredSignIn();
  const expectedAccount = device.storedItems.get('account');

  await signInAs('Different pilot');
  await screen.findByText(/^That's a different Google account/);

  expect(device.storedItems.get('account')).toBe(expectedAccount);
});
