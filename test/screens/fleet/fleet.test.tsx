import { PROFILE_ID } from '@drone-pilot/domain/profile/profile';
import { saveRecord } from '@drone-pilot/local-store/records/record-repository';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildDrone, buildLog, buildProfile } from '../../support/builders/record-builders';
import { addRecords } from '../../support/test-store';
import { launchApp } from '../launch-app';
import { listSavedEntries } from '../logbook/logbook-fixtures';
import { createSignedInDevice } from '../test-account';
import { answerAlertsWith, fillField, pressButton, pressControl, saveForm } from '../user-actions';

/** Opens a fleet of one drone, "Work quad", with one entry for each of `entryOverridesList`. */
async function launchFleet(droneOverrides = {}, entryOverridesList = []) {
  const device = await createSignedInDevice(async ({ store }) => {
    const [droneId] = await addRecords(store, 'drone', [buildDrone(droneOverrides)]);
    const entries = entryOverridesList.map((overrides) => buildLog({ droneId, ...overrides }));
    await addRecords(store, 'log', entries);
  });
  launchApp(device, '/fleet');
  return device;
}

async function openDroneForm() {
  await pressButton(/^Work quad/);
  await pressButton('Edit drone');
}

async function returnToFleet() {
  await screen.findByRole('button', { name: 'Log service' });
  act(router.back);
}

it('fills in the figures of a suggested model', async () => {
  await launchFleet();
  await pressButton('Add drone');
  await fillField('Model', 'mavic 3 e');

  await pressControl('radio', 'DJI Mavic 3 Enterprise');

  expect(screen.getByLabelText('Weight (g)')).toHaveDisplayValue('915');
  expect(screen.getByLabelText('Wind limit (kt)')).toHaveDisplayValue('23');
});

it("shows a recreational pilot's wind limit in mph, as typed", async () => {
  const device = await createSignedInDevice(async ({ store }) => {
    await saveRecord(store, 'profile', PROFILE_ID, buildProfile({ pilotCategory: 'recreational' }));
    await addRecords(store, 'drone', [buildDrone()]);
  });
  launchApp(device, '/fleet');
  await openDroneForm();
  await fillField('Wind limit (mph)', '27');

  await saveForm();

  expect(await screen.findByText('27 mph')).toBeOnTheScreen();
});

it('adds a drone', async () => {
  await launchFleet();
  await pressButton('Add drone');
  await fillField('Nickname', 'Survey wing');
  await fillField('Model', 'eBee X');
  await pressControl('radio', 'Fixed-wing');
  await fillField('Weight (g)', '1,600');

  await saveForm();

  expect(await screen.findByRole('button', { name: /^Survey wing/ })).toHaveTextContent(
    /eBee X · Fixed-wing/,
  );
});

it('rejects a drone without a nickname', async () => {
  await launchFleet();
  await openDroneForm();
  await fillField('Nickname', ' ');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a nickname.');
});

it('edits a drone', async () => {
  await launchFleet();
  await openDroneForm();
  await fillField('Nickname', 'Spare quad');

  await saveForm();

  await returnToFleet();
  expect(await screen.findByText('Spare quad')).toBeOnTheScreen();
  expect(screen.queryByText('Work quad')).not.toBeOnTheScreen();
});

it.each([
  ['Retire drone', 'Retired', false],
  ['Restore to service', 'In service', true],
])('"%s" moves the drone to the section %s', async (buttonLabel, expectedSection, retired) => {
  await launchFleet({ retired });
  await openDroneForm();

  await pressButton(buttonLabel);

  await returnToFleet();
  expect(await screen.findByRole('heading', { name: expectedSection })).toBeOnTheScreen();
});

it('only saves after Retire failed on a field', async () => {
  await launchFleet();
  await openDroneForm();
  await fillField('Nickname', '');
  await pressButton('Retire drone');
  await screen.findByRole('alert');
  await fillField('Nickname', 'Spare quad');

  await saveForm();

  await returnToFleet();
  await screen.findByText('Spare quad');
  expect(screen.getByRole('heading', { name: 'In service' })).toBeOnTheScreen();
});

it('drops the link to a fleet drone when another model is typed', async () => {
  const device = await createSignedInDevice(({ store }) =>
    addRecords(store, 'drone', [buildDrone()]),
  );
  launchApp(device, '/logbook');
  await pressButton('Log a flight');
  await fillField('Total flight time', '30');
  await pressControl('radio', 'Work quad');

  await fillField('Drone model', 'Mini 4');
  await saveForm();

  expect(await listSavedEntries(device)).toMatchObject([{ droneId: null, droneModel: 'Mini 4' }]);
});

it('hides a retired drone from a new entry', async () => {
  const drones = [buildDrone(), buildDrone({ nickname: 'Old quad', retired: true })];
  launchApp(
    await createSignedInDevice(({ store }) => addRecords(store, 'drone', drones)),
    '/log-entry',
  );

  await screen.findByRole('radio', { name: 'Work quad' });

  expect(screen.queryByRole('radio', { name: 'Old quad' })).not.toBeOnTheScreen();
});

it('keeps the aircraft details on the entries of a deleted drone', async () => {
  answerAlertsWith('Delete');
  const aircraftDetails = { droneModel: 'Mavic 3', registration: 'FA3TEST001' };
  const device = await launchFleet({}, [aircraftDetails]);
  await openDroneForm();

  await pressButton('Delete drone');

  await screen.findByText('No drones yet');
  expect(await listSavedEntries(device)).toMatchObject([aircraftDetails]);
});

it('shows the hours, flights and last flight of a drone', async () => {
  await launchFleet({}, [
    { date: '2024-05-20', totalMinutes: 60, flightCount: 3 },
    { date: '2024-03-07', totalMinutes: 30 },
  ]);

  expect(await screen.findByText('1.5 h · 4 flights')).toBeOnTheScreen();
  expect(screen.getByText('Last flight May 20, 2024')).toBeOnTheScreen();
});
