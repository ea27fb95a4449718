import { computeAircraftStatus } from '@drone-pilot/domain/maintenance/aircraft-status';
import { listEarlierVersions } from '@drone-pilot/local-store/records/earlier-version-repository';
import { deleteRecord, saveRecord } from '@drone-pilot/local-store/records/record-repository';
import { getFleetMaintenance } from '@drone-pilot/local-store/repositories/maintenance-repository';
import { expect } from 'vitest';
import {
  buildDefect,
  buildServiceEntry,
  buildTask,
} from '../support/builders/maintenance-builders';
import { buildDrone, buildLog } from '../support/builders/record-builders';
import { addRecords } from '../support/test-store';
import { createSyncFixture, RECORD_ID as droneId, syncDevices } from './sync-fixture';

const { it } = await createSyncFixture();

async function listAlerts({ store }) {
  return computeAircraftStatus((await getFleetMaintenance(store))[droneId], '2027-01-05').alerts;
}

async function addGroundedDrone({ store }) {
  await saveRecord(store, 'drone', droneId, buildDrone());
  return addRecords(store, 'defect', [buildDefect({ droneId })]);
}

it('keeps a drone grounded after a later edit on another device', async ({ phone, tablet }) => {
  await addGroundedDrone(phone);
  tablet.clock.advanceTime(60_000);
  await saveRecord(tablet.store, 'drone', droneId, buildDrone({ nickname: 'Spare quad' }));

  await syncDevices(phone, tablet);

  expect(await listAlerts(tablet)).toMatchObject([{ level: 'grounded' }]);
});

it('keeps a defect open that the servicing device had not seen', async ({ phone, tablet }) => {
  const defectIds = await addGroundedDrone(phone);
  await addRecords(tablet.store, 'defect', [buildDefect({ droneId, description: 'Loose gimbal' })]);
  await addRecords(phone.store, 'serviceEntry', [buildServiceEntry({ droneId, defectIds })]);

  await syncDevices(phone, tablet);

  expect(await listAlerts(tablet)).toMatchObject([{ text: 'Loose gimbal' }]);
});

it('grounds a drone again when another device deletes the service entry', async ({
  phone,
  tablet,
}) => {
  const defectIds = await addGroundedDrone(phone);
  const [entryId] = await addRecords(phone.store, 'serviceEntry', [
    buildServiceEntry({ droneId, defectIds }),
  ]);
  await syncDevices(phone, tablet);

  await deleteRecord(tablet.store, 'serviceEntry', entryId);
  await syncDevices(tablet, phone);

  expect(await listAlerts(phone)).toMatchObject([{ level: 'grounded' }]);
});

it('counts the offline flights of both devices toward a task', async ({ phone, tablet }) => {
  await saveRecord(phone.store, 'drone', droneId, buildDrone());
  await addRecords(phone.store, 'maintenanceTask', [buildTask({ droneId, intervalHours: 1 })]);
  for (const { store } of [phone, tablet]) {
    await addRecords(store, 'log', [buildLog({ droneId, totalMinutes: 40 })]);
  }

  await syncDevices(phone, tablet);

  expect(await listAlerts(tablet)).toMatchObject([{ text: 'Replace propellers (20 min over)' }]);
});

it('keeps the losing edit of a service entry', async ({ phone, tablet }) => {
  const [entryId] = await addRecords(phone.store, 'serviceEntry', [
    buildServiceEntry({ parts: 'Arm' }),
  ]);
  tablet.clock.advanceTime(60_000);
  await saveRecord(tablet.store, 'serviceEntry', entryId, buildServiceEntry({ parts: 'Motor' }));

  await syncDevices(phone, tablet);

  expect(await listEarlierVersions(tablet.store, 'serviceEntry', entryId)).toMatchObject([
    { fields: { parts: 'Arm' } },
  ]);
});
