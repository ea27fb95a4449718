import { completeRun } from '@drone-pilot/domain/checklists/run-transitions';
import { DAY_MS, MINUTE_MS } from '@drone-pilot/domain/values/time';
import { listDraftKeys } from '@drone-pilot/local-store/repositories/draft-repository';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAnsweredRun } from '../../support/builders/record-builders';
import { addRecords } from '../../support/test-store';
import { launchApp, relaunchApp } from '../launch-app';
import { launchWithEntries, listSavedEntries } from '../logbook/logbook-fixtures';
import { createSignedInDevice } from '../test-account';
import { answerAlertsWith, fillField, pressButton, pressControl, saveForm } from '../user-actions';

async function startFlight() {
  await pressButton('Take off');
  await screen.findByText('In flight');
}

async function timeFlight(device, durationMinutes) {
  await startFlight();
  device.clock.advanceTime(durationMinutes * MINUTE_MS);
  await pressButton('Land');
  await screen.findByText('On the ground');
}

async function saveTimedFlights() {
  await pressButton('Finish and log');
  await saveForm();
}

async function createDeviceWithGoRun() {
  let runId;
  const device = await createSignedInDevice(async ({ store }) => {
    const run = completeRun(buildAnsweredRun(), store.clock.getCurrentTime());
    [runId] = await addRecords(store, 'run', [{ ...run, siteName: 'Bridge' }]);
  });
  return { device, runId };
}

it('logs two timed flights as one entry without typing', async () => {
  const device = await launchWithEntries([], '/');
  await timeFlight(device, 12);
  device.clock.advanceTime(5 * MINUTE_MS);
  await timeFlight(device, 18);

  await saveTimedFlights();

  expect(await listSavedEntries(device)).toMatchObject([
    { flightCount: 2, totalMinutes: 30, remotePicMinutes: 30 },
  ]);
});

it('leaves no draft after the entry is saved', async () => {
  const device = await launchWithEntries([], '/');
  await timeFlight(device, 12);

  await saveTimedFlights();

  expect(await listDraftKeys(device.store)).toEqual([]);
});

it('keeps counting while the app is killed', async () => {
  const device = await launchWithEntries([], '/');
  await startFlight();
  device.clock.advanceTime(21 * MINUTE_MS);

  relaunchApp(device);

  expect(await screen.findByRole('timer')).toHaveTextContent('0:21:00');
});

it('keeps text that was typed between two flights', async () => {
  const device = await launchWithEntries([], '/');
  await timeFlight(device, 10);
  await pressButton('Finish and log');
  await fillField('Location', 'Quarry');
  await pressButton('Close');
  await timeFlight(device, 15);

  await saveTimedFlights();

  expect(await listSavedEntries(device)).toMatchObject([
    { locationName: 'Quarry', totalMinutes: 25 },
  ]);
});

it('does not add a flight to the entry of an earlier day', async () => {
  const device = await launchWithEntries([], '/');
  await timeFlight(device, 10);
  device.clock.advanceTime(2 * DAY_MS);

  relaunchApp(device);

  await screen.findByText(/^These flights are from an earlier day/);
  expect(screen.queryByRole('button', { name: 'Take off' })).not.toBeOnTheScreen();
});

it('does not add a flight to an entry that was landed two days late', async () => {
  const device = await launchWithEntries([], '/');
  await timeFlight(device, (2 * DAY_MS) / MINUTE_MS);

  relaunchApp(device);

  await screen.findByText(/^These flights are from an earlier day/);
  expect(screen.queryByRole('button', { name: 'Take off' })).not.toBeOnTheScreen();
});

describe('the second tap of a double tap', () => {
  it.each(['Take off', 'Finish and log'])('on Land cannot press %s', async (name) => {
    const device = await launchWithEntries([], '/flight-timer');
    await startFlight();
    device.clock.advanceTime(10 * MINUTE_MS);

    await pressButton('Land');

    expect(await screen.findByRole('button', { name, disabled: true })).toBeOnTheScreen();
  });

  it('on Take off cannot press Land', async () => {
    await launchWithEntries([], '/');

    await pressButton('Take off');

    expect(await screen.findByRole('button', { name: 'Land', disabled: true })).toBeOnTheScreen();
  });
});

it('discards timed flights after confirmation', async () => {
  answerAlertsWith('Discard');
  const device = await launchWithEntries([], '/flight-timer');
  await timeFlight(device, 10);

  await pressButton('Discard timed flights');

  await waitFor(async () => expect(await listDraftKeys(device.store)).toEqual([]));
});

it('takes the site from the run that the timer was opened for', async () => {
  const { device, runId } = await createDeviceWithGoRun();
  launchApp(device, `/runs/${runId}`);
  await pressButton('Start timer');
  await timeFlight(device, 10);

  await saveTimedFlights();

  expect(await listSavedEntries(device)).toMatchObject([{ locationName: 'Bridge' }]);
});

it('opens the timed flights from "Log this flight" on their run', async () => {
  const { device, runId } = await createDeviceWithGoRun();
  launchApp(device);
  await timeFlight(device, 10);
  relaunchApp(device, `/runs/${runId}`);

  await pressButton('Log this flight');

  expect(await screen.findByLabelText('Total flight time')).toHaveDisplayValue('10');
});

describe('battery swap check', () => {
  it("is recorded in the entry that links to the day's run", async () => {
    const { device, runId } = await createDeviceWithGoRun();
    launchApp(device);
    await timeFlight(device, 10);
    await pressButton('Battery swap check');
    for (const passButton of await screen.findAllByLabelText(/^Pass: /))
      fireEvent.press(passButton);
    await screen.findByText('Battery swap check passed.');

    await saveTimedFlights();

    expect(await listSavedEntries(device)).toMatchObject([
      { checklistRunId: runId, notes: expect.stringMatching(/after flight 1, .*: passed$/) },
    ]);
  });

  it('shows a failure on Home', async () => {
    await timeFlight(await launchWithEntries([], '/'), 10);
    await pressButton('Battery swap check');

    await pressControl('radio', /^Fail: Fresh battery/);
    await pressButton('Close');

    expect(await screen.findByText(/^Battery swap check failed/)).toBeOnTheScreen();
  });
});
