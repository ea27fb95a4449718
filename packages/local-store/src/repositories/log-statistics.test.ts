import { randomUUID } from 'node:crypto';
import { buildLog } from '@drone-pilot/test/support/builders/record-builders';
import { addRecords, openTestStore } from '@drone-pilot/test/support/test-store';
import { beforeAll, expect, it } from 'vitest';
import { listDroneStatistics, listMonthlyTimes } from './log-statistics';

const [FIRST_DRONE_ID, SECOND_DRONE_ID] = [randomUUID(), randomUUID()].sort();

let store;
beforeAll(async () => {
  store = await openTestStore();
  await addRecords(store, 'log', [
    buildLog({ date: '2025-10-31', totalMinutes: 1, droneId: SECOND_DRONE_ID }),
    buildLog({ date: '2025-11-01', totalMinutes: 2, droneId: FIRST_DRONE_ID, flightCount: 3 }),
    buildLog({ date: '2025-11-30', totalMinutes: 4, droneId: FIRST_DRONE_ID, notes: 'Roof' }),
    buildLog({ date: '2026-01-10', totalMinutes: 8, droneId: FIRST_DRONE_ID, isSimulator: true }),
    buildLog({ date: '2026-01-31', totalMinutes: 16, operationType: 'training' }),
  ]);
});

it.each([
  [{}, false, [6, 0, 16]],
  [{}, true, [0, 0, 8]],
  [{ operationType: 'training' }, false, [0, 0, 16]],
  [{ startDate: '2025-11-02', endDate: '2026-01-30' }, false, [4, 0, 0]],
  [{ searchText: 'roof' }, false, [4, 0, 0]],
])(
  'sums November to January for %j and isSimulator %s as %j',
  async (filter, isSimulator, expectedMinutes) => {
    const months = await listMonthlyTimes(store, {
      filter,
      isSimulator,
      lastMonth: '2026-01',
      monthCount: 3,
    });
    expect(months.map((month) => month.totalMinutes)).toEqual(expectedMinutes);
  },
);

it('sums the real flights of each fleet drone', async () => {
  expect(await listDroneStatistics(store)).toEqual([
    { droneId: FIRST_DRONE_ID, totalMinutes: 6, flightCount: 4, lastFlightDate: '2025-11-30' },
    { droneId: SECOND_DRONE_ID, totalMinutes: 1, flightCount: 1, lastFlightDate: '2025-10-31' },
  ]);
});
