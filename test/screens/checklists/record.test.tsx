import { completeRun } from '@drone-pilot/domain/checklists/run-transitions';
import { getLocalDate } from '@drone-pilot/domain/values/time';
import { listRecentLogs } from '@drone-pilot/local-store/repositories/log-repository';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { buildAnsweredRun } from '../../support/builders/record-builders';
import { addRecords } from '../../support/test-store';
import { launchApp } from '../launch-app';
import { completeRun as completeRunOnScreen } from '../run-actions';
import { fillField, pressButton, saveForm } from '../user-actions';
import { buildCurrentRun, createDeviceWithRun } from './run-device';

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

it('names an unresolved restriction in the result of a Go', async () => {
  const [runId] = await addRecords(device.store, 'run', [buildCurrentRun()]);
  device.location.permission = 'granted';
  launchApp(device, `/runs/${runId}`);
  await screen.findByText(/^Authorization needed/);

  await completeRunOnScreen();

  expect(
    within(screen.getByLabelText('Result')).getByText(/^Authorization needed/),
  ).toBeOnTheScreen();
});

it('finds a past run by its site', async () => {
  await addRecords(device.store, 'run', [{ ...noGoRun, siteName: 'Pier 70' }]);
  launchApp(device, '/runs');
  await screen.findByText(/^Pier 70/);

  await fillField('Search checklists', 'pier');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: /^Multirotor checklist/ })).toHaveTextContent(
      /Pier 70/,
    ),
  );
});

describe('after its flight is logged', () => {
  beforeEach(async () => {
    launchApp(device, device.runPath);
    await pressButton('Log this flight');
    await fillField('Location', 'North field');
    await fillField('Total flight time', '20');
    await saveForm();
    await screen.findByRole('button', { name: /^North field/ });
  });

  it('no longer offers to log it', () => {
    expect(screen.queryByLabelText('Log this flight')).not.toBeOnTheScreen();
  });

  it('shares the record with one tap', async () => {
    await pressButton('Share record');
    await waitFor(() => expect(device.services.documents.sharePdf).toHaveBeenCalled());
  });
});

describe('a recheck', () => {
  beforeEach(async () => {
    launchApp(device, device.runPath);
    await pressButton('Recheck');
  });

  it('says that its first item failed before', async () => {
    expect(await screen.findByText('This failed before.')).toBeOnTheScreen();
  });

  it('links to the No-go record, which links back', async () => {
    await completeRunOnScreen();

    await pressButton(/^Multirotor checklist/);

    expect(await screen.findByRole('heading', { name: 'Rechecked in' })).toBeOnTheScreen();
  });
});
