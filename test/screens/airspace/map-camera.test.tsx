import { screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { answerAlertsWith, fillField, openTab, pressButton } from '../user-actions';
import { createDeviceWithAirspace, launchMap, SAMPLE_POSITIONS } from './map-actions';

const SFO_CENTER = [expect.closeTo(-122.375, 1), expect.closeTo(37.619, 1)];

function waitForCameraCenter(center: unknown[]) {
  return waitFor(() => {
    const [, cameraStop] = NativeModules.MLRNCameraModule.setStop.mock.lastCall;
    expect(cameraStop.center).toEqual(center);
  });
}

async function searchForSfo() {
  await fillField('Search places', 'KSFO');
  await pressButton(/\(KSFO\)/);
  await screen.findByRole('heading', { name: /^Class B/ });
}

it('centers on the device when location is already granted', async () => {
  const device = await createDeviceWithAirspace();
  device.location.permission = 'granted';
  device.location.position = SAMPLE_POSITIONS.fria;

  await launchMap(device);

  await waitForCameraCenter([-122.3, 37.4]);
});

it('shows the airspace at the device after the locate button', async () => {
  const device = await createDeviceWithAirspace();
  device.location.position = SAMPLE_POSITIONS.activeTfr;
  answerAlertsWith('Continue');
  await launchMap(device);

  await pressButton('Show my location');

  expect(await screen.findByText('Active TFR 9/0001')).toBeOnTheScreen();
});

it('moves to a search result', async () => {
  await launchMap(await createDeviceWithAirspace());

  await searchForSfo();

  await waitForCameraCenter(SFO_CENTER);
});

it('starts at the last searched place when location is denied', async () => {
  const device = await createDeviceWithAirspace();
  device.location.permission = 'denied';
  await launchMap(device);
  await searchForSfo();

  screen.unmount();
  await launchMap(device);

  expect(screen.getByTestId('camera').props.initialViewState.center).toEqual(SFO_CENTER);
});

it('moves to a place searched on another tab when location is denied', async () => {
  const device = await createDeviceWithAirspace();
  device.location.permission = 'denied';
  await launchMap(device);
  await openTab('Home');
  await pressButton('Search for a station or place');
  await fillField('Station or place', '38.5, -121.5');
  await pressButton(/^38.5000, -121.5000/);

  await openTab('Map');

  await waitForCameraCenter([-121.5, 38.5]);
});
