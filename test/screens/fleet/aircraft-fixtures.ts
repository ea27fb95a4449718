import { buildDrone } from '../../support/builders/record-builders';
import { addRecords } from '../../support/test-store';
import { createSignedInDevice } from '../test-account';

/** Returns a device with one drone, "Work quad", that each of `recordsByType` names. */
export async function createAircraftDevice(recordsByType = {}, droneOverrides = {}) {
  let droneId;
  const device = await createSignedInDevice(async ({ store }) => {
    [droneId] = await addRecords(store, 'drone', [buildDrone(droneOverrides)]);
    for (const [recordType, fields] of Object.entries(recordsByType)) {
      await addRecords(store, recordType, [{ ...fields, droneId }]);
    }
  });
  return { ...device, droneId };
}
