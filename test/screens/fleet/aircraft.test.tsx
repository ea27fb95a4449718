import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  buildDefect,
  buildServiceEntry,
  buildTask,
} from '../../support/builders/maintenance-builders';
import { buildLog } from '../../support/builders/record-builders';
import { launchApp } from '../launch-app';
import { answerAlertsWith, fillField, pressButton, saveForm } from '../user-actions';
import { createAircraftDevice } from './aircraft-fixtures';

async function launchAircraft(recordsByType = {}, droneOverrides = {}) {
  const device = await createAircraftDevice(recordsByType, droneOverrides);
  launchApp(device, '/fleet');
  await pressButton(/^Work quad/);
  return device;
}

async function enableSwitch(label: string) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', true);
}

it('adds earlier hours to the logged ones', async () => {
  await launchAircraft({ log: buildLog({ totalMinutes: 30 }) });
  await pressButton('Edit drone');
  await pressButton(/^Earlier flying/);
  await fillField('Earlier hours', '12.5');

  await saveForm();

  expect(await screen.findByLabelText('Hours 13.0')).toBeOnTheScreen();
});

it('says that the registration has expired', async () => {
  await launchAircraft({}, { registrationExpiryDate: '2024-03-01' });
  expect(await screen.findByText('Expired')).toBeOnTheScreen();
});

it('adds a task that counts from new', async () => {
  await launchAircraft({}, { priorFlightCount: 95 });
  await pressButton('Add task');
  await fillField('What to do', 'Replace propellers');
  await fillField('Flights', '100');
  await enableSwitch('Never done on this drone');

  await saveForm();

  expect(await screen.findByRole('button', { name: /^Replace propellers/ })).toHaveTextContent(
    /Due soon.*5 flights left/,
  );
});

it('restarts a task with a service entry', async () => {
  await launchAircraft({ maintenanceTask: buildTask(), log: buildLog({ totalMinutes: 700 }) });
  await pressButton('Log service');
  await enableSwitch('Replace propellers');

  await saveForm();

  expect(await screen.findByText('10.0 h left')).toBeOnTheScreen();
});

it('grounds the drone with a defect', async () => {
  await launchAircraft();
  await pressButton('Record defect');
  await fillField("What's wrong", 'Cracked arm');

  await saveForm();

  expect(await screen.findByText('Grounded')).toBeOnTheScreen();
});

it('says that a service entry leaves the drone grounded', async () => {
  await launchAircraft({ defect: buildDefect() });
  await pressButton('Log service');
  expect(await screen.findByText('Stays grounded: Cracked arm')).toBeOnTheScreen();
});

it('clears a defect with a service entry', async () => {
  await launchAircraft({ defect: buildDefect() });
  await pressButton('Log service');
  await enableSwitch('Cracked arm');
  await fillField('Work done', 'Replaced the arm');

  await saveForm();

  await screen.findByText(/^Cleared: Cracked arm/);
  expect(screen.queryByText('Grounded')).not.toBeOnTheScreen();
});

it('restores an earlier version of a service entry', async () => {
  answerAlertsWith('Restore');
  await launchAircraft({ serviceEntry: buildServiceEntry() });
  await pressButton(/^Service · /);
  await fillField('Work done', 'Glued the arm');
  await saveForm();
  await pressButton(/Glued the arm/);

  await pressButton(/^Restore the version/);

  expect(await screen.findByText('Replaced the arm')).toBeOnTheScreen();
});

it('restores a service entry from Recently deleted', async () => {
  answerAlertsWith('Delete');
  await launchAircraft({ serviceEntry: buildServiceEntry() });
  await pressButton(/^Service · /);
  await pressButton('Delete service entry');
  await pressButton('Recently deleted');

  await pressButton('Restore Service · Work quad · Apr 10, 2026');

  await screen.findByText(/is back in the drone's history/);
  act(router.back);
  expect(await screen.findByText('Replaced the arm')).toBeOnTheScreen();
});

it('keeps the history of a deleted drone', async () => {
  answerAlertsWith('Delete');
  await launchAircraft({ serviceEntry: buildServiceEntry() });
  await pressButton('Edit drone');

  await pressButton('Delete drone');

  await screen.findByRole('heading', { name: 'Deleted' });
  await pressButton(/^Work quad/);
  expect(await screen.findByText('Replaced the arm')).toBeOnTheScreen();
});

it('warns that the PDF may lack flights if the sync fails', async () => {
  const alertSpy = answerAlertsWith('Cancel');
  const device = await launchAircraft();
  device.setOnline(false);

  await pressButton('Share as PDF');

  await waitFor(() => expect(alertSpy.mock.lastCall?.[0]).toBe('Flights may be missing'));
});

it('shares the aircraft as a PDF', async () => {
  const { services } = await launchAircraft({ defect: buildDefect() });

  await pressButton('Share as PDF');

  await waitFor(() =>
    expect(services.documents.sharePdf).toHaveBeenCalledWith(
      expect.stringMatching(/^aircraft-.*\.pdf$/),
      expect.stringContaining('Grounded: Cracked arm'),
    ),
  );
});
