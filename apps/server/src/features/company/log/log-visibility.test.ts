import { PROFILE_ID } from '@drone-pilot/domain/profile/profile';
import { buildChange, buildProfile } from '@drone-pilot/test/support/builders/record-builders';
import { createTestClock } from '@drone-pilot/test/support/test-clock';
import { createTestCompany, LEAVE_DATE } from '@drone-pilot/test/support/test-company';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { signInTestUser } from '@drone-pilot/test/support/test-user';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

const testServer = await createTestServer({ clock: createTestClock() });
afterAll(testServer.close);

const PREVIOUS_DATE = '2027-01-04';
const NEXT_DATE = '2027-01-06';
const LATER_TIMESTAMP = '2027-01-05T18:01:00.000Z';

let company, member;
beforeEach(async () => {
  company = await createTestCompany(testServer);
  member = await company.addMember();
});

async function listVisibleDates() {
  return (await company.readAsOwner('/log')).rows.map((row) => row.entry.date);
}

function renameMember(displayName, updatedAt) {
  const fields = buildProfile({ displayName });
  return member.pushChanges([
    buildChange({ recordType: 'profile', id: PROFILE_ID, fields, updatedAt }),
  ]);
}

async function addNonMemberEntry(...steps) {
  const pilot = await signInTestUser(testServer);
  for (const runStep of steps) await runStep(pilot);
  return company.addEntry(pilot);
}

describe.each([
  ['an untagged entry', () => company.addEntry(member, { companyId: null })],
  [
    "an entry with another company's tag",
    () => company.addEntry(member, { companyId: crypto.randomUUID() }),
  ],
  ['a tag from a pilot who was never a member', () => addNonMemberEntry()],
  ['a tag from a pending pilot', () => addNonMemberEntry(company.requestMembership)],
  [
    'a tag from a declined pilot',
    () => addNonMemberEntry(company.requestMembership, company.declineRequest),
  ],
  [
    'a tag from a pending pilot whom the owner tried to remove',
    () => addNonMemberEntry(company.requestMembership, company.removeMember),
  ],
  [
    'an entry dated after the leave date',
    () => company.leaveCompany(member).then(() => company.addEntry(member, { date: NEXT_DATE })),
  ],
  [
    'an entry dated after the lapse of the plan',
    async () => {
      await company.sendPlanUpdate({ planStatus: 'pastDue' });
      return company.addEntry(member, { date: NEXT_DATE });
    },
  ],
])('%s', (_title, addHiddenEntry) => {
  it.each([
    ['/log', { rows: [] }],
    ['/log/totals', { totals: { flightMinutes: 0 } }],
    ['/log/filter-options', { droneModels: [] }],
  ])('is absent from %s', async (subpath, expectedBody) => {
    await addHiddenEntry();
    expect(await company.readAsOwner(subpath)).toMatchObject(expectedBody);
  });

  it('cannot be opened by its ID', async () => {
    const { entrySubpath } = await addHiddenEntry();
    expect((await company.readAsOwner(entrySubpath)).code).toBe('entry_not_found');
  });
});

