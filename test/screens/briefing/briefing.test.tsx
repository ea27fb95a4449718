import { listRunsInProgress } from '@drone-pilot/local-store/repositories/run-repository';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildDrone } from '../../support/builders/record-builders';
import { addRecords } from '../../support/test-store';
import { createDeviceWithAirspace } from '../airspace/map-actions';
import { launchApp, relaunchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import { pressButton, pressControl } from '../user-actions';

const SFO_BRIEFING_PATH = '/briefing?lat=37.6189&lon=-122.375';

let device;
beforeEach(async () => {
  device = await createSignedInDevice();
});

it('opens the briefing for the current position from Home', async () => {
  device.location.permission = 'granted';
  launchApp(device);

  await pressButton(/Max height/);

  expect(await screen.findByText('Class B, grid ceiling 0 ft')).toBeOnTheScreen();
});

it('links controlled airspace to the LAANC providers', async () => {
  launchApp(device, SFO_BRIEFING_PATH);

  await pressControl('link', 'LAANC providers (FAA)');

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('faa.gov'));
});

it('shows downloaded airspace offline after a restart', async () => {
  launchApp(device, SFO_BRIEFING_PATH);
  await screen.findByText('Class B, grid ceiling 0 ft');
  device.setOnline(false);

  relaunchApp(device, SFO_BRIEFING_PATH);

  expect(await screen.findByText('Class B, grid ceiling 0 ft')).toBeOnTheScreen();
});

it('marks the altitude limit as uncertain without any data', async () => {
  device.setOnline(false);

  launchApp(device, SFO_BRIEFING_PATH);

  expect(await screen.findByText('May be lower')).toBeOnTheScreen();
});

it.each([
  ['Windsor', 'lat=42.3149&lon=-83.0364', /^Outside the US/],
  ['the border in Derby Line', 'lat=45.0051&lon=-72.099', /^Too close to the US border/],
  ['Detroit', 'lat=42.3314&lon=-83.0458', /^None found: .*Security restrictions/],
])('describes the airspace at %s (%s) as %s', async (_siteName, query, expectedText) => {
  launchApp(await createDeviceWithAirspace(), `/briefing?${query}`);

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});

it('warns on Home about a lapsed registration', async () => {
  await addRecords(device.store, 'drone', [buildDrone({ registrationExpiryDate: '2026-01-31' })]);

  launchApp(device);

  expect(
    await screen.findByText('The registration of Work quad lapsed after Jan 31, 2026.'),
  ).toBeOnTheScreen();
});

it.each(['/', SFO_BRIEFING_PATH])('shows the site status on %s', async (path) => {
  device.location.permission = 'granted';

  launchApp(device, path);

  expect(
    await screen.findByText('Authorization needed. No instant LAANC approval.'),
  ).toBeOnTheScreen();
});

it('starts a checklist with its drone', async () => {
  await addRecords(device.store, 'drone', [buildDrone()]);
  launchApp(device, SFO_BRIEFING_PATH);

  await pressButton('Start Work quad checklist');

  await waitFor(async () =>
    expect(await listRunsInProgress(device.store)).toMatchObject([{ droneNickname: 'Work quad' }]),
  );
});

it('words a valid registration as good news', async () => {
  await addRecords(device.store, 'drone', [buildDrone({ registrationExpiryDate: '2099-06-30' })]);

  launchApp(device, SFO_BRIEFING_PATH);

  expect(
    await screen.findByText('The registration of Work quad is current through Jun 30, 2099.'),
  ).toBeOnTheScreen();
});
