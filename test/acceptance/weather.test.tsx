import { screen } from '@testing-library/react-native';
import { launchApp } from '../screens/launch-app';
import { createSignedInDevice } from '../screens/test-account';
import { createLocatedDevice, stubMetar } from '../screens/weather/located-device';
import { buildAwcMetar } from '../support/builders/provider-report-builders';

it('acceptance check 7: a METAR with BKN008 and 10 SM shows the IFR badge', async () => {
  const device = await createLocatedDevice();
  const rawOb = 'METAR KSFO 051800Z 28012KT 10SM BKN008 14/10 A3001';
  stubMetar(device, buildAwcMetar({ rawOb, visib: '10+', clouds: [{ cover: 'BKN', base: 800 }] }));

  launchApp(device);

  expect(await screen.findByRole('img', { name: /^Flight category/ })).toHaveTextContent('IFR');
});

it('acceptance check 11: Home shows the station search if location is denied', async () => {
  const device = await createSignedInDevice();
  device.location.permission = 'denied';

  launchApp(device);

  expect(
    await screen.findByRole('button', { name: 'Search for a station or place' }),
  ).toBeOnTheScreen();
});
