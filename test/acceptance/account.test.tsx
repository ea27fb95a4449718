import { screen } from '@testing-library/react-native';
import {
  addFlight,
  confirmDeletion,
  createDeviceWithFlight,
  runSignedIn,
} from '../screens/account/account-fixtures';
import { launchApp, relaunchApp } from '../screens/launch-app';
import { createTestDevice, type TestDevice } from '../screens/test-device';
import { openTab, saveForm, signInAs } from '../screens/user-actions';

const DELETION_NOTICE = 'Your account and its data were deleted.';

async function deleteAccountOn(device: TestDevice) {
  launchApp(device, '/delete-account');
  await confirmDeletion();
  await screen.findByText(DELETION_NOTICE);
}

async function expectProfileSetupThenEmptyLogbook() {
  expect(await screen.findByLabelText('Remote pilot certificate number')).toHaveDisplayValue('');
  await saveForm();
  await openTab('Logbook');
  expect(await screen.findByText('No flights yet – tap + to log one')).toBeOnTheScreen();
}

it('acceptance check 12: after deleting the account and signing in again, the app is empty and asks for profile setup', async () => {
  const device = await createDeviceWithFlight();
  await deleteAccountOn(device);

  await signInAs(device.accountName);

  await expectProfileSetupThenEmptyLogbook();
});

it('acceptance check 12: the same holds on a second device that was offline during the deletion', async () => {
  const firstDevice = await createDeviceWithFlight();
  const secondDevice = createTestDevice();
  await runSignedIn(secondDevice, firstDevice.accountName, ({ store }) => {
    secondDevice.setOnline(false);
    return addFlight(store, 'Offline field');
  });
  await deleteAccountOn(firstDevice);
  relaunchApp(secondDevice, '/logbook');
  await screen.findByText('Offline field');

  secondDevice.setOnline(true);
  await screen.findByText(DELETION_NOTICE);
  await signInAs(firstDevice.accountName);

  await expectProfileSetupThenEmptyLogbook();
});
