import { buildLog } from '@drone-pilot/test/support/builders/record-builders';
import { addRecords, openTestStore } from '@drone-pilot/test/support/test-store';
import { beforeAll, expect, it } from 'vitest';
import { listMonthlyTimes } from './log-statistics';

let store;
beforeAll(async () => {
  store = await openTestStore();
  await addRecords(store, 'log', [
    buildLog({ date: '2025-10-31', totalMinutes: 1 }),
    buildLog({ date: '2025-11-01', totalMinutes: 2 }),
    buildLog({ date: '2025-11-30', totalMinutes: 4, notes: 'Roof' }),
    buildLog({ date: '2026-01-10', totalMinutes: 8, isSimulator: true }),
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
