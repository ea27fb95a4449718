import { createTestClock } from '@drone-pilot/test/support/test-clock';
import { createTestCompany, getCompanyStatus } from '@drone-pilot/test/support/test-company';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { assertUserOwnsNoCompany } from '../company-access';

const testServer = await createTestServer({ clock: createTestClock() });
afterAll(testServer.close);

let company, member;
beforeEach(async () => {
  company = await createTestCompany(testServer);
  member = await company.addMember();
});

function transferOwnership() {
  return company.owner.sendRequest('PUT', `${company.path}/owner`, { pilotId: member.userId });
}

function deleteCompany() {
  return company.owner.sendRequest('DELETE', company.path);
}

it('makes the member the owner', async () => {
  await transferOwnership();
  expect((await getCompanyStatus(member)).activeCompany.isOwner).toBe(true);
});

it('lets the previous owner leave', async () => {
  await transferOwnership();
  expect((await company.leaveCompany(company.owner)).statusCode).toBe(200);
});

it("ends the previous owner's access to the log", async () => {
  await transferOwnership();
  expect((await company.readAsOwner('/log')).code).toBe('not_company_owner');
});

it('refuses a transfer to a pilot who left', async () => {
  await company.leaveCompany(member);
  expect((await transferOwnership()).json().code).toBe('not_a_member');
});

it('lets only one of a concurrent transfer and leave succeed', async () => {
  const responses = await Promise.all([transferOwnership(), company.leaveCompany(member)]);
  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409]);
});

it('refuses to remove the owner', async () => {
  expect((await company.removeMember(company.owner)).json().code).toBe('owns_company');
});

it('rejects assertUserOwnsNoCompany for the owner', async () => {
  await expect(
    assertUserOwnsNoCompany(testServer.database, company.owner.userId),
  ).rejects.toMatchObject({
    statusCode: 409,
    code: 'owns_company',
  });
});

it('ends the memberships of a deleted company', async () => {
  await deleteCompany();
  expect((await getCompanyStatus(member)).activeCompany).toBeNull();
});

it('keeps the tag of an entry that is edited after its company was deleted', async () => {
  const { editEntry } = await company.addEntry(member);
  await deleteCompany();

  await editEntry({ notes: 'Edited' });

  expect((await member.pullChanges()).json().changes).toMatchObject([
    { fields: { companyId: company.id, notes: 'Edited' } },
  ]);
});
