import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp } from '../screens/launch-app';
import { createSignedInDevice } from '../screens/test-account';
import { pressButton } from '../screens/user-actions';

it('acceptance check 6: a run with one failed item completes as No-go', async () => {
  launchApp(await createSignedInDevice(), '/checklist');
  await pressButton('Start Multirotor checklist');
  for (const passButton of await screen.findAllByLabelText(/^Pass: /)) fireEvent.press(passButton);
  fireEvent.press(screen.getByLabelText(/^Severity 2, likelihood 2/));

  fireEvent.press(screen.getByLabelText(/^Fail: Propellers/));
  await pressButton('Complete');

  expect(await screen.findByRole('heading', { name: 'No-go' })).toBeOnTheScreen();
});
