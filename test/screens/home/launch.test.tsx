import { AIRSPACE_DATABASE_NAME } from '@drone-pilot/local-store/airspace/airspace-store';
import { screen } from '@testing-library/react-native';
import { launchApp } from '../launch-app';
import type { TestDevice } from '../test-device';
import { createLocatedDevice } from '../weather/located-device';

function replaceAirspaceConnection(device: TestDevice, openAirspace: () => Promise<never>) {
  const { sqlite } = device.services;
  const { openConnection } = sqlite;
  sqlite.openConnection = (name) =>
    name === AIRSPACE_DATABASE_NAME ? openAirspace() : openConnection(name);
}

it.each([
  ['fails', () => Promise.reject(new Error('disk I/O error'))],
  ['never returns', () => new Promise<never>(() => {})],
])('shows Home when opening the airspace %s', async (_outcome, openAirspace) => {
  const device = await createLocatedDevice();
  replaceAirspaceConnection(device, openAirspace);

  launchApp(device);

  expect(await screen.findByText('Log your first flight')).toBeOnTheScreen();
});

describe('while the device has no fix', () => {
  let device: TestDevice;
  beforeEach(async () => {
    device = await createLocatedDevice();
    device.location.signal = 'searching';
  });

  it('shows Home', async () => {
    launchApp(device);

    expect(await screen.findByText('Locating…')).toBeOnTheScreen();
  });

  it('opens a deep link', async () => {
    launchApp(device, '/fleet');

    expect(await screen.findByText('No drones yet')).toBeOnTheScreen();
  });

  it('keeps the position watch that started before Home mounted', async () => {
    launchApp(device);

    await screen.findByText('Log your first flight');

    expect(device.services.location.watchPosition).toHaveBeenCalledTimes(1);
  });
});
