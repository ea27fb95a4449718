import { randomUUID } from 'node:crypto';
import {
  buildDefect,
  buildServiceEntry,
  buildTask,
} from '@drone-pilot/test/support/builders/maintenance-builders';
import { buildDrone } from '@drone-pilot/test/support/builders/record-builders';
import { createTestClock, TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import { createTestCompany, LEAVE_DATE } from '@drone-pilot/test/support/test-company';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { signInTestUser } from '@drone-pilot/test/support/test-user';
import { afterAll, describe, expect, it } from 'vitest';

const testServer = await createTestServer({ clock: createTestClock() });
afterAll(testServer.close);

async function addPilot(prepareMembership) {
  const pilot = await signInTestUser(testServer);
  await prepareMembership(pilot);
  return pilot;
}

const ACTOR_FACTORIES = {
  'the owner': (company) => company.owner,
  'a member': (company) => company.addMember(),
  'a pending pilot': (company) => addPilot(company.requestMembership),
  'a pilot who left': (company) =>
    addPilot((pilot) => company.addMember(pilot).then(company.leaveCompany)),
  'a removed pilot': (company) =>
    addPilot((pilot) => company.addMember(pilot).then(company.removeMember)),
  "another company's owner": async () => (await createTestCompany(testServer)).owner,
  'an unrelated user': () => signInTestUser(testServer),
  'a client without a session': () => ({
    sendRequest: (method, url, body) => testServer.server.inject({ method, url, body }),
  }),
};

// Each list has one status code for each actor, in the order of ACTOR_FACTORIES.
const OWNER_ONLY = [200, 403, 403, 403, 403, 403, 403, 401];
const ANY_USER = [200, 200, 200, 200, 200, 200, 200, 401];
const USERS_WITHOUT_COMPANY = [409, 409, 200, 200, 200, 409, 200, 401];
const USERS_WITHOUT_OTHER_COMPANY = [200, 200, 200, 200, 200, 409, 200, 401];
const CURRENT_AND_PAST_MEMBERS = [409, 200, 403, 200, 200, 403, 403, 401];
const MEMBERS = [200, 200, 403, 403, 403, 403, 403, 401];
const MEMBERS_AND_APPLICANTS = [200, 200, 200, 403, 403, 403, 403, 401];

/** Creates a company with a member, an entry, a request and an invite link. */
async function createScenario() {
  const company = await createTestCompany(testServer);
  const member = await company.addMember();
  const applicant = await addPilot(company.requestMembership);
  const { entrySubpath } = await company.addEntry(member);
  await company.owner.sendRequest('PUT', `${company.path}/invite-link`);
  const { inviteUrl } = await company.readAsOwner();
  return {
    company,
    /** Each endpoint ignores the properties of the others. */
    body: {
      name: 'Ridge Survey',
      email: 'pilot@example.com',
      leaveDate: LEAVE_DATE,
      pilotId: member.userId,
      formerCompanies: [],
    },
    buildUrl: (route) =>
      route
        .replace(':company', company.id)
        .replace('/pilots/:member/entries/:entry', entrySubpath)
        .replace(':member', member.userId)
        .replace(':applicant', applicant.userId)
        .replace(':token', inviteUrl.split('/').at(-1)),
  };
}

describe.each([
  ['GET', '/companies/status', ANY_USER],
  ['GET', '/companies/search?name=ridge', ANY_USER],
  ['PUT', '/companies/checkout', USERS_WITHOUT_COMPANY],
  ['DELETE', '/companies/checkout', ANY_USER],
  ['GET', '/companies/invites/:token', ANY_USER],
  ['PUT', '/companies/invites/:token/join-request', USERS_WITHOUT_OTHER_COMPANY],
  ['PUT', '/companies/:company/join-request', USERS_WITHOUT_OTHER_COMPANY],
  ['DELETE', '/companies/:company/join-request', ANY_USER],
  ['POST', '/companies/:company/leave', CURRENT_AND_PAST_MEMBERS],
  ['POST', '/companies/known-leaves', ANY_USER],
  ['DELETE', '/companies/:company/notice', ANY_USER],
  ['GET', '/companies/:company', OWNER_ONLY],
  ['DELETE', '/companies/:company', OWNER_ONLY],
  ['PUT', '/companies/:company/owner', OWNER_ONLY],
  ['POST', '/companies/:company/pilots/:applicant/approve', OWNER_ONLY],
  ['POST', '/companies/:company/pilots/:applicant/decline', OWNER_ONLY],
  ['POST', '/companies/:company/pilots/:member/remove', OWNER_ONLY],
  ['PUT', '/companies/:company/invite-link', OWNER_ONLY],
  ['DELETE', '/companies/:company/invite-link', OWNER_ONLY],
  ['POST', '/companies/:company/invite-emails', OWNER_ONLY],
  ['GET', '/companies/:company/log', OWNER_ONLY],
  ['GET', '/companies/:company/log/totals', OWNER_ONLY],
  ['GET', '/companies/:company/log/filter-options', OWNER_ONLY],
  ['GET', '/companies/:company/pilots/:member/entries/:entry', OWNER_ONLY],
])('%s %s', (method, route, statusCodes) => {
  const cases = Object.keys(ACTOR_FACTORIES).map((role, index) => [role, statusCodes[index]]);

  it.each(cases)('answers %s with %i', async (role, expectedStatusCode) => {
    const { company, body, buildUrl } = await createScenario();
    const actor = await ACTOR_FACTORIES[role](company);

    const response = await actor.sendRequest(method, buildUrl(route), body);

    expect(response.statusCode).toBe(expectedStatusCode);
  });
});

const DRONE_ID = buildTask().droneId;
const RECORD_FIELDS = {
  drone: buildDrone(),
  maintenanceTask: buildTask(),
  defect: buildDefect(),
  serviceEntry: buildServiceEntry(),
  customItem: {
    aircraftType: 'vtol',
    sectionKey: 'crew',
    text: 'Vests',
    createdAt: TEST_TIMESTAMP,
  },
};

/** Each row ends with the owner's status code after the plan has lapsed. */
const MANAGEMENT_ROUTES = [
  ['GET', '/overview', undefined, OWNER_ONLY, 200],
  ['GET', '/report', undefined, OWNER_ONLY, 200],
  ['GET', '/runs', undefined, OWNER_ONLY, 200],
  ['GET', '/pilots/:member/runs/:run', undefined, OWNER_ONLY, 200],
  ['GET', '/fleet', undefined, MEMBERS, 200],
  ['GET', '/fleet/:drone', undefined, OWNER_ONLY, 200],
  ['PUT', '/training-consent', { sharesTrainingDate: false }, MEMBERS_AND_APPLICANTS, 200],
  ['PUT', '/currency-minimum', { minimumFlightCount: 3, minimumHours: null }, OWNER_ONLY, 409],
  ...Object.entries(RECORD_FIELDS).flatMap(([recordType, fields]) => [
    ['PUT', `/records/${recordType}/:record`, fields, OWNER_ONLY, 409] as const,
    ['DELETE', `/records/${recordType}/:record`, undefined, OWNER_ONLY, 409] as const,
  ]),
] as const;

/** No management route changes a role, so its tests share one company. */
async function createManagedCompany() {
  const company = await createTestCompany(testServer);
  const { runSubpath } = await company.addRun(await company.addMember());
  await company.saveRecord('drone', buildDrone(), DRONE_ID);
  const buildUrl = (route) =>
    company.path +
    route
      .replace('/pilots/:member/runs/:run', runSubpath)
      .replace(':drone', DRONE_ID)
      .replace(':record', randomUUID());
  return { ...company, buildUrl };
}

const activeCompany = await createManagedCompany();
const lapsedCompany = await createManagedCompany();
await lapsedCompany.lapsePlan();

describe.each(MANAGEMENT_ROUTES)(
  '%s /companies/:company%s',
  (method, route, body, statusCodes, lapsedStatusCode) => {
    const cases = Object.keys(ACTOR_FACTORIES).map((role, index) => [role, statusCodes[index]]);

    it.each(cases)('answers %s with %i', async (role, expectedStatusCode) => {
      const actor = await ACTOR_FACTORIES[role](activeCompany);
      const response = await actor.sendRequest(method, activeCompany.buildUrl(route), body);
      expect(response.statusCode).toBe(expectedStatusCode);
    });

    it(`answers the owner of a lapsed plan with ${lapsedStatusCode}`, async () => {
      const response = await lapsedCompany.owner.sendRequest(
        method,
        lapsedCompany.buildUrl(route),
        body,
      );
      expect(response.statusCode).toBe(lapsedStatusCode);
    });
  },
);
