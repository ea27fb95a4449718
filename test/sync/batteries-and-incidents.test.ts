import { listBatteriesWithStatistics } from '@drone-pilot/local-store/batteries/battery-repository';
import { listIncidents } from '@drone-pilot/local-store/incidents/incident-repository';
import { listEarlierVersions } from '@drone-pilot/local-store/records/earlier-version-repository';
import { saveRecord } from '@drone-pilot/local-store/records/record-repository';
import { expect } from 'vitest';
import { buildBattery, buildBatteryUse, getBatteryId } from '../support/builders/battery-builders';
import { buildIncident } from '../support/builders/incident-builders';
import { buildLog } from '../support/builders/record-builders';
import { addRecords } from '../support/test-store';
import { createSyncFixture, RECORD_ID, syncDevices } from './sync-fixture';

const { it } = await createSyncFixture();

it('counts the flights that two devices logged on one battery', async ({ phone, tablet }) => {
  await saveRecord(phone.store, 'battery', getBatteryId(1), buildBattery());
  for (const { store } of [phone, tablet]) {
    await addRecords(store, 'log', [buildLog({ batteryUses: [buildBatteryUse(1)] })]);
  }

  await syncDevices(phone, tablet);

  expect(await listBatteriesWithStatistics(tablet.store)).toMatchObject([
    { flightCount: 2, totalMinutes: 60 },
  ]);
});

it('syncs every field of an incident', async ({ phone, tablet }) => {
  const incident = buildIncident({
    time: '14:05',
    propertyDamageUsd: 500.01,
    reportFiledDate: '2026-03-09',
  });
  await saveRecord(phone.store, 'incident', RECORD_ID, incident);

  await syncDevices(phone, tablet);

  expect(await listIncidents(tablet.store)).toMatchObject([incident]);
});

it('keeps the losing edit of an incident', async ({ phone, tablet }) => {
  const losingFields = buildIncident({ description: 'First account' });
  await saveRecord(phone.store, 'incident', RECORD_ID, losingFields);
  tablet.clock.advanceTime(60_000);
  await saveRecord(tablet.store, 'incident', RECORD_ID, buildIncident());

  await syncDevices(phone, tablet);

  expect(await listEarlierVersions(tablet.store, 'incident', RECORD_ID)).toMatchObject([
    { fields: losingFields },
  ]);
});