describe.each(['leaveCompany', 'removeMember'])('after %s', (operationName) => {
  let entry;
  const readNotes = async () => (await company.readAsOwner(entry.entrySubpath)).entry.notes;

  beforeEach(async () => {
    await renameMember('Name as member', '2027-01-02T00:00:00.000Z');
    entry = await company.addEntry(member, { date: LEAVE_DATE, notes: 'Shared note' });
    await company.addEntry(member, { date: NEXT_DATE });
    await company[operationName](member);
  });

  it('shows entries up to and including the leave date', async () => {
    expect(await listVisibleDates()).toEqual([LEAVE_DATE]);
  });

  it('shows the notes of an unedited entry', async () => {
    expect(await readNotes()).toBe('Shared note');
  });

  it('withholds edited notes from the list', async () => {
    await entry.editEntry({ notes: 'Private note' });
    expect((await company.readAsOwner('/log')).rows).toMatchObject([
      { areNotesWithheld: true, entry: { notes: '' } },
    ]);
  });

  it('withholds edited notes from the entry although the device clock is behind', async () => {
    await entry.editEntry({ notes: 'Private note' }, '2027-01-03T00:00:00.000Z');
    expect(await readNotes()).toBe('');
  });

  it('withholds edited notes while a new request is pending', async () => {
    await entry.editEntry({ notes: 'Private note' });
    await company.requestMembership(member);
    expect(await readNotes()).toBe('');
  });

  it.each([
    ['a later removal', () => company.removeMember(member, NEXT_DATE)],
    ['an approval without a request', () => company.approveRequest(member)],
    ['a new request', () => company.requestMembership(member)],
    [
      'a declined request',
      () => company.requestMembership(member).then(() => company.declineRequest(member)),
    ],
  ])('keeps the leave date after %s', async (_title, runOperation) => {
    await runOperation();
    expect(await listVisibleDates()).toEqual([LEAVE_DATE]);
  });

  it('shows unchanged notes after an edit of another field', async () => {
    await entry.editEntry({ totalMinutes: 45 });
    expect(await readNotes()).toBe('Shared note');
  });

  it('withholds edited notes after the pilot has rejoined', async () => {
    await entry.editEntry({ notes: 'Private note' });
    await company.addMember(member);
    expect(await readNotes()).toBe('');
  });

  it.each([
    [
      'an edit of another field',
      () => entry.editEntry({ notes: 'Private note', crewSize: 3 }, LATER_TIMESTAMP),
    ],
    ['a second leave', () => company.leaveCompany(member)],
  ])('withholds edited notes after a rejoin and %s', async (_title, runStep) => {
    await entry.editEntry({ notes: 'Private note' });
    await company.addMember(member);

    await runStep();

    expect(await readNotes()).toBe('');
  });

  it('withholds notes that were edited before a rejoin and sync after it', async () => {
    await company.addMember(member);
    await entry.editEntry({ notes: 'Private note' }, '2027-01-05T17:59:59.000Z');
    expect(await readNotes()).toBe('');
  });

  it('shows notes that are rewritten after a rejoin', async () => {
    await entry.editEntry({ notes: 'Private note' });
    await company.addMember(member);

    await entry.editEntry({ notes: 'New note' }, LATER_TIMESTAMP);

    expect(await readNotes()).toBe('New note');
  });

  it.each(['/log', '/log/totals'])('keeps the name at the leave in %s', async (subpath) => {
    await renameMember('Later name', LATER_TIMESTAMP);
    expect(JSON.stringify(await company.readAsOwner(subpath))).toContain('Name as member');
  });

  it('shows the current name once the pilot has rejoined', async () => {
    await renameMember('Later name', LATER_TIMESTAMP);
    await company.addMember(member);
    expect((await company.readAsOwner(entry.entrySubpath)).pilotName).toBe('Later name');
  });

  it('shows every tagged entry once the pilot has rejoined', async () => {
    await company.addMember(member);
    expect(await listVisibleDates()).toEqual([NEXT_DATE, LEAVE_DATE]);
  });
});

it('uses the last leave date of a pilot who left twice', async () => {
  await company.addEntry(member, { date: LEAVE_DATE });
  await company.leaveCompany(member, PREVIOUS_DATE);
  await company.addMember(member);

  await company.leaveCompany(member, LEAVE_DATE);

  expect(await listVisibleDates()).toEqual([LEAVE_DATE]);
});

it.each([
  ['2027-01-03', 400],
  [PREVIOUS_DATE, 200],
  [NEXT_DATE, 200],
  ['2027-01-07', 400],
])(
  'answers a removal on 2027-01-05 UTC with leaveDate %s with %i',
  async (leaveDate, expectedStatusCode) => {
    expect((await company.removeMember(member, leaveDate)).statusCode).toBe(expectedStatusCode);
  },
);
