import { listDraftKeys } from '@drone-pilot/local-store/repositories/draft-repository';
import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, relaunchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import { answerAlertsWith, fillField, pressButton, saveForm } from '../user-actions';

it('shows the edited profile', async () => {
  launchApp(await createSignedInDevice(), '/settings');
  await pressButton('Edit profile');
  await fillField('Display name', 'Renamed pilot');
  await saveForm();
  expect(await screen.findByText('Renamed pilot')).toBeOnTheScreen();
});

it.each([/GeoNames.*CC BY 4\.0/, 'OpenFreeMap © OpenMapTiles Data from OpenStreetMap'])(
  'shows the required credit %s',
  async (expectedCredit) => {
    launchApp(await createSignedInDevice(), '/settings');
    await pressButton(/^Data credits/);
    expect(await screen.findByText(expectedCredit)).toBeOnTheScreen();
  },
);

describe('Contact support', () => {
  const BODY = 'Which formats work?';

  async function typeMessage(body = BODY) {
    const device = await createSignedInDevice();
    launchApp(device, '/contact-support');
    await fillField('Subject', 'Import');
    await fillField('Message', body);
    return device;
  }

  it('deletes the draft once the message is sent', async () => {
    const { store } = await typeMessage();
    await pressButton('Send');
    await screen.findByText('Message sent');
    expect(await listDraftKeys(store)).toEqual([]);
  });

  it.each([
    [0, 'Enter a message.'],
    [2001, 'Use 2,000 characters or fewer.'],
  ])('answers a message of %i characters with "%s"', async (length, expectedError) => {
    await typeMessage('x'.repeat(length));
    await pressButton('Send');
    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  it('repeats the message ID after a lost response and a restart', async () => {
    const alertSpy = answerAlertsWith('OK');
    const device = await createSignedInDevice();
    const fetchSpy = jest.spyOn(device.services, 'fetch');
    const removeStub = device.stubResponse('/support/messages', '', 504);
    launchApp(device, '/contact-support');
    await fillField('Subject', 'Import');
    await fillField('Message', BODY);
    await pressButton('Send');
    await waitFor(() => expect(alertSpy).toHaveBeenCalled());
    removeStub();
    relaunchApp(device, '/contact-support');

    await pressButton('Send');
    await screen.findByText('Message sent');

    const [firstRequest, secondRequest] = fetchSpy.mock.calls
      .filter(([url]) => url.endsWith('/support/messages'))
      .map(([, init]) => JSON.parse(init.body));
    expect(secondRequest.messageId).toMatch(firstRequest.messageId);
  });

  it('restores the text after a failed send and a restart', async () => {
    const alertSpy = answerAlertsWith('OK');
    const device = await typeMessage();
    device.setOnline(false);
    await pressButton('Send');
    await waitFor(() => expect(alertSpy.mock.lastCall?.[0]).toBe("Couldn't send your message"));

    relaunchApp(device, '/contact-support');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(BODY);
  });
});
