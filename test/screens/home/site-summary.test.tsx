import { PROFILE_ID } from '@drone-pilot/domain/profile/profile';
import { findRecord, saveRecord } from '@drone-pilot/local-store/records/record-repository';
import { act, screen } from '@testing-library/react-native';
import { buildDrone } from '../../support/builders/record-builders';
import { addRecords } from '../../support/test-store';
import { launchApp } from '../launch-app';
import { createLocatedDevice } from '../weather/located-device';

/** The sample station there reports 18 kt with gusts to 32 kt. */
const MOJAVE_POSITION = { lat: 35.059, lon: -118.152 };

async function launchAtMojave(droneFields = {}, profileFields = {}) {
  const device = await createLocatedDevice(async ({ store }) => {
    await addRecords(store, 'drone', [buildDrone(droneFields)]);
    const profile = await findRecord(store, 'profile', PROFILE_ID);
    await saveRecord(store, 'profile', PROFILE_ID, { ...profile, ...profileFields });
  });
  device.location.position = MOJAVE_POSITION;
  launchApp(device);
  await screen.findByText('Sky at KMHV');
  return device;
}

it('names the nearest town', async () => {
  await launchAtMojave();

  expect(await screen.findByText('Near Mojave, CA')).toBeOnTheScreen();
});

it('labels sample data once', async () => {
  await launchAtMojave();

  expect(screen.getAllByText('Sample data – not for flight')).toHaveLength(1);
});

it.each([
  [31, 'Over 31 kt limit'],
  [32, 'Within 32 kt limit'],
  [null, 'Limit unknown'],
])('compares gusts of 32 kt with maxWindKt %s as "%s"', async (maxWindKt, expectedText) => {
  await launchAtMojave({ maxWindKt });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('does not rate a stale wind as within the limit', async () => {
  const device = await launchAtMojave({ maxWindKt: 32 });
  await screen.findByText('Within 32 kt limit');

  act(() => device.setOnline(false));

  await screen.findAllByText('Stale report');
  expect(screen.queryByText('Within 32 kt limit')).toBeNull();
});

it('gives a recreational pilot the wind in mph', async () => {
  await launchAtMojave({}, { pilotCategory: 'recreational' });

  expect(screen.getByText('21/37 mph')).toBeOnTheScreen();
});
