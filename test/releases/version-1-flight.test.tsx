import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, relaunchApp } from '../screens/launch-app';
import { completeRun } from '../screens/run-actions';
import { createSignedInDevice } from '../screens/test-account';
import { createTestDevice } from '../screens/test-device';
import { fillField, pressButton, saveForm, signInAs } from '../screens/user-actions';
import { openFixtureConnection } from './version-1';

/** Launches the app on the database of version 1, and logs the flight that its timer holds. */
async function launchUpgradedDevice() {
  const device = await createSignedInDevice();
  const [databaseName] = device.databases.keys();
  const connection = await openFixtureConnection('device.sql');
  device.databases.set(databaseName, connection);
  launchApp(device);
  await pressButton('Finish and log');
  await saveForm();
  return { ...device, connection };
}

async function waitForPush({ connection }) {
  const pendingQuery = "select id from logs where sync_status = 'pending'";
  await waitFor(async () =>
    expect(await connection.executeStatement(pendingQuery, [])).toHaveLength(0),
  );
}

it('takes a run of version 1 through the timer and the log to a second device', async () => {
  const device = await launchUpgradedDevice();
  await pressButton(/^Multirotor checklist/);
  // The stored run has a failed item, so only its recheck is a Go.
  await completeRun();
  await pressButton('Recheck');
  await completeRun();
  await pressButton('Start timer');
  await pressButton('Take off');
  await screen.findByText('In flight');
  device.clock.advanceTime(17 * MINUTE_MS);
  await pressButton('Land');
  await pressButton('Finish and log');
  await fillField('Location', 'North field');
  await saveForm();
  await screen.findByText('In your logbook');
  await waitForPush(device);

  relaunchApp(createTestDevice());
  await signInAs(device.accountName);
  await pressButton(/^North field/);
  await pressButton(/^Multirotor checklist/);

  expect(await screen.findByRole('heading', { name: 'Go' })).toBeOnTheScreen();
});
