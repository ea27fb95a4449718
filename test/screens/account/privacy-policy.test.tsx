import { waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import { createTestDevice } from '../test-device';
import { answerAlertsWith, pressButton, pressControl } from '../user-actions';

const POLICY_URL = `${process.env.TEST_API_URL}/privacy`;

beforeEach(() => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
});

it('opens the privacy policy from Sign-in', async () => {
  launchApp(createTestDevice());
  await pressControl('link', 'Privacy policy');
  expect(Linking.openURL).toHaveBeenCalledWith(POLICY_URL);
});

it('opens the privacy policy from Settings', async () => {
  launchApp(await createSignedInDevice(), '/settings');
  await pressButton(/^Privacy policy/);
  expect(Linking.openURL).toHaveBeenCalledWith(POLICY_URL);
});

it('shows the address if no app can open it', async () => {
  const alertSpy = answerAlertsWith('OK');
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('no activity found'));
  launchApp(createTestDevice());

  await pressControl('link', 'Privacy policy');

  await waitFor(() => expect(alertSpy.mock.lastCall).toContain(POLICY_URL));
});
