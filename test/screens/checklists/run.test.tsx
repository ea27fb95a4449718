import { DAY_MS } from '@drone-pilot/domain/values/time';
import { findRecord } from '@drone-pilot/local-store/records/record-repository';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildDrone, buildRun } from '../../support/builders/record-builders';
import { addRecords } from '../../support/test-store';
import { pushRecord } from '../company/company-accounts';
import { launchApp, relaunchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import {
  answerAlertsWith,
  fillField,
  pressButton,
  pressControl,
  returnToForeground,
  saveForm,
} from '../user-actions';
import { buildCurrentRun, createDeviceWithRun } from './run-device';

it('disables Complete while an item is unanswered', async () => {
  const device = await createDeviceWithRun(buildCurrentRun({ fatigue: { result: null } }));

  launchApp(device, device.runPath);

  expect(await screen.findByRole('button', { name: 'Complete' })).toBeDisabled();
});

it('asks for a mitigation at a risk score of 15', async () => {
  const device = await createDeviceWithRun(buildCurrentRun());
  launchApp(device, device.runPath);
  await pressButton(/^Rate the worst hazard/);
  await pressControl('radio', /^Severity 5, likelihood 3/);

  await pressControl('radio', /^Pass: The remaining risk/);

  expect(screen.getByLabelText('Mitigation')).toBeOnTheScreen();
});

it('answers one item on a double tap', async () => {
  const device = await createDeviceWithRun(buildRun());
  launchApp(device, device.runPath);
  const passButton = await screen.findByLabelText(/^Pass: /);

  fireEvent.press(passButton);
  fireEvent.press(passButton);

  expect(screen.getByText('1 of 33')).toBeOnTheScreen();
});

it('reads nothing for the hidden tabs after an answer', async () => {
  const device = await createDeviceWithRun(buildRun());
  const [connection] = device.databases.values();
  const statementSpy = jest.spyOn(connection, 'executeStatement');
  launchApp(device, '/checklist');
  await pressButton(/^Multirotor checklist/);
  await screen.findByText('0 of 33');
  statementSpy.mockClear();

  await act(async () => fireEvent.press(screen.getByLabelText(/^Pass: /)));
  await waitFor(() => expect(statementSpy).toHaveBeenCalledWith('commit', []));

  expect(statementSpy.mock.calls.join()).not.toContain('"completed_at" is null');
});

it('changes the answer of an answered item', async () => {
  const device = await createDeviceWithRun(buildCurrentRun());
  launchApp(device, device.runPath);
  await pressButton(/^Propellers/);

  await pressControl('radio', /^Fail: Propellers/);

  expect(screen.getByText('1 failed')).toBeOnTheScreen();
});

it('skips the crew-only items after "Flying solo"', async () => {
  const device = await createDeviceWithRun(buildRun());
  launchApp(device, device.runPath);
  await pressButton(/^Remote PIC named/);

  await pressButton('Flying solo');

  expect(screen.getByLabelText(/^Pass: Emergency and contingency/)).toBeOnTheScreen();
});

it('saves a note at once when the app goes to the background', async () => {
  const device = await createDeviceWithRun(buildRun());
  launchApp(device, device.runPath);
  await pressButton(/^Note: Airframe/);
  await fillField('Note', 'Scuffed leg');

  await act(async () => returnToForeground());

  expect((await findRecord(device.store, 'run', device.runId)).answers.airframe.note).toBe(
    'Scuffed leg',
  );
});

it('hides the summary while a note is typed, to leave room for the keyboard', async () => {
  const device = await createDeviceWithRun(buildRun());
  launchApp(device, device.runPath);

  await pressButton(/^Note: Airframe/);

  expect(screen.queryByText('Details')).not.toBeOnTheScreen();
});

it('keeps the answers when an approximate position becomes precise', async () => {
  const device = await createDeviceWithRun(buildCurrentRun({ eating: { result: null } }));
  Object.assign(device.location, {
    permission: 'granted',
    accuracyMeters: 5000,
    position: { lat: 37.57, lon: -122.375 },
  });
  launchApp(device, device.runPath);
  await screen.findByText(/^Airspace unknown/);
  await pressControl('radio', /^Pass: Eating/);

  Object.assign(device.location, { accuracyMeters: 5, position: { lat: 37.6189, lon: -122.375 } });
  await act(async () => returnToForeground());

  await screen.findByText(/^Authorization needed/);
  expect(screen.getByText('33 of 33')).toBeOnTheScreen();
});

it("downloads another device's answers when the run is opened", async () => {
  const device = await createDeviceWithRun(buildRun());
  await pushRecord(device, 'drone', buildDrone({ nickname: 'Synced quad' }));
  launchApp(device, '/checklist');
  await screen.findByText('Synced quad');
  const updatedAt = new Date().toISOString();
  await pushRecord(device, 'run', buildCurrentRun(), { id: device.runId, updatedAt });

  await pressButton(/^Multirotor checklist/);

  expect(await screen.findByText('33 of 33')).toBeOnTheScreen();
});

it('asks the battery items again after 3 days', async () => {
  const device = await createDeviceWithRun(buildCurrentRun());
  device.clock.advanceTime(3 * DAY_MS);

  launchApp(device, device.runPath);

  expect(await screen.findByLabelText(/^Pass: Batteries latched/)).toBeOnTheScreen();
});

it('resumes a run after the app is killed', async () => {
  const device = await createDeviceWithRun(buildRun());
  launchApp(device, device.runPath);
  await pressControl('radio', /^Pass: Airframe/);
  await screen.findByText('1 of 33');

  relaunchApp(device);
  await pressButton(/^Multirotor checklist/);

  expect(await screen.findByRole('button', { name: /^Airframe/ })).toHaveTextContent(/Pass$/);
});

it('reverts an answer that could not be saved', async () => {
  const device = await createDeviceWithRun(buildRun());
  const [connection] = device.databases.values();
  await connection.executeStatement(
    `create trigger disk_full before insert on runs begin select raise(abort, 'full'); end`,
    [],
  );
  const alertSpy = answerAlertsWith('OK');
  launchApp(device, device.runPath);

  await pressControl('radio', /^Pass: Airframe/);

  await waitFor(() =>
    expect(alertSpy).toHaveBeenCalledWith("Couldn't save the checklist", expect.any(String)),
  );
  expect(await screen.findByText('0 of 33')).toBeOnTheScreen();
});

it('stores the site and its briefing on completion', async () => {
  const device = await createDeviceWithRun(buildCurrentRun());
  device.location.permission = 'granted';
  launchApp(device, device.runPath);
  await pressButton(/Authorization needed/);
  await fillField('LAANC or waiver reference', 'REF123');
  await pressButton('Continue checklist');

  await pressButton('Complete');

  await waitFor(async () =>
    expect(await findRecord(device.store, 'run', device.runId)).toMatchObject({
      ...device.location.position,
      authorizationReference: 'REF123',
      briefing: { altitudeLimit: { limitFt: 0 } },
    }),
  );
});

it('stores the METAR at completion', async () => {
  const device = await createDeviceWithRun(buildCurrentRun());
  device.location.permission = 'granted';
  launchApp(device, device.runPath);
  await screen.findByText('This METAR is attached to the checklist.');

  await pressButton('Complete');

  await screen.findByRole('heading', { name: 'Go' });
  expect((await findRecord(device.store, 'run', device.runId)).metarSnapshot).toContain('KSFO');
});

it('disables Complete while the position is being read', async () => {
  const device = await createDeviceWithRun(buildCurrentRun());
  device.location.permission = 'granted';
  device.location.signal = 'searching';

  launchApp(device, device.runPath);

  expect(await screen.findByLabelText('Complete')).toBeDisabled();
});

it("opens the full briefing for the run's drone", async () => {
  const device = await createSignedInDevice();
  device.location.permission = 'granted';
  const [, droneId] = await addRecords(device.store, 'drone', [
    buildDrone({ nickname: 'Default quad' }),
    buildDrone({ nickname: 'Spare quad', registration: '' }),
  ]);
  const [runId] = await addRecords(device.store, 'run', [buildRun({ droneId })]);
  launchApp(device, `/runs/${runId}`);
  await pressButton(/Details/);

  await pressButton('Full briefing');

  await screen.findByText('Before you fly');
  expect(await screen.findByText(/^Spare quad must be registered/)).toBeOnTheScreen();
});

it('leaves every item unanswered when the briefing appears', async () => {
  const device = await createDeviceWithRun(buildRun());
  device.location.permission = 'granted';
  launchApp(device, device.runPath);

  await screen.findByText(/^Authorization needed/);

  expect(screen.getByText('0 of 33')).toBeOnTheScreen();
});

it("asks a pilot's own item in a new run", async () => {
  const device = await createSignedInDevice();
  launchApp(device, '/custom-items');
  await pressButton('Add item');
  await fillField('What to check', 'Memory card inserted');
  await saveForm();

  relaunchApp(device, '/checklist');
  await pressButton('Start Multirotor checklist');

  expect(await screen.findByText('Memory card inserted')).toBeOnTheScreen();
});
