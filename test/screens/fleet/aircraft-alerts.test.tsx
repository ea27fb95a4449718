import { DAY_MS, getLocalDate } from '@drone-pilot/domain/values/time';
import { screen } from '@testing-library/react-native';
import { buildDefect, buildTask } from '../../support/builders/maintenance-builders';
import { buildDrone, buildLog } from '../../support/builders/record-builders';
import { launchApp } from '../launch-app';
import { openTab, pressControl } from '../user-actions';
import { createAircraftDevice } from './aircraft-fixtures';

const RECORDS = {
  defect: buildDefect(),
  maintenanceTask: buildTask(),
  log: buildLog({ totalMinutes: 690 }),
};

it.each(['/fleet', '/checklist', '/flight-timer'])(
  'shows the alerts of the drone at %s',
  async (path) => {
    launchApp(await createAircraftDevice(RECORDS), path);

    expect(await screen.findByText(/Grounded: Cracked arm/)).toBeOnTheScreen();
    expect(screen.getByText('Overdue: Replace propellers (1.5 h over)')).toBeOnTheScreen();
  },
);

it('names the timed drone in a fleet of several', async () => {
  const records = { ...RECORDS, drone: buildDrone({ nickname: 'Spare quad' }) };

  launchApp(await createAircraftDevice(records), '/flight-timer');

  expect(await screen.findByText(/^Timing Work quad/)).toBeOnTheScreen();
});

it('says that the drone chosen for an entry is grounded', async () => {
  launchApp(await createAircraftDevice(RECORDS), '/log-entry');

  await pressControl('radio', 'Work quad');

  expect(await screen.findByText('Grounded: Cracked arm')).toBeOnTheScreen();
});

it('opens a grounded drone from Home', async () => {
  launchApp(await createAircraftDevice(RECORDS), '/');

  await pressControl('button', /^Work quad · Grounded: Cracked arm/);

  expect(await screen.findByRole('button', { name: 'Log service' })).toBeOnTheScreen();
});

it('shows a task that became overdue while its tab was hidden', async () => {
  const startDate = getLocalDate(new Date());
  const maintenanceTask = buildTask({ startDate, intervalHours: null, intervalMonths: 1 });
  const device = await createAircraftDevice({ maintenanceTask });
  launchApp(device, '/checklist');
  await screen.findByText('Work quad');
  await openTab('More');
  device.clock.advanceTime(40 * DAY_MS);

  await openTab('Checklist');

  expect(await screen.findByText(/^Overdue: Replace propellers/)).toBeOnTheScreen();
});
