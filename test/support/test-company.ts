import { randomUUID } from 'node:crypto';
import { completeRun } from '@drone-pilot/domain/checklists/run-transitions';
import type { CompanyRecordType } from '@drone-pilot/domain/company/company-record';
import type { DroneFields } from '@drone-pilot/domain/fleet/drone';
import type { FlightLogFields } from '@drone-pilot/domain/logbook/flight-log';
import { buildAnsweredRun, buildChange, buildDrone, buildLog } from './builders/record-builders';
import { TEST_TIMESTAMP } from './test-clock';
import type { TestServer } from './test-server';
import { signInTestUser, type TestUser } from './test-user';

/** The UTC date of TEST_TIMESTAMP, on which the pilots of a test company leave. */
export const LEAVE_DATE = '2027-01-05';

export async function getCompanyStatus(user: TestUser) {
  return (await user.sendRequest('GET', '/companies/status')).json();
}

/** Starts the checkout of a new user. `sendPlanUpdate` acts as the website. */
export async function startTestCheckout(testServer: TestServer, name: string = randomUUID()) {
  const owner = await signInTestUser(testServer);
  const { url } = (await owner.sendRequest('PUT', '/companies/checkout', { name })).json();
  const reference = new URL(url).searchParams.get('reference');

  function sendPlanUpdate(overrides = {}, secret = testServer.settings.checkoutSecret) {
    return testServer.server.inject({
      method: 'POST',
      url: '/internal/company-plan',
      headers: { authorization: `Bearer ${secret}` },
      body: {
        reference,
        planStatus: 'active',
        planRenewsAt: null,
        occurredAt: TEST_TIMESTAMP,
        ...overrides,
      },
    });
  }
  return { owner, name, url, sendPlanUpdate };
}

/** Creates a company with an active plan through the API. `testServer` needs a test clock. */
export async function createTestCompany(testServer: TestServer, name?: string) {
  const checkout = await startTestCheckout(testServer, name);
  const { owner } = checkout;
  await checkout.sendPlanUpdate({ occurredAt: '2027-01-01T00:00:00Z' });
  const id: string = (await getCompanyStatus(owner)).activeCompany.id;
  const path = `/companies/${id}`;

  const company = {
    ...checkout,
    id,
    path,
    readAsOwner: async (subpath = '') => (await owner.sendRequest('GET', path + subpath)).json(),
    requestMembership: (pilot: TestUser) => pilot.sendRequest('PUT', `${path}/join-request`),
    approveRequest: (pilot: TestUser) =>
      owner.sendRequest('POST', `${path}/pilots/${pilot.userId}/approve`),
    declineRequest: (pilot: TestUser) =>
      owner.sendRequest('POST', `${path}/pilots/${pilot.userId}/decline`),
    removeMember: (pilot: TestUser, leaveDate = LEAVE_DATE) =>
      owner.sendRequest('POST', `${path}/pilots/${pilot.userId}/remove`, { leaveDate }),
    leaveCompany: (pilot: TestUser, leaveDate = LEAVE_DATE) =>
      pilot.sendRequest('POST', `${path}/leave`, { leaveDate }),

    /** Approves `existingPilot`, or a new user. */
    async addMember(existingPilot?: TestUser) {
      const pilot = existingPilot ?? (await signInTestUser(testServer));
      await company.requestMembership(pilot);
      await company.approveRequest(pilot);
      return pilot;
    },

    lapsePlan: (occurredAt = TEST_TIMESTAMP) =>
      checkout.sendPlanUpdate({ planStatus: 'cancelled', occurredAt }),
    saveRecord: (recordType: CompanyRecordType, fields: object, recordId: string = randomUUID()) =>
      owner.sendRequest('PUT', `${path}/records/${recordType}/${recordId}`, fields),

    /** Returns the ID of a new company aircraft. */
    async addAircraft(overrides: Partial<DroneFields> = {}) {
      const droneId = randomUUID();
      await company.saveRecord('drone', buildDrone(overrides), droneId);
      return droneId;
    },

    /** Completes and pushes `run`, by default as flown for the company. */
    async addRun(pilot: TestUser, run = buildAnsweredRun(), companyId: string | null = id) {
      const fields = completeRun({ ...run, companyId }, new Date(run.startedAt));
      const change = buildChange({ recordType: 'run', fields });
      await pilot.pushChanges([change]);
      return { runId: change.id, runSubpath: `/pilots/${pilot.userId}/runs/${change.id}` };
    },

    /** Pushes a tagged entry. `editEntry` pushes a later version of it. */
    async addEntry(pilot: TestUser, overrides: Partial<FlightLogFields> = {}) {
      const fields = buildLog({ companyId: id, ...overrides });
      const change = buildChange({ fields, updatedAt: '2027-01-02T00:00:00.000Z' });
      await pilot.pushChanges([change]);
      return {
        entrySubpath: `/pilots/${pilot.userId}/entries/${change.id}`,
        editEntry: (update: Partial<FlightLogFields>, updatedAt = TEST_TIMESTAMP) =>
          pilot.pushChanges([
            buildChange({ id: change.id, updatedAt, fields: { ...fields, ...update } }),
          ]),
      };
    },
  };
  return company;
}
