import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, relaunchApp } from '../launch-app';
import { answerAlertsWith, fillField, pressButton, saveForm } from '../user-actions';
import { callApi, createCompany } from './company-accounts';

let company;
/** True from the lost response until the next save, so that the device lacks the aircraft. */
let isDownloadFailing;

async function fillAircraftForm(nickname: string) {
  await fillField('Nickname', nickname);
  await fillField('Model', 'Custom');
  await fillField('Weight (g)', '900');
}

/** The server stores the aircraft, and the app receives a network error. */
async function addAircraftWithLostResponse() {
  const { services } = company.owner;
  const sendRequest = services.fetch;
  const alertSpy = answerAlertsWith('Discard');
  services.fetch = async (url, init) => {
    const response = await sendRequest(url, init);
    const isSave = init.method === 'PUT';
    if (isSave) isDownloadFailing = alertSpy.mock.calls.length === 0;
    if (isDownloadFailing && (isSave || String(url).endsWith('/fleet'))) {
      throw new TypeError('Network request failed');
    }
    return response;
  };
  launchApp(company.owner, '/company/fleet');
  await pressButton('Add drone');
  await fillAircraftForm('Thermal');
  await pressButton('Save');
  await waitFor(() => expect(alertSpy).toHaveBeenCalled());
}

async function reopenForm() {
  await pressButton('Close');
  await pressButton('Add drone');
}

async function reopenFormAfterDownload() {
  isDownloadFailing = false;
  relaunchApp(company.owner, '/company/fleet');
  await screen.findByRole('button', { name: /^Thermal/ });
  await pressButton('Add drone');
}

async function listNicknames() {
  const { aircraft } = await callApi(company.owner, 'GET', `${company.path}/fleet`);
  return aircraft.map(({ drone }) => drone.nickname);
}

beforeEach(async () => {
  isDownloadFailing = false;
  company = await createCompany();
  await addAircraftWithLostResponse();
});

it('creates one aircraft when the reopened form is saved', async () => {
  await reopenForm();

  await saveForm();

  expect(await listNicknames()).toEqual(['Thermal']);
});

it('keeps the first aircraft when the draft is discarded for a second one', async () => {
  await reopenForm();
  await pressButton('Discard');
  await waitFor(() => expect(screen.getByLabelText('Nickname')).toHaveDisplayValue(''));
  await fillAircraftForm('Zoom');

  await saveForm();

  expect(await listNicknames()).toEqual(['Thermal', 'Zoom']);
});

it('adds a second aircraft once the fleet lists the first', async () => {
  await reopenFormAfterDownload();
  await fillAircraftForm('Zoom');

  await saveForm();

  expect(await listNicknames()).toEqual(['Thermal', 'Zoom']);
});

it('keeps the listed aircraft when a later draft is saved', async () => {
  await fillField('Nickname', 'Zoom');
  await reopenFormAfterDownload();

  await saveForm();

  expect(await listNicknames()).toEqual(['Thermal', 'Zoom']);
});
