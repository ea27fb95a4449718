import { resetSyncState } from '@drone-pilot/local-store/sync/sync-checkpoint';
import { screen, waitFor } from '@testing-library/react-native';
import { addFlight, createDeviceWithFlight, runSignedIn } from '../account/account-fixtures';
import { launchApp } from '../launch-app';
import { createTestDevice } from '../test-device';
import { answerAlertsWith, pressButton } from '../user-actions';

async function launchBeforeFirstDownload() {
  const device = await createDeviceWithFlight();
  await resetSyncState(device.store);
  device.setOnline(false);
  launchApp(device, '/logbook');
  return device.services.documents;
}

it('exports the stored flights if the pilot confirms', async () => {
  answerAlertsWith('Export anyway');
  const { shareCsv } = await launchBeforeFirstDownload();

  await pressButton('Export CSV');

  await waitFor(() => expect(shareCsv.mock.lastCall?.[1]).toContain('Synced field'));
});

it('exports nothing if the pilot cancels', async () => {
  const alertSpy = answerAlertsWith('Cancel');
  const { shareCsv } = await launchBeforeFirstDownload();

  await pressButton('Export CSV');
  await waitFor(() => expect(alertSpy).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Export CSV', disabled: false });

  expect(shareCsv).not.toHaveBeenCalled();
});

it('asks before it prints the logbook', async () => {
  const alertSpy = answerAlertsWith('Cancel');
  await launchBeforeFirstDownload();

  await pressButton('More actions');
  await pressButton(/^Print logbook/);

  await waitFor(() => expect(alertSpy.mock.lastCall?.[0]).toBe('Flights may be missing'));
});

it.each([
  ['Export logbook as CSV', '/delete-account', 'shareCsv'],
  ['Export all my data', '/delete-account', 'shareJson'],
  [/^Export all my data/, '/settings', 'shareJson'],
])('%s on %s includes a flight that another device just logged', async (name, path, methodName) => {
  const device = await createDeviceWithFlight();
  launchApp(device, path);
  await screen.findByRole('button', { name });
  await runSignedIn(createTestDevice(), device.accountName, async ({ store, syncScheduler }) => {
    await addFlight(store, 'Other device');
    await syncScheduler.requestSync();
  });

  await pressButton(name);

  const shareFile = device.services.documents[methodName];
  await waitFor(() => expect(shareFile.mock.lastCall?.[1]).toContain('Other device'));
});

it('says so if the sync before an export fails', async () => {
  const alertSpy = answerAlertsWith('Cancel');
  const device = await createDeviceWithFlight();
  device.setOnline(false);
  launchApp(device, '/logbook');

  await pressButton('Export CSV');

  await waitFor(() => expect(alertSpy.mock.lastCall?.[1]).toMatch(/^Couldn't sync just now/));
});
