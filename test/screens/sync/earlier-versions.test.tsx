import { deleteRecord, saveRecord } from '@drone-pilot/local-store/records/record-repository';
import { screen } from '@testing-library/react-native';
import { buildLog } from '../../support/builders/record-builders';
import { addRecords } from '../../support/test-store';
import { launchApp, relaunchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import { answerAlertsWith, pressButton } from '../user-actions';

describe('Earlier versions', () => {
  beforeEach(async () => {
    const device = await createSignedInDevice(async ({ store }) => {
      const [id] = await addRecords(store, 'log', [buildLog({ totalMinutes: 90 })]);
      await saveRecord(store, 'log', id, buildLog({ totalMinutes: 30 }));
    });
    device.setOnline(false);
    launchApp(device, '/logbook');
    await pressButton(/^Test field/);
  });

  it('shows how a version differs from the saved entry', async () => {
    expect(await screen.findByText('Total flight time: 1:30')).toBeOnTheScreen();
  });

  it('restores a version', async () => {
    answerAlertsWith('Restore');
    await pressButton(/^Restore the version/);
    expect(await screen.findByLabelText('Flight 1.5 hours')).toBeOnTheScreen();
  });
});

describe('Recently deleted', () => {
  it('restores offline an entry that was created and deleted offline', async () => {
    const device = await createSignedInDevice();
    device.setOnline(false);
    const [id] = await addRecords(device.store, 'log', [buildLog({ locationName: 'Quarry' })]);
    await deleteRecord(device.store, 'log', id);
    launchApp(device, '/recently-deleted');

    await pressButton(/^Restore Quarry/);
    await screen.findByText('The entry is back in your logbook.');
    relaunchApp(device, '/logbook');

    expect(await screen.findByRole('button', { name: /^Quarry/ })).toBeOnTheScreen();
  });

  it('has an empty state', async () => {
    launchApp(await createSignedInDevice(), '/recently-deleted');
    expect(await screen.findByText('No recently deleted entries')).toBeOnTheScreen();
  });
});
