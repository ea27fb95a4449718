import { completeRun } from '@drone-pilot/domain/checklists/run-transitions';
import { getLocalDate } from '@drone-pilot/domain/values/time';
import { listRecentLogs } from '@drone-pilot/local-store/repositories/log-repository';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAnsweredRun } from '../../support/builders/record-builders';
import { launchApp } from '../launch-app';
import { fillField, pressButton, saveForm } from '../user-actions';
import { createDeviceWithRun } from './run-device';

const completionTime = new Date();
const noGoRun = completeRun(
  {
    ...buildAnsweredRun({ payload: { result: 'fail' }, fatigue: { note: 'Slept badly' } }),
    droneModel: 'Mavic 3',
    registration: 'FA3TEST001',
  },
  completionTime,
);

let device;
beforeEach(async () => {
  device = await createDeviceWithRun(noGoRun);
});

it('opens a past run read-only', async () => {
  launchApp(device, '/runs');

  await pressButton(/^Multirotor checklist/);

  await screen.findByRole('heading', { name: 'Failed items' });
  expect(screen.queryAllByLabelText(/^Pass: /).length).toBe(0);
});

it('prefills the entry of "Log this flight"', async () => {
  launchApp(device, device.runPath);
  await pressButton('Log this flight');
  await fillField('Total flight time', '20');

  await saveForm();

  expect(await listRecentLogs(device.store, 1)).toMatchObject([
    {
      date: getLocalDate(completionTime),
      droneModel: 'Mavic 3',
      registration: 'FA3TEST001',
      certificateNumber: '4000001',
      operationType: 'part107',
      checklistRunId: device.runId,
    },
  ]);
});

it.each([false, true])(
  'shares the IMSAFE notes only if the switch is on (%s)',
  async (isSwitchOn) => {
    const { sharePdf } = device.services.documents;
    launchApp(device, device.runPath);
    fireEvent(await screen.findByLabelText('Include IMSAFE answers'), 'valueChange', isSwitchOn);

    await pressButton('Share record');

    await waitFor(() => expect(sharePdf).toHaveBeenCalled());
    expect(sharePdf.mock.calls[0][1].includes('Slept badly')).toBe(isSwitchOn);
  },
);

it('starts a recheck with the carried-over answers', async () => {
  launchApp(device, device.runPath);

  await pressButton('Recheck');

  expect(await screen.findByText('15 of 33')).toBeOnTheScreen();
});

it('does not offer to log a run that is opened from its log entry', async () => {
  launchApp(device, `/log-entry?runId=${device.runId}`);

  await pressButton(/^Multirotor checklist/);

  await screen.findByRole('heading', { name: 'No-go' });
  expect(screen.queryByRole('button', { name: 'Log this flight' })).not.toBeOnTheScreen();
});
