import { completeRun } from '@drone-pilot/domain/checklists/run-transitions';
import { buildAircraftReport } from '@drone-pilot/domain/maintenance/aircraft-report';
import {
  buildDefect,
  buildServiceEntry,
  buildTask,
} from '@drone-pilot/test/support/builders/maintenance-builders';
import {
  buildAnsweredRun,
  buildDrone,
  buildLog,
} from '@drone-pilot/test/support/builders/record-builders';
import { TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import { addRecords, openTestStore } from '@drone-pilot/test/support/test-store';
import { describe, expect, it } from 'vitest';
import { deleteRecord } from '../records/record-repository';
import { findAircraftRecords, listDeletedAircraft } from './aircraft-repository';
import { getFleetMaintenance, getLoggedUsage } from './maintenance-repository';

async function createAircraft(droneOverrides = {}) {
  const store = await openTestStore();
  const [droneId] = await addRecords(store, 'drone', [buildDrone(droneOverrides)]);
  return {
    store,
    droneId,
    addRecord: async (recordType, fields) =>
      (await addRecords(store, recordType, [{ ...fields, droneId }]))[0],
    getReport: async () =>
      buildAircraftReport(await findAircraftRecords(store, droneId), '2027-01-05'),
    getTaskMinutes: async () =>
      (await getFleetMaintenance(store))[droneId].tasks[0].usage.totalMinutes,
  };
}

function buildNoGoRun(answers, overrides = {}) {
  return { ...completeRun(buildAnsweredRun(answers), new Date(TEST_TIMESTAMP)), ...overrides };
}

it('sums the real flights of a drone', async () => {
  const { store, droneId, addRecord } = await createAircraft();
  await addRecord('log', buildLog({ date: '2025-11-01', totalMinutes: 2, flightCount: 3 }));
  await addRecord('log', buildLog({ date: '2025-11-30', totalMinutes: 4 }));
  await addRecord('log', buildLog({ date: '2026-01-10', totalMinutes: 8, isSimulator: true }));

  expect(await getLoggedUsage(store, droneId)).toEqual({
    loggedUsage: { totalMinutes: 6, flightCount: 4 },
    lastFlightDate: '2025-11-30',
  });
});

it('gives each drone of the fleet only its own records', async () => {
  const { store, droneId, addRecord } = await createAircraft();
  await addRecord('maintenanceTask', buildTask());
  const [otherDroneId] = await addRecords(store, 'drone', [buildDrone()]);
  await addRecords(store, 'defect', [buildDefect({ droneId: otherDroneId })]);

  expect(await getFleetMaintenance(store)).toMatchObject({
    [droneId]: { tasks: [{ droneId }], defects: [] },
    [otherDroneId]: { tasks: [], defects: [{ droneId: otherDroneId }] },
  });
});

describe('the usage of a task', () => {
  it.each([
    ['an earlier date', { date: '2026-04-09' }, 0],
    ['a later date', { date: '2026-04-11' }, 30],
    [
      'the same date, logged before',
      { date: '2026-04-10', createdAt: '2026-04-10T11:00:00.000Z' },
      0,
    ],
    [
      'the same date, logged after',
      { date: '2026-04-10', createdAt: '2026-04-10T13:00:00.000Z' },
      30,
    ],
    ['a simulator', { date: '2026-04-11', isSimulator: true }, 0],
  ])('after a service, with a flight on %s', async (_title, entryOverrides, expectedMinutes) => {
    const { addRecord, getTaskMinutes } = await createAircraft();
    const taskIds = [await addRecord('maintenanceTask', buildTask())];
    await addRecord(
      'serviceEntry',
      buildServiceEntry({ taskIds, date: '2026-04-10', createdAt: '2026-04-10T12:00:00.000Z' }),
    );

    await addRecord('log', buildLog(entryOverrides));

    expect(await getTaskMinutes()).toBe(expectedMinutes);
  });

  it.each([
    [true, 630],
    [false, 30],
  ])('with countsFromNew %s is %i minutes', async (countsFromNew, expectedMinutes) => {
    const { addRecord, getTaskMinutes } = await createAircraft({ priorMinutes: 600 });
    await addRecord('log', buildLog());

    await addRecord('maintenanceTask', buildTask({ countsFromNew }));

    expect(await getTaskMinutes()).toBe(expectedMinutes);
  });

  it('omits the flights of another drone', async () => {
    const { store, addRecord, getTaskMinutes } = await createAircraft();
    await addRecord('maintenanceTask', buildTask());

    await addRecords(store, 'log', [buildLog({ droneId: store.generateId() })]);

    expect(await getTaskMinutes()).toBe(0);
  });

  it('returns to the earlier interval when the service entry is deleted', async () => {
    const { store, addRecord, getTaskMinutes } = await createAircraft();
    await addRecord('log', buildLog());
    const taskIds = [await addRecord('maintenanceTask', buildTask())];
    const entryId = await addRecord('serviceEntry', buildServiceEntry({ taskIds }));

    await deleteRecord(store, 'serviceEntry', entryId);

    expect(await getTaskMinutes()).toBe(30);
  });
});

describe('the history', () => {
  it('lists failed checks, service and defects, newest first', async () => {
    const { addRecord, getReport } = await createAircraft();
    const defectIds = [await addRecord('defect', buildDefect())];
    await addRecord('serviceEntry', buildServiceEntry({ defectIds }));
    await addRecord('run', buildNoGoRun({ motors: { result: 'fail', note: 'Grit' } }));

    expect((await getReport()).history).toMatchObject([
      { kind: 'failedCheck', details: ['Grit'] },
      { kind: 'service', details: ['Cleared: Cracked arm', 'Done by Test pilot'] },
      { kind: 'defect', details: ['Grounded the drone · Cleared Apr 10, 2026'] },
    ]);
  });

  it.each(['alcohol', 'weather', 'documents'])('omits the failed item %s', async (itemKey) => {
    const { addRecord, getReport } = await createAircraft();
    await addRecord('run', buildNoGoRun({ [itemKey]: { result: 'fail' } }));
    expect((await getReport()).history).toEqual([]);
  });

  it("dates a failed check in the site's time zone", async () => {
    const { addRecord, getReport } = await createAircraft();
    const guamSite = {
      areaPosition: { lat: 13.48, lon: 144.8 },
      startedAt: '2027-01-05T15:00:00.000Z',
    };
    await addRecord('run', buildNoGoRun({ motors: { result: 'fail' } }, guamSite));
    expect((await getReport()).history).toMatchObject([{ date: '2027-01-06' }]);
  });
});

it('lists a deleted drone once, as its newest record names it', async () => {
  const { store, droneId, addRecord } = await createAircraft();
  await addRecord('defect', buildDefect({ createdAt: '2026-04-01T12:00:00.000Z' }));
  await addRecord('serviceEntry', buildServiceEntry({ droneNickname: 'Spare quad' }));

  await deleteRecord(store, 'drone', droneId);

  expect(await listDeletedAircraft(store)).toMatchObject([{ droneNickname: 'Spare quad' }]);
});

describe('a deleted drone with a completed task', () => {
  async function getDeletedDroneReport() {
    const { store, droneId, addRecord, getReport } = await createAircraft();
    const taskIds = [await addRecord('maintenanceTask', buildTask())];
    await addRecord('serviceEntry', buildServiceEntry({ taskIds }));
    await deleteRecord(store, 'drone', droneId);
    return getReport();
  }

  it('keeps the task in its history', async () => {
    const { history } = await getDeletedDroneReport();
    expect(history[0].details).toContain('Task: Replace propellers');
  });

  it('has no task status', async () => {
    expect((await getDeletedDroneReport()).taskStatuses).toEqual([]);
  });
});
