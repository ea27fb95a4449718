import { screen } from '@testing-library/react-native';
import { launchApp } from '../screens/launch-app';
import { completeRun } from '../screens/run-actions';
import { createSignedInDevice } from '../screens/test-account';
import { pressButton } from '../screens/user-actions';

it('acceptance check 6: a run with one failed item completes as No-go', async () => {
  launchApp(await createSignedInDevice(), '/checklist');
  await pressButton('Start Multirotor checklist');

  await completeRun(/Propellers/);

  expect(screen.getByRole('heading', { name: 'No-go' })).toBeOnTheScreen();
});
