import { buildLog } from '@drone-pilot/test/support/builders/record-builders';
import { addRecords, openTestStore } from '@drone-pilot/test/support/test-store';
import { times } from 'remeda';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  getFilterOptions,
  getLogbookTotals,
  iterateLogPages,
  listAllLogs,
  listRecentLogs,
  listTaggedCompanyIds,
} from './log-repository';

const COMPANY_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';

let store;
beforeAll(async () => {
  store = await openTestStore();
  await addRecords(store, 'log', [
    buildLog({ date: '2026-01-01', totalMinutes: 1, companyId: COMPANY_ID }),
    buildLog({ date: '2026-04-01', totalMinutes: 2, droneType: 'fixedWing', droneModel: 'eBee X' }),
    buildLog({ date: '2026-02-01', totalMinutes: 4, operationType: 'training' }),
    buildLog({ date: '2026-03-01', totalMinutes: 8, isSimulator: true, droneModel: '' }),
  ]);
});

it.each([
  [{}, 7],
  [{ droneType: 'multirotor' }, 5],
  [{ droneModel: 'eBee X' }, 2],
  [{ operationType: 'part107', droneType: 'multirotor' }, 1],
  [{ startDate: '2026-02-01', endDate: '2026-02-01' }, 4],
  [{ droneType: 'vtol' }, 0],
  [{ companyTag: { companyId: COMPANY_ID } }, 1],
  [{ companyTag: { companyId: null } }, 6],
])('totals the filter %j as %i flight minutes', async (filter, expectedMinutes) => {
  expect((await getLogbookTotals(store, filter)).flightMinutes).toBe(expectedMinutes);
});

it('lists the most recent entries by date', async () => {
  const entries = await listRecentLogs(store, 3);
  expect(entries.map((entry) => entry.date)).toEqual(['2026-04-01', '2026-03-01', '2026-02-01']);
});

it('lists the entries of one day by start time', async () => {
  const dayStore = await openTestStore();
  await addRecords(dayStore, 'log', [
    buildLog({ startTime: '15:00', createdAt: '2026-11-01T01:00:00.000Z' }),
    buildLog({ startTime: null, createdAt: '2026-11-01T02:00:00.000Z' }),
    buildLog({ startTime: '08:30', createdAt: '2026-11-01T03:00:00.000Z' }),
  ]);

  const entries = await listAllLogs(dayStore, {}, 3);

  expect(entries.map((entry) => entry.startTime)).toEqual(['15:00', '08:30', null]);
});

it('lists all entries if their count equals maxEntryCount', async () => {
  expect(await listAllLogs(store, {}, 4)).toHaveLength(4);
});

it('returns null if the entries exceed maxEntryCount', async () => {
  expect(await listAllLogs(store, {}, 3)).toBeNull();
});

it('offers the filter values that occur in the logbook', async () => {
  expect(await getFilterOptions(store)).toEqual({
    droneTypes: ['multirotor', 'fixedWing'],
    operationTypes: ['part107', 'training'],
    droneModels: ['eBee X', 'Mavic 3'],
  });
});

it('lists the companies that have a tagged entry', async () => {
  expect(await listTaggedCompanyIds(store)).toEqual([COMPANY_ID]);
});

describe('models that differ in letter case', () => {
  let modelStore;
  beforeAll(async () => {
    modelStore = await openTestStore();
    const models = ['mavic 3', 'Mavic 3', 'Mavic 3 Pro', 'élan', 'Élan'];
    await addRecords(
      modelStore,
      'log',
      models.map((droneModel) => buildLog({ droneModel })),
    );
  });

  it('are one filter option', async () => {
    const { droneModels } = await getFilterOptions(modelStore);
    expect(droneModels).toEqual(['Mavic 3', 'Mavic 3 Pro', 'Élan']);
  });

  it.each(['Mavic 3', 'Élan'])('are totaled together for %s', async (droneModel) => {
    expect((await getLogbookTotals(modelStore, { droneModel })).flightMinutes).toBe(60);
  });
});

it('pages through entries with equal sort keys exactly once', async () => {
  const largeStore = await openTestStore();
  const expectedIds = await addRecords(
    largeStore,
    'log',
    times(1200, (index) => buildLog({ startTime: index % 2 ? '09:00' : null })),
  );

  const ids = [];
  for await (const page of iterateLogPages(largeStore, {}))
    ids.push(...page.map((entry) => entry.id));

  expect(ids.sort()).toEqual(expectedIds.sort());
});
