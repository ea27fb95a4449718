import { randomUUID } from 'node:crypto';
import { buildDefect, buildTask } from '@drone-pilot/test/support/builders/maintenance-builders';
import { buildAnsweredRun } from '@drone-pilot/test/support/builders/record-builders';
import { createTestClock } from '@drone-pilot/test/support/test-clock';
import { createTestCompany } from '@drone-pilot/test/support/test-company';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

const testServer = await createTestServer({ clock: createTestClock() });
afterAll(testServer.close);

let company;
let member;
beforeEach(async () => {
  company = await createTestCompany(testServer);
  member = await company.addMember();
});

describe('the overview', () => {
  it('reports a task that the flights of two pilots made overdue', async () => {
    const droneId = await company.addAircraft();
    await company.saveRecord('maintenanceTask', buildTask({ droneId, intervalHours: 1 }));
    await company.addEntry(member, { droneId, totalMinutes: 40 });
    await company.addEntry(company.owner, { droneId, totalMinutes: 40 });

    const { aircraft } = await company.readAsOwner('/overview');

    expect(aircraft[0].alerts).toMatchObject([{ text: 'Replace propellers (20 min over)' }]);
  });

  it('omits a retired aircraft', async () => {
    const droneId = await company.addAircraft({ retired: true });
    await company.saveRecord('defect', buildDefect({ droneId }));
    expect((await company.readAsOwner('/overview')).aircraft).toEqual([]);
  });

  it.each([
    ['fail', '2026-12-24T12:00:00.000Z', 1],
    ['fail', '2026-12-20T12:00:00.000Z', 0],
    ['pass', '2027-01-04T12:00:00.000Z', 0],
  ] as const)(
    'counts a run with a %s at %s as %i recent No-go runs',
    async (result, timestamp, expectedCount) => {
      await company.addRun(member, buildAnsweredRun({ propellers: { result } }, timestamp));
      expect((await company.readAsOwner('/overview')).noGoRuns).toHaveLength(expectedCount);
    },
  );

  it("sums the month of the device's date", async () => {
    await company.addEntry(member, { date: '2026-11-30', totalMinutes: 10 });
    await company.addEntry(member, { date: '2026-12-01', totalMinutes: 20 });
    await company.addEntry(member, { date: '2027-01-01', totalMinutes: 40 });
    const { monthUsage } = await company.readAsOwner('/overview?currentDate=2026-12-31');
    expect(monthUsage).toEqual({ totalMinutes: 20, flightCount: 1, pilotCount: 1 });
  });
});

describe('the report', () => {
  const readReport = () => company.readAsOwner('/report?startDate=2026-01-01&endDate=2026-06-30');

  it.each([
    [{ date: '2025-12-31' }, 0],
    [{ date: '2026-01-01' }, 1],
    [{ date: '2026-06-30' }, 1],
    [{ date: '2026-07-01' }, 0],
    [{ isSimulator: true }, 0],
    [{ companyId: null }, 0],
  ])('has, for an entry with %o, %i pilot rows', async (overrides, expectedRowCount) => {
    await company.addEntry(member, overrides);
    expect((await readReport()).pilotRows).toHaveLength(expectedRowCount);
  });

  it('separates two pilots with the same name', async () => {
    await company.addEntry(member);
    await company.addEntry(company.owner);
    expect((await readReport()).pilotRows).toHaveLength(2);
  });

  it('groups by company aircraft', async () => {
    const droneId = await company.addAircraft();
    await company.addEntry(member, { droneId, totalMinutes: 90 });
    expect((await readReport()).aircraftRows).toMatchObject([
      { label: 'Work quad · Mavic 3 · FA3TEST001', totalMinutes: 90 },
    ]);
  });

  it('groups other aircraft by model and registration', async () => {
    await company.addEntry(member, { droneModel: 'Mini 4', registration: 'FA1' });
    await company.addEntry(company.owner, { droneModel: 'Mini 4', registration: 'FA1' });
    expect((await readReport()).aircraftRows).toMatchObject([
      { label: 'Mini 4 · FA1 · not in the company fleet', totalMinutes: 60 },
    ]);
  });

  it('groups by operation type', async () => {
    await company.addEntry(member, { operationType: 'training', totalMinutes: 10 });
    await company.addEntry(member, { operationType: 'part107', totalMinutes: 20 });
    expect((await readReport()).operationTypeRows).toMatchObject([
      { label: 'Part 107', totalMinutes: 20 },
      { label: 'Training', totalMinutes: 10 },
    ]);
  });

  it('counts only the flights whose run is completed as having a checklist', async () => {
    const { runId } = await company.addRun(member, undefined, null);
    await company.addEntry(member, { flightCount: 3, checklistRunId: runId });
    await company.addEntry(member, { checklistRunId: randomUUID() });
    await company.addEntry(member);
    expect((await readReport()).pilotRows).toMatchObject([
      { flightCount: 5, checklistFlightCount: 3 },
    ]);
  });

  it('refuses a period that ends before it starts', async () => {
    const error = await company.readAsOwner('/report?startDate=2026-02-01&endDate=2026-01-01');
    expect(error.code).toBe('invalid_request');
  });
});
