import { listLogPage } from '@drone-pilot/local-store/repositories/log-repository';
import { countUnsyncedChanges } from '@drone-pilot/local-store/sync/pending-changes';
import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, relaunchApp } from '../screens/launch-app';
import { createSignedInDevice } from '../screens/test-account';
import { createTestDevice } from '../screens/test-device';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  saveForm,
  signInAs,
} from '../screens/user-actions';
import { buildDrone, buildLog } from '../support/builders/record-builders';
import { addRecords } from '../support/test-store';

it('acceptance check 1: a first flight of 30 minutes with PIC 30 totals Flight 0.5 and PIC 0.5', async () => {
  const device = createTestDevice();
  launchApp(device);
  await signInAs(`Pilot ${device.services.generateId()}`);
  await saveForm();
  await openTab('Logbook');
  await screen.findByText('No flights yet – tap + to log one');

  await pressButton('Log a flight');
  await fillField('Total flight time', '30');
  await fillField('PIC time', '30');
  await saveForm();

  expect(await screen.findByLabelText('Flight 0.5 hours')).toBeOnTheScreen();
  expect(screen.getByLabelText('PIC 0.5 hours')).toBeOnTheScreen();
});

it('acceptance check 2: the Simulator tab lists only the simulator entry', async () => {
  const entries = [
    buildLog({ locationName: 'Quarry' }),
    buildLog({ locationName: 'Desk', isSimulator: true, totalMinutes: 90 }),
  ];
  launchApp(
    await createSignedInDevice(({ store }) => addRecords(store, 'log', entries)),
    '/logbook',
  );

  await pressControl('tab', 'Simulator');

  expect(await screen.findByText('Desk')).toBeOnTheScreen();
  expect(screen.queryByText('Quarry')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Sim 1.5 hours')).toBeOnTheScreen();
});

it('acceptance check 3: the Multirotor chip limits the list and totals to multirotor entries', async () => {
  const entries = [
    buildLog({ locationName: 'Roof', droneType: 'multirotor', totalMinutes: 30 }),
    buildLog({ locationName: 'Farm', droneType: 'fixedWing', totalMinutes: 60 }),
  ];
  launchApp(
    await createSignedInDevice(({ store }) => addRecords(store, 'log', entries)),
    '/logbook',
  );

  await pressControl('checkbox', 'Multirotor');

  expect(await screen.findByLabelText('Flight 0.5 hours')).toBeOnTheScreen();
  expect(screen.getByText('Roof')).toBeOnTheScreen();
  expect(screen.queryByText('Farm')).not.toBeOnTheScreen();
});

it('acceptance check 4: PIC 40 with total 30 blocks the save with a field error', async () => {
  const device = await createSignedInDevice();
  launchApp(device, '/log-entry');
  await fillField('Total flight time', '30');
  await fillField('PIC time', '40');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    "PIC time can't be more than the total flight time.",
  );
  expect(await listLogPage(device.store, { filter: {}, isSimulator: false, limit: 1 })).toEqual([]);
});

it('acceptance check 5: picking a fleet drone fills model, type and registration', async () => {
  const drone = buildDrone({
    nickname: 'Survey wing',
    model: 'eBee X',
    type: 'fixedWing',
    registration: 'FA3TEST002',
  });
  launchApp(
    await createSignedInDevice(({ store }) => addRecords(store, 'drone', [drone])),
    '/log-entry',
  );

  await pressControl('radio', 'Survey wing');

  expect(screen.getByLabelText('Drone model')).toHaveDisplayValue('eBee X');
  expect(screen.getByRole('radio', { name: 'Fixed-wing' })).toBeChecked();
  expect(screen.getByLabelText('Registration')).toHaveDisplayValue('FA3TEST002');
});

it('acceptance check 10: an entry added in airplane mode appears on a second device after reconnecting', async () => {
  const firstDevice = await createSignedInDevice();
  firstDevice.setOnline(false);
  launchApp(firstDevice, '/log-entry');
  await fillField('Location', 'Remote canyon');
  await fillField('Total flight time', '30');
  await saveForm();

  firstDevice.setOnline(true);
  await waitFor(async () =>
    expect(await countUnsyncedChanges(firstDevice.store)).toMatchObject({ pendingCount: 0 }),
  );
  relaunchApp(createTestDevice());
  await signInAs(firstDevice.accountName);

  expect(await screen.findByText('Remote canyon')).toBeOnTheScreen();
});
