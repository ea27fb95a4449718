import {
  buildBattery,
  buildBatteryUse,
  getBatteryId,
} from '@drone-pilot/test/support/builders/battery-builders';
import { buildLog } from '@drone-pilot/test/support/builders/record-builders';
import { addRecords, openTestStore } from '@drone-pilot/test/support/test-store';
import { expect, it } from 'vitest';
import { deleteRecord, saveRecord } from '../records/record-repository';
import {
  getBatteryStatistics,
  listBatteries,
  listBatteriesWithStatistics,
  listDroneBatteries,
} from './battery-repository';

/** Each entry is flown on Pack 1 unless it says otherwise. */
async function openStoreWithEntries(overridesList) {
  const store = await openTestStore();
  for (const packNumber of [1, 2]) {
    await saveRecord(
      store,
      'battery',
      getBatteryId(packNumber),
      buildBattery({ name: `Pack ${packNumber}` }),
    );
  }
  const entries = overridesList.map((overrides) =>
    buildLog({ batteryUses: [buildBatteryUse(1)], ...overrides }),
  );
  return { store, entryIds: await addRecords(store, 'log', entries) };
}

it('sums the entries of each battery, crediting both of a pair', async () => {
  const { store } = await openStoreWithEntries([
    { date: '2026-03-09' },
    { date: '2026-03-07', batteryUses: [buildBatteryUse(1), buildBatteryUse(2)] },
  ]);

  expect(await listBatteriesWithStatistics(store)).toMatchObject([
    { flightCount: 2, totalMinutes: 60, lastUseDate: '2026-03-09' },
    { flightCount: 1, totalMinutes: 30, lastUseDate: '2026-03-07' },
  ]);
});

it('sums one battery without the other batteries of its entries', async () => {
  const { store } = await openStoreWithEntries([
    {},
    { batteryUses: [buildBatteryUse(1), buildBatteryUse(2, 1, 20)] },
  ]);

  expect(await getBatteryStatistics(store, getBatteryId(2))).toMatchObject({
    flightCount: 1,
    totalMinutes: 20,
  });
});

it("sums only a drone's batteries, including their flights on other drones", async () => {
  const [droneId, otherDroneId] = [crypto.randomUUID(), crypto.randomUUID()];
  const { store } = await openStoreWithEntries([
    { droneId },
    { droneId: otherDroneId, batteryUses: [buildBatteryUse(1), buildBatteryUse(2)] },
  ]);
  await saveRecord(store, 'battery', getBatteryId(2), buildBattery({ droneIds: [otherDroneId] }));

  expect(await listDroneBatteries(store, droneId)).toMatchObject([
    { id: getBatteryId(1), flightCount: 2 },
  ]);
});

it('excludes a deleted entry', async () => {
  const { store, entryIds } = await openStoreWithEntries([{}]);

  await deleteRecord(store, 'log', entryIds[0]);

  expect((await listBatteriesWithStatistics(store))[0]).toMatchObject({
    flightCount: 0,
    lastUseDate: null,
  });
});

it.each([
  [{ totalMinutes: 10 }, 10],
  [{ isSimulator: true }, 0],
])(
  'follows the edit %j of an app version without batteries',
  async (overrides, expectedMinutes) => {
    const { store } = await openStoreWithEntries([overrides]);

    expect((await listBatteriesWithStatistics(store))[0].totalMinutes).toBe(expectedMinutes);
  },
);

it('lists numbered batteries in numeric order', async () => {
  const { store } = await openStoreWithEntries([]);
  await addRecords(store, 'battery', [buildBattery({ name: 'pack 10' })]);

  expect((await listBatteries(store)).map(({ name }) => name)).toEqual([
    'Pack 1',
    'Pack 2',
    'pack 10',
  ]);
});
