import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import { listBatteries } from '@drone-pilot/local-store/batteries/battery-repository';
import { saveRecord } from '@drone-pilot/local-store/records/record-repository';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildBattery,
  buildBatteryUse,
  getBatteryId,
} from '../../support/builders/battery-builders';
import { buildDrone, buildLog } from '../../support/builders/record-builders';
import { launchApp } from '../launch-app';
import { launchWithEntries, listSavedEntries } from '../logbook/logbook-fixtures';
import { createSignedInDevice } from '../test-account';
import { fillField, pressButton, pressControl, saveForm } from '../user-actions';

const DRONE_ID = '11111111-1111-4111-8111-111111111111';
const OTHER_DRONE_ID = '22222222-2222-4222-8222-222222222222';
const ENTRY_ID = '33333333-3333-4333-8333-333333333333';
const ENTRY_PATH = `/log-entry?id=${ENTRY_ID}`;

/** The account has one drone, one entry and Pack 1 to Pack 3. `firstBattery` overrides Pack 1. */
async function launchWithBatteries(path, { entry = {}, firstBattery = {} } = {}) {
  const device = await createSignedInDevice(async ({ store }) => {
    await saveRecord(store, 'drone', DRONE_ID, buildDrone());
    await saveRecord(store, 'log', ENTRY_ID, buildLog({ droneId: DRONE_ID, ...entry }));
    for (const [index, overrides] of [
      firstBattery,
      { name: 'Pack 2' },
      { name: 'Pack 3' },
    ].entries()) {
      await saveRecord(store, 'battery', getBatteryId(index + 1), buildBattery(overrides));
    }
  });
  launchApp(device, path);
  return device;
}

async function landAfter(device, durationMinutes) {
  await screen.findByText('Battery of this flight');
  device.clock.advanceTime(durationMinutes * MINUTE_MS);
  await pressButton('Land');
  await screen.findByText('Battery for the next flight');
}

it('adds several batteries at once, offline', async () => {
  const device = await launchWithEntries([], '/batteries');
  device.setOnline(false);
  await pressButton('Add batteries');
  await fillField('Name', 'TB65');
  await fillField('How many', '3');

  await saveForm();

  expect((await listBatteries(device.store)).map(({ name }) => name)).toEqual([
    'TB65 1',
    'TB65 2',
    'TB65 3',
  ]);
});

it('shows the flights and the time of a battery', async () => {
  await launchWithBatteries('/batteries', { entry: { batteryUses: [buildBatteryUse(1)] } });

  expect(await screen.findByRole('button', { name: /Pack 1/ })).toHaveTextContent(
    /0\.5 h · 1 flightLast used Mar 7, 2026/,
  );
});

it('shows no battery field to a pilot without batteries', async () => {
  await launchWithEntries([{}]);
  await pressButton(/Test field/);

  await screen.findByText('Record an incident');

  expect(screen.queryByText('Batteries')).toBeNull();
});

it.each([{ retired: true }, { droneIds: [OTHER_DRONE_ID] }])(
  'does not offer a battery with %j',
  async (firstBattery) => {
    await launchWithBatteries(ENTRY_PATH, { firstBattery });

    await screen.findByRole('checkbox', { name: 'Pack 2' });

    expect(screen.queryByRole('checkbox', { name: 'Pack 1' })).toBeNull();
  },
);

it('saves the flights that the pilot gives each battery of an entry', async () => {
  const device = await launchWithBatteries(ENTRY_PATH, { entry: { flightCount: 2 } });
  await pressControl('checkbox', 'Pack 1');
  await pressControl('checkbox', 'Pack 2');
  await pressButton('One flight more on Pack 2');

  await saveForm();

  expect((await listSavedEntries(device))[0].batteryUses).toEqual([
    buildBatteryUse(1, 1, 15),
    buildBatteryUse(2, 2, 30),
  ]);
});

it('says that each battery of a single flight gets the full time', async () => {
  await launchWithBatteries(ENTRY_PATH, { entry: { batteryUses: [buildBatteryUse(1)] } });

  await pressControl('checkbox', 'Pack 2');

  expect(await screen.findByText(/each gets the full time/)).toBeOnTheScreen();
});

it('shows that a battery fits only a deleted drone', async () => {
  await launchWithBatteries(`/battery?id=${getBatteryId(1)}`, {
    firstBattery: { droneIds: [OTHER_DRONE_ID] },
  });

  expect(await screen.findByRole('checkbox', { name: 'Deleted drone' })).toBeChecked();
});

it('names a deleted battery on its entry', async () => {
  await launchWithBatteries(ENTRY_PATH, { entry: { batteryUses: [buildBatteryUse(9)] } });

  expect(await screen.findByRole('checkbox', { name: 'Pack 9' })).toBeChecked();
});

it('warns when a battery at its limit is chosen', async () => {
  await launchWithBatteries('/flight-timer', {
    firstBattery: { startingCycleCount: 200, usageLimit: 200 },
  });

  await pressControl('checkbox', 'Pack 1');

  expect(await screen.findByText(/Reached your limit of 200/)).toBeOnTheScreen();
});

it("suggests the battery after that of the drone's last entry", async () => {
  await launchWithBatteries('/flight-timer', { entry: { batteryUses: [buildBatteryUse(2)] } });

  expect(await screen.findByRole('button', { name: /next.*Pack 3/ })).toBeOnTheScreen();
});

it('keeps a battery that is tapped right after the first takeoff', async () => {
  await launchWithBatteries('/flight-timer');
  const chip = await screen.findByRole('checkbox', { name: 'Pack 2' });

  fireEvent.press(screen.getByRole('button', { name: 'Take off' }));
  fireEvent.press(chip);

  await screen.findByText('Battery of this flight');
  expect(await screen.findByRole('checkbox', { name: 'Pack 2' })).toBeChecked();
});

it('credits each timed flight to its battery', async () => {
  const device = await launchWithBatteries('/flight-timer');
  await pressControl('checkbox', 'Pack 1');
  await pressButton('Take off');
  await landAfter(device, 12);
  await pressButton('Take off');
  await pressButton(/next.*Pack 2/);
  await landAfter(device, 18);

  await pressButton('Finish and log');
  await saveForm();

  expect((await listSavedEntries(device))[0].batteryUses).toEqual([
    buildBatteryUse(1, 1, 12),
    buildBatteryUse(2, 1, 18),
  ]);
});

it("puts a drone's batteries in the PDF of its page", async () => {
  const { services } = await launchWithBatteries(`/aircraft?id=${DRONE_ID}`);
  await screen.findByRole('button', { name: /Pack 3/ });

  await pressButton('Share as PDF');

  await waitFor(() => expect(services.documents.sharePdf.mock.lastCall?.[1]).toContain('Pack 3'));
});
