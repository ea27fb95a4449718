import { AIRSPACE_DATABASE_NAME } from '@drone-pilot/local-store/airspace/airspace-store';
import { waitFor } from '@testing-library/react-native';
import { corruptDatabase } from '../corrupt-database';
import { createDeviceWithAirspace, getSourceValues, launchMap } from './map-actions';

it.each([
  ['on opening', /./],
  ['in a read of the map', /^select .* (between|<=) /s],
])('downloads airspace again after corruption found %s', async (_title, sqlPattern) => {
  const device = await createDeviceWithAirspace();
  corruptDatabase(device, AIRSPACE_DATABASE_NAME, sqlPattern);
  const corruptConnection = device.databases.get(AIRSPACE_DATABASE_NAME);
  // A new service object has no open store, as after a restart of the process.
  device.services.sqlite = { ...device.services.sqlite };

  await launchMap(device);
  await waitFor(() =>
    expect(device.databases.get(AIRSPACE_DATABASE_NAME)).not.toBe(corruptConnection),
  );

  await waitFor(() => expect(getSourceValues('areas', 'styleId')).toContain('classB'));
});
