import { SECOND_MS } from '@drone-pilot/domain/values/time';
import { createTestClock } from '@drone-pilot/test/support/test-clock';
import { createTestCompany, getCompanyStatus } from '@drone-pilot/test/support/test-company';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { signInTestUser } from '@drone-pilot/test/support/test-user';
import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { queuedMails } from '../../../database/schema/mail';

const clock = createTestClock();
const testServer = await createTestServer({ clock });
afterAll(testServer.close);

let company, pilot;
beforeEach(async () => {
  company = await createTestCompany(testServer, 'Ridge');
  pilot = await signInTestUser(testServer);
  await company.requestMembership(pilot);
});

const OPERATIONS = {
  request: () => company.requestMembership(pilot),
  withdraw: () => pilot.sendRequest('DELETE', `${company.path}/join-request`),
  approve: () => company.approveRequest(pilot),
  decline: () => company.declineRequest(pilot),
  leave: () => company.leaveCompany(pilot),
  remove: () => company.removeMember(pilot),
  transfer: () =>
    company.owner.sendRequest('PUT', `${company.path}/owner`, { pilotId: pilot.userId }),
  delete: () => company.owner.sendRequest('DELETE', company.path),
  lapse: () => company.sendPlanUpdate({ planStatus: 'pastDue' }),
  dismiss: () => pilot.sendRequest('DELETE', `${company.path}/notice`),
};

/** Returns the response to the last operation. */
async function runOperations(operationNames) {
  let response;
  for (const name of operationNames) {
    clock.advanceTime(SECOND_MS);
    response = await OPERATIONS[name]();
  }
  return response;
}

it.each([
  [['request']],
  [['approve', 'request']],
  [['withdraw', 'withdraw']],
  [['approve', 'approve']],
  [['approve', 'lapse', 'approve']],
  [['decline', 'decline']],
  [['approve', 'leave', 'leave']],
  [['approve', 'remove', 'remove']],
  [['approve', 'transfer', 'transfer']],
  [['delete', 'delete']],
])('accepts the repeat at the end of %j', async (operationNames) => {
  expect((await runOperations(operationNames)).statusCode).toBe(200);
});

describe.each([
  [['decline', 'decline'], 'Ridge declined your request to join'],
  [['approve', 'remove', 'remove'], 'Ridge removed you from its team'],
  [['approve', 'transfer', 'transfer'], 'Ridge made you its owner'],
  [['approve', 'delete', 'delete'], 'Ridge was deleted by its owner'],
])('after %j', (operationNames, subject) => {
  beforeEach(async () => {
    await runOperations(operationNames);
  });

  it('has a notice for the pilot', async () => {
    expect((await getCompanyStatus(pilot)).notices).toMatchObject([
      { message: expect.stringContaining(subject) },
    ]);
  });

  it('queues one mail to the pilot', async () => {
    expect(
      await testServer.database
        .select()
        .from(queuedMails)
        .where(eq(queuedMails.userId, pilot.userId)),
    ).toMatchObject([{ subject }]);
  });
});

it.each([
  [['withdraw', 'decline']],
  [['approve', 'leave', 'remove']],
  [['decline', 'dismiss']],
  [['decline', 'request']],
])('has no notice after %j', async (operationNames) => {
  await runOperations(operationNames);
  expect((await getCompanyStatus(pilot)).notices).toEqual([]);
});

it.each([
  [['approve', 'leave'], false],
  [['approve', 'remove'], true],
  [['approve', 'remove', 'request', 'withdraw'], true],
  [['approve', 'remove', 'request', 'approve', 'leave'], false],
])('after %j, wasRemoved is %s', async (operationNames, wasRemoved) => {
  await runOperations(operationNames);
  expect((await getCompanyStatus(pilot)).formerCompanies).toMatchObject([{ wasRemoved }]);
});

describe('a leave that a device reports', () => {
  function reportLeave(leftAt = clock.getCurrentTime().toISOString()) {
    const leave = { id: company.id, name: 'Ridge', leaveDate: leftAt.slice(0, 10), leftAt };
    return pilot.sendRequest('POST', '/companies/known-leaves', { formerCompanies: [leave] });
  }

  it('ends an earlier membership', async () => {
    await runOperations(['approve']);
    await reportLeave();
    expect((await getCompanyStatus(pilot)).formerCompanies).toMatchObject([{ id: company.id }]);
  });

  it('cancels an earlier request without making the pilot a past member', async () => {
    clock.advanceTime(SECOND_MS);
    await reportLeave();
    expect(await getCompanyStatus(pilot)).toMatchObject({
      requestedCompanies: [],
      formerCompanies: [],
    });
  });

  it('keeps a later membership', async () => {
    await runOperations(['approve', 'leave']);
    const [{ leftAt }] = (await getCompanyStatus(pilot)).formerCompanies;
    await runOperations(['request', 'approve']);

    await reportLeave(leftAt);

    expect((await getCompanyStatus(pilot)).activeCompany).toMatchObject({ id: company.id });
  });

  it('is ignored if it is dated in the future', async () => {
    await runOperations(['approve']);
    await reportLeave('2030-01-01T00:00:00.000Z');
    expect((await getCompanyStatus(pilot)).formerCompanies).toEqual([]);
  });
});
