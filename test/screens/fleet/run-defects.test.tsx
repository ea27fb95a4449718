import { fireEvent, screen } from '@testing-library/react-native';
import { buildDefect, buildTask } from '../../support/builders/maintenance-builders';
import { buildLog } from '../../support/builders/record-builders';
import { launchApp } from '../launch-app';
import { completeRun } from '../run-actions';
import { pressButton, saveForm } from '../user-actions';
import { createAircraftDevice } from './aircraft-fixtures';

async function startRun(recordsByType = {}) {
  launchApp(await createAircraftDevice(recordsByType), '/checklist');
  await pressButton('Start Multirotor checklist');
  await screen.findByLabelText('Items answered');
}

it('shows a due task beside its item', async () => {
  await startRun({
    maintenanceTask: buildTask({ name: 'Clean the lens', checklistItemKey: 'sensors' }),
    log: buildLog({ totalMinutes: 600 }),
  });
  expect(screen.queryByText(/Clean the lens/)).not.toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText(/^Pass: Airframe/));

  expect(await screen.findByText('Due: Clean the lens (limit reached)')).toBeOnTheScreen();
});

it('grounds the drone from a failed item of an open run', async () => {
  await startRun();
  fireEvent.press(screen.getByLabelText(/^Fail: Airframe/));
  await pressButton(/^Record defect and ground: Airframe/);

  await saveForm();

  expect(await screen.findByText('This drone is grounded.')).toBeOnTheScreen();
});

it('links the defect of a failed item instead of offering another', async () => {
  await startRun();
  await completeRun(/Motors turn/);
  await pressButton(/^Record defect and ground: Motors/);

  await saveForm();

  expect(await screen.findByText('View recorded defect')).toBeOnTheScreen();
});

it('says in the result of a Go that the drone is grounded', async () => {
  await startRun({ defect: buildDefect() });

  await completeRun();

  expect(screen.getByLabelText('Result')).toHaveTextContent(/^Go.*Grounded: Cracked arm/);
});
