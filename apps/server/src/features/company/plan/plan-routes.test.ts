import { createTestClock } from '@drone-pilot/test/support/test-clock';
import {
  createTestCompany,
  getCompanyStatus,
  startTestCheckout,
} from '@drone-pilot/test/support/test-company';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { afterAll, beforeEach, expect, it } from 'vitest';

const testServer = await createTestServer({ clock: createTestClock() });
afterAll(testServer.close);

let checkout;
beforeEach(async () => {
  checkout = await startTestCheckout(testServer);
});

async function searchByCheckoutName() {
  return (
    await checkout.owner.sendRequest('GET', `/companies/search?name=${checkout.name}`)
  ).json();
}

async function getCompanyDetails() {
  const { activeCompany } = await getCompanyStatus(checkout.owner);
  return (await checkout.owner.sendRequest('GET', `/companies/${activeCompany.id}`)).json();
}

it('makes the buyer the owner and an active member', async () => {
  await checkout.sendPlanUpdate();
  expect(await getCompanyStatus(checkout.owner)).toMatchObject({
    activeCompany: { name: checkout.name, isOwner: true },
    checkout: null,
  });
});

it('stores planRenewsAt in UTC', async () => {
  await checkout.sendPlanUpdate({ planRenewsAt: '2027-02-05T10:00:00-08:00' });
  expect((await getCompanyDetails()).planRenewsAt).toBe('2027-02-05T18:00:00.000Z');
});

it.each(['', 'wrong-secret'])('refuses the secret "%s"', async (secret) => {
  expect((await checkout.sendPlanUpdate({}, secret)).statusCode).toBe(401);
});

it("refuses the buyer's session token as the secret", async () => {
  expect((await checkout.sendPlanUpdate({}, checkout.owner.sessionToken)).statusCode).toBe(401);
});

it.each([
  { planStatus: 'trial' },
  { occurredAt: 'yesterday' },
  { occurredAt: '2027-01-05T18:05:01Z' },
  { planRenewsAt: '0000-01-01T00:00:00Z' },
  { reference: 'short' },
])('refuses an update with %o', async (overrides) => {
  expect((await checkout.sendPlanUpdate(overrides)).statusCode).toBe(400);
});

it('accepts concurrent repetitions of the activation', async () => {
  const responses = await Promise.all([checkout.sendPlanUpdate(), checkout.sendPlanUpdate()]);
  expect(responses.map((response) => response.statusCode)).toEqual([200, 200]);
});

const OCCURRENCE_TIMES = {
  active: '2027-01-01T00:00:00Z',
  pastDue: '2027-01-02T00:00:00Z',
  cancelled: '2027-01-03T00:00:00Z',
};

it.each([
  ['active', 'pastDue', 'cancelled'],
  ['active', 'cancelled', 'pastDue'],
  ['active', 'cancelled', 'active'],
  ['pastDue', 'active', 'cancelled'],
  ['pastDue', 'cancelled', 'active'],
  ['cancelled', 'active', 'pastDue'],
  ['cancelled', 'pastDue', 'active'],
])('ends at the newest status when %s, %s and %s arrive in this order', async (...statuses) => {
  for (const planStatus of statuses) {
    await checkout.sendPlanUpdate({ planStatus, occurredAt: OCCURRENCE_TIMES[planStatus] });
  }
  expect((await getCompanyDetails()).planStatus).toBe('cancelled');
});

it('has no searchable company for an unpaid checkout', async () => {
  expect(await searchByCheckoutName()).toEqual([]);
});

it('has no searchable company for a plan that was never active', async () => {
  await checkout.sendPlanUpdate({ planStatus: 'pastDue' });
  expect(await searchByCheckoutName()).toEqual([]);
});

it('keeps the reference when a checkout is started again', async () => {
  const response = await checkout.owner.sendRequest('PUT', '/companies/checkout', {
    name: 'Renamed',
  });
  expect(response.json()).toEqual({ companyName: 'Renamed', url: checkout.url });
});

it('tells the website that a discarded checkout is unknown', async () => {
  await checkout.owner.sendRequest('DELETE', '/companies/checkout');
  expect((await checkout.sendPlanUpdate()).json().code).toBe('unknown_reference');
});

it('refuses a join request during a checkout', async () => {
  const company = await createTestCompany(testServer);
  expect((await company.requestMembership(checkout.owner)).json().code).toBe('checkout_open');
});

it('activates the plan from the fake checkout page', async () => {
  await testServer.server.inject(`${checkout.url}&planStatus=active`);
  expect((await getCompanyDetails()).planStatus).toBe('active');
});

it('tells the buyer that the first payment is past due', async () => {
  await checkout.sendPlanUpdate({ planStatus: 'pastDue' });
  expect((await getCompanyStatus(checkout.owner)).checkout.planStatus).toBe('pastDue');
});

it.each([
  [['active 1', 'pastDue 2', 'cancelled 4'], '2027-01-02'],
  [['active 1', 'cancelled 4', 'pastDue 2'], '2027-01-02'],
  [['pastDue 2', 'cancelled 4', 'active 1'], '2027-01-02'],
  [['active 1', 'pastDue 2', 'cancelled 4', 'active 3'], '2027-01-04'],
  [['active 1', 'active 3', 'pastDue 2'], null],
])('after the updates %j (status and day), dates the lapse %s', async (updates, expectedDate) => {
  for (const [planStatus, day] of updates.map((update) => update.split(' '))) {
    await checkout.sendPlanUpdate({ planStatus, occurredAt: `2027-01-0${day}T12:00:00Z` });
  }
  expect((await getCompanyDetails()).planLapseDate).toBe(expectedDate);
});
