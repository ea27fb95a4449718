import { completeRun } from '@drone-pilot/domain/checklists/run-transitions';
import { jobSnapshotSchema } from '@drone-pilot/domain/jobs/job';
import { screen, waitFor } from '@testing-library/react-native';
import { buildJob } from '../../support/builders/job-builders';
import { buildAnsweredRun, buildLog } from '../../support/builders/record-builders';
import { addRecords } from '../../support/test-store';
import { runSignedIn } from '../account/account-fixtures';
import { createDeviceWithRun } from '../checklists/run-device';
import { launchApp } from '../launch-app';
import { createTestDevice } from '../test-device';
import { pressButton, pressControl } from '../user-actions';

let device;
beforeEach(async () => {
  const run = { ...buildAnsweredRun(), job: jobSnapshotSchema.parse(buildJob()) };
  device = await createDeviceWithRun(completeRun(run, new Date()));
});

async function waitForSharedDocument() {
  const { sharePdf } = device.services.documents;
  await waitFor(() => expect(sharePdf).toHaveBeenCalled());
  return sharePdf.mock.lastCall[1];
}

it('includes a flight that another device just logged', async () => {
  launchApp(device, device.runPath);
  await screen.findByRole('button', { name: 'Share report' });
  await runSignedIn(createTestDevice(), device.accountName, async ({ store, syncScheduler }) => {
    await addRecords(store, 'log', [buildLog({ checklistRunId: device.runId, flightCount: 7 })]);
    await syncScheduler.requestSync();
  });

  await pressButton('Share report');

  expect(await waitForSharedDocument()).toContain('7 flights');
});

it('shares the report offline with one tap', async () => {
  device.setOnline(false);
  launchApp(device, device.runPath);

  await pressButton('Share report');

  expect(await waitForSharedDocument()).toContain('Flight report');
});

it('appends the full record if both documents are selected', async () => {
  launchApp(device, device.runPath);
  await pressControl('radio', 'Both');

  await pressButton('Share both');

  expect(await waitForSharedDocument()).toMatch(/Flight report.*Pre-flight record/s);
});
