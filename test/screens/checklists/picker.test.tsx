import { listRunsInProgress } from '@drone-pilot/local-store/repositories/run-repository';
import { screen, waitFor } from '@testing-library/react-native';
import { buildDrone, buildLog } from '../../support/builders/record-builders';
import { addRecords } from '../../support/test-store';
import { launchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import { fillField, pressButton, pressControl } from '../user-actions';

it('selects the aircraft type of the picked fleet drone', async () => {
  const drones = [buildDrone(), buildDrone({ nickname: 'Tiltrotor', type: 'vtol' })];
  launchApp(
    await createSignedInDevice(({ store }) => addRecords(store, 'drone', drones)),
    '/checklist',
  );

  await pressControl('radio', /^Tiltrotor/);

  expect(screen.getByRole('radio', { name: /^VTOL hybrid/ })).toBeChecked();
});

it.each([
  ['Multirotor', true],
  ['Not in my fleet', false],
])(
  'after pressing %j, the fleet multirotor is selected: %s',
  async (optionName, isDroneSelected) => {
    const device = await createSignedInDevice(({ store }) =>
      addRecords(store, 'drone', [buildDrone()]),
    );
    launchApp(device, '/checklist');
    await screen.findByText('Work quad');

    await pressControl('radio', new RegExp(`^${optionName}`));

    expect(
      screen.getByRole('radio', { name: /^Work quad/, checked: isDroneSelected }),
    ).toBeOnTheScreen();
  },
);

it('hides a retired drone from the picker', async () => {
  const drones = [buildDrone(), buildDrone({ nickname: 'Old quad', retired: true })];
  launchApp(
    await createSignedInDevice(({ store }) => addRecords(store, 'drone', drones)),
    '/checklist',
  );

  await screen.findByText('Work quad');

  expect(screen.queryByText('Old quad')).not.toBeOnTheScreen();
});

it('preselects the last drone flown', async () => {
  const device = await createSignedInDevice();
  const [firstId, secondId] = await addRecords(device.store, 'drone', [
    buildDrone({ nickname: 'Alpha' }),
    buildDrone({ nickname: 'Bravo' }),
  ]);
  await addRecords(device.store, 'log', [
    buildLog({ droneId: secondId, date: '2026-03-08' }),
    buildLog({ droneId: firstId, date: '2026-03-07' }),
  ]);

  launchApp(device, '/checklist');

  expect(await screen.findByRole('radio', { name: /^Bravo/, checked: true })).toBeOnTheScreen();
});

it('records an aircraft that is typed in', async () => {
  const device = await createSignedInDevice();
  launchApp(device, '/checklist');
  await fillField('Drone model', 'Matrice 350');
  await fillField('Registration', 'FA3RENTAL1');

  await pressButton('Start Multirotor checklist');

  await waitFor(async () =>
    expect(await listRunsInProgress(device.store)).toMatchObject([
      { droneId: null, droneModel: 'Matrice 350', registration: 'FA3RENTAL1' },
    ]),
  );
});
