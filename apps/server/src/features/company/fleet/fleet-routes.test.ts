import { randomUUID } from 'node:crypto';
import { MAX_COMPANY_RECORD_COUNTS } from '@drone-pilot/domain/company/company-record';
import {
  buildDefect,
  buildServiceEntry,
  buildTask,
} from '@drone-pilot/test/support/builders/maintenance-builders';
import { buildDrone } from '@drone-pilot/test/support/builders/record-builders';
import { createTestClock, TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import { createTestCompany } from '@drone-pilot/test/support/test-company';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { signInTestUser } from '@drone-pilot/test/support/test-user';
import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { retainedUsages } from '../../../database/schema/companies';

const testServer = await createTestServer({ clock: createTestClock() });
afterAll(testServer.close);

let company;
let droneId;
beforeEach(async () => {
  company = await createTestCompany(testServer);
  droneId = await company.addAircraft({ priorMinutes: 600 });
});

async function readAircraft() {
  return (await company.readAsOwner('/fleet')).aircraft[0];
}

function deleteAircraft() {
  return company.owner.sendRequest('DELETE', `${company.path}/records/drone/${droneId}`);
}

describe('usage', () => {
  it('sums the flights of all pilots', async () => {
    await company.addEntry(company.owner, { droneId, totalMinutes: 30, flightCount: 2 });
    await company.addEntry(await company.addMember(), { droneId, totalMinutes: 45 });
    expect((await readAircraft()).loggedUsage).toEqual({ totalMinutes: 75, flightCount: 3 });
  });

  it.each([{ companyId: null }, { isSimulator: true }, { droneId: null }])(
    'omits an entry with %o',
    async (overrides) => {
      await company.addEntry(company.owner, { droneId, ...overrides });
      expect((await readAircraft()).loggedUsage.totalMinutes).toBe(0);
    },
  );

  it('omits the tagged entry of a pilot who was never approved', async () => {
    await company.addEntry(await signInTestUser(testServer), { droneId });
    expect((await readAircraft()).loggedUsage.totalMinutes).toBe(0);
  });

  it("keeps a past member's flights up to the leave date", async () => {
    const member = await company.addMember();
    await company.addEntry(member, { droneId, totalMinutes: 20, date: '2027-01-05' });
    await company.addEntry(member, { droneId, totalMinutes: 40, date: '2027-01-06' });
    await company.leaveCompany(member);
    expect((await readAircraft()).loggedUsage.totalMinutes).toBe(20);
  });

  it('adds the prior usage to a task that was never done', async () => {
    await company.saveRecord('maintenanceTask', buildTask({ droneId, countsFromNew: true }));
    await company.addEntry(company.owner, { droneId, totalMinutes: 30, date: '2020-01-01' });
    expect((await readAircraft()).tasks[0].usage.totalMinutes).toBe(630);
  });

  it.each([
    ['2026-04-09', '2026-04-11T12:00:00.000Z', 0],
    ['2026-04-10', '2026-04-10T11:00:00.000Z', 0],
    ['2026-04-10', '2026-04-10T13:00:00.000Z', 30],
    ['2026-04-11', '2026-04-11T12:00:00.000Z', 30],
  ])(
    'after a service, counts a flight of %s logged at %s as %i minutes',
    async (date, createdAt, expectedMinutes) => {
      const taskId = randomUUID();
      const service = { date: '2026-04-10', createdAt: '2026-04-10T12:00:00.000Z' };
      await company.saveRecord('maintenanceTask', buildTask({ droneId }), taskId);
      await company.saveRecord(
        'serviceEntry',
        buildServiceEntry({ ...service, droneId, taskIds: [taskId] }),
      );

      await company.addEntry(company.owner, { droneId, totalMinutes: 30, date, createdAt });

      expect((await readAircraft()).tasks[0].usage.totalMinutes).toBe(expectedMinutes);
    },
  );
});

describe('usage after a pilot deletes their account', () => {
  let member;
  beforeEach(async () => {
    member = await company.addMember();
  });

  function listRetainedRows() {
    return testServer.database
      .select()
      .from(retainedUsages)
      .where(eq(retainedUsages.companyId, company.id));
  }

  async function deleteAccount(pilot = member) {
    expect((await pilot.sendRequest('DELETE', '/account')).statusCode).toBe(200);
  }

  it('keeps the totals and the last flight date', async () => {
    await company.addEntry(company.owner, { droneId, totalMinutes: 30, date: '2026-04-09' });
    await company.addEntry(member, { droneId, totalMinutes: 45, date: '2026-04-10' });

    await deleteAccount();

    expect(await readAircraft()).toMatchObject({
      loggedUsage: { totalMinutes: 75, flightCount: 2 },
      lastFlightDate: '2026-04-10',
    });
  });

  it('counts only the flights after a service toward its task', async () => {
    const taskId = randomUUID();
    const service = { date: '2026-04-10', createdAt: '2026-04-10T12:00:00.000Z' };
    await company.saveRecord('maintenanceTask', buildTask({ droneId }), taskId);
    await company.saveRecord(
      'serviceEntry',
      buildServiceEntry({ ...service, droneId, taskIds: [taskId] }),
    );
    for (const flight of [
      { totalMinutes: 1, date: '2026-04-09', createdAt: '2026-04-11T12:00:00.000Z' },
      { totalMinutes: 2, date: '2026-04-10', createdAt: '2026-04-10T11:00:00.000Z' },
      { totalMinutes: 10, date: '2026-04-10', createdAt: '2026-04-10T13:00:00.000Z' },
      { totalMinutes: 20, date: '2026-04-11', createdAt: '2026-04-11T12:00:00.000Z' },
    ]) {
      await company.addEntry(member, { droneId, ...flight });
    }

    await deleteAccount();

    expect((await readAircraft()).tasks[0].usage.totalMinutes).toBe(30);
  });

  it('counts a flight on the day that a task was added', async () => {
    const task = { startDate: '2026-04-10', createdAt: '2026-04-10T12:00:00.000Z' };
    await company.saveRecord('maintenanceTask', buildTask({ ...task, droneId }));
    const flight = { date: '2026-04-10', createdAt: '2026-04-10T13:00:00.000Z' };
    await company.addEntry(member, { ...flight, droneId, totalMinutes: 30 });

    await deleteAccount();

    expect((await readAircraft()).tasks[0].usage.totalMinutes).toBe(30);
  });

  it.each([{ companyId: null }, { isSimulator: true }, { droneId: randomUUID() }])(
    'stores nothing of an entry with %o',
    async (overrides) => {
      await company.addEntry(member, { droneId, ...overrides });
      await deleteAccount();
      expect(await listRetainedRows()).toEqual([]);
    },
  );

  it('stores nothing of a pilot who was never approved', async () => {
    const applicant = await signInTestUser(testServer);
    await company.requestMembership(applicant);
    await company.addEntry(applicant, { droneId });
    await deleteAccount(applicant);
    expect(await listRetainedRows()).toEqual([]);
  });

  it("stores only the aircraft's sums for each date", async () => {
    const date = '2026-04-10';
    await company.addEntry(member, { droneId, date, totalMinutes: 10 });
    await company.addEntry(member, { droneId, date, totalMinutes: 20 });

    await deleteAccount();

    expect(await listRetainedRows()).toEqual([
      { companyId: company.id, droneId, date, loggedAfter: null, totalMinutes: 30, flightCount: 2 },
    ]);
  });

  describe('with a flight after the plan lapsed', () => {
    beforeEach(async () => {
      await company.lapsePlan('2027-01-02T00:00:00Z');
      await company.addEntry(member, { droneId, totalMinutes: 30, date: '2027-01-04' });
      await deleteAccount();
    });

    it('omits it while the plan is lapsed', async () => {
      expect((await readAircraft()).loggedUsage.totalMinutes).toBe(0);
    });

    it('counts it once the plan is active', async () => {
      await company.sendPlanUpdate();
      expect((await readAircraft()).loggedUsage.totalMinutes).toBe(30);
    });
  });
});

describe('a cleared defect', () => {
  beforeEach(async () => {
    const defectId = randomUUID();
    await company.saveRecord('defect', buildDefect({ droneId }), defectId);
    await company.saveRecord('serviceEntry', buildServiceEntry({ droneId, defectIds: [defectId] }));
  });

  it("is not in the members' copy", async () => {
    expect(await readAircraft()).toMatchObject({ defects: [], serviceEntries: [] });
  });

  it("is in the owner's history", async () => {
    expect((await company.readAsOwner(`/fleet/${droneId}`)).defects).toHaveLength(1);
  });
});

describe('saving', () => {
  it('replaces the record with the same ID', async () => {
    await company.saveRecord('drone', buildDrone({ nickname: 'Renamed' }), droneId);
    expect((await company.readAsOwner('/fleet')).aircraft).toMatchObject([
      { drone: { nickname: 'Renamed' } },
    ]);
  });

  it("leaves another company's record with the same ID unchanged", async () => {
    const otherCompany = await createTestCompany(testServer);
    await otherCompany.saveRecord('drone', buildDrone({ nickname: 'Other' }), droneId);
    expect((await readAircraft()).drone.nickname).toBe('Work quad');
  });

  it("refuses a defect for another company's aircraft", async () => {
    const otherCompany = await createTestCompany(testServer);
    const response = await otherCompany.saveRecord('defect', buildDefect({ droneId }));
    expect(response.json().code).toBe('aircraft_not_found');
  });

  it.each([
    ['drone', buildDrone({ nickname: '' })],
    ['maintenanceTask', buildTask({ intervalHours: null })],
    ['defect', buildDefect({ date: '2027-02-01' })],
  ])('refuses an invalid %s', async (recordType, fields) => {
    expect((await company.saveRecord(recordType, { ...fields, droneId })).statusCode).toBe(400);
  });

  it('refuses a record above the limit', async () => {
    const item = {
      aircraftType: 'vtol',
      sectionKey: 'crew',
      text: 'Vests',
      createdAt: TEST_TIMESTAMP,
    };
    for (let index = 0; index < MAX_COMPANY_RECORD_COUNTS.customItem; index++) {
      await company.saveRecord('customItem', item);
    }
    expect((await company.saveRecord('customItem', item)).json().code).toBe('record_limit_reached');
  });
});

describe('deleting an aircraft', () => {
  it('removes it from the fleet', async () => {
    await deleteAircraft();
    expect(await readAircraft()).toBeUndefined();
  });

  it('is refused if it has a history', async () => {
    await company.saveRecord('defect', buildDefect({ droneId }));
    expect((await deleteAircraft()).json().code).toBe('aircraft_has_history');
  });
});
