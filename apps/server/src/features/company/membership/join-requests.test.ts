import { createTestClock } from '@drone-pilot/test/support/test-clock';
import { createTestCompany } from '@drone-pilot/test/support/test-company';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { signInTestUser } from '@drone-pilot/test/support/test-user';
import { eq } from 'drizzle-orm';
import { times } from 'remeda';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { memberships } from '../../../database/schema/companies';
import { JOIN_REQUEST_LIMIT } from './join-request-routes';

const testServer = await createTestServer({ clock: createTestClock() });
afterAll(testServer.close);

let company, otherCompany, pilot;
beforeEach(async () => {
  company = await createTestCompany(testServer);
  otherCompany = await createTestCompany(testServer);
  pilot = await signInTestUser(testServer);
  await company.requestMembership(pilot);
});

async function searchCompanies(name) {
  return (
    await pilot.sendRequest('GET', `/companies/search?${new URLSearchParams({ name })}`)
  ).json();
}

it('reveals only the ID and name of a company whose name contains the search text', async () => {
  const { id } = await createTestCompany(testServer, 'Blue Ridge Survey');
  expect(await searchCompanies('RIDGE')).toEqual([{ id, name: 'Blue Ridge Survey' }]);
});

it.each([
  ['O’Brien Aerial', "o'brien"],
  ["D'Arcy Drones", 'D’Arcy'],
  ['Hawaiʻi Air', 'hawaii'],
  ['Peña Mapping', 'PENA'],
  ['Cafe Imaging', 'Café'],
  ['Sky-View, Inc.', 'skyview inc'],
  ['Дрон Сервис', 'Дрон'],
])('finds %s by the search text %s', async (name, searchText) => {
  const { id } = await createTestCompany(testServer, name);
  expect(await searchCompanies(searchText)).toContainEqual({ id, name });
});

it.each(['%%', '__'])('does not treat the search text %s as a pattern', async (name) => {
  expect(await searchCompanies(name)).toEqual([]);
});

it('lists a repeated request once', async () => {
  await company.requestMembership(pilot);
  expect((await company.readAsOwner()).requests).toMatchObject([{ id: pilot.userId }]);
});

it.each([
  ['withdraws it', () => pilot.sendRequest('DELETE', `${company.path}/join-request`)],
  ['is declined', () => company.declineRequest(pilot)],
  ['is approved by another company', () => otherCompany.addMember(pilot)],
  ['starts a checkout', () => pilot.sendRequest('PUT', '/companies/checkout', { name: 'Own' })],
])('cancels the request of a pilot who %s', async (_title, cancelRequest) => {
  await cancelRequest();
  expect((await company.readAsOwner()).requests).toEqual([]);
});

it('lets exactly one of two concurrent approvals succeed', async () => {
  await otherCompany.requestMembership(pilot);
  const responses = await Promise.all([
    company.approveRequest(pilot),
    otherCompany.approveRequest(pilot),
  ]);
  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409]);
});

it('has a database constraint against two active memberships', async () => {
  await otherCompany.requestMembership(pilot);
  const update = testServer.database
    .update(memberships)
    .set({ status: 'active' })
    .where(eq(memberships.userId, pilot.userId));
  await expect(update).rejects.toMatchObject({ cause: { constraint: 'memberships_one_active' } });
});

it('refuses to approve a pilot who sent no request', async () => {
  expect((await otherCompany.approveRequest(pilot)).json().code).toBe('request_not_pending');
});

it.each(['pastDue', 'cancelled'])('refuses an approval with a %s plan', async (planStatus) => {
  await company.sendPlanUpdate({ planStatus });
  expect((await company.approveRequest(pilot)).json().code).toBe('plan_inactive');
});

it('limits the rate of requests', async () => {
  await Promise.all(times(JOIN_REQUEST_LIMIT.maxCount, () => company.requestMembership(pilot)));
  expect((await company.requestMembership(pilot)).statusCode).toBe(429);
});
