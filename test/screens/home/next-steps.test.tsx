import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { runSignedIn } from '../account/account-fixtures';
import { launchApp, relaunchApp } from '../launch-app';
import { createTestDevice } from '../test-device';
import { pressButton } from '../user-actions';

async function launchNewAccount() {
  const device = createTestDevice();
  await runSignedIn(device, randomUUID(), async () => {});
  launchApp(device);
  await screen.findByLabelText('Display name');
  await pressButton('Save');
  return device;
}

it.each([/^Add your drone/, /^Import your logbook/])('offers a new account %s', async (name) => {
  await launchNewAccount();

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('does not offer hidden steps again after a restart', async () => {
  const device = await launchNewAccount();
  await pressButton('Hide next steps');
  await waitFor(() => expect(screen.queryAllByText('Next steps').length).toBe(0));

  relaunchApp(device);

  await screen.findByLabelText('Flight 0.0 hours');
  expect(screen.queryByText('Next steps')).toBeNull();
});
